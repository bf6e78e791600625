import {DAY_MS, type Offer} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {
  activateTestOffers,
  createTestOffer,
  createTestUser,
  startTestServer,
  uploadTestImage,
  type TestServer,
  type TestUser,
} from '../../../../dev/testing';
import {updateReceipt} from './receiptRepository';
import {SUBMISSION_LIMIT} from './receiptRoutes';
import {
  submitTestReceipt,
  type TestReceiptOptions,
} from './testing/submitTestReceipt';

const timeZone = 'America/Los_Angeles';
let server: TestServer;
let user: TestUser;
let offer: Offer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  await server.setTime('2027-08-31T18:00:00-07:00');
  user = await createTestUser(server);
  offer = await createTestOffer(server);
});

const submitReceipt = (options: TestReceiptOptions = {}) =>
  submitTestReceipt(server, user, {offers: [offer], timeZone, ...options});
const expectRefusal = (options: TestReceiptOptions, code: string) =>
  expect(submitReceipt(options)).rejects.toMatchObject({code});
const countReceipts = async () =>
  (await user.api.receipts.listReceipts({query: {}})).receipts.length;

test('an evening purchase on 31 August in Los Angeles qualifies and counts in August', async () => {
  await activateTestOffers(server, user, [offer]);
  await server.setTime('2027-08-31T19:00:00-07:00');

  expect(await submitReceipt({totalCents: 2000})).toMatchObject({
    status: 'submitted',
    purchaseDate: '2027-08-31',
    cashBackCents: 150,
    claims: [{offerId: offer.id, result: 'pending', amountCents: 150}],
  });
  expect((await user.api.receipts.getSpending()).months).toMatchObject([
    {month: '2027-08', totalCents: 2000},
  ]);
});

test('the purchase date must be within 14 days and not before the activation', async () => {
  await expectRefusal({purchaseDate: '2027-09-01'}, 'purchase_date_in_future');
  await expectRefusal({purchaseDate: '2027-08-30'}, 'activated_after_purchase');
  await server.setTime('2027-09-14T23:55:00-07:00');
  await submitReceipt({purchaseDate: '2027-08-31'});
  await server.setTime('2027-09-15T00:05:00-07:00');
  await expectRefusal({purchaseDate: '2027-08-31'}, 'purchase_date_too_old');
  expect(await countReceipts()).toBe(1);
});

test('an offer that ended after the purchase can be claimed', async () => {
  offer = await createTestOffer(server, {endsAt: '2027-09-02T00:00:00Z'});
  await activateTestOffers(server, user, [offer]);
  await server.advanceClock(10 * DAY_MS);
  expect(await submitReceipt({purchaseDate: '2027-08-31'})).toMatchObject({
    cashBackCents: 150,
  });
});

test('a repeated id creates one receipt, also after the window has closed', async () => {
  const options = {
    id: randomUUID(),
    imageKeys: [await uploadTestImage(user)],
    purchaseDate: '2027-08-31',
    totalCents: 900,
    extraction: 'pending' as const,
  };
  const receipts = await Promise.all(
    Array.from({length: 6}, () => submitReceipt(options)),
  );
  await server.advanceClock(20 * DAY_MS);

  expect(receipts).toEqual(Array(6).fill(await submitReceipt(options)));
  expect(await countReceipts()).toBe(1);
  user = await createTestUser(server);
  await expectRefusal({id: options.id}, 'receipt_id_conflict');
});

test('of concurrent duplicates one is accepted, and a rejected one can be retaken', async () => {
  const outcomes = await Promise.all(
    Array.from({length: 4}, () =>
      submitReceipt({totalCents: 900}).catch(error => error),
    ),
  );
  expect(
    outcomes.filter(({code}) => code === 'duplicate_receipt'),
  ).toHaveLength(3);

  await updateReceipt(server.database, outcomes.find(({id}) => id).id, {
    status: 'rejected',
  });
  expect((await submitReceipt({totalCents: 900})).status).toBe('submitted');
});

test('a receipt that can claim nothing is for spending only, and can be sent again for cash back', async () => {
  const options = {
    offers: [],
    retailerId: offer.retailerIds[0],
    totalCents: 900,
    shouldMatchOffers: true,
  };
  expect((await submitReceipt(options)).status).toBe('spending_only');
  await expectRefusal(options, 'duplicate_receipt');
  expect((await submitReceipt({totalCents: 900})).status).toBe('submitted');
});

test('declining every eligible offer keeps the receipt out of the queue', async () => {
  expect(
    await submitReceipt({
      offerIds: [],
      shouldMatchOffers: true,
      declinedOfferIds: [offer.id],
    }),
  ).toMatchObject({status: 'spending_only', claims: []});
});

test('an ineligible offer is rejected with its reason beside an eligible one', async () => {
  const otherOffer = await createTestOffer(server);
  expect(await submitReceipt({offers: [offer, otherOffer]})).toMatchObject({
    cashBackCents: 150,
    claims: [
      {offerId: offer.id, result: 'pending'},
      {result: 'rejected', rejectReason: 'Not valid at this store'},
    ],
  });
  await expectRefusal({offerIds: [otherOffer.id]}, 'ineligible_retailer');
});

test('unknown ids and wrong image counts are refused', async () => {
  const inactiveOffer = await createTestOffer(server);
  await expectRefusal({offerIds: [inactiveOffer.id]}, 'not_activated');
  await expectRefusal({offerIds: [randomUUID()]}, 'not_activated');
  await expectRefusal({retailerId: randomUUID()}, 'retailer_not_found');
  for (const length of [0, 6]) {
    const imageKeys = Array.from({length}, () => randomUUID());
    await expect(submitReceipt({imageKeys})).rejects.toMatchObject({
      status: 400,
    });
  }
  expect(await countReceipts()).toBe(0);
});

test("a dropped image and another user's image are named in the refusal", async () => {
  const missingKeys = [
    randomUUID(),
    await uploadTestImage(await createTestUser(server)),
  ];
  const imageKeys = [await uploadTestImage(user), ...missingKeys];
  const expectedError = {
    code: 'image_not_found',
    details: {imageKeys: missingKeys},
  };

  await expect(
    user.api.receipts.requestPrefill({body: {imageKeys}}),
  ).rejects.toMatchObject(expectedError);
  await expect(submitReceipt({imageKeys})).rejects.toMatchObject(expectedError);
});

test('receipts and prefills are for US accounts only', async () => {
  user = await createTestUser(server, {region: 'CA'});
  const imageKeys = [await uploadTestImage(user)];
  await expectRefusal({offers: [], imageKeys}, 'us_only');
  await expect(
    user.api.receipts.requestPrefill({body: {imageKeys}}),
  ).rejects.toMatchObject({code: 'us_only'});
});

test('submissions are rate limited', async () => {
  for (let index = 1; index < SUBMISSION_LIMIT.maxCount; index++) {
    await server.context.rateLimiter.consumeQuota(SUBMISSION_LIMIT, user.id);
  }
  await submitReceipt();
  await expectRefusal({}, 'rate_limited');
});
