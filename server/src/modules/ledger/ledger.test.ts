import {HOUR_MS, REWARD_PAGE_SIZE} from '@cartpenny/domain';
import fc from 'fast-check';
import {sql} from 'kysely';
import {insertApprovedReceipt} from '../../../../dev/seed/insertApprovedReceipt';
import {
  activateTestOffers,
  createTestCredit,
  createTestOffer,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {requestTestPayout} from '../payouts/testing/requestTestPayout';
import {checkLedgerInvariants} from './ledgerInvariants';
import {expectValidLedger} from './testing/expectValidLedger';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const commandArbitrary = fc.oneof(
  fc.record({
    kind: fc.constant('credit'),
    amountCents: fc.integer({min: 1, max: 2500}),
  }),
  fc.record({
    kind: fc.constant('wait'),
    hourCount: fc.constantFrom(1, 24, 47, 48),
  }),
  fc.record({
    kind: fc.constant('cashOut'),
    amountCents: fc.integer({min: 450, max: 1200}),
    outcome: fc.constantFrom(
      'success',
      'refuse',
      'item_failed',
      'pay_and_lose_reply',
    ),
  }),
);

test('the ledger agrees with a simple model after every command', async () => {
  const observedOutcomes = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, {minLength: 20, maxLength: 30}),
      async commands => {
        const user = await createTestUser(server);
        const model = {hour: 0, credits: [], paidCents: 0};
        const sumCredits = isCleared =>
          model.credits
            .filter(({hour}) => model.hour - hour >= 48 === isCleared)
            .reduce((sum, {amountCents}) => sum + amountCents, 0);
        const advanceHours = hourCount => {
          model.hour += hourCount;
          return server.advanceClock(hourCount * HOUR_MS);
        };

        for (const {kind, amountCents, hourCount, outcome} of commands) {
          if (kind === 'credit') {
            await createTestCredit(server, user, amountCents, 'pending');
            model.credits.push({amountCents, hour: model.hour});
          } else if (kind === 'wait') {
            await advanceHours(hourCount);
          } else {
            const isAllowed =
              amountCents >= 500 &&
              amountCents <= sumCredits(true) - model.paidCents;
            expect(
              await requestTestPayout(user, amountCents).then(
                () => 200,
                error => error.status,
              ),
            ).toBe(isAllowed ? 200 : 422);
            server.payPal.outcome = outcome;
            await server.runJobs();
            await advanceHours(1);
            await server.runJobs();
            if (isAllowed) {
              observedOutcomes.add(outcome);
              model.paidCents +=
                outcome === 'success' || outcome === 'pay_and_lose_reply'
                  ? amountCents
                  : 0;
            }
          }
          expect(await user.api.rewards.getBalance()).toMatchObject({
            pendingCents: sumCredits(false),
            availableCents: sumCredits(true) - model.paidCents,
          });
          expect(server.payPal.sumPaidCents(user.email)).toBe(model.paidCents);
        }
      },
    ),
    {seed: 20270107, numRuns: 30},
  );
  expect(observedOutcomes.size).toBe(4);
  await expectValidLedger(server);
}, 180_000);

function approvePurchase(user, offer, totalCents) {
  return insertApprovedReceipt(server.context, {
    userId: user.id,
    retailerId: offer.retailerIds[0],
    totalCents,
    approvedAt: server.clock.now(),
    offers: [offer],
  });
}

test('a credit has the amount promised at activation', async () => {
  const [user, offer] = [
    await createTestUser(server),
    await createTestOffer(server),
  ];
  await activateTestOffers(server, user, [offer]);
  await server.database
    .updateTable('offers')
    .set({amountCents: 25})
    .where('id', '=', offer.id)
    .execute();
  await approvePurchase(user, {...offer, amountCents: 25}, 1000);
  expect(await user.api.rewards.getBalance()).toMatchObject({
    pendingCents: 150,
    nextClearing: {amountCents: 150},
  });
});

test('purchase uniqueness and maxPerUser survive deleting the account', async () => {
  await server.setTime('2031-03-10T12:00:00Z');
  const offer = await createTestOffer(server, {maxPerUser: 2});
  const deletedUser = await createTestUser(server);
  await approvePurchase(deletedUser, offer, 1000);
  await server.database
    .deleteFrom('users')
    .where('id', '=', deletedUser.id)
    .execute();

  const user = await createTestUser(server, {email: deletedUser.email});
  await expect(approvePurchase(user, offer, 1000)).rejects.toThrow(
    'already_credited',
  );
  await approvePurchase(user, offer, 1001);
  await expect(approvePurchase(user, offer, 1002)).rejects.toThrow(
    'limit_reached',
  );
});

test('entries are paged newest first', async () => {
  const user = await createTestUser(server);
  const amounts = Array.from(
    {length: REWARD_PAGE_SIZE + 2},
    (_value, index) => index + 1,
  );
  for (const amountCents of amounts) {
    await createTestCredit(server, user, amountCents);
  }
  const firstPage = await user.api.rewards.listEntries({query: {}});
  const lastPage = await user.api.rewards.listEntries({
    query: {cursor: firstPage.nextCursor},
  });
  expect(
    [...firstPage.entries, ...lastPage.entries].map(
      ({amountCents}) => amountCents,
    ),
  ).toEqual(amounts.toReversed());
  expect(lastPage.nextCursor).toBeNull();
});

test.each([
  [
    'update reward_entries set amount_cents = 100 where amount_cents > 0',
    'no debit exceeds',
  ],
  [
    'update payouts set amount_cents = 501 where true',
    'every payout has one debit',
  ],
  ["update payouts set status = 'failed' where true", 'a debit is reversed'],
  [
    'update payouts set next_attempt_at = null where true',
    'every unsettled payout',
  ],
  [
    'update reward_entries set available_at = created_at where amount_cents > 0',
    'every credit clears',
  ],
  [
    'update activations set amount_cents = 1 where true',
    'every credit of an existing account',
  ],
  [
    'update reward_entries set receipt_id = null where true',
    'credits and credited claims',
  ],
  [
    "update receipts set status = 'rejected' where true",
    'every credit belongs',
  ],
])('the invariant check detects "%s"', async (statement, invariantPrefix) => {
  const countViolations = async () =>
    (await checkLedgerInvariants(server.database)).find(({invariant}) =>
      invariant.startsWith(invariantPrefix),
    ).violatingIds.length;
  const user = await createTestUser(server);
  await createTestCredit(server, user, 600);
  await requestTestPayout(user, 500);
  const initialCount = await countViolations();
  await sql`${sql.raw(statement)} and user_id = ${user.id}`.execute(
    server.database,
  );
  expect(await countViolations()).toBe(initialCount + 1);
});
