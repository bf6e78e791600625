export const reportsMigration = '';
