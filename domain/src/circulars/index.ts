export * from './circularDeal';
export * from './dealSearch';
