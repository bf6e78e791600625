import {uniqBy} from 'es-toolkit/array/uniqBy';
import {createSteppedGetter, type Steps} from '../common/steps';
import {memoizeByKey} from '../groceries/collections';
import {stemWord} from '../groceries/stemWord';
import {getBrandKey, getBrandRegistry, type Brand} from './brands';
import {isListedType} from './brandTypes';
import {buildBrandFinder, calculateGain, type BrandMatch} from './findBrands';
import {normalizeProductText, splitTokens} from './lineText';
import {
  findListedStems,
  getStemIndex,
  isCompleteWord,
  MAX_CLEAR_COST,
} from './lookUpWord';
import {readProduct, type ProductReading} from './readProduct';
import {extractLineSizes, type SizeRange} from './sizes';
import {getRateIndex} from './wordLikelihood';
import {getVocabulary} from './vocabulary';

/** One way to divide a line into brands and product. */
export interface BrandedReading {
  /** The brand, then its product line. */
  brandMatches: BrandMatch[];
  /** The most specific brand of `brandMatches`. */
  brand: Brand | null;
  /** The text outside `brandMatches`. */
  productText: string;
  product: ProductReading;
  cost: number;
}

/** A line's description, read with no offer in mind. */
export interface LineReading extends BrandedReading {
  /** The tokens other than sizes; empty for a deposit, fee or coupon. */
  text: string;
  sizes: SizeRange[];
  /** This reading and those that are nearly as cheap, cheapest first. */
  readings: BrandedReading[];
}

const STORE_BRAND_PRIOR = 4.7;
const BRAND_PRIOR = 6.2;
const RARE_BRAND_COST = 3.5;
const INITIALS_COST = 2.5;
const AMBIGUOUS_BRAND_COST = 1.3;
/** The cost of a brand beside its maker or product line. */
export const RELATED_BRAND_PRIOR = 2;
/** A name of this many letters, spelled in full, is no other word. */
const MIN_EVIDENT_LENGTH = 7;
/** How much cheaper the rest of a line usually gets when its brand is known. */
const MAX_TYPE_GAIN = 2.5;
const MAX_MATCH_COUNT = 4;
const MAX_GAIN_DIFFERENCE = 5;
const MAX_COST_DIFFERENCE = 6;

const getKnownBrandFinder = createSteppedGetter(function* () {
  return yield* buildBrandFinder((yield* getBrandRegistry.prepare()).brands, 0);
});

/** Builds the tables that the first line would otherwise build at once. */
export function* prepareLineReading(): Steps<void> {
  yield* getStemIndex.prepare();
  yield* getRateIndex.prepare();
  yield* getKnownBrandFinder.prepare();
}

/** An inexact spelling can also belong to a brand that is not listed, and a listed word to no brand. */
export function getBrandPrior({brand, spellingCost, text}: BrandMatch): number {
  return (
    (brand.kind === 'store' ? STORE_BRAND_PRIOR : BRAND_PRIOR) +
    (brand.isRare ? RARE_BRAND_COST : 0) +
    (brand.kind !== 'store' && text.length < 3 ? INITIALS_COST : 0) +
    (spellingCost > 0 || findListedStems(text).length > 0
      ? AMBIGUOUS_BRAND_COST
      : 0) +
    spellingCost / 2
  );
}

/** Returns the few of the sorted `matches` that are worth a reading of the rest of the line. */
export function selectLikelyMatches(matches: BrandMatch[]): BrandMatch[] {
  return uniqBy(matches, ({brand, text}) => `${brand.name}\n${text}`)
    .slice(0, MAX_MATCH_COUNT)
    .filter(
      match =>
        match.spellingCost === 0 ||
        calculateGain(match) >=
          calculateGain(matches[0]!) - MAX_GAIN_DIFFERENCE,
    );
}

/** Reads the rest of `text`. `prior` is the cost of the brands of `brandMatches` occurring at all. */
export function readWithBrands(
  text: string,
  brandMatches: BrandMatch[],
  prior: number,
): BrandedReading {
  const lastMatch = brandMatches[brandMatches.length - 1];
  const brand = lastMatch?.brand ?? null;
  const productText = lastMatch?.remainingText ?? text;
  const product = readProduct(productText, brand);
  return {
    brandMatches,
    brand,
    productText,
    product,
    cost: brandMatches.reduce(
      (sum, {cost}) => sum + cost,
      prior + product.estimate.cost,
    ),
  };
}

