import pg from 'pg';
import {
  createClientConfig,
  explainConnectionError,
} from '../../server/src/database/connection';
import {StartupError} from '../../server/src/startupError';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `runStatements` on the maintenance database of the server at `databaseUrl`. */
export async function withMaintenanceClient(
  databaseUrl: string,
  runStatements: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(
    databaseUrl,
    MAINTENANCE_DATABASE_NAME,
  );
  const client = new pg.Client(createClientConfig(maintenanceUrl));
  try {
    await client.connect().catch((error: unknown) => {
      throw explainConnectionError(error, maintenanceUrl);
    });
    await runStatements(
      client,
      decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
    );
  } catch (error) {
    throw (error as pg.DatabaseError).code === INSUFFICIENT_PRIVILEGE_CODE
      ? new StartupError(
          `Role "${client.user}" cannot create databases: run 'ALTER ROLE "${client.user}" CREATEDB;' as a PostgreSQL superuser.`,
        )
      : error;
  } finally {
    await client.end();
  }
}

/** Waits for the advisory lock `lockName`. It is released when `client` disconnects, also if its process is killed. */
export async function acquireSessionLock(
  client: pg.Client,
  lockName: string,
): Promise<void> {
  await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [
    lockName,
  ]);
}

export async function hasDatabase(
  client: pg.Client,
  databaseName: string,
): Promise<boolean> {
  const {rowCount} = await client.query(
    'select from pg_database where datname = $1',
    [databaseName],
  );
  return rowCount === 1;
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, async (client, databaseName) => {
    if (!(await hasDatabase(client, databaseName))) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)}`,
      );
    }
  });
}

/**
 * `with (force)` is refused to a role that is no superuser while autovacuum is connected.
 * A plain drop cancels autovacuum, and waits for the terminated sessions to end.
 */
export async function disconnectAndDropDatabase(
  client: pg.Client,
  databaseName: string,
): Promise<void> {
  await client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [databaseName],
  );
  await client.query(
    `drop database if exists ${pg.escapeIdentifier(databaseName)}`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, disconnectAndDropDatabase);
}
