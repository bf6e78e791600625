import {calendarDateSchema, type CalendarDate} from '@cartpenny/domain';
import {replaceDigitLookalikes} from './amounts';
import type {ReceiptRow} from './receiptRow';

const MONTH_NAMES = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(
  ' ',
);
const MONTH_NAME = `(?<month>${MONTH_NAMES.join('|')})[A-Z]{0,6}`;
/** A time can follow the year without a space. */
const YEAR = String.raw`(?<year>20\d\d|\d\d)(?=\d\d?:\d\d|[^\d:]|$)`;

const DATE_PATTERNS = [
  String.raw`(?<!\d)(?<year>20\d\d)[-/.](?<month>\d\d)[-/.](?<day>\d\d)`,
  String.raw`(?<!/)(?<month>[01]\d|(?<!\d)\d) ?/ ?(?<day>\d\d?) ?/ ?${YEAR}`,
  String.raw`(?<![\d.-])(?<month>\d\d?)[-.](?<day>\d\d?)[-.]${YEAR}(?![-.]\d)`,
  String.raw`${MONTH_NAME}[,.' ]{0,3}(?<day>\d\d?)(?:ST|ND|RD|TH)?(?:[,.' ]+|(?=20\d\d))${YEAR}`,
  String.raw`(?<![\d:])(?<day>\d\d?)[ -]?${MONTH_NAME}[ ,'-]*${YEAR}`,
  // One slash read as 1 or 7.
  String.raw`(?<![\d/])(?=\d{0,5}/)(?<month>[01]\d)[/17](?<day>[0-3]\d)[/17]${YEAR}`,
  // Both slashes misread. The century and the time tell it from a serial number.
  String.raw`(?<!\d)(?<month>[01]\d)[17](?<day>[0-3]\d)[17](?<year>20\d\d) \d\d?:\d\d`,
].map(source => new RegExp(source, 'gi'));

export const TIME_PATTERN = /\d ?: ?[0-5]\d/;
const DEADLINE_PATTERN =
  /EXP(?:IR|\b)|RETURN|THRU|THROUGH|UNTIL|VALID|BEFORE|AFTER|\bBY\W*$|\bENDS?\b|SINCE|AS ?OF|BIRTH|\bDOB\b|REDEEM/i;
