import {DAY_MS, MAX_SCAN_LENGTH} from '@cartpenny/domain';
import fc from 'fast-check';
import {createNetworkError} from '../../../dev/fakes/device/httpTransport';
import {createTestUser, startTestServer, waitUntil} from '../../../dev/testing';
import {startTestApp} from '../../../dev/testing/testApp';
import {createScanOperation} from '../../../server/src/modules/scans/testing/createScanOperation';
import {scanLabelsMigration} from '../database/migrations/030-scan-labels';
import {SCAN_TASK_NAME} from './ScanSync';

let server;
let user;
const apps = [];

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createTestUser(server);
});
afterEach(() => apps.splice(0).forEach(app => app.stop()));

async function startApp(options = {email: user.email}) {
  const app = await startTestApp(server, options);
  apps.push(app);
  return app;
}

const getScanState = app => app.stores.scans.getState();
const recordScan = (app, rawValue, format = 'qr') =>
  app.services.scans.recordScan({rawValue, format});
const listScans = (app, query) =>
  app.services.scans.listScans({limit: 5000, ...query});
const listValues = async (app, query) =>
  (await listScans(app, query)).map(({rawValue}) => rawValue).sort();

async function syncApps(...syncedApps) {
  for (const app of syncedApps) {
    app.device.network.setConnected(true);
    await app.services.sync.runTask(SCAN_TASK_NAME);
  }
}

test("sign-in binds a guest's scans and products to the account, and sign-out erases them", async () => {
  const first = await startApp({});
  const scan = await recordScan(first, '3017620422003', 'ean13');
  await first.services.scans.setFavorite(scan, true);
  await first.services.products.lookUpProduct(scan.rawValue);
  expect(scan.localOnly).toBe(true);

  await first.signIn(user.email);
  await first.restart();
  const second = await startApp();
  await syncApps(first, second);
  for (const app of [first, second]) {
    expect(await listScans(app, {searchText: 'ferrero'})).toMatchObject([
      {
        id: scan.id,
        isFavorite: true,
        localOnly: false,
        product: {name: 'Nutella'},
      },
    ]);
  }
  await first.stores.session.getState().signOut();
  expect(
    await first.services.database.query(
      'SELECT gtin FROM scans UNION SELECT gtin FROM products',
    ),
  ).toEqual([]);
});

test('a sign-in secret is in no request: not at guest import, a scan, Undo or a link check', async () => {
  const secret = 'otpauth://totp/ana?secret=JBSWY3DP';
  const url = `https://qr.example/?text=${encodeURIComponent(secret)}`;
  const app = await startApp({});
  const bodies = [];
  app.device.http.interceptor = (config, sendRequest) => {
    bodies.push(config.data);
    return sendRequest();
  };
  const guestScan = await recordScan(app, secret);
  await app.signIn(user.email);
  await app.services.scans.deleteScan(guestScan);
  await app.services.scans.restoreScan(guestScan);
  await app.services.scans.checkLink((await recordScan(app, url)).id, url);
  await recordScan(app, 'Locker 12');
  await syncApps(app);

  expect(JSON.stringify(bodies)).toContain('Locker 12');
  expect(JSON.stringify(bodies)).not.toContain('JBSWY3DP');
  expect(await listValues(app)).toEqual(['Locker 12', url, secret]);
  expect(await app.services.scans.countDeviceOnlyScans()).toBe(2);
  await app.services.scans.clearScans();
  expect(await listValues(app)).toEqual([]);
});

test('binary and maximum-length values sync exactly, with no refused request', async () => {
  const values = [
    '\0',
    'a\0b\ud800\\u0000\\ 😀',
    ...Array.from({length: 20}, (_value, index) =>
      String(index).padEnd(MAX_SCAN_LENGTH, '\0'),
    ),
    ...Array.from({length: 45}, (_value, index) =>
      String(index).padEnd(MAX_SCAN_LENGTH, '語'),
    ),
  ].sort();
  const first = await startApp({});
  for (const value of values) {
    await recordScan(first, value);
  }
  await expect(
    recordScan(first, 'a'.repeat(MAX_SCAN_LENGTH + 1)),
  ).rejects.toMatchObject({code: 'code_too_long'});
  const refusedStatuses = [];
  first.device.http.interceptor = (_config, sendRequest) =>
    sendRequest().catch(error => {
      refusedStatuses.push(error.response?.status);
      throw error;
    });
  await first.signIn(user.email);
  const second = await startApp();
  await syncApps(first, second);
  expect(await listValues(second)).toEqual(values);
  expect(refusedStatuses.filter(Boolean)).toEqual([]);
});

