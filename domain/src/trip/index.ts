export {isPaidItem, isTripItem} from './cartUnits';
export * from './checkout';
export * from './offerRules';
export * from './receiptItems';
export * from './scannedOffers';
