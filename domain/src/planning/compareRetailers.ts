import {maxBy} from 'es-toolkit/array/maxBy';
import type {Steps} from '../common';
import {
  allocateOffers,
  groupBySharedOffers,
  listQuoteOffers,
  sumNetCents,
  type ItemPurchase,
  type NetPurchase,
} from './allocateOffers';
import {createComparableItem, type ComparableItem} from './comparableItems';
import type {PricedItem} from './priceItems';
import {findCheapestSplit} from './splitList';

export const MIN_SPLIT_SAVING_CENTS = 300;
/** A retailer is ranked if the comparison keeps this share of the items that the best pair has in common. */
const MIN_COMMON_SHARE = 0.5;

export interface RetailerTotal {
  retailerId: string;
  /** Every item that has a price here, in whole packages. */
  purchases: NetPurchase[];
  /** The compared items, in the compared amounts. Empty if the retailer has too few prices to be ranked. */
  comparedPurchases: NetPurchase[];
  /** Null if the retailer is not ranked. */
  comparedCents: number | null;
}

export interface ListSplit {
  /** The compared items, each at one of two retailers. */
  purchases: NetPurchase[];
  /** Against the cheapest single retailer. */
  savedCents: number;
}

export interface RetailerComparison {
  items: ComparableItem[];
  /** The number of items that have comparable prices at every ranked retailer. */
  comparedCount: number;
  /** The ranked retailers, cheapest first, and then the others, most prices first. None or at least two are ranked. */
  totals: RetailerTotal[];
  split: ListSplit | null;
}

interface Selection {
  retailerIds: string[];
  items: ComparableItem[];
}

function addRetailer(
  {retailerIds, items}: Selection,
  retailerId: string,
): Selection {
  return {
    retailerIds: [...retailerIds, retailerId],
    items: items.filter(({purchasesByRetailerId}) =>
      purchasesByRetailerId.has(retailerId),
    ),
  };
}

/** Selects the retailers to rank, so that one with few prices does not leave nothing to compare. */
function* selectRetailers(
  items: ComparableItem[],
  retailerIds: readonly string[],
): Steps<Selection> {
  const extendSelection = (selection: Selection): Selection | undefined =>
    maxBy(
      retailerIds
        .filter(id => !selection.retailerIds.includes(id))
        .map(id => addRetailer(selection, id)),
      candidate => candidate.items.length,
    );
  let selection: Selection = {retailerIds: [], items: []};
  for (const retailerId of retailerIds) {
    const pair = extendSelection(
      addRetailer({retailerIds: [], items}, retailerId),
    );
    if (pair && pair.items.length > selection.items.length) {
      selection = pair;
    }
    yield;
  }
  const minItemCount = Math.max(1, selection.items.length * MIN_COMMON_SHARE);
  for (
    let next = extendSelection(selection);
    next && next.items.length >= minItemCount;
    next = extendSelection(next)
  ) {
    selection = next;
    yield;
  }
  return selection;
}

function* subtractOffers(purchases: ItemPurchase[]): Steps<NetPurchase[]> {
  const netPurchases: NetPurchase[] = [];
  for (const group of groupBySharedOffers(purchases, ({quote}) =>
    listQuoteOffers(quote),
  )) {
    netPurchases.push(...allocateOffers(group));
    yield;
  }
  return netPurchases;
}

function* calculateTotal(
  retailerId: string,
  items: ComparableItem[],
  selection: Selection,
): Steps<RetailerTotal> {
  const isRanked = selection.retailerIds.includes(retailerId);
  const comparedPurchases = yield* subtractOffers(
    isRanked
      ? selection.items.map(({purchasesByRetailerId}) =>
          purchasesByRetailerId.get(retailerId)!,
        )
      : [],
  );
  const purchases = yield* subtractOffers(
    items.flatMap(({item, quotesByRetailerId}) => {
      const quote = quotesByRetailerId.get(retailerId);
      return quote ? {itemId: item.id, quote, scale: 1} : [];
    }),
  );
  return {
    retailerId,
    purchases,
    comparedPurchases,
    comparedCents: isRanked ? sumNetCents(comparedPurchases) : null,
  };
}

/** Ranks retailers by the net price of the items that have a comparable price at each of them. */
export function* compareRetailers(
  pricedItems: readonly PricedItem[],
  retailerIds: readonly string[],
): Steps<RetailerComparison> {
  const items: ComparableItem[] = [];
  for (const pricedItem of pricedItems) {
    const quotes = [...pricedItem.quotesByRetailerId].filter(([id]) =>
      retailerIds.includes(id),
    );
    items.push(
      createComparableItem({
        ...pricedItem,
        quotesByRetailerId: new Map(quotes),
      }),
    );
    yield;
  }
  const selection = yield* selectRetailers(items, retailerIds);
  const totals: RetailerTotal[] = [];
  for (const retailerId of retailerIds) {
    totals.push(yield* calculateTotal(retailerId, items, selection));
  }
  const getSortCents = ({comparedCents}: RetailerTotal): number =>
    comparedCents ?? Number.MAX_SAFE_INTEGER;
  totals.sort(
    (left, right) =>
      getSortCents(left) - getSortCents(right) ||
      right.purchases.length - left.purchases.length,
  );

  const purchases = yield* findCheapestSplit(
    selection.items,
    totals
      .slice(0, selection.retailerIds.length)
      .map(({retailerId}) => retailerId),
  );
  const savedCents = purchases
    ? totals[0]!.comparedCents! - sumNetCents(purchases)
    : 0;
  return {
    items,
    comparedCount: selection.items.length,
    totals,
    split:
      purchases && savedCents >= MIN_SPLIT_SAVING_CENTS
        ? {purchases, savedCents}
        : null,
  };
}