test('Clear all is one operation, and spares a scan that the device has not seen', async () => {
  for (let index = 0; index < 2; index++) {
    const operations = Array.from({length: 400}, () => createScanOperation());
    await user.api.scans.applyOperations({body: {operations}});
  }
  const [first, second] = [await startApp(), await startApp()];
  await syncApps(first, second);
  expect(await second.services.scans.countScans()).toEqual({
    scanCount: 800,
    favoriteCount: 0,
  });

  first.device.network.setConnected(false);
  await recordScan(second, 'Unseen');
  await syncApps(second);
  await first.services.scans.clearScans();
  expect(await first.services.outbox.countEntries()).toMatchObject({
    waitingCount: 1,
  });
  await syncApps(first, second);
  expect(await listValues(first)).toEqual(['Unseen']);
  expect(await listValues(second)).toEqual(['Unseen']);
});

test('a device with a slow clock can still change a favorite', async () => {
  const first = await startApp();
  const second = await startApp({
    email: user.email,
    clock: {now: () => new Date(Date.now() - DAY_MS)},
  });
  await first.services.scans.setFavorite(await recordScan(first, 'Note'), true);
  await syncApps(first, second);
  await second.services.scans.setFavorite((await listScans(second))[0], false);
  await syncApps(second, first);
  expect(await listScans(first)).toMatchObject([{isFavorite: false}]);
});

test("a failed link check does not replace another device's unsafe verdict", async () => {
  const [first, second] = [await startApp(), await startApp()];
  const {id, rawValue} = await recordScan(first, 'https://recipes.example/');
  await syncApps(first, second);
  second.device.network.setConnected(false);
  server.switches.isUnsafeVerdictForced = true;
  for (const app of [first, second]) {
    await app.services.scans.checkLink(id, rawValue);
  }
  await syncApps(first, second, first);
  for (const app of [first, second]) {
    expect(await listScans(app)).toMatchObject([{linkVerdict: 'unsafe'}]);
  }
});

test('an empty history counts as downloaded once the feed was read, also after a restart', async () => {
  const app = await startApp({});
  app.device.http.interceptor = (config, sendRequest) =>
    ['/scans', '/sync/reads'].includes(config.url)
      ? Promise.reject(createNetworkError(config))
      : sendRequest();
  await app.signIn(user.email);
  await syncApps(app);
  expect(getScanState(app).hasDownloadedHistory).toBe(false);
  app.device.http.interceptor = null;
  await syncApps(app);
  expect(getScanState(app).hasDownloadedHistory).toBe(true);
  app.device.network.setConnected(false);
  await app.restart();
  expect(getScanState(app).hasDownloadedHistory).toBe(true);
});

test('a delayed page does not bring a deleted scan back', async () => {
  const app = await startApp();
  await syncApps(app);
  const releases = [];
  app.device.http.interceptor = async (config, sendRequest) => {
    const response = await sendRequest();
    if (config.method === 'get' && config.url === '/scans') {
      await new Promise(resolve => releases.push(resolve));
    }
    return response;
  };
  const scan = await recordScan(app, 'Note');
  await waitUntil(() => releases.length === 1);
  await app.services.scans.deleteScan(scan);
  await waitUntil(
    async () => (await app.services.outbox.countEntries()).waitingCount === 0,
  );
  releases[0]();
  await waitUntil(() => releases.length === 2);
  expect(await listValues(app)).toEqual([]);
});

