import {normalizeGtin} from '../common';
import {
  appendToIndex,
  createLazyGetter,
  memoizeByKey,
  removeFromIndex,
} from './collections';
import {
  hasAllKeywords,
  hasQueryBrands,
  parseItemQuery,
  type ItemQuery,
} from './itemQuery';
import {createProductProfile, type ProductProfile} from './productProfile';
import {createCorrectionFinder} from './spelling';
import {areFormsCompatible} from './storageForm';
import {getTaxonomy, type ProductType} from './taxonomy/taxonomy';
import {getWordClasses} from './taxonomy/wordClasses';

export interface MatchableOffer {
  id: string;
  title: string;
  brand: string | null;
  category: string | null;
  /** GTIN-14 values. */
  productBarcodes?: readonly string[];
}

export interface OfferMatcher {
  /** Returns the offers whose product satisfies the item: matches by `barcode` first, then by `text`. */
  findOfferIds(text: string, barcode?: string | null): string[];
  /** Returns the offers on the item's product type, whatever brand or flavor the item names. */
  findSimilarOfferIds(text: string): readonly string[];
  /** Indexes up to `offerCount` more offers ahead of the first lookup, and returns whether any remain. */
  indexNextOffers(offerCount: number): boolean;
  /** True if a lookup has skipped offers that were not yet indexed. A successor has none of its cached results. */
  hasPartialResults(): boolean;
  /** Returns the matcher that succeeds this one and takes over its index. A changed offer is both removed and added. */
  applyChanges(
    addedOffers: readonly MatchableOffer[],
    removedIds: readonly string[],
  ): OfferMatcher;
}

interface IndexedOffer {
  id: string;
  profile: ProductProfile;
  productBarcodes?: readonly string[];
}

interface OfferIndex {
  /** The offers to add and the ids to remove, of which the first `appliedCount` are done. */
  changes: readonly (MatchableOffer | string)[];
  appliedCount: number;
  maxBacklogCount: number;
  byId: Map<string, IndexedOffer>;
  byType: Map<ProductType, IndexedOffer[]>;
  byUnrestrictedType: Map<ProductType, IndexedOffer[]>;
  byKeyword: Map<string, IndexedOffer[]>;
  idsByBarcode: Map<string | null, string[]>;
  byBrandKeyword: Map<string, IndexedOffer[]>;
}

function updateEntries(
  index: OfferIndex,
  offer: IndexedOffer,
  updateEntry: typeof appendToIndex,
): void {
  const {id, profile, productBarcodes} = offer;
  profile.types.forEach(type => updateEntry(index.byType, type, offer));
  profile.unrestrictedTypes.forEach(type =>
    updateEntry(index.byUnrestrictedType, type, offer),
  );
  profile.keywords.forEach(keyword =>
    updateEntry(index.byKeyword, keyword, offer),
  );
  profile.brandKeywords.forEach(keyword =>
    updateEntry(index.byBrandKeyword, keyword, offer),
  );
  productBarcodes?.forEach(barcode =>
    updateEntry(index.idsByBarcode, barcode, id),
  );
}

function applyNextChanges(index: OfferIndex, maxCount: number): void {
  for (const change of index.changes.slice(
    index.appliedCount,
    index.appliedCount + maxCount,
  )) {
    index.appliedCount++;
    if (typeof change !== 'string') {
      const {id, title, brand, category, productBarcodes} = change;
      const offer = {
        id,
        profile: createProductProfile(title, brand, category),
        productBarcodes,
      };
      index.byId.set(id, offer);
      updateEntries(index, offer, appendToIndex);
    } else if (index.byId.has(change)) {
      updateEntries(index, index.byId.get(change)!, removeFromIndex);
      index.byId.delete(change);
    }
  }
}

function findOffersByKeywords(
  index: OfferIndex,
  query: ItemQuery,
  findBrandCorrections: (keyword: string) => string[],
): IndexedOffer[] {
  const wholeKey = query.stems.join('');
  if (query.brandKeys.length === 0 && index.byBrandKeyword.has(wholeKey)) {
    return index.byKeyword.get(wholeKey) ?? [];
  }
  const keywords = [...query.brandKeys, ...query.requiredModifiers].map(
    keyword =>
      index.byKeyword.has(keyword) || getTaxonomy().phrasesByKey.has(keyword)
        ? keyword
        : (findBrandCorrections(keyword)[0] ?? keyword),
  );
  return (index.byKeyword.get(keywords[0] ?? '') ?? []).filter(
    ({profile}) =>
      hasQueryBrands(profile, query) &&
      ((profile.isAnyVariety && query.primaryType) ||
        hasAllKeywords(profile, keywords)),
  );
}

