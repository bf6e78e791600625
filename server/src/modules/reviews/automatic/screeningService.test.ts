import {DAY_MS} from '@cartpenny/domain';
import {sql} from 'kysely';
import {
  createTestCredit,
  createTestOffer,
  createTestUser,
} from '../../../../../dev/testing';
import {reverseCredits} from '../../ledger';
import {
  createOfferLine,
  createTestLine,
  finishTestExtraction,
} from '../../receipts/testing/submitTestReceipt';
import {reviewJobHandlers} from '../reviewJobs';
import {
  createApprovedShopper,
  createTestSample,
} from '../testing/automaticApprovals';
import {scheduleTestDecision} from '../testing/decideTestReceipt';
import {ReviewFixture} from '../testing/reviewFixture';
import {screenReceipt} from './screeningService';

const DEFAULT_SETTINGS = {
  isEnabled: true,
  maxReceiptCents: 1000,
  maxPeriodCents: 4000,
  samplePercent: 5,
};
const fixture = new ReviewFixture();

const createOffer = overrides =>
  fixture.createOffer({reviewMode: 'automatic', ...overrides});
const updateSettings = changes =>
  fixture.otherReviewer.api.reviews.updateApprovalSettings({
    body: {...DEFAULT_SETTINGS, ...changes},
  });

async function screenSubmitted({id}) {
  await screenReceipt(fixture.server.context, id);
  return fixture.getStaffReceipt(id);
}
const submitAndScreen = async (options, shopper) =>
  screenSubmitted(await fixture.submitReceipt(options, shopper));
const countApproved = receipts =>
  receipts.filter(({status}) => status === 'approved').length;

beforeEach(async () => {
  fixture.shopper = await createApprovedShopper(fixture.server);
  fixture.offer = await createTestOffer(fixture.server, {
    reviewMode: 'automatic',
    maxPerUser: 20,
  });
});
afterEach(() =>
  fixture.server.database
    .updateTable('approvalSettings')
    .set(DEFAULT_SETTINGS)
    .execute(),
);

test('a receipt with nothing in doubt is credited by its job, once, and teaches no alias', async () => {
  expect(await fixture.otherReviewer.api.reviews.getApprovalSettings()).toEqual(
    DEFAULT_SETTINGS,
  );
  const {id} = await fixture.submitReceipt({
    totalCents: 499,
    extraction: {
      lines: [createTestLine({description: 'MEADOWBELL GREEK YOGURT'})],
    },
  });

  await Promise.all([
    fixture.server.runJobs(),
    screenReceipt(fixture.server.context, id),
  ]);

  expect((await fixture.getReceipt(id)).status).toBe('approved');
  expect((await fixture.shopper.api.rewards.getBalance()).pendingCents).toBe(
    150,
  );
  expect(await fixture.listAuditEntries(id)).toMatchObject([
    {action: 'receipt.approve_automatically', staffUserId: null},
  ]);
  expect(
    await fixture.server.database
      .selectFrom('offerReceiptIdentifiers')
      .selectAll()
      .execute(),
  ).toEqual([]);
});

test('a receipt sent before OCR is approved when OCR ends, also if its job is lost', async () => {
  const {server, shopper, offer} = fixture;
  const receipt = await fixture.submitReceipt({
    extraction: 'pending',
    totalCents: null,
    offerIds: [],
    shouldMatchOffers: true,
  });
  await finishTestExtraction(server, shopper, receipt.imageKeys, {
    retailerName: receipt.retailerName,
    purchaseDate: receipt.purchaseDate,
    totalCents: 499,
    lines: [createOfferLine(offer)],
  });
  await sql`select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs`.execute(
    server.database,
  );

  await reviewJobHandlers
    .find(({name}) => name === 'resume_screenings')
    .run(server.context);
  await server.runJobs();

  expect(await fixture.getReceipt(receipt.id)).toMatchObject({
    status: 'approved',
    cashBackCents: 150,
    isScreening: false,
  });
});

