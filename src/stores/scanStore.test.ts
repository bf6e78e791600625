import {DAY_MS, MINUTE_MS} from '@cartpenny/domain';
import {createTestGtin, startTestServer, waitUntil} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';
import {SCAN_PRODUCTS_TASK_NAME} from './scanStore';

const NUTELLA_GTIN = '03017620422003';

let server;
let app;
let scans;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  app = await startTestApp(server);
  scans = app.services.scans;
});
afterEach(() => {
  jest.useRealTimers();
  app.stop();
});

const recordScan = (rawValue, format = 'qr') =>
  scans.recordScan({rawValue, format});
const lookUpProduct = barcode => app.services.products.lookUpProduct(barcode);
const hangRequests = () =>
  (app.device.http.interceptor = () => new Promise(() => {}));

test('pages cover scans with equal times once, newest first', async () => {
  const scan = await recordScan('Newest');
  for (let index = 0; index < 6; index++) {
    await scans.restoreScan({
      ...scan,
      rawValue: 'Older',
      scannedAt: '2020-01-01T00:00:00.000Z',
    });
  }
  const pagedScans = [];
  for (let index = 0; index < 4; index++) {
    pagedScans.push(
      ...(await scans.listScans({limit: 2, cursor: pagedScans.at(-1)})),
    );
  }
  expect(pagedScans).toEqual(await scans.listScans({limit: 50}));
  expect(pagedScans.map(({rawValue}) => rawValue)).toEqual([
    'Newest',
    ...Array(6).fill('Older'),
  ]);
});

test.each([
  ['CAFE joes', 1],
  ['100%', 1],
  ['%', 1],
  ['_', 0],
  ['secret', 0],
  ['0036000291452', 1],
  ['3125550199', 1],
  ['(312) 555-0199', 1],
  ['+17735550100', 1],
  ['wifi', 1],
  ['Wi-Fi', 1],
  ['contact', 1],
])('search for %j finds %d scans', async (searchText, expectedCount) => {
  await recordScan("WIFI:T:WPA;S:Joe's Café;P:secret;;");
  await recordScan('100% juice');
  await recordScan('MECARD:N:Lee;TEL:+1 312 555 0199;TEL:773.555.0100;;');
  await recordScan('036000291452', 'upc_a');
  expect(await scans.listScans({searchText, limit: 50})).toHaveLength(
    expectedCount,
  );
});

test('a link check that hangs is unknown after 4 s', async () => {
  const {id, rawValue} = await recordScan('https://recipes.example/');
  hangRequests();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const handleVerdict = jest.fn();
  const check = scans.checkLink(id, rawValue).then(handleVerdict);
  await jest.advanceTimersByTimeAsync(3999);
  expect(handleVerdict).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await check;
  expect(handleVerdict).toHaveBeenCalledWith('unknown');
});

test('a new check replaces the verdict, but a failed one keeps unsafe', async () => {
  const {id, rawValue} = await recordScan('https://recipes.example/');
  const verdicts = [];
  for (const [isConnected, isUnsafe] of [
    [true, false],
    [false, false],
    [true, true],
    [false, false],
    [true, false],
  ]) {
    app.device.network.setConnected(isConnected);
    server.switches.isUnsafeVerdictForced = isUnsafe;
    verdicts.push(await scans.checkLink(id, rawValue));
  }
  expect(verdicts).toEqual(['safe', 'unknown', 'unsafe', 'unsafe', 'safe']);
});

test('offline, a new scan of an unsafe URL is unsafe, also after Clear all', async () => {
  const checkNewScan = async url =>
    scans.checkLink((await recordScan(url)).id, url);
  server.switches.isUnsafeVerdictForced = true;
  await checkNewScan('https://prizes.example/a');
  await scans.clearScans();
  app.device.network.setConnected(false);
  expect(await checkNewScan('https://prizes.example/a')).toBe('unsafe');
  expect(await checkNewScan('http://bank@prizes.example/a#top')).toBe('unsafe');
  expect(await checkNewScan('https://prizes.example/b')).toBe('unknown');
});

test('products scanned offline are named after reconnection, and a miss is requested once', async () => {
  app.device.network.setConnected(false);
  await recordScan(createTestGtin(), 'itf');
  const gtin = createTestGtin();
  server.openFoodFacts.addProduct(gtin, {product_name: 'Oats'});
  const {id} = await recordScan(gtin, 'itf');
  app.device.network.setConnected(true);
  await waitUntil(
    async () => (await scans.findScan(id)).product?.name === 'Oats',
  );
  await app.services.sync.runAllTasks();

  const urls = [];
  app.device.http.interceptor = (config, sendRequest) => {
    urls.push(config.url);
    return sendRequest();
  };
  await app.restart();
  await app.services.sync.runTask(SCAN_PRODUCTS_TASK_NAME);
  expect(urls).not.toContain('/products/prefetch');
});

test('an unsafe verdict is reported even if SQLite fails', async () => {
  const {id, rawValue} = await recordScan('https://recipes.example/');
  server.switches.isUnsafeVerdictForced = true;
  await app.services.database.query('DROP TABLE scans');
  expect(await scans.checkLink(id, rawValue)).toBe('unsafe');
});

test('a lookup tells no data, a store label, a failure and offline apart', async () => {
  expect(await lookUpProduct('036000291452')).toEqual({status: 'no_data'});
  server.openFoodFacts.behavior = 'failing';
  expect(await lookUpProduct(NUTELLA_GTIN)).toEqual({
    status: 'failed',
    errorCode: 'product_lookup_failed',
  });
  server.openFoodFacts.behavior = 'normal';
  app.device.network.setConnected(false);
  expect(await lookUpProduct(NUTELLA_GTIN)).toEqual({status: 'offline'});
  expect(await lookUpProduct('212345004999')).toEqual({status: 'store_label'});
});

test('a product seen before needs no network, and refreshes in the background once stale', async () => {
  await lookUpProduct('3017620422003');
  await server.advanceClock(8 * DAY_MS);
  await app.restart();
  hangRequests();
  expect(await lookUpProduct(NUTELLA_GTIN)).toMatchObject({
    product: {name: 'Nutella'},
  });

  server.openFoodFacts.addProduct(NUTELLA_GTIN, {
    product_name: 'Nutella spread',
  });
  await app.restart();
  app.device.http.interceptor = null;
  expect(await lookUpProduct(NUTELLA_GTIN)).toMatchObject({
    product: {name: 'Nutella'},
  });
  await waitUntil(
    () =>
      app.stores.products.getState().lookupsByGtin[NUTELLA_GTIN].product
        .name === 'Nutella spread',
  );
});

test('rate-limited lookups repeat automatically', async () => {
  await server.advanceClock(2 * MINUTE_MS);
  await Promise.all(
    Array.from({length: 10}, () => lookUpProduct(createTestGtin())),
  );
  const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
  const gtins = [createTestGtin(), createTestGtin()];
  for (const gtin of gtins) {
    server.openFoodFacts.addProduct(gtin, {product_name: 'Oats'});
    expect(await lookUpProduct(gtin)).toEqual({
      status: 'failed',
      errorCode: 'rate_limited',
      isRetryScheduled: true,
    });
  }
  const [retryLookups, delayMs] = setTimeoutSpy.mock.lastCall;
  setTimeoutSpy.mockRestore();

  await server.advanceClock(delayMs + MINUTE_MS);
  await retryLookups();
  const {lookupsByGtin} = app.stores.products.getState();
  expect(gtins.map(gtin => lookupsByGtin[gtin].status)).toEqual([
    'found',
    'found',
  ]);
});
