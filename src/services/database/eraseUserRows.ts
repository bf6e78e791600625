import type {Database} from './Database';

/** Deletes a user's rows from every table that has a `user_id` column. */
export function eraseUserRows(
  database: Database,
  userId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const tables = await transaction.query<{name: string; sql: string}>(
      "SELECT name, sql FROM sqlite_master WHERE type = 'table'",
    );
    for (const {name} of tables.filter(({sql}) => /\buser_id\b/.test(sql))) {
      await transaction.query(`DELETE FROM ${name} WHERE user_id = ?`, [
        userId,
      ]);
    }
  });
}
