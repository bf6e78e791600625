import {CLEARING_PERIOD_MS, DAY_MS} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {
  createTestCredit,
  createTestOffer,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {findUserIdByEmail, setStaffRole} from '../auth';
import {hasReversal} from '../ledger';
import {createCreditEntry} from '../ledger/testing/createCreditEntry';
import {expectValidLedger} from '../ledger/testing/expectValidLedger';
import {createTestList} from '../lists/testing/listFactories';
import {requestTestPayout} from '../payouts/testing/requestTestPayout';
import {submitTestReceipt} from '../receipts/testing/submitTestReceipt';
import {decideTestReceipt} from '../reviews/testing/decideTestReceipt';
import {createTestTicket} from '../tickets/testing/ticketFactories';

const reason = 'This receipt was sent from two accounts.';

let server, user, admin, agent;

beforeAll(async () => {
  server = await startTestServer();
  admin = await createTestUser(server, {role: 'admin'});
  agent = await createTestUser(server, {role: 'support'});
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createTestUser(server);
});
afterEach(() => expectValidLedger(server));

const createRequest = (body = {}) => ({
  params: {shopperId: user.id},
  body: {reason, idempotencyKey: randomUUID(), ...body},
});
const reverseCredit = (entryId, staffUser = agent) =>
  staffUser.api.corrections.reverseCredit({params: {entryId}, body: {reason}});
const grantGoodwill = (staffUser, amountCents) =>
  staffUser.api.corrections.grantGoodwill(createRequest({amountCents}));
const releasePayout = ({id}, holdReasons) =>
  admin.api.payouts.releasePayout({
    params: {payoutId: id},
    body: {holdReasons},
  });
const callConcurrently = sendRequest =>
  Promise.all(Array.from({length: 3}, () => sendRequest()));

async function expectRecords(actions, notificationTitles) {
  const entries = await server.database
    .selectFrom('auditEntries')
    .select('action')
    .where('subjectId', '=', user.id)
    .orderBy('id')
    .execute();
  const {messages} = await user.api.notifications.readFeed({query: {}});
  expect(entries.map(({action}) => action)).toEqual(actions);
  expect(messages.map(({title}) => title)).toEqual(notificationTitles);
}

test.each(['pending', 'available'])(
  'a credit that is %s is reversed once, with its reason',
  async state => {
    const entryId = await createCreditEntry(server, user, 600, state);
    expect(await hasReversal(server.database, user.id)).toBe(false);
    for (const balance of await callConcurrently(() =>
      reverseCredit(entryId),
    )) {
      expect(balance).toEqual({
        pendingCents: 0,
        availableCents: 0,
        earnedCents: 0,
        nextClearing: null,
      });
    }
    expect(await user.api.rewards.listEntries({query: {}})).toMatchObject({
      entries: [{amountCents: 600, state: 'reversed', reversalReason: reason}],
      recentReversals: [{amountCents: 600, reason}],
    });
    expect(await hasReversal(server.database, user.id)).toBe(true);
    await expectRecords(
      ['credit.reverse'],
      ['$6.00 of cash back was reversed'],
    );
  },
);

test.each([
  [[150], ['$0.75 is now in your available balance.']],
  [[150, 75], []],
])(
  'pending credits of %j cents are not announced as available after their reversal',
  async (reversedAmounts, expectedBodies) => {
    const yogurt = await createTestOffer(server);
    const oats = await createTestOffer(server, {
      title: 'Rolled Oats',
      amountCents: 75,
      retailerIds: yogurt.retailerIds,
    });
    const receipt = await submitTestReceipt(server, user, {
      offers: [yogurt, oats],
    });
    await decideTestReceipt(server, admin, receipt.id);
    const {entries} = await user.api.rewards.listEntries({query: {}});
    for (const cents of reversedAmounts) {
      await reverseCredit(
        entries.find(entry => entry.amountCents === cents).id,
      );
    }

    await server.advanceClock(CLEARING_PERIOD_MS);
    const {messages} = await user.api.notifications.readFeed({query: {}});
    expect(
      messages
        .filter(({title}) => title === 'Cash back available')
        .map(({body}) => body),
    ).toEqual(expectedBodies);
  },
);

test('a reversed credit that was paid out is a debt, which later credits repay', async () => {
  const entryId = await createCreditEntry(server, user, 600);
  await requestTestPayout(user, 500);
  await server.runJobs();
  expect((await reverseCredit(entryId)).availableCents).toBe(-500);

  await createTestCredit(server, user, 900);
  await expect(requestTestPayout(user, 500)).rejects.toMatchObject({
    code: 'insufficient_balance',
    details: {availableCents: 400},
  });
  const {entries} = await user.api.rewards.listEntries({query: {}});
  await expect(
    reverseCredit(entries.find(({payout}) => payout).id),
  ).rejects.toMatchObject({status: 404});
});

test('a queued or held payout is not sent after its credit is reversed', async () => {
  const entryId = await createCreditEntry(server, user, 30_500);
  await requestTestPayout(user, 500);
  const heldPayout = await requestTestPayout(user, 30_000);
  await reverseCredit(entryId);
  await server.runJobs();
  await expect(
    releasePayout(heldPayout, ['over_amount']),
  ).rejects.toMatchObject({code: 'payout_exceeds_balance'});
  expect(server.payPal.sumPaidCents(user.email)).toBe(0);
});

test('a goodwill credit is given once per key, and clears like any credit', async () => {
  const request = createRequest({amountCents: 1000});
  await callConcurrently(() => agent.api.corrections.grantGoodwill(request));
  await expect(
    agent.api.corrections.grantGoodwill(
      createRequest({...request.body, amountCents: 900}),
    ),
  ).rejects.toMatchObject({code: 'idempotency_key_reused'});
  expect(
    (await user.api.rewards.listEntries({query: {}})).entries,
  ).toMatchObject([
    {amountCents: 1000, state: 'pending', goodwillReason: reason},
  ]);
  await expectRecords(
    ['credit.grant'],
    ['We added $10.00 to your pending balance'],
  );
  await server.advanceClock(CLEARING_PERIOD_MS);
  expect((await user.api.rewards.getBalance()).availableCents).toBe(1000);
});

test('support can give a shopper $10 in 24 hours, and an admin more', async () => {
  await grantGoodwill(agent, 600);
  await expect(grantGoodwill(agent, 401)).rejects.toMatchObject({
    code: 'goodwill_limit_exceeded',
    details: {remainingCents: 400},
  });
  await grantGoodwill(admin, 2500);
  await server.advanceClock(DAY_MS);
  expect((await grantGoodwill(agent, 1000)).earnedCents).toBe(4100);
});

test.each(['@', '+shop@'])(
  'staff cannot correct their own mailbox, spelled with %s',
  async separator => {
    user = await createTestUser(server, {
      email: admin.email.replace('@', separator),
    });
    const entryId = await createCreditEntry(server, user, 100);
    const results = await Promise.allSettled([
      reverseCredit(entryId, admin),
      grantGoodwill(admin, 100),
      admin.api.corrections.suspendShopper(createRequest()),
      admin.api.corrections.restoreShopper(createRequest()),
    ]);
    expect(results.map(result => result.reason?.code)).toEqual(
      Array(4).fill('own_account'),
    );
  },
);

test('a suspension stops cash-outs, holds the unsent ones and leaves lists and support', async () => {
  await createTestCredit(server, user, 1000);
  const payout = await requestTestPayout(user, 500);
  await admin.api.corrections.suspendShopper(createRequest());
  await server.runJobs();

  expect((await user.api.payouts.getAccount()).suspension).toMatchObject({
    reason,
  });
  await expect(requestTestPayout(user, 500)).rejects.toMatchObject({
    code: 'account_suspended',
  });
  await expect(
    releasePayout(payout, ['account_suspended']),
  ).rejects.toMatchObject({code: 'shopper_suspended'});
  expect(server.payPal.sumPaidCents(user.email)).toBe(0);
  await createTestList(user);
  await createTestTicket(user.api);

  await admin.api.corrections.restoreShopper(createRequest());
  await releasePayout(payout, ['account_suspended']);
  await requestTestPayout(user, 500);
  await server.runJobs();
  expect(server.payPal.sumPaidCents(user.email)).toBe(1000);
});

test('a repeated suspension request changes nothing, even after the restoration', async () => {
  const [suspension, restoration] = [createRequest(), createRequest()];
  await callConcurrently(() =>
    admin.api.corrections.suspendShopper(suspension),
  );
  await callConcurrently(() =>
    admin.api.corrections.restoreShopper(restoration),
  );
  expect(await admin.api.corrections.suspendShopper(suspension)).toEqual({
    suspension: null,
  });
  await expectRecords(
    ['shopper.suspend', 'shopper.restore'],
    ['Cash back is suspended on your account', 'Cash back is restored'],
  );
});

test('reasons are exported and deleted with the account, and a suspension outlives it', async () => {
  await grantGoodwill(agent, 100);
  await admin.api.corrections.suspendShopper(createRequest());
  expect(
    (await user.api.accounts.exportAccount()).records.corrections,
  ).toMatchObject([{reason}, {reason}]);
  await user.api.accounts.deleteAccount();

  const newUser = await createTestUser(server, {email: user.email});
  expect((await newUser.api.payouts.getAccount()).suspension).toMatchObject({
    reason: null,
  });
});

test('a staff account that is suspended before its first sign-in stays suspended', async () => {
  const email = 'new.agent@example.com';
  await setStaffRole(server.context, email, 'support', true);
  await admin.api.corrections.suspendShopper({
    ...createRequest(),
    params: {shopperId: await findUserIdByEmail(server.database, email)},
  });
  const newAgent = await createTestUser(server, {email});
  expect((await newAgent.api.payouts.getAccount()).suspension).toMatchObject({
    reason,
  });
});
