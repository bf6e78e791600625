import {distance} from 'fastest-levenshtein';
import {appendToIndex, createLazyGetter} from '../groceries/collections';
import {stemWord} from '../groceries/stemWord';

/*
 * A cost measures how unlikely it is that a receipt prints a text for a word:
 * 0 is the word itself, 0.5 is "ygrt" for "yogurt", and 2 is "sh" for "shampoo".
 */
export const MAX_COST = 2.4;
const VOWEL_COST = 0.15;
const SILENT_LETTER_COST = 0.05;
const SOFT_CONSONANT_COST = 0.5;
const CONSONANT_COST = 0.7;
/** Abbreviations drop vowels before consonants, so "beer" does not stand for "better". */
const KEPT_VOWEL_COST = 0.45;
/** The first part of a compound is cut to its initial: "tbrush". */
const COMPOUND_COST = 0.9;
const MISREAD_LETTER_COST = 0.7;
const TYPO_COST = 1.1;
const MIN_MISREAD_LENGTH = 4;
const MIN_TYPO_LENGTH = 6;
/** Indexed by the length of the text. Short texts fit many words. */
const SHORT_TEXT_COSTS = [Infinity, Infinity, 1.1, 0.5, 0.2];
/** Letters that OCR confuses on thermal paper. */
const SIMILAR_LETTERS = [
  'il',
  'it',
  'ce',
  'ef',
  'od',
  'oq',
  'oc',
  'cg',
  'uv',
  'vw',
  'uw',
  'mn',
  'hm',
  'hn',
  'kx',
  'br',
];

function getOmissionCost(
  word: string,
  index: number,
  hasVowel: boolean,
): number {
  const letter = word.charAt(index);
  if (
    letter === word[index - 1] ||
    (letter === 'c' && word[index + 1] === 'k')
  ) {
    return SILENT_LETTER_COST;
  }
  if ('aeiou'.includes(letter)) {
    return VOWEL_COST;
  }
  return (
    ('hlnr'.includes(letter) ? SOFT_CONSONANT_COST : CONSONANT_COST) +
    (hasVowel ? KEPT_VOWEL_COST : 0)
  );
}

function getTruncationCost(word: string, keptLength: number): number {
  const lostLength = word.length - keptLength;
  if (lostLength === 0) {
    return 0;
  }
  return Math.min(
    0.3 + 0.08 * Math.min(lostLength, 7),
    lostLength === 1 ? getOmissionCost(word, keptLength, false) : Infinity,
  );
}

function isSubsequence(text: string, word: string): boolean {
  let wordIndex = 0;
  for (let index = 1; index < text.length && wordIndex >= 0; index++) {
    wordIndex = word.indexOf(text.charAt(index), wordIndex + 1);
  }
  return wordIndex >= 0;
}

/** Returns the cost of omitting letters of `word`, other than its first, to get `text`. */
function calculateOmissionCost(
  text: string,
  word: string,
  hasVowel: boolean,
): number {
  function alignFrom(textIndex: number, wordIndex: number): number {
    if (textIndex === text.length) {
      return getTruncationCost(word, wordIndex);
    }
    const lastIndex = word.length - (text.length - textIndex);
    let bestCost = Infinity;
    let omittedCost = 0;
    for (
      let index = wordIndex;
      index <= lastIndex && omittedCost < Math.min(bestCost, MAX_COST);
      index++
    ) {
      // Of a run of equal letters, the first is the cheapest to keep.
      if (
        word[index] === text[textIndex] &&
        (index === wordIndex || word[index] !== word[index - 1])
      ) {
        bestCost = Math.min(
          bestCost,
          omittedCost + alignFrom(textIndex + 1, index + 1),
        );
      }
      omittedCost += getOmissionCost(word, index, hasVowel);
    }
    return bestCost;
  }
  return text[0] === word[0] && isSubsequence(text, word)
    ? alignFrom(1, 1)
    : Infinity;
}

