export const scansMigration: string[] = [];
