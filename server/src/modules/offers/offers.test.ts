import {DAY_MS, HOUR_MS} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {
  createTestApi,
  createTestOffer,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const getRelativeTime = offsetMs =>
  new Date(server.clock.now().getTime() + offsetMs).toISOString();

async function activateOffer(user, offer, offsetMs = 0) {
  const operations = [
    {
      id: randomUUID(),
      offerId: offer.id,
      activatedAt: getRelativeTime(offsetMs),
    },
  ];
  const {results, activations} = await user.api.offers.activateOffers({
    body: {operations},
  });
  return {
    errorCode: results[0].error?.code,
    activation: activations.find(({offerId}) => offerId === offer.id),
  };
}

test("the feed pages through the current offers of the user's region, without coupon codes", async () => {
  const regional = {regions: ['MX'], cashBack: false};
  const offers = await Promise.all(
    [1, 2, 3].map(() => createTestOffer(server, regional)),
  );
  await createTestOffer(server, {
    ...regional,
    endsAt: getRelativeTime(-HOUR_MS),
  });
  await createTestOffer(server, {
    ...regional,
    startsAt: getRelativeTime(HOUR_MS),
  });
  await createTestOffer(server);

  const firstPage = await (
    await fetch(`${server.url}/offers?region=mx&limit=2`)
  ).json();
  const user = await createTestUser(server, {region: 'MX'});
  const lastPage = await user.api.offers.listOffers({
    query: {region: 'US', limit: 2, cursor: firstPage.nextCursor},
  });
  expect([...firstPage.offers, ...lastPage.offers].map(({id}) => id)).toEqual(
    offers.map(({id}) => id).sort(),
  );
  expect(lastPage.nextCursor).toBeNull();
  expect(JSON.stringify(firstPage)).not.toContain('SAVE150');
  expect((await activateOffer(user, offers[0])).activation.couponCode).toBe(
    'SAVE150',
  );
});

test('the feed version changes when an offer starts, changes or ends', async () => {
  const readVersion = async () =>
    (await createTestApi(server).offers.getFeedVersion({query: {region: 'JP'}}))
      .version;
  const offer = await createTestOffer(server, {
    regions: ['JP'],
    startsAt: getRelativeTime(HOUR_MS),
    endsAt: getRelativeTime(DAY_MS),
  });
  const changes = [
    () => server.advanceClock(HOUR_MS),
    () =>
      server.database
        .updateTable('offers')
        .set({title: 'Renamed'})
        .where('id', '=', offer.id)
        .execute(),
    () => server.advanceClock(DAY_MS),
  ];
  for (const applyChange of changes) {
    const version = await readVersion();
    expect(await readVersion()).toBe(version);
    await applyChange();
    expect(await readVersion()).not.toBe(version);
  }
});

test('activation is idempotent, also after the offer ends', async () => {
  const [user, offer] = [
    await createTestUser(server),
    await createTestOffer(server, {endsAt: getRelativeTime(HOUR_MS)}),
  ];
  const [first, second] = await Promise.all([
    activateOffer(user, offer),
    activateOffer(user, offer),
  ]);
  await server.advanceClock(DAY_MS);
  expect(first.activation).toMatchObject({amountCents: 150, redeemedCount: 0});
  expect([second, await activateOffer(user, offer)]).toEqual([first, first]);
});

test.each([
  ['CA', () => ({regions: ['US', 'CA']}), 'us_only'],
  ['CA', () => ({cashBack: false}), 'offer_not_in_region'],
  ['US', () => ({startsAt: getRelativeTime(HOUR_MS)}), 'offer_not_started'],
  ['US', () => ({endsAt: getRelativeTime(-HOUR_MS)}), 'offer_expired'],
])(
  'activation refusal %#: region %s',
  async (region, createOverrides, errorCode) => {
    const offer = await createTestOffer(server, createOverrides());
    const user = await createTestUser(server, {region});
    expect(await activateOffer(user, offer, -2 * HOUR_MS)).toEqual({
      errorCode,
      activation: undefined,
    });
    expect(
      await user.api.offers.getOffer({params: {offerId: offer.id}}),
    ).toMatchObject({id: offer.id});
  },
);

test.each([
  {offlineHours: 10, claimedHours: -4, expectedHours: -4},
  {offlineHours: 10, claimedHours: -30, expectedHours: -10},
  {offlineHours: 200, claimedHours: -100, expectedHours: -72},
  {offlineHours: 10, claimedHours: 5, expectedHours: 0},
])(
  'after $offlineHours h offline, a time of $claimedHours h is recorded as $expectedHours h',
  async ({offlineHours, claimedHours, expectedHours}) => {
    const [user, offer] = [
      await createTestUser(server),
      await createTestOffer(server),
    ];
    await server.advanceClock(offlineHours * HOUR_MS);
    // On reconnection, other requests can arrive before the outbox.
    await user.api.auth.getCurrentUser();
    const {activation} = await activateOffer(
      user,
      offer,
      claimedHours * HOUR_MS,
    );
    expect(
      (Date.parse(activation.activatedAt) - server.clock.now().getTime()) /
        HOUR_MS,
    ).toBeCloseTo(expectedHours, 1);
  },
);
