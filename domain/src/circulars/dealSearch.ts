import {normalizeSearchText, splitSearchWords} from '../common';
import {createOfferMatcher} from '../groceries';
import {createLazyGetter} from '../groceries/collections';
import type {CircularDeal} from './circularDeal';
import {splitPackageSize} from './packageSize';
import {calculateUnitPrice, type UnitPrice} from './unitPrice';

const DIMENSION_ORDER = ['volume', 'weight', 'count', undefined];

/** Results are ordered by dimension, then by unit price. Deals without one come last. */
export interface DealIndex {
  /** Returns the deals whose title has every word of `query`, or whose product satisfies it. */
  searchDeals(query: string): CircularDeal[];
  /** Returns the deals whose product satisfies a list item. */
  matchDeals(itemText: string): CircularDeal[];
  getUnitPrice(deal: CircularDeal): UnitPrice | null;
  /** True if no deal for the same product, in any size, has a lower unit price, and one has a higher. */
  hasLowestUnitPrice(deal: CircularDeal): boolean;
}

interface DealEntry {
  deal: CircularDeal;
  searchText: string;
  productName: string;
  price: UnitPrice | null;
}

function createEntry(deal: CircularDeal): DealEntry {
  const searchText = normalizeSearchText(deal.title);
  const {productName, size} = splitPackageSize(searchText);
  const price = calculateUnitPrice(deal.priceText, size);
  return {deal, searchText, productName, price};
}

function compareByPrice(left: DealEntry, right: DealEntry): number {
  return (
    DIMENSION_ORDER.indexOf(left.price?.dimension) -
      DIMENSION_ORDER.indexOf(right.price?.dimension) ||
    (left.price?.cents ?? 0) - (right.price?.cents ?? 0)
  );
}

function findLowestPriceIds(sortedEntries: DealEntry[]): Set<string> {
  const lowestPriceIds = new Set<string>();
  const cheapestByProduct = new Map<string, {cents: number; ids: string[]}>();
  for (const {deal, productName, price} of sortedEntries) {
    if (price) {
      const productKey = `${price.dimension} ${productName}`;
      const cheapest = cheapestByProduct.get(productKey) ?? {
        cents: price.cents,
        ids: [],
      };
      cheapestByProduct.set(productKey, cheapest);
      if (price.cents === cheapest.cents) {
        cheapest.ids.push(deal.id);
      } else {
        cheapest.ids.splice(0).forEach(id => lowestPriceIds.add(id));
      }
    }
  }
  return lowestPriceIds;
}

/** Creates an index that is built on its first lookup. */
export function createDealIndex(deals: readonly CircularDeal[]): DealIndex {
  const matcher = createOfferMatcher(
    deals.map(({id, title}) => ({id, title, brand: null, category: null})),
  );
  const getEntries = createLazyGetter(() =>
    deals.map(createEntry).sort(compareByPrice),
  );
  const getEntriesById = createLazyGetter(
    () => new Map(getEntries().map(entry => [entry.deal.id, entry])),
  );
  const getLowestPriceIds = createLazyGetter(() =>
    findLowestPriceIds(getEntries()),
  );

  return {
    searchDeals(query) {
      const searchWords = splitSearchWords(query);
      const matchedIds = new Set(matcher.findOfferIds(query));
      return getEntries()
        .filter(
          ({deal, searchText}) =>
            matchedIds.has(deal.id) ||
            searchWords.every(searchWord => searchText.includes(searchWord)),
        )
        .map(({deal}) => deal);
    },
    matchDeals: itemText =>
      matcher
        .findOfferIds(itemText)
        .flatMap(id => getEntriesById().get(id) ?? [])
        .sort(compareByPrice)
        .map(({deal}) => deal),
    getUnitPrice: deal => getEntriesById().get(deal.id)?.price ?? null,
    hasLowestUnitPrice: deal => getLowestPriceIds().has(deal.id),
  };
}
