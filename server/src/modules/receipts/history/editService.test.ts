import {listReopeningFlags} from '@cartpenny/domain';
import {setTimeout} from 'node:timers/promises';
import {
  activateTestOffers,
  createTestRetailer,
} from '../../../../../dev/testing';
import {listBudgets} from '../../budgets/budgetRepository';
import {findMedia} from '../../media';
import {screenReceipt} from '../../reviews/automatic/screeningService';
import {createApprovedShopper} from '../../reviews/testing/automaticApprovals';
import {
  loadTestDraft,
  scheduleTestDecision,
} from '../../reviews/testing/decideTestReceipt';
import {ReviewFixture} from '../../reviews/testing/reviewFixture';
import {createOfferLine} from '../testing/submitTestReceipt';

const fixture = new ReviewFixture();
const callRoute = (routeName, {id}, body?) =>
  fixture.shopper.api.receipts[routeName]({params: {receiptId: id}, body});
const correctReceipt = (receipt, changes) =>
  callRoute('correctReceipt', receipt, {...receipt, ...changes});
const listMonths = async () =>
  (await fixture.shopper.api.receipts.getSpending()).months;
const listLines = async () =>
  (await fixture.shopper.api.receipts.listPurchasedLines()).lines;
const saveReceipt = (options = {}) =>
  fixture.submitReceipt({
    offers: [],
    retailerId: fixture.offer.retailerIds[0],
    extraction: {lines: [createOfferLine(fixture.offer)]},
    ...options,
  });

test('a correction and a deletion reach spending and the last prices', async () => {
  const receipt = await saveReceipt({totalCents: 542_000});
  expect(await listMonths()).toMatchObject([{totalCents: 542_000}]);
  const {id: retailerId} = await createTestRetailer(fixture.server);

  await correctReceipt(receipt, {
    totalCents: 5420,
    purchaseDate: '2027-01-02',
    retailerId,
  });
  expect(await listMonths()).toMatchObject([
    {month: '2027-01', totalCents: 5420},
  ]);
  expect(await listLines()).toMatchObject([
    {retailerId, purchaseDate: '2027-01-02'},
  ]);
  expect(await correctReceipt(receipt, {retailerId: null})).toMatchObject({
    retailerName: null,
  });
  await expect(
    correctReceipt(receipt, {purchaseDate: '2027-03-11'}),
  ).rejects.toMatchObject({code: 'purchase_date_in_future'});

  await callRoute('deleteReceipt', receipt);
  expect([await listMonths(), await listLines()]).toEqual([[], []]);
  expect(
    await findMedia(fixture.server.database, receipt.imageKeys[0]),
  ).toBeUndefined();
});

test('a receipt that awaits review or has earned cannot be corrected or deleted', async () => {
  const receipt = await fixture.submitReceipt();
  const expectRefusals = async () => {
    await expect(
      correctReceipt(receipt, {totalCents: 1}),
    ).rejects.toMatchObject({code: 'receipt_not_editable'});
    await expect(callRoute('deleteReceipt', receipt)).rejects.toMatchObject({
      code: 'receipt_not_editable',
    });
  };
  await expectRefusals();
  await fixture.decideReceipt(receipt.id);
  await expectRefusals();
});

test('a deleted receipt is still recognised by its original and its corrected values', async () => {
  const receipt = await saveReceipt({totalCents: 1111});
  await correctReceipt(receipt, {totalCents: 2222});
  await callRoute('deleteReceipt', receipt);
  for (const totalCents of [1111, 2222]) {
    const copy = await fixture.submitReceipt({totalCents});
    const {flags} = await loadTestDraft(fixture.reviewer, copy.id);
    expect(flags).toContainEqual(
      expect.objectContaining({
        isSerious: true,
        message: expect.stringContaining('deleted receipt'),
      }),
    );
  }
});

test('a date corrected to the day of an activation claims nothing', async () => {
  const receipt = await saveReceipt({purchaseDate: '2027-03-09'});
  expect(receipt.missedOffers).toHaveLength(1);
  await activateTestOffers(fixture.server, fixture.shopper, [fixture.offer]);
  await correctReceipt(receipt, {purchaseDate: '2027-03-10'});
  expect(await callRoute('claimMissedOffers', receipt)).toMatchObject({
    status: 'spending_only',
    claims: [],
    missedOffers: [],
  });
});

