import {DAY_MS, getSenderBatchId, HOUR_MS} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {
  createTestCredit,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {startHttpServer} from '../../http/startHttpServer';
import {PayPalClient} from '../../integrations/payPal/payPalClient';
import {expectValidLedger} from '../ledger/testing/expectValidLedger';
import {mailPayoutJob} from './notificationService';
import {RESEND_PERIOD_MS} from './payoutTransitions';
import {processPayout} from './processingService';
import {requestTestPayout} from './testing/requestTestPayout';

let server;
let user;
let admin;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.payPal.outcome = 'success';
  user = await createTestUser(server);
  admin = await createTestUser(server, {role: 'admin'});
  await createTestCredit(server, user, 800);
});
afterEach(() => expectValidLedger(server));

async function runJobsAfter(durationMs, outcome = server.payPal.outcome) {
  server.payPal.outcome = outcome;
  await server.advanceClock(durationMs);
  await server.runJobs();
}

/** Makes one attempt with a PayPal client whose configuration differs from the server's. */
function processWithConfig(payout, overrides) {
  const payPal = new PayPalClient(
    {...server.context.config, ...overrides},
    server.clock,
  );
  return processPayout({...server.context, payPal}, payout.id);
}

async function readOutcome({id: payoutId}) {
  const {status} = await user.api.payouts.getPayout({params: {payoutId}});
  const {availableCents} = await user.api.rewards.getBalance();
  return {
    status,
    availableCents,
    paidCents: server.payPal.sumPaidCents(user.email),
  };
}

const findBatch = payout =>
  server.payPal.batches.find(({item}) =>
    item.sender_item_id.endsWith(payout.id.slice(0, 8)),
  );

const listMailSubjects = () =>
  server.mailbox
    .listMessages(user.email)
    .map(({subject}) => subject)
    .filter(subject => subject.startsWith('Cash out'));

const listNotificationTitles = async () =>
  (await user.api.notifications.readFeed({query: {}})).messages.map(
    ({title}) => title,
  );

const PAID = {status: 'sent', availableCents: 300, paidCents: 500};
const RESTORED = {status: 'failed', availableCents: 800, paidCents: 0};
const HELD = {status: 'requested', availableCents: 300};

test('the debit commits before PayPal is called', async () => {
  const payout = await requestTestPayout(user, 500);
  expect(await readOutcome(payout)).toEqual({...HELD, paidCents: 0});
  await server.runJobs();
  expect(await readOutcome(payout)).toEqual(PAID);
});

test('20 concurrent cash-outs of one balance pay once', async () => {
  const results = await Promise.allSettled(
    Array.from({length: 20}, () => requestTestPayout(user, 500)),
  );
  expect(results.flatMap(({reason}) => reason?.code ?? [])).toEqual(
    Array(19).fill('insufficient_balance'),
  );
  await server.runJobs();
  expect(await readOutcome(results.find(({value}) => value).value)).toEqual(
    PAID,
  );
});

test('an idempotency key returns its payout and refuses other parameters', async () => {
  const idempotencyKey = randomUUID();
  const payouts = await Promise.all(
    Array.from({length: 5}, () =>
      requestTestPayout(user, 500, {idempotencyKey}),
    ),
  );
  expect(new Set(payouts.map(({id}) => id)).size).toBe(1);
  await expect(
    requestTestPayout(user, 600, {idempotencyKey}),
  ).rejects.toMatchObject({code: 'idempotency_key_reused'});
});

test.each([
  [499, {}, 'below_minimum'],
  [801, {}, 'insufficient_balance'],
  [500.5, {}, 'invalid_request'],
  [-500, {}, 'invalid_request'],
  [500, {destination: 'dana'}, 'invalid_request'],
])(
  'a request for %d cents with %j is refused with %s',
  async (amountCents, overrides, code) => {
    await createTestCredit(server, user, 1000, 'pending');
    await expect(
      requestTestPayout(user, amountCents, overrides),
    ).rejects.toMatchObject({code});
    expect(await user.api.rewards.getBalance()).toMatchObject({
      availableCents: 800,
      pendingCents: 1000,
    });
  },
);

test('a user outside the US cannot cash out', async () => {
  await user.api.auth.updateCurrentUser({body: {region: 'CA'}});
  await expect(requestTestPayout(user, 500)).rejects.toMatchObject({
    status: 403,
    code: 'us_only',
  });
});

test('Venmo is sent as a wallet, and the account is remembered', async () => {
  await createTestCredit(server, user, 123_000);
  const payout = await requestTestPayout(user, 123_405, {
    method: 'venmo',
    destination: '1 (312) 555-0142',
  });
  await admin.api.payouts.releasePayout({
    params: {payoutId: payout.id},
    body: {holdReasons: ['over_amount']},
  });
  await server.runJobs();
  expect(findBatch(payout).item).toMatchObject({
    recipient_wallet: 'VENMO',
    recipient_type: 'PHONE',
    receiver: '3125550142',
    amount: {value: '1234.05'},
  });
  expect(await user.api.payouts.getAccount()).toEqual({
    account: {method: 'venmo', destination: '3125550142'},
  });
});

