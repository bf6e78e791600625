import {maxBy} from 'es-toolkit/array/maxBy';
import {sumBy} from 'es-toolkit/math/sumBy';
import type {Brand} from './brands';
import {compareBrand, type BrandComparison} from './compareBrand';
import {compareProduct, type ProductComparison} from './compareProduct';
import {compareVariety, type VarietyComparison} from './compareVariety';
import {collectLineStems} from './lineStems';
import {isCommonWord} from './lookUpWord';
import {estimateAgreement, type ProductFeatures} from './matchWeights';
import {compareConditions} from './offerConditions';
import type {Candidate, MatchAmbiguity} from './offerMatch';
import type {OfferTerms} from './offerTerms';
import {isPluralMention, readProduct} from './readProduct';
import {
  mayLackBrand,
  readWithBrands,
  type BrandedReading,
  type LineReading,
} from './readReceiptLine';
import {segmentWords} from './segmentWords';
import type {SizeComparison} from './sizes';
import {scoreSharedName} from './productNames';
import {sumProbabilities} from './estimateTypes';

export interface DescriptionComparison {
  brand: BrandComparison;
  product: ProductComparison;
  variety: VarietyComparison;
  conditions: SizeComparison;
}

export const MIN_MATCH_PROBABILITY = 0.5;
const MIN_CERTAIN_PROBABILITY = 0.85;
/** Doubts that too many right lines have to refuse them, and that a person must settle. */
const REVIEWED_FEATURES: readonly (keyof ProductFeatures)[] = [
  'hasCompetitorReading',
  'precedesOtherWord',
  'precedesFragment',
  'followsUnknownBrand',
  'followsDishNoun',
  'endsInOtherNoun',
  'hasCloseCompetitor',
  'isOtherHead',
  'hasDroppedPlural',
  'mayBeOtherListedType',
  'isUnlistedOfAnyBrand',
  'hasOtherCue',
  'hasOtherAbbreviation',
  'hasDroppedProduct',
  'isSingularBesideOther',
  'isProcessedIngredient',
  'endsInInitial',
  'isFlavorHead',
  'namesOtherProduct',
];
/** Where no reading has the offer's type, the cheapest is selected. */
const MAX_OTHER_SHARE = 0.998;
/** The log-probability that readings with other brands can take from the offer's type before a person must check. */
const MAX_CERTAIN_COMPETITOR_GAIN = 0.07;
const BRAND_SCORE = 100;
const CONFIRMATION_SCORE = 10;

/** Returns the likelihoods of `reading` with any type and with another than the offer's, relative to that of the line's own reading. */
function weighReading(
  reading: BrandedReading,
  line: LineReading,
  terms: OfferTerms,
): {reading: BrandedReading; total: number; other: number} {
  const {productText, brand, product, cost} = reading;
  const {estimate} = readProduct(productText, brand, terms);
  const total = Math.exp(
    line.cost - cost + product.estimate.cost - estimate.cost,
  );
  const {different} = sumProbabilities(estimate, terms.types);
  return {reading, total, other: total * Math.min(different, MAX_OTHER_SHARE)};
}

/** True if the offer's type is no flavor in `reading`: a flavor is written in the singular, and seldom in three words. */
function isNamedInFull(
  {productText, brand}: BrandedReading,
  terms: OfferTerms,
): boolean {
  const {head, words} = readProduct(productText, brand, terms);
  return (
    head !== null &&
    ((head.spellingCost === 0 &&
      head.rank > 0 &&
      isPluralMention(head, words)) ||
      (words.length > 2 && words.every(({isExpected}) => isExpected)))
  );
}

/**
 * Selects the reading in which the line is likeliest of the offer's type.
 * The others weigh against it: "HNY BNCH OAT" may be a cereal and not oatmeal.
 */
function readForAnyBrand(
  line: LineReading,
  terms: OfferTerms,
): BrandComparison {
  const isBareStoreBrand =
    line.brand?.kind === 'store' && line.productText === '';
  const readings = isBareStoreBrand
    ? [readWithBrands(line.text, [], 0)]
    : line.readings;
  const options = readings.map(option =>
    readings.length > 1
      ? weighReading(option, line, terms)
      : {reading: option, total: 1, other: 0},
  );
  const best = maxBy(options, ({total, other}) => total - other)!;
  const probability =
    1 - sumBy(options, ({other}) => other) / sumBy(options, ({total}) => total);
  const {reading} = best;
  const competitorReadingGain = Math.max(
    0,
    Math.log((1 - best.other / best.total) / probability),
  );
  const isImpliedByGuess =
    !reading.product.head && reading.brandMatches.some(({cost}) => cost > 0);
  return {
    ...reading,
    brands: reading.brandMatches.map(match => match.brand),
    // Initials do not settle the type that their brand implies.
    isCertain:
      !(
        isImpliedByGuess &&
        readings.some(
          ({product}) =>
            product.head && isPluralMention(product.head, product.words),
        )
      ) &&
      competitorReadingGain <= MAX_CERTAIN_COMPETITOR_GAIN &&
      (reading.product.head !== null ||
        (reading.brandMatches[reading.brandMatches.length - 1]?.text.length ??
          Infinity) > 2),
    features: {
      competitorReadingGain:
        competitorReadingGain > MAX_CERTAIN_COMPETITOR_GAIN &&
        isNamedInFull(reading, terms)
          ? 0
          : competitorReadingGain,
      isImpliedByGuess,
    },
  };
}

