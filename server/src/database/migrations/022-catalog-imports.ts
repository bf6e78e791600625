export const catalogImportsMigration = '';
