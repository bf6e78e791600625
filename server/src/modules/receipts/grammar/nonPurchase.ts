import type {NonPurchaseReason} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import {createPhrasePattern, getLabelLetters} from './labels';
import type {ReceiptRow} from './receiptRow';
import {isPricedItemRow, splitSections} from './sections';

const SALE_WORDS =
  'TRANSACTION|TRANS?|TRX|TXN|SALES?|ORDER|RECEIPT|TICKET|PURCHASE|POST|ALL';
const LABEL_WORDS = `${SALE_WORDS}|CUSTOMER|COPY|SLIP|TYPE|STATUS|MODE|LANE|REG|[AP]M|COMPLETED?|TOTAL|AMOUNT`;
const FILLER_WORDS = `${LABEL_WORDS}|THIS|ENTIRE|HAS|BEEN|WAS|IS|BY|MANAGER|MGR|CASHIER`;
const TENDER_WORDS =
  'VISA|MASTERCARD|MC|AMEX|DISCOVER|DEBIT|CREDIT|GIFT|CARD|CASH|EBT|PAYMENT|TENDER|TEND';

/** Each pattern covers all letters of a row or box, so that a sentence of a policy or coupon matches none. */
const RETURN_PATTERN = createPhrasePattern(
  'REFUND(?:ED)?(?!S$)|RETURN(?!S$)|CREDITED|CREDIT(?:MEMO|NOTE)',
  `${LABEL_WORDS}|${TENDER_WORDS}|MERCHANDISE|STORECREDIT|TO|DUE|ISSUED|APPROVED|PROCESSED|ORIGINAL|ACCT`,
);
const VOID_PATTERN = createPhrasePattern(
  'VOID(?:ED)?|CANCEL(?:L?ED)?|ABORTED',
  FILLER_WORDS,
);
const SUSPENSION_PATTERN = createPhrasePattern(
  'SUSPEND(?:ED)?|ONHOLD|PARKED',
  `${FILLER_WORDS}|RECALL|ID|NUMBER`,
);
const UNPAID_PATTERN = createPhrasePattern(
  'UNPAID|NOT(?:YET)?PAID|NOPAYMENT|NOTA(?:VALID|SALES?)?(?:RECEIPT|SALE)|NOT(?:A|VALIDAS)?PROOFOFPURCHASE|TRAINING|QUOTE|PROFORMA',
  `${FILLER_WORDS}|BALANCE|DUE|INVOICE|RECEIVED|MADE|TAKEN|PRICE|ONLY`,
);
/** A later payment completes such a sale. */
const PAYMENT_REQUEST_PATTERN = createPhrasePattern(
  'DECLINED?|DENIED|NOTAPPROVED|NOTAUTHORIZED|INSUFFICIENTFUNDS|(?:NOT|IN)COMPLETED?|PAYMENT(?:FAILED|PENDING|REQUIRED)|(?:AWAITING|PENDING)PAYMENT|PLEASEPAY|PAYAT',
  `${FILLER_WORDS}|${TENDER_WORDS}|RESP(?:ONSE)?|RESULT|CODE|AUTH|AT|THE|REGISTER|COUNTER|CHECKOUT|PICKUP|FRONT`,
);
const WHOLE_SALE_PATTERN = new RegExp(SALE_WORDS, 'i');
const RESUMPTION_PATTERN =
  /^\W*(?:\w+ ){0,2}(?<!BE )(?:RESUMED|RECALLED|RETRIEVED)/i;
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