test('two devices converge under outages and lost responses, and lose no scan', async () => {
  const devices = [await startApp(), await startApp()];
  const step = fc.record({
    deviceIndex: fc.nat(1),
    type: fc.constantFrom(
      'scan',
      'scan',
      'scan',
      'favorite',
      'favorite',
      'delete',
      'clear',
      'sync',
      'disconnect',
      'drop_responses',
    ),
    scanIndex: fc.nat(2),
  });
  const expectedIds = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 15, maxLength: 25}),
      async steps => {
        for (const {deviceIndex, type, scanIndex} of steps) {
          const app = devices[deviceIndex];
          if (type === 'clear' || type === 'disconnect') {
            // No page can then arrive between reading the scans and clearing them.
            app.device.network.setConnected(false);
            await app.services.sync.runTask(SCAN_TASK_NAME);
          }
          const scans = await listScans(app);
          const scan = scans[scanIndex];
          if (type === 'scan') {
            expectedIds.add((await recordScan(app, 'Note')).id);
          } else if (type === 'favorite' && scan) {
            await app.services.scans.setFavorite(scan, !scan.isFavorite);
          } else if (type === 'delete' && scan) {
            await app.services.scans.deleteScan(scan);
            expectedIds.delete(scan.id);
          } else if (type === 'clear') {
            await app.services.scans.clearScans();
            scans.forEach(({id}) => expectedIds.delete(id));
          } else if (type === 'sync') {
            await syncApps(app);
          } else if (type === 'drop_responses') {
            app.device.http.interceptor = async (config, sendRequest) => {
              const response = await sendRequest();
              return config.method === 'post'
                ? Promise.reject(createNetworkError(config))
                : response;
            };
          }
        }
        devices.forEach(app => (app.device.http.interceptor = null));
        await syncApps(...devices, ...devices);
        const scans = await listScans(devices[0]);
        expect(new Set(scans.map(({id}) => id))).toEqual(expectedIds);
        expect(await listScans(devices[1])).toEqual(scans);
      },
    ),
    {seed: 1, numRuns: 8, endOnFailure: true},
  );
});

describe('labels', () => {
  const label = {
    name: "Zoë's card",
    retailerId: 'c3a1e9d2-2f64-4b7e-8d10-6e2f9b8c7a02',
  };
  const code = {rawValue: 'MEMBER-1', format: 'code128'};
  const listCards = app => app.services.scans.listCards();

  test("a guest's card reaches another device, is found by name, and survives Undo", async () => {
    const first = await startApp({});
    await first.services.scans.setLabel(await recordScan(first, 'A-1'), label);
    await first.signIn(user.email);
    const [card] = await listCards(first);
    await first.services.scans.deleteScan(card);
    await first.services.scans.restoreScan(card);
    const second = await startApp();
    await syncApps(first, second);
    expect(await listCards(second)).toMatchObject([label]);
    expect(await listValues(second, {searchText: 'zoes'})).toEqual(['A-1']);
  });

  test('the later of two offline renames wins, even if it arrives first', async () => {
    const [first, second] = [await startApp(), await startApp()];
    const card = await first.services.scans.recordScan(code, label);
    await syncApps(first, second);
    first.device.network.setConnected(false);
    await first.services.scans.setLabel(card, {...label, name: 'Earlier'});
    const laterLabel = {name: 'Later', retailerId: null};
    await second.services.scans.setLabel(
      (await listCards(first))[0],
      laterLabel,
    );
    await syncApps(second, first, second);
    expect(await listCards(first)).toMatchObject([laterLabel]);
    expect(await listCards(second)).toMatchObject([laterLabel]);
  });

  test('the operations of version 1.2 keep a label, and its device gets the label on upgrading', async () => {
    const app = await startApp();
    const card = await app.services.scans.recordScan(code, label);
    await syncApps(app);
    const creation = createScanOperation(code.rawValue);
    creation.scan.id = card.id;
    await app.services.api.scans.applyOperations({
      body: {operations: [creation]},
    });
    await app.services.scans.setFavorite(card, true);
    await syncApps(app);

    for (const statement of [
      'UPDATE scans SET name = NULL, retailer_id = NULL, label_changed_at = NULL',
      ...scanLabelsMigration.filter(sql => !sql.startsWith('ALTER')),
    ]) {
      await app.services.database.query(statement);
    }
    await app.restart();
    await syncApps(app);
    expect(await listCards(app)).toMatchObject([label]);
  });

  test.each(['deleteScan', 'clearScans'])(
    '%s erases the label on the server, and a late rename does not restore it',
    async methodName => {
      const [first, second] = [await startApp(), await startApp()];
      const card = await first.services.scans.recordScan(code, label);
      await syncApps(first, second);
      second.device.network.setConnected(false);
      await second.services.scans.setLabel(card, {...label, name: 'Late'});
      await first.services.scans[methodName](card);
      await syncApps(first, second);
      expect(await listCards(second)).toEqual([]);
      expect(
        await server.context.database
          .selectFrom('scans')
          .select(['name', 'retailerId'])
          .where('id', '=', card.id)
          .execute(),
      ).toEqual([{name: null, retailerId: null}]);
    },
  );
});
