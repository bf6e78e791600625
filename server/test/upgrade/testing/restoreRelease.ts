import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import {createFakeDevice, type FakeDevice} from '../../../../dev/fakes/device';
import {createDatabaseIfMissing} from '../../../../dev/server/databaseSetup';
import {
  generateDatabaseUrl,
  startTestServer,
  type TestServer,
} from '../../../../dev/testing';
import type {SqlRow} from '../../../../src/device';
import {createClientConfig} from '../../../src/database/connection';
import fixture from '../fixtures/1.2.0/server.json';

// The server and app of release 1.2.0 wrote every file in fixtures/1.2.0. Never edit them:
// if a migration changes a value on purpose, convert the expected value in the test.

type RowsByTable = Record<string, Record<string, unknown>[]>;

interface DeviceFixture {
  schema: string[];
  rowsByTable: Record<string, SqlRow[]>;
  keychain: Record<string, string>;
  settings: Record<string, string>;
  /** Base64 content by path. */
  files: Record<string, string>;
}

async function withClient<Result>(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(createClientConfig(databaseUrl));
  await client.connect();
  return runQueries(client).finally(() => client.end());
}

/** Returns the address of a new, unmigrated database with the fixture's content. */
export async function restoreDatabase(): Promise<string> {
  const databaseUrl = generateDatabaseUrl();
  const dump = await readFile(
    path.join(__dirname, '../fixtures/1.2.0/database.sql'),
    'utf8',
  );
  await createDatabaseIfMissing(databaseUrl);
  await withClient(databaseUrl, client => client.query(dump));
  return databaseUrl;
}

export function readAllRows(databaseUrl: string): Promise<RowsByTable> {
  return withClient(databaseUrl, async client => {
    client.setTypeParser(pg.types.builtins.BYTEA, String);
    const tables = await client.query(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    const rowsByTable: RowsByTable = {};
    for (const {tablename} of tables.rows) {
      rowsByTable[tablename] = (await client.query(`table ${tablename}`)).rows;
    }
    return rowsByTable;
  });
}

/** Migrates `databaseUrl` by starting the server on it, with the fixture's time, images and PayPal batches. */
export async function startUpgradedServer(
  databaseUrl: string,
): Promise<TestServer> {
  const server = await startTestServer({
    environment: {DATABASE_URL: databaseUrl},
  });
  await server.setTime(fixture.writtenAt);
  server.payPal.batches.push(
    ...(fixture.payPalBatches as typeof server.payPal.batches),
  );
  for (const [key, content] of Object.entries(fixture.imagesByKey)) {
    const imagePath = server.context.mediaStorage.getImagePath(key);
    await mkdir(path.dirname(imagePath), {recursive: true});
    await writeFile(imagePath, content, 'base64');
  }
  return server;
}

/** Returns an offline device with the fixture's SQLite file, keychain, settings and photos. */
export async function restoreDevice(
  {url, clock}: TestServer,
  {schema, rowsByTable, keychain, settings, files}: DeviceFixture,
): Promise<FakeDevice> {
  const device = createFakeDevice({apiUrl: url, clock});
  device.network.setConnected(false);
  for (const statement of schema) {
    await device.sql.executeStatement(statement, []);
  }
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    for (const values of rows.map(Object.values)) {
      await device.sql.executeStatement(
        `INSERT INTO ${tableName} VALUES (${values.map(() => '?').join()})`,
        values,
      );
    }
  }
  for (const [key, value] of Object.entries(keychain)) {
    await device.keychain.setItem(key, value);
  }
  for (const [key, value] of Object.entries(settings)) {
    await device.settingsStorage.setItem(key, value);
  }
  for (const [filePath, content] of Object.entries(files)) {
    device.files.blobsByPath.set(
      filePath,
      new Blob([Buffer.from(content, 'base64')], {type: 'image/jpeg'}),
    );
  }
  return device;
}
