import {sumBy} from 'es-toolkit';
import type {ReceiptRow} from './receiptRow';
import {calculateSimilarity} from './textSimilarity';

const MAX_OPTIONAL_GROUP_COUNT = 4;

function getSignedCents({kind, amountCents}: ReceiptRow): number {
  return kind === 'discount' ? -Math.abs(amountCents!) : amountCents!;
}

function isAppliedByDefault(row: ReceiptRow): boolean {
  return (
    row.kind !== 'discount' || (row.amountCents! < 0 && row.isInPriceColumn)
  );
}

/**
 * Returns the sums that tax, fee and discount rows can have, most probable
 * first. A row can be informational (savings already in the price, a total of
 * other rows), and rows with the same label are either all applied or all not.
 */
export function listAdjustmentSums(rows: ReceiptRow[]): number[] {
  const groups: ReceiptRow[][] = [];
  for (const row of rows.filter(({kind}) => kind !== 'fee')) {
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
  let sums = [sumBy(rows.filter(isAppliedByDefault), getSignedCents)];
  for (const group of groups.slice(0, MAX_OPTIONAL_GROUP_COUNT)) {
    const changeCents =
      sumBy(group, getSignedCents) * (isAppliedByDefault(group[0]!) ? -1 : 1);
    sums = [...sums, ...sums.map(sum => sum + changeCents)];
  }
  const sumRows = (isApplied: (row: ReceiptRow) => boolean): number =>
    sumBy(
      rows.filter(row => row.kind !== 'discount' || isApplied(row)),
      getSignedCents,
    );
  return [
    ...new Set([
      ...sums,
      sumRows(() => true),
      sumRows(() => false),
      sumRows(row => row.amountCents! < 0),
    ]),
  ];
}
