export const nutrientsMigration = '';
