export const operationsMigration = '';
