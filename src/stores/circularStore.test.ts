import {DEAL_PAGE_SIZE} from '@cartpenny/domain';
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
  {region = 'US', weekStart = '2040-03-01', weekEnd = '2040-03-07'} = {},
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
      {length: DEAL_PAGE_SIZE + 1},
      (_value, index) => `Deal ${index}`,
    ),
  );
  await syncDealTitles();
  app.device.network.setConnected(false);
  await app.restart();
  expect(await syncDealTitles()).toHaveLength(DEAL_PAGE_SIZE + 1);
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
    await insertDeals(['Milk']);
    await insertDeals(['Maple Syrup'], {region: 'CA'});
    await app.stop();
    app = await startTestApp(server, {email});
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
