import {distance} from 'fastest-levenshtein';
import {createPhrasePattern, getLabelLetters} from './labels';
import type {ReceiptRow} from './receiptRow';

/** Patterns over a row's letters that say that it is not a completed sale. */
export interface Marker {
  /** Covers a whole row, or a part between dashes or asterisks, since its words also occur in policies and coupons. */
  phrase: RegExp;
  /** Counts among any other words, unless they state a policy. */
  statement?: RegExp;
}

export const SALE_WORDS =
  'TRANSACTION|TRANS?|TRX|TXN|SALES?|ORDER|RECEIPT|TICKET|PURCHASE|POST|ALL';
const LABEL_WORDS = `${SALE_WORDS}|CUSTOMER|COPY|SLIP|TYPE|STATUS|MODE|LANE|REG|[AP]M|COMPLETED?|TOTAL|AMOUNT`;
const FILLER_WORDS = `${LABEL_WORDS}|THIS|ENTIRE|HAS|BEEN|WAS|IS`;
const TENDER_WORDS =
  'VISA|MASTERCARD|MC|AMEX|DISCOVER|DEBIT|CREDIT|GIFT|CARD|CASH|EBT|PAYMENT|TENDER|TEND';
const SALE_SUBJECT = '(?:TRANSACTION|SALE|ORDER)(?:IS|WAS|HASBEEN)?';

export const RETURN_MARKER: Marker = {
  phrase: createPhrasePattern(
    'REFUND(?:ED)?(?!S$)|RETURN(?!S$)|CREDITED|CREDIT(?:MEMO|NOTE)',
    `${LABEL_WORDS}|${TENDER_WORDS}|MERCHANDISE|STORECREDIT|TO(?:YOUR)?|DUE|ISSUED|APPROVED|PROCESSED|ACCT|ENDING(?:IN)?`,
  ),
};
/** Below the total, these words are the heading of a policy. */
export const RETURN_HEADING_MARKER: Marker = {
  phrase: createPhrasePattern(
    'RETURN(?:S|ED)?|REFUND(?:ED)?',
    'ITEMS?|MERCHANDISE|GOODS|EXCHANGE(?!S)',
  ),
};
export const VOID_MARKER: Marker = {
  phrase: createPhrasePattern(
    'VOID(?:ED)?(?!S$)|CANCEL(?:L?ED)?|ABORTED',
    FILLER_WORDS,
  ),
  statement: new RegExp(
    `${SALE_SUBJECT}(?:VOID|CANCELL?|ABORT)ED|^(?:VOID|CANCELL?)ED(?:BY|${SALE_SUBJECT}(?!S))|POSTVOID`,
  ),
};
export const SUSPENSION_MARKER: Marker = {
  phrase: createPhrasePattern(
    'SUSPEND(?:ED)?|ONHOLD|HELD|PARKED',
    `${FILLER_WORDS}|RECALL|ID|NUMBER`,
  ),
  statement: new RegExp(
    `${SALE_SUBJECT}(?:SUSPENDED|ONHOLD|SAVED(?:FOR|RECALL))|^SUSPENDED(?:BY|${SALE_SUBJECT})`,
  ),
};
export const UNPAID_MARKER: Marker = {
  phrase: createPhrasePattern(
    'UNPAID|NOT(?:YET)?PAID|NOPAYMENT|NOTA(?:VALID|SALES?)?(?:RECEIPT|SALE)|NOT(?:A|VALIDAS)?PROOFOFPURCHASE|TRAINING|QUOTE|ESTIMATE(?!D)|PROFORMA',
    `${FILLER_WORDS}|BALANCE|DUE|INVOICE|PRICE|ONLY`,
  ),
  statement:
    /(?:NOPAYMENT|PAYMENT(?:WAS|HAS)?NOT)(?:WAS|HAS)?(?:BEEN|YET)?(?:RECEIVED|MADE|TAKEN|COLLECTED|PROCESSED)|HASNOTBEENPAID/,
};
/** A later payment completes such a sale. */
export const PAYMENT_REQUEST_MARKER: Marker = {
  phrase: createPhrasePattern(
    'DECLINED?|DENIED|NOTAPPROVED|NOTAUTHORIZED|INSUFFICIENTFUNDS|(?:NOT|IN)COMPLETED?|PAYMENT(?:FAILED|PENDING|REQUIRED)|(?:AWAITING|PENDING)PAYMENT|PLEASEPAY',
    `${FILLER_WORDS}|${TENDER_WORDS}|RESP(?:ONSE)?|RESULT|CODE|AUTH|CASHIER`,
  ),
  statement: new RegExp(
    `(?:${TENDER_WORDS})DECLINED|(?:PAY|DUE)(?:AT|ON)(?:THE)?(?:REGISTER|CASHIER|COUNTER|PICKUP|DELIVERY)`,
  ),
};

const POLICY_PATTERN =
  /\b(?:IF|WHEN|MAY|WILL|CAN|CANNOT|MUST|POLICY|WITHIN|DAYS|UNLESS|WITHOUT|SUBJECT|APP|ONLINE)\b/i;
/** A row that ends like this continues on the next. */
const UNFINISHED_SENTENCE_PATTERN =
  /[A-Z] (?:A|AN|THE|FOR|OF|TO|OR|AND|ANY|NO|FULL|YOUR|ON|WITH|WITHOUT|BE|ARE|IS|MAY|UPON)$/i;
const SENTENCE_CONTINUATION_PATTERN =
  /^\W*(?:POLICY|WITHIN|WHERE|IF|UNLESS|GUARANTEE)\b/i;
/** Words that are recognized in spite of one wrong letter. */
const FUZZY_WORDS = [
  'TRANSACTION',
  'SUSPENDED',
  'CANCELLED',
  'DECLINED',
  'RECEIPT',
  'VOIDED',
  'REFUND',
  'RETURN',
];

function getMarkerLetters(text: string): string {
  return getLabelLetters(
    text
      .toUpperCase()
      .replace(/V[O0][I1L]D/, 'VOID')
      .replace(
        /\w{5,}[^S\W]\b/g,
        word =>
          FUZZY_WORDS.find(expected => distance(word, expected) <= 1) ?? word,
      ),
  );
}

export function hasMarker(text: string, {phrase, statement}: Marker): boolean {
  return (
    [text, ...text.split(/ - |\*{2,}/)].some(part =>
      phrase.test(getMarkerLetters(part)),
    ) ||
    (statement?.test(getMarkerLetters(text)) === true &&
      !POLICY_PATTERN.test(text))
  );
}

/** Leaves out a row with a zero amount, and one that is part of a wrapped sentence. */
export function findMarkerIndexes(
  rows: ReceiptRow[],
  marker: Marker,
): number[] {
  return rows.flatMap(({text, amountCents}, index) => {
    const isInSentence =
      !/^[*#=<-]/.test(text) &&
      (/^[a-z]{3}|^\w+\.$/.test(text) ||
        UNFINISHED_SENTENCE_PATTERN.test(rows[index - 1]?.text ?? '') ||
        SENTENCE_CONTINUATION_PATTERN.test(rows[index + 1]?.text ?? ''));
    return amountCents !== 0 && !isInSentence && hasMarker(text, marker)
      ? index
      : [];
  });
}
