export const preferencesMigration = '';
