export * from './signInCode';
export * from './user';
