import {chunk} from 'es-toolkit/array/chunk';
import {sumBy} from 'es-toolkit/math/sumBy';
import type {Steps} from '../common';
import {
  allocateOffers,
  groupBySharedOffers,
  listQuoteOffers,
  sumNetCents,
  type ItemPurchase,
  type NetPurchase,
} from './allocateOffers';
import type {ComparableItem} from './comparableItems';

/** Items that share offers are tried in every combination, this many at a time. */
const MAX_COMBINED_ITEM_COUNT = 7;

/** An item's purchases at two retailers, the one with the lower price before offers first. */
type Alternatives = [ItemPurchase, ItemPurchase];

function getGrossCents({quote, scale}: ItemPurchase): number {
  return Math.round(quote.cents * scale);
}

/** False if the second alternative costs more even with all of its offers. */
function isUndecided([first, second]: Alternatives): boolean {
  return (
    getGrossCents(second) - getGrossCents(first) <
    sumBy(listQuoteOffers(second.quote), ({amountCents}) => amountCents)
  );
}

/** The retailer of one item can decide whether another earns a buy-2 offer, or one with a limit. */
function* assignGroup(group: Alternatives[]): Steps<NetPurchase[]> {
  let bestChoices = group.map(([first]) => first);
  let bestPurchases = allocateOffers(bestChoices);
  yield;
  const undecidedIndexes = [...group.keys()].filter(index =>
    isUndecided(group[index]!),
  );
  for (const indexes of chunk(undecidedIndexes, MAX_COMBINED_ITEM_COUNT)) {
    for (
      let combination = 1;
      combination < 2 ** indexes.length;
      combination++
    ) {
      const choices = [...bestChoices];
      indexes.forEach((index, bitIndex) => {
        choices[index] =
          group[index]![Math.floor(combination / 2 ** bitIndex) % 2]!;
      });
      const purchases = allocateOffers(choices);
      if (sumNetCents(purchases) < sumNetCents(bestPurchases)) {
        bestChoices = choices;
        bestPurchases = purchases;
      }
      yield;
    }
  }
  return bestPurchases;
}

function* splitBetween(
  items: ComparableItem[],
  leftId: string,
  rightId: string,
): Steps<NetPurchase[]> {
  const alternatives = items.map(({purchasesByRetailerId}): Alternatives => {
    const left = purchasesByRetailerId.get(leftId)!;
    const right = purchasesByRetailerId.get(rightId)!;
    return getGrossCents(right) < getGrossCents(left)
      ? [right, left]
      : [left, right];
  });
  const purchases: NetPurchase[] = [];
  for (const group of groupBySharedOffers(alternatives, pair =>
    pair.flatMap(({quote}) => listQuoteOffers(quote)),
  )) {
    purchases.push(...(yield* assignGroup(group)));
  }
  return purchases;
}

/** Returns the cheapest way to buy `items` at one or two of `retailerIds`. Each item must be comparable at all of them. */
export function* findCheapestSplit(
  items: ComparableItem[],
  retailerIds: string[],
): Steps<NetPurchase[] | null> {
  let bestPurchases: NetPurchase[] | null = null;
  for (const [index, leftId] of retailerIds.entries()) {
    for (const rightId of retailerIds.slice(index + 1)) {
      const purchases = yield* splitBetween(items, leftId, rightId);
      if (
        !bestPurchases ||
        sumNetCents(purchases) < sumNetCents(bestPurchases)
      ) {
        bestPurchases = purchases;
      }
    }
  }
  return bestPurchases;
}
