import {createPhaseGetter, type Activation, type Offer} from '../offers';

export interface CheckoutCoupon {
  offer: Offer;
  /** Null until the server has confirmed the activation. */
  code: string | null;
}

/** Lists the activated coupons that a register accepts at `now`, highest value first. */
export function listCheckoutCoupons(
  activations: readonly Activation[],
  offersById: Record<string, Offer>,
  now: Date,
  timeZone: string,
): CheckoutCoupon[] {
  const getPhase = createPhaseGetter(now, timeZone);
  return [...activations]
    .sort(
      (left, right) =>
        right.amountCents - left.amountCents ||
        (left.offerId < right.offerId ? -1 : 1),
    )
    .flatMap(({offerId, couponCode, redeemedCount}) => {
      const offer = offersById[offerId];
      return offer &&
        !offer.cashBack &&
        redeemedCount < offer.maxPerUser &&
        getPhase(offer, true) === 'live'
        ? {offer, code: couponCode}
        : [];
    });
}
