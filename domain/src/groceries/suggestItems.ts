import {normalizeSearchText} from '../common';
import {createLazyGetter, memoizeByKey} from './collections';
import {getItemKey} from './itemKey';
import staples from './taxonomy/staples.json';
import {getTaxonomy} from './taxonomy/taxonomy';

// The leading space lets one substring search find the start of any word.
const getSearchText = memoizeByKey(
  text => ` ${normalizeSearchText(text.replace(/-/g, ' '))}`,
);

/** Groups of names, in descending order of priority. */
const getNameGroups = createLazyGetter(() => {
  const {types, brandNames} = getTaxonomy();
  const sortByLength = (names: string[]): string[] =>
    names.sort((left, right) => left.length - right.length);
  return [
    [
      ...staples,
      ...sortByLength(
        types.filter(type => !type.isGeneric).map(type => type.name),
      ),
    ],
    sortByLength([...brandNames, ...types.flatMap(type => type.synonyms)]),
  ];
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
