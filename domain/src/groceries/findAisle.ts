import {maxBy} from 'es-toolkit/array/maxBy';
import {findCueSpans} from './aisleCues';
import {
  findRecipeKind,
  isFoodModifier,
  isFruit,
  RECIPE_AISLE_IDS,
} from './aisleContext';
import {classifyText} from './classifyText';
import type {Head} from './clauses';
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
type TokenSpan = Omit<PhraseSpan, 'phrase'>;
type CueSpan = ReturnType<typeof findCueSpans>[number];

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
    multiWordCue: 1.5,
    afterWith: 0.6,
    foodModifier: 0.4,
  },
  /** For a combination of phrases that no single phrase names. */
  recipe: {meal: 16, babyFood: 12, drink: 9},
};
/** A longer text is a copied product name, whose unknown words are brands and not typos. */
const MAX_CORRECTED_WORD_COUNT = 3;
const EXCLUSION_PATTERN = /(?:[ (,]not|\(no) (?!butter|from|[a-z]+ed )[^,)]*/gi;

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
  if (hasStem('dried') && isFruit(type)) {
    return 'snacks';
  }
  return hasStem('dried', 'ground', 'crushed') &&
    type.role === 'flavor' &&
    !isFruit(type)
    ? 'spices'
    : type.aisleId;
}

function containsSpan(outer: TokenSpan, inner: TokenSpan): boolean {
  return (
    outer.startIndex <= inner.startIndex && inner.endIndex <= outer.endIndex
  );
}

function getLength({startIndex, endIndex}: TokenSpan): number {
  return endIndex - startIndex;
}

/** Discounts "honey flavored" and both nouns of "with honey and almonds". */
function getComplementFactor(
  tokens: Token[],
  {startIndex, endIndex}: TokenSpan,
): number {
  const {prepositions, flavorMarkers} = getWordClasses();
  if (
    prepositions.has(tokens[startIndex - 1]?.stem ?? '') ||
    flavorMarkers.has(tokens[endIndex]?.stem ?? '')
  ) {
    return WEIGHTS.factor.complement;
  }
  const withIndex = tokens.findIndex(({word}) => word === 'with');
  return withIndex > 0 && withIndex < startIndex ? WEIGHTS.factor.afterWith : 1;
}

/** Returns 0 for a phrase inside another aisle's multi-word cue: "donut" in "donut peach". */
function getContextFactor(
  span: PhraseSpan,
  spans: PhraseSpan[],
  cues: CueSpan[],
): number {
  if (
    cues.some(
      cue =>
        getLength(cue) > 1 &&
        cue.strength !== 'weak' &&
        cue.aisleId !== span.phrase.type?.aisleId &&
        containsSpan(cue, span),
    )
  ) {
    return 0;
  }
  return isFoodModifier(span, spans) ? WEIGHTS.factor.foodModifier : 1;
}

function getPhraseVotes(
  tokens: Token[],
  spans: PhraseSpan[],
  cues: CueSpan[],
): AisleVote[] {
  const {multiWord, last, nonFood, repeated} = WEIGHTS.factor;
  const votedAisleIds = new Set<AisleId>();
  return [...spans].reverse().flatMap((span, index): AisleVote[] => {
    const {type, kind, isWeak, isMultiWord} = span.phrase;
    if (!type) {
      return [];
    }
    const aisleId = getTypeAisleId(type, tokens);
    const brandRole = isWeak ? 'weakBrand' : 'brand';
    const weight =
      WEIGHTS.phrase[kind === 'brand' ? brandRole : getRole(type, isWeak)] *
      (isMultiWord ? multiWord : 1) *
      (index === 0 ? last : 1) *
      getComplementFactor(tokens, span) *
      getContextFactor(span, spans, cues) *
      (isFood(type) ? 1 : nonFood) *
      (votedAisleIds.has(aisleId) ? repeated : 1);
    votedAisleIds.add(aisleId);
    return [[aisleId, weight]];
  });
}

/**
 * Omits a cue that another aisle's phrase or cue contains or continues: "dog" in "hot dog buns",
 * and "organic milk" in "organic milk chocolate".
 */
function selectCues(tokens: Token[], spans: PhraseSpan[]): CueSpan[] {
  return findCueSpans(tokens).filter((cue, _index, cues) => {
    const overridesCue = (span: TokenSpan, aisleId?: AisleId): boolean =>
      aisleId !== cue.aisleId &&
      span.startIndex < cue.endIndex &&
      (span.endIndex > cue.endIndex ||
        (span.endIndex === cue.endIndex && span.startIndex < cue.startIndex));
    return (
      !spans.some(
        span =>
          overridesCue(span, span.phrase.type?.aisleId) &&
          (cue.strength !== 'decisive' || containsSpan(span, cue)),
      ) &&
      !cues.some(
        span => overridesCue(span, span.aisleId) && containsSpan(span, cue),
      )
    );
  });
}

function getCueVotes(tokens: Token[], cues: CueSpan[]): AisleVote[] {
  return cues.map(cue => [
    cue.aisleId,
    WEIGHTS.cue[cue.strength] *
      (getLength(cue) > 1 ? WEIGHTS.factor.multiWordCue : 1) *
      (cue.endIndex === tokens.length ? WEIGHTS.factor.last : 1) *
      getComplementFactor(tokens, cue),
  ]);
}

/** Returns the span of `head` with indexes into `tokens` instead of its clause. */
function locateHead(tokens: Token[], {span, clause}: Head): PhraseSpan {
  const startIndex = tokens.lastIndexOf(clause.tokens[span.startIndex]!);
  return {...span, startIndex, endIndex: startIndex + getLength(span)};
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
  const cues = selectCues(tokens, spans);
  const votes = [
    ...getPhraseVotes(tokens, spans, cues),
    ...getCueVotes(tokens, cues),
  ];
  const recipeKind = findRecipeKind(spans);
  if (recipeKind) {
    votes.push([RECIPE_AISLE_IDS[recipeKind], WEIGHTS.recipe[recipeKind]]);
  }
  const scores = new Map<AisleId, number>(
    type && [
      [
        getTypeAisleId(type, tokens),
        WEIGHTS.head[getRole(type, head?.span.phrase.isWeak)] *
          (head ? getContextFactor(locateHead(tokens, head), spans, cues) : 1),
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
  // A word after a product's name is a variety, as in "salsa roja", unless it completes a longer name.
  if (
    !lastSpan?.phrase.isMultiWord &&
    findSpans(tokens).some(
      ({phrase: {type, isWeak}}) => type && getRole(type, isWeak) === 'product',
    )
  ) {
    return tokens;
  }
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
