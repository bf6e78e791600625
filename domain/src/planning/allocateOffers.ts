import {sumBy} from 'es-toolkit/math/sumBy';
import type {AvailableOffer} from './earnedOffers';
import type {Offer} from '../offers';
import type {Quote} from './quotes';

/** Bounds the search among many overlapping offers. It tries the largest first, and each result is valid. */
const MAX_VISIT_COUNT = 1000;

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

interface UnitPool {
  purchase: ItemPurchase;
  unitCents: number;
  freeCount: number;
}

/** One offer on one retailer's receipt. */
interface Claim extends AvailableOffer {
  pools: UnitPool[];
}

interface UnitDiscount {
  purchase: ItemPurchase;
  offer: Offer;
  cents: number;
}

export function listQuoteOffers({parts}: Quote): AvailableOffer[] {
  return parts.flatMap(({offers}) => offers);
}

/** Partitions `values` so that no two groups have an offer in common. */
export function groupBySharedOffers<Value>(
  values: readonly Value[],
  listOffers: (value: Value) => AvailableOffer[],
): Value[][] {
  type Group = {values: Value[]; offerIds: string[]};
  const groups = new Set<Group>();
  const groupsByOfferId = new Map<string, Group>();
  for (const value of values) {
    const offerIds = listOffers(value).map(({offer}) => offer.id);
    const group = {values: [value], offerIds};
    for (const id of offerIds) {
      const other = groupsByOfferId.get(id);
      if (other && groups.delete(other)) {
        group.values = other.values.concat(group.values);
        group.offerIds = [...new Set(other.offerIds.concat(group.offerIds))];
      }
    }
    group.offerIds.forEach(id => groupsByOfferId.set(id, group));
    groups.add(group);
  }
  return Array.from(groups, group => group.values);
}

function listClaims(purchases: ItemPurchase[]): Claim[] {
  const claimsByKey = new Map<string, Claim>();
  for (const purchase of purchases) {
    for (const {cents, unitCount, offers} of purchase.quote.parts) {
      const pool = {
        purchase,
        unitCents: Math.floor(cents / unitCount),
        freeCount: unitCount,
      };
      for (const availableOffer of offers) {
        const key = availableOffer.offer.id + purchase.quote.retailerId;
        const claim = claimsByKey.get(key) ?? {...availableOffer, pools: []};
        claim.pools.push(pool);
        claimsByKey.set(key, claim);
      }
    }
  }
  return [...claimsByKey.values()]
    .filter(
      ({offer, pools}) =>
        sumBy(pools, ({freeCount}) => freeCount) >= offer.minQuantity,
    )
    .sort((left, right) => right.amountCents - left.amountCents);
}

/** Searches depth first for the assignment of units to claims that saves the most. */
function findBestDiscounts(claims: Claim[]): UnitDiscount[] {
  const discounts: UnitDiscount[] = [];
  let best = {savedCents: 0, discounts: [...discounts]};
  let visitCount = 0;

  function visitClaim(claimIndex: number, savedCents: number): void {
    if (savedCents > best.savedCents) {
      best = {savedCents, discounts: [...discounts]};
    }
    const claim = claims[claimIndex];
    if (claim && ++visitCount <= MAX_VISIT_COUNT) {
      const {id, minQuantity} = claim.offer;
      const usedCount =
        discounts.filter(({offer}) => offer.id === id).length / minQuantity;
      if (usedCount < claim.remainingCount) {
        assignUnits(claimIndex, 0, minQuantity, savedCents);
      }
      visitClaim(claimIndex + 1, savedCents);
    }
  }

  function assignUnits(
    claimIndex: number,
    firstPoolIndex: number,
    missingCount: number,
    savedCents: number,
  ): void {
    if (missingCount === 0) {
      visitClaim(claimIndex + 1, savedCents);
      return;
    }
    const {offer, amountCents, pools} = claims[claimIndex]!;
    // These shares add up to amountCents exactly.
    const shareCents = Math.floor(
      (amountCents + missingCount - 1) / offer.minQuantity,
    );
    pools.forEach((pool, poolIndex) => {
      if (
        poolIndex >= firstPoolIndex &&
        pool.freeCount > 0 &&
        ++visitCount <= MAX_VISIT_COUNT
      ) {
        const cents = Math.min(shareCents, pool.unitCents);
        pool.freeCount--;
        discounts.push({purchase: pool.purchase, offer, cents});
        assignUnits(
          claimIndex,
          poolIndex,
          missingCount - 1,
          savedCents + cents * pool.purchase.scale,
        );
        discounts.pop();
        pool.freeCount++;
      }
    });
  }

  visitClaim(0, 0);
  return best.discounts;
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
    const unitDiscounts = findBestDiscounts(listClaims(group));
    return group.map(purchase => {
      const centsByOffer = new Map<Offer, number>();
      unitDiscounts
        .filter(discount => discount.purchase === purchase)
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
