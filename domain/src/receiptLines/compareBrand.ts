import {minBy} from 'es-toolkit/array/minBy';
import {uniqBy} from 'es-toolkit/array/uniqBy';
import {clamp} from 'es-toolkit/math/clamp';
import {runSteps} from '../common/steps';
import type {Brand} from './brands';
import {isListedType} from './brandTypes';
import {estimateTypes} from './estimateTypes';
import {buildBrandFinder, listInitials, type BrandMatch} from './findBrands';
import {
  findListedStems,
  isCommonWord,
  isCompleteWord,
  MAX_CLEAR_COST,
} from './lookUpWord';
import type {BrandFeatures} from './matchWeights';
import {
  getBrandPrior,
  readWithBrands,
  RELATED_BRAND_PRIOR,
  selectLikelyMatches,
  type BrandedReading,
  type LineReading,
} from './readReceiptLine';
import {countLetters, normalizeLetters} from './spellingCost';
import {findUnexplainedWords} from './unexplainedWords';
import {getVocabulary} from './vocabulary';

/** A line, read as a product of an offer's brand. */
export interface BrandComparison extends BrandedReading {
  /** The offer's brands that the line shows, the most specific last. */
  brands: Brand[];
  /** True if the letters leave no doubt of the brand. */
  isCertain: boolean;
  features: BrandFeatures;
}

export const MAX_BRAND_ERROR_COUNT = 2;
/** A reading with the offer's brand that is this much cheaper than the line's own settles the brand. */
const DECISIVE_GAIN = 6;
/** The same over the best reading without the brand, where only the brand implies the product. */
const DECISIVE_MARGIN = 12;
const MIN_CERTAIN_GAIN = 4.5;
const SHARED_INITIALS_GAIN = 3.5;
const MIN_SPELLED_LENGTH = 6;
/** So many letters do not spell a brand by chance. */
const MIN_DISTINCTIVE_LENGTH = 9;

/** "Kraft Singles" extends Kraft, whereas Chex Mix is no Chex. */
function isExtension(other: Brand, brand: Brand): boolean {
  return (
    other !== brand &&
    !brand.makers.includes(other) &&
    brand.stems.every(stem => other.stems.includes(stem)) &&
    (brand.kind === 'unlisted' ||
      (brand.kind === 'store' && other.kind === 'store') ||
      other.types.some(type => isListedType(type, brand)))
  );
}

/** True if `text` is the usual abbreviation of ordinary words, as "BS BST" is of boneless skinless breast. */
function abbreviatesWords(text: string): boolean {
  return (
    !isCompleteWord(text) &&
    text
      .split(' ')
      .every(
        token =>
          findListedStems(token).length > 0 ||
          getVocabulary().phrasesByAbbreviation.has(token),
      )
  );
}

/** Returns the readings in which one of `ownBrands` occurs alone, before another of them, or after a maker or a competitor. */
function listReadings(
  line: LineReading,
  namedBrands: readonly Brand[],
  ownBrands: readonly Brand[],
): BrandedReading[] {
  const makers = namedBrands.flatMap(brand => brand.makers);
  const findBrands = runSteps(
    buildBrandFinder(
      [...new Set([...ownBrands, ...makers])],
      MAX_BRAND_ERROR_COUNT,
    ),
  );
  const isOwn = ({brand}: BrandMatch): boolean => ownBrands.includes(brand);
  const getPrior = (match: BrandMatch): number => {
    if (namedBrands.includes(match.brand)) {
      return 0;
    }
    return isOwn(match) || makers.includes(match.brand)
      ? RELATED_BRAND_PRIOR + match.spellingCost
      : getBrandPrior(match);
  };
  return uniqBy(
    [
      ...selectLikelyMatches(findBrands(line.text)),
      ...line.brandMatches.slice(0, 1),
    ],
    ({brand, text}) => `${brand.name}\n${text}`,
  )
    .flatMap(first => [
      ...(isOwn(first) ? [[first]] : []),
      ...selectLikelyMatches(
        findBrands(first.remainingText).filter(
          second =>
            first.isLeading && isOwn(second) && second.brand !== first.brand,
        ),
      ).map(second => [first, second]),
    ])
    .map(matches =>
      readWithBrands(
        line.text,
        matches,
        matches.reduce((sum, match) => sum + getPrior(match), 0),
      ),
    );
}

