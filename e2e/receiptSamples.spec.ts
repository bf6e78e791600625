import {MINUTE_MS} from '@cartpenny/domain';
import {listSampleOrders} from '../dev/samples/sampleOrders';
import {
  listSampleReceipts,
  LOCAL_TIME_ZONE,
  LONG_PURCHASE,
  SAMPLE_OFFERS,
} from '../dev/samples/sampleReceipts';
import {
  activateTestOffers,
  createTestUser,
  createUploadForm,
  uploadTestImage,
  waitUntil,
  type TestUser,
} from '../dev/testing';
import {SEED_OFFERS} from '../dev/seed/catalog';
import {seedOffers} from '../dev/seed/seedOffers';
import {seedReceipts} from '../dev/seed/seedReceipts';
import {RETURNING_SHOPPER_EMAIL} from '../dev/seed/testLogins';
import {submitTestReceipt} from '../server/src/modules/receipts/testing/submitTestReceipt';
import {createApprovedShopper} from '../server/src/modules/reviews/testing/automaticApprovals';
import {decideTestReceipt} from '../server/src/modules/reviews/testing/decideTestReceipt';
import {expect, test} from './support';
import {RECEIPT_TIME} from './support/receiptTime';

const waitForScreening = ({api}: TestUser, receiptId: string) =>
  waitUntil(async () => {
    const receipt = await api.receipts.getReceipt({params: {receiptId}});
    return receipt.isExtracting || receipt.isScreening ? null : receipt;
  }, 2 * MINUTE_MS);

// These need no browser, but drawing receipts is many times slower in Jest's sandbox.
test.beforeEach(async ({server}) => {
  await server.setTime(RECEIPT_TIME);
  await seedOffers(server.context);
});

test('seeding twice gives one history of six months with about $12 available', async ({
  server,
}) => {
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

test("OCR of today's sample receipts matches their offers and no others", async ({
  server,
}) => {
  test.slow();
  const user = await createTestUser(server);
  await activateTestOffers(
    server,
    user,
    SEED_OFFERS.filter(({regions}) => regions.includes('US')),
  );
  const [shortSample, , top, bottom] = listSampleReceipts(server.clock.now());
  const matchedOfferIds = [];
  for (const samples of [[shortSample!], [top!, bottom!]]) {
    const imageKeys = await Promise.all(
      samples.map(async sample =>
        uploadTestImage(user, await sample.renderImage()),
      ),
    );
    const prefill = await waitUntil(async () => {
      const result = await user.api.receipts.requestPrefill({
        body: {imageKeys, timeoutSeconds: 15},
      });
      return result.status === 'pending' ? null : result;
    }, 2 * MINUTE_MS);
    expect([
      prefill.retailerId,
      prefill.purchaseDate,
      prefill.totalCents,
    ]).not.toContain(null);
    expect(prefill.photoProblem).toBeNull();
    matchedOfferIds.push(...prefill.matches.map(({offerId}) => offerId));
  }
  expect(matchedOfferIds.sort()).toEqual(
    SAMPLE_OFFERS.map(({id}) => id).sort(),
  );
});

test('the coffee sample is approved automatically, and the yogurt sample waits for a reviewer', async ({
  server,
}) => {
  test.slow();
  const user = await createApprovedShopper(server);
  await activateTestOffers(server, user, SAMPLE_OFFERS);
  const samples = listSampleReceipts(server.clock.now());
  for (const [product, expectedStatus] of [
    ['coffee', 'approved'],
    ['yogurt', 'submitted'],
  ]) {
    const sample = samples.find(({label}) => label.includes(product))!;
    const {id} = await submitTestReceipt(server, user, {
      imageKeys: [await uploadTestImage(user, await sample.renderImage())],
      timeZone: LOCAL_TIME_ZONE,
      totalCents: null,
      shouldMatchOffers: true,
      extraction: 'pending',
    });
    const {status} = await waitForScreening(user, id);
    expect(status).toBe(expectedStatus);
  }
});

test("the sample order's PDF earns its offers, and its e-mail and dark screenshot then earn nothing in other accounts", async ({
  server,
}) => {
  test.slow();
  const reviewer = await createTestUser(server, {role: 'reviewer'});
  const outcomes = [];
  for (const sample of listSampleOrders(server.clock.now())) {
    const user = await createTestUser(server);
    const {receipts} = user.api;
    const {id: documentId, imageKeys: ownKeys} = await receipts.uploadDocument({
      formData: createUploadForm(await sample.renderImage()),
    });
    const imageKeys =
      ownKeys.length > 0
        ? ownKeys
        : (
            await receipts.getDocument({
              params: {documentId},
              query: {timeoutSeconds: 15},
            })
          ).imageKeys;
    await activateTestOffers(server, user, LONG_PURCHASE.offers);
    const {id} = await submitTestReceipt(server, user, {
      imageKeys,
      timeZone: LOCAL_TIME_ZONE,
      shouldMatchOffers: true,
      extraction: 'pending',
    });
    const {claims} = await waitForScreening(user, id);
    expect(claims).toHaveLength(LONG_PURCHASE.offers.length);
    outcomes.push(
      await decideTestReceipt(server, reviewer, id).then(
        () => 'approved',
        ({code}) => code,
      ),
    );
  }
  expect(outcomes).toEqual([
    'approved',
    'duplicate_receipt',
    'duplicate_receipt',
  ]);
});
