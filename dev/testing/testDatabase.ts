import {DAY_MS} from '@cartpenny/domain';
import {hash, randomBytes} from 'node:crypto';
import pg from 'pg';
import {dependencies} from '../../server/package.json';
import {migrateDatabase} from '../../server/src/database/migrate';
import {migrationScripts} from '../../server/src/database/migrations';
import {createLogger} from '../../server/src/logger';
import {
  acquireSessionLock,
  disconnectAndDropDatabase,
  hasDatabase,
  replaceDatabaseName,
  withMaintenanceClient,
} from '../server/databaseSetup';
import {readDevEnvironment} from '../server/devEnvironment';

/** Captures the day on which a test database or template was created. */
const DATABASE_NAME_PATTERN = /^cartpenny_(?:test|template)_(\d+)_\w+$/;

function getEpochDay(): number {
  return Math.floor(Date.now() / DAY_MS);
}

function generateDatabaseName(): string {
  return `cartpenny_test_${getEpochDay()}_${randomBytes(6).toString('hex')}`;
}

/** Returns the address of a database that does not exist yet. */
export function generateDatabaseUrl(): string {
  return replaceDatabaseName(
    readDevEnvironment().DATABASE_URL,
    generateDatabaseName(),
  );
}

/** Checkouts with equal migrations share a template. Only its owner may clone it, so the role is part of the hash. */
function getTemplateName({user}: pg.Client): string {
  const inputs = [user, dependencies['graphile-worker'], migrationScripts];
  return `cartpenny_template_${getEpochDay()}_${hash('md5', JSON.stringify(inputs))}`;
}

/** Drops the role's templates, and the databases of killed runs, from before yesterday. No current run uses those. */
async function dropStaleDatabases(client: pg.Client): Promise<void> {
  const {rows} = await client.query<{datname: string}>(
    `select datname from pg_database
     where pg_get_userbyid(datdba) = current_user
       and substring(datname from $1)::numeric < floor(extract(epoch from now()) / 86400) - 1`,
    [DATABASE_NAME_PATTERN.source],
  );
  for (const {datname} of rows) {
    await disconnectAndDropDatabase(client, datname);
  }
}

function createTemplate(
  databaseUrl: string,
  templateName: string,
): Promise<void> {
  return withMaintenanceClient(databaseUrl, async client => {
    await acquireSessionLock(client, templateName);
    if (await hasDatabase(client, templateName)) {
      return;
    }
    await dropStaleDatabases(client);
    // The rename publishes the template, so that a partly migrated one is never cloned.
    const temporaryName = generateDatabaseName();
    await client.query(`create database ${temporaryName}`);
    try {
      await migrateDatabase(
        replaceDatabaseName(databaseUrl, temporaryName),
        createLogger('silent'),
      );
      await client.query(
        `alter database ${temporaryName} rename to ${templateName}`,
      );
    } finally {
      await disconnectAndDropDatabase(client, temporaryName);
    }
  });
}

/** Creates the database at `databaseUrl` from a migrated template, unless it exists. */
export function cloneTemplateIfMissing(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, async (client, databaseName) => {
    if (await hasDatabase(client, databaseName)) {
      return;
    }
    const templateName = getTemplateName(client);
    if (!(await hasDatabase(client, templateName))) {
      await createTemplate(databaseUrl, templateName);
    }
    await client.query(
      `create database ${pg.escapeIdentifier(databaseName)} template ${templateName}`,
    );
  });
}