/** Reads a line without `brand` as its product if the line prints a product line of the title: "RISTORANTE PIZZA". */
function readForUnprintedBrand(
  line: LineReading,
  brand: Brand,
  terms: OfferTerms,
): BrandComparison | null {
  if (!mayLackBrand(line)) {
    return null;
  }
  const {words} = segmentWords(line.text, terms.stems);
  const score = scoreSharedName(words);
  const isWithinTitle =
    words.length > 1 && words.every(({isExpected}) => isExpected);
  // An unknown first word can be another brand.
  if (
    score === 0 ||
    (score < 1 && !isWithinTitle) ||
    (!words[0]!.isExpected && !isCommonWord(words[0]!.text))
  ) {
    return null;
  }
  return {
    ...readWithBrands(line.text, [], 0),
    brand,
    brands: [brand],
    isCertain: false,
    features: {isUnprinted: true},
  };
}

/** Compares a line, whose brand is compared already, with the rest of an offer. */
function compareDescription(
  line: LineReading,
  brand: BrandComparison,
  terms: OfferTerms,
): DescriptionComparison {
  const {brands, brand: lineBrand, productText} = brand;
  // The offer shows that its brand also sells its type.
  const seller =
    terms.brand && lineBrand?.types.length && terms.unlistedTypes.length > 0
      ? {
          ...lineBrand,
          types: [...new Set([...lineBrand.types, ...terms.unlistedTypes])],
        }
      : lineBrand;
  const reading = readProduct(productText, seller, terms);
  const stems = collectLineStems(reading, brand, line.sizes, terms);
  const impliedStems = (productText && terms.brand?.impliedStems) || [];
  const product = compareProduct(
    reading,
    brand,
    new Set([...stems, ...impliedStems]),
    terms,
  );
  // The name of a brand with several products does not identify a particular one.
  const isBareBrand =
    productText === '' &&
    line.sizes.length === 0 &&
    product.relation === 'broader' &&
    !terms.isAnyVariety &&
    lineBrand?.types.length !== 1;
  return {
    brand: {
      ...brand,
      features: {
        ...brand.features,
        sharedNameScore: terms.brand ? scoreSharedName(reading.words) : 0,
      },
    },
    product: {...product, features: {...product.features, isBareBrand}},
    variety: compareVariety(
      {product: reading, brands, stems, sharedType: product.sharedType},
      terms,
    ),
    conditions: compareConditions(
      {text: productText, sizes: line.sizes},
      stems,
      reading.types,
      terms.conditions,
    ),
  };
}

/** Returns null if the line does not earn the offer. */
export function rateComparison(
  {brand, product, variety, conditions}: DescriptionComparison,
  terms: OfferTerms,
): Pick<Candidate, 'score' | 'ambiguities'> | null {
  const productProbability = estimateAgreement('product', product.features);
  const brandProbability = estimateAgreement('brand', brand.features);
  const varietyProbability = estimateAgreement('variety', variety.features);
  const probability =
    brandProbability * productProbability * varietyProbability;
  if (conditions === 'different' || probability < MIN_MATCH_PROBABILITY) {
    return null;
  }
  const isProductCertain =
    (productProbability >= MIN_CERTAIN_PROBABILITY ||
      Boolean(product.features.isLiteralTitle)) &&
    product.isShown &&
    !REVIEWED_FEATURES.some(name => product.features[name]);
  const isBrandCertain =
    brand.isCertain && brandProbability >= MIN_CERTAIN_PROBABILITY;
  const checks: [MatchAmbiguity, boolean][] = [
    ['unconfirmed_size', conditions === 'unconfirmed'],
    [
      'unconfirmed_variety',
      !variety.isConfirmed ||
        varietyProbability < MIN_CERTAIN_PROBABILITY ||
        product.relation === 'broader',
    ],
    ['weak_description', !isBrandCertain || !isProductCertain],
  ];
  const ambiguities = checks
    .filter(([, isAmbiguous]) => isAmbiguous)
    .map(([ambiguity]) => ambiguity);
  return {
    ambiguities,
    // An unconfirmed size costs nothing, so that offers which differ only in size tie.
    score:
      (terms.brand ? BRAND_SCORE : 0) -
      CONFIRMATION_SCORE *
        ambiguities.filter(ambiguity => ambiguity !== 'unconfirmed_size')
          .length +
      variety.sharedStemCount +
      Number(conditions === 'confirmed'),
  };
}

/** Creates a function that compares `line` with an offer's brand, product, variety and conditions, and returns null if the line lacks the brand. */
export function createDescriptionComparer(
  line: LineReading,
): (terms: OfferTerms) => DescriptionComparison | null {
  const comparisonsByNames = new Map<string, BrandComparison | null>();
  function getBrandComparison(
    brand: Brand,
    productLines: Brand[],
  ): BrandComparison | null {
    const names = [brand, ...productLines].map(({name}) => name).join('\n');
    if (!comparisonsByNames.has(names)) {
      comparisonsByNames.set(names, compareBrand(line, brand, productLines));
    }
    return comparisonsByNames.get(names)!;
  }
  return terms => {
    const brand = terms.brand
      ? (getBrandComparison(terms.brand, terms.productLines) ??
        readForUnprintedBrand(line, terms.brand, terms))
      : readForAnyBrand(line, terms);
    return brand && compareDescription(line, brand, terms);
  };
}
