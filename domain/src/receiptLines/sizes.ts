import {
  createQuantity,
  FLUID_OUNCE_MILLILITRES,
  OUNCE_GRAMS,
} from '../circulars/packageSize';

/** A size or a range of sizes. Receipts do not tell ounces from fluid ounces, so both are a measure. */
export interface SizeRange {
  dimension: 'measure' | 'count';
  /** In ounces or items. */
  min: number;
  max: number;
  /** True for a count of containers, as in "12-pack". */
  isPack?: boolean;
  /** The name of a unit in which few types are sold, such as "dozen". */
  unitName?: string;
  /** True if a line must show even this plain size, as for "3 lb bag only". */
  isRequired?: boolean;
}

export type SizeComparison =
  'confirmed' | 'unstated' | 'unconfirmed' | 'different';

const UNITS_BY_ABBREVIATION: Record<string, string> = {
  z: 'oz',
  o: 'oz',
  fz: 'oz',
  fo: 'oz',
  '#': 'lb',
  gm: 'g',
  gms: 'g',
  ltr: 'l',
  lt: 'l',
  gl: 'gal',
  ga: 'gal',
  dz: 'doz',
  p: 'pk',
  pc: 'ct',
  r: 'ct',
  rl: 'ct',
  mr: 'ct',
  cnt: 'ct',
  packs: 'pk',
  bags: 'ct',
  ld: 'ct',
  load: 'ct',
  loads: 'ct',
};
const UNIT_NAME_PATTERNS: [name: string, pattern: RegExp][] = [
  ['dozen', /^do?z/],
  ['liter', /^l(?:$|i?t)/],
  ['gallon', /^g[al]/],
  ['roll', /^m?r/],
];
const NUMBER = '(\\d*\\.?\\d+)';
const UNIT =
  '((?:fl\\.? ?|fluid )?(?:oz|ounces?)|lbs?|pounds?|gal(?:lons?)?|qts?|quarts?|pt|pints?|ml|lit(?:er|re)s?|ltr|kg|grams?|gms?|count|cnt|ct|packs?|pk|rolls?|bags|loads?|ld|doz(?:en)?|f[zo]|g[la]|lt|dz|pc|rl|mr|[zolgpr#])';
const LOWER_BOUND =
  '\\+|(?:or|and|&) (?:larger|more|greater|bigger|higher|above|over|up)\\b|min(?:imum)?\\b';
const UPPER_BOUND =
  '(?:or|and|&) (?:smaller|less|fewer|lower|under|below)\\b|max(?:imum)?\\b';
/** "at least 12 oz", "10-12 oz", "10 oz to 1 lb", "6 or 12 ct", "32 oz or larger". */
const TITLE_SIZE_PATTERN = new RegExp(
  `(?:\\b(?:(at least|over|min(?:imum)?\\.?(?: of)?|(?:larger|more) than)|(up to|under|(?:smaller|less) than)) )?` +
    `(?:${NUMBER}(?:[ -]?${UNIT}\\.?)? ?(-|–|to|through|or) ?)?${NUMBER}(\\+)?[ -]?(?:(?:mega|double|triple|family) )?${UNIT}(?![a-z])\\.?` +
    `(?:(?: (?:bag|bottle|box|can|carton|jar|pack|package|size|tub)(?:e?s)?)?,? ?(?:(${LOWER_BOUND})|(${UPPER_BOUND})))?`,
  'g',
);
/** "14OZ", "CAKE4.25Z", "4-12FZ", "6X710ML". */
const LINE_SIZE_PATTERN = new RegExp(
  `(?:(\\d+) ?[-x/] ?)?${NUMBER}([ -]?)${UNIT}(?![a-z])`,
  'g',
);
/** "2O OZ", "2OCT". */
const MISREAD_ZERO_PATTERN = /(\d)o(?= ?(?:oz|ct|pk|lb))/g;
/** "18 0Z", "5 1B". */
const MISREAD_UNIT_PATTERN = /(\d |fl\.? ?)(?:(0z)|[1i]bs?)\b/g;
/** "355M1". */
const MISREAD_MILLILITER_PATTERN = /(\d{3} ?m)[1i]\b/g;
const GALLON_PATTERN = /(^|[^a-z])(?:gall|ga?ll?n)\b/g;
const QUART_PATTERN = /(^|[^a-z])qrt\b/g;
/** "12 MEGA", "6DR": a count of paper rolls. */
const ROLL_COUNT_PATTERN =
  /(\d) ?(?=mega(?: r|$)|(?:dbl|double|triple) (?:rl|roll)|[dt]r$)/g;
const HALF_PATTERN =
  /\b(?:(?:1\/2|half|hlf)[ -]?(?=gal|gl\b|ga\b|doz|pint|pt\b|lb)|(hg|hgal|hgl)\b)/g;
