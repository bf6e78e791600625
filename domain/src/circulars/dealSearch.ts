import {createSearchText, searchEntries} from '../catalog/catalogSearch';
import {normalizeSearchText, runSteps} from '../common';
import {
  AISLES,
  createOfferMatcher,
  findAisle,
  type OfferMatcher,
} from '../groceries';
import {appendToIndex, removeFromIndex} from '../groceries/collections';
import {OFFER_CATEGORY_LABELS, type Retailer} from '../offers/offer';
import type {CircularDeal} from './circularDeal';
import {splitPackageSize} from './packageSize';
import {calculateUnitPrice, type UnitPrice} from './unitPrice';

const DIMENSION_ORDER = ['volume', 'weight', 'count', undefined];

type DealPredicate = (deal: CircularDeal) => boolean;

/** Results are ordered by dimension, then by unit price. Deals without one come last. */
export interface DealLookup {
  /** Returns the deals whose title, product, aisle and retailer satisfy `query`. */
  searchDeals(
    query: string,
    retailers?: readonly Pick<Retailer, 'id' | 'name'>[],
  ): CircularDeal[];
  /** Returns the deals whose product satisfies a list item. */
  matchDeals(itemText: string): CircularDeal[];
  getUnitPrice(deal: CircularDeal): UnitPrice | null;
  /** True if no deal for the same product, in any size, has a lower unit price, and one has a higher. */
  hasLowestUnitPrice(deal: CircularDeal): boolean;
}

export interface DealIndex extends DealLookup {
  /** Returns a lookup among the deals that satisfy `isIncluded`, without copying any. */
  filterDeals(isIncluded: DealPredicate): DealLookup;
  /** Returns the index that succeeds this one, at a cost in proportion to the changes. */
  applyChanges(
    addedDeals: readonly CircularDeal[],
    removedDeals: readonly CircularDeal[],
  ): DealIndex;
}

interface DealEntry {
  id: string;
  deal: CircularDeal;
  searchText: string;
  aisleId: string;
  /** Equal for deals whose unit prices can be compared. */
  productKey: string;
  price: UnitPrice | null;
}

interface DealEntries {
  byId: Map<string, DealEntry>;
  byProductKey: Map<string, DealEntry[]>;
}

// "Dairy" names its whole aisle, but "coffee" does not name "Coffee & tea".
const AISLE_GROUPS = AISLES.flatMap(({id, label}) =>
  (id in OFFER_CATEGORY_LABELS ? [id, label] : [label]).map(name => ({
    name,
    hasEntry: ({aisleId}: DealEntry) => aisleId === id,
  })),
);

function parseDeal({
  title,
  priceText,
}: CircularDeal): Pick<DealEntry, 'productKey' | 'price'> {
  const {productName, size} = splitPackageSize(normalizeSearchText(title));
  const price = calculateUnitPrice(priceText, size);
  return {productKey: `${price?.dimension} ${productName}`, price};
}

function compareByPrice(left: DealEntry, right: DealEntry): number {
  return (
    DIMENSION_ORDER.indexOf(left.price?.dimension) -
      DIMENSION_ORDER.indexOf(right.price?.dimension) ||
    (left.price?.cents ?? 0) - (right.price?.cents ?? 0)
  );
}

function sortByPrice(entries: DealEntry[]): CircularDeal[] {
  return entries.sort(compareByPrice).map(({deal}) => deal);
}

function removeEntry({byId, byProductKey}: DealEntries, id: string): void {
  const entry = byId.get(id);
  if (entry) {
    byId.delete(id);
    removeFromIndex(byProductKey, entry.productKey, entry);
  }
}

function addEntry({byId, byProductKey}: DealEntries, deal: CircularDeal): void {
  const {id, title} = deal;
  const entry = {
    id,
    deal,
    searchText: createSearchText(title),
    aisleId: findAisle(title).id,
    ...parseDeal(deal),
  };
  byId.set(id, entry);
  appendToIndex(byProductKey, entry.productKey, entry);
}

function createLookup(
  {byId, byProductKey}: DealEntries,
  matcher: OfferMatcher,
  isIncluded: DealPredicate,
): DealLookup {
  const filterEntries = (entries: DealEntry[] = []): DealEntry[] =>
    entries.filter(({deal}) => isIncluded(deal));
  return {
    searchDeals: (query, retailers = []) =>
      sortByPrice(
        runSteps(
          searchEntries(filterEntries(Array.from(byId.values())), query, {
            getSearchText: ({searchText}) => searchText,
            categories: AISLE_GROUPS,
            retailers,
            hasRetailer: ({deal}, id) => deal.retailerId === id,
            findProductIds: text => matcher.findOfferIds(text),
          }),
        ),
      ),
    matchDeals: itemText =>
      sortByPrice(
        filterEntries(
          matcher.findOfferIds(itemText).flatMap(id => byId.get(id) ?? []),
        ),
      ),
    getUnitPrice(deal) {
      const entry = byId.get(deal.id);
      return (entry?.deal === deal ? entry : parseDeal(deal)).price;
    },
    hasLowestUnitPrice(deal) {
      const {price, productKey = ''} = byId.get(deal.id) ?? {};
      const differences = price
        ? filterEntries(byProductKey.get(productKey)).map(
            entry => entry.price!.cents - price.cents,
          )
        : [];
      return (
        differences.every(cents => cents >= 0) &&
        differences.some(cents => cents > 0)
      );
    },
  };
}

function createIndex(entries: DealEntries, matcher: OfferMatcher): DealIndex {
  return {
    ...createLookup(entries, matcher, () => true),
    filterDeals: isIncluded => createLookup(entries, matcher, isIncluded),
    applyChanges(addedDeals, removedDeals) {
      // A deal that changes retailer can be added before its previous object is removed.
      const removedIds = [
        ...removedDeals.filter(
          deal => entries.byId.get(deal.id)?.deal === deal,
        ),
        ...addedDeals,
      ].map(({id}) => id);
      removedIds.forEach(id => removeEntry(entries, id));
      addedDeals.forEach(deal => addEntry(entries, deal));
      const nextMatcher = matcher.applyChanges(
        addedDeals.map(({id, title}) => ({
          id,
          title,
          brand: null,
          category: null,
        })),
        removedIds,
      );
      nextMatcher.indexNextOffers(Infinity);
      return createIndex(entries, nextMatcher);
    },
  };
}

/** Indexes `deals` at once. To index many in slices, start with none and call `applyChanges`. */
export function createDealIndex(deals: readonly CircularDeal[]): DealIndex {
  return createIndex(
    {byId: new Map(), byProductKey: new Map()},
    createOfferMatcher([]),
  ).applyChanges(deals, []);
}
