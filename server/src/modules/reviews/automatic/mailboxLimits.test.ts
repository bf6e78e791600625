import {createTestCredit, createTestUser} from '../../../../../dev/testing';
import {createCreditEntry} from '../../ledger/testing/createCreditEntry';
import {ReviewFixture} from '../testing/reviewFixture';
import {screenReceipt} from './screeningService';

const fixture = new ReviewFixture();

async function submitTaggedReceipt(tag) {
  const shopper = await createTestUser(fixture.server, {
    email: fixture.shopper.email.replace('@', `+${tag}@`),
  });
  await createTestCredit(fixture.server, shopper, 100);
  const offers = [await fixture.createOffer({reviewMode: 'automatic'})];
  return fixture.submitReceipt({offers}, shopper);
}

async function listQueueReasons({id}) {
  await screenReceipt(fixture.server.context, id);
  return (await fixture.getStaffReceipt(id)).queueReasons;
}

test("a reversal stops automatic approval for the mailbox's other accounts", async () => {
  const entryId = await createCreditEntry(fixture.server, fixture.shopper, 100);
  await fixture.otherReviewer.api.corrections.reverseCredit({
    params: {entryId},
    body: {reason: 'This receipt was edited.'},
  });
  expect(await listQueueReasons(await submitTaggedReceipt(1))).toEqual([
    'has_reversal',
  ]);
});

test("a mailbox's accounts share the period's limit, also concurrently", async () => {
  const {reviews} = fixture.otherReviewer.api;
  await reviews.updateApprovalSettings({
    body: {...(await reviews.getApprovalSettings()), maxPeriodCents: 100},
  });
  const receipts = [await submitTaggedReceipt(1), await submitTaggedReceipt(2)];
  expect((await Promise.all(receipts.map(listQueueReasons))).flat()).toEqual([
    'over_period_limit',
  ]);
});
