export * from './destination';
export * from './payout';
