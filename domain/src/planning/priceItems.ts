import {sumBy} from 'es-toolkit/math/sumBy';
import {isDealCurrent, type CircularDeal, type DealLookup} from '../circulars';
import type {Quantity} from '../circulars/packageSize';
import type {CalendarDate, Steps} from '../common';
import {
  createItemMatcher,
  getItemKey,
  isGenericItem,
  prepareMatching,
  type OfferMatcher,
} from '../groceries';
import {appendToIndex} from '../groceries/collections';
import type {Offer} from '../offers';
import type {PurchasedLine} from '../receipts';
import {getPromisedCents} from '../trip';
import {allocateOffers, sumNetCents} from './allocateOffers';
import {divideAmounts} from './amounts';
import {
  filterByDealBrand,
  findDealOffers,
  findEarnedOffers,
  type OfferContext,
} from './earnedOffers';
import {findItemPurchases} from './lastPurchases';
import {isDealForItem} from './productIdentity';
import {
  createDealQuote,
  createDemand,
  createReceiptQuote,
  type Demand,
  type PlannedItem,
  type Quote,
} from './quotes';

/** Prices are cached by the identity of this object, so it must not change. */
export interface PriceSources extends OfferContext {
  today: CalendarDate;
  dealLookup: Pick<DealLookup, 'matchDeals'>;
  offerMatcher: OfferMatcher;
  /** An activated offer must be in the version that was activated. */
  offersById: Record<string, Offer>;
  /** Newest first. */
  purchasedLines: readonly PurchasedLine[];
}

export interface PricedItem {
  item: PlannedItem;
  statedAmount: Quantity | null;
  /** Has no entry for a retailer at which the price is unknown. */
  quotesByRetailerId: Map<string, Quote>;
  /** A sale that gives no price for the item's quantity, where no other does. */
  unusedDealsByRetailerId: Map<string, CircularDeal>;
  /** At any retailer. */
  lastPurchase: PurchasedLine | undefined;
}

interface QuoteRequest {
  itemText: string;
  demand: Demand;
  offers: Offer[];
  lastLine: PurchasedLine | undefined;
}

const cachesBySources = new WeakMap<PriceSources, Map<string, PricedItem>>();

/** Completes the index. A lookup would otherwise index the remaining offers in one step, or skip them. */
export function* indexOffers(matcher: OfferMatcher): Steps<void> {
  yield* prepareMatching();
  while (matcher.indexNextOffers(1)) {
    yield;
  }
}

function* attachOffers(
  {retailerId, parts}: Quote,
  offers: Offer[],
  context: OfferContext,
): Steps<void> {
  for (const part of parts) {
    const {source} = part;
    part.offers = yield* source.kind === 'receipt'
      ? findEarnedOffers(source.line, retailerId, offers, context)
      : findDealOffers(source.deal, offers, context);
  }
}

/** Returns the quote of the deal with the lowest net price: for a stated amount in all, and otherwise per unit. */
function* findDealQuote(
  deals: CircularDeal[],
  {itemText, demand, offers, lastLine}: QuoteRequest,
  sources: PriceSources,
): Steps<Quote | null> {
  let best: {quote: Quote; netCents: number} | undefined;
  const isCheaper = ({amount}: Quote, cents: number): boolean =>
    !best ||
    cents <
      best.netCents *
        ((demand.statedAmount
          ? null
          : divideAmounts(amount, best.quote.amount)) ?? 1);
  for (const deal of deals) {
    yield;
    const quote = createDealQuote(deal, lastLine, demand);
    // Reading the title costs the most, so it is tested last.
    if (
      quote &&
      isCheaper(
        quote,
        quote.cents -
          sumBy(filterByDealBrand(offers, deal), offer =>
            getPromisedCents(offer, sources),
          ),
      ) &&
      isDealForItem(deal.title, itemText)
    ) {
      yield* attachOffers(quote, offers, sources);
      const netCents = sumNetCents(
        allocateOffers([{itemId: '', quote, scale: 1}]),
      );
      if (isCheaper(quote, netCents)) {
        best = {quote, netCents};
      }
    }
  }
  return best?.quote ?? null;
}

