import {maxBy} from 'es-toolkit/array/maxBy';
import {HEAD_RANKS} from '../groceries/clauses';
import {
  isSameOrSubtype,
  type ProductType,
} from '../groceries/taxonomy/taxonomy';
import {getWordClasses} from '../groceries/taxonomy/wordClasses';
import type {Brand} from './brands';
import {
  areRelatedTypes,
  isDerivedName,
  isListedType,
  resolveBrandTypes,
} from './brandTypes';
import {compareType} from './compareType';
import {isPluralWord, MAX_CLEAR_COST, type LineWord} from './lookUpWord';
import {segmentWords} from './segmentWords';
import {findTypeMentions, type TypeMention} from './typeMentions';
import {
  estimateExpectedTypes,
  sumProbabilities,
  type TypeEstimate,
} from './estimateTypes';
import {getVocabulary} from './vocabulary';

export interface RankedMention extends TypeMention {
  /** What the name denotes on a product of the line's brand; empty if it is only a flavor there. */
  types: ProductType[];
  /** The likelihood that the words name the product and do not describe it, on the scale of HEAD_RANKS. */
  rank: number;
  /** That of the product being of `types`, by the type model. */
  probability: number;
}

/** What the words of a line, other than its brand, say of the product. */
export interface ProductReading {
  words: LineWord[];
  mentions: RankedMention[];
  /** The mention that names the product; null if none does. */
  head: RankedMention | null;
  /** The possible types, most likely first. Without a head, the type that the brand implies. */
  types: ProductType[];
  estimate: TypeEstimate;
}

/** What an offer's title leads the reader to expect. */
export interface Expectation {
  stems: readonly string[];
  types: readonly ProductType[];
}

const NO_EXPECTATION: Expectation = {stems: [], types: []};
const EXPECTED_TYPE_PRIOR = 1.2;
const BRAND_TYPE_PRIOR = 3;
/** The rank that a certain type gains over an impossible one. */
const PROBABILITY_RANK = 4;
const MIN_LIKELY_PROBABILITY = 0.6;
const MAX_UNLIKELY_PROBABILITY = 0.05;
/** How far the rank of a name drops after each word that ends the subject: "WITH HONEY", "IN WATER". */
const RANK_LOSSES = new Map([
  ['with', 2.5],
  ['w', 2.5],
  ['in', 2.5],
  ['for', 2.5],
  [',', 0.9],
]);

export function isPluralMention(
  {wordIndexes}: TypeMention,
  words: readonly LineWord[],
): boolean {
  return isPluralWord(words[wordIndexes[wordIndexes.length - 1]!]!);
}

/** True if `mention` abbreviates a word that receipts seldom print, as when "CRNCH" is read as cornichons. */
function isRareAbbreviation({stems, spellingCost}: TypeMention): boolean {
  return (
    spellingCost > MAX_CLEAR_COST &&
    stems.length === 1 &&
    !getVocabulary().frequentWords.has(stems[0]!)
  );
}

function getRoleRank(
  mention: TypeMention,
  mentions: readonly TypeMention[],
  words: readonly LineWord[],
): number {
  const {type, isWeak, stems, wordIndexes} = mention;
  const {descriptors, adjectives} = getWordClasses();
  const isPluralName = isPluralMention(mention, words);
  // A form names the product in "LEMON BARS" and "WRAP CHICKEN", and a package does not in "GARLIC CLOVES".
  const isForm =
    !stems.every(stem => adjectives.has(stem)) &&
    (wordIndexes[0] === 0 ||
      (!stems.every(stem => descriptors.has(stem)) &&
        mentions.every(
          other => other.isWeak || other.type.role !== 'product',
        )));
  const isDescription =
    stems.length === 1 &&
    !isPluralName &&
    getVocabulary().weakNouns.has(stems[0]!);
  if ((isWeak && !isForm) || isDescription) {
    return HEAD_RANKS.weak;
  }
  // "Vanilla" is a flavor, and "vanilla extract" is a product.
  if (
    stems.length > 1 &&
    type.ancestors[0]?.role === 'product' &&
    type.role === 'flavor'
  ) {
    return HEAD_RANKS.product;
  }
  // Flavors are written in the singular, and produce describes more products than meat or dairy does.
  const role =
    type.role === 'flavor' && isPluralName ? 'ingredient' : type.role;
  const isLikelyModifier =
    !isPluralName &&
    (role === 'product'
      ? stems.every(stem => getVocabulary().flavors.has(stem))
      : role === 'ingredient' && type.aisleId === 'produce');
  return (
    HEAD_RANKS[role] - (isLikelyModifier ? 0.3 * (HEAD_RANKS[role] - 1) : 0)
  );
}

