import {normalizeText} from '../common';
import {decodeMarkup, LETTER_ENTITY_PATTERN, MARKUP_PATTERN} from './markup';

/** A run of Latin letters or of digits. `start` and `end` index the original text. */
export interface Token {
  /** In lower case, without accents. */
  word: string;
  /** The text between the previous token and this one, without markup. */
  separator: string;
  start: number;
  end: number;
  /** The word as written, if `word` is a guess at its spelling. */
  misspelling?: string;
}

/** Token indexes; `endIndex` is exclusive. */
export interface TokenSpan {
  startIndex: number;
  endIndex: number;
}

/** Includes the mathematical letters from U+1D400, with which retailers print allergens in bold. */
const LETTER_PATTERN =
  /[a-zA-Z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\ufb00-\ufb06][\u0300-\u036f]*\u00ad?|\ud835[\udc00-\udea3]/;
/** Captures a token. An entity that is not decoded is one, and so counts as an unknown word. */
const TOKEN_PATTERN = new RegExp(
  `${MARKUP_PATTERN.source}|((?:${LETTER_PATTERN.source}|${LETTER_ENTITY_PATTERN.source})+|[\\d\u2082]+|&#x?[\\da-f]+;)`,
  'gi',
);
/** Open Food Facts marks allergens with underscores, and labels mark organic ingredients with asterisks. */
const PHRASE_SEPARATOR_PATTERN =
  /^(_*\**[ \u00a0]?_*|_*[-'\u2010\u2011\u2019]_*)$/;

/** Returns the text after the last of `tokens`, without markup. */
export function getFinalSeparator(text: string, tokens: Token[]): string {
  return decodeMarkup(text.slice(tokens.at(-1)?.end ?? 0));
}

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (const {1: writtenWord, index: start} of text.matchAll(TOKEN_PATTERN)) {
    if (writtenWord) {
      tokens.push({
        word: normalizeText(decodeMarkup(writtenWord))
          .replace(/œ/g, 'oe')
          .replace(/\u00ad/g, ''),
        separator: getFinalSeparator(text.slice(0, start), tokens),
        start,
        end: start + writtenWord.length,
      });
    }
  }
  return tokens;
}

/** Returns whether `token` continues the previous word's phrase, with no punctuation or line break. */
export function continuesPhrase(token: Token | undefined): boolean {
  return token !== undefined && PHRASE_SEPARATOR_PATTERN.test(token.separator);
}

/** Returns whether a sentence ends before `tokens[index]`. A decimal point ends none. */
export function isSentenceBoundary(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (!token || index === 0) {
    return true;
  }
  return (
    /[.!]/.test(token.separator) && !/^\.\d/.test(token.separator + token.word)
  );
}

/** Returns the punctuation before `token`, which excludes a decimal separator. */
export function getPunctuation({separator, word}: Token): string {
  return /^[.,]\d/.test(separator + word) ? '' : separator;
}
