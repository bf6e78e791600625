import {removeReviewLine} from '@cartpenny/domain';
import {
  createTestImage,
  createTestOffer,
  createTestRetailer,
  createTestUser,
  uploadTestImage,
} from '../../../../dev/testing';
import {updateProfile} from '../auth/userService';
import {
  createOfferLine,
  createTestLine,
} from '../receipts/testing/submitTestReceipt';
import {loadTestDraft} from './testing/decideTestReceipt';
import {createApproval, ReviewFixture} from './testing/reviewFixture';

const fixture = new ReviewFixture();
const loadDraft = (receipt, edits) =>
  loadTestDraft(fixture.reviewer, receipt.id, edits);

async function expectSeriousFlags(receipt, expectedIds) {
  const {flags, refusal} = await loadDraft(receipt);
  expect(flags.filter(({isSerious}) => isSerious).map(({id}) => id)).toEqual(
    expectedIds,
  );
  expect(refusal).toBe('flags_not_acknowledged');
  await expect(
    fixture.decideReceipt(receipt.id, {
      acknowledgedFlagIds: expectedIds.slice(1),
    }),
  ).rejects.toMatchObject({code: refusal});
}

describe('flags', () => {
  test('a correctly read receipt has none, and its offer is preselected', async () => {
    expect(await loadDraft(await fixture.submitReceipt())).toMatchObject({
      flags: [],
      refusal: null,
      offers: [{result: 'approved', matchMethod: 'barcode', lineIndexes: [0]}],
    });
  });

  test('lines that sum to $61 on a $54 receipt warn until they are corrected', async () => {
    const offerLine = {...createOfferLine(fixture.offer), amountCents: 5300};
    const receipt = await fixture.submitReceipt({
      totalCents: 5400,
      extraction: {lines: [offerLine, createTestLine({amountCents: 800})]},
    });
    const lines = [offerLine, createTestLine({amountCents: 100})];

    expect(await loadDraft(receipt)).toMatchObject({
      refusal: null,
      flags: [{message: 'Lines add up to $61.00, but the total is $54.00.'}],
    });
    expect((await loadDraft(receipt, {correction: {lines}})).flags).toEqual([]);
  });

  test("the shopper's values differ from the OCR result", async () => {
    const {name} = await createTestRetailer(fixture.server);
    const receipt = await fixture.submitReceipt({
      extraction: {
        retailerName: name,
        purchaseDate: '2027-01-02',
        totalCents: 1,
      },
    });

    await expectSeriousFlags(receipt, [
      'retailer_differs',
      'date_differs',
      'total_differs',
    ]);
  });

  test('an OCR failure leaves the claim for the reviewer to decide', async () => {
    const receipt = await fixture.submitReceipt({extraction: null});

    expect(await loadDraft(receipt)).toMatchObject({
      flags: [{id: 'no_extraction'}],
      refusal: 'offer_undecided',
    });
  });

  test('a delayed activation is serious only if it arrived after the purchase date', async () => {
    const receipt = await fixture.submitReceipt();
    const setReceivedAt = receivedAt =>
      fixture.server.database
        .updateTable('activations')
        .set({receivedAt})
        .where('userId', '=', fixture.shopper.id)
        .execute();
    const id = `delayed_activation:${fixture.offer.id}`;

    await setReceivedAt('2027-03-10T16:00:00Z');
    expect((await loadDraft(receipt)).flags).toMatchObject([
      {id, isSerious: false},
    ]);
    await setReceivedAt('2027-03-11T09:00:00Z');
    await expectSeriousFlags(receipt, [id]);
  });

  test('the region changed recently', async () => {
    fixture.shopper = await createTestUser(fixture.server, {region: 'CA'});
    await updateProfile(fixture.server.context, fixture.shopper, {
      region: 'US',
    });

    await expectSeriousFlags(await fixture.submitReceipt(), ['region_change']);
  });

  test('another account sent the same image', async () => {
    const image = await createTestImage();
    const submitImage = async user =>
      fixture.submitReceipt(
        {imageKeys: [await uploadTestImage(user, image)]},
        user,
      );
    const original = await submitImage(await createTestUser(fixture.server));

    await expectSeriousFlags(await submitImage(fixture.shopper), [
      `duplicate:${original.id}`,
    ]);
  });

  test('another account sent the same purchase, by its entered or OCR total', async () => {
    const otherShopper = await createTestUser(fixture.server);
    const enteredCopy = await fixture.submitReceipt(
      {totalCents: 900},
      otherShopper,
    );
    const extractedCopy = await fixture.submitReceipt(
      {totalCents: 901, extraction: {totalCents: 900}},
      otherShopper,
    );
    await fixture.submitReceipt(
      {offers: [await createTestOffer(fixture.server)], totalCents: 900},
      otherShopper,
    );

    await expectSeriousFlags(await fixture.submitReceipt({totalCents: 900}), [
      `duplicate:${enteredCopy.id}`,
      `duplicate:${extractedCopy.id}`,
    ]);
  });

  test('a retake of a rejected or spending-only receipt needs no acknowledgement', async () => {
    const totalCents = 1200;
    await fixture.submitReceipt({totalCents, offerIds: []});
    const rejected = await fixture.submitReceipt({totalCents});
    await fixture.decideReceipt(rejected.id, {rejectReason: 'Too blurry'});

    expect(
      await loadDraft(await fixture.submitReceipt({totalCents})),
    ).toMatchObject({
      refusal: null,
      flags: [{id: `duplicate:${rejected.id}`, isSerious: false}],
    });
  });
});

