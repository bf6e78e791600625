import {HOUR_MS, REVIEW_LEASE_MS} from '@cartpenny/domain';
import {createTestUser} from '../../../../dev/testing';
import {scheduleTestDecision} from './testing/decideTestReceipt';
import {ReviewFixture} from './testing/reviewFixture';

const fixture = new ReviewFixture();
beforeEach(() => fixture.server.database.deleteFrom('receipts').execute());

async function submitReceipts(count) {
  const receiptIds = [];
  while (receiptIds.length < count) {
    receiptIds.push((await fixture.submitReceipt()).id);
  }
  return receiptIds;
}

async function leaseReceiptIds(reviewer, body = {}) {
  const {receipts} = await reviewer.api.reviews.leaseReceipts({body});
  return receipts.map(({id}) => id);
}

test('leases the two oldest receipts and reports the depth and age of the queue', async () => {
  const receiptIds = await submitReceipts(3);
  await fixture.server.advanceClock(HOUR_MS);

  const queue = await fixture.reviewer.api.reviews.leaseReceipts({body: {}});

  expect(queue.receipts.map(({id}) => id)).toEqual(receiptIds.slice(0, 2));
  expect(queue.waitingCount).toBe(3);
  expect(Math.floor(queue.oldestAgeMs / HOUR_MS)).toBe(1);
  expect((await fixture.getReceipt(receiptIds[0])).status).toBe('in_review');
});

test('concurrent reviewers never hold the same receipt', async () => {
  const receiptIds = await submitReceipts(9);
  const reviewers = await Promise.all(
    Array.from({length: 6}, () =>
      createTestUser(fixture.server, {role: 'reviewer'}),
    ),
  );
  for (const body of [{}, {receiptIds: receiptIds.slice(0, 2)}]) {
    const leasedIds = await Promise.all(
      reviewers.map(reviewer => leaseReceiptIds(reviewer, body)),
    );
    expect(leasedIds.flat().length).toBeGreaterThan(2);
    expect(leasedIds.flat()).toEqual([...new Set(leasedIds.flat())]);
    await fixture.server.advanceClock(REVIEW_LEASE_MS);
  }
});

test('a renewed lease lasts, and an expired one passes to another reviewer', async () => {
  const {server, reviewer, otherReviewer} = fixture;
  const receiptIds = await submitReceipts(1);
  await leaseReceiptIds(reviewer);
  await server.advanceClock(REVIEW_LEASE_MS * 0.6);
  await leaseReceiptIds(reviewer, {receiptIds});
  await server.advanceClock(REVIEW_LEASE_MS * 0.6);
  expect(await leaseReceiptIds(otherReviewer, {receiptIds})).toEqual([]);

  await server.advanceClock(REVIEW_LEASE_MS * 0.6);

  expect(await leaseReceiptIds(otherReviewer)).toEqual(receiptIds);
  expect(await leaseReceiptIds(reviewer, {receiptIds})).toEqual([]);
  await expect(
    scheduleTestDecision(reviewer, receiptIds[0]),
  ).rejects.toMatchObject({code: 'receipt_leased'});
});

test('a renewal keeps the current receipt first when an older one becomes free', async () => {
  const {reviewer, otherReviewer} = fixture;
  const [oldestId, , newestId] = await submitReceipts(3);
  await leaseReceiptIds(otherReviewer);
  const receiptIds = await leaseReceiptIds(reviewer);
  await otherReviewer.api.reviews.releaseReceipts();

  expect(await leaseReceiptIds(reviewer, {receiptIds})).toEqual([
    newestId,
    oldestId,
  ]);
});

test('a skipped receipt is audited once and goes to another reviewer', async () => {
  const {reviewer, otherReviewer} = fixture;
  const [skippedId, ...otherIds] = await submitReceipts(3);
  const body = {
    receiptIds: await leaseReceiptIds(reviewer),
    skippedReceiptIds: [skippedId],
  };

  await leaseReceiptIds(reviewer, body);

  expect(await leaseReceiptIds(reviewer, body)).toEqual(otherIds);
  expect(await leaseReceiptIds(otherReviewer)).toEqual([skippedId]);
  expect(await fixture.listAuditEntries(skippedId)).toMatchObject([
    {action: 'receipt.skip'},
  ]);
});

test.each(['@', '+shop@'])(
  'a reviewer can neither lease nor decide a receipt of their own mailbox, spelled with %s',
  async separator => {
    const {server, reviewer} = fixture;
    const shopper = await createTestUser(server, {
      email: reviewer.email.replace('@', separator),
    });
    const {id} = await fixture.submitReceipt({}, shopper);

    expect(await leaseReceiptIds(reviewer, {receiptIds: [id]})).toEqual([]);
    await expect(scheduleTestDecision(reviewer, id)).rejects.toMatchObject({
      status: 403,
      code: 'own_receipt',
    });
  },
);

test('a receipt with a scheduled decision never returns to the queue', async () => {
  const {server, reviewer, otherReviewer} = fixture;
  const receiptIds = await submitReceipts(1);
  await scheduleTestDecision(reviewer, receiptIds[0]);
  await reviewer.api.reviews.releaseReceipts();
  await server.advanceClock(2 * REVIEW_LEASE_MS);

  for (const {api} of [reviewer, otherReviewer]) {
    expect(await api.reviews.leaseReceipts({body: {receiptIds}})).toEqual({
      flagCounts: [],
      receipts: [],
      waitingCount: 0,
      oldestAgeMs: null,
    });
  }
});

test('a receipt that OCR is still reading is leased last', async () => {
  const extractingReceipt = await fixture.submitReceipt({
    extraction: 'pending',
  });
  const failedReceipt = await fixture.submitReceipt({extraction: null});

  expect(await leaseReceiptIds(fixture.reviewer)).toEqual([
    failedReceipt.id,
    extractingReceipt.id,
  ]);
});