/** Returns the cost of reading `text` as `word` with one wrong, extra or missing letter. */
function calculateMisreadingCost(
  text: string,
  word: string,
  printedLength: number,
): number {
  if (
    text.length < MIN_MISREAD_LENGTH ||
    Math.abs(text.length - word.length) > 1 ||
    distance(text, word) !== 1
  ) {
    return Infinity;
  }
  const index = [...text].findIndex((letter, i) => letter !== word[i]);
  const isSimilar =
    text.length === word.length &&
    SIMILAR_LETTERS.some(
      pair => pair.includes(text[index]!) && pair.includes(word[index]!),
    );
  if (isSimilar) {
    return MISREAD_LETTER_COST;
  }
  // A word with a letter appended is another word: "clover".
  return Math.max(text.length, printedLength - 1) >= MIN_TYPO_LENGTH &&
    !text.startsWith(word)
    ? TYPO_COST
    : Infinity;
}

export function getShortTextCost(letterCount: number): number {
  return SHORT_TEXT_COSTS[letterCount] ?? 0;
}

/** Creates a function that returns the cost of the letters that `text` lacks or misreads in a stem. */
export function createSpellingScorer(text: string): (stem: string) => number {
  const textStem = stemWord(text);
  // A final "s" is a plural in "chps" and a letter of the word in "chs".
  const letters = text.replace(/y/g, 'i');
  const hasVowel = /.[aeiou]./.test(text);
  return stem =>
    text === stem
      ? 0
      : Math.min(
          calculateOmissionCost(letters, stem, hasVowel),
          textStem === letters
            ? Infinity
            : calculateOmissionCost(textStem, stem, hasVowel) +
                (textStem.length < 3 ? SOFT_CONSONANT_COST : 0),
          calculateMisreadingCost(textStem, stem, text.length),
          textStem.length > 4 &&
            text[0] === stem[0] &&
            stem.endsWith(textStem.slice(1))
            ? COMPOUND_COST
            : Infinity,
        );
}

/** Returns each text of which `text` is a misreading by one similar or stray letter. */
function listCorrections(text: string): string[] {
  const mayHaveStrayLetter =
    text.length > MIN_MISREAD_LENGTH && !/.[aeiou]./.test(text);
  return [...text].flatMap((letter, index) => {
    const replacements = SIMILAR_LETTERS.filter(pair =>
      pair.includes(letter),
    ).map(pair => pair.replace(letter, ''));
    return index === 0
      ? []
      : replacements
          .concat(mayHaveStrayLetter ? [''] : [])
          .map(
            replacement =>
              text.slice(0, index) + replacement + text.slice(index + 1),
          );
  });
}

/** As `createSpellingScorer`, but an abbreviation may also be misread. It suits few, expected stems. */
export function createTolerantScorer(text: string): (stem: string) => number {
  const scoreSpelling = createSpellingScorer(text);
  const getCorrectedScorers = createLazyGetter(() =>
    listCorrections(text).map(createSpellingScorer),
  );
  return stem => {
    const cost = scoreSpelling(stem);
    return cost === Infinity &&
      text[0] === stem[0] &&
      text.length >= MIN_MISREAD_LENGTH &&
      text.length <= stem.length
      ? TYPO_COST + Math.min(...getCorrectedScorers().map(score => score(stem)))
      : cost;
  };
}

/** Indexes `values` by the two letters with which an abbreviation can start: a word's first and any later one. */
export function indexByLetterPairs<Value>(
  values: Iterable<Value>,
  getWords: (value: Value) => string[],
): Map<string, Value[]> {
  const index = new Map<string, Value[]>();
  for (const value of values) {
    for (const word of getWords(value)) {
      for (let letterIndex = 1; letterIndex < word.length; letterIndex++) {
        const pair = word.charAt(0) + word.charAt(letterIndex);
        const pairValues = index.get(pair);
        if (pairValues?.[pairValues.length - 1] !== value) {
          appendToIndex(index, pair, value);
        }
      }
    }
  }
  return index;
}
