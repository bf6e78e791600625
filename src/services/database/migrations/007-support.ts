export const supportMigration: string[] = [];
