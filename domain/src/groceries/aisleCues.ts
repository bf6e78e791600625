import {createSteppedGetter, forEachInSteps} from '../common';
import {createLazyGetter} from './collections';
import aisleCues from './taxonomy/aisleCues.json';
import type {AisleId} from './taxonomy/aisleList';
import {getPhraseKey, tokenizeText, type Token} from './tokens';

const CUE_STRENGTHS = ['weak', 'medium', 'strong', 'decisive'] as const;

/** Wording that points to an aisle without naming a product, such as "softgels" or "in light syrup". */
interface AisleCue {
  aisleId: AisleId;
  strength: (typeof CUE_STRENGTHS)[number];
}

interface CueSpan extends AisleCue {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

const MAX_CUE_TOKEN_COUNT = 4;

/** Ends the key of a cue that matches only in the plural: "thins" is a snack and "thin" is not. */
const PLURAL_MARK = '+';

export const getCuesByKey = createSteppedGetter(function* () {
  const cuesByKey = new Map<string, AisleCue>();
  for (const strength of CUE_STRENGTHS) {
    for (const [aisleId, joinedCues] of Object.entries(aisleCues[strength])) {
      const cue = {aisleId: aisleId as AisleId, strength};
      yield* forEachInSteps(joinedCues.split('|'), text => {
        const tokens = tokenizeText(text);
        cuesByKey.set(
          getPhraseKey(tokens) +
            (tokens[tokens.length - 1]?.isPlural ? PLURAL_MARK : ''),
          cue,
        );
      });
      yield;
    }
  }
  return cuesByKey;
});

/** Keys of the products and brands whose names more often describe another product, as in "Danish blue cheese". */
export const getModifierKeys = createLazyGetter(
  () =>
    new Set(
      aisleCues.modifiers
        .split('|')
        .map(text => getPhraseKey(tokenizeText(text))),
    ),
);

export function findCueSpans(tokens: readonly Token[]): CueSpan[] {
  const spans: CueSpan[] = [];
  tokens.forEach((_token, startIndex) => {
    let key = '';
    tokens
      .slice(startIndex, startIndex + MAX_CUE_TOKEN_COUNT)
      .forEach(({stem, isPlural}, offset) => {
        key += stem;
        const cue =
          (isPlural && getCuesByKey().get(key + PLURAL_MARK)) ||
          getCuesByKey().get(key);
        if (cue) {
          spans.push({...cue, startIndex, endIndex: startIndex + offset + 1});
        }
      });
  });
  return spans;
}
