import {normalizeSearchText, splitSearchTerms} from '../common';
import {createOfferMatcher} from '../groceries';
import {createLazyGetter} from '../groceries/collections';
import type {CircularDeal} from './circularDeal';
import {parseUnitPrice, type UnitPrice} from './unitPrice';

const UNIT_ORDER = ['item', 'pound', undefined];

export interface DealIndex {
  /** Returns the deals whose title has every term of `query`, or whose product satisfies it, cheapest first. */
  searchDeals(query: string): CircularDeal[];
  /** Returns the deals whose product satisfies a list item, cheapest first. */
  matchDeals(itemText: string): CircularDeal[];
  /** True if no deal with the same title and unit is cheaper, and one costs more. */
  hasLowestPrice(deal: CircularDeal): boolean;
}

interface DealEntry {
  deal: CircularDeal;
  searchText: string;
  price: UnitPrice | null;
}

function compareByPrice(left: DealEntry, right: DealEntry): number {
  return (
    UNIT_ORDER.indexOf(left.price?.unit) -
      UNIT_ORDER.indexOf(right.price?.unit) ||
    (left.price?.cents ?? 0) - (right.price?.cents ?? 0)
  );
}

function findLowestPriceIds(sortedEntries: DealEntry[]): Set<string> {
  const lowestPriceIds = new Set<string>();
  const cheapestByProduct = new Map<string, {cents: number; ids: string[]}>();
  for (const {deal, searchText, price} of sortedEntries) {
    if (price) {
      const productKey = `${price.unit} ${searchText}`;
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
    deals
      .map(deal => ({
        deal,
        searchText: normalizeSearchText(deal.title),
        price: parseUnitPrice(deal.priceText),
      }))
      .sort(compareByPrice),
  );
  const getEntriesById = createLazyGetter(
    () => new Map(getEntries().map(entry => [entry.deal.id, entry])),
  );
  const getLowestPriceIds = createLazyGetter(() =>
    findLowestPriceIds(getEntries()),
  );

  return {
    searchDeals(query) {
      const terms = splitSearchTerms(query);
      const matchedIds = new Set(matcher.findOfferIds(query));
      return getEntries()
        .filter(
          ({deal, searchText}) =>
            matchedIds.has(deal.id) ||
            terms.every(term => searchText.includes(term)),
        )
        .map(({deal}) => deal);
    },
    matchDeals: itemText =>
      matcher
        .findOfferIds(itemText)
        .flatMap(id => getEntriesById().get(id) ?? [])
        .sort(compareByPrice)
        .map(({deal}) => deal),
    hasLowestPrice: deal => getLowestPriceIds().has(deal.id),
  };
}