/** The lead in score that the best date needs over a different one. */
const MIN_SCORE_MARGIN = 0.1;
const MIN_DATE_CONFIDENCE = 0.4;
/** A date with this score reaches the margin only if it is read twice. */
const UNCONFIRMED_MONTH_SCORE = 0.6 * MIN_SCORE_MARGIN;
/** A gap or mark beside a one-digit month. */
const LOST_MONTH_DIGIT_PATTERN =
  /(?:(?<!\d)1 |(?<!\S)[.,'`!|Il][12])\/\d\d?\/\d\d/;
const PADDED_MONTH_PATTERN = /0\d\/\d\d?\/\d\d/;
const REFERENCE_NUMBER_PATTERN = /\d(?:[ -]{0,2}\d){13,}/g;

interface PrintedDate {
  date: CalendarDate;
  /** The date if the month has lost a leading 1: "2/07/19" can be a faded "12/07/19". */
  untruncatedDate: CalendarDate | null;
  text: string;
  prefix: string;
  suffix: string;
}

export function findDates(text: string): PrintedDate[] {
  const normalizedText = text.replace(
    /[\dOoIlSB]{1,2}\/[\dOoIlSB]{1,2}\/[\dOoIlSB]{2}/g,
    replaceDigitLookalikes,
  );
  const datesByPattern = DATE_PATTERNS.map(pattern =>
    [...normalizedText.matchAll(pattern)].flatMap(match => {
      const {year = '', month = '', day = ''} = match.groups!;
      const monthNumber = MONTH_NAMES.indexOf(month.toUpperCase()) + 1 || month;
      const date = `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
      return date < '2060' && calendarDateSchema.safeParse(date).success
        ? [
            {
              date,
              untruncatedDate: /^[12]$/.test(month)
                ? date.replace('-0', '-1')
                : null,
              text: match[0],
              prefix: normalizedText.slice(0, match.index),
              suffix: normalizedText.slice(match.index + match[0].length),
            },
          ]
        : [];
    }),
  );
  return datesByPattern.find(dates => dates.length > 0) ?? [];
}

/** Tests whether a row prints `date` with its full month, or embeds it in a transaction number, as many registers do. */
function isDateConfirmed(date: CalendarDate, rows: ReceiptRow[]): boolean {
  const [year, month, day] = date.slice(2).split('-');
  const digitPattern = new RegExp(
    `${year}${month}${day}|${month}${day}(?:20)?${year}`,
  );
  return (
    calendarDateSchema.safeParse(date).success &&
    rows.some(
      ({text}) =>
        findDates(text).some(
          other => other.date === date && other.untruncatedDate === null,
        ) ||
        text
          .match(REFERENCE_NUMBER_PATTERN)
          ?.some(number => digitPattern.test(number.replace(/\D/g, ''))),
    )
  );
}

/** Returns null if the month can be truncated and `rows` do not confirm exactly one of its two values. */
function resolveMonth(
  {date, untruncatedDate}: PrintedDate,
  rows: ReceiptRow[],
): CalendarDate | null {
  if (untruncatedDate === null) {
    return date;
  }
  const confirmedDates = [date, untruncatedDate].filter(candidate =>
    isDateConfirmed(candidate, rows),
  );
  return confirmedDates.length === 1 ? confirmedDates[0]! : null;
}

/** Scores a January or February date that no row confirms, by the signs that its month lost a digit. */
function scoreUnconfirmedDate(
  {date, untruncatedDate, text}: PrintedDate,
  rows: ReceiptRow[],
): number {
  // A deadline cannot precede the purchase.
  const hasEarlyDeadline = rows
    .flatMap(row => findDates(row.text))
    .some(
      other =>
        other.untruncatedDate === null &&
        other.date > date &&
        other.date < untruncatedDate!,
    );
  if (hasEarlyDeadline) {
    return 1;
  }
  const hasUnpaddedDay = /^\d\D\d\D/.test(text);
  if (
    rows.some(
      row =>
        LOST_MONTH_DIGIT_PATTERN.test(row.text) ||
        (!hasUnpaddedDay && PADDED_MONTH_PATTERN.test(row.text)),
    )
  ) {
    return 0;
  }
  // Most registers that pad the day also pad the month.
  return /^\d\D0/.test(text) ? UNCONFIRMED_MONTH_SCORE : 2 * MIN_SCORE_MARGIN;
}

/** Prefers a date that is printed with a time, or repeatedly. Returns null if two dates are equally likely. */
export function findPurchaseDate(rows: ReceiptRow[]): CalendarDate | null {
  const scores = new Map<CalendarDate, number>();
  rows.forEach((row, index) => {
    const previousText = rows[index - 1]?.text ?? '';
    const hasTime = TIME_PATTERN.test(row.text);
    for (const printedDate of findDates(row.text)) {
      const {confidence} =
        row.boxes.find(box => findDates(box.text).length > 0) ?? row.boxes[0]!;
      const isDeadline =
        DEADLINE_PATTERN.test(printedDate.prefix) ||
        (!hasTime &&
          DEADLINE_PATTERN.test(previousText) &&
          findDates(previousText).length === 0);
      if (!isDeadline && confidence >= MIN_DATE_CONFIDENCE) {
        const weight = hasTime
          ? 3
          : TIME_PATTERN.test(`${previousText} ${rows[index + 1]?.text}`)
            ? 2
            : 1;
        const resolvedDate = resolveMonth(printedDate, rows);
        const date = resolvedDate ?? printedDate.date;
        scores.set(
          date,
          (scores.get(date) ?? 0) +
            (resolvedDate
              ? weight * confidence
              : scoreUnconfirmedDate(printedDate, rows)),
        );
      }
    }
  });
  const [best, second] = [...scores].sort(
    ([, left], [, right]) => right - left,
  );
  return best && best[1] - (second?.[1] ?? 0) >= MIN_SCORE_MARGIN
    ? best[0]
    : null;
}
