export * from './sessionEnd';
export * from './signInCode';
export * from './user';
