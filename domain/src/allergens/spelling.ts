import {uniqBy} from 'es-toolkit/array/uniqBy';
import {once} from 'es-toolkit/function/once';
import {distance} from 'fastest-levenshtein';
import {getLexicon, isKnownWord} from './lexicon';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
export const MIN_WORD_LENGTH = 3;
export const MAX_WORD_LENGTH = 30;
/**
 * The length from which a misspelling is corrected, by what it is corrected to. A shorter word is
 * one edit from too many others, and a wrong harmless correction would permit `none_listed`.
 */
const MIN_CORRECTION_LENGTHS = {staple: 5, allergen: 6, other: 7};
const MIN_SPLIT_LENGTH = 8;
const SHORT_PARTS = ['and', 'fat', 'gum', 'non', 'oil', 'red', 'sea'];
/** A particle without its space, or with an apostrophe that OCR dropped or read as a letter. */
const PARTICLE_PATTERNS = [
  /^(.{4,})(de)$/,
  /^(de|en|of|et)(.{3,})/,
  /^(d)[lit]?([aeiouh].{2,})/,
];
/** What OCR prints, and the letter that it stands for. */
const OCR_CONFUSIONS: [printed: RegExp, letter: string][] = [
  [/rn/g, 'm'],
  [/vv/g, 'w'],
  [/[1l]/g, 'i'],
  [/0/g, 'o'],
  [/3/g, 'e'],
  [/4/g, 'a'],
  [/5/g, 's'],
  [/[69q]/g, 'g'],
  [/7/g, 't'],
  [/8/g, 'b'],
];

function foldOcrConfusions(word: string): string {
  return OCR_CONFUSIONS.reduce(
    (text, [printed, letter]) => text.replace(printed, letter),
    word,
  );
}

const getWordsByShape = once(() => {
  const {stapleWords, allergenNames} = getLexicon();
  return new Map(
    [...stapleWords, ...allergenNames].map(word => [
      foldOcrConfusions(word),
      word,
    ]),
  );
});

const getAbbreviations = once(
  () =>
    new Set(
      Array.from(getLexicon().allergenNames, name =>
        name.replace(/\B[aeiou]/g, ''),
      ),
    ),
);

/** Returns the allergen or staple that OCR can print as `word`, such as "milk" for "m1lk". */
export function findLookalike(word: string): string | undefined {
  const isMostlyLetters = word.replace(/\d/g, '').length * 2 > word.length;
  return word.length >= MIN_WORD_LENGTH && isMostlyLetters
    ? getWordsByShape().get(foldOcrConfusions(word))
    : undefined;
}

/** Returns the staple of four letters that has the inner letters of `word` swapped, such as "salt" for "slat". */
function findTransposedStaple(word: string): string | undefined {
  const candidate = word.replace(/^(.)(.)(.)(.)$/, '$1$3$2$4');
  return getLexicon().stapleWords.has(candidate) ? candidate : undefined;
}

/** Returns the known words that one insertion, deletion, substitution or transposition gives. */
export function listNeighbors(word: string): string[] {
  const {knownWords} = getLexicon();
  const edits: string[] = [];
  for (
    let index = 0;
    index <= Math.min(word.length, MAX_WORD_LENGTH);
    index++
  ) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    const rest = tail.slice(1);
    edits.push(
      head + rest,
      head + rest.charAt(0) + tail.charAt(0) + rest.slice(1),
    );
    for (const letter of ALPHABET) {
      edits.push(head + letter + tail, head + letter + rest);
    }
  }
  return edits.filter(edit => edit !== word && knownWords.has(edit));
}

/** Returns whether `word` is an allergen's name without its vowels, or within `maxEditCount` edits of one. */
export function resemblesAllergen(word: string, maxEditCount: number): boolean {
  return (
    (word.length >= MIN_WORD_LENGTH && getAbbreviations().has(word)) ||
    (word.length > MIN_WORD_LENGTH &&
      Array.from(getLexicon().allergenNames).some(
        name =>
          Math.abs(name.length - word.length) <= maxEditCount &&
          distance(word, name) <= maxEditCount,
      ))
  );
}

/** Excludes most short words and rare allergen keywords, which occur inside unrelated words. */
function isSeparablePart(part: string): boolean {
  const {allergenNames, allergenWords} = getLexicon();
  return (
    isKnownWord(part) &&
    (part.replace(/s$/, '').length > MIN_WORD_LENGTH ||
      allergenNames.has(part) ||
      SHORT_PARTS.includes(part)) &&
    allergenWords.has(part) === allergenNames.has(part)
  );
}

/**
 * Returns the two words that `word` joins. One must be an allergen or a staple, because other
 * known words also form the names of unknown foods, such as "yellowtail" and "hardtack".
 */
function splitJoinedWords(word: string): string[] | undefined {
  const {allergenNames, stapleWords} = getLexicon();
  const isFrequent = (part: string): boolean =>
    allergenNames.has(part) || stapleWords.has(part);
  const lastIndex =
    word.length >= MIN_SPLIT_LENGTH ? word.length - MIN_WORD_LENGTH : 0;
  for (let index = MIN_WORD_LENGTH; index <= lastIndex; index++) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every(isSeparablePart) && parts.some(isFrequent)) {
      return parts;
    }
  }
  return PARTICLE_PATTERNS.map(pattern => pattern.exec(word)?.slice(1)).find(
    parts => parts?.some(isFrequent),
  );
}

/** Returns the known words that the unknown `word` stands for, preferring every allergen that it resembles. */
export function findCorrection(word: string): string[] | undefined {
  const {allergenNames, allergenWords, stapleWords} = getLexicon();
  const lookalike = findLookalike(word) ?? findTransposedStaple(word);
  if (lookalike) {
    return [lookalike];
  }
  if (
    word.length < MIN_CORRECTION_LENGTHS.staple ||
    word.length > MAX_WORD_LENGTH
  ) {
    return undefined;
  }
  const neighbors = listNeighbors(word);
  if (neighbors.some(neighbor => allergenWords.has(neighbor))) {
    const names = neighbors.filter(
      neighbor =>
        allergenNames.has(neighbor) &&
        neighbor.length >= MIN_CORRECTION_LENGTHS.allergen,
    );
    // An ambiguous word stays unknown, which prevents `none_listed` without a false warning.
    return names.length > 0 &&
      neighbors.every(
        neighbor =>
          allergenWords.has(neighbor) || neighbor.length < word.length,
      )
      ? uniqBy(names, name => name.replace(/s$/, ''))
      : undefined;
  }
  const correction = neighbors.find(
    neighbor =>
      stapleWords.has(neighbor) ||
      foldOcrConfusions(neighbor) === foldOcrConfusions(word) ||
      word.length >= MIN_CORRECTION_LENGTHS.other,
  );
  return correction && !resemblesAllergen(word, 2)
    ? [correction]
    : splitJoinedWords(word);
}