test.each(['refuse', 'item_failed'])(
  'outcome %s restores the balance once',
  async outcome => {
    const payout = await requestTestPayout(user, 500);
    await runJobsAfter(0, outcome);
    await runJobsAfter(HOUR_MS, 'success');
    await processPayout(server.context, payout.id);
    expect(await readOutcome(payout)).toEqual(RESTORED);
  },
);

test('a timeout before the payout request restores the balance', async () => {
  const unresponsiveServer = await startHttpServer(() => {});
  const payout = await requestTestPayout(user, 500);
  await processWithConfig(payout, {
    PAYPAL_URL: unresponsiveServer.url,
    PAYPAL_TIMEOUT_MS: 100,
  });
  await unresponsiveServer.stop();
  expect(await readOutcome(payout)).toEqual(RESTORED);
});

test('a timeout after the payout request keeps the debit and resends', async () => {
  const payout = await requestTestPayout(user, 500);
  server.payPal.outcome = 'hang';
  await processWithConfig(payout, {PAYPAL_TIMEOUT_MS: 1500});
  expect(await readOutcome(payout)).toMatchObject(HELD);
  await runJobsAfter(HOUR_MS, 'success');
  expect(await readOutcome(payout)).toEqual(PAID);
});

test('a lost reply pays once, even if a resend is refused', async () => {
  const payout = await requestTestPayout(user, 500);
  server.payPal.outcome = 'pay_and_lose_reply';
  await processPayout(server.context, payout.id);
  await runJobsAfter(HOUR_MS, 'refuse');
  expect(await readOutcome(payout)).toEqual({...HELD, paidCents: 500});
  await runJobsAfter(HOUR_MS, 'success');
  expect(await readOutcome(payout)).toEqual(PAID);
});

test('a crash after sending counts as an unknown outcome', async () => {
  const payout = await requestTestPayout(user, 500);
  const sendPayout = order =>
    server.context.payPal
      .sendPayout(order)
      .then(() => Promise.reject(new Error('killed')));
  await expect(
    processPayout({...server.context, payPal: {sendPayout}}, payout.id),
  ).rejects.toThrow('killed');
  await runJobsAfter(HOUR_MS, 'refuse');
  expect(await readOutcome(payout)).toMatchObject(HELD);
  await runJobsAfter(HOUR_MS, 'success');
  expect(await readOutcome(payout)).toEqual(PAID);
});

test('a revoked token is renewed', async () => {
  server.payPal.accessTokens.clear();
  const payout = await requestTestPayout(user, 500);
  await server.runJobs();
  expect(await readOutcome(payout)).toEqual(PAID);
});

test.each([
  ['UNCLAIMED', RESTORED],
  ['SUCCESS', PAID],
])(
  'cancelling an unclaimed payout that is now %s follows PayPal',
  async (itemStatus, expectedOutcome) => {
    const payout = await requestTestPayout(user, 500);
    const params = {payoutId: payout.id};
    await expect(user.api.payouts.cancelPayout({params})).rejects.toMatchObject(
      {code: 'payout_not_cancelable'},
    );
    await runJobsAfter(0, 'unclaimed');
    await user.api.payouts.cancelPayout({params});
    expect(await readOutcome(payout)).toMatchObject(HELD);
    findBatch(payout).itemStatus = itemStatus;
    await server.runJobs();
    expect(await readOutcome(payout)).toEqual(expectedOutcome);
  },
);

test('a refund after success restores the balance', async () => {
  const payout = await requestTestPayout(user, 500);
  await server.runJobs();
  findBatch(payout).itemStatus = 'REFUNDED';
  await runJobsAfter(8 * DAY_MS);
  expect(await readOutcome(payout)).toEqual(RESTORED);
});

test('staff can settle a payout only after resending stops, and only once', async () => {
  const payout = await requestTestPayout(user, 500);
  server.payPal.outcome = 'pay_and_lose_reply';
  await processPayout(server.context, payout.id);
  const settlePayout = (staff, status) =>
    staff.api.payouts.settlePayout({
      params: {payoutId: payout.id},
      body: {status, reference: 'CASE-1'},
    });
  await expect(settlePayout(admin, 'failed')).rejects.toMatchObject({
    code: 'payout_not_settleable',
  });

  await runJobsAfter(RESEND_PERIOD_MS + HOUR_MS);
  expect(
    (await admin.api.payouts.searchPayouts({query: {}})).payouts,
  ).toMatchObject([{id: payout.id, needsStaff: true, userEmail: user.email}]);
  await expect(
    settlePayout(
      await createTestUser(server, {email: user.email, role: 'admin'}),
      'failed',
    ),
  ).rejects.toMatchObject({code: 'own_payout'});
  await settlePayout(admin, 'sent');
  await expect(settlePayout(admin, 'failed')).rejects.toMatchObject({
    code: 'payout_not_settleable',
  });

  expect(await readOutcome(payout)).toEqual(PAID);
  expect(
    await server.database
      .selectFrom('auditEntries')
      .selectAll()
      .where('subjectId', '=', payout.id)
      .execute(),
  ).toMatchObject([
    {staffUserId: admin.id, action: 'payout.settle', details: {status: 'sent'}},
  ]);
});

