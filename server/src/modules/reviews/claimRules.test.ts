import {canRetakeReceipt} from '@cartpenny/domain';
import {createTestUser} from '../../../../dev/testing';
import {
  createOfferLine,
  createTestLine,
} from '../receipts/testing/submitTestReceipt';
import {applyDecision} from './creditService';
import {loadTestDraft, scheduleTestDecision} from './testing/decideTestReceipt';
import {createApproval, ReviewFixture} from './testing/reviewFixture';

const fixture = new ReviewFixture();
const loadDraft = ({id}, edits) => loadTestDraft(fixture.reviewer, id, edits);
const expectRefusal = (request, code) =>
  expect(request).rejects.toMatchObject({code});

describe('one unit and three tied offers', () => {
  let offers, receipt;
  beforeEach(async () => {
    offers = await Promise.all(
      ['32 oz', '5.3 oz', '4-pack'].map((size, index) =>
        fixture.createOffer({
          title: `Meadowbell Greek Yogurt, ${size}`,
          brand: 'Meadowbell',
          amountCents: 100 - index,
        }),
      ),
    );
    receipt = await fixture.submitReceipt({
      offers,
      offerIds: [offers[1].id],
      shouldMatchOffers: true,
      totalCents: 499,
      extraction: {
        lines: [createTestLine({description: 'MEADOWBELL GRK YOGURT'})],
      },
    });
  });
  const chooseOffer = () =>
    loadDraft(receipt, {offers: {[offers[1].id]: {isApproved: true}}});

  test('make one claim, and a person chooses the one credit, which teaches no alias', async () => {
    expect(receipt.claims).toHaveLength(1);
    expect(await loadDraft(receipt)).toMatchObject({
      refusal: 'offer_undecided',
      offers: Array(3).fill({result: 'undecided'}),
    });

    const {decision, refusal, offers: drafts} = await chooseOffer();

    expect(refusal).toBeNull();
    expect(drafts.map(draft => draft.refusal)).toEqual([
      null,
      'unit_already_used',
      'unit_already_used',
    ]);
    expect(await fixture.decideReceipt(receipt.id, decision)).toMatchObject({
      status: 'approved',
      cashBackCents: 99,
    });
    expect(
      await fixture.server.database
        .selectFrom('offerReceiptIdentifiers')
        .selectAll()
        .execute(),
    ).toEqual([]);
  });

  test.each([[[0]], [[]]])(
    'cannot all be approved with the lines %j',
    lineIndexes =>
      expectRefusal(
        fixture.decideReceipt(receipt.id, {
          approvedOffers: offers.map(offer =>
            createApproval(offer, lineIndexes),
          ),
        }),
        'unit_already_used',
      ),
  );

  test('earn a reopened offer only for each further unit on the photo', async () => {
    await fixture.decideReceipt(receipt.id, (await chooseOffer()).decision);
    const reopenOffer = (offer, countedQuantity) =>
      fixture.reopenOffer(receipt, {offerId: offer.id, countedQuantity});

    await expectRefusal(reopenOffer(offers[0], 1), 'unit_already_used');
    await reopenOffer(offers[0], 2);
    await expectRefusal(reopenOffer(offers[2], 2), 'unit_already_used');
    expect(await fixture.getEarnedCents()).toBe(199);
  });
});

test('an offer that a barcode match outranks cannot be reopened for the same unit', async () => {
  const {title, brand} = fixture.offer;
  const otherOffer = await fixture.createOffer({
    title,
    brand,
    productBarcodes: [],
  });
  const receipt = await fixture.submitReceipt({
    offers: [fixture.offer, otherOffer],
    extraction: {lines: [createOfferLine(fixture.offer)]},
  });

  expect(await fixture.decideReceipt(receipt.id)).toMatchObject({
    status: 'partially_approved',
    cashBackCents: 150,
  });
  await expectRefusal(
    fixture.reopenOffer(receipt, {offerId: otherOffer.id}),
    'unit_already_used',
  );
});

test.each([
  [{amountCents: 49}, true],
  [{amountCents: 399, discountCents: 300}, true],
  [{amountCents: 490, quantity: 10}, true],
  [{amountCents: 150}, false],
])(
  '150 cents of cash back on the line %j is flagged: %s',
  async (line, isFlagged) => {
    const {flags} = await loadDraft(
      await fixture.submitReceipt({
        extraction: {lines: [{...createOfferLine(fixture.offer), ...line}]},
      }),
    );
    expect(
      flags.some(
        ({id, isSerious}) => isSerious && id.startsWith('above_price'),
      ),
    ).toBe(isFlagged);
  },
);

