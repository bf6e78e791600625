import {uniqBy} from 'es-toolkit/array/uniqBy';
import {getLexicon, isKnownWord} from './lexicon';
import type {Token} from './tokenize';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MAX_WORD_LENGTH = 30;
/** Bounds the work on text in another language. */
const MAX_CORRECTION_COUNT = 40;
/** A shorter word is one edit from too many unrelated words. */
const MIN_ALLERGEN_CORRECTION_LENGTH = 6;
/** Higher, because a wrong correction to a harmless word would permit `none_listed`. */
const MIN_CORRECTION_LENGTH = 7;
const MIN_SPLIT_LENGTH = 8;
const MIN_PART_LENGTH = 3;
const SHORT_PARTS = ['and', 'fat', 'gum', 'non', 'oil', 'red', 'sea'];

/** A hyphen at a line end, also after the line break has become a space. */
const HYPHENATION_PATTERN = /^_*[-\u00ac\u2010\u2011]\s+_*$/;
const WORD_GAP_PATTERN = /^(\.|[-\s_'\u2010\u2011\u200b-\u200d\u2060]*)$/;
/** What OCR prints, and the letter that it stands for. */
const OCR_CONFUSIONS: [printed: RegExp, letter: string][] = [
  [/rn/g, 'm'],
  [/vv/g, 'w'],
  [/[1l]/g, 'i'],
  [/0/g, 'o'],
  [/3/g, 'e'],
  [/4/g, 'a'],
  [/5/g, 's'],
  [/[69]/g, 'g'],
  [/7/g, 't'],
  [/8/g, 'b'],
];

function foldOcrConfusions(word: string): string {
  return OCR_CONFUSIONS.reduce(
    (text, [printed, letter]) => text.replace(printed, letter),
    word,
  );
}

let allergenNamesByShape: Map<string, string> | undefined;

/** Returns the allergen word that OCR can print as `word`, such as "milk" for "m1lk". */
function findLookalike(word: string): string | undefined {
  allergenNamesByShape ??= new Map(
    Array.from(getLexicon().allergenNames, name => [
      foldOcrConfusions(name),
      name,
    ]),
  );
  const isMostlyLetters = word.replace(/\d/g, '').length * 2 > word.length;
  return word.length >= MIN_PART_LENGTH && isMostlyLetters
    ? allergenNamesByShape.get(foldOcrConfusions(word))
    : undefined;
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

/** Excludes most short words and rare allergen keywords, which occur inside unrelated words. */
function isSeparablePart(part: string): boolean {
  const {allergenNames, allergenWords} = getLexicon();
  return (
    isKnownWord(part) &&
    (part.replace(/s$/, '').length > MIN_PART_LENGTH ||
      allergenNames.has(part) ||
      SHORT_PARTS.includes(part)) &&
    allergenWords.has(part) === allergenNames.has(part)
  );
}

/** Returns the known words that the unknown `word` stands for, preferring every allergen that it resembles. */
function findCorrection(word: string): string[] | undefined {
  const {allergenNames, allergenWords} = getLexicon();
  const lookalike = findLookalike(word);
  if (lookalike) {
    return [lookalike];
  }
  if (
    word.length < MIN_ALLERGEN_CORRECTION_LENGTH - 1 ||
    word.length > MAX_WORD_LENGTH
  ) {
    return undefined;
  }
  const neighbors = listNeighbors(word);
  if (neighbors.some(neighbor => allergenWords.has(neighbor))) {
    const names = neighbors.filter(
      neighbor =>
        allergenNames.has(neighbor) &&
        neighbor.length >= MIN_ALLERGEN_CORRECTION_LENGTH,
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
  if (neighbors[0] && word.length >= MIN_CORRECTION_LENGTH) {
    return [neighbors[0]];
  }
  const lastIndex =
    word.length >= MIN_SPLIT_LENGTH ? word.length - MIN_PART_LENGTH : 0;
  for (let index = MIN_PART_LENGTH; index <= lastIndex; index++) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every(isSeparablePart)) {
      return parts;
    }
  }
}

/** Returns the longest word that the fragments from `startIndex` form, and the index after them. */
function findJoinedWord(
  tokens: Token[],
  startIndex: number,
): {word: string; misspelling?: string; endIndex: number} | undefined {
  const {allergenNames, allergenWords, knownWords} = getLexicon();
  let joinedWord;
  let text = tokens[startIndex]!.word;
  let hasFragment = !isKnownWord(text);
  let isSpaced = false;
  for (let index = startIndex + 1; index < tokens.length; index++) {
    const {word, separator} = tokens[index]!;
    text += word;
    if (
      text.length > MAX_WORD_LENGTH ||
      (!WORD_GAP_PATTERN.test(separator) &&
        !HYPHENATION_PATTERN.test(separator))
    ) {
      break;
    }
    hasFragment ||= !isKnownWord(word) || HYPHENATION_PATTERN.test(separator);
    isSpaced ||= separator !== '';
    const isSpelledOut = text.length === index + 1 - startIndex;
    const endIndex = index + 1;
    // Known words can spell an allergen that none of them names, as in "w heat" and "p.nuts".
    const isAbbreviated = separator === '.' && text.length === word.length + 1;
    const isHiddenAllergen = isAbbreviated
      ? allergenWords.has(text)
      : allergenNames.has(text) &&
        !tokens
          .slice(startIndex, endIndex)
          .some(token => allergenWords.has(token.word));
    if (
      (hasFragment || isSpelledOut || isHiddenAllergen) &&
      text.length >= MIN_PART_LENGTH &&
      knownWords.has(text)
    ) {
      joinedWord = {word: text, endIndex};
    } else if (!isSpaced) {
      const lookalike = findLookalike(text);
      joinedWord = lookalike
        ? {word: lookalike, misspelling: text, endIndex}
        : joinedWord;
    }
  }
  return joinedWord;
}

/** Joins words that a hyphen, space or digit breaks, corrects misspellings and inserts missing spaces. */
export function repairTokens(tokens: Token[]): Token[] {
  const repairedTokens: Token[] = [];
  let correctionCount = 0;
  for (let index = 0; index < tokens.length;) {
    const token = tokens[index]!;
    const joinedWord = findJoinedWord(tokens, index);
    if (joinedWord) {
      const {endIndex, ...repair} = joinedWord;
      repairedTokens.push({
        ...token,
        ...repair,
        end: tokens[endIndex - 1]!.end,
      });
      index = endIndex;
      continue;
    }
    const words =
      isKnownWord(token.word) || ++correctionCount > MAX_CORRECTION_COUNT
        ? undefined
        : findCorrection(token.word);
    repairedTokens.push(
      ...(words?.map((word, wordIndex) => ({
        ...token,
        word,
        separator: wordIndex === 0 ? token.separator : '',
        misspelling: token.word,
      })) ?? [token]),
    );
    index++;
  }
  return repairedTokens;
}
