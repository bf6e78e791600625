import {HOUR_MS} from '@cartpenny/domain';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {
  activateTestOffers,
  createTestOffer,
  createTestUser,
} from '../../../../dev/testing';
import {
  createOfferLine,
  createTestLine,
  finishTestExtraction,
} from '../receipts/testing/submitTestReceipt';
import {DECISION_DELAY_MS} from './decisionService';
import {reviewJobHandlers} from './reviewJobs';
import {loadTestDraft, scheduleTestDecision} from './testing/decideTestReceipt';
import {createApproval, ReviewFixture} from './testing/reviewFixture';

const fixture = new ReviewFixture();

async function closeUndoWindow() {
  await fixture.server.advanceClock(DECISION_DELAY_MS);
  await fixture.server.runJobs();
}

describe('the undo window', () => {
  test('an approval credits, audits and notifies after the window', async () => {
    const {id} = await fixture.submitReceipt();
    await scheduleTestDecision(fixture.reviewer, id);
    expect((await fixture.getReceipt(id)).status).toBe('in_review');
    expect(await fixture.getEarnedCents()).toBe(0);

    await closeUndoWindow();

    const receipt = await fixture.getReceipt(id);
    expect(receipt).toMatchObject({
      status: 'approved',
      claims: [{result: 'credited'}],
    });
    expect(await fixture.getEarnedCents()).toBe(150);
    expect(await fixture.listAuditEntries(id)).toMatchObject([
      {
        action: 'receipt.approve',
        staffUserId: fixture.reviewer.id,
        details: {credits: [{offerId: fixture.offer.id, amountCents: 150}]},
      },
    ]);
    expect(await fixture.listNotifications()).toMatchObject([
      {url: `cartpenny://receipts/${id}`, deliverAt: receipt.decidedAt},
      {url: 'cartpenny://rewards', deliverAt: receipt.claims[0].availableAt},
    ]);
  });

  test('an undone decision has no effect, even if it is replayed', async () => {
    const {reviewer, otherReviewer} = fixture;
    const {id} = await fixture.submitReceipt();
    const {params, body} = await scheduleTestDecision(reviewer, id);
    await expect(
      otherReviewer.api.reviews.undoDecision({params}),
    ).rejects.toMatchObject({status: 404});

    await reviewer.api.reviews.undoDecision({params});
    expect(await reviewer.api.reviews.decideReceipt({params, body})).toEqual({
      status: 'undone',
    });
    await closeUndoWindow();

    expect(await fixture.getEarnedCents()).toBe(0);
    expect(await fixture.listNotifications()).toEqual([]);
    expect(await fixture.listAuditEntries(id)).toMatchObject([
      {action: 'receipt.undo'},
    ]);
    expect((await fixture.decideReceipt(id)).status).toBe('approved');
  });

  test('an applied decision can be replayed, but not undone or changed', async () => {
    const {reviews} = fixture.reviewer.api;
    const {id} = await fixture.submitReceipt();
    const {params, body} = await scheduleTestDecision(fixture.reviewer, id);
    await closeUndoWindow();

    expect(await reviews.decideReceipt({params, body})).toEqual({
      status: 'applied',
    });
    await expect(reviews.undoDecision({params})).rejects.toMatchObject({
      code: 'undo_expired',
    });
    await expect(
      reviews.decideReceipt({params, body: {...body, totalCents: 1}}),
    ).rejects.toMatchObject({code: 'decision_id_conflict'});
    await expect(
      fixture.decideReceipt(id, {rejectReason: 'Blurry'}),
    ).rejects.toMatchObject({code: 'already_decided'});
    expect(await fixture.getEarnedCents()).toBe(150);
  });

  test('the sweep applies a decision whose job was lost', async () => {
    const {server, reviewer} = fixture;
    await scheduleTestDecision(reviewer, (await fixture.submitReceipt()).id);
    await sql`select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs`.execute(
      server.database,
    );
    await closeUndoWindow();
    expect(await fixture.getEarnedCents()).toBe(0);

    await reviewJobHandlers.find(({schedule}) => schedule).run(server.context);
    await server.runJobs();

    expect(await fixture.getEarnedCents()).toBe(150);
  });

  test('OCR that ends during the window adds its lines and no claim', async () => {
    const {server, shopper, reviewer, offer} = fixture;
    const otherOffer = await fixture.createOffer();
    await activateTestOffers(server, shopper, [otherOffer]);
    const {id, imageKeys} = await fixture.submitReceipt({
      extraction: 'pending',
      shouldMatchOffers: true,
    });
    await scheduleTestDecision(reviewer, id, {
      approvedOffers: [createApproval(offer)],
    });
    const lines = [createOfferLine(otherOffer)];
    await finishTestExtraction(server, shopper, imageKeys, {lines});

    await closeUndoWindow();

    expect(await fixture.getReceipt(id)).toMatchObject({
      status: 'approved',
      lines,
      claims: [{result: 'credited'}],
    });
  });
});

