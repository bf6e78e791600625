export * from './claimRules';
export * from './dateRules';
export * from './extraction';
export * from './typedDate';
export * from './receipt';
export * from './receiptForm';
export * from './spending';
export * from './submission';
