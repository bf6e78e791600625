export * from './apiError';
export * from './operation';
export * from './route';
