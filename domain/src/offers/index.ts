export * from './formatExpiry';
export * from './offer';
export * from './activationRules';
export * from './offerFilter';
