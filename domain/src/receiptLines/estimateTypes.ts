import {memoizeByKey} from '../groceries/collections';
import {
  isSameOrSubtype,
  type ProductType,
} from '../groceries/taxonomy/taxonomy';
import type {Brand} from './brands';
import {compareType, type TypeComparison} from './compareType';
import {LINE_CACHE_SIZE, listTokens} from './lineText';
import {lookUpToken, type LineWord} from './lookUpWord';
import {segmentWords} from './segmentWords';
import {createTextLikelihood, type TextLikelihood} from './textLikelihood';
import {getVocabulary} from './vocabulary';

export interface TypeEstimate {
  /** The types that have at least MIN_PROBABILITY. */
  probabilities: Map<ProductType, number>;
  /** The cost of the text as a product of any type. */
  cost: number;
}

/** What a line's brand is known to sell. */
type ProductRange = Pick<Brand, 'types' | 'kind'> | null;

const MIN_PROBABILITY = 0.0005;
const UNKNOWN_TYPE_PRIOR = 0.001;
const MIN_TYPE_PRIOR = 0.0005;
/** A type with more products has more usual words. */
const PRIOR_PER_USUAL_WORD = 0.000035;
const PRODUCE_PRIOR_FACTOR = 2;
const FREQUENT_PRIOR_FACTOR = 3;
/** The share of a brand's products that have none of its listed types. */
const UNLISTED_SHARE = 0.05;
/** Replaces UNLISTED_SHARE in the aisles of those types. */
const LISTED_AISLE_SHARE = 0.5;
const SUBTYPE_SHARE = 0.3;
/** The odds that a line omits the name of its type, which a brand can imply. */
const UNNAMED_ODDS = {main: 0.6, listed: 0.3, unlisted: 0.035};

function getTypePrior(type: ProductType): number {
  const {usualStemsByType, frequentTypes} = getVocabulary();
  return (
    (MIN_TYPE_PRIOR +
      PRIOR_PER_USUAL_WORD * (usualStemsByType.get(type)?.length ?? 0)) *
    (type.aisleId === 'produce' ? PRODUCE_PRIOR_FACTOR : 1) *
    (frequentTypes.has(type) ? FREQUENT_PRIOR_FACTOR : 1)
  );
}

function getUnlistedShare(range: ProductRange): number {
  return range?.types.length && range.kind !== 'unlisted' ? UNLISTED_SHARE : 1;
}

function getListedShare(type: ProductType, range: ProductRange): number {
  const listedType = range?.types.includes(type)
    ? type
    : range?.types.find(other => isSameOrSubtype(type, other));
  if (!range || !listedType) {
    return 0;
  }
  const {types, kind} = range;
  const share =
    kind === 'specialized'
      ? (Number(listedType === types[0]) + 1 / types.length) / 2
      : 1 / (types.length + 2);
  return listedType === type ? share : share * SUBTYPE_SHARE;
}

function calculateJointProbability(
  likelihoods: readonly TextLikelihood[],
  type: ProductType,
  range: ProductRange,
): number {
  const listedPrior = getListedShare(type, range);
  const isInListedAisle =
    range?.kind !== 'unlisted' &&
    range?.types.some(({aisleId}) => aisleId === type.aisleId);
  const unlistedPrior =
    (isInListedAisle
      ? LISTED_AISLE_SHARE
      : // Beside a brand, an unlisted fruit or herb is nearly always a flavor.
        getUnlistedShare(range) ** (type.role === 'flavor' ? 2 : 1)) *
    getTypePrior(type);
  const listedOdds =
    type === range?.types[0] ? UNNAMED_ODDS.main : UNNAMED_ODDS.listed;
  const unnamedPrior =
    listedPrior *
      (range?.kind === 'unlisted' ? UNNAMED_ODDS.unlisted : listedOdds) +
    unlistedPrior * UNNAMED_ODDS.unlisted;
  return likelihoods.reduce(
    (sum, {namedLikelihoods, getUnnamedLikelihood}) =>
      sum +
      (listedPrior + unlistedPrior) * (namedLikelihoods.get(type) ?? 0) +
      unnamedPrior * getUnnamedLikelihood(type),
    0,
  );
}