describe('outcomes', () => {
  test('the shopper sees no line after the reviewer removes them all', async () => {
    const {id, lines} = await fixture.submitReceipt();
    expect(lines).not.toEqual([]);

    const receipt = await fixture.decideReceipt(id, {
      lines: [],
      rejectReason: 'Not a receipt',
    });

    expect(receipt).toMatchObject({status: 'rejected', lines: []});
  });

  test('a refused offer has its reason on a partially approved receipt', async () => {
    const otherOffer = await fixture.createOffer();
    const {id} = await fixture.submitReceipt({
      offers: [fixture.offer, otherOffer],
    });

    const receipt = await fixture.decideReceipt(id, {
      approvedOffers: [createApproval(fixture.offer, [0])],
      refusedOffers: [{offerId: otherOffer.id, reason: 'Wrong size'}],
    });

    expect(receipt).toMatchObject({
      status: 'partially_approved',
      cashBackCents: 150,
      claims: [
        {result: 'credited'},
        {result: 'rejected', rejectReason: 'Wrong size'},
      ],
    });
  });

  test("the balance reports all of one receipt's credits as clearing next", async () => {
    const {id} = await fixture.submitReceipt({
      offers: [fixture.offer, await fixture.createOffer()],
    });
    await fixture.decideReceipt(id);
    await fixture.server.advanceClock(HOUR_MS);
    await fixture.decideReceipt((await fixture.submitReceipt()).id);

    expect(await fixture.shopper.api.rewards.getBalance()).toMatchObject({
      pendingCents: 375,
      nextClearing: {amountCents: 225},
    });
  });

  test('a rejection settles every claim and tells the shopper why', async () => {
    const {id} = await fixture.submitReceipt();
    const rejectReason = 'Too blurry';

    expect(await fixture.decideReceipt(id, {rejectReason})).toMatchObject({
      status: 'rejected',
      rejectReason,
      claims: [{result: 'rejected', rejectReason}],
    });
    expect(await fixture.listNotifications()).toMatchObject([
      {body: rejectReason},
    ]);
  });

  test('an activated offer that was bought and not claimed is credited, unless it was deselected', async () => {
    const unclaimedOffer = await fixture.createOffer();
    const declinedOffer = await fixture.createOffer({amountCents: 1000});
    const {id} = await fixture.submitReceipt({
      offers: [fixture.offer, unclaimedOffer, declinedOffer],
      offerIds: [fixture.offer.id],
      declinedOfferIds: [declinedOffer.id],
    });

    expect(await fixture.decideReceipt(id)).toMatchObject({
      status: 'approved',
      cashBackCents: 225,
    });
  });

  test('a receipt with no claim and no offer is kept for spending', async () => {
    const {id} = await fixture.submitReceipt({
      offerIds: [],
      shouldMatchOffers: true,
      extraction: {lines: [createTestLine()]},
    });

    expect(await fixture.decideReceipt(id)).toMatchObject({
      status: 'spending_only',
      rejectReason: null,
    });
  });

  test('correcting the store credits a claim that was refused at submission', async () => {
    const otherOffer = await createTestOffer(fixture.server, {amountCents: 75});
    const {id} = await fixture.submitReceipt({
      offers: [fixture.offer, otherOffer],
    });
    const [retailerId] = otherOffer.retailerIds;
    const {decision} = await loadTestDraft(fixture.reviewer, id, {
      correction: {retailerId},
    });

    expect(await fixture.decideReceipt(id, decision)).toMatchObject({
      retailerId,
      claims: [
        {offerId: otherOffer.id, result: 'credited', rejectReason: null},
        {offerId: fixture.offer.id, rejectReason: 'Not valid at this store'},
      ],
    });
  });
});

describe('rules', () => {
  test.each([
    ['purchase_date_too_old', {purchaseDate: '2027-02-23'}],
    ['purchase_date_in_future', {purchaseDate: '2027-03-11'}],
    ['activated_after_purchase', {purchaseDate: '2027-03-09'}],
    ['retailer_required', {retailerId: null}],
    ['retailer_not_found', {retailerId: randomUUID()}],
    ['total_required', {totalCents: null}],
    ['offer_undecided', {approvedOffers: []}],
    ['invalid_request', {lines: []}],
  ])('refuses an approval with %s', async (code, overrides) => {
    const {id} = await fixture.submitReceipt();

    await expect(fixture.decideReceipt(id, overrides)).rejects.toMatchObject({
      code,
    });
    expect((await fixture.getReceipt(id)).status).toBe('submitted');
  });

  test('refuses an offer that the shopper did not activate', async () => {
    const approvedOffers = [fixture.offer, await fixture.createOffer()].map(
      offer => createApproval(offer),
    );
    const {id} = await fixture.submitReceipt();

    await expect(
      fixture.decideReceipt(id, {approvedOffers}),
    ).rejects.toMatchObject({code: 'not_activated'});
  });

  test('counts each line once toward the minimum quantity', async () => {
    const offer = await fixture.createOffer({minQuantity: 2});
    const line = {...createOfferLine(offer), quantity: 1};
    const {id} = await fixture.submitReceipt({
      offers: [offer],
      extraction: {lines: [line]},
    });

    await expect(
      fixture.decideReceipt(id, {
        approvedOffers: [createApproval(offer, [0, 0])],
        refusedOffers: [],
      }),
    ).rejects.toMatchObject({code: 'quantity_too_low'});
    expect(
      await fixture.decideReceipt(id, {
        lines: [line, line],
        approvedOffers: [createApproval(offer, [0, 1])],
        refusedOffers: [],
      }),
    ).toMatchObject({status: 'approved', lines: [line, line]});
  });

  test('judges the date at submission and the offer at purchase, however late the review is', async () => {
    const {id} = await fixture.submitReceipt({
      offers: [await fixture.createOffer({endsAt: '2027-03-11T00:00:00Z'})],
    });
    await fixture.server.setTime('2027-03-30T12:00:00Z');
    fixture.reviewer = await createTestUser(fixture.server, {role: 'reviewer'});

    expect((await fixture.decideReceipt(id)).status).toBe('approved');
  });
});
