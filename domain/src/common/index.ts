export * from './calendarDate';
export * from './clock';
export * from './codeFormat';
export * from './gtin';
export * from './money';
export * from './region';
export * from './schemas';
export * from './text';
