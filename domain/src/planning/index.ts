export {sumNetCents, type NetPurchase} from './allocateOffers';
export {formatAmount} from './amounts';
export type {ComparableItem} from './comparableItems';
export * from './compareRetailers';
export * from './dueProducts';
export * from './netPrices';
export * from './planList';
export {indexOffers, type PriceSources} from './priceItems';
export {listPurchaseHistories, type PurchaseHistory} from './purchaseHistories';
export {
  getPoundCents,
  isWeightUnknown,
  type PlannedItem,
  type QuotePart,
} from './quotes';