/** The support that the rest of a line gives to a `match` that is short or not leading. */
function getContextFeatures(
  {product, brandMatches}: BrandedReading,
  {brand, text, spellingCost, isLeading}: BrandMatch,
): BrandFeatures {
  const isSold = product.types.some(
    type => brand.types.length === 0 || isListedType(type, brand),
  );
  const precedesSoldType =
    isLeading && spellingCost > 0 && product.head !== null && isSold;
  const letters = normalizeLetters(text);
  const isFirstWord = brand.patterns[0]!.startsWith(`${letters} `);
  return {
    isInitialsBeforeType:
      precedesSoldType &&
      listInitials(brand).includes(letters.replace(/ /g, '')),
    isPrefixBeforeType:
      precedesSoldType &&
      !findListedStems(text).some(stem =>
        getVocabulary().neutralWords.has(stem),
      ) &&
      (isFirstWord ||
        (brand.patterns[0]!.startsWith(letters) && !isCommonWord(text))),
    // Some chains print the variety first: "MANGO JARRITOS".
    followsVariety:
      !isLeading &&
      brandMatches.length === 1 &&
      text.length > 3 &&
      product.words.every(({stems}) => stems.length > 0) &&
      isSold,
  };
}

/** Finds `brand`, or a product line of it, on a line. Returns null if the line has neither, or another product line. */
export function compareBrand(
  line: LineReading,
  brand: Brand,
  productLines: readonly Brand[],
): BrandComparison | null {
  const namedBrands = [brand, ...productLines];
  const ownBrands = [
    ...namedBrands,
    ...brand.productLines,
    ...line.brandMatches
      .map(match => match.brand)
      .filter(other => isExtension(other, brand)),
  ];
  const reading = minBy(
    listReadings(line, namedBrands, ownBrands),
    ({cost}) => cost,
  );
  // A brand can be part of a type's name: "BEYOND BURGER".
  const isSpelledOut =
    !line.brand &&
    reading?.brandMatches.every(
      ({text, cost}) => cost === 0 && text.length >= MIN_SPELLED_LENGTH,
    );
  if (!reading || (reading.cost >= line.cost && !isSpelledOut)) {
    return null;
  }
  const matches = reading.brandMatches.filter(match =>
    ownBrands.includes(match.brand),
  );
  const brands = matches.map(match => match.brand);
  const isOtherProductLine =
    productLines.length > 0 &&
    brands.some(other => brand.productLines.includes(other)) &&
    // Fruity Pebbles are Pebbles.
    !brands.some(other =>
      productLines.some(named => named === other || isExtension(other, named)),
    );
  if (isOtherProductLine) {
    return null;
  }
  const competitor = reading.brandMatches.find(
    match =>
      match.isLeading &&
      !matches.includes(match) &&
      !namedBrands.some(({makers}) => makers.includes(match.brand)),
  );
  const letterCount = countLetters(matches.map(({text}) => text).join(''));
  // A maker can precede the brand, whereas in "BREYERS OREO" the second brand is a flavor.
  const mayBeMaker =
    !competitor ||
    (letterCount > 3 &&
      (competitor.brand.kind === 'unlisted' ||
        (competitor.brand.kind === 'diversified' &&
          brand.kind === 'unlisted') ||
        brand.types.some(type => isListedType(type, competitor.brand))));
  const spellingCost = Math.min(...matches.map(match => match.spellingCost));
  const isTypeName =
    isSpelledOut && line.product.types.some(type => isListedType(type, brand));
  const isOwnReading =
    isTypeName || line.brandMatches.some(match => brands.includes(match.brand));
  const replacedMatch =
    isOwnReading || competitor
      ? undefined
      : line.brandMatches.find(
          ({brand: other}) =>
            !reading.brandMatches.some(match => match.brand === other),
        );
  // Many brands share their usual initials.
  const minGain =
    isSpelledOut ||
    (replacedMatch?.text === matches[0]!.text && spellingCost === 0)
      ? SHARED_INITIALS_GAIN
      : 0;
  // That the brand sells the product is no evidence where the line names it: so do its competitors.
  const typeGain = reading.product.head
    ? estimateTypes(reading.productText, null).cost -
      reading.product.estimate.cost
    : 0;
  const gain = isOwnReading
    ? DECISIVE_GAIN
    : Math.max(minGain, line.cost - reading.cost - Math.max(0, typeGain));
  const competitorCost =
    line.readings.find(other =>
      other.brandMatches.every(match => !ownBrands.includes(match.brand)),
    )?.cost ?? Infinity;
  const isOtherWord = spellingCost > 0 && isCompleteWord(matches[0]!.text);
  // Two initials do not settle a brand that must also imply the product.
  const isGuessed =
    (letterCount <= 3 && spellingCost > 1) ||
    (letterCount <= 2 &&
      !reading.product.head &&
      brand.keys[0]!.length > 3 &&
      !brand.name.includes('&'));
  // "JOSEPHSBRAU" is another name than Joseph's.
  const startsOtherWord =
    !` ${line.text} `.includes(`${matches[matches.length - 1]!.text} `) &&
    !reading.product.head &&
    !reading.product.words
      .slice(0, 1)
      .some(word => word.spellingCost <= MAX_CLEAR_COST);
  return {
    ...reading,
    brands,
    isCertain:
      gain >= MIN_CERTAIN_GAIN &&
      mayBeMaker &&
      !isGuessed &&
      !startsOtherWord &&
      !isOtherWord &&
      (matches[0]!.isLeading || spellingCost === 0) &&
      (isOwnReading ||
        spellingCost <= 1 ||
        letterCount > 6 ||
        reading.product.head !== null) &&
      spellingCost <= letterCount,
    features: {
      ...(replacedMatch?.brand.isFrequent
        ? {}
        : getContextFeatures(reading, matches[0]!)),
      gainShortfall: Math.max(0, DECISIVE_GAIN - gain),
      impliedMarginShortfall:
        reading.product.head || isTypeName || brand.kind === 'store'
          ? 0
          : clamp((DECISIVE_MARGIN - competitorCost + reading.cost) / 3, 0, 2),
      spellingCostPerLetter: isOwnReading ? 0 : spellingCost / letterCount,
      replacesStoreBrand:
        replacedMatch?.brand.kind === 'store' &&
        replacedMatch.spellingCost < spellingCost,
      isOtherWord,
      startsOtherWord,
      isOtherAbbreviation:
        !isOwnReading && spellingCost > 0 && abbreviatesWords(matches[0]!.text),
      isInside: !matches[0]!.isLeading,
      isInsideSpelled:
        !matches[0]!.isLeading &&
        spellingCost === 0 &&
        letterCount >= MIN_SPELLED_LENGTH &&
        !competitor,
      isInsideUnsupported:
        !matches[0]!.isLeading &&
        !(
          spellingCost === 0 &&
          (line.text.endsWith(matches[0]!.text) ||
            letterCount >= MIN_DISTINCTIVE_LENGTH)
        ) &&
        !reading.product.head &&
        findUnexplainedWords(reading.product).length > 0,
      isUnsupported: !isOwnReading && letterCount <= 3 && !reading.product.head,
      replacesBrand:
        replacedMatch !== undefined &&
        replacedMatch.text.length > 2 &&
        (replacedMatch.spellingCost + 1) / replacedMatch.text.length <
          (spellingCost + 1) / letterCount,
      followsCompetitor: !mayBeMaker && competitor.text.length > 2,
      followsCompetitorInitials: !mayBeMaker && competitor.text.length <= 2,
    },
  };
}
