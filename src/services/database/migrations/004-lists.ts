export const listsMigration: string[] = [];
