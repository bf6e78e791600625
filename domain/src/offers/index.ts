export * from './offer';
export * from './activationRules';
