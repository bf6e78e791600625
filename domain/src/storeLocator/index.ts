export * from './distance';
export * from './postalCode';
export * from './storeLocation';
