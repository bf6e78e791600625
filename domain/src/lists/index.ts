export * from './invite';
export * from './itemAdditions';
export * from './itemOrder';
export * from './list';
export * from './merge';
export * from './operation';
