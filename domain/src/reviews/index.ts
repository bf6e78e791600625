export * from './approvalRules';
export * from './decision';
export * from './draft';
export * from './flags';
export * from './lineForm';
export * from './queue';
export * from './staffReceipt';