/** Returns the brands that can follow `match` as its product lines: "GM CHEERIOS". */
function findProductLines({brand, remainingText}: BrandMatch): BrandMatch[] {
  return brand.productLines.length > 0 || brand.kind === 'diversified'
    ? getKnownBrandFinder()(remainingText).filter(
        other =>
          brand.productLines.includes(other.brand) ||
          (brand.kind === 'diversified' &&
            other.text.length > 3 &&
            other.spellingCost === 0 &&
            other.brand.kind === 'specialized' &&
            isListedType(other.brand.types[0]!, brand)),
      )
    : [];
}

/** True if the letters of `match` are no other word, so that the line needs no reading without a brand. */
function isEvident({brand, text, cost}: BrandMatch): boolean {
  return (
    cost === 0 &&
    (text.length >= MIN_EVIDENT_LENGTH ||
      (brand.kind === 'store' &&
        !getVocabulary().phrasesByAbbreviation.has(text))) &&
    findListedStems(text.split(' ')[0]!).length === 0
  );
}

function findKnownBrands(text: string): BrandMatch[] {
  const matches = getKnownBrandFinder()(text).filter(
    match =>
      calculateGain(match) > getBrandPrior(match) - MAX_TYPE_GAIN &&
      // With no offer in mind, "BACKYARD" is a word and not Backyard Farms.
      (match.spellingCost === 0 ||
        !isCompleteWord(match.text) ||
        match.brand.keys[0] === getBrandKey([match.text])),
  );
  // In "CORONA PREMIER", the second word is no brand, and the first abbreviates none.
  const leadingMatch = matches.find(
    match =>
      match.isLeading &&
      match.cost === 0 &&
      match.text.length > 2 &&
      findListedStems(match.text).length === 0,
  );
  return selectLikelyMatches(
    matches.filter(
      match =>
        !leadingMatch ||
        (match.isLeading &&
          (match.spellingCost === 0 ||
            match.text.length > leadingMatch.text.length)),
    ),
  );
}

/** True if `line` has no brand, or only one that is guessed from a poor spelling. */
export function mayLackBrand({brandMatches}: LineReading): boolean {
  return brandMatches.every(({spellingCost}) => spellingCost > MAX_CLEAR_COST);
}

function readText(text: string, sizes: SizeRange[]): LineReading {
  const brandedReadings = findKnownBrands(text).flatMap(match => [
    readWithBrands(text, [match], getBrandPrior(match)),
    ...findProductLines(match)
      .slice(0, 1)
      .map(lineMatch =>
        readWithBrands(
          text,
          [match, lineMatch],
          getBrandPrior(match) + RELATED_BRAND_PRIOR,
        ),
      ),
  ]);
  const hasEvidentBrand = brandedReadings.some(({brandMatches}) =>
    isEvident(brandMatches[0]!),
  );
  const readings = hasEvidentBrand
    ? brandedReadings
    : [readWithBrands(text, [], 0), ...brandedReadings];
  const [reading] = readings.sort((left, right) => left.cost - right.cost);
  return {
    text,
    sizes,
    ...reading!,
    readings: readings.filter(
      ({cost}) => cost <= reading!.cost + MAX_COST_DIFFERENCE,
    ),
  };
}

/** Reads a description into brand, product type, variety words and sizes. */
export const readReceiptLine = memoizeByKey((description): LineReading => {
  const {text: unsizedText, sizes} = extractLineSizes(
    normalizeProductText(description),
  );
  const tokens = splitTokens(unsizedText);
  const text = tokens.some(token =>
    getVocabulary().nonProductWords.has(stemWord(token)),
  )
    ? ''
    : tokens.join(' ');
  const reading = readText(text, sizes);
  const unitName = sizes[0]?.unitName;
  const [type] = reading.product.types;
  // The unit suggests a product where the words name none, or only its fruit: "LARGE BROWN 2DZ", "APPLE 1L".
  return unitName && text !== '' && (!type || type.aisleId === 'produce')
    ? readText(`${text} ${unitName}`, sizes)
    : reading;
});
