import {createSteppedGetter, mapInSteps} from '../common/steps';
import {memoizeByKey} from '../groceries/collections';
import {stemWord} from '../groceries/stemWord';
import {isNumeric, isPlural} from './lineText';
import {buildPatternIndex} from './patternIndex';
import {
  addShortTextCost,
  alignPattern,
  calculateUnknownCost,
  normalizeLetters,
} from './spellingCost';
import {getStemPrior, getVocabulary, RARE_STEM_PRIOR} from './vocabulary';

/** A stem that a word can stand for. */
export interface Expansion {
  stem: string;
  spellingCost: number;
  /** `spellingCost` plus the cost of the stem occurring at all. */
  cost: number;
  /** True if an offer's title has the stem. */
  isExpected: boolean;
}

export interface LineWord {
  text: string;
  /** Cheapest first. */
  expansions: Expansion[];
  /** The cost of the best expansion, or that of an unknown word if it is lower. */
  cost: number;
  /** The likely stems, best first; empty for an unknown word. */
  stems: string[];
  /** That of the first of `stems`; Infinity for an unknown word. */
  spellingCost: number;
  isExpected: boolean;
}

/** Readings whose costs differ by less are equally likely. */
export const LIKELY_MARGIN = 0.8;
/** Up to this spelling cost, a token is neither misread nor several words. */
export const MAX_CLEAR_COST = 1.6;
const MAX_EXPANSION_COUNT = 12;
const MIN_MISREAD_LENGTH = 4;
const NUMBER_COST = 5;
const INFLECTION_COST = 1.5;
const INFLECTIONS = ['d', 'ed', 'ing', 'i'];

export const getStemIndex = createSteppedGetter(function* () {
  const {allWords} = yield* getVocabulary.prepare();
  return yield* buildPatternIndex(
    yield* mapInSteps(allWords, pattern => ({pattern})),
  );
});

/** True for a word of the vocabulary, which a printer does not use as an abbreviation of another. */
export function isCompleteWord(text: string): boolean {
  const stem = stemWord(text);
  return (
    (text.length > 2 ||
      (text.length === 2 && getVocabulary().namesByLastStem.has(text))) &&
    getVocabulary().allWords.has(stem) &&
    (stem.length > 2 || text !== `${stem}s`)
  );
}

/** True for a complete word that names or describes many products. */
export function isCommonWord(text: string): boolean {
  return isCompleteWord(text) && getStemPrior(stemWord(text)) < RARE_STEM_PRIOR;
}

/** Returns the stems of which `text` is the spelling or a usual abbreviation. */
export const findListedStems = memoizeByKey((text): string[] => {
  const {stemsByAbbreviation, allWords} = getVocabulary();
  const singular = text.length > 3 ? text.replace(/s$/, '') : text;
  return [
    ...(stemsByAbbreviation.get(text) ??
      stemsByAbbreviation.get(singular) ??
      []),
    ...(isCompleteWord(text) || allWords.has(text) ? [stemWord(text)] : []),
  ];
});

/** True if a word ends in an "s" that its stem lacks: "CHPS" is plural, and "CHS" for cheese is not. */
export function isPluralWord({text, stems: [stem = '']}: LineWord): boolean {
  return isPlural(text) && text.split('s').length > stem.split('s').length;
}

/** Returns the longer stems of which the printer can have left only `text`. */
export const findCompletions = memoizeByKey((text): string[] => {
  const letters = normalizeLetters(text);
  return text.length < 3
    ? []
    : getStemIndex()(letters, 0)
        .map(({pattern}) => pattern)
        .filter(stem => stem.length > text.length && stem.startsWith(letters));
});

export function createExpansion(stem: string, spellingCost: number): Expansion {
  return {
    stem,
    spellingCost,
    cost: spellingCost + (isNumeric(stem) ? NUMBER_COST : getStemPrior(stem)),
    isExpected: false,
  };
}

export function createWord(text: string, candidates: Expansion[]): LineWord {
  const expansions = candidates
    .sort((left, right) => left.cost - right.cost)
    .slice(0, MAX_EXPANSION_COUNT);
  const unknownCost = calculateUnknownCost(text);
  const cost = Math.min(unknownCost, expansions[0]?.cost ?? Infinity);
  const likelyExpansions = expansions.filter(
    expansion => expansion.cost <= Math.min(unknownCost, cost + LIKELY_MARGIN),
  );
  return {
    text,
    expansions,
    cost,
    stems: likelyExpansions.map(({stem}) => stem),
    spellingCost: likelyExpansions[0]?.spellingCost ?? Infinity,
    isExpected: likelyExpansions.some(({isExpected}) => isExpected),
  };
}

function findExpansions(text: string, maxErrorCount: number): Expansion[] {
  const letters = normalizeLetters(text);
  return getStemIndex()(letters, maxErrorCount).flatMap(({pattern}) => {
    const cost =
      pattern.length > Math.max(2, text.length - 4)
        ? alignPattern(letters, 0, pattern, maxErrorCount).get(text.length)
        : undefined;
    return cost === undefined
      ? []
      : createExpansion(pattern, addShortTextCost(cost, text.length));
  });
}

/** Reads `text` as one correctly printed word. */
export const lookUpWord = memoizeByKey((text): LineWord => {
  if (isNumeric(text)) {
    return createWord(text, [createExpansion(text, 0)]);
  }
  const listedStems = findListedStems(text);
  // "CORN" is not cornbread, but "ROAST" can be "roasted".
  const otherExpansions = isCompleteWord(text)
    ? INFLECTIONS.map(ending => stemWord(text) + ending)
        .filter(stem => getVocabulary().allWords.has(stem))
        .map(stem => createExpansion(stem, INFLECTION_COST))
    : text.length > 1
      ? findExpansions(text, 0)
      : [];
  return createWord(text, [
    ...listedStems.map(stem => createExpansion(stem, 0)),
    ...otherExpansions.filter(({stem}) => !listedStems.includes(stem)),
  ]);
});

/** Reads `token` as one word, of which OCR may have misread a letter. */
export const lookUpToken = memoizeByKey((token): LineWord => {
  const word = lookUpWord(token);
  return word.spellingCost <= MAX_CLEAR_COST ||
    token.length < MIN_MISREAD_LENGTH + Math.sign(word.stems.length)
    ? word
    : createWord(token, findExpansions(token, 1));
});
