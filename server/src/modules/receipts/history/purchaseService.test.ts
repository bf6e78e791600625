import {MINUTE_MS, RECEIPT_REFUSAL_MESSAGES} from '@cartpenny/domain';
import {ReviewFixture} from '../../reviews/testing/reviewFixture';
import {createTestLine} from '../testing/submitTestReceipt';

const fixture = new ReviewFixture();
const BLURRY_REASON = 'The photo is too blurry to read. Please take it again';

const getMonth = async () =>
  (await fixture.shopper.api.receipts.getSpending()).months[0];
const saveReceipt = async (totalCents, options = {}) => {
  await fixture.server.advanceClock(MINUTE_MS);
  return fixture.submitReceipt({
    offers: [],
    retailerId: fixture.offer.retailerIds[0],
    totalCents,
    ...options,
  });
};
const decideReceipt = async (totalCents, rejectReason, options = {}) =>
  fixture.decideReceipt(
    (await saveReceipt(totalCents, {offers: [fixture.offer], ...options})).id,
    {rejectReason},
  );

test.each([
  RECEIPT_REFUSAL_MESSAGES.duplicate_receipt,
  'Duplicate of an earlier one',
])(
  'a copy with another date that is rejected with "%s" counts nothing',
  async reason => {
    await decideReceipt(2443, null);
    await fixture.server.setTime('2027-03-11T12:00:00Z');
    await decideReceipt(2443, reason);
    expect(await getMonth()).toMatchObject({totalCents: 2443, receiptCount: 1});
  },
);

test('the last of a chain of retakes replaces the others, also after the middle one is deleted', async () => {
  const first = await decideReceipt(9000, BLURRY_REASON);
  const second = await decideReceipt(8000, BLURRY_REASON, {
    retakenReceiptId: first.id,
  });
  expect((await getMonth()).totalCents).toBe(8000);
  await saveReceipt(2443, {
    retakenReceiptId: second.id,
    purchaseDate: '2027-03-08',
  });
  expect((await getMonth()).totalCents).toBe(2443);
  await fixture.shopper.api.receipts.deleteReceipt({
    params: {receiptId: second.id},
  });
  expect((await getMonth()).totalCents).toBe(2443);
});

test.each([
  ['replaces one with an unread total', null, 2000, {}, 2000],
  ['replaces one with a misread total', {isReconciled: false}, 2000, {}, 2000],
  [
    'replaces one with an unread date',
    {purchaseDate: null},
    3000,
    {purchaseDate: '2027-03-08'},
    3000,
  ],
  ['is a second purchase if the first total was legible', {}, 2000, {}, 5000],
  [
    'is a second purchase if the first date was legible',
    {},
    3000,
    {purchaseDate: '2027-03-03'},
    6000,
  ],
  [
    'is a second purchase at another time',
    {isReconciled: false, purchaseTime: '08:00'},
    2000,
    {extraction: {purchaseTime: '11:00'}},
    5000,
  ],
])(
  'an unlinked receipt after a rejection %s',
  async (_title, extraction, totalCents, options, expectedCents) => {
    await decideReceipt(3000, BLURRY_REASON, {extraction});
    await saveReceipt(totalCents, options);
    expect((await getMonth()).totalCents).toBe(expectedCents);
  },
);

test('copies of one order or one photo count once, and each refund of the order is subtracted', async () => {
  const extraction = {orderNumber: '200012345678'};
  await saveReceipt(5000, {extraction});
  await saveReceipt(5500, {extraction, purchaseDate: '2027-03-09'});
  await saveReceipt(300, {extraction, isReturn: true});
  await saveReceipt(200, {
    extraction: {...extraction, isPurchase: false, nonPurchaseReason: 'return'},
  });
  const {imageKeys} = await saveReceipt(100_000, {extraction: null});
  await saveReceipt(1000, {extraction: null, imageKeys});
  expect(await getMonth()).toMatchObject({totalCents: 6000, receiptCount: 4});
});

test('a full return cancels its purchase, and a voided sale counts only if its shopper calls it a purchase', async () => {
  const extraction = {isPurchase: false, nonPurchaseReason: 'voided'};
  await saveReceipt(2443);
  await saveReceipt(2443, {isReturn: true});
  await saveReceipt(900, {extraction});
  await saveReceipt(100, {extraction, isReturn: false});
  expect(await getMonth()).toMatchObject({totalCents: 100, receiptCount: 3});
});

test('savings are the printed discounts and the credits that were not reversed', async () => {
  await decideReceipt(2443, null, {extraction: {savingsCents: 350}});
  expect(await getMonth()).toMatchObject({
    discountCents: 350,
    cashBackCents: fixture.offer.amountCents,
  });
  const {entries} = await fixture.shopper.api.rewards.listEntries({query: {}});
  await fixture.otherReviewer.api.corrections.reverseCredit({
    params: {entryId: entries[0].id},
    body: {reason: 'The item was returned'},
  });
  expect(await getMonth()).toMatchObject({totalCents: 2443, cashBackCents: 0});
});

test("purchased lines carry each day's paid price and weight, and no return", async () => {
  const line = createTestLine({
    amountCents: 300,
    discountCents: 100,
    weight: {value: 32, unit: 'oz'},
  });
  await saveReceipt(400, {
    purchaseDate: '2027-03-01',
    extraction: {lines: [line, line]},
  });
  await saveReceipt(null, {
    purchaseDate: '2027-03-05',
    extraction: {lines: [line]},
  });
  await saveReceipt(200, {isReturn: true, extraction: {lines: [line]}});
  expect(
    (await fixture.shopper.api.receipts.listPurchasedLines()).lines,
  ).toMatchObject([
    {
      unitCents: 200,
      purchases: [
        {purchaseDate: '2027-03-05', paidCents: 200, weightPounds: 2},
        {purchaseDate: '2027-03-01', paidCents: 400, weightPounds: 4},
      ],
    },
  ]);
});