test('a reviewer who reopens a corrected receipt must acknowledge its reviewed values', async () => {
  const {id} = await fixture.submitReceipt({totalCents: 1234});
  const receipt = await fixture.decideReceipt(id, {
    rejectReason: 'Not eligible',
  });
  await correctReceipt(receipt, {totalCents: 5000});
  await correctReceipt(receipt, {totalCents: 6000});
  const flags = listReopeningFlags(await fixture.getStaffReceipt(id), {
    offerId: fixture.offer.id,
    countedQuantity: 1,
    totalCents: 6000,
  });
  expect(flags).toMatchObject([{message: expect.stringContaining('$12.34')}]);
  await expect(
    fixture.reopenOffer(receipt, {acknowledgedFlagIds: []}),
  ).rejects.toMatchObject({code: 'flags_not_acknowledged'});
});

test("a withdrawal releases the budget and a reviewer's lease, can be repeated, and lets the purchase be sent again", async () => {
  const {database} = fixture.server;
  await database
    .updateTable('offers')
    .set({budgetCents: 100_000})
    .where('id', '=', fixture.offer.id)
    .execute();
  const getInReviewCents = async () =>
    (
      await listBudgets(
        database,
        [fixture.offer.id],
        fixture.server.clock.now(),
      )
    )[0].inReviewCents;
  const receipt = await fixture.submitReceipt();
  await database
    .updateTable('receipts')
    .set({
      status: 'in_review',
      reviewerId: fixture.reviewer.id,
      leaseExpiresAt: '2027-03-10T12:05:00Z',
    })
    .where('id', '=', receipt.id)
    .execute();
  expect(await getInReviewCents()).toBe(fixture.offer.amountCents);

  await callRoute('withdrawReceipt', receipt);
  expect(await callRoute('withdrawReceipt', receipt)).toMatchObject({
    status: 'spending_only',
    isWithdrawn: true,
    cashBackCents: 0,
  });
  expect(await getInReviewCents()).toBe(0);
  await expect(fixture.decideReceipt(receipt.id)).rejects.toMatchObject({
    code: 'already_decided',
  });

  const copy = await fixture.submitReceipt({totalCents: receipt.totalCents});
  await fixture.decideReceipt(copy.id);
  expect(await listMonths()).toMatchObject([
    {receiptCount: 1, cashBackCents: fixture.offer.amountCents},
  ]);
  await expect(fixture.reopenOffer(receipt)).rejects.toMatchObject({
    code: 'duplicate_receipt',
  });
});

test.each([[['withdrawReceipt']], [['withdrawReceipt', 'deleteReceipt']]])(
  'a copy is not approved automatically after %j',
  async routeNames => {
    fixture.shopper = await createApprovedShopper(fixture.server);
    const options = {
      offers: [await fixture.createOffer({reviewMode: 'automatic'})],
      totalCents: 2443,
    };
    const receipt = await fixture.submitReceipt(options);
    for (const routeName of routeNames) {
      await callRoute(routeName, receipt);
    }
    const copy = await fixture.submitReceipt(options);
    await screenReceipt(fixture.server.context, copy.id);
    expect(await fixture.getStaffReceipt(copy.id)).toMatchObject({
      status: 'submitted',
      queueReasons: ['flagged'],
    });
  },
);

test('a receipt cannot be withdrawn during the undo window of its decision', async () => {
  const receipt = await fixture.submitReceipt();
  await scheduleTestDecision(fixture.reviewer, receipt.id, {
    rejectReason: 'Not eligible',
  });
  await expect(callRoute('withdrawReceipt', receipt)).rejects.toMatchObject({
    code: 'receipt_not_withdrawable',
  });
});

test.each([
  ['manual', receiptId => fixture.decideReceipt(receiptId)],
  ['automatic', receiptId => screenReceipt(fixture.server.context, receiptId)],
])(
  'of a withdrawal and a concurrent %s approval, exactly one takes effect',
  async (reviewMode, approveReceipt) => {
    for (const delayMs of [0, 10, 60]) {
      fixture.shopper = await createApprovedShopper(fixture.server);
      const offer = await fixture.createOffer({reviewMode});
      const initialCents = await fixture.getEarnedCents();
      const receipt = await fixture.submitReceipt({offers: [offer]});
      const [withdrawal] = await Promise.allSettled([
        setTimeout(delayMs).then(() => callRoute('withdrawReceipt', receipt)),
        approveReceipt(receipt.id),
      ]);
      expect([
        (await fixture.getReceipt(receipt.id)).status,
        (await fixture.getEarnedCents()) - initialCents,
      ]).toEqual(
        withdrawal.status === 'fulfilled'
          ? ['spending_only', 0]
          : ['approved', offer.amountCents],
      );
    }
  },
);
