/*
 * A naive Bayes model of a line's words: a product prints one of its type's
 * names, or none, and other words at the rates that are usual for the type.
 */
import {getTaxonomy, type ProductType} from '../groceries/taxonomy/taxonomy';
import {areRelatedTypes} from './brandTypes';
import {isNumeric, listTokens} from './lineText';
import {
  createExpansion,
  findCompletions,
  isPluralWord,
  type LineWord,
} from './lookUpWord';
import {JOIN_COST, SPLIT_COST} from './spellingCost';
import {
  findNameMatches,
  isPrintedCompound,
  type NameMatch,
} from './typeMentions';
import {getVocabulary} from './vocabulary';
import {createWordLikelihood, getSpellingLikelihood} from './wordLikelihood';

export interface TextLikelihood {
  /** The types that the words name or suggest. A type may repeat. */
  types: ProductType[];
  /** The likelihood of the words on a product that prints the name of its type. */
  namedLikelihoods: Map<ProductType, number>;
  getUnnamedLikelihood: (type: ProductType) => number;
}

const COMPLETION_COST = 3.5;
const COMPOUND_RATE = 0.1;
const ORDER_COST_WEIGHT = 0.7;
/** How often products print a name so, relative to an ordinary name at the end of the line. */
const NAME_RATES = {
  weak: 0.3,
  shorthand: 0.4,
  singularFlavor: 0.4,
  leadingProduct: 0.4,
  inner: 0.15,
  insideCompound: 0.2,
  perLaterWord: 0.7,
};

/** Adds the stems that the last word of a line can have if the printer cut it off. */
function addCompletions(word: LineWord): LineWord {
  return {
    ...word,
    expansions: word.expansions.concat(
      findCompletions(word.text)
        .filter(stem => word.expansions.every(other => other.stem !== stem))
        .map(stem => createExpansion(stem, COMPLETION_COST)),
    ),
  };
}

/** True if `stem` can follow the name of `type` as its variety: "BUTTERMILK LOW FAT", "HUMMUS GARLIC". */
function isTrailingVariety(stem: string, type: ProductType): boolean {
  const {adjectives, neutralWords, flavors, namesByLastStem} = getVocabulary();
  const isFlavor =
    flavors.has(stem) ||
    getTaxonomy().phrasesByKey.get(stem)?.type?.role === 'flavor';
  return type.role === 'product'
    ? isFlavor || (adjectives.has(stem) && !namesByLastStem.has(stem))
    : neutralWords.has(stem) && !namesByLastStem.has(stem);
}

function getNameRate(
  {name: {type, stems, isWeak, isShorthand}, wordIndexes, orderCost}: NameMatch,
  words: readonly LineWord[],
  compounds: readonly NameMatch[],
): number {
  // "COOKIE" names no product in "COOKIE BUTTER".
  const isInsideCompound = compounds.some(
    compound =>
      compound.wordIndexes.length > wordIndexes.length &&
      wordIndexes.every(index => compound.wordIndexes.includes(index)) &&
      !areRelatedTypes(type, compound.name.type),
  );
  const isPlural = isPluralWord(words[wordIndexes[wordIndexes.length - 1]!]!);
  const laterWords = words
    .slice(Math.max(...wordIndexes) + 1)
    .filter(({text}) => text.length > 1 && !isNumeric(text));
  const isLastNoun = laterWords.every(word =>
    word.stems.some(stem => isTrailingVariety(stem, type)),
  );
  const positionRate =
    wordIndexes.includes(0) && type.role === 'product'
      ? NAME_RATES.leadingProduct
      : NAME_RATES.inner;
  return (
    Math.exp(-ORDER_COST_WEIGHT * orderCost) *
    (!isPlural && (isWeak || getVocabulary().weakNouns.has(stems.join(' ')))
      ? NAME_RATES.weak
      : 1) *
    (isShorthand ? NAME_RATES.shorthand : 1) *
    (isInsideCompound ? NAME_RATES.insideCompound : 1) *
    (isPlural || isLastNoun ? 1 : positionRate) *
    (isPlural || type.role !== 'flavor' ? 1 : NAME_RATES.singularFlavor) *
    NAME_RATES.perLaterWord ** laterWords.length
  );
}

/** Returns the likelihood of each word as the continuation of a compound that describes another product: "SEA SALT BROWNIE". */
function listCompoundLikelihoods(
  words: readonly LineWord[],
  matches: readonly NameMatch[],
): number[] {
  const likelihoods = words.map(() => 0);
  for (const {name, wordIndexes, orderCost} of matches) {
    const isFinalProduct =
      name.type.role === 'product' && wordIndexes.includes(words.length - 1);
    wordIndexes.slice(1).forEach((wordIndex, previousIndex) => {
      if (
        orderCost === 0 &&
        !isFinalProduct &&
        words[wordIndex - 1]!.stems.includes(name.stems[previousIndex]!)
      ) {
        likelihoods[wordIndex] = Math.max(
          likelihoods[wordIndex]!,
          COMPOUND_RATE *
            getSpellingLikelihood(
              words[wordIndex]!,
              name.stems[previousIndex + 1]!,
            ),
        );
      }
    });
  }
  return likelihoods;
}

/** `printedWords` are one segmentation of `text`. */
export function createTextLikelihood(
  text: string,
  printedWords: readonly LineWord[],
): TextLikelihood {
  const words = printedWords.map((word, index) =>
    index === printedWords.length - 1 ? addCompletions(word) : word,
  );
  const matches = findNameMatches(words);
  const compounds = matches.filter(match => isPrintedCompound(match, words));
  const compoundLikelihoods = listCompoundLikelihoods(words, matches);
  const wordLikelihoods = words.map(createWordLikelihood);
  const joinCount = words.length - listTokens(text).length;
  const spacingLikelihood = Math.exp(
    joinCount * (joinCount > 0 ? -JOIN_COST : SPLIT_COST),
  );
  const calculateLikelihood = (type: ProductType, match?: NameMatch): number =>
    words.reduce((product, word, index) => {
      const stem = match?.name.stems[match.wordIndexes.indexOf(index)];
      const compoundLikelihood = match?.wordIndexes.includes(index - 1)
        ? 0
        : compoundLikelihoods[index]!;
      return (
        product *
        (stem
          ? getSpellingLikelihood(word, stem)
          : wordLikelihoods[index]!.getLikelihood(type) + compoundLikelihood)
      );
    }, spacingLikelihood);
  const namedLikelihoods = new Map<ProductType, number>();
  for (const match of matches) {
    const {type} = match.name;
    namedLikelihoods.set(
      type,
      Math.max(
        namedLikelihoods.get(type) ?? 0,
        getNameRate(match, words, compounds) * calculateLikelihood(type, match),
      ),
    );
  }
  return {
    types: [...namedLikelihoods.keys()].concat(
      ...wordLikelihoods.map(({types}) => types),
    ),
    namedLikelihoods,
    getUnnamedLikelihood: type => calculateLikelihood(type),
  };
}
