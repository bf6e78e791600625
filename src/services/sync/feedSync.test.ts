import {DAY_MS, FEED_PAGE_SIZE} from '@cartpenny/domain';
import {createNetworkError} from '../../../dev/fakes/device/httpTransport';
import {createTestOffer, startTestServer} from '../../../dev/testing';
import {startTestApp} from '../../../dev/testing/testApp';
import {startGeneration} from '../../../server/src/database/generation';
import {insertTestOffers} from '../../../server/src/modules/sync/testing/insertTestOffers';
import {OFFER_TASK_NAME} from '../../stores/offerStore';
import {getOfferMatcher} from '../trip/matchers';

let server;
let app;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.database.deleteFrom('offers').execute();
  app = await startTestApp(server);
  await syncOffers();
});
afterEach(() => app.stop());
afterAll(() => server.stop());

const listOffers = () => app.stores.offers.getState().offers;

/** Returns the downloaded pages. Requests after `maxPageCount` pages fail. */
async function syncOffers(maxPageCount = Infinity) {
  const pages = [];
  app.device.http.interceptor = async (config, sendRequest) => {
    if (pages.length >= maxPageCount) {
      throw createNetworkError(config);
    }
    const response = await sendRequest();
    if (config.url === '/offers/changes') {
      pages.push(JSON.parse(response.data));
    }
    return response;
  };
  await app.services.sync.runTask(OFFER_TASK_NAME);
  app.device.http.interceptor = null;
  return pages;
}

test('an edit downloads and indexes only the edited offer', async () => {
  const [editedId, endedId] = await insertTestOffers(server, 20);
  await syncOffers();
  const {title} = listOffers()[0];
  expect(getOfferMatcher(listOffers()).findOfferIds(title)).toHaveLength(20);
  for (const [id, values] of [
    [editedId, {title: 'Paper Towels', brand: null, category: 'household'}],
    [endedId, {isEndedEarly: true}],
  ]) {
    await server.database
      .updateTable('offers')
      .set(values)
      .where('id', '=', id)
      .execute();
  }
  expect(await syncOffers()).toMatchObject([
    {columns: {id: [editedId]}, removedIds: [endedId]},
  ]);

  const matcher = getOfferMatcher(listOffers());
  expect(matcher.indexNextOffers(3)).toBe(false);
  expect(matcher.findOfferIds('paper towels')).toEqual([editedId]);
  expect(matcher.findOfferIds(title)).toHaveLength(18);
});

test.each([
  ['a restore', () => startGeneration(server.database)],
  ['three months', () => server.advanceClock(90 * DAY_MS)],
])(
  'after %s, an interrupted download keeps the old offers, resumes and then removes them',
  async (_description, invalidateCursor) => {
    const {id} = await createTestOffer(server, {
      endsAt: new Date(server.clock.now().getTime() + 365 * DAY_MS),
    });
    await syncOffers();
    await server.database.deleteFrom('offers').execute();
    const ids = await insertTestOffers(server, FEED_PAGE_SIZE + 1);
    await invalidateCursor();

    expect(await syncOffers(1)).toMatchObject([{isReset: true, hasMore: true}]);
    expect(listOffers().map(offer => offer.id)).toContain(id);
    app.device.network.setConnected(false);
    await app.restart();
    await syncOffers();
    const savedOffers = new Set(listOffers());
    app.device.network.setConnected(true);
    await syncOffers();
    expect(
      listOffers()
        .map(offer => offer.id)
        .sort(),
    ).toEqual(ids.sort());
    expect(listOffers().filter(offer => !savedOffers.has(offer))).toHaveLength(
      1,
    );
  },
);