function rankMention(
  mention: TypeMention,
  mentions: readonly TypeMention[],
  words: readonly LineWord[],
  brand: Brand | null,
): number {
  const {wordIndexes, spellingCost, type} = mention;
  const firstIndex = Math.min(...wordIndexes);
  const {text, isExpected} = words[firstIndex]!;
  const isListed = isListedType(type, brand);
  const isOneToken = wordIndexes.every(index => words[index]!.text === text);
  // A few letters, or an unknown brand such as "COBBLE", resemble some type by chance.
  const isChanceFit =
    isOneToken &&
    !isListed &&
    (text.length < 3
      ? firstIndex === 0 ||
        spellingCost > 0 ||
        words[firstIndex]!.stems.length > 1
      : !brand && !isExpected && firstIndex === 0 && spellingCost > 1);
  const complementLoss = Math.max(
    0,
    ...words
      .slice(0, firstIndex)
      .map(({text: other}, index) =>
        index > Math.max(...mentions[0]!.wordIndexes) || other === 'with'
          ? (RANK_LOSSES.get(other) ?? 0)
          : 0,
      ),
  );
  // The product comes last, unless a chain prints it first, in the plural: "ALMONDS DARK CHOC".
  const positionRank =
    firstIndex === 0 && isPluralMention(mention, words)
      ? 0.25
      : Math.min(0.2, mentions.indexOf(mention) / 20);
  return (
    getRoleRank(mention, mentions, words) +
    positionRank +
    (isListed ? 0.5 : 0) -
    (isChanceFit ? 2.1 : 0) -
    (!isExpected && !isListed && isRareAbbreviation(mention) ? 1 : 0) -
    Math.max(0, spellingCost - MAX_CLEAR_COST) * (isExpected ? 0.1 : 0.4) -
    (isOneToken && text.length === 3 && spellingCost > 0 && !isExpected
      ? 0.3
      : 0) -
    complementLoss
  );
}

function selectHead(
  mentions: readonly RankedMention[],
  words: readonly LineWord[],
  isExpectedType: (type: ProductType) => boolean,
): RankedMention | null {
  const hasExpectedType = mentions.some(({types}) =>
    types.some(isExpectedType),
  );
  const candidates = mentions
    .filter(
      ({types, wordIndexes}) =>
        types.length > 0 &&
        // Beside the expected type, another word of the title is its variety: "KETCHUP CHIPS".
        (!hasExpectedType ||
          types.some(isExpectedType) ||
          !wordIndexes.every(index => words[index]!.isExpected)),
    )
    .sort(
      (left, right) =>
        right.rank -
        left.rank +
        PROBABILITY_RANK * (right.probability - left.probability),
    );
  const type = candidates[0]?.types[0];
  // "PASTA ROTINI" is rotini, and "SNACKS PRETZELS" are pretzels.
  return type
    ? (candidates.find(
        ({types: [other], rank}) =>
          rank > HEAD_RANKS.flavor / 2 &&
          !isSameOrSubtype(type, other!) &&
          compareType(other!, new Set(), type) === 'same',
      ) ?? candidates[0]!)
    : null;
}

/** Returns the likeliest of the types that `brand` sells. A diversified brand implies none unless the words do. */
function findImpliedType(
  brand: Brand | null,
  estimate: TypeEstimate,
): {type: ProductType; isLikely: boolean} | undefined {
  const [likeliestType] =
    maxBy([...estimate.probabilities], ([, value]) => value) ?? [];
  const type =
    brand?.types.find(other => other === likeliestType) ??
    brand?.types.find(
      other => likeliestType && areRelatedTypes(other, likeliestType),
    ) ??
    brand?.types[0];
  const isLikely =
    type !== undefined &&
    sumProbabilities(estimate, [type]).same >= MIN_LIKELY_PROBABILITY;
  return type && (isLikely || brand?.kind === 'specialized')
    ? {type, isLikely}
    : undefined;
}

/** Reads the text that remains of a line without `brand`. */
export function readProduct(
  text: string,
  brand: Brand | null,
  expectation: Expectation = NO_EXPECTATION,
): ProductReading {
  const {words} = segmentWords(text, expectation.stems);
  const isExpectedType = (type: ProductType): boolean =>
    expectation.types.some(other => areRelatedTypes(type, other));
  const typeMentions = findTypeMentions(
    words,
    type =>
      (isExpectedType(type) ? EXPECTED_TYPE_PRIOR : 0) +
      (isListedType(type, brand) ? BRAND_TYPE_PRIOR : 0),
  );
  const estimate = estimateExpectedTypes(
    text,
    // Only its offer shows what an unlisted brand sells.
    brand?.kind === 'unlisted'
      ? {...brand, types: [...expectation.types]}
      : brand,
    words,
    // The other types that the line names gain as much from the title's spelling.
    expectation.types.length > 0
      ? [...expectation.types, ...typeMentions.map(({type}) => type)]
      : [],
  );
  const mentions = typeMentions.map(mention => {
    const rank = rankMention(mention, typeMentions, words, brand);
    // Only a clear name overrules what the brand is known to sell.
    const isClear =
      !mention.isShorthand &&
      mention.spellingCost <= 1 &&
      rank > HEAD_RANKS.flavor / 2;
    const brandTypes = resolveBrandTypes(mention, brand).filter(
      type =>
        isClear ||
        !brand?.types.length ||
        isListedType(type, brand) ||
        isExpectedType(type),
    );
    const types = brandTypes.length > 0 ? brandTypes : [mention.type];
    const {same, broader} = sumProbabilities(estimate, types);
    const probability = same + broader;
    const isProduct =
      brandTypes.length > 0 || probability >= MIN_LIKELY_PROBABILITY;
    return {...mention, rank, probability, types: isProduct ? types : []};
  });
  const implied = findImpliedType(brand, estimate);
  const candidate = selectHead(mentions, words, isExpectedType);
  // In "SUNCHIPS GARDEN SALSA", even the name of a product is a flavor.
  const isFlavor =
    candidate !== null &&
    implied?.isLikely &&
    candidate.probability <= MAX_UNLIKELY_PROBABILITY &&
    !candidate.types.some(isExpectedType) &&
    !isDerivedName(candidate.stems, [implied.type]) &&
    !(candidate.stems.length > 1 && isListedType(candidate.type, brand));
  const head = isFlavor ? null : candidate;
  return {
    words,
    mentions,
    head,
    types: head?.types ?? (implied ? [implied.type] : []),
    estimate,
  };
}
