import {normalizeSearchText} from '../common';
import {createLazyGetter, memoizeByKey} from './collections';
import {stemWord} from './stemWord';
import lexicon from './taxonomy/lexicon.json';
import {getWordClasses} from './taxonomy/wordClasses';

export interface Token {
  word: string;
  stem: string;
  isPlural: boolean;
  isNumber: boolean;
  /** True for a number, unit, package, cut or sales word: one that never changes the product type. */
  isDescriptor: boolean;
}

// Non-Latin letters are word characters; punctuation, symbols and emoji are not.
const WORD_PATTERN =
  /\d+(?:[.,/]\d+)*%?|[a-z\u00df-\u1fff\u3040-\ud7ff]+|[&+,;:/()]/g;
/** A dash between spaces, or a percentage such as "two percent". */
const SPACED_SYNTAX_PATTERN = /\s[-–—|]\s|\b(\d+|one|two)\s*(?:percent\b|%)/g;
const getSpellings = createLazyGetter(
  () => new Map(Object.entries(lexicon.spellings)),
);
const getNumberWords = createLazyGetter(
  () => new Map(Object.entries(lexicon.numberWords)),
);

export function parseNumberWord(word: string): number | undefined {
  return getNumberWords().get(word);
}

export function createToken(
  word: string,
  stem: string = stemWord(word),
): Token {
  const isNumber = /^\d/.test(word);
  return {
    word,
    stem,
    isPlural: /[^su]s$/.test(word),
    isNumber,
    isDescriptor: isNumber || getWordClasses().descriptors.has(stem),
  };
}

function tokenizeWord(word: string): Token[] {
  const spelling = parseNumberWord(word) ?? getSpellings().get(word);
  return spelling === undefined
    ? [createToken(word)]
    : String(spelling)
        .split(' ')
        .map(part => createToken(part));
}

/** Tokenizes text that has no spaces. Titles repeat few such chunks, so each is normalized once. */
const tokenizeChunk = memoizeByKey((chunk): Token[] => {
  if (/^[a-z]+$/.test(chunk)) {
    return tokenizeWord(chunk);
  }
  // Trademark signs are removed first because NFKD expands them to letters.
  const words = normalizeSearchText(chunk.replace(/[™℠]/g, ' '))
    .replace(/\bw\//g, 'with ')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .match(WORD_PATTERN);
  return words?.flatMap(tokenizeWord) ?? [];
});

/** Splits `text` into words and numbers. Clause punctuation becomes "," and a slash "or". */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  text
    .toLowerCase()
    .replace(SPACED_SYNTAX_PATTERN, (_match, amount?: string) =>
      amount ? `${parseNumberWord(amount) ?? amount}%` : ',',
    )
    .split(' ')
    .forEach(chunk => tokens.push(...tokenizeChunk(chunk)));
  return tokens;
}

export function getStems(tokens: readonly Token[]): string[] {
  return tokens.map(token => token.stem);
}

/** Joins stems without a separator, so that "ice cream" and "icecream" share a key. */
export function getPhraseKey(tokens: readonly Token[]): string {
  return getStems(tokens).join('');
}
