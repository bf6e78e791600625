import {compareWithOffer, type OfferMatcher} from '../groceries';
import type {Offer} from '../offers';
import {
  findTripRefusal,
  isLimitedToBarcodes,
  type TripContext,
  type TripRefusal,
} from './offerRules';

interface ScannedProduct {
  gtin: string;
  /** The brand and name; null if the product is unknown. */
  productText: string | null;
  /** The text of the list item that the scan matched. */
  itemText: string | null;
}

export interface ScannedOffer {
  offer: Offer;
  /**
   * `exact`: the offer lists the barcode. `likely`: only the name fits.
   * `other_product`: the barcode is not listed, and the product is unknown.
   */
  match: 'exact' | 'likely' | 'other_brand' | 'other_variety' | 'other_product';
  /** Null unless `match` is `exact`. */
  refusal: TripRefusal | null;
}

function describeMismatch(
  productText: string | null,
  offer: Offer,
): ScannedOffer['match'] {
  if (productText === null) {
    return 'other_product';
  }
  return compareWithOffer(productText, offer) === 'other_brand'
    ? 'other_brand'
    : 'other_variety';
}

/** Returns the product's own offers and, if none of them can pay, the best offer on a substitute. */
export function findScannedOffers(
  {gtin, productText, itemText}: ScannedProduct,
  matcher: OfferMatcher,
  offersById: Record<string, Offer>,
  context: TripContext,
): ScannedOffer[] {
  const exactIds = matcher.findOfferIds('', gtin);
  const similarOffers = [
    ...new Set([
      ...matcher.findOfferIds(itemText ?? ''),
      ...matcher.findSimilarOfferIds(productText ?? itemText ?? ''),
    ]),
  ].flatMap(id => (exactIds.includes(id) ? [] : (offersById[id] ?? [])));
  const canPay = (offer: Offer): boolean => !findTripRefusal(offer, context);

  const ownOffers = [
    ...exactIds
      .flatMap(id => offersById[id] ?? [])
      .map((offer): ScannedOffer => ({
        offer,
        match: 'exact',
        refusal: findTripRefusal(offer, context),
      })),
    ...similarOffers
      .filter(
        offer =>
          !isLimitedToBarcodes(offer) &&
          compareWithOffer(productText ?? itemText ?? '', offer) === 'same' &&
          canPay(offer),
      )
      .map((offer): ScannedOffer => ({offer, match: 'likely', refusal: null})),
  ];
  if (ownOffers.some(({refusal}) => !refusal)) {
    return ownOffers;
  }
  // An activated offer comes first: the shopper is counting on it.
  const getRank = ({id}: Offer): number =>
    Number(id in context.activationsByOfferId);
  const substitute = similarOffers
    .sort(
      (left, right) =>
        getRank(right) - getRank(left) || right.amountCents - left.amountCents,
    )
    .find(canPay);
  return substitute
    ? [
        ...ownOffers,
        {
          offer: substitute,
          match: describeMismatch(productText, substitute),
          refusal: null,
        },
      ]
    : ownOffers;
}
