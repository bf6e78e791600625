import {sumBy, takeWhile} from 'es-toolkit';
import type {ReceiptRow} from './receiptRow';

export interface Sections {
  /** The header and the items. */
  bodyRows: ReceiptRow[];
  /** The totals, the tender and the footer. */
  summaryRows: ReceiptRow[];
}

export function isPricedItemRow(row: ReceiptRow): boolean {
  return row.kind === 'description' && row.amountCents !== null;
}

/** A telephone number, a state and ZIP code, or a street address. */
const ADDRESS_PATTERN =
  /\d{3}\W{1,3}\d{3}\W{1,3}\d{4}|\b[A-Z]{2},? \d{5}(?:-\d{4})?$|^\d+ .* (?:ST|STREET|RD|ROAD|AVE|AVENUE|BLVD|DRIVE|HWY|PKWY)\b/i;
const MIN_HEADER_ROW_COUNT = 4;

/** Tests whether `rows` begin with a store's header. */
export function hasHeader(rows: ReceiptRow[]): boolean {
  const upperRows = takeWhile(rows, row => row.amountCents === null);
  const firstPricedRow = rows[upperRows.length];
  return (
    upperRows
      .slice(0, 2 * MIN_HEADER_ROW_COUNT)
      .some(({text}) => ADDRESS_PATTERN.test(text)) ||
    (upperRows.length >= MIN_HEADER_ROW_COUNT &&
      firstPricedRow?.kind === 'description')
  );
}

const MIN_SUMMED_ROW_COUNT = 6;
const MAX_TAX_RATE = 0.11;

/** Finds a total or tender with an illegible label at the end of a cut-off receipt: an amount that is the sum of all others, plus tax. Returns `rows.length` if there is none. */
function findUnlabelledTotalIndex(rows: ReceiptRow[]): number {
  const pricedRows = rows.filter(
    row => row.isInPriceColumn && row.kind !== 'note',
  );
  const lastRow = pricedRows.pop();
  const ratio =
    (lastRow?.amountCents ?? 0) /
    sumBy(pricedRows, row => row.amountCents ?? 0);
  return lastRow &&
    !lastRow.itemCode &&
    pricedRows.length >= MIN_SUMMED_ROW_COUNT &&
    ratio >= 1 &&
    ratio <= 1 + MAX_TAX_RATE
    ? rows.indexOf(lastRow)
    : rows.length;
}

/** Splits rows at the first total after the items. A subtotal that another one follows is only a running total. */
export function splitSections(rows: ReceiptRow[]): Sections {
  const findIndexAfter = (
    startIndex: number,
    isMatch: (row: ReceiptRow) => boolean,
  ): number => {
    const index = rows.findIndex(
      (row, rowIndex) => rowIndex > startIndex && isMatch(row),
    );
    return index < 0 ? rows.length : index;
  };
  const firstTotalIndex = findIndexAfter(
    -1,
    row =>
      (row.kind === 'total' || row.kind === 'subtotal') &&
      row.amountCents !== null,
  );
  const firstItemIndex = rows
    .slice(0, firstTotalIndex)
    .findIndex(isPricedItemRow);
  const totalIndex = findIndexAfter(
    firstItemIndex,
    row =>
      row.kind === 'total' ||
      (row.kind === 'change' && row.amountCents !== null),
  );
  const subtotalIndex = rows
    .slice(0, totalIndex)
    .findLastIndex(row => row.kind === 'subtotal');
  const lastItemIndex = rows
    .slice(0, Math.max(0, subtotalIndex))
    .findLastIndex(
      row =>
        isPricedItemRow(row) &&
        row.amountCents! > 0 &&
        Boolean(row.description || row.itemCode || row.quantity),
    );
  const labelIndex = Math.min(
    totalIndex,
    findIndexAfter(
      Math.max(firstItemIndex, lastItemIndex),
      row =>
        row.kind === 'subtotal' ||
        ((row.kind === 'tax' || row.kind === 'tender') &&
          row.amountCents !== null),
    ),
  );
  const endIndex =
    labelIndex < rows.length ? labelIndex : findUnlabelledTotalIndex(rows);
  return {bodyRows: rows.slice(0, endIndex), summaryRows: rows.slice(endIndex)};
}
