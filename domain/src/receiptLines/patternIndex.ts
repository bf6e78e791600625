import {forEachInSteps, type Steps} from '../common/steps';
import {appendToIndex, memoizeByKey} from '../groceries/collections';

/** An ending that stems lack. */
const ENDING_PATTERN = /(?:e|e?s)$/;

/** True if `pattern` has the letters of `prefix` in order, but for `maxErrorCount` of them. */
function hasLetters(
  pattern: string,
  prefix: string,
  maxErrorCount: number,
): boolean {
  let patternIndex = 0;
  let errorCount = 0;
  for (let index = 0; index < prefix.length; index++) {
    // A wrong letter can occur later in the pattern, so the order says nothing after it.
    const foundIndex = pattern.indexOf(
      prefix.charAt(index),
      maxErrorCount > 0 ? 0 : patternIndex,
    );
    if (foundIndex >= 0) {
      patternIndex = foundIndex + 1;
    } else if (++errorCount > maxErrorCount) {
      return false;
    }
  }
  return true;
}

/**
 * Creates a function that returns the few of `entries` whose abbreviation can start
 * with `prefix`, so that only those need to be aligned.
 */
export function* buildPatternIndex<Entry extends {pattern: string}>(
  entries: readonly Entry[],
): Steps<(prefix: string, maxErrorCount: number) => Entry[]> {
  const entriesByInitial = new Map<string, Entry[]>();
  const entriesByInnerPair = new Map<string, Entry[]>();
  yield* forEachInSteps(entries, entry => {
    appendToIndex(entriesByInitial, entry.pattern.charAt(0), entry);
    appendToIndex(entriesByInnerPair, entry.pattern.slice(1, 3), entry);
  });
  const findByPair = memoizeByKey(
    pair =>
      entriesByInitial
        .get(pair.charAt(0))
        ?.filter(({pattern}) => pattern.includes(pair.charAt(1), 1)) ?? [],
  );
  return (prefix, maxErrorCount) => {
    const candidates =
      maxErrorCount > 0 && prefix.length > 2
        ? [
            ...new Set([
              ...findByPair(prefix.slice(0, 2)),
              ...findByPair(prefix.charAt(0) + prefix.charAt(2)),
              ...(entriesByInnerPair.get(prefix.slice(1, 3)) ?? []),
            ]),
          ]
        : findByPair(prefix.slice(0, 2));
    const letters = prefix.replace(ENDING_PATTERN, '');
    return candidates.filter(({pattern}) =>
      hasLetters(pattern, letters, maxErrorCount),
    );
  };
}
