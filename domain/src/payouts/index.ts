export * from './destination';
export * from './payout';
export * from './senderIds';
export * from './staffPayout';
