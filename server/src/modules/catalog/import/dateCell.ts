import {
  calendarDateSchema,
  type CalendarDate,
  type DateOrder,
} from '@cartpenny/domain';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';

dayjs.extend(customParseFormat);

/** Formats with one reading, after `normalizeDateCell`. */
const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'MMM D YYYY',
  'MMMM D YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'D MMM YY',
  'YYYYMMDD',
];
const MAX_DATE_LENGTH = 60;
const MONTH_COUNT = 12;
const TIME_PATTERN = /[ T]\d\d?:\d\d.*$/;
/** The days that some months lack. */
const LATE_DAY_PATTERN = /(?<!\d)(29|3\d)(?!\d)/;
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const NUMERIC_DATE_PATTERN = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;
const DAY_BOUNDARY_PATTERN =
  /[ T](0?0:00(:00(\.0+)?)?|12:00(:00)?\sAM|23:59(:59)?|11:59(:59)?\sPM)$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;

/** The date that a cell means in each order; undefined where it is invalid. */
export type DateReadings = Partial<
  Record<DateOrder | 'year-first', CalendarDate>
>;

/** Returns "1 Mar 27" for "Mon, 01-MAR-27 0:00". */
function normalizeDateCell(cell: string): string {
  return cell
    .slice(0, MAX_DATE_LENGTH)
    .replace(DAY_BOUNDARY_PATTERN, '')
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\b0(?=\d)/g, '')
    .replace(/[-/.,\s]+/g, ' ')
    .trim()
    .replace(/[a-z]/, letter => letter.toUpperCase());
}

function createDate(
  year: string,
  month: string,
  day: string,
): CalendarDate | undefined {
  return calendarDateSchema.safeParse(
    `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  ).data;
}

export function parseDateReadings(cell: string): DateReadings {
  // The pattern comes first because a failed schema check is slow.
  if (
    ISO_DATE_PATTERN.test(cell) &&
    calendarDateSchema.safeParse(cell).success
  ) {
    return {'month-first': cell, 'day-first': cell};
  }
  const text = normalizeDateCell(cell);
  const [, first, second, last] = NUMERIC_DATE_PATTERN.exec(text) ?? [];
  if (first && second && last) {
    // Some Canadian locales write 2027-03-31 as 27-03-31, so that cell is no evidence of the day-first order.
    const canStartWithYear = last.length === 2 && Number(first) > MONTH_COUNT;
    return {
      'month-first': createDate(last, first, second),
      'day-first': createDate(last, second, first),
      'year-first': canStartWithYear
        ? createDate(first, second, last)
        : undefined,
    };
  }
  const parsedDate = dayjs(text, UNAMBIGUOUS_FORMATS, true);
  const date = parsedDate.isValid()
    ? parsedDate.format('YYYY-MM-DD')
    : undefined;
  return {'month-first': date, 'day-first': date};
}

function findAnyReading(cell: string): CalendarDate | undefined {
  const readings = parseDateReadings(cell);
  return readings['month-first'] ?? readings['day-first'];
}

/** Returns why a cell has no reading, in the operator's words. */
export function explainInvalidDate(cell: string): string {
  if (/^\d{5}$/.test(cell)) {
    return 'The spreadsheet saved this date as a number. Format the column as Date';
  }
  const dateText = cell.slice(0, MAX_DATE_LENGTH).replace(TIME_PATTERN, '');
  if (findAnyReading(dateText)) {
    return 'Enter the date without a time of day';
  }
  const dateInMonth = findAnyReading(dateText.replace(LATE_DAY_PATTERN, '28'));
  if (!dateInMonth) {
    return 'Enter a date as year-month-day (2027-03-31)';
  }
  const month = dayjs(dateInMonth);
  return `That day does not exist: ${month.format('MMMM YYYY')} has ${month.daysInMonth()} days`;
}
