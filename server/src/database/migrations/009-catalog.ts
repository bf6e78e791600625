export const catalogMigration = ``;
