import {getTaxonomy, type Phrase} from './taxonomy/taxonomy';
import type {Token} from './tokens';

export const MAX_PHRASE_TOKEN_COUNT = 6;

export interface PhraseSpan {
  phrase: Phrase;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Returns the longest taxonomy phrase that ends just before `endIndex`. */
export function findSpanEndingAt(
  tokens: readonly Token[],
  endIndex: number,
): PhraseSpan | null {
  const {phrasesByKey} = getTaxonomy();
  const minIndex = Math.max(0, endIndex - MAX_PHRASE_TOKEN_COUNT);
  let span: PhraseSpan | null = null;
  let key = '';
  for (let startIndex = endIndex - 1; startIndex >= minIndex; startIndex--) {
    key = tokens[startIndex]?.stem + key;
    const phrase = phrasesByKey.get(key);
    if (phrase) {
      span = {phrase, startIndex, endIndex};
    }
  }
  return span;
}

/** Returns disjoint phrases in text order. The scan is right to left, as an English compound ends in its head noun. */
export function findSpans(tokens: readonly Token[]): PhraseSpan[] {
  const spans: PhraseSpan[] = [];
  let endIndex = tokens.length;
  while (endIndex > 0) {
    const span = findSpanEndingAt(tokens, endIndex);
    if (span) {
      spans.push(span);
    }
    endIndex = span ? span.startIndex : endIndex - 1;
  }
  return spans.reverse();
}
