import dayjs from 'dayjs';
import {
  calendarDateSchema,
  countDaysBetween,
  normalizeText,
  type CalendarDate,
} from '../common';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const IGNORED_TEXT_PATTERN =
  /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\b(?:at|of)\b|\d{1,2}(?::\d\d){1,2}(?: ?[ap]\.?m)?/g;
const UNSEPARATED_DATE_PATTERN =
  /^(?:(20\d\d)(\d\d)(\d\d)|(\d\d)(\d\d)(\d\d|\d{4})?)$/;

function splitDateFields(input: string): string[] {
  const text = normalizeText(input)
    .replace(IGNORED_TEXT_PATTERN, ' ')
    .replace(/(\d)(?:st|nd|rd|th)\b/g, '$1')
    .trim();
  return (
    UNSEPARATED_DATE_PATTERN.exec(text)?.slice(1).filter(Boolean) ??
    text.match(/\d+|[a-z]+/g) ??
    []
  );
}

/** Returns `[month, day, year]`. Numbers are month first, as on a US receipt, unless the first exceeds 12. */
function orderDateFields(fields: string[]): (string | undefined)[] {
  const [first = '', second = '', third] = fields;
  if (/^\d{4}$/.test(first)) {
    return [second, third, first];
  }
  const isDayFirst = /^[a-z]/.test(second) || Number(first) > 12;
  return isDayFirst ? [second, first, third] : fields;
}

/**
 * Parses a date such as "1/7", "01-07-27", "2027-01-07", "Jan 7th" or "010727".
 * A date without a year takes the one that puts it nearest to `today`.
 */
export function parseTypedDate(
  input: string,
  today: CalendarDate,
): CalendarDate | null {
  const fields = splitDateFields(input);
  if (fields.length > 3) {
    return null;
  }
  const [monthText = '', day = '', year] = orderDateFields(fields);
  const monthIndex = MONTH_NAMES.findIndex(
    name => monthText.length >= 3 && name.startsWith(monthText),
  );
  const month = monthIndex < 0 ? monthText : String(monthIndex + 1);
  const years =
    year === undefined
      ? [0, -1, 1].map(offset => Number(today.slice(0, 4)) + offset)
      : [year.length === 2 ? `20${year}` : year];
  const getDistance = (date: CalendarDate): number =>
    Math.abs(countDaysBetween(today, date));
  const [nearestDate = null] = years
    .map(value => `${value}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    .filter(date => calendarDateSchema.safeParse(date).success)
    .sort((left, right) => getDistance(left) - getDistance(right));
  return nearestDate;
}

export function formatTypedDate(date: CalendarDate): string {
  return dayjs(date).format('MM/DD/YYYY');
}
