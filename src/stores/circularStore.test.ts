import {FEED_PAGE_SIZE} from '@cartpenny/domain';
import {
  createTestRetailer,
  startTestServer,
  waitUntil,
  type TestServer,
} from '../../dev/testing';
import {startTestApp, type TestApp} from '../../dev/testing/testApp';
import {CIRCULAR_TASK_NAME} from './circularStore';

let server: TestServer;
let app: TestApp;

async function insertDeals(
  titles,
  {
    region = 'US',
    weekStart = '2040-03-01',
    weekEnd = '2040-03-07',
    isFavorite = true,
  } = {},
) {
  const {id: retailerId} = await createTestRetailer(server, {
    regions: [region],
  });
  await server.database
    .insertInto('circularDeals')
    .values(
      titles.map(title => ({
        retailerId,
        title,
        priceText: '$1',
        weekStart,
        weekEnd,
      })),
    )
    .execute();
  if (isFavorite) {
    await setFavorite(retailerId, true);
  }
  return retailerId;
}

function setFavorite(retailerId, value) {
  return app.stores.preferences
    .getState()
    .setPreferences('favoriteRetailers', [[retailerId, value]]);
}

async function syncDealTitles() {
  await app.services.sync.runTask(CIRCULAR_TASK_NAME);
  return Object.values(app.stores.circulars.getState().dealsByRetailerId)
    .flat()
    .map(({title}) => title);
}

function changeRegion(region: string) {
  return app.stores.session.getState().changeRegion(region);
}

beforeAll(async () => {
  server = await startTestServer();
  // March 7 in Chicago; March 8 in New York and in UTC.
  await server.setTime('2040-03-08T05:30:00Z');
});
beforeEach(async () => {
  await server.database.deleteFrom('circularDeals').execute();
  app = await startTestApp(server);
  // Each test's retailers are then newer than the device's retailer list.
  await app.services.sync.runAllTasks();
});
afterEach(() => app.stop());
afterAll(() => server.stop());

test("the week follows the shopper's local date", async () => {
  await insertDeals(['Milk']);
  await insertDeals(['Eggs'], {weekStart: '2040-03-08', weekEnd: '2040-03-14'});
  expect(await syncDealTitles()).toEqual(['Milk']);
  app.device.locale.setTimeZone('America/New_York');
  expect(await syncDealTitles()).toEqual(['Eggs']);
});

test('the week changes in the foreground with no sync and no connection', async () => {
  await insertDeals(['Milk']);
  expect(await syncDealTitles()).toEqual(['Milk']);
  app.device.network.setConnected(false);
  app.device.locale.setTimeZone('America/New_York');
  await waitUntil(() => app.stores.today.getState().date === '2040-03-08');
  expect(app.stores.circulars.getState().dealsByRetailerId).toEqual({});
});

test('every page survives an offline restart, until the deals end', async () => {
  await insertDeals(
    Array.from(
      {length: FEED_PAGE_SIZE + 1},
      (_value, index) => `Deal ${index}`,
    ),
  );
  await app.services.sync.runAllTasks();
  app.device.network.setConnected(false);
  await app.restart();
  expect(await syncDealTitles()).toHaveLength(FEED_PAGE_SIZE + 1);
  app.device.locale.setTimeZone('America/New_York');
  expect(await syncDealTitles()).toEqual([]);
});

test('an edit replaces the deals, and an unchanged feed keeps its state', async () => {
  await insertDeals(['Milk']);
  await syncDealTitles();
  const state = app.stores.circulars.getState();
  await syncDealTitles();
  expect(app.stores.circulars.getState()).toBe(state);

  await server.database
    .updateTable('circularDeals')
    .set({title: 'Oat Milk'})
    .where('title', '=', 'Milk')
    .execute();
  expect(await syncDealTitles()).toEqual(['Oat Milk']);
});

