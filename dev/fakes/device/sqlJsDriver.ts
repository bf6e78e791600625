import type {Database} from 'sql.js';
import type {SqlDriver, SqlRow, SqlValue} from '../../../src/device';
import {
  assertAndroidCompatibility,
  convertAndroidParameters,
} from './androidSql';

export interface SqlJsDriver extends SqlDriver {
  readonly isInTransaction: boolean;
  /** Returns the database file. An open transaction is rolled back. */
  exportDatabase(): Promise<Uint8Array>;
}

function queryRows(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): SqlRow[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: SqlRow[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Runs statements on sql.js under the restrictions of the Android driver. */
export function createSqlJsDriver(
  openDatabase: () => Promise<Database>,
): SqlJsDriver {
  let databasePromise: Promise<Database> | undefined;
  // The file is in memory, so a journal file would add no durability.
  const getDatabase = (): Promise<Database> =>
    (databasePromise ??= openDatabase().then(database =>
      database.run('PRAGMA journal_mode = MEMORY'),
    ));

  let isInTransaction = false;

  function runStatement(
    database: Database,
    sql: string,
    parameters: SqlValue[],
  ): SqlRow[] {
    const rows = queryRows(database, sql, parameters);
    if (/^\s*(BEGIN|COMMIT|END|ROLLBACK)\b/i.test(sql)) {
      isInTransaction = /^\s*BEGIN\b/i.test(sql);
    }
    return rows;
  }

  return {
    get isInTransaction() {
      return isInTransaction;
    },
    async executeStatement(sql, parameters) {
      assertAndroidCompatibility(sql, parameters.length);
      return runStatement(
        await getDatabase(),
        sql,
        convertAndroidParameters(sql, parameters),
      );
    },
    async exportDatabase() {
      const database = await getDatabase();
      if (isInTransaction) {
        runStatement(database, 'ROLLBACK', []);
      }
      return database.export();
    },
  };
}
