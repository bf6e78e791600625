import {formatCents, normalizeText, parseAmountCents} from '../common';
import {
  createQuantity,
  FLUID_OUNCE_MILLILITRES,
  OUNCE_GRAMS,
  type Dimension,
  type Quantity,
} from './packageSize';

const CONDITION_PATTERN = /[ ,(]+(?:with |w\/|when you |limit ).*$/;
const PRICE_PATTERN =
  /^(?:(?:only|now|sale) )?(?:([1-9]\d?) ?(lb|pound|kg)?s?\.? ?(?:for|\/) ?)?(?:(\d{1,2}) ?[¢c]|(\$? ?[\d.,]+ ?\$?))(?: ?(?:\/|per|a)? ?(?:(lb|pound|oz|kg|100 ?g)|ea|each)\.?)?$/;
/** Fewer than a float holds, so that equal prices in different units compare as equal. */
const SIGNIFICANT_DIGIT_COUNT = 10;

type DisplayUnits = Record<Dimension, [suffix: string, amount: number]>;
const US_UNITS: DisplayUnits = {
  volume: ['/fl oz', FLUID_OUNCE_MILLILITRES],
  weight: ['/oz', OUNCE_GRAMS],
  count: [' each', 1],
};
const METRIC_UNITS: DisplayUnits = {
  volume: ['/100 mL', 100],
  weight: ['/100 g', 100],
  count: [' each', 1],
};

export interface UnitPrice {
  dimension: Dimension;
  /** The fractional price of one millilitre, gram or item. */
  cents: number;
}

/** Returns null if `priceText` states no price, as in "$1 off", or is for a package of unknown size. */
export function calculateUnitPrice(
  priceText: string,
  packageSize: Quantity | null,
): UnitPrice | null {
  const [, multiplier = 1, leadingUnit, centsText, amountText, trailingUnit] =
    PRICE_PATTERN.exec(
      normalizeText(priceText).replace(CONDITION_PATTERN, ''),
    ) ?? [];
  const totalCents = centsText
    ? Number(centsText)
    : parseAmountCents(amountText ?? '');
  const unitName = leadingUnit ?? trailingUnit ?? '';
  const quantity = unitName.startsWith('100')
    ? createQuantity(100, 'g')
    : (createQuantity(1, unitName) ?? packageSize);
  if (totalCents === null || !quantity) {
    return null;
  }
  const cents = totalCents / Number(multiplier) / quantity.amount;
  return {
    dimension: quantity.dimension,
    cents: Number(cents.toPrecision(SIGNIFICANT_DIGIT_COUNT)),
  };
}

/** Returns the price of one item, or null if `priceText` states none, as a price by weight does. */
export function calculateItemPrice(priceText: string): number | null {
  const price = calculateUnitPrice(priceText, {dimension: 'count', amount: 1});
  return price?.dimension === 'count' ? Math.ceil(price.cents) : null;
}

/** Returns "12.4¢/oz" or "$1.10/100 g", in the units of `region`. */
export function formatUnitPrice(price: UnitPrice, region: string): string {
  const [suffix, amount] = (region === 'US' ? US_UNITS : METRIC_UNITS)[
    price.dimension
  ];
  const cents = price.cents * amount;
  return `${cents < 99.95 ? `${cents.toFixed(1)}¢` : formatCents(Math.round(cents))}${suffix}`;
}
