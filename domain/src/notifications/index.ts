export * from './expiryReminders';
export * from './feed';
