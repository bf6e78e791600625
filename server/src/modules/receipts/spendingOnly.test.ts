import {ReviewFixture} from '../reviews/testing/reviewFixture';

const fixture = new ReviewFixture();

test('a receipt that is too old can be kept for spending, and no later date earns it anything', async () => {
  const purchaseDate = '2027-02-18';
  await expect(fixture.submitReceipt({purchaseDate})).rejects.toMatchObject({
    code: 'purchase_date_too_old',
  });

  const receipt = await fixture.submitReceipt({
    purchaseDate,
    isSpendingOnly: true,
    shouldMatchOffers: true,
  });

  expect(
    await fixture.shopper.api.receipts.claimMissedOffers({
      params: {receiptId: receipt.id},
    }),
  ).toMatchObject({
    status: 'spending_only',
    purchaseDate,
    claims: [],
    missedOffers: [],
  });
  await expect(
    fixture.reopenOffer(receipt, {purchaseDate: '2027-03-10'}),
  ).rejects.toMatchObject({code: 'purchase_date_too_old'});
  expect(await fixture.shopper.api.receipts.getSpending()).toMatchObject({
    months: [{month: '2027-02', totalCents: receipt.totalCents}],
  });
});

test("a kept receipt's photo is flagged if it returns with a recent date", async () => {
  const {imageKeys} = await fixture.submitReceipt({
    purchaseDate: '2027-02-18',
    isSpendingOnly: true,
  });
  const {id} = await fixture.submitReceipt({imageKeys});
  expect((await fixture.getStaffReceipt(id)).evidence.duplicates).toMatchObject(
    [{basis: 'image'}],
  );
});

test.each([
  ['2025-02-28', 'purchase_date_too_old'],
  ['2027-03-11', 'purchase_date_in_future'],
])('%s is refused even for spending', async (purchaseDate, code) => {
  await expect(
    fixture.submitReceipt({purchaseDate, isSpendingOnly: true}),
  ).rejects.toMatchObject({code});
});

test.each([
  ['the shopper', {isReturn: true, shouldMatchOffers: true}],
  [
    'OCR',
    {
      offerIds: [],
      extraction: {isPurchase: false, nonPurchaseReason: 'return'},
    },
  ],
])(
  "a return that %s identifies is saved once, despite its purchase's values",
  async (_title, options) => {
    const {totalCents} = await fixture.submitReceipt();
    const submitReturn = () => fixture.submitReceipt({...options, totalCents});

    expect(await submitReturn()).toMatchObject({
      status: 'spending_only',
      nonPurchaseReason: 'return',
      claims: [],
    });
    await expect(submitReturn()).rejects.toMatchObject({
      code: 'duplicate_receipt',
    });
  },
);
