export const listsMigration = ``;
