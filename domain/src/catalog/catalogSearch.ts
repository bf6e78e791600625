import {memoize} from 'es-toolkit/function/memoize';
import {filterInSteps, normalizeSearchText, type Steps} from '../common';

/** A shorter text is an incomplete word, which names neither a product nor a group. */
const MIN_NAME_LENGTH = 3;

/** A retailer, category or aisle that a query can name. */
interface SearchGroup<Entry> {
  name: string;
  hasEntry(entry: Entry): boolean;
}

interface SearchSource<Entry> {
  /** Returns the result of `createSearchText`. */
  getSearchText(entry: Entry): string;
  categories: SearchGroup<Entry>[];
  retailers: readonly {id: string; name: string}[];
  hasRetailer(entry: Entry, retailerId: string): boolean;
  /** Returns the ids of the entries whose product satisfies `text`. */
  findProductIds(text: string): string[];
}

function splitWords(text: string): string[] {
  return (normalizeSearchText(text).match(/[\p{L}\p{N}%]+/gu) ?? []).filter(
    word => word !== 'and',
  );
}

/** Returns the words of `text`, each after a space. */
export function createSearchText(text: string): string {
  return ` ${splitWords(text).join(' ')}`;
}

/** Returns the longest run of `words` that spells `name`, with or without a final "s", or, if `isPartial`, its start. */
function findNameWords(
  words: string[],
  name: string,
  isPartial: boolean,
): string[] {
  const nameKey = splitWords(name).join('');
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    let phrase = '';
    let endIndex = startIndex;
    while (
      endIndex < words.length &&
      `${nameKey}s`.startsWith(phrase + words[endIndex])
    ) {
      phrase += words[endIndex++];
    }
    if (
      isPartial
        ? phrase.length >= MIN_NAME_LENGTH
        : phrase !== '' && `${phrase}s`.startsWith(nameKey)
    ) {
      return words.slice(startIndex, endIndex);
    }
  }
  return [];
}

/**
 * Returns the entries that satisfy `query`. Words that name one of an entry's groups are satisfied. The
 * others must each start a word of its text, or together name its product. The start of a group's name
 * counts only if nothing else is found, so that "blue" finds blueberries and not all of Bluecrate.
 */
export function* searchEntries<Entry extends {id: string}>(
  entries: Entry[],
  query: string,
  {
    getSearchText,
    categories,
    retailers,
    hasRetailer,
    findProductIds,
  }: SearchSource<Entry>,
): Steps<Entry[]> {
  const words = splitWords(query);
  if (words.length === 0) {
    return entries;
  }
  const getProductIds = memoize(
    (text: string) =>
      new Set(text.length >= MIN_NAME_LENGTH ? findProductIds(text) : []),
  );
  const groups = categories.concat(
    retailers.map(({id, name}) => ({
      name,
      hasEntry: entry => hasRetailer(entry, id),
    })),
  );
  // The product matcher would skip a retailer's name, and so find the product at every retailer.
  const productIds = getProductIds(
    retailers.some(({name}) => findNameWords(words, name, false).length > 0)
      ? ''
      : query,
  );

  function* filterEntries(isPartial: boolean): Steps<Entry[]> {
    const namedGroups = groups
      .map(group => ({
        group,
        nameWords: findNameWords(words, group.name, isPartial),
      }))
      .filter(({nameWords}) => nameWords.length > 0);
    if (isPartial && namedGroups.length === 0) {
      return [];
    }
    return yield* filterInSteps(entries, entry => {
      const otherWords = namedGroups.reduce(
        (remainingWords, {group, nameWords}) =>
          group.hasEntry(entry)
            ? remainingWords.filter(word => !nameWords.includes(word))
            : remainingWords,
        words,
      );
      return (
        productIds.has(entry.id) ||
        otherWords.every(word => getSearchText(entry).includes(` ${word}`)) ||
        (otherWords !== words &&
          getProductIds(otherWords.join(' ')).has(entry.id))
      );
    });
  }

  const results = yield* filterEntries(false);
  return results.length > 0 ? results : yield* filterEntries(true);
}
