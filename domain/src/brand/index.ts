export * from './aisleTints';
export * from './palette';
export * from './retailerBrand';
