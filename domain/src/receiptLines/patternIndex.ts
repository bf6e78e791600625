import {forEachInSteps, type Steps} from '../common/steps';
import {appendToIndex, memoizeByKey} from '../groceries/collections';

/** True if `pattern` has the letters of `prefix` in order, but for an ending and `maxErrorCount` others. */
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
      return /^(?:e|e?s)$/.test(prefix.slice(index));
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
  yield* forEachInSteps(entries, entry =>
    appendToIndex(entriesByInitial, entry.pattern.charAt(0), entry),
  );
  const findByPair = memoizeByKey(
    pair =>
      entriesByInitial
        .get(pair.charAt(0))
        ?.filter(({pattern}) => pattern.includes(pair.charAt(1), 1)) ?? [],
  );
  const findBySecondLetter = memoizeByKey(letter =>
    entries.filter(({pattern}) => pattern[1] === letter),
  );
  return (prefix, maxErrorCount) => {
    const candidates =
      maxErrorCount > 0 && prefix.length > 2
        ? [
            ...new Set([
              ...findByPair(prefix.slice(0, 2)),
              ...findByPair(prefix.charAt(0) + prefix.charAt(2)),
              ...findBySecondLetter(prefix.charAt(1)).filter(
                ({pattern}) => pattern[2] === prefix[2],
              ),
            ]),
          ]
        : findByPair(prefix.slice(0, 2));
    return candidates.filter(({pattern}) =>
      hasLetters(pattern, prefix, maxErrorCount),
    );
  };
}
