export * from './claimRules';
export * from './dateRules';
export * from './extraction';
