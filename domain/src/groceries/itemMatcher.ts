import {calculateCheckDigit, normalizeGtin} from '../common';
import {appendToIndex, createLazyGetter, memoizeByKey} from './collections';
import {getItemKey} from './itemKey';
import {
  hasAllTerms,
  hasQueryBrands,
  parseItemQuery,
  type ItemQuery,
} from './itemQuery';
import {createProductProfile, type ProductProfile} from './productProfile';
import {expandReceiptText} from './receiptText';
import {isKnownWord} from './spelling';
import type {ProductType} from './taxonomy/taxonomy';
import {isDescriptor} from './taxonomy/wordClasses';

export interface MatchableItem {
  id: string;
  text: string;
  barcode: string | null;
}

export interface ItemMatcher {
  /** Returns the items that a scanned product satisfies, best first. */
  findItemIds(product: {
    barcode: string | null;
    name: string | null;
    brand: string | null;
  }): string[];
  /** Returns only the items whose every word the line confirms, best first. */
  findItemIdsForReceiptLine(line: {
    description: string;
    itemCode: string | null;
  }): string[];
}

interface IndexedItem {
  id: string;
  query: ItemQuery;
}

interface ItemIndex {
  /** By type (null for none), then by one term that the item requires (empty for none). */
  byTypeAndTerm: Map<ProductType | null, Map<string, IndexedItem[]>>;
  idsByBarcode: Map<string, string[]>;
  idsByKey: Map<string, string[]>;
}

// A matcher is rebuilt after each list edit, when nearly all texts are unchanged.
const parseItemText = memoizeByKey(text => ({
  query: parseItemQuery(text),
  key: getItemKey(text),
}));

function buildItemIndex(items: readonly MatchableItem[]): ItemIndex {
  const index: ItemIndex = {
    byTypeAndTerm: new Map(),
    idsByBarcode: new Map(),
    idsByKey: new Map(),
  };
  for (const {id, text, barcode} of items) {
    const {query, key} = parseItemText(text);
    appendToIndex(index.idsByKey, key, id);
    if (barcode) {
      appendToIndex(index.idsByBarcode, normalizeGtin(barcode) ?? barcode, id);
    }
    const term = query.brandKeys[0] ?? query.requiredModifiers[0] ?? '';
    for (const type of query.types.length === 0 && term
      ? [null]
      : query.types) {
      const byTerm =
        index.byTypeAndTerm.get(type) ?? new Map<string, IndexedItem[]>();
      index.byTypeAndTerm.set(type, byTerm);
      appendToIndex(byTerm, term, {id, query});
    }
  }
  return index;
}

/** Scores a specific item above a general one, and lowers it for each word that the product lacks. */
function scoreItem({query}: IndexedItem, profile: ProductProfile): number {
  return query.modifiers.reduce(
    (score, stem) => score + (profile.terms.has(stem) ? 1 : -2),
    (query.primaryType?.ancestors.length ?? 0) + query.brandKeys.length,
  );
}

function findIdsByProfile(
  index: ItemIndex,
  profile: ProductProfile,
  isMatch: (query: ItemQuery) => boolean,
): string[] {
  const terms = ['', ...profile.terms];
  return [...profile.types, null]
    .flatMap(type =>
      terms.flatMap(term => index.byTypeAndTerm.get(type)?.get(term) ?? []),
    )
    .filter(({query}) => hasQueryBrands(profile, query) && isMatch(query))
    .sort((left, right) => scoreItem(right, profile) - scoreItem(left, profile))
    .map(item => item.id);
}

function findExactIds(
  index: ItemIndex,
  barcodes: string[],
  text: string,
): string[] {
  return [
    ...barcodes.flatMap(
      barcode =>
        index.idsByBarcode.get(normalizeGtin(barcode) ?? barcode) ?? [],
    ),
    ...(index.idsByKey.get(getItemKey(text)) ?? []),
  ];
}

/** Some retailers print a UPC without its check digit. Shorter codes are their own item numbers. */
function getReceiptBarcodes(itemCode: string | null): string[] {
  return itemCode && /^\d{11,14}$/.test(itemCode)
    ? [itemCode, itemCode + calculateCheckDigit(itemCode)]
    : [];
}

/** Creates a matcher that indexes `items` on its first lookup. */
export function createItemMatcher(
  items: readonly MatchableItem[],
): ItemMatcher {
  const getIndex = createLazyGetter(() => buildItemIndex(items));
  return {
    findItemIds({barcode, name, brand}) {
      const profile = createProductProfile(name ?? '', brand, null);
      return [
        ...new Set([
          ...findExactIds(getIndex(), barcode ? [barcode] : [], name ?? ''),
          ...findIdsByProfile(getIndex(), profile, query =>
            hasAllTerms(profile, query.requiredModifiers),
          ),
        ]),
      ];
    },
    findItemIdsForReceiptLine({description, itemCode}) {
      const ids = findExactIds(
        getIndex(),
        getReceiptBarcodes(itemCode),
        description,
      );
      const tokens = expandReceiptText(description);
      const lastNoun = tokens.filter(token => !isDescriptor(token)).pop();
      // An unresolved last word may be the product, and the words before it only its flavor.
      if (!lastNoun || isKnownWord(lastNoun)) {
        const profile = createProductProfile(
          tokens.map(token => token.word).join(' '),
          null,
          null,
        );
        ids.push(
          ...findIdsByProfile(
            getIndex(),
            profile,
            query =>
              !profile.isUncertain && hasAllTerms(profile, query.modifiers),
          ),
        );
      }
      return [...new Set(ids)];
    },
  };
}
