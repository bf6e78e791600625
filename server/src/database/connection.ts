import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import {userInfo} from 'node:os';
import pg, {type ClientConfig, type Pool, type PoolConfig} from 'pg';
import type {Logger} from 'pino';
import {StartupError} from '../startupError';
import {createKyselyPool} from './kyselyPool';
import type {Database, Tables} from './schema';

export const CONNECTION_TIMEOUT_MS = 10_000;
/** The operating system's default leaves a half-open connection undetected for two hours. */
const KEEP_ALIVE_DELAY_MS = 10_000;

// pg takes its default user from $USER, which can be unset. psql uses the operating-system user.
pg.defaults.user ??= userInfo().username;

const {DATE, INT8, TIMESTAMPTZ} = pg.types.builtins;
const parseTimestamp: (value: string) => Date =
  pg.types.getTypeParser(TIMESTAMPTZ);
const UTC_TIMESTAMP_PATTERN = /^([\d-]{10}) ([\d:]{8})\.?(\d{0,3})\d*\+00$/;

/** Rewrites a UTC server's text directly, which is several times faster than a round trip through Date. */
function convertToInstant(timestamp: string): string {
  const match = UTC_TIMESTAMP_PATTERN.exec(timestamp);
  return match
    ? `${match[1]}T${match[2]}.${match[3]!.padEnd(3, '0')}Z`
    : parseTimestamp(timestamp).toISOString();
}

const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(DATE, value => value);
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(TIMESTAMPTZ, convertToInstant);

export function createClientConfig(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: typeParsers,
  };
}

/** Converts a failure to connect to `databaseUrl` into one line that says how to fix it. */
export function explainConnectionError(
  error: unknown,
  databaseUrl: string,
): StartupError {
  const {code, message} = error as NodeJS.ErrnoException;
  const {host, port, user, database} = new pg.Client(databaseUrl);
  const urlExample = `DATABASE_URL=postgres://USER:PASSWORD@${host}:${port}/DATABASE`;
  if (code === '28P01' || /password/i.test(message)) {
    return new StartupError(
      `PostgreSQL needs a valid password for role "${user}": set ${urlExample} in .env.`,
    );
  }
  if (code === '28000') {
    return new StartupError(
      `PostgreSQL refused role "${user}" (${message}): run "createuser --createdb ${user}" as a PostgreSQL superuser, or set ${urlExample} in .env.`,
    );
  }
  if (code === '3D000') {
    return new StartupError(
      `Database "${database}" does not exist: run "createdb ${database}", or correct DATABASE_URL.`,
    );
  }
  return new StartupError(
    `No PostgreSQL server answered at ${host}:${port} (${code ?? message}): start it, or set DATABASE_URL in .env.`,
  );
}

export async function connectPool(
  databaseUrl: string,
  poolOptions: PoolConfig,
  logger: Logger,
): Promise<Pool> {
  const pool = new pg.Pool({
    ...createClientConfig(databaseUrl),
    ...poolOptions,
  });
  // Without listeners, a dropped connection is an uncaught exception. The pool repeats its idle clients' errors.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({error}, 'database connection lost'),
    ),
  );
  try {
    (await pool.connect()).release();
  } catch (error) {
    await pool.end();
    throw explainConnectionError(error, databaseUrl);
  }
  return pool;
}

/** Returns true if a query failed because PostgreSQL is unreachable, overloaded or over the statement timeout. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    // Classes 08 (connection), 40 (deadlock), 53 (resources) and 57 (shutdown, timeout);
    // 25006 (a demoted primary) and 25P03 (idle transaction timeout).
    return /^(08|40|53|57|25006|25P03)/.test(error.code ?? '');
  }
  const {code = '', message = ''} = Object(error) as NodeJS.ErrnoException;
  return (
    /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/.test(
      code,
    ) ||
    /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/.test(
      message,
    )
  );
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({pool: createKyselyPool(pool)}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}
