import {REWARD_PAGE_SIZE} from '@cartpenny/domain';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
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
import {createCreditEntry} from './testing/createCreditEntry';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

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

async function countNewViolations(user, statement, invariantPrefix) {
  const countViolations = async () =>
    (await checkLedgerInvariants(server.database)).find(({invariant}) =>
      invariant.startsWith(invariantPrefix),
    ).violatingIds.length;
  const initialCount = await countViolations();
  await sql`${sql.raw(statement)} and user_id = ${user.id}`.execute(
    server.database,
  );
  return (await countViolations()) - initialCount;
}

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
  ['update payouts set is_held = true where true', 'no held payout'],
  [
    'update reward_entries set reversed_at = created_at where amount_cents > 0',
    'every reversal and goodwill',
  ],
  [
    'update reward_entries set reversed_at = created_at where amount_cents > 0',
    'no debit exceeds',
  ],
  [
    'update reward_entries set forfeited_at = created_at where amount_cents > 0',
    'the balances of deleted',
  ],
  [
    "update reward_entries set reversed_at = 'epoch' where amount_cents > 0",
    'no entry is reversed',
  ],
])(
  'the invariant check detects "%s" as "%s"',
  async (statement, invariantPrefix) => {
    const user = await createTestUser(server);
    await createTestCredit(server, user, 600);
    await requestTestPayout(user, 500);
    expect(await countNewViolations(user, statement, invariantPrefix)).toBe(1);
  },
);

test.each([
  [
    'update reward_entries set amount_cents = 999 where offer_id is null and amount_cents > 0',
    'every goodwill credit',
  ],
  [
    "delete from corrections where kind = 'goodwill'",
    'every reversal and goodwill',
  ],
  [
    'update reward_entries set reversed_at = null where true',
    'every reversal and goodwill',
  ],
  [
    "update payouts set first_sent_at = created_at + interval '1 hour' where true",
    'no payout was requested',
  ],
])(
  'after corrections, the invariant check detects "%s"',
  async (statement, invariantPrefix) => {
    const user = await createTestUser(server);
    const {corrections} = (await createTestUser(server, {role: 'admin'})).api;
    const params = {
      shopperId: user.id,
      entryId: await createCreditEntry(server, user, 600),
    };
    await requestTestPayout(user, 500);
    for (const routeName of [
      'reverseCredit',
      'grantGoodwill',
      'suspendShopper',
    ]) {
      await corrections[routeName]({
        params,
        body: {amountCents: 100, reason: 'Test', idempotencyKey: randomUUID()},
      });
    }
    expect(await countNewViolations(user, statement, invariantPrefix)).toBe(1);
  },
);
