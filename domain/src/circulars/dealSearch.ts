import {memoize} from 'es-toolkit/function/memoize';
import {createSearchText, searchEntries} from '../catalog/catalogSearch';
import {normalizeSearchText} from '../common';
import {AISLES, createOfferMatcher, findAisle} from '../groceries';
import {createLazyGetter} from '../groceries/collections';
import {OFFER_CATEGORY_LABELS, type Retailer} from '../offers/offer';
import type {CircularDeal} from './circularDeal';
import {splitPackageSize} from './packageSize';
import {calculateUnitPrice, type UnitPrice} from './unitPrice';

const DIMENSION_ORDER = ['volume', 'weight', 'count', undefined];

/** Results are ordered by dimension, then by unit price. Deals without one come last. */
export interface DealIndex {
  /** Returns the deals whose title, product, aisle and retailer satisfy `query`. */
  searchDeals(query: string, retailers?: readonly Retailer[]): CircularDeal[];
  /** Returns the deals whose product satisfies a list item. */
  matchDeals(itemText: string): CircularDeal[];
  getUnitPrice(deal: CircularDeal): UnitPrice | null;
  /** True if no deal for the same product, in any size, has a lower unit price, and one has a higher. */
  hasLowestUnitPrice(deal: CircularDeal): boolean;
}

interface DealEntry {
  id: string;
  deal: CircularDeal;
  searchText: string;
  productName: string;
  price: UnitPrice | null;
}

function createEntry(deal: CircularDeal): DealEntry {
  const searchText = createSearchText(deal.title);
  const {productName, size} = splitPackageSize(normalizeSearchText(deal.title));
  const price = calculateUnitPrice(deal.priceText, size);
  return {id: deal.id, deal, searchText, productName, price};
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
  const findAisleId = memoize((title: string) => findAisle(title).id);
  // "Dairy" names its whole aisle, but "coffee" does not name "Coffee & tea".
  const aisleGroups = AISLES.flatMap(({id, label}) =>
    (id in OFFER_CATEGORY_LABELS ? [id, label] : [label]).map(name => ({
      name,
      hasEntry: ({deal}: DealEntry) => findAisleId(deal.title) === id,
    })),
  );

  return {
    searchDeals: (query, retailers = []) =>
      searchEntries(getEntries(), query, {
        getSearchText: ({searchText}) => searchText,
        categories: aisleGroups,
        retailers,
        hasRetailer: ({deal}, id) => deal.retailerId === id,
        findProductIds: text => matcher.findOfferIds(text),
      }).map(({deal}) => deal),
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
