export * from './allergen';
export * from './checkAllergens';
export * from './allergenAlerts';
export * from './prepareAllergenCheck';
