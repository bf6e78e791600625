export const reviewsMigration = ``;