/** `remainder` is the joint probability of all types outside `jointProbabilities`. */
function createEstimate(
  jointProbabilities: ReadonlyMap<ProductType, number>,
  remainder: number,
): TypeEstimate {
  // The likelihoods of a long text of unknown words underflow.
  let total = Math.max(remainder, Number.MIN_VALUE);
  jointProbabilities.forEach(value => (total += value));
  const probabilities = new Map<ProductType, number>();
  jointProbabilities.forEach((value, type) => {
    if (value / total >= MIN_PROBABILITY) {
      probabilities.set(type, value / total);
    }
  });
  return {probabilities, cost: -Math.log(total)};
}

const getEstimator = memoizeByKey(text => {
  const {words, cost} = segmentWords(text);
  const tokens = listTokens(text);
  // A token that reads as several words can also be one: "SS" is sea salt or a brand.
  const likelihoods = (
    words.length === tokens.length
      ? [words]
      : [words, tokens.map(({token}) => lookUpToken(token))]
  ).map(segmentation => createTextLikelihood(text, segmentation));
  const types = [...new Set(likelihoods.flatMap(other => other.types))];
  const estimatesByRange = new Map<ProductRange, TypeEstimate>();
  return (range: ProductRange): TypeEstimate => {
    if (!estimatesByRange.has(range)) {
      const jointProbabilities = new Map<ProductType, number>();
      for (const type of types.concat(range?.types ?? [])) {
        jointProbabilities.set(
          type,
          calculateJointProbability(likelihoods, type, range),
        );
      }
      const remainder =
        UNKNOWN_TYPE_PRIOR * getUnlistedShare(range) * Math.exp(-cost);
      estimatesByRange.set(
        range,
        createEstimate(jointProbabilities, remainder),
      );
    }
    return estimatesByRange.get(range)!;
  };
}, LINE_CACHE_SIZE);

/** Estimates the type of a product from `text`, the part of its line outside the brand. */
export function estimateTypes(text: string, range: ProductRange): TypeEstimate {
  return getEstimator(text)(range);
}

/** As `estimateTypes`, except that `expectedTypes` can also use `words`, the reading of `text` that a title suggests. */
export function estimateExpectedTypes(
  text: string,
  range: ProductRange,
  words: readonly LineWord[],
  expectedTypes: readonly ProductType[],
): TypeEstimate {
  const ownEstimate = estimateTypes(text, range);
  if (expectedTypes.length === 0) {
    return ownEstimate;
  }
  const scale = Math.exp(-ownEstimate.cost);
  const likelihoods = [createTextLikelihood(text, words)];
  const jointProbabilities = new Map<ProductType, number>();
  let remainder = scale;
  ownEstimate.probabilities.forEach((value, type) => {
    jointProbabilities.set(type, value * scale);
    remainder -= value * scale;
  });
  for (const type of expectedTypes) {
    jointProbabilities.set(
      type,
      Math.max(
        jointProbabilities.get(type) ?? 0,
        calculateJointProbability(likelihoods, type, range),
      ),
    );
  }
  return createEstimate(jointProbabilities, remainder);
}

/** Sums the probabilities of the estimated types by their closest relation to one of `types`. */
export function sumProbabilities(
  {probabilities}: TypeEstimate,
  types: readonly ProductType[],
): Record<TypeComparison, number> {
  const sums = {same: 0, broader: 0, different: 0};
  const noStems = new Set<string>();
  probabilities.forEach((value, type) => {
    const relations = types.map(other => compareType(type, noStems, other));
    sums[
      relations.find(relation => relation === 'same') ??
        relations.find(relation => relation === 'broader') ??
        'different'
    ] += value;
  });
  return sums;
}
