import {listSampleReceipts, SAMPLE_OFFERS} from '../samples/sampleReceipts';
import {
  activateTestOffers,
  createTestUser,
  startTestServer,
  uploadTestImage,
  type TestServer,
} from '../testing';
import {SEED_OFFERS} from './catalog';
import {seedOffers} from './seedOffers';
import {seedReceipts} from './seedReceipts';
import {RETURNING_SHOPPER_EMAIL} from './testLogins';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await seedOffers(server.context);
});
afterAll(() => server.stop());

test('seeding twice gives one history of six months with about $12 available', async () => {
  const {api} = await createTestUser(server, {email: RETURNING_SHOPPER_EMAIL});
  await seedReceipts(server.context);
  const {months} = await api.receipts.getSpending();
  await seedReceipts(server.context);

  expect(await api.receipts.getSpending()).toEqual({months});
  expect(months.length).toBeGreaterThanOrEqual(6);
  const {availableCents, pendingCents} = await api.rewards.getBalance();
  expect(availableCents).toBeGreaterThanOrEqual(1100);
  expect(availableCents).toBeLessThanOrEqual(1300);
  expect(pendingCents).toBeGreaterThan(0);
});

test("OCR of today's sample receipts matches their offers and no others", async () => {
  const user = await createTestUser(server);
  await activateTestOffers(
    server,
    user,
    SEED_OFFERS.filter(({regions}) => regions.includes('US')),
  );
  const [shortSample, , ...segments] = listSampleReceipts(server.clock.now());
  const matchedOfferIds = [];
  for (const samples of [[shortSample!], segments]) {
    const imageKeys = await Promise.all(
      samples.map(async sample =>
        uploadTestImage(user, await sample.renderImage()),
      ),
    );
    await user.api.receipts.requestPrefill({body: {imageKeys}});
    await server.runJobs();
    const prefill = await user.api.receipts.requestPrefill({body: {imageKeys}});
    expect(Object.values(prefill)).not.toContain(null);
    matchedOfferIds.push(...prefill.matches.map(({offerId}) => offerId));
  }
  expect(matchedOfferIds.sort()).toEqual(
    SAMPLE_OFFERS.map(({id}) => id).sort(),
  );
});
