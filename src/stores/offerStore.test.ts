import {DAY_MS, HOUR_MS, MAX_OFFER_PAGE_SIZE} from '@cartpenny/domain';
import {AxiosError} from 'axios';
import {createTestOffer, startTestServer} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';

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
    Array.from({length: MAX_OFFER_PAGE_SIZE}, () =>
      createTestOffer(server, {...regional, retailerIds}),
    ),
  );
  app = await startTestApp(server, {region: 'CA'});
  await runAllTasks();

  app.device.network.setConnected(false);
  await app.restart();
  expect(getOfferState().offers).toHaveLength(MAX_OFFER_PAGE_SIZE + 1);
  await server.advanceClock(DAY_MS);
  await runAllTasks();
  expect(getOfferState().offers).toHaveLength(MAX_OFFER_PAGE_SIZE);

  await app.stores.session.getState().changeRegion('US');
  expect(getOfferState()).toMatchObject({hasFeed: false, offers: []});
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
