export const offerVersionsMigration = '';
