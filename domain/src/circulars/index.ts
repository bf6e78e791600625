export * from './circularDeal';
export * from './circularSummary';
export * from './dealSearch';
export {formatUnitPrice, parseDealPrice} from './unitPrice';