function findOffersByType(index: OfferIndex, query: ItemQuery): IndexedOffer[] {
  const {dietary} = getWordClasses();
  const brandKeywords = [
    ...query.brandKeys,
    ...query.modifiers.filter(
      stem =>
        index.byBrandKeyword.has(stem) &&
        !dietary.has(stem) &&
        !getTaxonomy().typeWords.has(stem),
    ),
  ];
  const dietaryKeywords = query.requiredModifiers.filter(stem =>
    dietary.has(stem),
  );
  const hasBrand = (profile: ProductProfile): boolean =>
    hasAllKeywords(profile, brandKeywords) ||
    (profile.brandKeywords.length === 0 &&
      profile.unrestrictedTypes.length > 0);
  const hasVariety = (profile: ProductProfile, type: ProductType): boolean =>
    hasAllKeywords(profile, query.requiredModifiers) ||
    (!type.isGeneric &&
      (profile.isAnyVariety ||
        (profile.unrestrictedTypes.includes(type) &&
          hasAllKeywords(profile, dietaryKeywords))));

  return query.types.flatMap(type =>
    [
      ...(index.byType.get(type) ?? []),
      ...type.ancestors.flatMap(ancestor =>
        (index.byUnrestrictedType.get(ancestor) ?? []).filter(
          ({profile}) =>
            !ancestor.isGeneric ||
            (profile.isAnyVariety && ancestor === type.ancestors[0]),
        ),
      ),
    ].filter(
      ({profile}) =>
        hasBrand(profile) &&
        hasVariety(profile, type) &&
        areFormsCompatible(profile.storageForm, query.storageForm),
    ),
  );
}

function createMatcher(sharedIndex: OfferIndex): OfferMatcher {
  let hasPartialResults = false;
  function getIndex(): OfferIndex {
    const {changes, appliedCount, maxBacklogCount} = sharedIndex;
    if (changes.length - appliedCount <= maxBacklogCount) {
      applyNextChanges(sharedIndex, Infinity);
    } else {
      hasPartialResults = true;
    }
    return sharedIndex;
  }
  const getBrandCorrectionFinder = createLazyGetter(() =>
    createCorrectionFinder(new Set(getIndex().byBrandKeyword.keys())),
  );
  const findIdsByText = memoizeByKey(text => {
    const index = getIndex();
    const query = parseItemQuery(text, stem => index.byKeyword.has(stem));
    const matches =
      query.types.length > 0
        ? findOffersByType(index, query)
        : findOffersByKeywords(index, query, getBrandCorrectionFinder());
    return [...new Set(matches.map(offer => offer.id))];
  });
  return {
    indexNextOffers(offerCount) {
      applyNextChanges(sharedIndex, offerCount);
      return sharedIndex.appliedCount < sharedIndex.changes.length;
    },
    hasPartialResults: () => hasPartialResults,
    applyChanges(addedOffers, removedIds) {
      sharedIndex.changes = sharedIndex.changes
        .slice(sharedIndex.appliedCount)
        .concat(removedIds, addedOffers);
      sharedIndex.appliedCount = 0;
      return createMatcher(sharedIndex);
    },
    findSimilarOfferIds: memoizeByKey(text => {
      const query = parseItemQuery(text);
      const type = query.primaryType;
      return findOffersByType(getIndex(), {
        ...query,
        types: type && !type.isGeneric ? [type] : [],
        brandKeys: [],
        modifiers: [],
        requiredModifiers: [],
      }).map(offer => offer.id);
    }),
    findOfferIds(text, barcode) {
      const barcodeIds =
        barcode && getIndex().idsByBarcode.get(normalizeGtin(barcode));
      return barcodeIds
        ? [...new Set([...barcodeIds, ...findIdsByText(text)])]
        : findIdsByText(text).slice();
    },
  };
}

/**
 * Creates a matcher that caches results by text. A lookup first indexes the remaining
 * offers if there are at most `maxBacklogCount`, and otherwise skips them.
 */
export function createOfferMatcher(
  offers: readonly MatchableOffer[],
  maxBacklogCount: number = Infinity,
): OfferMatcher {
  return createMatcher({
    changes: offers,
    appliedCount: 0,
    maxBacklogCount,
    byId: new Map(),
    byType: new Map(),
    byUnrestrictedType: new Map(),
    byKeyword: new Map(),
    byBrandKeyword: new Map(),
    idsByBarcode: new Map(),
  });
}
