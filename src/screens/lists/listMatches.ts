import {
  calculateOfferValue,
  createAvailableOffer,
  findTripRefusal,
  forEachInSteps,
  indexOffers,
  isOfferInRegion,
  mapInSteps,
  prepareMatching,
  summarizeCheckout,
  type AvailableOffer,
  type Checkout,
  type CheckoutContext,
  type CircularDeal,
  type DealLookup,
  type ListItem,
  type Offer,
  type PlannedItem,
  type PriceSources,
  type Steps,
  type TripContext,
} from '@cartpenny/domain';

/** True if `item` may be bought at the retailer. */
export type ItemRetailerTest = (
  item: PlannedItem,
  retailerId: string,
) => boolean;

export interface OfferMatch extends AvailableOffer {
  items: PlannedItem[];
}

export interface ListOffers {
  /** Each offer once, in the order of its first item. */
  matches: OfferMatch[];
  matchesByItemId: Map<string, OfferMatch[]>;
  /** The most that buying the items today can earn. */
  totalCents: number;
  activatedCount: number;
  /** The offers that are not activated, and can be today. */
  activatableOffers: Offer[];
  /** The matches at every retailer, for choosing one. */
  allMatches: OfferMatch[];
}

function addMatch(
  matchesByOfferId: Map<string, OfferMatch>,
  availableOffer: AvailableOffer,
  item: PlannedItem,
): OfferMatch {
  const {id} = availableOffer.offer;
  const match = matchesByOfferId.get(id) ?? {...availableOffer, items: []};
  match.items.push(item);
  matchesByOfferId.set(id, match);
  return match;
}

function* summarizeMatches(
  matches: OfferMatch[],
  context: TripContext,
): Steps<
  Pick<ListOffers, 'totalCents' | 'activatedCount' | 'activatableOffers'>
> {
  // An item's own retailer can differ from the list's.
  const anyRetailerContext = {...context, retailerId: null};
  const payableMatches: OfferMatch[] = [];
  for (const match of matches) {
    if (!findTripRefusal(match.offer, anyRetailerContext)) {
      payableMatches.push(match);
    }
    yield;
  }
  const totalCents = yield* calculateOfferValue(
    yield* mapInSteps(payableMatches, match => ({
      ...match,
      items: match.items.map(({id, quantity, retailerId}) => ({
        id,
        quantity,
        retailerId: retailerId ?? context.retailerId,
      })),
    })),
  );
  const isActivated = ({offer}: OfferMatch): boolean =>
    offer.id in context.activationsByOfferId;
  return {
    totalCents,
    activatedCount: matches.filter(isActivated).length,
    activatableOffers: payableMatches
      .filter(match => !isActivated(match))
      .map(({offer}) => offer),
  };
}

/** Returns the offers that can still pay for the items where they are bought. */
export function* matchListOffers(
  items: readonly PlannedItem[],
  {offerMatcher, offersById}: Pick<PriceSources, 'offerMatcher' | 'offersById'>,
  context: TripContext,
  isItemRetailer: ItemRetailerTest,
): Steps<ListOffers> {
  yield* indexOffers(offerMatcher);
  const allMatchesByOfferId = new Map<string, OfferMatch>();
  const matchesByOfferId = new Map<string, OfferMatch>();
  const matchesByItemId = new Map<string, OfferMatch[]>();
  for (const item of items) {
    const itemMatches: OfferMatch[] = [];
    const offerIds = offerMatcher.findOfferIds(item.text, item.barcode);
    yield;
    yield* forEachInSteps(offerIds, offerId => {
      const offer = offersById[offerId];
      if (!offer || !isOfferInRegion(offer, context.region)) {
        return;
      }
      const availableOffer = createAvailableOffer(offer, context);
      if (availableOffer.remainingCount > 0) {
        addMatch(allMatchesByOfferId, availableOffer, item);
        if (offer.retailerIds.some(id => isItemRetailer(item, id))) {
          itemMatches.push(addMatch(matchesByOfferId, availableOffer, item));
        }
      }
    });
    matchesByItemId.set(item.id, itemMatches);
  }
  const matches = [...matchesByOfferId.values()];
  return {
    ...(yield* summarizeMatches(matches, context)),
    matches,
    matchesByItemId,
    allMatches: [...allMatchesByOfferId.values()],
  };
}

/** Summarizes the cart with the checks and scans of `items`, which the items of `matches` lack. */
export function* summarizeListCheckout(
  items: readonly ListItem[],
  matches: readonly OfferMatch[],
  confirmationKeys: readonly string[],
  context: CheckoutContext,
): Steps<Checkout> {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const cartMatches = yield* mapInSteps(matches, match => ({
    offer: match.offer,
    items: match.items.flatMap(({id}) => itemsById.get(id) ?? []),
  }));
  return yield* summarizeCheckout(cartMatches, confirmationKeys, context);
}

export interface DealMatch {
  deal: CircularDeal;
  /** The first item that the deal satisfies. */
  itemText: string;
}

/** Returns this week's deals where the items are bought: each once, in item order, then by unit price. */
export function* matchListDeals(
  items: readonly PlannedItem[],
  dealLookup: DealLookup,
  isItemRetailer: ItemRetailerTest,
): Steps<DealMatch[]> {
  yield* prepareMatching();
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
