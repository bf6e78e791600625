import type {ReceiptRow} from './receiptRow';

export interface Sections {
  /** The header and the items. */
  bodyRows: ReceiptRow[];
  /** The totals, the tender and the footer. */
  summaryRows: ReceiptRow[];
}

function isPricedItemRow(row: ReceiptRow): boolean {
  return row.kind === 'description' && row.amountCents !== null;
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
  const endIndex = Math.min(
    totalIndex,
    findIndexAfter(
      Math.max(firstItemIndex, lastItemIndex),
      row =>
        row.kind === 'subtotal' ||
        ((row.kind === 'tax' || row.kind === 'tender') &&
          row.amountCents !== null),
    ),
  );
  return {bodyRows: rows.slice(0, endIndex), summaryRows: rows.slice(endIndex)};
}
