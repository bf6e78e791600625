import {getLexicon, isKnownWord} from './lexicon';
import {
  findCorrection,
  findLookalike,
  MAX_WORD_LENGTH,
  MIN_WORD_LENGTH,
} from './spelling';
import type {Token} from './tokenize';

/** Bounds the work on text in another language. */
const MAX_CORRECTION_COUNT = 40;

/** A hyphen at a line end, also after the line break has become a space. */
const HYPHENATION_PATTERN = /^_*[-\u00ac\u2010\u2011]\s+_*$/;
const WORD_GAP_PATTERN = /^(\.|[-\s_'\u2010\u2011\u200b-\u200d\u2060]*)$/;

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
  let isPunctuated = false;
  for (let index = startIndex + 1; index < tokens.length; index++) {
    const {word, separator} = tokens[index]!;
    text += word;
    const isSpelledOut = text.length === index + 1 - startIndex;
    isPunctuated ||=
      !WORD_GAP_PATTERN.test(separator) && !HYPHENATION_PATTERN.test(separator);
    if (
      text.length > MAX_WORD_LENGTH ||
      (isPunctuated && !isSpelledOut && /[\s,;]/.test(separator))
    ) {
      break;
    }
    hasFragment ||= !isKnownWord(word) || HYPHENATION_PATTERN.test(separator);
    isSpaced ||= separator !== '';
    const endIndex = index + 1;
    // Known words can spell an allergen that none of them names, as in "w heat", "pea/nuts" and "p.nuts".
    const isAbbreviated = separator === '.' && text.length === word.length + 1;
    const isHiddenAllergen = isAbbreviated
      ? allergenWords.has(text)
      : allergenNames.has(text) &&
        !tokens
          .slice(startIndex, endIndex)
          .some(token => allergenWords.has(token.word));
    if (
      (isHiddenAllergen || (!isPunctuated && (hasFragment || isSpelledOut))) &&
      text.length >= MIN_WORD_LENGTH &&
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