describe('aliases', () => {
  const listAliases = () =>
    fixture.server.database
      .selectFrom('offerReceiptIdentifiers')
      .selectAll()
      .where('offerId', '=', fixture.offer.id)
      .execute();

  test("a confirmed match is suggested on the retailer's next receipt", async () => {
    const options = {
      extraction: {lines: [createTestLine({description: 'MB PLAIN TUB 32Z'})]},
    };
    const receipt = await fixture.submitReceipt(options);
    expect((await loadDraft(receipt)).offers).toMatchObject([
      {result: 'undecided'},
    ]);

    await fixture.decideReceipt(receipt.id, {
      approvedOffers: [createApproval(fixture.offer, [0])],
    });

    expect(await listAliases()).toMatchObject([
      {retailerId: receipt.retailerId, value: 'MB PLAIN TUB 32Z'},
    ]);
    expect(
      (await loadDraft(await fixture.submitReceipt(options))).offers,
    ).toMatchObject([{result: 'approved', matchMethod: 'alias'}]);
  });

  test('a description that other products can share is not stored', async () => {
    const lines = [
      {...createOfferLine(fixture.offer), description: 'YOGURT'},
      ...['EA', 'GROCERY', 'GROCERY'].map(description =>
        createTestLine({description}),
      ),
    ];
    const {id} = await fixture.submitReceipt({extraction: {lines}});

    await fixture.decideReceipt(id, {
      approvedOffers: [createApproval(fixture.offer, [0, 1, 2])],
    });

    expect(await listAliases()).toEqual([]);
  });
});

test('removing a line keeps the links to the lines after it', async () => {
  const lines = ['MISREAD ROW', 'BANANAS', 'MB PLAIN TUB'].map(description =>
    createTestLine({description}),
  );
  const {id} = await fixture.submitReceipt({extraction: {lines}});
  const receipt = await fixture.reviewer.api.reviews.getReceipt({
    params: {receiptId: id},
  });
  const edits = {offers: {[fixture.offer.id]: {lineIndexes: [0, 2]}}};

  const {decision} = await loadDraft(
    receipt,
    removeReviewLine(receipt, edits, 0),
  );

  expect(decision).toMatchObject({
    lines: lines.slice(1),
    approvedOffers: [{lineIndexes: [1]}],
  });
});
