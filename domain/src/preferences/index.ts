export * from './preference';
export * from './retailerSuggestions';
