export {isPaidItem, isTripItem} from './cartUnits';
export * from './checkout';
export * from './offerRules';
export {calculateOfferValue} from './offerValue';
export * from './receiptItems';
export * from './scannedOffers';
