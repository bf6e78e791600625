import {maxBy} from 'es-toolkit/array/maxBy';
import {isDealCurrent, type CircularDeal} from '../circulars';
import type {Quantity} from '../circulars/packageSize';
import type {Steps} from '../common';
import {EXCLUSION_PATTERN} from '../groceries/productProfile';
import type {Offer} from '../offers';
import type {AvailableOffer} from '../trip';
import {multiplyAmount} from './amounts';
import {findDealOffers} from './earnedOffers';
import {indexOffers, type PriceSources} from './priceItems';
import {getDealPrice} from './quotes';

/** A deal whose product also earns an offer. */
export interface DealWithOffer extends AvailableOffer {
  deal: CircularDeal;
  /** The smallest purchase that gets both. Null if the deal states no price, as "Buy 1, get 1 free" does not. */
  purchase: {
    unitCount: number;
    weight: Quantity | null;
    cents: number;
    netCents: number;
  } | null;
}

function combinePrices(
  deal: CircularDeal,
  availableOffer: AvailableOffer,
): DealWithOffer {
  const {offer, amountCents} = availableOffer;
  const price = getDealPrice(deal.priceText);
  const multipleCount = price
    ? Math.ceil(Math.max(price.minCount, offer.minQuantity) / price.unitCount)
    : 0;
  // Two pounds are not the two units that a buy-2 offer needs.
  if (
    !price ||
    multipleCount * price.unitCount > price.maxCount ||
    (price.unitWeight && offer.minQuantity > 1)
  ) {
    return {...availableOffer, deal, purchase: null};
  }
  const unitCount = multipleCount * price.unitCount;
  const cents = multipleCount * price.cents;
  const weight =
    price.unitWeight && multiplyAmount(price.unitWeight, unitCount);
  return {
    ...availableOffer,
    deal,
    purchase: {
      unitCount,
      weight,
      cents,
      netCents: Math.max(0, cents - amountCents),
    },
  };
}

/** Returns the offer that takes the most off one unit of `deal`, or null. */
export function* findBestDealOffer(
  deal: CircularDeal,
  sources: PriceSources,
): Steps<DealWithOffer | null> {
  const {offerMatcher, offersById} = sources;
  yield* indexOffers(offerMatcher);
  const offerIds = new Set([
    ...offerMatcher.findOfferIds(deal.title),
    ...offerMatcher.findSimilarOfferIds(deal.title),
  ]);
  const offers = [...offerIds].flatMap(id => offersById[id] ?? []);
  const bestOffer = maxBy(
    yield* findDealOffers(deal, offers, sources),
    ({offer, amountCents}) => amountCents / offer.minQuantity,
  );
  return bestOffer ? combinePrices(deal, bestOffer) : null;
}

/** Returns this week's deals that earn `offer`, lowest net price per unit first. */
export function* findOfferDeals(
  offer: Offer,
  sources: PriceSources,
): Steps<DealWithOffer[]> {
  const texts = [
    offer.title.replace(EXCLUSION_PATTERN, ''),
    offer.brand ?? [],
  ].flat();
  const results: DealWithOffer[] = [];
  for (const deal of new Set(
    texts.flatMap(text => sources.dealLookup.matchDeals(text)),
  )) {
    const [availableOffer] = isDealCurrent(deal, sources.today)
      ? yield* findDealOffers(deal, [offer], sources)
      : [];
    if (availableOffer) {
      results.push(combinePrices(deal, availableOffer));
    }
    yield;
  }
  const getUnitCents = ({purchase}: DealWithOffer): number =>
    purchase ? purchase.netCents / purchase.unitCount : Number.MAX_SAFE_INTEGER;
  return results.sort(
    (left, right) => getUnitCents(left) - getUnitCents(right),
  );
}
