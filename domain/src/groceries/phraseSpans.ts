import {createSteppedGetter, forEachInSteps} from '../common';
import {appendToIndex, memoizeByKey} from './collections';
import {getTaxonomy, type Phrase} from './taxonomy/taxonomy';
import type {Token} from './tokens';

export const MAX_PHRASE_TOKEN_COUNT = 6;
const ENDING_LENGTH = 4;

export interface PhraseSpan {
  phrase: Phrase;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export const getKeysByEnding = createSteppedGetter(function* () {
  const index = new Map<string, string[]>();
  yield* forEachInSteps(getTaxonomy().phrasesByKey.keys(), key =>
    appendToIndex(index, key.slice(-ENDING_LENGTH), key),
  );
  return index;
});

/** False if no longer phrase key ends in `suffix`, so that prepending words finds nothing. */
export const canExtendSuffix = memoizeByKey(
  suffix =>
    suffix.length < ENDING_LENGTH ||
    (getKeysByEnding().get(suffix.slice(-ENDING_LENGTH)) ?? []).some(
      key => key.length > suffix.length && key.endsWith(suffix),
    ),
);

/** Returns the longest taxonomy phrase that ends just before `endIndex`. */
export function findSpanEndingAt(
  tokens: readonly Token[],
  endIndex: number,
): PhraseSpan | null {
  const {phrasesByKey} = getTaxonomy();
  let span: PhraseSpan | null = null;
  let key = '';
  for (let startIndex = endIndex - 1; startIndex >= 0; startIndex--) {
    key = tokens[startIndex]!.stem + key;
    const phrase = phrasesByKey.get(key);
    if (phrase) {
      span = {phrase, startIndex, endIndex};
    }
    if (!canExtendSuffix(key)) {
      break;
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
