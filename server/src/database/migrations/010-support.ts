export const supportMigration = ``;
