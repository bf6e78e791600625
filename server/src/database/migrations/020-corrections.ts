export const correctionsMigration = '';
