export * from './activationRules';
export * from './mailbox';
export * from './offer';
export * from './offerFilter';
export * from './offerHighlights';
export * from './offerPhase';
export * from './offerVersions';
