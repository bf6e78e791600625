import {HOUR_MS} from '@cartpenny/domain';
import {
  createTestGtin,
  createTestOffer,
  startTestServer,
  waitUntil,
} from '../../dev/testing';
import {
  createSharedList,
  getItems,
  getListState,
  startSignedInApp,
  stopApps,
} from '../services/lists/testing/listApps';
import {OFFER_TASK_NAME} from './offerStore';
import {TRIP_TASK_NAME} from './tripStore';

let server;
let app;
let listId;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  await server.advanceClock(HOUR_MS);
  app = await startSignedInApp(server);
  listId = await createSharedList([app], ['milk']);
});
afterEach(stopApps);

const getTrip = () => app.stores.trip.getState();
const listRows = () =>
  getItems(app, listId).map(({text, barcode, quantity, checked}) => [
    text,
    barcode,
    quantity,
    checked,
  ]);

function addProduct(name) {
  const gtin = createTestGtin();
  server.openFoodFacts.addProduct(gtin, {product_name: name});
  return gtin;
}

async function scanBarcode(gtin, target = 'cart') {
  await app.services.aisleScans.scanBarcode(listId, gtin, target);
  return waitUntil(() => getTrip().scans[0].lookup && getTrip().scans[0]);
}

test('a scan checks off its item or adds the product, and each undo applies once', async () => {
  const [milkGtin, candyGtin] = ['Whole Milk', 'Milk Chocolate'].map(
    addProduct,
  );
  const milkScan = await scanBarcode(milkGtin);
  const candyScan = await scanBarcode(candyGtin);
  expect((await scanBarcode(milkGtin)).edit.outcome).toBe('already_checked');
  await app.services.aisleScans.addUnits(milkScan.id, 1);
  expect(listRows()).toEqual([
    ['milk', milkGtin, 2, true],
    ['Milk Chocolate', candyGtin, 1, true],
  ]);

  await Promise.all(
    [milkScan, candyScan, candyScan].map(({id}) =>
      app.services.aisleScans.undoScan(id),
    ),
  );
  expect(listRows()).toEqual([['milk', null, 1, false]]);
});

test('a second brand is added, and can replace the first', async () => {
  const [firstGtin, secondGtin] = [
    'Horizon Whole Milk',
    'Meadowbell Whole Milk',
  ].map(addProduct);
  await scanBarcode(firstGtin);
  const {id} = await scanBarcode(secondGtin);
  expect(listRows()).toHaveLength(2);
  await app.services.aisleScans.replaceItem(id);
  expect(listRows()).toEqual([['milk', secondGtin, 1, true]]);
  await app.services.aisleScans.undoScan(id);
  expect(listRows()).toEqual([['milk', firstGtin, 1, true]]);
});

test('another product with the same name keeps the checked quantity', async () => {
  const [firstGtin, secondGtin] = ['Skyr', 'Skyr'].map(addProduct);
  await app.services.aisleScans.addUnits((await scanBarcode(firstGtin)).id, 2);
  await scanBarcode(secondGtin);
  expect(listRows()[1]).toEqual(['Skyr', secondGtin, 3, true]);
});

test('a scan for the list adds an unchecked item, or restores a checked one', async () => {
  const [milkGtin, teaGtin] = ['Whole Milk', 'Green Tea'].map(addProduct);
  await scanBarcode(milkGtin);
  await scanBarcode(milkGtin, 'list');
  await scanBarcode(teaGtin, 'list');
  expect(listRows()).toEqual([
    ['milk', milkGtin, 1, false],
    ['Green Tea', teaGtin, 1, false],
  ]);
});

test('an unknown barcode is recognized once it is named, and a store label is not saved', async () => {
  const gtin = createTestGtin();
  const scan = await scanBarcode(gtin);
  expect(scan).toMatchObject({lookup: {status: 'no_data'}, edit: null});
  await app.services.aisleScans.nameScan(scan.id, 'Tissues');
  expect((await scanBarcode(gtin)).edit.item.text).toBe('Tissues');

  await app.services.aisleScans.nameScan(
    (await scanBarcode('00212345005999')).id,
    'milk',
  );
  expect(listRows()).toEqual([
    ['milk', null, 1, true],
    ['Tissues', gtin, 1, true],
  ]);
});

test('a scan shows before a slow lookup ends, and a skipped scan ignores the reply', async () => {
  const gtins = ['Green Tea', 'Whole Milk'].map(addProduct);
  server.openFoodFacts.behavior = 'hanging';
  for (const gtin of gtins) {
    await app.services.aisleScans.scanBarcode(listId, gtin, 'cart');
  }
  expect(getTrip().scans[0]).toMatchObject({lookup: undefined, edit: null});
  await app.services.aisleScans.undoScan(getTrip().scans[1].id);
  server.openFoodFacts.resumeReplies();
  await Promise.all(
    getTrip().scans.map(({id}) => app.services.aisleScans.retryScan(id)),
  );
  expect(listRows()).toEqual([['milk', gtins[1], 1, true]]);
});

