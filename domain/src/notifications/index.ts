export * from './expiryReminders';
export * from './feed';
export * from './notificationKinds';
