import {
  isOfferInRegion,
  type CircularDeal,
  type DealLookup,
  type ListItem,
  type Offer,
  type PriceSources,
  type Steps,
} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit/math/sumBy';

/** True if `item` may be bought at the retailer. */
export type ItemRetailerTest = (item: ListItem, retailerId: string) => boolean;

export interface OfferMatch {
  offer: Offer;
  /** The activation's amount if there is one, since it keeps the amount that was promised. */
  amountCents: number;
  isActivated: boolean;
  items: ListItem[];
}

export interface ListOffers {
  /** Each offer once, in the order of its first item. */
  matches: OfferMatch[];
  matchesByItemId: Map<string, OfferMatch[]>;
  totalCents: number;
  /** The matches at every retailer, for choosing one. */
  allMatches: OfferMatch[];
}

/** Returns the offers that can still pay for the items where they are bought. Checked items count, because they are in the cart. */
export function matchListOffers(
  items: readonly ListItem[],
  {
    offerMatcher,
    offersById,
    activationsByOfferId,
    region,
  }: Pick<
    PriceSources,
    'offerMatcher' | 'offersById' | 'activationsByOfferId' | 'region'
  >,
  isItemRetailer: ItemRetailerTest,
): ListOffers {
  const allMatchesByOfferId = new Map<string, OfferMatch>();
  const matchesByOfferId = new Map<string, OfferMatch>();
  const matchesByItemId = new Map<string, OfferMatch[]>();
  function addMatch(
    matches: Map<string, OfferMatch>,
    offer: Offer,
    item: ListItem,
  ): OfferMatch {
    const activation = activationsByOfferId[offer.id];
    const match = matches.get(offer.id) ?? {
      offer,
      amountCents: (activation ?? offer).amountCents,
      isActivated: activation !== undefined,
      items: [],
    };
    match.items.push(item);
    matches.set(offer.id, match);
    return match;
  }
  for (const item of items) {
    const offers = offerMatcher
      .findOfferIds(item.text, item.barcode)
      .flatMap(id => offersById[id] ?? [])
      .filter(
        offer =>
          isOfferInRegion(offer, region) &&
          (activationsByOfferId[offer.id]?.redeemedCount ?? 0) <
            offer.maxPerUser,
      );
    offers.forEach(offer => addMatch(allMatchesByOfferId, offer, item));
    matchesByItemId.set(
      item.id,
      offers
        .filter(({retailerIds}) =>
          retailerIds.some(id => isItemRetailer(item, id)),
        )
        .map(offer => addMatch(matchesByOfferId, offer, item)),
    );
  }
  const matches = [...matchesByOfferId.values()];
  return {
    matches,
    matchesByItemId,
    totalCents: sumBy(matches, match => match.amountCents),
    allMatches: [...allMatchesByOfferId.values()],
  };
}

export interface DealMatch {
  deal: CircularDeal;
  /** The first item that the deal satisfies. */
  itemText: string;
}

/** Returns this week's deals where the items are bought: each once, in item order, then by unit price. */
export function* matchListDeals(
  items: readonly ListItem[],
  dealLookup: DealLookup,
  isItemRetailer: ItemRetailerTest,
): Steps<DealMatch[]> {
  const matchesByDealId = new Map<string, DealMatch>();
  for (const item of items) {
    for (const deal of dealLookup.matchDeals(item.text)) {
      if (
        !matchesByDealId.has(deal.id) &&
        isItemRetailer(item, deal.retailerId)
      ) {
        matchesByDealId.set(deal.id, {deal, itemText: item.text});
      }
    }
    yield;
  }
  return [...matchesByDealId.values()];
}
