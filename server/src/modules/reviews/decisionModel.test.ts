import {isPermanentRefusal} from '@cartpenny/domain';
import fc from 'fast-check';
import {createTestOffer, createTestUser} from '../../../../dev/testing';
import {applyDecision} from './creditService';
import {scheduleTestDecision} from './testing/decideTestReceipt';
import {createApproval, ReviewFixture} from './testing/reviewFixture';

const RECEIPT_COUNT = 4;
const fixture = new ReviewFixture();

const commandArbitrary = fc.record({
  kind: fc.constantFrom(
    'approve',
    'approve',
    'reject',
    'undo',
    'reopen',
    'reopen',
  ),
  receiptIndex: fc.nat(RECEIPT_COUNT - 1),
  offerIndexes: fc.shuffledSubarray([0, 1], {minLength: 1}),
  totalCents: fc.constantFrom(1000, 2000, 3000),
});

/** Each model receipt claims both offers. A command that breaks a rule changes nothing. */
function updateModel(
  receipts,
  offers,
  {kind, receiptIndex, offerIndexes, totalCents},
) {
  const receipt = receipts[receiptIndex];
  const addedIndexes =
    kind === 'reopen' ? offerIndexes.slice(0, 1) : offerIndexes;
  const isTotalAllowed = receipts.every(
    other =>
      other.creditedIndexes.length === 0 ||
      (other.totalCents === totalCents) === (other === receipt),
  );
  const isWithinLimits = addedIndexes.every(
    index =>
      !receipt.creditedIndexes.includes(index) &&
      receipts.filter(other => other.creditedIndexes.includes(index)).length <
        offers[index].maxPerUser,
  );
  if (kind === 'reject') {
    receipt.isDecided = true;
  } else if (
    kind === (receipt.isDecided ? 'reopen' : 'approve') &&
    isTotalAllowed &&
    isWithinLimits
  ) {
    Object.assign(receipt, {isDecided: true, totalCents});
    receipt.creditedIndexes.push(...addedIndexes);
  }
}

async function runCommand(receipt, offers, {kind, offerIndexes, totalCents}) {
  if (kind === 'reopen') {
    await fixture.reopenOffer(receipt, {
      offerId: offers[offerIndexes[0]].id,
      totalCents,
      acknowledgedFlagIds: receipt.flagIds,
    });
    return;
  }
  const {params} = await scheduleTestDecision(fixture.reviewer, receipt.id, {
    totalCents,
    acknowledgedFlagIds: receipt.flagIds,
    rejectReason: kind === 'reject' ? 'Too blurry' : null,
    approvedOffers:
      kind === 'reject'
        ? []
        : offerIndexes.map(index => createApproval(offers[index])),
    refusedOffers: offers
      .filter((_offer, index) => !offerIndexes.includes(index))
      .map(({id}) => ({offerId: id, reason: 'Not bought'})),
  });
  if (kind === 'undo') {
    await fixture.reviewer.api.reviews.undoDecision({params});
  }
  await applyDecision(fixture.server.context, params);
}

test('any sequence of decisions, undos and reopenings agrees with a simple model', async () => {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, {minLength: 8, maxLength: 12}),
    async commands => {
      // A new retailer, so that no earlier run's receipt is a suspected duplicate.
      fixture.offer = await createTestOffer(fixture.server);
      const offers = [
        await fixture.createOffer({amountCents: 100, maxPerUser: 1}),
        await fixture.createOffer({amountCents: 7, maxPerUser: 2}),
      ];
      fixture.shopper = await createTestUser(fixture.server);
      const submitted = await Promise.all(
        Array.from({length: RECEIPT_COUNT}, () =>
          fixture.submitReceipt({offers, totalCents: null}),
        ),
      );
      const flagIds = submitted.map(({id}) => `duplicate:${id}`);
      const receipts = submitted.map(({id}) => ({
        id,
        flagIds,
        isDecided: false,
        creditedIndexes: [],
      }));

      for (const command of commands) {
        const receipt = receipts[command.receiptIndex];
        updateModel(receipts, offers, command);
        await runCommand(receipt, offers, command).catch(error =>
          expect(isPermanentRefusal(error)).toBe(true),
        );

        const decidedStatus = ['rejected', 'partially_approved', 'approved'][
          receipt.creditedIndexes.length
        ];
        expect((await fixture.getReceipt(receipt.id)).status).toMatch(
          receipt.isDecided
            ? new RegExp(`^${decidedStatus}$`)
            : /submitted|in_review/,
        );
        expect(await fixture.getEarnedCents()).toBe(
          receipts
            .flatMap(({creditedIndexes}) => creditedIndexes)
            .reduce((sum, index) => sum + offers[index].amountCents, 0),
        );
      }
    },
  );
  await fc.assert(property, {seed: 7, numRuns: 8});
});
