export const sessionsMigration = '';
