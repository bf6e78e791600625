import {minBy} from 'es-toolkit/array/minBy';
import {partition} from 'es-toolkit/array/partition';
import type {Quantity} from '../circulars/packageSize';
import type {ItemPurchase} from './allocateOffers';
import {divideAmounts} from './amounts';
import type {PricedItem} from './priceItems';
import type {Quote} from './quotes';

/** Packages of unknown size whose prices are further apart are not of one size. */
const MAX_PACKAGE_PRICE_RATIO = 2.5;

export interface ComparableItem extends PricedItem {
  /** The amount at which quotes of different sizes are compared; null if each is compared whole. */
  comparedAmount: Quantity | null;
  /** The quotes that can be compared with one another. */
  purchasesByRetailerId: Map<string, ItemPurchase>;
}

/** Returns the stated amount, or else the smallest on sale, so that no saving is overstated. */
function findCommonAmount(
  quotes: Quote[],
  statedAmount: Quantity | null,
): Quantity | null {
  const allAmounts = quotes.flatMap(({amount}) => amount ?? []);
  if (allAmounts.some(amount => divideAmounts(amount, statedAmount))) {
    return statedAmount;
  }
  const [counts, measures] = partition(
    allAmounts,
    ({dimension}) => dimension === 'count',
  );
  const amounts = counts.length > measures.length ? counts : measures;
  return minBy(amounts, amount => divideAmounts(amount, amounts[0]!)!) ?? null;
}

/** True if nothing suggests that the quotes are for different amounts, so that those of unknown size compare as packages. */
function areSimilarPackages(
  quotes: Quote[],
  commonAmount: Quantity | null,
  quantity: number,
): boolean {
  const prices = quotes.map(({cents}) => cents);
  return (
    Math.max(...prices) <= MAX_PACKAGE_PRICE_RATIO * Math.min(...prices) &&
    quotes.every(
      ({amount, parts}) =>
        parts[0].weightBasis === null &&
        parts.reduce((sum, {unitCount}) => sum + unitCount, 0) === quantity &&
        (!amount || divideAmounts(amount, commonAmount) === 1),
    )
  );
}

export function createComparableItem(pricedItem: PricedItem): ComparableItem {
  const {item, statedAmount, quotesByRetailerId} = pricedItem;
  const quotes = [...quotesByRetailerId.values()];
  const commonAmount = findCommonAmount(quotes, statedAmount);
  const unsizedScale = areSimilarPackages(quotes, commonAmount, item.quantity)
    ? 1
    : null;
  const purchases = quotes.flatMap(quote => {
    const scale = quote.amount
      ? divideAmounts(commonAmount, quote.amount)
      : unsizedScale;
    return scale === null
      ? []
      : {itemId: item.id, quote, scale: Math.min(scale, 1)};
  });
  return {
    ...pricedItem,
    comparedAmount: purchases.some(({scale}) => scale < 1)
      ? commonAmount
      : null,
    purchasesByRetailerId: new Map(
      purchases.map(purchase => [purchase.quote.retailerId, purchase]),
    ),
  };
}
