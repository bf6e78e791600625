import {runMigrations} from 'graphile-worker';
import {Migrator, sql, type Migration} from 'kysely';
import type {Logger} from 'pino';
import {createJobLogger} from '../jobs/jobLogger';
import {connectPool, createDatabase} from './connection';
import {migrationScripts} from './migrations';

const MIGRATION_LOCK_ID = 7_301_001;

export async function getMigrations(): Promise<Record<string, Migration>> {
  return Object.fromEntries(
    Object.entries(migrationScripts).map(
      ([name, script]): [string, Migration] => [
        name,
        {
          async up(database) {
            await sql.raw(script).execute(database);
          },
        },
      ],
    ),
  );
}

/** Applies the job queue's and the application's migrations. Concurrent processes wait for one another. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  // A separate pool has no statement timeout.
  const pool = await connectPool(databaseUrl, {}, logger);
  const lockClient = await pool.connect();
  try {
    await lockClient.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await runMigrations({pgPool: pool, logger: createJobLogger(logger)});
    const {error} = await new Migrator({
      db: createDatabase(pool),
      provider: {getMigrations},
    }).migrateToLatest();
    if (error) {
      throw error;
    }
  } finally {
    // Closing the connection releases its advisory lock.
    lockClient.release(true);
    await pool.end();
  }
}
