import {normalizeSearchText} from '../common';

/** Bounds the work per line. */
const MAX_TOKEN_COUNT = 30;
const MAX_TEXT_LENGTH = 300;
/** The size of a cache of large values that only the readings of one line share. */
export const LINE_CACHE_SIZE = 50;
const CONNECTORS = ['and', 'n', 'the'];
const LETTERS_BY_DIGIT: Record<string, string> = {
  0: 'o',
  1: 'i',
  5: 's',
  8: 'b',
};
/** A digit that OCR read for a letter: "CR1SPS", "0RANGE". */
const MISREAD_DIGIT_PATTERN =
  /[a-z][0158](?=[a-z])|\b[058](?=[a-z]{3})|[a-z]{2}0(?![\d.%])/g;

/** Returns the key under which descriptions and aliases are compared. OCR loses spaces, so the key has none. */
export function getAliasKey(description: string): string {
  return normalizeSearchText(description).replace(/[^a-z\d]/g, '');
}

export function normalizeProductText(text: string): string {
  // Trademark signs are removed first because NFKD expands them to letters.
  return normalizeSearchText(
    text.slice(0, MAX_TEXT_LENGTH).replace(/[™℠®]/g, ''),
  );
}

/** Splits normalized text into words, numbers and commas, without connectors. */
export function splitTokens(text: string): string[] {
  const tokens = text
    .replace(/\bw\/(?![a-z]\b)/g, ' with ')
    .replace(/\b[a-z]&[a-z]/g, '$& ')
    .replace(/\b0(?=[/\\][a-z]\b)/g, 'o')
    .replace(/\b([a-z])[-/\\]([a-z])\b/g, '$1$2')
    .replace(/\bh2[o0]\b/g, 'water')
    .replace(/vv/g, 'w')
    .replace(/(\d) ?(?:pct|percent|%)/g, '$1%')
    // Some registers cannot print a percent sign.
    .replace(/\b([12])(?: pc)?(?= mi?lk\b)/g, '$1%')
    .replace(/\bmi?lk [12]$/, '$&%')
    .replace(MISREAD_DIGIT_PATTERN, match =>
      match.replace(/\d/, digit => LETTERS_BY_DIGIT[digit]!),
    )
    .match(/[a-z]{1,30}|\d+(?:\.\d+)?%?|,(?= +[a-z])/g);
  return (tokens ?? [])
    .filter(
      (token, index) =>
        !CONNECTORS.includes(token) || (index === 0 && token === 'n'),
    )
    .slice(0, MAX_TOKEN_COUNT);
}

export interface TextRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Returns the space-separated tokens of `text` with their positions. */
export function listTokens(text: string): (TextRange & {token: string})[] {
  let endIndex = -1;
  return (text === '' ? [] : text.split(' ')).map(token => {
    const startIndex = endIndex + 1;
    endIndex = startIndex + token.length;
    return {token, startIndex, endIndex};
  });
}

export function isPlural(token: string): boolean {
  return /[^su]s$/.test(token);
}

/** True for a number or a comma. */
export function isNumeric(token: string): boolean {
  return token.charAt(0) <= '9';
}
