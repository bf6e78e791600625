import {HEAD_RANKS} from '../groceries/clauses';
import {
  isSameOrSubtype,
  type ProductType,
} from '../groceries/taxonomy/taxonomy';
import {getWordClasses} from '../groceries/taxonomy/wordClasses';
import {MAX_COST} from './abbreviationCost';
import type {Brand} from './brands';
import {areRelatedTypes, isListedType, resolveBrandTypes} from './brandTypes';
import {compareType} from './compareType';
import {
  expandToken,
  expandWord,
  expandWords,
  MAX_LIKELY_COST,
  type LineWord,
} from './expandWords';
import {isNumeric} from './lineText';
import {findTypeMentions, type TypeMention} from './typeMentions';
import {getVocabulary, listNameStems} from './vocabulary';

/** What the words of a line, other than its brand, say of the product. */
export interface ProductReading {
  words: LineWord[];
  mentions: TypeMention[];
  /** The words that name the product; null if there are none. */
  head: TypeMention | null;
  /** The possible types, most likely first. Without a head, the type that the brand implies. */
  types: ProductType[];
  confidence: 'high' | 'medium' | 'low';
}

/** What an offer's title leads the reader to expect. */
export interface Expectation {
  stems: readonly string[];
  types: readonly ProductType[];
}

interface RankedMention {
  mention: TypeMention;
  types: ProductType[];
  rank: number;
}

const NO_EXPECTATION: Expectation = {stems: [], types: []};
const EXPECTED_TYPE_PRIOR = 0.4;
const BRAND_TYPE_PRIOR = 0.25;
/** A name that costs this much more than another of its rank is a chance fit. */
const MAX_RIVAL_COST = 0.75;

function isPlural(
  {wordIndexes}: TypeMention,
  words: readonly LineWord[],
): boolean {
  return /[^su]s$/.test(words[wordIndexes[wordIndexes.length - 1]!]!.text);
}

function rankMention(
  mention: TypeMention,
  mentions: readonly TypeMention[],
  words: readonly LineWord[],
): number {
  const {type, isWeak, stems, wordIndexes} = mention;
  // A form names the product in "LEMON BARS" and "WRAP CHICKEN", and a package does not in "GARLIC CLOVES".
  const isForm =
    wordIndexes[0] === 0 ||
    (!stems.every(stem => getWordClasses().descriptors.has(stem)) &&
      mentions.every(
        other => other === mention || other.type.role !== 'product',
      ));
  if (
    isWeak &&
    (!isForm || stems.every(stem => getWordClasses().adjectives.has(stem)))
  ) {
    return HEAD_RANKS.weak;
  }
  // Flavors are written in the singular.
  return HEAD_RANKS[
    type.role === 'flavor' && isPlural(mention, words)
      ? 'ingredient'
      : type.role
  ];
}

/** Drops "WITH HONEY" and "IN WATER". */
function selectSubjectMentions(
  mentions: TypeMention[],
  words: readonly LineWord[],
): TypeMention[] {
  const firstIndex = Math.max(...(mentions[0]?.wordIndexes ?? []));
  const prepositionIndex = words.findIndex(
    ({text}, index) => index > firstIndex && ['with', 'w', 'in'].includes(text),
  );
  return prepositionIndex < 0
    ? mentions
    : mentions.filter(
        ({wordIndexes}) => Math.min(...wordIndexes) < prepositionIndex,
      );
}

/** Returns the indexes of the words that neither describe the product nor name a type. */
function findUnexplainedIndexes(
  words: readonly LineWord[],
  mentions: readonly TypeMention[],
  type: ProductType,
): number[] {
  const nameStems = listNameStems(type);
  return words.flatMap(({text, stems, isExpected}, index) => {
    const isExplained =
      text.length < 3 ||
      isNumeric(text) ||
      isExpected ||
      mentions.some(({wordIndexes}) => wordIndexes.includes(index)) ||
      // One bag is a package, and several are a product: "BREAD BAGS".
      (text !== 'bags' &&
        stems.some(
          stem =>
            getVocabulary().adjectives.has(stem) || nameStems.includes(stem),
        ));
    return isExplained ? [] : [index];
  });
}

