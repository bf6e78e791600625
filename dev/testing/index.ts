export * from './createTestCredit';
export * from './factories';
export * from './testServer';
export * from './waitUntil';
