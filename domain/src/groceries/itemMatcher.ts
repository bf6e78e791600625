import {normalizeGtin} from '../common';
import {getLineProfile} from '../receiptLines/lineProfile';
import {appendToIndex, createLazyGetter, memoizeByKey} from './collections';
import {getGtinReadings} from './itemCodes';
import {getItemKey} from './itemKey';
import {
  hasAllKeywords,
  hasQueryBrands,
  parseItemQuery,
  type ItemQuery,
} from './itemQuery';
import {createProductProfile, type ProductProfile} from './productProfile';
import {areFormsCompatible} from './storageForm';
import type {ProductType} from './taxonomy/taxonomy';

export interface MatchableItem {
  id: string;
  text: string;
  barcode: string | null;
}

export interface MatchableLine {
  description: string;
  itemCode: string | null;
}

export interface ItemMatcher {
  /** Returns the items that a scanned product satisfies, best first. */
  findItemIds(product: {
    barcode: string | null;
    name: string | null;
    brand: string | null;
  }): string[];
  /** Returns only the items whose every word the line confirms, best first. */
  findItemIdsForReceiptLine(line: MatchableLine): string[];
  /** Returns those of them that the line's price applies to: fresh spinach does not price "frozen spinach". */
  findPricedItemIds(line: MatchableLine): string[];
  /** Returns the items that have the line's barcode or text. */
  findExactItemIds(line: MatchableLine): string[];
}

interface IndexedItem {
  id: string;
  query: ItemQuery;
}

interface ItemIndex {
  /** By type (null for none), then by one keyword that the item requires (empty for none). */
  byTypeAndKeyword: Map<ProductType | null, Map<string, IndexedItem[]>>;
  idsByBarcode: Map<string, string[]>;
  idsByKey: Map<string, string[]>;
}

// A matcher is rebuilt after each list edit, when nearly all texts are unchanged.
const getItemQuery = memoizeByKey(text => parseItemQuery(text));

/** True for an item such as "fruit", whose varieties are different products. */
export function isGenericItem(text: string): boolean {
  const {primaryType, modifiers, brandKeys} = getItemQuery(text);
  return (
    Boolean(primaryType?.isGeneric) && modifiers.length + brandKeys.length === 0
  );
}

function buildItemIndex(items: readonly MatchableItem[]): ItemIndex {
  const index: ItemIndex = {
    byTypeAndKeyword: new Map(),
    idsByBarcode: new Map(),
    idsByKey: new Map(),
  };
  for (const {id, text, barcode} of items) {
    const query = getItemQuery(text);
    appendToIndex(index.idsByKey, getItemKey(text), id);
    if (barcode) {
      appendToIndex(index.idsByBarcode, normalizeGtin(barcode) ?? barcode, id);
    }
    const keyword = query.brandKeys[0] ?? query.requiredModifiers[0] ?? '';
    for (const type of query.types.length === 0 && keyword
      ? [null]
      : query.types) {
      const byKeyword =
        index.byTypeAndKeyword.get(type) ?? new Map<string, IndexedItem[]>();
      index.byTypeAndKeyword.set(type, byKeyword);
      appendToIndex(byKeyword, keyword, {id, query});
    }
  }
  return index;
}

/** True if the item states no storage form, or that of the product, which is fresh by default. */
function hasStorageForm(
  profile: ProductProfile,
  {storageForm}: ItemQuery,
): boolean {
  return areFormsCompatible(profile.storageForm ?? 'fresh', storageForm);
}

/** Scores a specific item above a general one, and lowers it for each word that the product lacks. */
function scoreItem({query}: IndexedItem, profile: ProductProfile): number {
  return query.modifiers.reduce(
    (score, stem) => score + (profile.keywords.includes(stem) ? 1 : -2),
    (query.primaryType?.ancestors.length ?? 0) +
      query.brandKeys.length +
      (hasStorageForm(profile, query)
        ? Number(query.storageForm !== null)
        : -2),
  );
}

function findItemsByProfile(
  index: ItemIndex,
  profile: ProductProfile,
  isMatch: (query: ItemQuery) => boolean,
): IndexedItem[] {
  const keywords = ['', ...profile.keywords];
  return [...profile.types, null]
    .flatMap(type => {
      const byKeyword = index.byTypeAndKeyword.get(type);
      return byKeyword
        ? keywords.flatMap(keyword => byKeyword.get(keyword) ?? [])
        : [];
    })
    .filter(
      ({query}) =>
        hasQueryBrands(profile, query) &&
        areFormsCompatible(profile.storageForm, query.storageForm) &&
        isMatch(query),
    )
    .sort(
      (left, right) => scoreItem(right, profile) - scoreItem(left, profile),
    );
}

function findItemsForLine(
  index: ItemIndex,
  {description}: MatchableLine,
): IndexedItem[] {
  const profile = getLineProfile(description);
  return profile
    ? findItemsByProfile(index, profile, query =>
        hasAllKeywords(profile, query.modifiers),
      )
    : [];
}

function listIds(exactIds: string[], items: IndexedItem[]): string[] {
  return [...new Set([...exactIds, ...items.map(({id}) => id)])];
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

/** Creates a matcher that indexes `items` on its first lookup. */
export function createItemMatcher(
  items: readonly MatchableItem[],
): ItemMatcher {
  const getIndex = createLazyGetter(() => buildItemIndex(items));
  const findExactItemIds = ({description, itemCode}: MatchableLine): string[] =>
    findExactIds(getIndex(), getGtinReadings(itemCode ?? ''), description);
  return {
    findItemIds({barcode, name, brand}) {
      const profile = createProductProfile(name ?? '', brand, null);
      return listIds(
        findExactIds(getIndex(), barcode ? [barcode] : [], name ?? ''),
        findItemsByProfile(getIndex(), profile, query =>
          hasAllKeywords(profile, query.requiredModifiers),
        ),
      );
    },
    findExactItemIds,
    findItemIdsForReceiptLine: line =>
      listIds(findExactItemIds(line), findItemsForLine(getIndex(), line)),
    findPricedItemIds(line) {
      const lineItems = findItemsForLine(getIndex(), line).filter(({query}) =>
        hasStorageForm(getLineProfile(line.description)!, query),
      );
      // Beside "frozen spinach", the item "spinach" means the fresh kind.
      const preservedItems = lineItems.filter(
        ({query}) => (query.storageForm ?? 'fresh') !== 'fresh',
      );
      return listIds(
        findExactItemIds(line),
        preservedItems.length > 0 ? preservedItems : lineItems,
      );
    },
  };
}
