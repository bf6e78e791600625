export * from './actionUrl';
export * from './parseScanContent';
export * from './scanContent';
export * from './storeLabel';
