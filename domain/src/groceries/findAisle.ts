import {maxBy} from 'es-toolkit/array/maxBy';
import {findCueSpans} from './aisleCues';
import {classifyText} from './classifyText';
import {memoizeByKey} from './collections';
import {isFood} from './departments';
import {findSpans, type PhraseSpan} from './phraseSpans';
import {correctSpelling} from './spelling';
import {
  AISLES,
  OTHER_AISLE,
  type Aisle,
  type AisleId,
} from './taxonomy/aisleList';
import type {ProductType} from './taxonomy/taxonomy';
import {getWordClasses, resolveItemAlias} from './taxonomy/wordClasses';
import {getStems, tokenizeText, type Token} from './tokens';

type AisleVote = [aisleId: AisleId, weight: number];

const WEIGHTS = {
  /** Every phrase of the text, by its kind. */
  phrase: {
    product: 7,
    ingredient: 3,
    flavor: 1,
    weak: 1.5,
    brand: 8,
    weakBrand: 2,
  },
  /** Added for the product that the text's grammar selects. */
  head: {product: 6, ingredient: 6, flavor: 3, weak: 3},
  cue: {decisive: 100, strong: 10, weak: 2},
  factor: {
    multiWord: 1.4,
    last: 1.5,
    complement: 0.3,
    nonFood: 1.3,
    repeated: 0.6,
  },
};
/** A longer text is a copied product name, whose unknown words are brands and not typos. */
const MAX_CORRECTED_WORD_COUNT = 3;
const EXCLUSION_PATTERN = /(?:[ (,]not|\(no) (?!butter)[^,)]*/gi;

function getRole(type: ProductType, isWeak = false): keyof typeof WEIGHTS.head {
  return isWeak || type.isForm ? 'weak' : type.role;
}

/** Returns the aisle of `type` in the form that `tokens` state. */
function getTypeAisleId(type: ProductType, tokens: Token[]): AisleId {
  const hasStem = (...stems: string[]): boolean =>
    tokens.some(({stem}) => stems.includes(stem));
  if (type.aisleId !== 'produce' && type.aisleId !== 'meat') {
    return type.aisleId;
  }
  if (hasStem('can', 'canned', 'tinned', 'jarred')) {
    return 'canned';
  }
  const isFruit = type.ancestors.some(({name}) => name === 'fruit');
  if (hasStem('dried') && isFruit) {
    return 'snacks';
  }
  return hasStem('dried', 'ground', 'crushed') &&
    type.role === 'flavor' &&
    !isFruit
    ? 'spices'
    : type.aisleId;
}

/** Discounts "with honey" and "honey flavored". */
function getComplementFactor(
  tokens: Token[],
  {startIndex, endIndex}: Omit<PhraseSpan, 'phrase'>,
): number {
  const {prepositions, flavorMarkers} = getWordClasses();
  return prepositions.has(tokens[startIndex - 1]?.stem ?? '') ||
    flavorMarkers.has(tokens[endIndex]?.stem ?? '')
    ? WEIGHTS.factor.complement
    : 1;
}

function getPhraseVotes(tokens: Token[], spans: PhraseSpan[]): AisleVote[] {
  const {multiWord, last, nonFood, repeated} = WEIGHTS.factor;
  const votedAisleIds = new Set<AisleId>();
  return [...spans]
    .reverse()
    .flatMap(
      (
        {phrase: {type, kind, isWeak, isMultiWord}, startIndex, endIndex},
        index,
      ): AisleVote[] => {
        if (!type) {
          return [];
        }
        const aisleId = getTypeAisleId(type, tokens);
        const brandRole = isWeak ? 'weakBrand' : 'brand';
        const weight =
          WEIGHTS.phrase[kind === 'brand' ? brandRole : getRole(type, isWeak)] *
          (isMultiWord ? multiWord : 1) *
          (index === 0 ? last : 1) *
          getComplementFactor(tokens, {startIndex, endIndex}) *
          (isFood(type) ? 1 : nonFood) *
          (votedAisleIds.has(aisleId) ? repeated : 1);
        votedAisleIds.add(aisleId);
        return [[aisleId, weight]];
      },
    );
}

/** Ignores a cue inside the name of another aisle's product: "dog" in "hot dog buns". */
function getCueVotes(tokens: Token[], spans: PhraseSpan[]): AisleVote[] {
  return findCueSpans(tokens)
    .filter(
      cue =>
        !spans.some(
          ({startIndex, endIndex, phrase}) =>
            phrase.type?.aisleId !== cue.aisleId &&
            startIndex <= cue.startIndex &&
            cue.endIndex <= endIndex &&
            endIndex - startIndex > cue.endIndex - cue.startIndex,
        ),
    )
    .map(cue => [
      cue.aisleId,
      WEIGHTS.cue[cue.strength] *
        (cue.endIndex === tokens.length ? WEIGHTS.factor.last : 1) *
        getComplementFactor(tokens, cue),
    ]);
}

/** Returns the aisle with the most votes from the phrases, the cues and the head noun of `tokens`. */
function selectAisleId(tokens: Token[]): AisleId {
  const spans = findSpans(tokens);
  const {
    types: [type],
    head,
  } = classifyText(tokens);
  if (tokens.some(({stem}) => stem === 'frozen') && (!type || isFood(type))) {
    return 'frozen';
  }
  if (
    type &&
    spans[0]?.startIndex === 0 &&
    spans[0].endIndex === tokens.length
  ) {
    return type.aisleId;
  }
  const votes = [
    ...getPhraseVotes(tokens, spans),
    ...getCueVotes(tokens, spans),
  ];
  const scores = new Map<AisleId, number>(
    type && [
      [
        getTypeAisleId(type, tokens),
        WEIGHTS.head[getRole(type, head?.span.phrase.isWeak)],
      ],
    ],
  );
  votes.forEach(([aisleId, weight]) =>
    scores.set(aisleId, (scores.get(aisleId) ?? 0) + weight),
  );
  return maxBy([...scores], ([, score]) => score)?.[0] ?? OTHER_AISLE.id;
}

/** Corrects only the last phrase of a short text. An unknown word in front of it is more often an adjective than a typo. */
function correctProductName(tokens: Token[]): Token[] {
  if (
    tokens.filter(token => !token.isDescriptor).length >
    MAX_CORRECTED_WORD_COUNT
  ) {
    return tokens;
  }
  const cueStems = findCueSpans(tokens).flatMap(({startIndex, endIndex}) =>
    getStems(tokens.slice(startIndex, endIndex)),
  );
  const correctedTokens = correctSpelling(tokens, stem =>
    cueStems.includes(stem),
  );
  const lastSpan = findSpans(correctedTokens).pop();
  const startIndex =
    lastSpan && !lastSpan.phrase.isWeak ? lastSpan.startIndex : 0;
  return [...tokens.slice(0, startIndex), ...correctedTokens.slice(startIndex)];
}

const findAisleId = memoizeByKey(text =>
  selectAisleId(
    correctProductName(
      tokenizeText(resolveItemAlias(text).replace(EXCLUSION_PATTERN, ' ')),
    ),
  ),
);

/** Returns the element of AISLES in which the item is shelved, or the "Other" aisle. */
export function findAisle(text: string): Aisle {
  const aisleId = findAisleId(text);
  return AISLES.find(aisle => aisle.id === aisleId) ?? OTHER_AISLE;
}
