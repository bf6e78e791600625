import {DAY_MS} from '@cartpenny/domain';
import {createTestApi, startTestServer, type TestServer} from '../testing';
import {SEED_RETAILERS} from './catalog';
import {seedStores} from './seedStores';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('seeding again adds no stores and makes the same deals current', async () => {
  const api = createTestApi(server);
  const listIds = async () => ({
    storeIds: (
      await api.storeLocator.listStores({query: {zip: '60614'}})
    ).stores.map(({id}) => id),
    dealIds: (await api.circulars.listDeals({query: {}})).deals.map(
      ({id}) => id,
    ),
  });
  await server.database
    .insertInto('retailers')
    .values(SEED_RETAILERS)
    .execute();
  await seedStores(server.context);
  const expectedIds = await listIds();
  expect(expectedIds.storeIds).toHaveLength(50);
  expect(expectedIds.dealIds.length).toBeGreaterThan(100);

  await server.advanceClock(20 * DAY_MS);
  await seedStores(server.context);
  expect(await listIds()).toEqual(expectedIds);
});
