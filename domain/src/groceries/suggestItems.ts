import {
  createSteppedGetter,
  forEachInSteps,
  sortInSteps,
  normalizeSearchText,
  type Steps,
} from '../common';
import {memoizeByKey} from './collections';
import {getItemKey} from './itemKey';
import staples from './taxonomy/staples.json';
import {getTaxonomy} from './taxonomy/taxonomy';

// The leading space lets one substring search find the start of any word.
const getSearchText = memoizeByKey(
  text => ` ${normalizeSearchText(text.replace(/-/g, ' '))}`,
);

/** Groups of names, in descending order of priority. */
export const getNameGroups = createSteppedGetter(function* () {
  const {types, brandNames} = getTaxonomy();
  const sortByLength = (names: string[]): Steps<string[]> =>
    sortInSteps(names, (left, right) => left.length - right.length);
  const groups = [
    staples.concat(
      yield* sortByLength(
        types.filter(type => !type.isGeneric).map(type => type.name),
      ),
    ),
    yield* sortByLength(
      brandNames.concat(types.flatMap(type => type.synonyms)),
    ),
  ];
  yield* forEachInSteps(groups.flat(), getSearchText);
  return groups;
});

/**
 * Returns up to `maxCount` distinct completions: `pastItems` first, then taxonomy names.
 * In each group, texts that start with `prefix` precede those with a later word that does.
 * An empty `prefix` returns past items only.
 */
export function suggestItems(
  prefix: string,
  pastItems: readonly string[],
  maxCount: number,
): string[] {
  const searchPrefix = getSearchText(prefix);
  const suggestionsByKey = new Map<string, string>();
  for (const texts of [
    pastItems,
    ...(searchPrefix.trim() ? getNameGroups() : []),
  ]) {
    const matches = texts.filter(text =>
      getSearchText(text).includes(searchPrefix),
    );
    for (const text of [
      ...matches.filter(match => getSearchText(match).startsWith(searchPrefix)),
      ...matches,
    ]) {
      if (suggestionsByKey.size >= maxCount) {
        return [...suggestionsByKey.values()];
      }
      const key = getItemKey(text);
      suggestionsByKey.set(key, suggestionsByKey.get(key) ?? text);
    }
  }
  return [...suggestionsByKey.values()];
}
