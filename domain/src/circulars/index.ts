export {calculateUnitPrice} from './unitPrice';
export * from './circularDeal';
export * from './circularSummary';
export * from './dealSearch';
export {calculateItemPrice, formatUnitPrice} from './unitPrice';
