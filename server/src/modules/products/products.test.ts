import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '@cartpenny/domain';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {SEED_OFFERS} from '../../../../dev/seed/catalog';
import {
  createTestApi,
  createTestGtin,
  startTestServer,
  waitUntil,
} from '../../../../dev/testing';
import {closeServerContext, createServerContext} from '../../context';
import {OpenFoodFactsClient} from '../../integrations/openFoodFacts/openFoodFactsClient';
import {importProducts} from './importService';
import {lookUpProduct, prefetchProducts} from './productService';

let server;
let provider;
let directory;

beforeAll(async () => {
  server = await startTestServer();
  provider = server.openFoodFacts;
  directory = mkdtempSync(path.join(tmpdir(), 'products-'));
});
afterAll(async () => {
  rmSync(directory, {recursive: true});
  await server.stop();
});
beforeEach(async () => {
  provider.resumeReplies();
  provider.requests.length = 0;
  await server.advanceClock(2 * HOUR_MS);
});

const getProduct = barcode =>
  createTestApi(server).products.getProduct({params: {barcode}});
const getOutcome = barcode =>
  getProduct(barcode).then(
    ({name}) => name,
    ({code}) => code,
  );

function addProduct(name = 'Oats') {
  const gtin = createTestGtin();
  provider.addProduct(gtin, {
    product_name: name,
    image_url: `${server.context.config.OPEN_FOOD_FACTS_URL}/oats.jpg`,
  });
  return gtin;
}

function importFile(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return importProducts(server.context, filePath);
}

test('returns Nutella and identifies the app to the provider', async () => {
  expect(await getProduct('3017620422003')).toMatchObject({
    barcode: '3017620422003',
    name: 'Nutella',
    brand: 'Ferrero',
    allergens: ['milk', 'nuts', 'soy'],
    nutriScore: 'e',
    nutrients: {energy: {amount: 539}, sugars: {amount: 56.3, level: 'high'}},
  });
  expect(provider.requests[0].userAgent).toMatch(
    /^Cartpenny\/[\d.]+ \(.+@.+\)$/,
  );
});

test("the fake has every seeded offer's products", async () => {
  for (const {barcode, name} of SEED_OFFERS.flatMap(({products}) => products)) {
    expect(
      await server.context.openFoodFacts.fetchProduct(barcode),
    ).toMatchObject({facts: {name}});
  }
});

test('every spelling of a GTIN is one product and one read', async () => {
  provider.addProduct('049000006346', {product_name: 'Cola'});
  for (const barcode of [
    '049000006346',
    '0049000006346',
    '00049000006346',
    '04963406',
  ]) {
    expect(await getProduct(barcode)).toMatchObject({
      barcode: '049000006346',
      name: 'Cola',
    });
  }
  expect(provider.requests.map(({code}) => code)).toEqual(['0049000006346']);
});

test('a store label or an invalid code is never looked up', async () => {
  provider.addProduct('212345004999', {product_name: 'Unrelated cheese'});
  expect(await getOutcome('212345004999')).toBe('store_label');
  expect(await getOutcome('3017620422004')).toBe('invalid_request');
  expect(await getOutcome('nutella')).toBe('invalid_request');
  expect(provider.requests).toEqual([]);
});

test('caches for 7 days, then refreshes, and serves stale data on failure', async () => {
  const gtin = addProduct();
  await getProduct(gtin);
  provider.addProduct(gtin, {product_name: 'Rolled oats'});
  await server.advanceClock(7 * DAY_MS - MINUTE_MS);
  expect(await getOutcome(gtin)).toBe('Oats');
  expect(provider.requests).toHaveLength(1);

  await server.advanceClock(MINUTE_MS);
  provider.behavior = 'failing';
  expect(await getOutcome(gtin)).toBe('Oats');
  provider.behavior = 'normal';
  expect(await getOutcome(gtin)).toBe('Rolled oats');
});

test('caches a miss for an hour, and never a failure', async () => {
  const gtin = createTestGtin();
  provider.behavior = 'failing';
  expect(await getOutcome(gtin)).toBe('product_lookup_failed');
  provider.behavior = 'normal';
  expect(await getOutcome(gtin)).toBe('product_not_found');
  provider.addProduct(gtin, {product_name: 'New oats'});
  expect(await getOutcome(gtin)).toBe('product_not_found');
  await server.advanceClock(HOUR_MS);
  expect(await getOutcome(gtin)).toBe('New oats');
  expect(provider.requests).toHaveLength(3);
});

