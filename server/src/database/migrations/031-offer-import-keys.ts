/**
 * PostgreSQL locks a row against foreign-key checks when an update changes a column that a foreign key could
 * reference. No foreign key can use a partial index, so a new import_key does not wait for activations and claims.
 */
export const offerImportKeysMigration = `
  alter table offers drop constraint offers_import_key_key;
  create unique index on offers (import_key) where import_key is not null;
`;
