import {normalizeSearchText} from '../common';
import {createLazyGetter, memoizeByKey} from './collections';
import lexicon from './taxonomy/lexicon.json';

export interface Token {
  word: string;
  stem: string;
  isPlural: boolean;
}

// Non-Latin letters are word characters; punctuation, symbols and emoji are not.
const WORD_PATTERN =
  /\d+(?:[.,/]\d+)*%?|[a-z\u00df-\u1fff\u3040-\ud7ff]+|[&+,;:/()]/g;
const getSpellings = createLazyGetter(
  () => new Map(Object.entries(lexicon.spellings)),
);
const getNumberWords = createLazyGetter(
  () => new Map(Object.entries(lexicon.numberWords)),
);

export function parseNumberWord(word: string): number | undefined {
  return getNumberWords().get(word);
}

/** Maps the singular and the plural of a lower-case word to one value, which need not be a word. */
export function stemWord(word: string): string {
  if (word.length < 3) {
    return word;
  }
  return word
    .replace(/(lea|loa|hal)ves$/, '$1f')
    .replace(/knives$/, 'knife')
    .replace(/([^s])s$/, '$1')
    .replace(/(i|o|ch|sh|ss|x)e$/, '$1')
    .replace(/y/g, 'i');
}

const getWordTokens = memoizeByKey((typedWord): Token[] =>
  String(
    parseNumberWord(typedWord) ?? getSpellings().get(typedWord) ?? typedWord,
  )
    .replace(/(\d),(\d{3})/g, '$1$2')
    .split(' ')
    .map(word => ({
      word,
      stem: stemWord(word),
      isPlural: /[^su]s$/.test(word),
    })),
);

/** Splits `text` into words and numbers. Clause punctuation becomes "," and a slash "or". */
export function tokenizeText(text: string): Token[] {
  // Trademark signs are removed first because NFKD expands them to letters.
  const words = normalizeSearchText(text.replace(/[™℠]/g, ' '))
    .replace(/ [-–—|] /g, ',')
    .replace(/\bw\//g, 'with ')
    .replace(
      /\b(\d+|one|two) ?(?:percent\b|%)/g,
      (_match, amount: string) => `${parseNumberWord(amount) ?? amount}%`,
    )
    .match(WORD_PATTERN);
  const tokens: Token[] = [];
  for (const word of words ?? []) {
    tokens.push(...getWordTokens(word));
  }
  return tokens;
}

export function getStems(tokens: readonly Token[]): string[] {
  return tokens.map(token => token.stem);
}

/** Joins stems without a separator, so that "ice cream" and "icecream" share a key. */
export function getPhraseKey(tokens: readonly Token[]): string {
  return getStems(tokens).join('');
}

export function isNumber(token: Token): boolean {
  return /^\d/.test(token.stem);
}
