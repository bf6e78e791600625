export * from './brandReport';
export * from './dateRange';
export * from './fileNames';
export * from './financeReport';