function rateConfidence(
  head: RankedMention,
  rivals: readonly RankedMention[],
  mentions: readonly TypeMention[],
  words: readonly LineWord[],
  brand: Brand | null,
): ProductReading['confidence'] {
  const {mention, rank} = head;
  const type = head.types[0]!;
  const isUnclear =
    mention.isAmbiguous ||
    mention.wordIndexes.some(index => words[index]!.cost === MAX_COST);
  if (isListedType(type, brand)) {
    return isUnclear || head.types.some(other => !areRelatedTypes(type, other))
      ? 'medium'
      : 'high';
  }
  const unexplainedIndexes = findUnexplainedIndexes(words, mentions, type);
  const laterWords = unexplainedIndexes
    .filter(index => index > Math.max(...mention.wordIndexes))
    .map(index => words[index]!);
  const isModifier = type.role !== 'product' && !isPlural(mention, words);
  // "SPINACH FETA" and "EGG DYE" describe a product that is unnamed or unknown.
  if (
    isModifier &&
    mention.stems.length === 1 &&
    (rivals.length > 0 ||
      laterWords.some(
        ({text, cost}) =>
          cost === 0 ||
          (text.length > 3 &&
            (type.aisleId !== 'produce' || type.role === 'flavor')),
      ))
  ) {
    return 'low';
  }
  const mayBeFlavor =
    (rank <= HEAD_RANKS.flavor || (isModifier && type.isGeneric)) &&
    mention.stems.length === 1 &&
    unexplainedIndexes.length > 0;
  const hasRival = rivals.some(
    ({types}) =>
      mention.stems.length === 1 ||
      (rank !== HEAD_RANKS.ingredient && types[0]!.aisleId !== type.aisleId),
  );
  return hasRival ||
    (laterWords.length > 0 &&
      !(mention.wordIndexes[0] === 0 && isPlural(mention, words))) ||
    mayBeFlavor ||
    isUnclear ||
    mention.cost > MAX_LIKELY_COST
    ? 'medium'
    : 'high';
}

/** Counts the words read from an unknown first token, if a product's full name follows it: "PLUSHLEAF PAPER TOWELS". */
function countBrandWords(
  tokens: readonly string[],
  mentions: readonly TypeMention[],
): number {
  const [token = ''] = tokens;
  const wordCount = expandWord(token).cost > 0 ? expandToken(token).length : 0;
  const isNamedLater = mentions.some(
    ({wordIndexes}) =>
      wordIndexes.length > 1 && Math.min(...wordIndexes) >= wordCount,
  );
  return isNamedLater && token.length > 3 ? wordCount : 0;
}

/** True for a word that only resembles a type: a few letters such as "PN", or an unknown brand such as "COBBLE". */
function isChanceFit(
  {wordIndexes, cost}: TypeMention,
  words: readonly LineWord[],
  brand: Brand | null,
): boolean {
  const {text, isExpected, stems} = words[wordIndexes[0]!]!;
  const isLikelyBrand =
    !brand && wordIndexes[0] === 0 && /[aeiou].*[aeiou]/.test(text);
  return (
    wordIndexes.length === 1 &&
    !isExpected &&
    (text.length === 2
      ? cost > 0 || stems.length > 1
      : cost > 0 && isLikelyBrand)
  );
}

/** Returns the type that `brand` implies: the one with a word of the line in its name, or else its main type. */
function findImpliedTypes(
  brand: Brand | null,
  words: readonly LineWord[],
  mentions: readonly TypeMention[],
): ProductType[] {
  const stems = words
    .filter(
      (word, index) =>
        word.cost <= MAX_RIVAL_COST &&
        !mentions.some(({wordIndexes}) => wordIndexes.includes(index)),
    )
    .flatMap(word => word.stems)
    .filter(stem => !getVocabulary().neutralWords.has(stem));
  const namedTypes =
    brand?.types.filter(type =>
      type.stems.some(stem => stems.includes(stem)),
    ) ?? [];
  return namedTypes.length === 0 && brand?.kind === 'specialized'
    ? brand.types.slice(0, 1)
    : namedTypes;
}

