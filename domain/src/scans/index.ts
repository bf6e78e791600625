export * from './actionUrl';
export * from './parseScanContent';
export * from './scan';
export * from './scanContent';
export * from './scanText';
export * from './storeLabel';