test("offline, a scan uses a prefetched product or an offer's title, and the rest resolves on reconnection", async () => {
  const [milkGtin, chipGtin, teaGtin] = [
    'Whole Milk',
    'Chips',
    'Green Tea',
  ].map(addProduct);
  await createTestOffer(server, {
    title: 'Meadowbell Whole Milk',
    productBarcodes: [milkGtin],
  });
  await createTestOffer(server, {
    title: 'Meadowbell Potato Chips',
    category: 'snacks',
    productBarcodes: [chipGtin],
  });
  await app.services.sync.runTask(OFFER_TASK_NAME);
  await app.services.sync.runTask(TRIP_TASK_NAME);
  app.device.network.setConnected(false);

  expect(await scanBarcode(milkGtin)).toMatchObject({
    lookup: {status: 'found'},
    edit: {outcome: 'checked'},
  });
  expect(await scanBarcode(chipGtin)).toMatchObject({
    lookup: {status: 'offline'},
    edit: {item: {text: 'Meadowbell Potato Chips'}},
  });
  expect(await scanBarcode(teaGtin)).toMatchObject({
    lookup: {status: 'offline'},
    edit: null,
  });
  app.device.network.setConnected(true);
  await waitUntil(() =>
    getTrip().scans.every(({lookup}) => lookup.status === 'found'),
  );
  expect(listRows().map(([text]) => text)).toEqual([
    'milk',
    'Meadowbell Potato Chips',
    'Green Tea',
  ]);
});

test('prefetching leaves provider reads for live scans, and completes later', async () => {
  const gtins = [
    createTestGtin(),
    ...Array.from({length: 11}, () => addProduct('Oats')),
  ];
  const {productPrefetcher, products} = app.services;
  expect(await productPrefetcher.prefetchProducts(gtins)).toBe(6);
  expect(await productPrefetcher.prefetchProducts(gtins)).toBe(6);
  expect((await scanBarcode(addProduct('Green Tea'))).lookup.status).toBe(
    'found',
  );
  await server.advanceClock(HOUR_MS / 2);
  expect(await productPrefetcher.prefetchProducts(gtins)).toBe(0);
  expect((await products.findLocalProduct(gtins[11])).status).toBe('found');
});

test('a scan whose lookup failed takes the result of a later lookup', async () => {
  const gtin = addProduct('Whole Milk');
  server.openFoodFacts.behavior = 'failing';
  expect((await scanBarcode(gtin)).lookup.status).toBe('failed');
  server.openFoodFacts.behavior = 'normal';
  await app.services.products.lookUpProduct(gtin);
  await waitUntil(() => getTrip().scans[0].edit);
  expect(listRows()).toEqual([['milk', gtin, 1, true]]);
});

test('a scan in progress when the scanner closes is applied and leaves no card', async () => {
  const [milkGtin, teaGtin] = ['Whole Milk', 'Green Tea'].map(addProduct);
  await app.services.products.lookUpProduct(milkGtin);
  const scanPromise = app.services.aisleScans.scanBarcode(
    listId,
    milkGtin,
    'cart',
  );
  app.services.aisleScans.clearScans();
  await scanPromise;
  await scanBarcode(teaGtin);
  expect(getTrip().scans.map(({gtin}) => gtin)).toEqual([teaGtin]);
  expect(listRows()[0]).toEqual(['milk', milkGtin, 1, true]);
});

test('a scan whose edit fails keeps the product for the allergen check', async () => {
  await getListState(app).deleteList(listId);
  expect(await scanBarcode(addProduct('Peanuts'))).toMatchObject({
    lookup: {status: 'found'},
    edit: null,
    errorCode: expect.any(String),
  });
});

test('each scan proves one unit until the item is unchecked, and a renamed item drops its barcode', async () => {
  const gtin = addProduct('Whole Milk');
  const {setItemsChecked, updateItem} = getListState(app);
  const getItem = () => getItems(app, listId)[0];
  const {id} = getItem();
  await updateItem(listId, id, {quantity: 2});
  for (const expectedCount of [1, 2, 2]) {
    await scanBarcode(gtin);
    expect(getItem().scanCount).toBe(expectedCount);
  }
  const uncheck = await setItemsChecked(listId, [id], false);
  expect(getItem()).toMatchObject({barcode: gtin, scanCount: 0});
  await uncheck.undo();
  await updateItem(listId, id, {text: 'Milk'});
  expect(getItem()).toMatchObject({barcode: gtin, scanCount: 2});

  await updateItem(listId, id, {text: 'light bulbs', checked: false});
  await scanBarcode(gtin);
  expect(listRows()).toEqual([
    ['light bulbs', null, 2, false],
    ['Whole Milk', gtin, 1, true],
  ]);
});
