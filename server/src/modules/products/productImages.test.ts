import {DAY_MS, MINUTE_MS} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {mkdirSync, readdirSync, utimesSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {
  createTestApi,
  createTestGtin,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {startHttpServer} from '../../http/startHttpServer';
import {OpenFoodFactsClient} from '../../integrations/openFoodFacts/openFoodFactsClient';
import {createScanOperation} from '../scans/testing/createScanOperation';
import {MAX_SHARD_FILE_COUNT, writeCacheFile} from './imageCache';
import {IMAGE_DOWNLOAD_LIMIT, loadProductImage} from './imageService';

let server;
let api;
let png;

const renderPng = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'tan'}})
    .png()
    .toBuffer();

beforeAll(async () => {
  server = await startTestServer();
  api = createTestApi(server);
  png = await renderPng(800, 600);
});
afterAll(() => server.stop());
beforeEach(() => server.advanceClock(2 * MINUTE_MS));

const sendPng = response => response.type('png').send(png);
const getProduct = barcode => api.products.getProduct({params: {barcode}});
const getImageStatus = async barcode =>
  (await fetch(`${server.url}/products/${barcode}/image`)).status;

/** Returns a URL of the fake provider that `sendReply` answers. */
function addImage(sendReply = sendPng) {
  const imagePath = `/${randomUUID()}`;
  server.openFoodFacts.app.get(imagePath, (_request, response) =>
    sendReply(response),
  );
  return server.context.config.OPEN_FOOD_FACTS_URL + imagePath;
}

async function cacheProduct(imageUrl, gtin = createTestGtin()) {
  server.openFoodFacts.addProduct(gtin, {
    product_name: 'Oats',
    image_url: imageUrl,
  });
  return {gtin, ...(await getProduct(gtin))};
}

test('every response links to a cacheable JPEG on this server, which is downloaded once', async () => {
  const sendReply = jest.fn(sendPng);
  const {gtin, barcode, imageUrl} = await cacheProduct(addImage(sendReply));
  expect(imageUrl).toContain(`${server.url}/products/${barcode}/image?`);
  const user = await createTestUser(server);
  const operations = [createScanOperation({escapedValue: gtin, format: 'itf'})];
  await user.api.scans.applyOperations({body: {operations}});
  for (const {products} of [
    await user.api.scans.listChanges({query: {}}),
    await api.products.prefetchProducts({body: {gtins: [gtin]}}),
  ]) {
    expect(products).toMatchObject([{imageUrl}]);
  }

  expect(await getImageStatus(gtin)).toBe(200);
  const response = await fetch(imageUrl);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(
    await sharp(Buffer.from(await response.arrayBuffer())).metadata(),
  ).toMatchObject({format: 'jpeg', width: 400, height: 300});
  expect(sendReply).toHaveBeenCalledTimes(1);
});

test('a replaced photo has a new URL', async () => {
  const {gtin, imageUrl} = await cacheProduct(addImage());
  await server.advanceClock(8 * DAY_MS);
  expect((await cacheProduct(addImage(), gtin)).imageUrl).not.toBe(imageUrl);
});

test('the photo of an uncached product causes no lookup', async () => {
  server.openFoodFacts.requests.length = 0;
  expect(await getImageStatus(createTestGtin())).toBe(404);
  expect(server.openFoodFacts.requests).toEqual([]);
});

test('neither a stored URL nor a redirect reaches another origin', async () => {
  const handleRequest = jest.fn((_request, response) => response.end(png));
  const otherServer = await startHttpServer(handleRequest);
  try {
    const foreignProduct = await cacheProduct(otherServer.url);
    expect(foreignProduct.imageUrl).toBeNull();
    expect(await getImageStatus(foreignProduct.gtin)).toBe(404);
    const {gtin} = await cacheProduct(
      addImage(response => response.redirect(otherServer.url)),
    );
    expect(await getImageStatus(gtin)).toBe(503);
    expect(handleRequest).not.toHaveBeenCalled();
  } finally {
    await otherServer.stop();
  }
});

test.each([
  ['https://images.openfoodfacts.org/a.jpg', true],
  ['https://static.openfoodfacts.org/a.jpg', true],
  ['http://images.openfoodfacts.org/a.jpg', false],
  ['https://images.openfoodfacts.org.other.example/a.jpg', false],
  ['https://images.openfoodfacts.org@other.example/a.jpg', false],
])('isImageUrlAllowed(%s) is %s behind a mirror', (url, expected) => {
  const client = new OpenFoodFactsClient({
    OPEN_FOOD_FACTS_URL: 'https://mirror.example',
  });
  expect(client.isImageUrlAllowed(url)).toBe(expected);
});

test.each([
  ['HTML', () => '<h1>Maintenance</h1>'],
  [
    'SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  ['a truncated image', () => png.subarray(0, png.length / 2)],
  ['more than 1 MB', () => Buffer.concat([png, Buffer.alloc(1024 * 1024)])],
  ['more than 4 megapixels', () => renderPng(2001, 2000)],
])('a reply with %s is refused and not cached', async (_title, createBody) => {
  let body = await createBody();
  const {gtin} = await cacheProduct(
    addImage(response => response.type('png').send(body)),
  );
  expect(await getImageStatus(gtin)).toBe(503);
  body = png;
  expect(await getImageStatus(gtin)).toBe(200);
});

test('a download that stalls times out', async () => {
  const client = new OpenFoodFactsClient(server.context.config, 50);
  await expect(
    client.fetchImage(addImage(response => response.write(png))),
  ).rejects.toMatchObject({code: 'ERR_CANCELED'});
});

test('the download limit exempts cached photos and other addresses', async () => {
  const loadImage = ({gtin}, ipAddress = '192.0.2.1') =>
    loadProductImage(server.context, gtin, ipAddress);
  const firstProduct = await cacheProduct(addImage());
  const secondProduct = await cacheProduct(addImage());
  await loadImage(firstProduct);
  for (let count = 1; count < IMAGE_DOWNLOAD_LIMIT.maxCount; count++) {
    await server.context.rateLimiter.consumeQuota(
      IMAGE_DOWNLOAD_LIMIT,
      '192.0.2.1',
    );
  }
  await expect(loadImage(secondProduct)).rejects.toMatchObject({status: 429});
  await expect(loadImage(firstProduct)).resolves.toMatch(/\.jpg$/);
  await expect(loadImage(secondProduct, '192.0.2.2')).resolves.toMatch(
    /\.jpg$/,
  );
});

test('a full shard evicts its oldest file', async () => {
  const directory = path.join(server.context.config.MEDIA_DIRECTORY, 'shard');
  mkdirSync(directory);
  for (let index = 1; index <= MAX_SHARD_FILE_COUNT; index++) {
    const filePath = path.join(directory, `${index}.jpg`);
    writeFileSync(filePath, '');
    utimesSync(filePath, index, index);
  }
  await writeCacheFile(path.join(directory, 'new.jpg'), png);
  const fileNames = readdirSync(directory);
  expect(fileNames).toHaveLength(MAX_SHARD_FILE_COUNT);
  expect(fileNames).not.toContain('1.jpg');
});