/** Returns the indexes of the rows in which `pattern` matches a whole phrase. */
function findMarkerIndexes(rows: ReceiptRow[], pattern: RegExp): number[] {
  return rows.flatMap(({text, amountCents}, index) => {
    const isMarker =
      amountCents !== 0 &&
      [text, ...text.split(/ - |\*{2,}/)].some(phrase =>
        pattern.test(getMarkerLetters(phrase)),
      );
    const isInSentence =
      !/^[*#=<-]/.test(text) &&
      (/^[a-z]{3}|^\w+\.$/.test(text) ||
        UNFINISHED_SENTENCE_PATTERN.test(rows[index - 1]?.text ?? '') ||
        SENTENCE_CONTINUATION_PATTERN.test(rows[index + 1]?.text ?? ''));
    return isMarker && !isInSentence ? index : [];
  });
}

function isPayment({kind, amountCents, text}: ReceiptRow): boolean {
  return (
    !PAYMENT_REQUEST_PATTERN.test(getMarkerLetters(text)) &&
    (/APPROVED/i.test(text) ||
      (kind === 'tender' &&
        Boolean(amountCents) &&
        !/^\W*AMOUNT[^A-Z]*$/i.test(text)))
  );
}

/** Tests for an amount that is still due below the total, or a payment of zero, with nothing that settles it. */
function hasOpenBalance(summaryRows: ReceiptRow[]): boolean {
  const totalIndex = summaryRows.findIndex(
    row => row.kind === 'total' && row.amountCents,
  );
  const totalCents = summaryRows[totalIndex]?.amountCents ?? 0;
  const dueIndex = summaryRows.findLastIndex(row =>
    /(?:BALANCE|AMOUNT|PAYMENT) ?DUE/i.test(row.text),
  );
  const dueCents = summaryRows[dueIndex]?.amountCents ?? 0;
  // A photo that ends at the amount due can have its tender cut off.
  const isDue =
    dueIndex > totalIndex && dueCents > 0 && dueIndex < summaryRows.length - 1;
  const hasZeroPayment = summaryRows.some(
    row =>
      row.amountCents === 0 &&
      row.kind === 'tender' &&
      /PAID|PAYMENT|TENDERED/i.test(row.text),
  );
  const isSettled = summaryRows.some(
    (row, index) =>
      index !== dueIndex &&
      !['total', 'subtotal'].includes(row.kind) &&
      (/APPROV/i.test(row.text) ||
        (index > dueIndex && isPayment(row)) ||
        Math.abs(row.amountCents ?? 0) >=
          (isDue && index > dueIndex ? dueCents : totalCents)),
  );
  return totalCents > 0 && (isDue || hasZeroPayment) && !isSettled;
}

/** Tests for a return that prints its items as negative amounts. Minus signs alone can be check marks. */
function isSignedReturn(rows: ReceiptRow[]): boolean {
  const {bodyRows, summaryRows} = splitSections(rows);
  return (
    sumBy(bodyRows.filter(isPricedItemRow), row => row.amountCents!) < 0 &&
    (summaryRows.some(
      ({kind, amountCents}) =>
        (kind === 'total' || kind === 'subtotal') && (amountCents ?? 0) < 0,
    ) ||
      findMarkerIndexes(rows, RETURN_PATTERN).length > 0)
  );
}

/** Gives a return's amounts the signs of a sale, so that the same arithmetic applies. */
export function normalizeReturnSigns(rows: ReceiptRow[]): ReceiptRow[] {
  if (!isSignedReturn(rows)) {
    return rows;
  }
  return rows.map(row =>
    row.amountCents
      ? {
          ...row,
          amountCents: ['description', 'discount'].includes(row.kind)
            ? -row.amountCents
            : Math.abs(row.amountCents),
        }
      : row,
  );
}

/** Returns null for a completed purchase. `rows` have their printed signs. */
export function findNonPurchaseReason(
  rows: ReceiptRow[],
): NonPurchaseReason | null {
  const {bodyRows, summaryRows} = splitSections(rows);
  const firstItemIndex = bodyRows.findIndex(isPricedItemRow);
  // Among the items, or above a negative one, a marker refers to one line unless it names the sale.
  const hasSaleMarker = (pattern: RegExp): boolean =>
    findMarkerIndexes(rows, pattern).some(
      index =>
        index >= bodyRows.length ||
        (rows[index]!.amountCents === null &&
          (WHOLE_SALE_PATTERN.test(rows[index]!.text) ||
            (index < firstItemIndex &&
              rows[firstItemIndex]!.amountCents! > 0))),
    );
  if (hasSaleMarker(VOID_PATTERN)) {
    return 'voided';
  }
  if (
    findMarkerIndexes(rows, SUSPENSION_PATTERN).length > 0 &&
    !(
      rows.some(({text}) => RESUMPTION_PATTERN.test(text)) &&
      rows.some(isPayment)
    )
  ) {
    return 'suspended';
  }
  if (isSignedReturn(rows) || hasSaleMarker(RETURN_PATTERN)) {
    return 'return';
  }
  const requestIndex = findMarkerIndexes(rows, PAYMENT_REQUEST_PATTERN).at(-1);
  return findMarkerIndexes(rows, UNPAID_PATTERN).length > 0 ||
    (requestIndex !== undefined && !rows.slice(requestIndex).some(isPayment)) ||
    hasOpenBalance(summaryRows)
    ? 'unpaid'
    : null;
}
