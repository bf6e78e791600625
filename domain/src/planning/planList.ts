import type {Steps} from '../common';
import {compareRetailers, type RetailerComparison} from './compareRetailers';
import {priceItems, type PriceSources} from './priceItems';
import {isWeightUnknown, type PlannedItem, type Quote} from './quotes';
import type {PurchasedLine} from '../receipts';

export interface PlanRequest {
  items: readonly PlannedItem[];
  /** Items from an earlier trip. They get a last purchase, and count in no total. */
  pastItems: readonly PlannedItem[];
  /** The retailers to compare. */
  retailerIds: readonly string[];
  /** Where the shopper has chosen to shop, if anywhere. */
  tripRetailerId: string | null;
}

export interface ItemEstimate {
  /** For the item's whole quantity, before offers; null if its price or its weight is unknown. */
  cents: number | null;
  /** Undefined if there is no price, or if the shopper entered one. */
  quote: Quote | undefined;
  lastPurchase: PurchasedLine | undefined;
}

export interface ListPlan {
  comparison: RetailerComparison;
  /** The retailer whose prices apply to the items that have none of their own: the chosen one, or else the cheapest. */
  retailerId: string | null;
  estimatesByItemId: Map<string, ItemEstimate>;
}

export interface ListEstimate {
  /** Null if no item has a price. */
  cents: number | null;
  /** The items that `cents` omits. */
  unpricedCount: number;
  /** Those of them that have a price by weight, and no weight. */
  unweighedCount: number;
}

export function* planList(
  {items, pastItems, retailerIds, tripRetailerId}: PlanRequest,
  sources: PriceSources,
): Steps<ListPlan> {
  const pricedItems = yield* priceItems(
    items,
    [...retailerIds, tripRetailerId ?? []].flat(),
    sources,
  );
  const comparison = yield* compareRetailers(
    // An item for a retailer outside the comparison is bought there in any case.
    pricedItems.filter(
      ({item}) =>
        item.retailerId === null || retailerIds.includes(item.retailerId),
    ),
    retailerIds,
  );
  const retailerId = tripRetailerId ?? comparison.totals[0]?.retailerId ?? null;
  const estimatesByItemId = new Map<string, ItemEstimate>();
  for (const {item, lastPurchase} of yield* priceItems(
    pastItems,
    [],
    sources,
  )) {
    estimatesByItemId.set(item.id, {
      cents: null,
      quote: undefined,
      lastPurchase,
    });
  }
  for (const {item, quotesByRetailerId, lastPurchase} of pricedItems) {
    const {id, priceCents, quantity} = item;
    const quote =
      priceCents === null
        ? quotesByRetailerId.get(item.retailerId ?? retailerId ?? '')
        : undefined;
    const quotedCents = quote && !isWeightUnknown(quote) ? quote.cents : null;
    const cents = priceCents === null ? quotedCents : priceCents * quantity;
    estimatesByItemId.set(id, {cents, quote, lastPurchase});
  }
  return {comparison, retailerId, estimatesByItemId};
}

/** Adds up prices that `plan` already has, so it is quick enough to run at each check. */
export function sumEstimates(
  items: readonly {id: string}[],
  {estimatesByItemId}: ListPlan,
): ListEstimate {
  const prices = items.flatMap(
    ({id}) => estimatesByItemId.get(id)?.cents ?? [],
  );
  return {
    cents:
      prices.length > 0 || items.length === 0
        ? prices.reduce((sum, cents) => sum + cents, 0)
        : null,
    unpricedCount: items.length - prices.length,
    unweighedCount: items.filter(({id}) =>
      isWeightUnknown(estimatesByItemId.get(id)?.quote),
    ).length,
  };
}