function getRoot(type: ProductType): ProductType {
  return [type, ...type.ancestors]
    .filter(other => other === type || !other.isGeneric)
    .pop()!;
}

/** Reads the tokens that remain of a line without `brand`. */
export function readProduct(
  tokens: readonly string[],
  brand: Brand | null,
  expectation: Expectation = NO_EXPECTATION,
): ProductReading {
  const words = expandWords(tokens, expectation.stems);
  const isExpectedType = (type: ProductType): boolean =>
    expectation.types.some(other => areRelatedTypes(type, other));
  const mentions = findTypeMentions(
    words,
    type =>
      (isExpectedType(type) ? EXPECTED_TYPE_PRIOR : 0) +
      (isListedType(type, brand) ? BRAND_TYPE_PRIOR : 0),
  ).filter(
    (mention, _, all) =>
      all.length === 1 ||
      isExpectedType(mention.type) ||
      isListedType(mention.type, brand) ||
      (!isChanceFit(mention, words, brand) &&
        (brand !== null ||
          Math.max(...mention.wordIndexes) >= countBrandWords(tokens, all))),
  );
  const candidates = selectSubjectMentions(mentions, words)
    .map((mention): RankedMention => {
      const types = resolveBrandTypes(mention, brand);
      const rank = rankMention(mention, mentions, words);
      return {
        mention,
        types,
        rank: rank + (isListedType(mention.type, brand) ? 0.5 : 0),
      };
    })
    .filter(({types}) => types.length > 0)
    // Beside the expected type, another word of the title is its variety: "KETCHUP CHIPS".
    .filter(
      ({mention, types}, _, all) =>
        types.some(isExpectedType) ||
        !mention.wordIndexes.every(index => words[index]!.isExpected) ||
        !all.some(other => other.types.some(isExpectedType)),
    );
  const topRank = Math.max(...candidates.map(({rank}) => rank));
  const topCandidates = candidates
    .filter(({rank}) => rank === topRank)
    .filter(
      ({mention}, _, all) =>
        mention.cost <= MAX_RIVAL_COST ||
        all.every(other => other.mention.cost > mention.cost - MAX_RIVAL_COST),
    );
  // Some chains print the product first, in the plural: "ALMONDS DARK CHOC".
  const isInverted =
    topCandidates[0]?.mention.wordIndexes.includes(0) &&
    isPlural(topCandidates[0].mention, words);
  const last = topCandidates[isInverted ? 0 : topCandidates.length - 1];
  if (!last) {
    const types = findImpliedTypes(brand, words, mentions);
    const isImplied =
      brand?.kind === 'specialized' && types[0] === brand.types[0];
    const mayBeOtherType =
      words.length === 0 ||
      mentions.some(
        ({type, wordIndexes}) =>
          type.role !== 'flavor' && !words[wordIndexes[0]!]!.isExpected,
      ) ||
      words.some(
        ({text, stems}) =>
          stems.length === 0 && !isNumeric(text) && text.length > 1,
      );
    return {
      words,
      mentions,
      head: null,
      types,
      confidence:
        isImplied &&
        (brand.types.length === 1 ||
          !mayBeOtherType ||
          words.some(({isExpected, text}) => isExpected && text.length > 3))
          ? 'high'
          : 'medium',
    };
  }
  // "PASTA ROTINI" is rotini.
  const head =
    candidates.find(
      ({types}) =>
        types[0] !== last.types[0] &&
        isSameOrSubtype(types[0]!, last.types[0]!),
    ) ?? last;
  const rivals = topCandidates.filter(
    ({types}) =>
      compareType(head.types[0]!, new Set(), types[0]!) === 'different' &&
      getRoot(types[0]!) !== getRoot(head.types[0]!),
  );
  return {
    words,
    mentions,
    head: head.mention,
    types: head.types,
    confidence: rateConfidence(head, rivals, mentions, words, brand),
  };
}
