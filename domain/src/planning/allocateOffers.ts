import {sumBy} from 'es-toolkit/math/sumBy';
import type {Offer} from '../offers';
import type {AvailableOffer} from '../trip';
import {
  assignOffers,
  groupBySharedKeys,
  type OfferClaim,
  type UnitPool,
} from '../trip/assignOffers';
import type {Quote} from './quotes';

/** One item, bought at one retailer. */
export interface ItemPurchase {
  itemId: string;
  quote: Quote;
  /** The fraction of the quote's amount that is compared; at most 1. */
  scale: number;
}

export interface NetPurchase extends ItemPurchase {
  /** An offer that needs units of several items is divided among them. */
  discounts: {offer: Offer; cents: number}[];
  /** The quote less the discounts, times `scale`. */
  netCents: number;
}

type PurchaseClaim = OfferClaim<UnitPool & {purchase: ItemPurchase}>;

export function listQuoteOffers({parts}: Quote): AvailableOffer[] {
  return parts.flatMap(({offers}) => offers);
}

/** Partitions `values` so that no two groups have an offer in common. */
export function groupBySharedOffers<Value>(
  values: readonly Value[],
  listOffers: (value: Value) => AvailableOffer[],
): Value[][] {
  return groupBySharedKeys(values, value =>
    listOffers(value).map(({offer}) => offer.id),
  );
}

function listClaims(purchases: ItemPurchase[]): PurchaseClaim[] {
  const claimsByKey = new Map<string, PurchaseClaim>();
  for (const purchase of purchases) {
    for (const {cents, unitCount, offers} of purchase.quote.parts) {
      const pool = {
        purchase,
        unitCents: Math.floor(cents / unitCount),
        unitCount,
        scale: purchase.scale,
      };
      for (const availableOffer of offers) {
        const key = availableOffer.offer.id + purchase.quote.retailerId;
        const claim = claimsByKey.get(key) ?? {...availableOffer, pools: []};
        claim.pools.push(pool);
        claimsByKey.set(key, claim);
      }
    }
  }
  return [...claimsByKey.values()];
}

/**
 * Subtracts offers from `purchases`, which the result has in another order. A unit earns one offer, and no
 * more than its price. An offer needs its minimum quantity at one retailer, and pays once there, within its limit.
 */
export function allocateOffers(
  purchases: readonly ItemPurchase[],
): NetPurchase[] {
  return groupBySharedOffers(purchases, ({quote}) =>
    listQuoteOffers(quote),
  ).flatMap(group => {
    const unitDiscounts = assignOffers(listClaims(group));
    return group.map(purchase => {
      const centsByOffer = new Map<Offer, number>();
      unitDiscounts
        .filter(({pool}) => pool.purchase === purchase)
        .forEach(({offer, cents}) =>
          centsByOffer.set(offer, (centsByOffer.get(offer) ?? 0) + cents),
        );
      const discounts = Array.from(centsByOffer, ([offer, cents]) => ({
        offer,
        cents,
      }));
      const paidCents =
        purchase.quote.cents - sumBy(discounts, ({cents}) => cents);
      return {
        ...purchase,
        discounts,
        netCents: Math.round(paidCents * purchase.scale),
      };
    });
  });
}

export function sumNetCents(purchases: readonly NetPurchase[]): number {
  return sumBy(purchases, ({netCents}) => netCents);
}
