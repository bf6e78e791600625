import {sumBy} from 'es-toolkit/math/sumBy';
import type {Offer} from '../offers';
import type {AvailableOffer} from './offerRules';

/** Bounds the search among many overlapping offers. It tries the largest first, and each result is valid. */
const MAX_VISIT_COUNT = 1000;

/** Units that are interchangeable. */
export interface UnitPool {
  unitCount: number;
  /** The most that one unit can earn. */
  unitCents: number;
  /** The weight of this pool's discounts in the sum that is maximized. */
  scale: number;
}

/** One offer on one retailer's receipt. */
export interface OfferClaim<Pool extends UnitPool> extends AvailableOffer {
  pools: Pool[];
}

interface UnitDiscount<Pool> {
  pool: Pool;
  offer: Offer;
  cents: number;
}

/** Partitions `values` so that no two groups have a key in common. */
export function groupBySharedKeys<Value>(
  values: readonly Value[],
  listKeys: (value: Value) => unknown[],
): Value[][] {
  type Group = {values: Value[]; keys: unknown[]};
  const groups = new Set<Group>();
  const groupsByKey = new Map<unknown, Group>();
  for (const value of values) {
    const keys = listKeys(value);
    const group = {values: [value], keys};
    for (const key of keys) {
      const other = groupsByKey.get(key);
      if (other && groups.delete(other)) {
        group.values = other.values.concat(group.values);
        group.keys = [...new Set(other.keys.concat(group.keys))];
      }
    }
    group.keys.forEach(key => groupsByKey.set(key, group));
    groups.add(group);
  }
  return Array.from(groups, group => group.values);
}

/** Orders offers by their amount per unit, largest first. */
export function compareUnitAmounts(
  left: AvailableOffer,
  right: AvailableOffer,
): number {
  return (
    right.amountCents / right.offer.minQuantity -
    left.amountCents / left.offer.minQuantity
  );
}

export function countPoolUnits(pools: readonly UnitPool[]): number {
  return sumBy(pools, ({unitCount}) => unitCount);
}

/**
 * Searches depth first for the assignment of units to claims that saves the most. A unit earns one offer,
 * a claim needs its offer's minimum quantity, and an offer pays for at most `remainingCount` claims.
 */
export function assignOffers<Pool extends UnitPool>(
  allClaims: readonly OfferClaim<Pool>[],
): UnitDiscount<Pool>[] {
  const claims = allClaims
    .filter(({offer, pools}) => countPoolUnits(pools) >= offer.minQuantity)
    .sort(compareUnitAmounts);
  const usedCountsByPool = new Map<Pool, number>();
  const discounts: UnitDiscount<Pool>[] = [];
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
    for (let index = firstPoolIndex; index < pools.length; index++) {
      const pool = pools[index]!;
      const usedCount = usedCountsByPool.get(pool) ?? 0;
      if (usedCount < pool.unitCount && ++visitCount <= MAX_VISIT_COUNT) {
        const cents = Math.min(shareCents, pool.unitCents);
        usedCountsByPool.set(pool, usedCount + 1);
        discounts.push({pool, offer, cents});
        assignUnits(
          claimIndex,
          index,
          missingCount - 1,
          savedCents + cents * pool.scale,
        );
        discounts.pop();
        usedCountsByPool.set(pool, usedCount);
      }
    }
  }

  visitClaim(0, 0);
  return best.discounts;
}
