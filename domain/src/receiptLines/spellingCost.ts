/*
 * Every cost in this module approximates a negative log-likelihood, so costs add up.
 * A spelling cost is 0 for the word itself, 1 for "ygrt" as "yogurt" and 5 for "grafe" as "grape".
 */
import {memoizeByKey} from '../groceries/collections';

export const SPLIT_COST = 4.5;
export const JOIN_COST = 2.1;
const MISREAD_LETTER_COST = 5;
const WRONG_LETTER_COST = 7.5;
const MAX_OMISSION_COST = 7;
const SILENT_LETTER_COST = 0.2;
const VOWEL_COST = 0.5;
const SOFT_CONSONANT_COST = 1.5;
const CONSONANT_COST = 1.8;
/** Abbreviations drop vowels before consonants, so "beer" does not stand for "better". */
const KEPT_VOWEL_COST = 1.3;
const OMITTED_WORD_COST = 3;
/** Indexed by the letter count of an abbreviation. */
const SHORT_TEXT_COSTS = [Infinity, 2.6, 1.8, 0.6];
/** Letters that OCR confuses on thermal paper. */
const SIMILAR_LETTERS = new Set(
  'il it lt if ce ef fp pr od oq oc ou cg uv vw uw mn hm hn hw mw nw kx br bs du ju iv vy'
    .split(' ')
    .flatMap(pair => [pair, pair.charAt(1) + pair.charAt(0)]),
);

interface Search {
  letters: string;
  pattern: string;
  maxErrorCount: number;
  costsByEndIndex: Map<number, number>;
}

function isVowel(letter: string | undefined): boolean {
  return letter !== undefined && 'aeiouy'.includes(letter);
}

/** Spells `text` as stems are spelled. */
export function normalizeLetters(text: string): string {
  return text.replace(/y/g, 'i');
}

export function countLetters(text: string): number {
  return text.replace(/ /g, '').length;
}

/** Returns the cost of `text` as a word outside the vocabulary, which is higher if it cannot be pronounced. */
export const calculateUnknownCost = memoizeByKey((text): number => {
  const clusterCount = text.match(/[^aeiouy ](?=[^aeiouy ]{2})/g)?.length ?? 0;
  // Few words are this long, so a longer token is several.
  const excessLength = text.includes(' ') ? 0 : Math.max(0, text.length - 8);
  return 5 + 1.7 * text.length + 0.8 * clusterCount + 1.2 * excessLength;
});

/** Adds the cost of an abbreviation being as short as `letterCount`. */
export function addShortTextCost(cost: number, letterCount: number): number {
  return cost > 0 ? cost + (SHORT_TEXT_COSTS[letterCount] ?? 0) : 0;
}

/** Returns `text` with each letter but the first replaced by a similar one. */
export function listMisreadings(text: string): string[] {
  return [...SIMILAR_LETTERS].flatMap(pair => {
    const index = text.indexOf(pair.charAt(0), 1);
    return index < 0
      ? []
      : text.slice(0, index) + pair.charAt(1) + text.slice(index + 1);
  });
}

function getOmissionCost(
  pattern: string,
  index: number,
  isNextToVowel: boolean,
): number {
  const letter = pattern.charAt(index);
  const nextLetter = pattern[index + 1] ?? ' ';
  if (
    letter === pattern[index - 1] ||
    (letter === 'c' && nextLetter === 'k') ||
    (letter === 's' && nextLetter === ' ')
  ) {
    return SILENT_LETTER_COST;
  }
  if (isVowel(letter)) {
    return VOWEL_COST;
  }
  return (
    ('hlnr'.includes(letter) ? SOFT_CONSONANT_COST : CONSONANT_COST) +
    (isNextToVowel ? KEPT_VOWEL_COST : 0)
  );
}

function getTruncationCost(
  pattern: string,
  startIndex: number,
  endIndex: number,
): number {
  const lostCount = endIndex - startIndex;
  const cost = lostCount > 0 ? 1.2 + 0.15 * Math.min(lostCount, 7) : 0;
  return lostCount === 1
    ? Math.min(cost, getOmissionCost(pattern, startIndex, false))
    : cost;
}

function recordEnd(search: Search, endIndex: number, cost: number): void {
  if (cost < (search.costsByEndIndex.get(endIndex) ?? Infinity)) {
    search.costsByEndIndex.set(endIndex, cost);
  }
}

