export type Dimension = 'volume' | 'weight' | 'count';

export interface Quantity {
  dimension: Dimension;
  /** In millilitres, grams or items. */
  amount: number;
}

export const OUNCE_GRAMS = 28.349523125;
export const FLUID_OUNCE_MILLILITRES = 29.5735295625;

const UNITS: [namePattern: string, Dimension, amount: number][] = [
  ['(?:fl\\.?|fluid) ?(?:oz|ounces?)', 'volume', FLUID_OUNCE_MILLILITRES],
  ['qts?|quarts?', 'volume', 32 * FLUID_OUNCE_MILLILITRES],
  ['gal|gallons?', 'volume', 128 * FLUID_OUNCE_MILLILITRES],
  ['pt|pints?', 'volume', 16 * FLUID_OUNCE_MILLILITRES],
  ['ml', 'volume', 1],
  ['l|lit(?:er|re)s?', 'volume', 1000],
  ['oz|ounces?', 'weight', OUNCE_GRAMS],
  ['lbs?|pounds?', 'weight', 16 * OUNCE_GRAMS],
  ['g|grams?', 'weight', 1],
  ['kgs?', 'weight', 1000],
  ['ct|count|pk|pack|rolls?', 'count', 1],
  ['doz|dozen', 'count', 12],
];
const UNIT_NAME_PATTERNS = UNITS.map(([name]) => new RegExp(`^(?:${name})$`));
const UNIT_NAME = UNITS.map(([name]) => name).join('|');
const CONTAINER = 'bag|bottle|box|can|carton|jar|jug|loaf|package|pkg|tub';

/** "12 oz", "1.5 l" or "6 x 710 ml", at the end of a clause or before a container. */
const SIZE_PATTERN = new RegExp(
  `(?:([1-9]\\d*) ?[x×] ?)?(\\d*\\.?\\d+)[ -]?(${UNIT_NAME})\\.?(?: (?:${CONTAINER})\\b|(?= ?[,()]|$))`,
);
const HALF_PATTERN = /\b(?:1[/⁄]2|half(?=[ -](?:dozen|gal)))/;
const NUMBERLESS_SIZE_PATTERN = /[,(] ?(?=(?:dozen|gallon|quart)\b)/;
/** A second quantity, as in "12 pack, 12 oz" or "10-12 oz", leaves the total unknown. */
const OTHER_QUANTITY_PATTERN = /\d(?![\d.]*%)|(?:pack|\bpk|\bcase|\bdozen)\b/;
/** In "Trash Bags, 13 gal" or "Cola Cans, 12 oz", the size is that of one container among several. */
const CONTAINERS_PATTERN =
  /\b(?:bags|bottles|bowls|boxes|cans|containers|cups|jars|liners|pouches)\b/;

/** Returns null if `unitName`, in lower case, is unknown. */
export function createQuantity(
  unitCount: number,
  unitName: string,
): Quantity | null {
  const unit =
    UNITS[UNIT_NAME_PATTERNS.findIndex(pattern => pattern.test(unitName))];
  return unit ? {dimension: unit[1], amount: unitCount * unit[2]} : null;
}

/** Splits a normalized title into its product and its package size, which is null unless it is certain. */
export function splitPackageSize(title: string): {
  productName: string;
  size: Quantity | null;
} {
  const text = title
    .replace(HALF_PATTERN, '0.5')
    .replace(NUMBERLESS_SIZE_PATTERN, ', 1 ');
  const [, multiplier = 1, unitCount = 0, unitName = ''] =
    SIZE_PATTERN.exec(text) ?? [];
  const size = createQuantity(Number(multiplier) * Number(unitCount), unitName);
  const productName = text
    .replace(SIZE_PATTERN, ' ')
    .replace(/[\s,()-]+/g, ' ')
    .trim();
  const isCertain =
    size !== null &&
    size.amount > 0 &&
    !OTHER_QUANTITY_PATTERN.test(productName) &&
    (size.dimension === 'count' || !CONTAINERS_PATTERN.test(productName));
  return {productName, size: isCertain ? size : null};
}
