import {
  createQuantity,
  FLUID_OUNCE_MILLILITRES,
  OUNCE_GRAMS,
  splitPackageSize,
  type Dimension,
  type Quantity,
} from '../circulars/packageSize';
import {normalizeSearchText} from '../common';
import {memoizeByKey} from '../groceries/collections';
import {listNoteAmounts} from '../groceries/entry/itemNotes';
import type {ListItem} from '../lists';
import {extractLineSizes} from '../receiptLines/sizes';

export const POUND: Quantity = {dimension: 'weight', amount: 16 * OUNCE_GRAMS};

/** "450 g" and "1 lb" are one size. */
const SIZE_TOLERANCE = 0.03;
/** Titles and receipts print fluid ounces as "oz" too, so weights and volumes are compared in ounces. */
const BASE_AMOUNTS = {
  weight: OUNCE_GRAMS,
  volume: FLUID_OUNCE_MILLILITRES,
  count: 1,
};

type DisplayUnits = Record<Dimension, [small: string, large: string]>;
const US_UNITS: DisplayUnits = {
  weight: ['oz', 'lb'],
  volume: ['fl oz', 'gal'],
  count: ['ct', 'ct'],
};
const METRIC_UNITS: DisplayUnits = {
  ...US_UNITS,
  weight: ['g', 'kg'],
  volume: ['mL', 'L'],
};

export function multiplyAmount(quantity: Quantity, factor: number): Quantity {
  return {...quantity, amount: quantity.amount * factor};
}

/** Returns `left / right`, as an integer if it is nearly one, or null if only one of them is a count. */
export function divideAmounts(
  left: Quantity | null,
  right: Quantity | null,
): number | null {
  if (
    !left ||
    !right ||
    (left.dimension === 'count') !== (right.dimension === 'count')
  ) {
    return null;
  }
  const ratio =
    left.amount /
    BASE_AMOUNTS[left.dimension] /
    (right.amount / BASE_AMOUNTS[right.dimension]);
  const integer = Math.round(ratio);
  return integer > 0 && Math.abs(ratio - integer) <= SIZE_TOLERANCE
    ? integer
    : ratio;
}

/** Returns null unless there are amounts and all of them convert to the first one's unit. */
export function sumAmounts(amounts: (Quantity | null)[]): Quantity | null {
  const [unit = null] = amounts;
  const unitCount = amounts.reduce(
    (sum, amount) => sum + (divideAmounts(amount, unit) ?? NaN),
    0,
  );
  return unit && unitCount ? multiplyAmount(unit, unitCount) : null;
}

export const getTitleSize = memoizeByKey(
  title => splitPackageSize(normalizeSearchText(title)).size,
);

export const getLineSize = memoizeByKey((description): Quantity | null => {
  const [size, otherSize] = extractLineSizes(
    normalizeSearchText(description),
  ).sizes;
  return (
    getTitleSize(description) ??
    (size && !otherSize
      ? createQuantity(size.min, size.dimension === 'count' ? 'ct' : 'oz')
      : null)
  );
});

const getNoteAmount = memoizeByKey(note =>
  sumAmounts(
    listNoteAmounts(note).map(
      amount =>
        amount &&
        createQuantity(
          amount.value,
          amount.unitId ?? amount.unit.toLowerCase(),
        ),
    ),
  ),
);

/** Returns how much the item asks for, if its note or its text has a size. */
export function getStatedAmount({
  text,
  note,
  quantity,
}: Pick<ListItem, 'text' | 'note' | 'quantity'>): Quantity | null {
  const amount = getNoteAmount(note ?? '') ?? getTitleSize(text);
  return amount && multiplyAmount(amount, quantity);
}

/** Returns "1.5 lb" or "680 g", in the units of `region`. */
export function formatAmount(
  {dimension, amount}: Quantity,
  region: string,
): string {
  const [smallUnit, largeUnit] = (region === 'US' ? US_UNITS : METRIC_UNITS)[
    dimension
  ];
  const countUnits = (unit: string): number =>
    Number(
      (amount / createQuantity(1, unit.toLowerCase())!.amount).toPrecision(3),
    );
  const unit = countUnits(largeUnit) >= 1 ? largeUnit : smallUnit;
  return `${countUnits(unit)} ${unit}`;
}