const NUMBERLESS_UNIT_PATTERN =
  /(^|[^\d\s.-][ .-]{0,3})\b(gal|gallons?|gl|quarts?|qt|pints?|dozen|doz|dz)\b/g;
/** A smaller weight in grams is a nutrient: "20G PROTEIN". */
const MIN_GRAMS = 43;
const NOMINAL_TOLERANCE = 0.03;
const LIMIT_TOLERANCE = 0.005;
/** A container of this many ounces is not sold in packs of MIN_MULTIPACK_COUNT. */
const MIN_BULK_OUNCES = 25;
const MIN_MULTIPACK_COUNT = 4;
/** The counts of larger packs are usually multiples of this. */
const PACK_COUNT_STEP = 6;
/** A smaller number can be pounds or a count. */
const MIN_UNITLESS_OUNCES = 10;
/** A number that is further below a size has another unit. */
const MAX_SIZE_RATIO = 3;

const BOUND_PATTERN = new RegExp(
  `\\d(?: \\w+){0,2} ?(?:${LOWER_BOUND}|${UPPER_BOUND})|\\b(?:at least|minimum(?: of)?) \\$?\\d`,
);

/** True if `text` limits a number, as in "SPF 30 or higher". */
export function hasBound(text: string): boolean {
  return BOUND_PATTERN.test(text);
}

function spellOutAmounts(text: string): string {
  return text
    .replace(/\bhalf(?: ?& ?| and | n | )half\b/g, '$&,')
    .replace(GALLON_PATTERN, '$1gal')
    .replace(QUART_PATTERN, '$1qt')
    .replace(HALF_PATTERN, (_, halfGallon?: string) =>
      halfGallon ? '0.5 gal' : '0.5 ',
    )
    .replace(NUMBERLESS_UNIT_PATTERN, '$1 1 $2');
}

function createSize(amount: string, unit: string): SizeRange | null {
  const quantity = createQuantity(
    Number(amount),
    UNITS_BY_ABBREVIATION[unit] ?? unit,
  );
  if (
    !quantity ||
    quantity.amount === 0 ||
    (unit === 'g' && quantity.amount < MIN_GRAMS)
  ) {
    return null;
  }
  const value =
    quantity.amount /
    {weight: OUNCE_GRAMS, volume: FLUID_OUNCE_MILLILITRES, count: 1}[
      quantity.dimension
    ];
  return {
    dimension: quantity.dimension === 'count' ? 'count' : 'measure',
    min: value,
    max: value,
    isPack: /^(?:p|pk|packs?)$/.test(unit),
    unitName: UNIT_NAME_PATTERNS.find(([, pattern]) => pattern.test(unit))?.[0],
  };
}

/** Splits a normalized description into its sizes and its other text. */
export function extractLineSizes(description: string): {
  text: string;
  sizes: SizeRange[];
} {
  const sizes: (SizeRange | null)[] = [];
  const text = spellOutAmounts(
    description
      .replace(MISREAD_ZERO_PATTERN, (_, digit: string) => `${digit}0`)
      .replace(
        MISREAD_UNIT_PATTERN,
        (_, prefix: string, ounces?: string) => prefix + (ounces ? 'oz' : 'lb'),
      )
      .replace(MISREAD_MILLILITER_PATTERN, '$1l')
      .replace(ROLL_COUNT_PATTERN, '$1ct '),
  ).replace(
    LINE_SIZE_PATTERN,
    (
      match,
      count: string | undefined,
      amount: string,
      separator: string,
      unit: string,
      offset: number,
      source: string,
    ) => {
      // A separate letter is a unit only at the end: "365 L EGG" has no litres.
      if (
        separator &&
        /^(?:.|lt|pc|mr)$/.test(unit) &&
        offset + match.length < source.length
      ) {
        return match;
      }
      sizes.push(
        createSize(amount, unit),
        count ? createSize(count, 'ct') : null,
      );
      // OCR reads "18OZ" as "180Z".
      if (unit === 'z' && amount.endsWith('0')) {
        sizes.push(createSize(amount.slice(0, -1), unit));
      }
      return ' ';
    },
  );
  return {text, sizes: sizes.filter(size => size !== null)};
}

