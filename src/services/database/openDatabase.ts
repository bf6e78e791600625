import type {SqlDriver} from '../../device';
import {Database} from './Database';
import {migrations} from './migrations';

/** Applies pending migrations in one transaction, so that an interrupted upgrade leaves the old schema whole. */
export async function openDatabase(
  driver: SqlDriver,
  onCreate?: () => void,
): Promise<Database> {
  const database = new Database(driver);
  await database.runTransaction(async transaction => {
    await transaction.query(
      'CREATE TABLE IF NOT EXISTS applied_migrations (name TEXT PRIMARY KEY)',
    );
    const appliedRows = await transaction.query<{name: string}>(
      'SELECT name FROM applied_migrations',
    );
    if (appliedRows.length === 0) {
      onCreate?.();
    }
    for (const [name, statements] of Object.entries(migrations)) {
      if (!appliedRows.some(row => row.name === name)) {
        for (const statement of statements) {
          await transaction.query(statement);
        }
        await transaction.query('INSERT INTO applied_migrations VALUES (?)', [
          name,
        ]);
      }
    }
  });
  return database;
}
