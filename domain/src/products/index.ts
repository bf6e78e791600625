export * from './nutrients';
export * from './nutriScore';
export * from './product';
export * from './productAllergens';
