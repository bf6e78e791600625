import type {CalendarDate} from '@cartpenny/domain';
import {groupBy, maxBy, sumBy} from 'es-toolkit';
import {replaceDigitLookalikes} from './amounts';
import {findDates} from './findPurchaseDate';
import {getAmountConfidence, type ReceiptRow} from './receiptRow';

interface Vote {
  value: string;
  weight: number;
}

const CLOCK_TIME_PATTERN =
  /(?<![\d.]|\d:)(?<hour>[01]?\d|2[0-3]) ?: ?(?<minute>[0-5]\d)(?: ?: ?[0-5]\d)?(?: ?(?<period>[AP]|F(?=M))(?:\.?[MNH]|(?![A-Z])))?/i;
const OPENING_HOURS_PATTERN =
  /OPEN|HOURS|DAILY|CLOSE|EXPIRES? ?(?:AT|ON)?\W*[\d/ ]+:|[AP]M ?(?:T[O0]|-) ?\d+(?::|\W*[AP]M)/i;

function createNumberPattern(
  labelSource: string,
  numberSource: string,
): RegExp {
  return new RegExp(
    String.raw`(?<![A-Z]|(?:IN|THIS|PER) )${labelSource}\W{0,3}(${numberSource})(?![\d/]|[.:]\d)`,
    'i',
  );
}

const TRANSACTION_NUMBER_PATTERN = createNumberPattern(
  String.raw`(?:TRANSACTION|TRANS?|TRN|TRX|TXN|TR(?= ?[#:]))\W{0,3}(?:NUMBER|NUM|NO)?`,
  String.raw`\d[\d-]*`,
);
/** In order of precedence. Card authorization numbers are left out, because a cash sale has none. */
const RECEIPT_NUMBER_PATTERNS = [
  createNumberPattern('(?:REC|RFN|TC) ?#', String.raw`\d[\d -]{8,}`),
  createNumberPattern(
    String.raw`(?:TRANSACTION|TRANS?|RECEIPT|RCPT|TICKET|INVOICE|ORDER)\W{0,2}(?:ID|NUMBER|NO|[#:])`,
    String.raw`\d[\d-]+`,
  ),
];
const MIN_REGISTER_DIGIT_COUNT = 5;

function selectByVotes(votes: Vote[]): string | null {
  const groups = Object.values(groupBy(votes, ({value}) => value));
  return (
    maxBy(groups, group => sumBy(group, ({weight}) => weight))?.[0]!.value ??
    null
  );
}

/** Returns the text around `date` in `row`, or null if the row does not print that date. */
function removeDate(
  row: ReceiptRow | undefined,
  date: CalendarDate | null,
): string | null {
  const match = findDates(row?.text ?? '').find(
    printed =>
      date === null ||
      printed.date === date ||
      printed.untruncatedDate === date,
  );
  return match ? `${match.prefix} ${match.suffix}` : null;
}

/** Returns the time as 24-hour `HH:MM`, preferring one that is printed with the purchase date. */
export function findPurchaseTime(
  rows: ReceiptRow[],
  date: CalendarDate | null,
): string | null {
  return selectByVotes(
    rows.flatMap((row, index) => {
      const textAroundDate = removeDate(row, date);
      const match = CLOCK_TIME_PATTERN.exec(textAroundDate ?? row.text);
      if (!match || OPENING_HOURS_PATTERN.test(row.text)) {
        return [];
      }
      const {hour, minute, period} = match.groups!;
      const isBesideDate = [rows[index - 1], rows[index + 1]].some(
        other => removeDate(other, date) !== null,
      );
      // Without any of these signs, the digits can be a price whose point was misread.
      if (
        textAroundDate === null &&
        !isBesideDate &&
        !period &&
        !/TIME/i.test(row.text)
      ) {
        return [];
      }
      const hours = period
        ? (Number(hour) % 12) +
          (/[PF]/i.test(period) || Number(hour) > 12 ? 12 : 0)
        : Number(hour);
      return {
        value: `${String(hours).padStart(2, '0')}:${minute}`,
        weight:
          (textAroundDate === null ? 1 + Number(isBesideDate) : 6) *
            (period ? 1.5 : 1) +
          getAmountConfidence(row),
      };
    }),
  );
}

/** Returns the unlabelled store, lane, transaction and operator numbers that many registers print beside the date and time. */
function findRegisterNumbers(
  row: ReceiptRow,
  date: CalendarDate | null,
): string | undefined {
  const text = removeDate(row, date) ?? '';
  const numbers = text.replace(CLOCK_TIME_PATTERN, ' ');
  return numbers !== text &&
    !/[A-Z]{3}/i.test(numbers) &&
    numbers.replace(/\D/g, '').length >= MIN_REGISTER_DIGIT_COUNT
    ? numbers.replace(/(?<=\d)[OoDQIl](?=\d)/g, replaceDigitLookalikes)
    : undefined;
}

/** Prefers numbers near the items or the date, which a photo that omits the footer still shows. */
export function findTransactionNumber(
  rows: ReceiptRow[],
  date: CalendarDate | null,
): string | null {
  const finders = [
    (row: ReceiptRow) => findRegisterNumbers(row, date),
    (row: ReceiptRow) => TRANSACTION_NUMBER_PATTERN.exec(row.text)?.[1],
    ...RECEIPT_NUMBER_PATTERNS.map(
      pattern => (row: ReceiptRow) => pattern.exec(row.text)?.[1],
    ),
  ];
  for (const findNumber of finders) {
    const votes = rows.flatMap(row => {
      const value = findNumber(row)?.replace(/\D/g, '');
      return value ? {value, weight: getAmountConfidence(row)} : [];
    });
    if (votes.length > 0) {
      return selectByVotes(votes);
    }
  }
  return null;
}
