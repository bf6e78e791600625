import {getOfferEndDate, getOfferStartDate} from '../catalog/offerDates';
import {getCalendarDate, type CalendarDate} from '../common';
import type {Activation, Offer, OfferPeriod} from '../offers';

/** Why a purchase earns nothing from an offer, in the words that the shopper sees. */
export const CLAIM_REFUSAL_MESSAGES = {
  not_cash_back: 'This coupon is used at checkout',
  not_activated: "This offer wasn't activated",
  activated_after_purchase: 'Activated after the purchase date',
  outside_offer_period: "Purchased outside the offer's dates",
  ineligible_retailer: 'Not valid at this store',
  limit_reached: "You've reached this offer's limit",
  already_credited: 'Already paid for this purchase',
} as const;
export type ClaimRefusal = keyof typeof CLAIM_REFUSAL_MESSAGES;

export interface ClaimedPurchase {
  /** Null while unknown; the retailer rule is then left for review. */
  retailerId: string | null;
  purchaseDate: CalendarDate;
  timeZone: string;
}

/** Returns why `purchase` cannot earn `offer`, or null. Validity is judged on the purchase date, in whole local days. */
export function findClaimRefusal(
  offer: Pick<Offer, 'cashBack' | 'retailerIds' | 'maxPerUser'> & OfferPeriod,
  activation: Pick<Activation, 'activatedAt' | 'redeemedCount'> | undefined,
  {retailerId, purchaseDate, timeZone}: ClaimedPurchase,
): ClaimRefusal | null {
  if (!offer.cashBack) {
    return 'not_cash_back';
  }
  if (!activation) {
    return 'not_activated';
  }
  if (retailerId !== null && !offer.retailerIds.includes(retailerId)) {
    return 'ineligible_retailer';
  }
  const isInPeriod = (offer.periods ?? [offer]).some(
    ({startsAt, endsAt}) =>
      purchaseDate >= getOfferStartDate(startsAt, timeZone) &&
      purchaseDate <= getOfferEndDate(endsAt, timeZone),
  );
  if (!isInPeriod) {
    return 'outside_offer_period';
  }
  if (purchaseDate < getCalendarDate(activation.activatedAt, timeZone)) {
    return 'activated_after_purchase';
  }
  return activation.redeemedCount >= offer.maxPerUser ? 'limit_reached' : null;
}
