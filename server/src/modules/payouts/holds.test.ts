import {DAY_MS} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {
  createTestCredit,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {runPeriodicJob} from '../../jobs/testing/runPeriodicJob';
import {createCreditEntry} from '../ledger/testing/createCreditEntry';
import {expectValidLedger} from '../ledger/testing/expectValidLedger';
import {requestTestPayout} from './testing/requestTestPayout';

let server;
let admin;

beforeAll(async () => {
  server = await startTestServer();
  admin = await createTestUser(server, {role: 'admin'});
});
afterAll(() => server.stop());
afterEach(() => expectValidLedger(server));

async function createShopper(availableCents = 2000, options = {}) {
  const user = await createTestUser(server, options);
  await createTestCredit(server, user, availableCents);
  return user;
}

const getPayout = ({id}) =>
  admin.api.payouts.getStaffPayout({params: {payoutId: id}});
const releasePayout = ({id}, holdReasons = ['over_amount']) =>
  admin.api.payouts.releasePayout({
    params: {payoutId: id},
    body: {holdReasons},
  });
const refusePayout = ({id}) =>
  admin.api.payouts.refusePayout({
    params: {payoutId: id},
    body: {reason: 'Use your own PayPal account.'},
  });
const listAuditActions = async subjectId =>
  (
    await server.database
      .selectFrom('auditEntries')
      .select('action')
      .where('subjectId', '=', subjectId)
      .execute()
  ).map(({action}) => action);
const listMails = ({email}) =>
  server.mailbox
    .listMessages(email)
    .filter(({subject}) => subject.startsWith('Cash out'));

test('of six accounts that cash out to one address at once, five are held', async () => {
  const destination = 'collector@example.com';
  const users = await Promise.all(
    Array.from({length: 6}, () => createShopper()),
  );
  const payouts = await Promise.all(
    users.map(user => requestTestPayout(user, 500, {destination})),
  );
  for (let runIndex = 0; runIndex < 2; runIndex++) {
    await runPeriodicJob(server.context, 'remind_payout_admins');
    await server.runJobs();
  }

  expect(payouts.filter(({isHeld}) => isHeld)).toHaveLength(5);
  expect(server.payPal.sumPaidCents(destination)).toBe(500);
  expect((await getPayout(payouts[0])).relatedAccounts).toHaveLength(5);
  expect(
    server.mailbox
      .listMessages(admin.email)
      .filter(({subject}) => subject.includes('5 payouts waiting')),
  ).toHaveLength(1);
});

test.each([
  ['jo.march@gmail.com', 'JoMarch+cash@googlemail.com', true],
  ['amy@example.com', 'amy+2@example.com', true],
  ['(312) 555-0177', '+1 312.555.0177', true],
  ['beth.march@example.com', 'bethmarch@example.com', false],
])(
  'after a deleted account used %s, a cash-out to %s has isHeld %s',
  async (first, second, isHeld) => {
    const deletedUser = await createShopper();
    await requestTestPayout(deletedUser, 500, {destination: first});
    await server.runJobs();
    await deletedUser.api.accounts.deleteAccount();

    const payout = await requestTestPayout(await createShopper(), 500, {
      method: 'venmo',
      destination: second,
    });
    expect(await getPayout(payout)).toMatchObject({
      isHeld,
      relatedAccounts: isHeld ? [{userEmail: null, sentCents: 500}] : [],
    });
  },
);

test("a stranger's refused cash-out does not hold the destination's first user", async () => {
  const [owner, stranger] = [await createShopper(), await createShopper()];
  const requestPayout = user =>
    requestTestPayout(user, 500, {destination: owner.email});
  await requestPayout(owner);
  await refusePayout(await requestPayout(stranger));
  expect((await requestPayout(owner)).isHeld).toBe(false);
  expect((await requestPayout(stranger)).isHeld).toBe(true);
});

describe("another account of the shopper's mailbox", () => {
  const reason = 'This receipt was edited.';
  const createTaggedShopper = ({email}) =>
    createShopper(2000, {email: email.replace('@', '+2@')});

  async function createReversedShopper({isPaid}) {
    const user = await createTestUser(server);
    const entryId = await createCreditEntry(server, user, 900);
    await requestTestPayout(user, 700, {destination: `other.${user.email}`});
    if (isPaid) {
      await server.runJobs();
    }
    await admin.api.corrections.reverseCredit({
      params: {entryId},
      body: {reason},
    });
    return user;
  }

  test('holds a cash-out while it owes money', async () => {
    const user = await createTaggedShopper(
      await createReversedShopper({isPaid: true}),
    );
    expect(await getPayout(await requestTestPayout(user, 500))).toMatchObject({
      holdReasons: ['mailbox_debt'],
      mailboxDebtCents: 700,
    });
  });

  test('holds cash-outs until a release if it was deleted with a debt', async () => {
    const {api, email} = await createReversedShopper({isPaid: true});
    await api.accounts.deleteAccount();
    const user = await createShopper(2000, {email});
    const payout = await requestTestPayout(user, 500);
    expect(await getPayout(payout)).toMatchObject({
      holdReasons: ['mailbox_debt'],
      mailboxDebtCents: 700,
    });

    await releasePayout(payout, ['mailbox_debt']);
    expect((await requestTestPayout(user, 500)).isHeld).toBe(false);
  });

  test('leaves no debt for a payout that was never sent', async () => {
    const {api, email} = await createReversedShopper({isPaid: false});
    await api.accounts.deleteAccount();
    await server.runJobs();
    const user = await createShopper(2000, {email});
    expect(server.payPal.sumPaidCents(`other.${email}`)).toBe(0);
    expect((await requestTestPayout(user, 500)).isHeld).toBe(false);
  });

  test('holds a cash-out if it was suspended, even after its deletion', async () => {
    const suspendedUser = await createTestUser(server);
    await admin.api.corrections.suspendShopper({
      params: {shopperId: suspendedUser.id},
      body: {reason, idempotencyKey: randomUUID()},
    });
    await suspendedUser.api.accounts.deleteAccount();
    const user = await createTaggedShopper(suspendedUser);
    expect(await getPayout(await requestTestPayout(user, 500))).toMatchObject({
      holdReasons: ['mailbox_suspended'],
    });
  });
});

test("the hold amount applies to a shopper's total in 24 hours", async () => {
  await admin.api.payouts.updateSettings({body: {holdAboveCents: 1000}});
  const user = await createShopper(5000);
  const requestIsHeld = async amountCents =>
    (await requestTestPayout(user, amountCents)).isHeld;
  expect([
    await requestIsHeld(500),
    await requestIsHeld(500),
    await requestIsHeld(500),
  ]).toEqual([false, false, true]);
  await server.advanceClock(DAY_MS);
  expect(await requestIsHeld(1000)).toBe(false);
});

test('a payout that is released after four days, with a double click and a lost reply, is paid once', async () => {
  const user = await createShopper(30_000);
  const payout = await requestTestPayout(user, 30_000);
  await server.advanceClock(4 * DAY_MS);
  await server.runJobs();
  expect(server.payPal.sumPaidCents(user.email)).toBe(0);
  await expect(releasePayout(payout, [])).rejects.toMatchObject({
    code: 'hold_changed',
  });

  await Promise.all([releasePayout(payout), releasePayout(payout)]);
  for (const outcome of ['pay_and_lose_reply', 'success']) {
    server.payPal.outcome = outcome;
    await server.advanceClock(DAY_MS);
    await server.runJobs();
  }
  await releasePayout(payout);
  await expect(refusePayout(payout)).rejects.toMatchObject({
    code: 'payout_not_held',
  });

  expect(server.payPal.sumPaidCents(user.email)).toBe(30_000);
  expect(await listAuditActions(payout.id)).toEqual(['payout.release']);
  expect(listMails(user)).toMatchObject([
    {subject: 'Cash out sent: $300.00'},
    {subject: 'Cash out on hold: $300.00'},
  ]);
});

test('a refused payout restores its funds once and gives the reason', async () => {
  const user = await createShopper(30_000);
  const payout = await requestTestPayout(user, 30_000);
  await Promise.all([refusePayout(payout), refusePayout(payout)]);
  await expect(releasePayout(payout)).rejects.toMatchObject({
    code: 'payout_not_held',
  });
  await server.runJobs();

  expect(await getPayout(payout)).toMatchObject({
    status: 'failed',
    availableCents: 30_000,
  });
  expect(await listAuditActions(payout.id)).toEqual(['payout.refuse']);
  expect(listMails(user)[0].text).toContain('Use your own PayPal account.');
  await user.api.accounts.deleteAccount();
  expect(await getPayout(payout)).toMatchObject({
    destination: null,
    failureMessage: null,
  });
});

test('an admin cannot decide the payout of their own mailbox', async () => {
  const user = await createShopper(30_000, {
    email: admin.email.replace('@', '+shop@'),
  });
  const payout = await requestTestPayout(user, 30_000);
  for (const decidePayout of [releasePayout, refusePayout]) {
    await expect(decidePayout(payout)).rejects.toMatchObject({
      code: 'own_payout',
    });
  }
});

test('paused payouts are delayed, and are sent once the pause ends', async () => {
  await admin.api.payouts.updateSettings({body: {isPaused: true}});
  const user = await createShopper();
  const payout = await requestTestPayout(user, 500);
  await requestTestPayout(user, 500);
  for (const durationMs of [0, 5 * DAY_MS]) {
    await server.advanceClock(durationMs);
    await server.runJobs();
    expect(await getPayout(payout)).toMatchObject({
      isDelayed: true,
      needsStaff: false,
      attemptCount: 0,
    });
  }

  await admin.api.payouts.updateSettings({body: {isPaused: false}});
  await server.runJobs();
  expect(server.payPal.sumPaidCents(user.email)).toBe(1000);
  expect(await listAuditActions('payout_settings')).toContain(
    'payout_settings.update',
  );
});
