import type {NonPurchaseReason} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import type {ReceiptRow} from './receiptRow';
import {
  findMarkerIndexes,
  hasMarker,
  PAYMENT_REQUEST_MARKER,
  RETURN_HEADING_MARKER,
  RETURN_MARKER,
  SALE_WORDS,
  SUSPENSION_MARKER,
  UNPAID_MARKER,
  VOID_MARKER,
  type Marker,
} from './saleMarkers';
import {isPricedItemRow, splitSections} from './sections';

const WHOLE_SALE_PATTERN = new RegExp(SALE_WORDS, 'i');
const RESUMPTION_PATTERN =
  /^\W*(?:\w+ ){0,2}(?<!BE )(?:RESUMED|RECALLED|RETRIEVED)/i;

function listTotalsCents(summaryRows: ReceiptRow[]): number[] {
  return summaryRows.flatMap(({kind, amountCents}) =>
    (kind === 'total' || kind === 'subtotal') && amountCents ? amountCents : [],
  );
}

function isPayment({kind, amountCents, text}: ReceiptRow): boolean {
  return (
    !hasMarker(text, PAYMENT_REQUEST_MARKER) &&
    (/APPROVED|(?:APPR|AUTH)\w* ?(?:C[O0]DE|#)\W*\w*\d/i.test(text) ||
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
  // A photo that ends with the total and the amount due can have its tender cut off.
  const isDue =
    dueIndex > totalIndex &&
    dueCents > 0 &&
    summaryRows.length > totalIndex + 2;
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
    (listTotalsCents(summaryRows).some(cents => cents < 0) ||
      findMarkerIndexes(rows, RETURN_MARKER).length > 0)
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

/** Tests for a marker that applies to the whole sale, and not to one line or to a sum of reversed lines. */
function hasSaleMarker(rows: ReceiptRow[], marker: Marker): boolean {
  const {bodyRows, summaryRows} = splitSections(rows);
  const totalsCents = listTotalsCents(summaryRows).map(Math.abs);
  const firstItemIndex = bodyRows.findIndex(isPricedItemRow);
  const lastItemIndex = bodyRows.findLastIndex(isPricedItemRow);
  return findMarkerIndexes(rows, marker).some(index => {
    const {text, amountCents} = rows[index]!;
    const isBelowItems = index >= bodyRows.length;
    if (amountCents !== null) {
      return (
        isBelowItems &&
        (totalsCents.length === 0 ||
          Math.abs(amountCents) >= Math.min(...totalsCents))
      );
    }
    return (
      isBelowItems ||
      WHOLE_SALE_PATTERN.test(text) ||
      (index < firstItemIndex && rows[firstItemIndex]!.amountCents! > 0) ||
      (index > lastItemIndex &&
        index < rows.length - 1 &&
        totalsCents.length === 0)
    );
  });
}

function isReturn(rows: ReceiptRow[]): boolean {
  const {bodyRows, summaryRows} = splitSections(rows);
  const totalsCents = listTotalsCents(summaryRows);
  return (
    isSignedReturn(rows) ||
    (totalsCents.length > 1 &&
      totalsCents.every(cents => cents < 0) &&
      bodyRows.every(row => (row.amountCents ?? 0) >= 0)) ||
    hasSaleMarker(rows, RETURN_MARKER) ||
    hasSaleMarker(
      bodyRows.slice(0, bodyRows.findIndex(isPricedItemRow) + 1),
      RETURN_HEADING_MARKER,
    )
  );
}

function isUnpaid(rows: ReceiptRow[]): boolean {
  const requestIndex = findMarkerIndexes(rows, PAYMENT_REQUEST_MARKER).at(-1);
  return (
    findMarkerIndexes(rows, UNPAID_MARKER).length > 0 ||
    (requestIndex !== undefined && !rows.slice(requestIndex).some(isPayment)) ||
    hasOpenBalance(splitSections(rows).summaryRows)
  );
}

/** Returns null for a completed purchase. `rows` have their printed signs. */
export function findNonPurchaseReason(
  rows: ReceiptRow[],
): NonPurchaseReason | null {
  if (hasSaleMarker(rows, VOID_MARKER)) {
    return 'voided';
  }
  if (
    findMarkerIndexes(rows, SUSPENSION_MARKER).length > 0 &&
    !(
      rows.some(({text}) => RESUMPTION_PATTERN.test(text)) &&
      rows.some(isPayment)
    )
  ) {
    return 'suspended';
  }
  if (isReturn(rows)) {
    return 'return';
  }
  return isUnpaid(rows) ? 'unpaid' : null;
}
