export * from './createTestCredit';
export * from './factories';
export {generateDatabaseUrl} from './testDatabase';
export * from './testServer';
export * from './waitUntil';
