export const circularsMigration: string[] = [];
