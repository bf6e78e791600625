export const householdsMigration = '';