function* findUnusedDeal(
  deals: CircularDeal[],
  itemText: string,
): Steps<CircularDeal | undefined> {
  for (const deal of deals) {
    if (isDealForItem(deal.title, itemText)) {
      return deal;
    }
    yield;
  }
  return undefined;
}

function* priceItem(
  item: PlannedItem,
  purchases: PurchasedLine[],
  retailerIds: readonly string[],
  sources: PriceSources,
): Steps<PricedItem> {
  const {dealLookup, offerMatcher, offersById, today} = sources;
  yield;
  const demand = createDemand(item, purchases);
  yield;
  yield* indexOffers(offerMatcher);
  const itemOffers = offerMatcher
    .findOfferIds(item.text, item.barcode)
    .flatMap(id => offersById[id] ?? []);
  yield;
  const dealsByRetailerId = new Map<string, CircularDeal[]>();
  dealLookup
    .matchDeals(item.text)
    .filter(deal => isDealCurrent(deal, today))
    .forEach(deal => appendToIndex(dealsByRetailerId, deal.retailerId, deal));

  const pricedItem: PricedItem = {
    item,
    statedAmount: demand.statedAmount,
    quotesByRetailerId: new Map(),
    unusedDealsByRetailerId: new Map(),
    lastPurchase: purchases[0],
  };
  for (const retailerId of new Set(
    [...retailerIds, item.retailerId ?? []].flat(),
  )) {
    const deals = dealsByRetailerId.get(retailerId) ?? [];
    const offers = itemOffers.filter(offer =>
      offer.retailerIds.includes(retailerId),
    );
    const lastLine = purchases.find(line => line.retailerId === retailerId);
    const dealQuote = yield* findDealQuote(
      deals,
      {itemText: item.text, demand, offers, lastLine},
      sources,
    );
    if (dealQuote) {
      pricedItem.quotesByRetailerId.set(retailerId, dealQuote);
      continue;
    }
    const unusedDeal = yield* findUnusedDeal(deals, item.text);
    if (unusedDeal) {
      pricedItem.unusedDealsByRetailerId.set(retailerId, unusedDeal);
    }
    if (lastLine) {
      const quote = createReceiptQuote(lastLine, retailerId, demand);
      yield* attachOffers(quote, offers, sources);
      pricedItem.quotesByRetailerId.set(retailerId, quote);
    }
  }
  return pricedItem;
}

/** Prices each item at its own retailer and at `retailerIds`: by this week's sale, or else by the last price paid there. */
export function* priceItems(
  items: readonly PlannedItem[],
  retailerIds: readonly string[],
  sources: PriceSources,
): Steps<PricedItem[]> {
  yield* prepareMatching();
  // The matcher indexes all items in one step, from the caches that these calls fill.
  for (const {text} of items) {
    isGenericItem(text);
    getItemKey(text);
    yield;
  }
  const matcher = createItemMatcher(items);
  const cache = cachesBySources.get(sources) ?? new Map<string, PricedItem>();
  cachesBySources.set(sources, cache);
  const pricedItems: PricedItem[] = [];
  for (const item of items) {
    const purchases = yield* findItemPurchases(
      item,
      matcher,
      sources.purchasedLines,
    );
    // Another item can take one of this item's purchases, so they are part of the key.
    const key = JSON.stringify([
      item,
      retailerIds,
      purchases.map(line => [line.retailerId, line.description, line.itemCode]),
    ]);
    const pricedItem =
      cache.get(key) ??
      (yield* priceItem(item, purchases, retailerIds, sources));
    cache.set(key, pricedItem);
    pricedItems.push(pricedItem);
    yield;
  }
  return pricedItems;
}
