import {
  DAY_MS,
  getDayEndInstant,
  getDayStartInstant,
  HOUR_MS,
  FEED_PAGE_SIZE,
} from '@cartpenny/domain';
import {AxiosError} from 'axios';
import {
  createTestOffer,
  createTestUser,
  startTestServer,
} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';
import {editTestOffer} from '../../server/src/modules/catalog/testing/editTestOffer';

let server;
let app;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => app.stop());
afterAll(() => server.stop());

const getOfferState = () => app.stores.offers.getState();
const runAllTasks = () => app.services.sync.runAllTasks();

test('every page of the feed is available offline, until its offers expire', async () => {
  const regional = {regions: ['CA'], cashBack: false};
  const {retailerIds} = await createTestOffer(server, {
    ...regional,
    endsAt: new Date(server.clock.now().getTime() + HOUR_MS),
  });
  await Promise.all(
    Array.from({length: FEED_PAGE_SIZE}, () =>
      createTestOffer(server, {...regional, retailerIds}),
    ),
  );
  app = await startTestApp(server, {region: 'CA'});
  await runAllTasks();

  app.device.network.setConnected(false);
  await app.restart();
  expect(getOfferState().offers).not.toEqual([]);
  await runAllTasks();
  expect(getOfferState().offers).toHaveLength(FEED_PAGE_SIZE + 1);
  await server.advanceClock(DAY_MS);
  await runAllTasks();
  expect(getOfferState().offers).toHaveLength(FEED_PAGE_SIZE);

  await app.stores.session.getState().changeRegion('US');
  expect(getOfferState()).toMatchObject({hasFeed: false, offers: []});
});

test("an offer's retailers stay after an offline sign-out", async () => {
  app = await startTestApp(server, {email: 'retailers@example.com'});
  const {retailerIds} = await createTestOffer(server);
  await runAllTasks();
  app.device.network.setConnected(false);
  await app.stores.session.getState().signOut();
  expect(getOfferState().retailersById).toHaveProperty(retailerIds[0]);
});

test('an offline activation keeps its time through a restart and a captive portal', async () => {
  const offer = await createTestOffer(server, {
    endsAt: new Date(server.clock.now().getTime() + 2 * HOUR_MS),
  });
  app = await startTestApp(server, {email: 'offline@example.com'});
  await runAllTasks();
  app.device.network.setConnected(false);
  await server.advanceClock(HOUR_MS);
  await getOfferState().activateOffers([offer]);
  const {activatedAt} = getOfferState().activationsByOfferId[offer.id];

  await server.advanceClock(DAY_MS);
  await app.restart();
  app.device.http.interceptor = config =>
    Promise.reject(
      new AxiosError(
        'Forbidden',
        'ERR_BAD_REQUEST',
        config,
        {},
        {status: 403, data: '<html>'},
      ),
    );
  app.device.network.setConnected(true);
  await runAllTasks();
  expect(getOfferState().activationsByOfferId[offer.id]).toMatchObject({
    isWaiting: true,
  });

  app.device.http.interceptor = null;
  await runAllTasks();
  expect(getOfferState().activationsByOfferId[offer.id]).toMatchObject({
    isWaiting: false,
    activatedAt,
  });
});

test('a refused activation blocks no other and keeps its reason', async () => {
  const [withdrawnOffer, offer] = [
    await createTestOffer(server),
    await createTestOffer(server),
  ];
  app = await startTestApp(server, {email: 'refused@example.com'});
  await server.database
    .updateTable('offers')
    .set({regions: ['CA']})
    .where('id', '=', withdrawnOffer.id)
    .execute();
  await getOfferState().activateOffers([
    {...offer, id: 'not-a-uuid'},
    withdrawnOffer,
    offer,
  ]);
  await runAllTasks();

  expect(Object.values(getOfferState().activationsByOfferId)).toMatchObject([
    {offerId: offer.id, isWaiting: false},
  ]);
  expect(await app.services.outbox.listEntries(100)).toMatchObject([
    {errorCode: 'invalid_request'},
    {errorCode: 'offer_not_in_region'},
  ]);
});

test("offers follow the device's date on resume, offline too", async () => {
  await server.setTime('2028-03-01T20:45:00-06:00');
  const offer = await createTestOffer(server, {
    startsAt: getDayStartInstant('2028-03-02'),
    endsAt: getDayEndInstant('2028-03-02'),
  });
  app = await startTestApp(server);
  app.device.locale.setTimeZone('America/Chicago');
  await runAllTasks();
  expect(getOfferState().offers).toEqual([]);

  app.device.network.setConnected(false);
  for (const [date, expectedOffers] of [
    ['2028-03-02', [{id: offer.id}]],
    ['2028-03-03', []],
  ]) {
    app.device.lifecycle.setForeground(false);
    await server.setTime(`${date}T00:30:00-06:00`);
    app.device.lifecycle.setForeground(true);
    expect(app.stores.today.getState().date).toBe(date);
    expect(getOfferState().offers).toMatchObject(expectedOffers);
  }
});

test('lists and scans match an offer as it was activated, also after it fills', async () => {
  await server.setTime('2029-03-01T15:00:00Z');
  const offer = await createTestOffer(server, {maxActivationCount: 1});
  app = await startTestApp(server, {email: 'versions@example.com'});
  await runAllTasks();
  await getOfferState().activateOffers(getOfferState().offers);
  await runAllTasks();
  const admin = await createTestUser(server, {role: 'admin'});
  for (const maxActivationCount of [1, 2]) {
    await editTestOffer(admin, offer, {minQuantity: 3, maxActivationCount});
    await runAllTasks();
    expect(getOfferState().offers).toMatchObject([{minQuantity: 1}]);
  }
});

test('activating from an outdated feed reports the changed terms', async () => {
  const offers = [await createTestOffer(server), await createTestOffer(server)];
  app = await startTestApp(server, {email: 'outdated@example.com'});
  const admin = await createTestUser(server, {role: 'admin'});
  await editTestOffer(admin, offers[0], {amountCents: 25});
  const handleChange = jest.fn();
  getOfferState().activationEvents.termChanges.subscribe(handleChange);
  await getOfferState().activateOffers(offers);
  await runAllTasks();
  expect(handleChange.mock.calls).toMatchObject([[{amountCents: 25}]]);
});
