import type {Database} from '../database/Database';

/** Runs one statement on every table that has a `user_id` column. */
function queryUserTables(
  database: Database,
  createStatement: (tableName: string) => string,
  parameters: string[],
): Promise<void> {
  return database.runTransaction(async transaction => {
    const tables = await transaction.query<{name: string; sql: string}>(
      "SELECT name, sql FROM sqlite_master WHERE type = 'table'",
    );
    for (const {name} of tables.filter(({sql}) => /\buser_id\b/.test(sql))) {
      await transaction.query(createStatement(name), parameters);
    }
  });
}

export function eraseUserRows(
  database: Database,
  userId: string,
): Promise<void> {
  return queryUserTables(
    database,
    tableName => `DELETE FROM ${tableName} WHERE user_id = ?`,
    [userId],
  );
}

export function moveUserRows(
  database: Database,
  sourceUserId: string,
  targetUserId: string,
): Promise<void> {
  return queryUserTables(
    database,
    tableName =>
      `UPDATE OR REPLACE ${tableName} SET user_id = ? WHERE user_id = ?`,
    [targetUserId, sourceUserId],
  );
}