/** Splits a normalized title into the sizes that qualify and its other text. */
export function extractTitleSizes(title: string): {
  text: string;
  sizes: SizeRange[];
} {
  const sizes: SizeRange[] = [];
  const text = spellOutAmounts(title).replace(
    TITLE_SIZE_PATTERN,
    (_, ...groups: (string | undefined)[]) => {
      const [
        minPrefix,
        maxPrefix,
        firstAmount,
        firstUnit,
        separator,
        amount,
        plus,
        unit,
        minSuffix,
        maxSuffix,
      ] = groups;
      const size = createSize(amount!, unit!);
      const firstSize = firstAmount
        ? createSize(firstAmount, firstUnit ?? unit!)
        : null;
      const isRange =
        separator !== 'or' &&
        size !== null &&
        firstSize?.dimension === size.dimension &&
        firstSize.min < size.min;
      if (firstSize && !isRange) {
        sizes.push(firstSize);
      }
      if (size) {
        sizes.push({
          ...size,
          min: (maxPrefix ?? maxSuffix) ? 0 : (isRange ? firstSize : size).min,
          max: (minPrefix ?? plus ?? minSuffix) ? Infinity : size.max,
        });
      }
      return ' ';
    },
  );
  return {text, sizes};
}

export function isInRange(
  {dimension, min: amount}: SizeRange,
  range: SizeRange,
): boolean {
  const tolerance =
    range.min === range.max ? NOMINAL_TOLERANCE : LIMIT_TOLERANCE;
  return (
    dimension === range.dimension &&
    amount >= range.min * (1 - tolerance) &&
    amount <= range.max * (1 + tolerance)
  );
}

function findSize(
  sizes: readonly SizeRange[],
  dimension: SizeRange['dimension'],
): SizeRange | undefined {
  return sizes.find(size => size.dimension === dimension);
}

/** True if one measure in `sizes` is the total of the multipack `packSizes`. */
function isPackTotal(
  sizes: readonly SizeRange[],
  packSizes: readonly SizeRange[],
): boolean {
  const total =
    (findSize(packSizes, 'count')?.min ?? NaN) *
    (findSize(packSizes, 'measure')?.min ?? NaN);
  return sizes.some(
    size =>
      size.min === size.max &&
      isInRange(size, {dimension: 'measure', min: total, max: total}),
  );
}

function isBulkAndMultipack(
  bulkSizes: readonly SizeRange[],
  packSizes: readonly SizeRange[],
): boolean {
  return (
    bulkSizes.every(
      ({dimension, min}) => dimension === 'measure' && min >= MIN_BULK_OUNCES,
    ) &&
    packSizes.every(({isPack, min}) => isPack && min >= MIN_MULTIPACK_COUNT)
  );
}

/**
 * Compares a line's sizes with an offer's. Most lines show none: that leaves
 * a limit such as "32 oz or larger" unconfirmed, and a plain "32 oz" unstated.
 */
export function compareSizes(
  lineSizes: readonly SizeRange[],
  ranges: readonly SizeRange[],
): SizeComparison {
  if (ranges.length === 0 || lineSizes.length === 0) {
    return ranges.some(({min, max, isRequired}) => min !== max || isRequired)
      ? 'unconfirmed'
      : 'unstated';
  }
  if (isPackTotal(lineSizes, ranges) || isPackTotal(ranges, lineSizes)) {
    return 'confirmed';
  }
  const comparableSizes = lineSizes.filter(({dimension}) =>
    findSize(ranges, dimension),
  );
  if (comparableSizes.length === 0) {
    return isBulkAndMultipack(lineSizes, ranges) ||
      isBulkAndMultipack(ranges, lineSizes)
      ? 'different'
      : 'unconfirmed';
  }
  const fittingSizes = comparableSizes.filter(size =>
    ranges.some(range => isInRange(size, range)),
  );
  if (
    !comparableSizes.every(({dimension}) => findSize(fittingSizes, dimension))
  ) {
    return 'different';
  }
  // One of the two readings of "140Z" meets a limit by chance.
  return fittingSizes.length < comparableSizes.length &&
    ranges.some(({min, max}) => min !== max)
    ? 'unconfirmed'
    : 'confirmed';
}

/**
 * Compares a number without a unit at the end of `text`, as in "LARGE EGGS 18" or "MAYO 11.5".
 * It confirms no size, since it can be a code or be cut off.
 */
export function compareFinalNumber(
  text: string,
  ranges: readonly SizeRange[],
): SizeComparison {
  const amount = Number(/[a-z] ([1-9]\d|[1-9]\d?\.\d+)$/.exec(text)?.[1]);
  if (
    !amount ||
    ranges.length === 0 ||
    ranges.some(
      ({min, max}) => amount >= Math.floor(min) && amount <= Math.round(max),
    )
  ) {
    return 'unstated';
  }
  const isOtherCount =
    amount % PACK_COUNT_STEP === 0 &&
    ranges.every(
      ({dimension, min}) => dimension === 'count' && min > PACK_COUNT_STEP,
    );
  const isOtherMeasure =
    amount >= MIN_UNITLESS_OUNCES &&
    ranges.every(
      ({dimension, min}) =>
        dimension === 'measure' && min <= amount * MAX_SIZE_RATIO,
    );
  return isOtherCount || isOtherMeasure ? 'different' : 'unconfirmed';
}