/** Records that the abbreviation can end at `textIndex`, or after an ending that stems lack. */
function recordEnds(
  search: Search,
  textIndex: number,
  isComplete: boolean,
  cost: number,
): void {
  const {letters, pattern} = search;
  recordEnd(search, textIndex, cost);
  const hasFinalE =
    isComplete && letters[textIndex] === 'e' && /[iohsx]$/.test(pattern);
  const endIndex = textIndex + Number(hasFinalE);
  if (hasFinalE) {
    recordEnd(search, endIndex, cost);
  }
  if (letters[endIndex] === 's') {
    recordEnd(search, endIndex + 1, cost + (isComplete ? 0 : 1));
  }
}

/** Reads the letter at `textIndex` as the one at `patternIndex`, if it can be. */
function alignLetter(
  search: Search,
  textIndex: number,
  patternIndex: number,
  cost: number,
  errorCount: number,
): void {
  const letter = search.letters.charAt(textIndex);
  const expectedLetter = search.pattern.charAt(patternIndex);
  if (letter === expectedLetter) {
    alignRest(search, textIndex + 1, patternIndex + 1, cost, errorCount);
  } else if (errorCount < search.maxErrorCount && letter >= 'a') {
    const errorCost = SIMILAR_LETTERS.has(letter + expectedLetter)
      ? MISREAD_LETTER_COST
      : WRONG_LETTER_COST;
    alignRest(
      search,
      textIndex + 1,
      patternIndex + 1,
      cost + errorCost,
      errorCount + 1,
    );
    // A stray letter.
    if (patternIndex > 0 && search.letters[textIndex + 1] === expectedLetter) {
      alignRest(
        search,
        textIndex + 2,
        patternIndex + 1,
        cost + WRONG_LETTER_COST,
        errorCount + 1,
      );
    }
  }
}

function alignRest(
  search: Search,
  textIndex: number,
  patternIndex: number,
  cost: number,
  errorCount: number,
): void {
  const {letters, pattern} = search;
  const maxCost =
    MAX_OMISSION_COST +
    (MISREAD_LETTER_COST - 1) * errorCount +
    patternIndex / 8;
  if (cost > maxCost) {
    return;
  }
  const spaceIndex = pattern.indexOf(' ', patternIndex);
  const wordEndIndex = spaceIndex < 0 ? pattern.length : spaceIndex;
  const truncatedCost =
    cost + getTruncationCost(pattern, patternIndex, wordEndIndex);
  const isAtEnd = textIndex === letters.length;
  recordEnds(
    search,
    textIndex,
    patternIndex === pattern.length,
    truncatedCost +
      (spaceIndex < 0 ? 0 : OMITTED_WORD_COST / (isAtEnd ? 2 : 1)),
  );
  if (isAtEnd) {
    return;
  }
  const isSplit = letters[textIndex] === ' ';
  const nextIndex = textIndex + Number(isSplit);
  const lastIndex =
    errorCount < search.maxErrorCount
      ? wordEndIndex - 1
      : pattern.lastIndexOf(letters.charAt(nextIndex), wordEndIndex - 1);
  const isNextToVowel =
    lastIndex > patternIndex &&
    ((patternIndex > 1 && isVowel(letters[textIndex - 1])) ||
      (isVowel(letters[nextIndex]) && (letters[nextIndex + 1] ?? ' ') !== ' '));
  let omittedCost = 0;
  for (let index = patternIndex; index <= lastIndex; index++) {
    if (index > patternIndex) {
      omittedCost += getOmissionCost(pattern, index - 1, isNextToVowel);
    }
    // OCR reads a faded letter as a space.
    const stepCost = isSplit
      ? SPLIT_COST + (index > patternIndex + 1 ? omittedCost : 0)
      : omittedCost;
    if (cost + stepCost > maxCost) {
      break;
    }
    alignLetter(search, nextIndex, index, cost + stepCost, errorCount);
  }
  if (spaceIndex >= 0) {
    alignLetter(search, nextIndex, spaceIndex + 1, truncatedCost, errorCount);
  }
}

/**
 * Reads `letters` from `startIndex` as an abbreviation of the words of `pattern`, with at most
 * `maxErrorCount` wrong or stray letters. Returns the spelling cost for each index at which it can end.
 */
export function alignPattern(
  letters: string,
  startIndex: number,
  pattern: string,
  maxErrorCount: number,
): Map<number, number> {
  const search = {
    letters,
    pattern,
    maxErrorCount,
    costsByEndIndex: new Map<number, number>(),
  };
  alignLetter(search, startIndex, 0, 0, 0);
  return search.costsByEndIndex;
}

/** Returns how many letters of an expected `pattern` OCR may have misread before another word is likelier. */
export function getMaxErrorCount(pattern: string): number {
  return Number(pattern.length > 2) + Number(pattern.length > 5);
}
