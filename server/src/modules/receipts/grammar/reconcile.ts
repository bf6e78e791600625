import {maxBy, sumBy} from 'es-toolkit';
import {listAdjustmentSets} from './adjustments';
import {parseItems, type Item} from './parseItems';
import {parseTotals} from './parseTotals';
import type {ReceiptRow} from './receiptRow';
import {splitSections} from './sections';

/** One interpretation of a receipt's rows. */
export interface Reconciliation {
  rows: ReceiptRow[];
  items: Item[];
  totalCents: number | null;
  totalWeight: number;
  adjustmentCents: number;
  adjustmentRows: ReceiptRow[];
  /** The `adjustmentRows` that add up to `adjustmentCents`. */
  appliedRows: ReceiptRow[];
  /** The items and adjustments add up to the total. */
  isReconciled: boolean;
  /** The items add up to a printed subtotal. */
  matchesSubtotal: boolean;
}

/** Reached by a legible total row alone, or by two other sources that agree. */
const MIN_TOTAL_WEIGHT = 1.3;
const ITEM_SUM_WEIGHT = 1.25;

function calculateReconciliation(rows: ReceiptRow[]): Reconciliation {
  const {bodyRows, summaryRows} = splitSections(rows);
  const {items, adjustmentRows} = parseItems(bodyRows);
  const totals = parseTotals(summaryRows);
  const itemCents = sumBy(items, item => item.amountCents);
  const bodySets = listAdjustmentSets(adjustmentRows);
  // Some registers apply item discounts below the subtotal, as one "total savings" row.
  const matchesSubtotal = bodySets.some(({cents}) =>
    totals.subtotalsCents.includes(itemCents + cents),
  );
  const combinations = bodySets.flatMap(bodySet =>
    totals.adjustmentSets.map(summarySet => [bodySet, summarySet]),
  );
  const computedTotals = combinations.map(
    sets => itemCents + sumBy(sets, ({cents}) => cents),
  );
  const changeCents = Math.abs(
    summaryRows.find(row => row.kind === 'change')?.amountCents ?? 0,
  );
  // The item sum and the subtotal share the tax row, so they cannot confirm a total that no row prints.
  const isPrinted = (cents: number): boolean =>
    summaryRows.some(
      row =>
        row.kind !== 'subtotal' &&
        [cents, cents + changeCents].includes(Math.abs(row.amountCents ?? 0)),
    );

  // The total row, the tender less change, the subtotal plus tax and the item sum each add weight.
  const candidates = [...totals.totalWeights].map(([cents, weight]) => ({
    cents,
    weight:
      weight +
      (computedTotals.includes(cents) && isPrinted(cents)
        ? ITEM_SUM_WEIGHT
        : 0),
  }));
  const total = maxBy(
    candidates.filter(({weight}) => weight >= MIN_TOTAL_WEIGHT),
    ({weight}) => weight,
  );
  const isReconciled =
    total !== undefined &&
    items.length > 0 &&
    computedTotals.includes(total.cents);
  const combinationIndex = isReconciled
    ? computedTotals.indexOf(total.cents)
    : 0;
  return {
    rows,
    items,
    totalCents: total?.cents ?? null,
    totalWeight: total?.weight ?? 0,
    adjustmentCents: computedTotals[combinationIndex]! - itemCents,
    adjustmentRows: [...adjustmentRows, ...totals.adjustmentRows],
    appliedRows: combinations[combinationIndex]!.flatMap(
      set => set.appliedRows,
    ),
    isReconciled,
    matchesSubtotal: items.length > 0 && matchesSubtotal,
  };
}

/**
 * Registers print unit prices and savings under many labels, left of the price
 * column. Such rows are notes if the receipt adds up only without them.
 */
export function reconcileRows(rows: ReceiptRow[]): Reconciliation {
  const reconciliation = calculateReconciliation(rows);
  const insetRows = reconciliation.items
    .filter(item => !item.rows.some(row => row.isInPriceColumn))
    .flatMap(item => item.rows.filter(row => row.amountCents !== null));
  if (reconciliation.isReconciled || insetRows.length === 0) {
    return reconciliation;
  }
  const alternative = calculateReconciliation(
    rows.map(row => (insetRows.includes(row) ? {...row, kind: 'note'} : row)),
  );
  return alternative.isReconciled ? alternative : reconciliation;
}
