import {sumBy, uniqBy, xor} from 'es-toolkit';
import type {ReceiptRow} from './receiptRow';
import {calculateSimilarity} from './textSimilarity';

const MAX_OPTIONAL_GROUP_COUNT = 4;

/** One choice of the adjustment rows that count toward the total. */
export interface AdjustmentSet {
  appliedRows: ReceiptRow[];
  cents: number;
}

export function getSignedCents({kind, amountCents}: ReceiptRow): number {
  return kind === 'discount' ? -Math.abs(amountCents!) : amountCents!;
}

function isAppliedByDefault(row: ReceiptRow): boolean {
  return (
    row.kind !== 'discount' || (row.amountCents! < 0 && row.isInPriceColumn)
  );
}

/**
 * Returns the sets of tax, fee and discount rows that can apply, most probable
 * first. A row can be informational (savings already in the price, a total of
 * other rows), and rows with the same label are either all applied or all not.
 */
export function listAdjustmentSets(rows: ReceiptRow[]): AdjustmentSet[] {
  const groups: ReceiptRow[][] = [];
  for (const row of rows.filter(
    ({kind, text}) => kind !== 'fee' || /TOTAL/i.test(text),
  )) {
    const group = groups.find(
      ([first]) =>
        first!.kind === row.kind &&
        isAppliedByDefault(first!) === isAppliedByDefault(row) &&
        calculateSimilarity(first!.description, row.description) >= 0.6,
    );
    if (group) {
      group.push(row);
    } else {
      groups.push([row]);
    }
  }
  let rowSets = [rows.filter(isAppliedByDefault)];
  for (const group of groups.slice(0, MAX_OPTIONAL_GROUP_COUNT)) {
    rowSets = [...rowSets, ...rowSets.map(rowSet => xor(rowSet, group))];
  }
  return uniqBy(
    [
      ...rowSets,
      rows,
      rows.filter(row => row.kind !== 'discount'),
      rows.filter(row => row.kind !== 'discount' || row.amountCents! < 0),
    ].map(appliedRows => ({
      appliedRows,
      cents: sumBy(appliedRows, getSignedCents),
    })),
    ({cents}) => cents,
  );
}
