import type {CircularDeal} from '../circulars';
import type {Steps} from '../common';
import {getGtinReadings, type MatchableLine} from '../groceries';
import {memoizeByKey} from '../groceries/collections';
import type {Offer} from '../offers';
import {
  getAliasKey,
  matchReceiptLinesInSteps,
  prepareLineReading,
} from '../receiptLines';
import {getOfferTerms} from '../receiptLines/offerTerms';
import {readReceiptLine} from '../receiptLines/readReceiptLine';
import {
  createAvailableOffer,
  findTripRefusal,
  isOfferInRegion,
  type AvailableOffer,
  type TripContext,
} from '../trip';
import {isOtherProductType} from './productIdentity';

export type OfferContext = Omit<TripContext, 'retailerId' | 'receipts'>;

const getTextKey = memoizeByKey(getAliasKey);

/** A quick test that excludes most offers: a deal's title spells out its brand. */
export function filterByDealBrand(
  offers: readonly Offer[],
  {title}: CircularDeal,
): Offer[] {
  const titleKey = offers.length > 0 ? getTextKey(title) : '';
  return offers.filter(
    ({brand}) => !brand || titleKey.includes(getTextKey(brand)),
  );
}

/** True if the rule that matches receipts to offers has no doubt about `product`. */
function* isQualifyingProduct(
  {description, itemCode}: MatchableLine,
  offer: Offer,
): Steps<boolean> {
  if (
    getGtinReadings(itemCode ?? '').some(gtin =>
      offer.productBarcodes.includes(gtin),
    )
  ) {
    return true;
  }
  const claimableOffer = {...offer, aliases: [], itemNumbers: []};
  yield* prepareLineReading();
  // Each of these takes milliseconds, and matching finds its result cached.
  readReceiptLine(description);
  yield;
  getOfferTerms(claimableOffer);
  yield;
  const [match] = yield* matchReceiptLinesInSteps(
    [{description, itemCode, quantity: 1, amountCents: 1}],
    [{...claimableOffer, minQuantity: 1}],
  );
  return match?.ambiguities.length === 0;
}

/** Returns those of `offers` that buying enough of `product` at a retailer would earn today. */
export function* findEarnedOffers(
  product: MatchableLine,
  retailerId: string,
  offers: readonly Offer[],
  offerContext: OfferContext,
): Steps<AvailableOffer[]> {
  const context = {...offerContext, retailerId, receipts: []};
  const earnedOffers: AvailableOffer[] = [];
  for (const offer of offers) {
    if (
      !offer.retailerIds.includes(retailerId) ||
      !isOfferInRegion(offer, context.region)
    ) {
      continue;
    }
    yield;
    if (
      (yield* isQualifyingProduct(product, offer)) &&
      !findTripRefusal(offer, context)
    ) {
      earnedOffers.push(createAvailableOffer(offer, context));
    }
  }
  return earnedOffers;
}

export function* findDealOffers(
  deal: CircularDeal,
  offers: readonly Offer[],
  context: OfferContext,
): Steps<AvailableOffer[]> {
  const similarOffers: Offer[] = [];
  for (const offer of filterByDealBrand(offers, deal)) {
    if (!isOtherProductType(deal.title, offer.title)) {
      similarOffers.push(offer);
    }
    yield;
  }
  return yield* findEarnedOffers(
    {description: deal.title, itemCode: null},
    deal.retailerId,
    similarOffers,
    context,
  );
}
