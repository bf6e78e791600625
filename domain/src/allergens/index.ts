export * from './allergen';
export * from './checkAllergens';