test.each([
  [['switched_off'], () => updateSettings({isEnabled: false}).then(() => ({}))],
  [
    ['over_receipt_limit'],
    () => updateSettings({maxReceiptCents: 149}).then(() => ({})),
  ],
  [['not_read', 'flagged'], () => ({extraction: {purchaseDate: null}})],
  [['not_read'], () => ({retailerId: null})],
  [['unreconciled'], () => ({extraction: {isReconciled: false}})],
  [
    ['not_a_purchase', 'flagged', 'refused_claim'],
    () => ({extraction: {isPurchase: false, nonPurchaseReason: 'voided'}}),
  ],
  [
    ['manual_offer'],
    async () => ({
      offers: [fixture.offer, await fixture.createOffer()],
      offerIds: [fixture.offer.id],
    }),
  ],
  [
    ['uncertain_line'],
    () => ({totalCents: 499, extraction: {lines: [createTestLine()]}}),
  ],
  [
    ['uncertain_line'],
    async () => ({
      offers: [
        await createOffer({title: 'Hearthside Rolled Oats, 18 oz or larger'}),
      ],
      totalCents: 499,
      extraction: {
        lines: [createTestLine({description: 'HEARTHSIDE ROLLED OATS'})],
      },
    }),
  ],
  [
    ['tied_product'],
    async () => {
      await createOffer({
        title: 'Hearthside Rolled Oats, 18 oz',
        amountCents: 25,
      });
      return {
        offers: [await createOffer({title: 'Hearthside Rolled Oats, 42 oz'})],
        totalCents: 499,
        extraction: {
          lines: [createTestLine({description: 'HEARTHSIDE ROLLED OATS'})],
        },
      };
    },
  ],
  [
    ['no_offer'],
    () => ({
      offerIds: [],
      shouldMatchOffers: true,
      totalCents: 499,
      extraction: {lines: [createTestLine()]},
    }),
  ],
  [
    ['no_earlier_approval'],
    async () => {
      fixture.shopper = await createTestUser(fixture.server);
    },
  ],
  [
    ['has_reversal'],
    async () => {
      const {server, shopper} = fixture;
      const receiptId = await createTestCredit(server, shopper, 25);
      await reverseCredits(
        server.database,
        shopper,
        {receiptId},
        'Returned',
        server.clock.now(),
      );
    },
  ],
])(
  'a receipt is queued with the reasons %j',
  async (queueReasons, createOptions) => {
    expect(await submitAndScreen(await createOptions())).toMatchObject({
      status: 'submitted',
      isScreening: false,
      queueReasons,
    });
  },
);

test('a shopper who is suspended before the screening is not credited', async () => {
  const receipt = await fixture.submitReceipt();
  await fixture.suspendShopper();
  expect(await screenSubmitted(receipt)).toMatchObject({
    status: 'submitted',
    queueReasons: ['suspended'],
  });
});

test("a reviewer's undone rejection leaves the receipt to reviewers", async () => {
  const receipt = await fixture.submitReceipt();
  const {params} = await scheduleTestDecision(fixture.reviewer, receipt.id, {
    rejectReason: 'Edited',
  });
  await fixture.reviewer.api.reviews.undoDecision({params});
  expect((await screenSubmitted(receipt)).status).toBe('in_review');
});

test('concurrent receipts stay within the limit for 30 days, which then starts again', async () => {
  await updateSettings({maxPeriodCents: 300});

  const receipts = await Promise.all(
    Array.from({length: 5}, () => submitAndScreen()),
  );

  expect(countApproved(receipts)).toBe(2);
  expect(receipts.flatMap(({queueReasons}) => queueReasons)).toEqual(
    Array(3).fill('over_period_limit'),
  );
  await fixture.server.advanceClock(30 * DAY_MS);
  fixture.reviewer = await createTestUser(fixture.server, {role: 'reviewer'});
  expect((await submitAndScreen({offers: [await createOffer()]})).status).toBe(
    'approved',
  );
});

test('of one purchase that five accounts send at once, at most one is approved', async () => {
  const shoppers = await Promise.all(
    Array.from({length: 5}, () => createApprovedShopper(fixture.server)),
  );

  const receipts = await Promise.all(
    shoppers.map(shopper => submitAndScreen({totalCents: 2000}, shopper)),
  );

  expect(countApproved(receipts)).toBeLessThanOrEqual(1);
  expect(
    receipts.filter(({queueReasons}) => queueReasons.includes('flagged'))
      .length,
  ).toBeGreaterThanOrEqual(4);
});

describe('samples', () => {
  const checkSample = (receiptId, reversals) =>
    fixture.reviewer.api.reviews.checkSample({
      params: {receiptId},
      body: {reversals},
    });
  const listSampleIds = async () =>
    (await fixture.reviewer.api.reviews.listSamples()).samples.map(
      ({receiptId}) => receiptId,
    );

  test('a sampled approval waits until a reviewer confirms it', async () => {
    await updateSettings({samplePercent: 100});
    const {id} = await submitAndScreen();
    expect(await listSampleIds()).toContain(id);

    await checkSample(id, []);

    expect(await listSampleIds()).not.toContain(id);
    await expect(
      checkSample(id, [{offerId: fixture.offer.id, reason: 'Wrong'}]),
    ).rejects.toMatchObject({code: 'sample_already_checked'});
  });

  test('a wrong credit is reversed once, shows on the receipt and counts in the error rate', async () => {
    const {server, shopper, offer, reviewer} = fixture;
    const id = await createTestSample(server, shopper, {
      offers: [offer, await createOffer()],
    });
    const reversals = [{offerId: offer.id, reason: 'Another brand'}];

    await Promise.all([checkSample(id, reversals), checkSample(id, reversals)]);

    expect(await fixture.getReceipt(id)).toMatchObject({
      cashBackCents: 75,
      claims: [
        {reversalReason: null},
        {reversalReason: 'Another brand', availableAt: null},
      ],
    });
    expect((await shopper.api.rewards.getBalance()).pendingCents).toBe(75);
    expect(await fixture.listAuditEntries(id)).toMatchObject([
      {},
      {details: {result: 'wrong', reversedCents: 150}},
    ]);
    expect(
      (await reviewer.api.reviews.getStatistics({query: {}})).wrongSampleCount,
    ).toBe(1);
  });
});
