export const spendingMigration = '';