test('a canceled cash-out to a mistyped address links nothing and changes no linked account', async () => {
  async function cashOutAndCancel() {
    const {id} = await requestTestPayout(user, 500, {
      destination: `unregistered-${user.email}`,
    });
    await server.runJobs();
    await user.api.payouts.cancelPayout({params: {payoutId: id}});
    await server.runJobs();
    return (await user.api.payouts.getAccount()).account;
  }
  expect(await cashOutAndCancel()).toBeNull();
  const body = {method: 'paypal', destination: user.email};
  await user.api.payouts.linkAccount({body});
  expect(await cashOutAndCancel()).toEqual(body);
});

test('a payout with no answer from PayPal becomes delayed, and its user is told once', async () => {
  const payout = await requestTestPayout(user, 500);
  const params = {payoutId: payout.id};
  server.payPal.outcome = 'pay_and_lose_reply';
  await processPayout(server.context, payout.id);
  expect((await user.api.payouts.getPayout({params})).isDelayed).toBe(false);

  for (const durationMs of [2 * HOUR_MS, 4 * DAY_MS]) {
    await runJobsAfter(durationMs, 'refuse');
    expect((await user.api.payouts.getPayout({params})).isDelayed).toBe(true);
    expect(await listNotificationTitles()).toEqual(['Cash out delayed']);
  }
  await admin.api.payouts.settlePayout({
    params,
    body: {status: 'sent', reference: 'CASE-2'},
  });
  await server.runJobs();
  expect(listMailSubjects()).toEqual([
    'Cash out sent: $5.00',
    'Cash out delayed: $5.00',
  ]);
});

test.each([
  ['success', 'sent'],
  ['item_failed', 'failed'],
])(
  'outcome %s is e-mailed once, even if its job runs again',
  async (outcome, event) => {
    const {id: payoutId} = await requestTestPayout(user, 500);
    await runJobsAfter(0, outcome);
    await mailPayoutJob.enqueue(server.database, {event, payoutId});
    await runJobsAfter(8 * DAY_MS);
    expect(listMailSubjects()).toEqual([`Cash out ${event}: $5.00`]);
  },
);

test('a mail that is sent again after a failure keeps its Message-ID', async () => {
  const {id: payoutId} = await requestTestPayout(user, 500);
  const sendMail = jest.fn().mockRejectedValueOnce(new Error('reply lost'));
  const runMailJob = () =>
    mailPayoutJob.handler.run(
      {...server.context, mailer: {sendMail}},
      {payoutId, event: 'requested'},
    );
  await expect(runMailJob()).rejects.toThrow('reply lost');
  await runMailJob();
  const [firstId, secondId] = sendMail.mock.calls.map(
    ([, messageId]) => messageId,
  );
  expect(firstId).toMatch(/^[\da-f]{64}$/);
  expect(secondId).toBe(firstId);
});

test.each([
  ['refuse', 'INSUFFICIENT_FUNDS'],
  ['item_failed', 'RECEIVER_ACCOUNT_INVALID'],
])(
  "staff find a payout with outcome %s by each id and address, with PayPal's reason",
  async (outcome, providerReason) => {
    const destination = `wallet.${user.email}`;
    const {id: payoutId} = await requestTestPayout(user, 500, {destination});
    await runJobsAfter(0, outcome);
    const payout = await admin.api.payouts.getStaffPayout({params: {payoutId}});
    expect(payout).toMatchObject({
      providerReason,
      providerDebugId: expect.any(String),
    });
    const searchPayoutIds = async (search, filter = 'all') =>
      (
        await admin.api.payouts.searchPayouts({query: {search, filter}})
      ).payouts.map(({id}) => id);

    for (const search of [
      payoutId,
      user.id,
      ` ${user.email.toUpperCase()} `,
      destination.slice(0, -4),
      destination.replace('@', '+tag@'),
      getSenderBatchId(payout.senderItemId),
      payout.externalId,
      payout.externalItemId,
      payout.externalTransactionId,
      payout.providerDebugId,
    ].filter(Boolean)) {
      expect([search, await searchPayoutIds(search)]).toEqual([
        search,
        [payoutId],
      ]);
    }
    expect(await searchPayoutIds(payoutId, 'sent')).toEqual([]);
    expect(await searchPayoutIds('%')).toEqual([]);
  },
);
