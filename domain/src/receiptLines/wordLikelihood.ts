import {createSteppedGetter} from '../common/steps';
import {appendToIndex} from '../groceries/collections';
import {stemWord} from '../groceries/stemWord';
import {getTaxonomy, type ProductType} from '../groceries/taxonomy/taxonomy';
import {getWordClasses} from '../groceries/taxonomy/wordClasses';
import {isNumeric} from './lineText';
import {createExpansion, isCompleteWord, type LineWord} from './lookUpWord';
import {calculateUnknownCost} from './spellingCost';
import {getVocabulary} from './vocabulary';

/** How likely a word is as the description of a product. */
export interface WordLikelihood {
  /** The types on which the word is much likelier than on others. */
  types: ProductType[];
  getLikelihood: (type: ProductType) => number;
}

/** The rate of a type's most usual word. The others follow Zipf's law. */
const MAX_USUAL_RATE = 0.15;
/** The rates of the words of a type's name, and of its other names, where the rest of the name is omitted. */
const NAME_STEM_RATE = 0.15;
const SYNONYM_STEM_RATE = 0.04;
const ANCESTOR_SHARE = 0.4;
const AISLE_SHARE = 0.18;
/** Keeps the words of one type from dominating a small aisle. */
const AISLE_SMOOTHING_COUNT = 5;
/** The share of a word's occurrences that are on types for which it is not usual. */
const BACKGROUND_SHARES = {
  neutral: 0.8,
  other: 0.33,
  unknown: 1.5,
};
/** The same for the name of a type. Any food can be the flavor of a product, whereas few describe an ingredient. */
const NOUN_SHARES = {
  productOnProduct: 0.04,
  productOnIngredient: 0.02,
  ingredientOnProduct: 0.2,
  ingredientOnIngredient: 0.1,
};
/** A word has several usual abbreviations, and seldom one of two letters or one that is another word. */
const MAX_ABBREVIATION_RATE = 0.5;
const MAX_AMBIGUOUS_RATE = 0.2;
const MIN_LIKELIHOOD_RATIO = 20;

function addValue<Key>(sums: Map<Key, number>, key: Key, value: number): void {
  sums.set(key, (sums.get(key) ?? 0) + value);
}

export const getRateIndex = createSteppedGetter(function* () {
  const {usualStemsByType, namesByType} = yield* getVocabulary.prepare();
  const ratesByStem = new Map<string, {type: ProductType; rate: number}[]>();
  const typeCountsByAisle = new Map<string, number>();
  for (const [type, usualStems] of usualStemsByType) {
    addValue(typeCountsByAisle, type.aisleId, 1);
    new Set(namesByType.get(type)!.flatMap(({stems}) => stems)).forEach(stem =>
      appendToIndex(ratesByStem, stem, {
        type,
        rate: type.stems.includes(stem) ? NAME_STEM_RATE : SYNONYM_STEM_RATE,
      }),
    );
    usualStems.forEach((stem, index) =>
      appendToIndex(ratesByStem, stem, {
        type,
        rate: MAX_USUAL_RATE / (1 + index / 2),
      }),
    );
    yield;
  }
  return {ratesByStem, typeCountsByAisle};
});

/** Returns the likelihood that `stem` is printed as `word`. */
export function getSpellingLikelihood(word: LineWord, stem: string): number {
  const expansion = word.expansions.find(other => other.stem === stem);
  if (!expansion || stemWord(word.text) === stem) {
    return expansion ? 1 : 0;
  }
  const isAmbiguous = word.text.length < 3 || isCompleteWord(word.text);
  return Math.min(
    Math.exp(-expansion.spellingCost),
    isAmbiguous ? MAX_AMBIGUOUS_RATE : MAX_ABBREVIATION_RATE,
  );
}

function getBackgroundShare(stem: string, isOnProduct: boolean): number {
  const {neutralWords, adjectives, namesByLastStem} = getVocabulary();
  if (
    neutralWords.has(stem) ||
    isNumeric(stem) ||
    getWordClasses().dietary.has(stem)
  ) {
    return BACKGROUND_SHARES.neutral;
  }
  if (adjectives.has(stem) || !namesByLastStem.has(stem)) {
    return BACKGROUND_SHARES.other;
  }
  const phrase = getTaxonomy().phrasesByKey.get(stem);
  const role =
    phrase?.type?.role === 'product' && !phrase.isWeak
      ? 'product'
      : 'ingredient';
  return NOUN_SHARES[`${role}On${isOnProduct ? 'Product' : 'Ingredient'}`];
}

export function createWordLikelihood(word: LineWord): WordLikelihood {
  const {ratesByStem, typeCountsByAisle} = getRateIndex();
  const sumsByType = new Map<ProductType, number>();
  const sumsByAisle = new Map<string, number>();
  const nameRatesByStem = new Map<string, number>();
  let productBackground =
    BACKGROUND_SHARES.unknown * Math.exp(-calculateUnknownCost(word.text));
  let ingredientBackground = productBackground;
  for (const stem of new Set(word.expansions.map(other => other.stem))) {
    const spellingLikelihood = getSpellingLikelihood(word, stem);
    nameRatesByStem.set(stem, NAME_STEM_RATE * spellingLikelihood);
    const rate = spellingLikelihood * Math.exp(-createExpansion(stem, 0).cost);
    productBackground += rate * getBackgroundShare(stem, true);
    ingredientBackground += rate * getBackgroundShare(stem, false);
    ratesByStem.get(stem)?.forEach(entry => {
      addValue(sumsByType, entry.type, spellingLikelihood * entry.rate);
    });
  }
  const getBackground = ({role}: ProductType): number =>
    role === 'product' ? productBackground : ingredientBackground;
  const types: ProductType[] = [];
  sumsByType.forEach((sum, type) => {
    addValue(
      sumsByAisle,
      type.aisleId,
      (AISLE_SHARE * sum) /
        (AISLE_SMOOTHING_COUNT + typeCountsByAisle.get(type.aisleId)!),
    );
    if (sum > MIN_LIKELIHOOD_RATIO * getBackground(type)) {
      types.push(type);
    }
  });
  const getOwnSum = (type: ProductType): number =>
    sumsByType.get(type) ??
    type.stems.reduce((sum, stem) => sum + (nameRatesByStem.get(stem) ?? 0), 0);
  return {
    types,
    getLikelihood: type =>
      type.ancestors.reduce(
        (sum, ancestor) =>
          sum + ANCESTOR_SHARE * (sumsByType.get(ancestor) ?? 0),
        getBackground(type) +
          (sumsByAisle.get(type.aisleId) ?? 0) +
          getOwnSum(type),
      ),
  };
}
