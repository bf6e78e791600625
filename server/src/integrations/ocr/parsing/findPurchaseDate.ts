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
  String.raw`${MONTH_NAME}\.? ?(?<day>\d\d?)(?:ST|ND|RD|TH)?(?:[,.' ]+|(?=20\d\d))${YEAR}`,
  String.raw`(?<![\d:])(?<day>\d\d?)[ -]?${MONTH_NAME}[ ,'-]*${YEAR}`,
  // One slash read as 1 or 7.
  String.raw`(?<![\d/])(?=\d{0,5}/)(?<month>[01]\d)[/17](?<day>[0-3]\d)[/17]${YEAR}`,
].map(source => new RegExp(source, 'gi'));

const TIME_PATTERN = /\d ?: ?[0-5]\d/;
const DEADLINE_PATTERN =
  /EXP(?:IR|\b)|RETURN|THRU|THROUGH|UNTIL|VALID|BEFORE|AFTER|\bBY\W*$|\bENDS?\b|SINCE|AS ?OF|BIRTH|\bDOB\b|REDEEM/i;
/** The lead in score that the best date needs over a different one. */
const MIN_SCORE_MARGIN = 0.1;
const MIN_DATE_CONFIDENCE = 0.4;
/** "2/07/19" can be "12/07/19" with a faded digit, so it reaches the margin only if it is read twice. */
const UNPADDED_MONTH_PATTERN = /(?<![\d/OoIl])[12]\/\d\d?\//;
const UNPADDED_MONTH_SCORE = 0.6 * MIN_SCORE_MARGIN;

function findDates(text: string): {date: CalendarDate; prefix: string}[] {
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
        ? [{date, prefix: normalizedText.slice(0, match.index)}]
        : [];
    }),
  );
  return datesByPattern.find(dates => dates.length > 0) ?? [];
}

/** Prefers a date that is printed with a time, or repeatedly. Returns null if two dates are equally likely. */
export function findPurchaseDate(rows: ReceiptRow[]): CalendarDate | null {
  const scores = new Map<CalendarDate, number>();
  rows.forEach((row, index) => {
    const previousText = rows[index - 1]?.text ?? '';
    const hasTime = TIME_PATTERN.test(row.text);
    for (const {date, prefix} of findDates(row.text)) {
      const {confidence} =
        row.boxes.find(box => findDates(box.text).length > 0) ?? row.boxes[0]!;
      const isDeadline =
        DEADLINE_PATTERN.test(prefix) ||
        (!hasTime &&
          DEADLINE_PATTERN.test(previousText) &&
          findDates(previousText).length === 0);
      if (!isDeadline && confidence >= MIN_DATE_CONFIDENCE) {
        const weight = hasTime
          ? 3
          : TIME_PATTERN.test(`${previousText} ${rows[index + 1]?.text}`)
            ? 2
            : 1;
        scores.set(
          date,
          (scores.get(date) ?? 0) +
            (UNPADDED_MONTH_PATTERN.test(row.text)
              ? UNPADDED_MONTH_SCORE
              : weight * confidence),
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
