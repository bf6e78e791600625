import {formatCents, normalizeText, parseAmountCents} from '../common';
import {parseNumberWord} from '../groceries/tokens';
import {
  createQuantity,
  FLUID_OUNCE_MILLILITRES,
  OUNCE_GRAMS,
  type Dimension,
  type Quantity,
} from './packageSize';

const CONDITION_PATTERN = /[ ,(]+(?:with |w\/|when you |must buy |limit ).*$/;
const MIN_COUNT_PATTERN = /\b(?:buy|purchase of) (?:any )?(\w+)/;
const MAX_COUNT_PATTERN = /\blimit (?:of )?(\w+)/;
const OTHER_PURCHASE_PATTERN = /\b(?:buy|spend|purchase|order)\b/;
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

export interface DealPrice {
  /** The price of `unitCount` units: 500 and 2 for "2 for $5". */
  cents: number;
  unitCount: number;
  /** The weight of one unit, or null if a unit is a package. */
  unitWeight: Quantity | null;
  /** The fewest and the most units that get the price. */
  minCount: number;
  maxCount: number;
  /** True for a condition such as "with $25 purchase". */
  needsOtherPurchase: boolean;
}

function findCount(pattern: RegExp, condition: string): number | undefined {
  const word = pattern.exec(condition)?.[1] ?? '';
  return parseInt(word, 10) || parseNumberWord(word);
}

/** Returns null if `priceText` states no price, as in "$1 off". */
export function parseDealPrice(priceText: string): DealPrice | null {
  const text = normalizeText(priceText);
  const [condition = ''] = CONDITION_PATTERN.exec(text) ?? [];
  const [, multiplier = 1, leadingUnit, centsText, amountText, trailingUnit] =
    PRICE_PATTERN.exec(text.slice(0, text.length - condition.length)) ?? [];
  const cents = centsText
    ? Number(centsText)
    : parseAmountCents(amountText ?? '');
  if (cents === null) {
    return null;
  }
  const unitCount = Number(multiplier);
  const unitName = leadingUnit ?? trailingUnit ?? '';
  const requiredCount = findCount(MIN_COUNT_PATTERN, condition);
  return {
    cents,
    unitCount,
    unitWeight: unitName.startsWith('100')
      ? createQuantity(100, 'g')
      : createQuantity(1, unitName),
    minCount: Math.max(unitCount, requiredCount ?? 1),
    maxCount: findCount(MAX_COUNT_PATTERN, condition) ?? Infinity,
    needsOtherPurchase:
      !requiredCount &&
      OTHER_PURCHASE_PATTERN.test(condition.replace(/\bper \w+/, '')),
  };
}

/** Returns null if `priceText` states no price, or is for a package of unknown size. */
export function calculateUnitPrice(
  priceText: string,
  packageSize: Quantity | null,
): UnitPrice | null {
  const price = parseDealPrice(priceText);
  const quantity = price?.unitWeight ?? packageSize;
  if (!price || !quantity) {
    return null;
  }
  const cents = price.cents / price.unitCount / quantity.amount;
  return {
    dimension: quantity.dimension,
    cents: Number(cents.toPrecision(SIGNIFICANT_DIGIT_COUNT)),
  };
}

/** Returns "12.4¢/oz" or "$1.10/100 g", in the units of `region`. */
export function formatUnitPrice(price: UnitPrice, region: string): string {
  const [suffix, amount] = (region === 'US' ? US_UNITS : METRIC_UNITS)[
    price.dimension
  ];
  const cents = price.cents * amount;
  return `${cents < 99.95 ? `${cents.toFixed(1)}¢` : formatCents(Math.round(cents))}${suffix}`;
}