test.each([undefined, 'dana@example.com'])(
  'a region change replaces the deals, with account %s',
  async email => {
    await app.stop();
    app = await startTestApp(server, {email});
    await insertDeals(['Milk']);
    await insertDeals(['Maple Syrup'], {region: 'CA'});
    expect(await syncDealTitles()).toEqual(['Milk']);
    await changeRegion('CA');
    expect(await syncDealTitles()).toEqual(['Maple Syrup']);
    await changeRegion('DE');
    expect(await syncDealTitles()).toEqual([]);
  },
);

test('offline, a region shows only its own saved deals', async () => {
  await insertDeals(['Milk']);
  await syncDealTitles();
  app.device.network.setConnected(false);
  await changeRegion('CA');
  expect(await syncDealTitles()).toEqual([]);
  expect(app.stores.circulars.getState().hasFeed).toBe(false);
  await changeRegion('US');
  expect(await syncDealTitles()).toEqual(['Milk']);
});

test('deals download only for a retailer that the shopper chose or opened', async () => {
  const favoriteId = await insertDeals(['Milk']);
  const otherId = await insertDeals(['Eggs', 'Tea'], {isFavorite: false});
  expect(await syncDealTitles()).toEqual(['Milk']);
  expect(
    app.stores.circulars.getState().circularsByRetailerId[otherId],
  ).toMatchObject({dealCount: 2});

  await app.stores.offerView.getState().recordOpenedCircular(otherId);
  await waitUntil(
    () =>
      app.stores.circulars.getState().dealIndex.matchDeals('eggs').length === 1,
  );
  await setFavorite(favoriteId, null);
  expect((await syncDealTitles()).sort()).toEqual(['Eggs', 'Tea']);
  expect(app.stores.circulars.getState().dealIndex.matchDeals('milk')).toEqual(
    [],
  );
  expect(
    await app.services.database.query('SELECT id FROM feed_records'),
  ).toHaveLength(2);
});

test('the index follows a deal that changes retailer or is deleted', async () => {
  const retailerIds = [
    await insertDeals(['Milk', 'Tea']),
    await insertDeals(['Eggs']),
  ];
  const matchMilk = () =>
    app.stores.circulars.getState().dealIndex.matchDeals('milk');
  for (const retailerId of [...retailerIds, retailerIds[0]]) {
    await server.database
      .updateTable('circularDeals')
      .set({retailerId})
      .where('title', '=', 'Milk')
      .execute();
    expect(await syncDealTitles()).toHaveLength(3);
    expect(matchMilk()).toMatchObject([{retailerId}]);
  }
  await server.database
    .deleteFrom('circularDeals')
    .where('title', '=', 'Milk')
    .execute();
  expect((await syncDealTitles()).sort()).toEqual(['Eggs', 'Tea']);
  expect(matchMilk()).toEqual([]);
});

test("the server searches the region's current deals by product, and follows edits", async () => {
  await insertDeals(['Gruyère, 8 oz', 'Gruyère, 16 oz', 'Tea']);
  await insertDeals(['Gruyère, 32 oz'], {region: 'CA'});
  await insertDeals(['Gruyère, 64 oz'], {
    weekStart: '2040-03-08',
    weekEnd: '2040-03-14',
  });
  const searchDeals = () =>
    app.services.api.circulars.searchDeals({
      query: {text: 'cheese', date: '2040-03-07'},
    });
  const {deals, lowestPriceIds} = await searchDeals();
  expect(deals.map(({title}) => title)).toEqual([
    'Gruyère, 16 oz',
    'Gruyère, 8 oz',
  ]);
  expect(lowestPriceIds).toEqual([deals[0].id]);
  await server.database
    .deleteFrom('circularDeals')
    .where('id', '=', deals[0].id)
    .execute();
  expect(await searchDeals()).toEqual({
    deals: [deals[1]],
    totalCount: 1,
    lowestPriceIds: [],
  });
});
