export * from './databaseProxy';
export * from './serverProcess';
export * from './testCluster';
