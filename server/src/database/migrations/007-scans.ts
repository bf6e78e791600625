export const scansMigration = ``;
