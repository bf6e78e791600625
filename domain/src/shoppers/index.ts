export * from './shopperRecord';
