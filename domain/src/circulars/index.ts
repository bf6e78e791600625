export * from './circularDeal';
export * from './dealSearch';
export {formatUnitPrice} from './unitPrice';