test('stops reading for a minute after a 429', async () => {
  const gtin = addProduct();
  provider.behavior = 'throttling';
  await getOutcome(gtin);
  provider.behavior = 'normal';
  expect(await getOutcome(gtin)).toBe('product_lookup_failed');
  await server.advanceClock(2 * MINUTE_MS);
  expect(await getOutcome(gtin)).toBe('Oats');
  expect(provider.requests).toHaveLength(2);
});

test('stops reading for a minute after a second 503', async () => {
  const gtin = addProduct();
  provider.behavior = 'overloaded';
  for (let index = 0; index < 3; index++) {
    await getOutcome(gtin);
  }
  expect(provider.requests).toHaveLength(2);
  provider.behavior = 'normal';
  await server.advanceClock(2 * MINUTE_MS);
  expect(await getOutcome(gtin)).toBe('Oats');
});

test('a request that hangs times out', async () => {
  provider.behavior = 'hanging';
  const client = new OpenFoodFactsClient(server.context.config, 20);
  expect(await client.fetchProduct(addProduct())).toMatchObject({
    status: 'failed',
  });
});

describe('with two processes', () => {
  let contexts;
  beforeAll(async () => {
    contexts = [
      server.context,
      await createServerContext(server.context.config, server.clock),
    ];
  });
  afterAll(() => closeServerContext(contexts[1]));

  const lookUpAll = gtins =>
    Promise.allSettled(
      gtins.map((gtin, index) =>
        lookUpProduct(contexts[index % 2], gtin, {
          user: null,
          ipAddress: `192.0.2.${index}`,
        }),
      ),
    );

  test('concurrent lookups of a barcode share one read', async () => {
    provider.behavior = 'hanging';
    const lookups = lookUpAll(Array(20).fill(addProduct()));
    await waitUntil(() => provider.requests.length > 0);
    provider.resumeReplies();
    expect((await lookups).map(({value}) => value?.name)).toEqual(
      Array(20).fill('Oats'),
    );
    expect(provider.requests).toHaveLength(1);
  });

  test('no minute has more than 15 reads', async () => {
    const lookUpNewProducts = count =>
      lookUpAll(Array.from({length: count}, () => addProduct()));
    await lookUpNewProducts(1);
    await server.advanceClock(40 * SECOND_MS);
    await lookUpNewProducts(30);
    expect(provider.requests).toHaveLength(15);
    await server.advanceClock(30 * SECOND_MS);
    await lookUpNewProducts(30);
    expect(provider.requests).toHaveLength(16);
  });
});

