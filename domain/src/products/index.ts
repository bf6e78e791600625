export * from './nutriScore';
export * from './product';
