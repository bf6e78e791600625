import {maxBy} from 'es-toolkit/array/maxBy';
import {findCueSpans, getModifierKeys} from './aisleCues';
import {
  findPatterns,
  isFoodModifier,
  isFruit,
  PATTERN_AISLE_IDS,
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
  head: {product: 6, ingredient: 6, flavor: 3, weak: 2.1},
  cue: {decisive: 100, strong: 10, medium: 5, weak: 2},
  factor: {
    multiWord: 1.4,
    complement: 0.3,
    nonFood: 1.1,
    repeated: 0.6,
    multiWordCue: 1.5,
    afterWith: 0.6,
    foodModifier: 0.2,
    modifier: 0.3,
    last: 1.4,
    lastCue: 1.8,
    leadingBrand: 1.4,
    coordinated: 0.7,
  },
  /** For a combination of phrases that no single phrase names. */
  pattern: {
    meal: 16,
    babyFood: 17,
    babyCare: 200,
    drink: 9,
    flavoredLiquid: 10,
  },
};
/** A longer text is a copied product name, whose unknown words are brands and not typos. */
const MAX_CORRECTED_WORD_COUNT = 3;
const NEGATIONS = ['no', 'non', 'zero', 'artificial', 'added'];
const PACKAGE_UNIT_PATTERN =
  /^(oz|ounce|fl|fluid|lb|pound|ct|count|pk|pack|ml|l|liter|gal|gallon|qt|pint|each)$/;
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

/** True if the text ends after the span, or goes on with the package's size. */
function endsName(tokens: Token[], {endIndex}: TokenSpan): boolean {
  const sizeIndex = tokens.findIndex(
    ({isNumber}, index) =>
      isNumber &&
      index > 1 &&
      PACKAGE_UNIT_PATTERN.test(tokens[index + 1]?.stem ?? ''),
  );
  return sizeIndex < 0
    ? endIndex === tokens.length
    : endIndex === sizeIndex - (tokens[sizeIndex - 1]!.word === ',' ? 1 : 0);
}

/** Discounts "honey" in "honey flavored", "no honey", "oats and honey" and "with raw honey". */
function getComplementFactor(
  tokens: Token[],
  {startIndex, endIndex}: TokenSpan,
): number {
  const {prepositions, flavorMarkers} = getWordClasses();
  const previousStem = tokens[startIndex - 1]?.stem ?? '';
  const nextStem = tokens[endIndex]?.stem ?? '';
  if (
    prepositions.has(previousStem) ||
    NEGATIONS.includes(previousStem) ||
    flavorMarkers.has(nextStem)
  ) {
    return WEIGHTS.factor.complement;
  }
  if (previousStem === 'and' || nextStem === 'and') {
    return WEIGHTS.factor.coordinated;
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
  if (isFoodModifier(span, spans)) {
    return WEIGHTS.factor.foodModifier;
  }
  return getModifierKeys().has(span.phrase.key) ? WEIGHTS.factor.modifier : 1;
}

function getPhraseVotes(
  tokens: Token[],
  spans: PhraseSpan[],
  cues: CueSpan[],
): AisleVote[] {
  const {multiWord, last, leadingBrand, nonFood, repeated} = WEIGHTS.factor;
  const votedAisleIds = new Set<AisleId>();
  return [...spans].reverse().flatMap((span): AisleVote[] => {
    const {type, kind, isWeak, isMultiWord} = span.phrase;
    if (!type) {
      return [];
    }
    const aisleId = getTypeAisleId(type, tokens);
    const brandRole = isWeak ? 'weakBrand' : 'brand';
    const weight =
      WEIGHTS.phrase[kind === 'brand' ? brandRole : getRole(type, isWeak)] *
      (isMultiWord ? multiWord : 1) *
      (endsName(tokens, span) ? last : 1) *
      (kind === 'brand' && span.startIndex === 0 ? leadingBrand : 1) *
      getComplementFactor(tokens, span) *
      getContextFactor(span, spans, cues) *
      (isFood(type) ? 1 : nonFood) *
      (votedAisleIds.has(aisleId) ? repeated : 1);
    votedAisleIds.add(aisleId);
    return [[aisleId, weight]];
  });
}

/** Returns the product type that only descriptors accompany, as in "large organic meatballs". */
function findPlainSpan(
  tokens: Token[],
  spans: PhraseSpan[],
): PhraseSpan | undefined {
  const {dietary} = getWordClasses();
  return spans.find(
    ({phrase, startIndex, endIndex}) =>
      phrase.kind === 'type' &&
      !phrase.isWeak &&
      tokens.every(
        ({isDescriptor, stem}, index) =>
          (index >= startIndex && index < endIndex) ||
          isDescriptor ||
          dietary.has(stem),
      ),
  );
}

/**
 * Omits a cue that another aisle's phrase or cue contains or continues: "dog" in "hot dog buns",
 * and "organic milk" in "organic milk chocolate".
 */
function selectCues(tokens: Token[], spans: PhraseSpan[]): CueSpan[] {
  const plainSpan = findPlainSpan(tokens, spans);
  return findCueSpans(tokens).filter((cue, _index, cues) => {
    if (plainSpan && containsSpan(plainSpan, cue)) {
      return false;
    }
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
      (endsName(tokens, cue) ? WEIGHTS.factor.lastCue : 1) *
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
    ...findPatterns(tokens, spans).map((pattern): AisleVote => [
      PATTERN_AISLE_IDS[pattern],
      WEIGHTS.pattern[pattern],
    ]),
  ];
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