test('a return earns nothing unless a reviewer overrules OCR', async () => {
  const extraction = {isPurchase: false, nonPurchaseReason: 'return'};
  expect(
    await fixture.submitReceipt({
      extraction,
      offerIds: [],
      shouldMatchOffers: true,
    }),
  ).toMatchObject({claims: [], nonPurchaseReason: 'return'});
  const receipt = await fixture.submitReceipt({extraction});

  await expectRefusal(
    fixture.decideReceipt(receipt.id, {
      approvedOffers: [createApproval(fixture.offer, [0])],
      refusedOffers: [],
    }),
    'not_a_purchase',
  );
  await fixture.decideReceipt(receipt.id, {rejectReason: 'A return'});
  await expectRefusal(fixture.reopenOffer(receipt), 'not_a_purchase');
  await fixture.reopenOffer(receipt, {isPurchaseConfirmed: true});

  expect(await fixture.getReceipt(receipt.id)).toMatchObject({
    cashBackCents: 150,
    nonPurchaseReason: null,
  });
});

test("an approval in its undo window counts toward the offer's limit", async () => {
  const offers = [await fixture.createOffer({maxPerUser: 1})];
  const [first, second] = [
    await fixture.submitReceipt({offers}),
    await fixture.submitReceipt({offers}),
  ];
  const {params} = await scheduleTestDecision(fixture.reviewer, first.id);

  expect((await loadDraft(second)).offers).toMatchObject([
    {refusal: 'limit_reached', offer: {activation: {redeemedCount: 1}}},
  ]);
  await expectRefusal(
    fixture.decideReceipt(second.id, {
      approvedOffers: [createApproval(offers[0], [0])],
      refusedOffers: [],
    }),
    'limit_reached',
  );
  await fixture.reviewer.api.reviews.undoDecision({params});
  expect((await fixture.decideReceipt(second.id)).status).toBe('approved');
});

test("an approval in its undo window counts toward the limit of its mailbox's other accounts", async () => {
  const offers = [await fixture.createOffer({maxPerUser: 1})];
  const taggedShopper = await createTestUser(fixture.server, {
    email: fixture.shopper.email.replace('@', '+2@'),
  });
  const first = await fixture.submitReceipt({offers});
  const second = await fixture.submitReceipt({offers}, taggedShopper);
  await scheduleTestDecision(fixture.reviewer, first.id);

  expect((await loadDraft(second)).offers).toMatchObject([
    {refusal: 'limit_reached'},
  ]);
});

test('a suspended shopper earns nothing, and can still save receipts for spending', async () => {
  const {id} = await fixture.submitReceipt();
  const {params} = await scheduleTestDecision(fixture.reviewer, id);
  await fixture.suspendShopper();

  await applyDecision(fixture.server.context, params);

  expect((await fixture.getReceipt(id)).status).toBe('submitted');
  await expectRefusal(fixture.decideReceipt(id), 'account_suspended');
  await fixture.decideReceipt(id, {rejectReason: 'Not verified'});
  await expectRefusal(fixture.reopenOffer({id}), 'account_suspended');
  await expectRefusal(fixture.submitReceipt(), 'account_suspended');
  expect(
    (await fixture.submitReceipt({offerIds: [], shouldMatchOffers: true}))
      .status,
  ).toBe('spending_only');
});

test('a rejection is e-mailed once, and offers a retake until one is sent', async () => {
  const {server, shopper} = fixture;
  const canRetake = async ({id}) =>
    canRetakeReceipt(await fixture.getReceipt(id), server.clock.now(), 'UTC');
  const rejectReceipt = async (rejectReason, options) =>
    fixture.decideReceipt((await fixture.submitReceipt(options)).id, {
      rejectReason,
    });
  const unread = await rejectReceipt('Too blurry', {
    totalCents: null,
    extraction: null,
  });
  await server.runJobs();
  await server.runJobs();
  expect(server.mailbox.listMessages(shopper.email)).toMatchObject([
    {text: expect.stringContaining('Reason: Too blurry')},
  ]);
  const read = await rejectReceipt('Torn');
  expect([await canRetake(unread), await canRetake(read)]).toEqual([
    true,
    true,
  ]);

  await fixture.submitReceipt({retakenReceiptId: unread.id});
  await fixture.submitReceipt({totalCents: read.totalCents});

  expect([await canRetake(unread), await canRetake(read)]).toEqual([
    false,
    false,
  ]);
  expect(
    await canRetake(await rejectReceipt('This receipt was already submitted')),
  ).toBe(false);
});
