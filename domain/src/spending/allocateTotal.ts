import {clamp} from 'es-toolkit/math/clamp';
import {sum} from 'es-toolkit/math/sum';
import {sumBy} from 'es-toolkit/math/sumBy';
import type {ReceiptExtraction} from '../receipts';

/** The amounts of a receipt that belong to no line. None is negative. */
export interface ReceiptCharges {
  taxAndFeeCents: number;
  /** The discounts on the whole basket. */
  basketDiscountCents: number;
  /** Every discount, including those that are already in the printed prices. */
  savingsCents: number;
}

/** An extraction from before 2.0.0 has only the net of its adjustments, which counts as tax or as a discount. */
export function getReceiptCharges(
  extraction: ReceiptExtraction | null,
): ReceiptCharges {
  const amountsCents = extraction?.adjustments
    ?.filter(({isApplied}) => isApplied)
    .map(({amountCents}) => amountCents) ?? [extraction?.adjustmentCents ?? 0];
  const discountCents = sumBy(amountsCents, cents => Math.max(0, -cents));
  const lineDiscountCents = sumBy(
    extraction?.lines ?? [],
    line => line.discountCents ?? 0,
  );
  return {
    taxAndFeeCents: sumBy(amountsCents, cents => Math.max(0, cents)),
    basketDiscountCents: Math.max(0, discountCents - lineDiscountCents),
    savingsCents: Math.max(
      extraction?.savingsCents ?? 0,
      discountCents,
      lineDiscountCents,
    ),
  };
}

export interface TotalAllocation {
  lineCents: number[];
  taxAndFeeCents: number;
  unreadCents: number;
}

/**
 * Splits a total into parts that are not negative and add up to it exactly. The lines share a basket
 * discount, and any excess over the total, in proportion. A price above the whole total is a misreading and gets nothing.
 */
export function allocateTotal(
  totalCents: number,
  linePaidCents: number[],
  charges: ReceiptCharges,
): TotalAllocation {
  const {basketDiscountCents} = charges;
  const taxAndFeeCents =
    charges.taxAndFeeCents > totalCents ? 0 : charges.taxAndFeeCents;
  const weights = linePaidCents.map(cents =>
    cents > totalCents + basketDiscountCents ? 0 : cents,
  );
  const weightSum = sum(weights);
  const itemCents = clamp(
    weightSum - basketDiscountCents,
    0,
    totalCents - taxAndFeeCents,
  );
  // Rounding the running sum instead of each share keeps the sum exact.
  let cumulativeWeight = 0;
  let allocatedCents = 0;
  const lineCents = weights.map(weight => {
    cumulativeWeight += weight;
    const shareCents =
      Math.round(itemCents * (cumulativeWeight / (weightSum || 1))) -
      allocatedCents;
    allocatedCents += shareCents;
    return shareCents;
  });
  return {
    lineCents,
    taxAndFeeCents,
    unreadCents: totalCents - taxAndFeeCents - itemCents,
  };
}
