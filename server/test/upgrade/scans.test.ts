import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {createTestApi} from '../../../dev/testing';
import {startAppRuntime} from '../../../src/stores/appRuntime';
import {createClientConfig} from '../../src/database/connection';
import {createScanOperation} from '../../src/modules/scans/testing/createScanOperation';
import fixture from './fixtures/1.2.0/server.json';
import signedInDevice from './fixtures/1.2.0/signedInDevice.json';
import {
  restoreDatabase,
  restoreDevice,
  startUpgradedServer,
} from './testing/restoreRelease';

const KEY = '31415926535';
const SYNCED_SECRETS = [
  `\ufeffOTPAUTH://totp/ana?secret=${KEY}`,
  ` FIDO:/${KEY}`,
].map(value => ({id: randomUUID(), value}));
const UNSAFE_URL = 'https://prizes.example/';

let server, api;

beforeAll(async () => {
  const databaseUrl = await restoreDatabase();
  const client = new pg.Client(createClientConfig(databaseUrl));
  await client.connect();
  for (const {id, value} of SYNCED_SECRETS) {
    await client.query(
      "insert into scans values ($1, $2, $3, 'qr', null, false, now(), now(), 1, 1)",
      [signedInDevice.rowsByTable.scans[0].user_id, id, value],
    );
  }
  await client.end();
  server = await startUpgradedServer(databaseUrl);
  api = createTestApi(server, fixture.tokensByUser.dana);
});
afterAll(() => server.stop());

test("the server removes stored secrets without tombstones, and acknowledges an old app's without storing it", async () => {
  const operation = createScanOperation({
    escapedValue: `otpauth-migration://offline?data=${KEY}`,
  });
  expect(
    await api.scans.applyOperations({body: {operations: [operation]}}),
  ).toEqual({results: [{id: operation.id, error: null}]});
  const rows = await server.database.selectFrom('scans').select('id').execute();
  expect(rows.length).toBeGreaterThan(0);
  for (const {id} of [...SYNCED_SECRETS, operation.scan]) {
    expect(rows).not.toContainEqual({id});
  }
});

test('a phone keeps its secrets, sends no queued one, and indexes the scans of 1.2.0', async () => {
  const {scans, outbox} = signedInDevice.rowsByTable;
  const createRow = (value, columns) => ({
    ...scans[0],
    id: randomUUID(),
    format: 'qr',
    gtin: null,
    link_verdict: null,
    created_revision: 1,
    search_text: value.toLowerCase(),
    escaped_value: value,
    ...columns,
  });
  const operation = createScanOperation({
    escapedValue: `otpauth://totp/queued?secret=${KEY}`,
  });
  const device = await restoreDevice(server, {
    ...signedInDevice,
    rowsByTable: {
      ...signedInDevice.rowsByTable,
      scans: [
        ...scans,
        ...SYNCED_SECRETS.map(({id, value}) => createRow(value, {id})),
        createRow(operation.scan.escapedValue, {
          id: operation.scan.id,
          created_revision: null,
        }),
        createRow('tel:+1 312 555 0199'),
        createRow(UNSAFE_URL, {link_verdict: 'unsafe'}),
      ],
      outbox: [
        ...outbox,
        {
          ...outbox.find(row => row.queue_name === 'scan-queue'),
          sequence_number: 1000,
          id: operation.id,
          operation_json: JSON.stringify(operation),
        },
      ],
    },
  });
  const bodies = [];
  device.http.interceptor = (config, sendRequest) => {
    bodies.push(config.data);
    return sendRequest();
  };
  const runtime = await startAppRuntime(device);
  try {
    const {services} = runtime.getState();
    const searchScans = searchText =>
      services.scans.listScans({searchText, limit: 50});
    const {id} = await services.scans.recordScan({
      rawValue: UNSAFE_URL,
      format: 'qr',
    });
    expect(await services.scans.checkLink(id, UNSAFE_URL)).toBe('unsafe');
    device.network.setConnected(true);
    await services.sync.runAllTasks();

    expect(await services.outbox.listEntries(50)).toEqual([]);
    expect(bodies.join()).toContain('Scanned offline');
    expect(bodies.join()).not.toContain(KEY);
    expect(await services.scans.countDeviceOnlyScans()).toBe(3);
    expect(await searchScans(KEY)).toEqual([]);
    expect(await searchScans('phone 3125550199')).toHaveLength(1);
  } finally {
    runtime.stop();
    device.terminate();
  }
});
