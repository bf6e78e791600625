export const catalogChangesMigration = '';
