export * from './circularDeal';
export * from './dealSearch';
export {calculateItemPrice, formatUnitPrice} from './unitPrice';