describe('the share of reads', () => {
  const createCaller = (addressIndex, userId) => ({
    user: userId ? {id: userId} : null,
    ipAddress: `192.0.2.${addressIndex}`,
  });
  const addProducts = () => Array.from({length: 16}, () => addProduct());

  async function countAllowedLookups(caller) {
    const results = await Promise.allSettled(
      addProducts().map(gtin => lookUpProduct(server.context, gtin, caller)),
    );
    return results.filter(({value}) => value).length;
  }

  test.each([
    ['guests on three addresses', [[1], [1], [2], [3]], [10, 0, 4, 1]],
    [
      'accounts on one address',
      [[1, 'a'], [1, 'b'], [1, 'c'], [2]],
      [10, 2, 0, 2],
    ],
    [
      'one account on two addresses',
      [
        [1, 'a'],
        [2, 'a'],
      ],
      [10, 0],
    ],
  ])('limits %s', async (_title, callers, expectedCounts) => {
    const counts = [];
    for (const caller of callers) {
      counts.push(await countAllowedLookups(createCaller(...caller)));
    }
    expect(counts).toEqual(expectedCounts);
  });

  test('addresses that read without pause soon leave reads to a new one', async () => {
    for (let minute = 0; minute < 15; minute++) {
      await server.advanceClock(2 * MINUTE_MS);
      for (const addressIndex of [1, 2, 3]) {
        await countAllowedLookups(createCaller(addressIndex));
      }
    }
    expect(await countAllowedLookups(createCaller(4))).toBe(5);
  });

  test("a prefetch leaves reads to other prefetches and to the caller's lookups", async () => {
    const countPrefetchedProducts = async caller =>
      (await prefetchProducts(server.context, addProducts(), caller)).products
        .length;
    expect(await countPrefetchedProducts(createCaller(1))).toBe(6);
    expect(await countPrefetchedProducts(createCaller(2))).toBe(2);
    expect(await countAllowedLookups(createCaller(1))).toBe(5);
  });

  test('a request logged without keys counts against the server alone', async () => {
    const requestedAt = server.clock.now();
    await server.database
      .insertInto('productRequests')
      .values(
        addProducts().map(gtin => ({gtin, status: 'failed', requestedAt})),
      )
      .execute();
    await expect(getProduct(addProduct())).rejects.toMatchObject({
      code: 'product_lookup_failed',
      details: {retryAfterSeconds: expect.any(Number)},
    });
  });

  test('a refused client still gets cached results, and may read after retryAfterSeconds', async () => {
    const staleGtin = addProduct();
    await getProduct(staleGtin);
    await server.advanceClock(8 * DAY_MS);
    const [missingGtin, freshGtin, newGtin] = [
      createTestGtin(),
      addProduct(),
      addProduct(),
    ];
    await Promise.all([missingGtin, freshGtin].map(getOutcome));
    await server.advanceClock(20 * SECOND_MS);
    await Promise.all(addProducts().map(getOutcome));

    const refusal = await getProduct(newGtin).catch(error => error);
    expect(refusal).toMatchObject({status: 429, code: 'rate_limited'});
    expect(refusal.details.retryAfterSeconds).toBeLessThanOrEqual(46);
    expect(
      await Promise.all([missingGtin, freshGtin, staleGtin].map(getOutcome)),
    ).toEqual(['product_not_found', 'Oats', 'Oats']);
    await server.advanceClock(refusal.details.retryAfterSeconds * SECOND_MS);
    expect(await getOutcome(newGtin)).toBe('Oats');
  });
});

describe('import', () => {
  const createLine = (code, name = 'Imported') =>
    JSON.stringify({code, product_name: name});

  test('fills the cache from a gzip file of several batches', async () => {
    const gtins = Array.from({length: 2500}, createTestGtin);
    const report = await importFile(
      'export.jsonl.gz',
      gzipSync(gtins.map(gtin => createLine(gtin)).join('\n')),
    );
    expect(report).toEqual({productCount: 2500, skipsByReason: {}});
    expect(await getOutcome(gtins.at(-1))).toBe('Imported');
    expect(provider.requests).toEqual([]);
  });

  test('reports unusable lines and keeps the rest', async () => {
    const gtin = createTestGtin();
    const lines = [
      `\ufeff${createLine(gtin, 'First')}`,
      '',
      '{"code":',
      'null',
      createLine('12345'),
      createLine('2000000000008'),
      createLine(createTestGtin(), ''),
      createLine(Number(gtin), 'Crème\u0000\u2028"brûlée"'),
    ];
    expect(await importFile('export.jsonl', lines.join('\r\n'))).toEqual({
      productCount: 1,
      skipsByReason: {
        'invalid JSON': {lineCount: 1, firstLineNumber: 3},
        '"code" is not a valid GTIN': {lineCount: 2, firstLineNumber: 4},
        'store label': {lineCount: 1, firstLineNumber: 6},
        'no product facts': {lineCount: 1, firstLineNumber: 7},
      },
    });
    expect(await getOutcome(gtin)).toBe('Crème "brûlée"');
  });

  test("replaces the API's data only once it is stale, and keeps its image", async () => {
    const gtin = addProduct();
    const {imageUrl} = await getProduct(gtin);
    expect(imageUrl).not.toBeNull();
    await importFile('export.jsonl', createLine(gtin));
    expect(await getOutcome(gtin)).toBe('Oats');
    await server.advanceClock(7 * DAY_MS);
    await importFile('export.jsonl', createLine(gtin));
    expect(await getProduct(gtin)).toMatchObject({name: 'Imported', imageUrl});
  });

  test('rejects a truncated or missing file', async () => {
    const bytes = gzipSync(createLine(createTestGtin()));
    await expect(
      importFile('cut.jsonl.gz', bytes.subarray(0, -12)),
    ).rejects.toMatchObject({code: 'Z_BUF_ERROR'});
    await expect(
      importProducts(server.context, path.join(directory, 'missing.gz')),
    ).rejects.toMatchObject({code: 'ENOENT'});
  });
});
