import {memoize} from 'es-toolkit/function/memoize';
import {sumBy} from 'es-toolkit/math/sumBy';
import {
  filterInSteps,
  forEachInSteps,
  sortInSteps,
  type Steps,
} from '../common';
import type {ListItem} from '../lists';
import {
  assignOffers,
  compareUnitAmounts,
  countPoolUnits,
  groupBySharedKeys,
  type OfferClaim,
  type UnitPool,
} from './assignOffers';
import type {AvailableOffer} from './offerRules';

/** An item whose `retailerId` is null can be bought with any other. */
export type ValuedItem = Pick<ListItem, 'id' | 'quantity' | 'retailerId'>;

export interface ValuedMatch extends AvailableOffer {
  items: readonly ValuedItem[];
}

interface ItemClaim extends OfferClaim<UnitPool> {
  /** Equal for claims that need the same number of units from the same items. */
  demandKey: string;
  /** True if the offer has more claims than it can pay. */
  isLimited: boolean;
}

function* listClaims(matches: readonly ValuedMatch[]): Steps<ItemClaim[]> {
  const getPool = memoize(
    ({quantity}: ValuedItem): UnitPool => ({
      unitCount: quantity,
      unitCents: Infinity,
      scale: 1,
    }),
    {getCacheKey: ({id}) => id},
  );
  const claims: ItemClaim[] = [];
  yield* forEachInSteps(matches, ({items, ...availableOffer}) => {
    const {offer, remainingCount} = availableOffer;
    const retailerIds = new Set(items.flatMap(item => item.retailerId ?? []));
    for (const retailerId of retailerIds.size > 0 ? retailerIds : [null]) {
      const receiptItems = items.filter(
        item => (item.retailerId ?? retailerId) === retailerId,
      );
      claims.push({
        ...availableOffer,
        pools: receiptItems.map(item => getPool(item)),
        demandKey: [
          offer.minQuantity,
          ...receiptItems.map(({id}) => id),
        ].join(),
        isLimited: retailerIds.size > remainingCount,
      });
    }
  });
  return claims;
}

/** Drops the claims whose units go to larger ones with the same demand, so that the search does not grow with the catalog. */
function* dropDominatedClaims(claims: ItemClaim[]): Steps<ItemClaim[]> {
  const claimedCountsByKey = new Map<string, number>();
  return yield* filterInSteps(
    yield* sortInSteps(claims, compareUnitAmounts),
    ({offer, pools, demandKey, isLimited}) => {
      const claimedCount =
        (claimedCountsByKey.get(demandKey) ?? 0) + offer.minQuantity;
      if (!isLimited) {
        claimedCountsByKey.set(demandKey, claimedCount);
      }
      return claimedCount <= countPoolUnits(pools);
    },
  );
}

/** Returns the most cents that buying the matched items can earn, by the rule of `assignOffers`. */
export function* calculateOfferValue(
  matches: readonly ValuedMatch[],
): Steps<number> {
  let totalCents = 0;
  for (const claims of groupBySharedKeys(
    yield* dropDominatedClaims(yield* listClaims(matches)),
    ({offer, pools}) => [offer.id, ...pools],
  )) {
    yield;
    totalCents += sumBy(assignOffers(claims), ({cents}) => cents);
  }
  return totalCents;
}
