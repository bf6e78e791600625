import {
  addCalendarDays,
  getCalendarDate,
  HOUR_MS,
  MOVEMENT_KINDS,
  sumLiability,
} from '@cartpenny/domain';
import {parse} from 'csv-parse/sync';
import {sum, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {insertApprovedReceipt} from '../../../../dev/seed/insertApprovedReceipt';
import {
  createTestCredit,
  createTestOffer,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {getBalance} from '../ledger';
import {expectValidLedger} from '../ledger/testing/expectValidLedger';
import {requestTestPayout} from '../payouts/testing/requestTestPayout';

const TIME_ZONE = 'America/Chicago';
const reason = 'Finance test';

let server, admin;

async function signInAdmin() {
  admin = await createTestUser(server, {
    email: 'admin@example.com',
    role: 'admin',
  });
}

beforeEach(async () => {
  server = await startTestServer({
    environment: {REPORTING_TIME_ZONE: TIME_ZONE},
  });
  await server.setTime('2031-02-20T18:20:00Z');
  await signInAdmin();
});
afterEach(() => server.stop());

const getReport = query => admin.api.reports.getFinanceReport({query});
const getToday = () => getCalendarDate(server.clock.now(), TIME_ZONE);

async function insertCreditAt(instant, amountCents) {
  const offer = await createTestOffer(server, {
    amountCents,
    startsAt: '2030-01-01T00:00:00Z',
  });
  await insertApprovedReceipt(server.context, {
    userId: (await createTestUser(server)).id,
    retailerId: offer.retailerIds[0],
    totalCents: 5000,
    approvedAt: new Date(instant),
    offers: [offer],
  });
}

/** Runs commands for three shoppers, and records the movements that each one should cause. */
class FinanceModel {
  users = [];
  heldPayouts = [];
  movements = [];
  observedEvents = new Set();

  recordMovement(kind, cents) {
    this.movements.push({date: getToday(), kind, cents});
    this.observedEvents.add(kind);
  }

  async sumBalances(users = this.users) {
    const balances = await Promise.all(
      users
        .filter(Boolean)
        .map(({id}) => getBalance(server.database, id, server.clock.now())),
    );
    return {
      pendingCents: sumBy(balances, ({pendingCents}) => pendingCents),
      availableCents: sumBy(balances, ({availableCents}) => availableCents),
    };
  }

  async advanceClock(_user, {hourCount}) {
    await server.advanceClock(hourCount * HOUR_MS);
    await signInAdmin();
  }

  async addCredit(user, {amountCents}) {
    await createTestCredit(server, user, amountCents, 'pending');
    this.recordMovement('credit', amountCents);
  }

  async grantGoodwill(user, {amountCents}) {
    await admin.api.corrections.grantGoodwill({
      params: {shopperId: user.id},
      body: {amountCents, reason, idempotencyKey: randomUUID()},
    });
    this.recordMovement('goodwill', amountCents);
  }

  async reverseCredit(user, {amountCents: index}) {
    const {entries} = await user.api.rewards.listEntries({query: {}});
    const credits = entries.filter(({state}) =>
      ['pending', 'available'].includes(state),
    );
    const credit = credits[index % credits.length];
    if (credit) {
      await admin.api.corrections.reverseCredit({
        params: {entryId: credit.id},
        body: {reason},
      });
      this.recordMovement('reversal', -credit.amountCents);
    }
  }

  async requestPayout(user, {outcome}) {
    const {availableCents} = await this.sumBalances([user]);
    if (availableCents < 500) {
      return;
    }
    const payout = await requestTestPayout(user, availableCents);
    this.recordMovement('payout', -availableCents);
    server.payPal.outcome = outcome;
    await server.runJobs();
    if (payout.isHeld) {
      this.heldPayouts.push({...payout, user});
    } else if (outcome === 'refuse') {
      this.recordMovement('payout_return', availableCents);
      this.observedEvents.add('failed payout');
    }
  }

  async refuseHeldPayout() {
    const payout = this.heldPayouts.shift();
    if (payout) {
      await admin.api.payouts.refusePayout({
        params: {payoutId: payout.id},
        body: {reason},
      });
      this.recordMovement('payout_return', payout.amountCents);
      if (!this.users.includes(payout.user)) {
        this.recordMovement('forfeiture', -payout.amountCents);
        this.observedEvents.add('hold refused after deletion');
      }
    }
  }

  async deleteAccount(user, {userIndex}) {
    this.recordMovement(
      'forfeiture',
      -sumLiability(await this.sumBalances([user])),
    );
    await user.api.accounts.deleteAccount();
    this.users[userIndex] = undefined;
  }
}

const commandArbitrary = fc.record({
  name: fc.constantFrom(
    'reverseCredit',
    'refuseHeldPayout',
    'deleteAccount',
    'grantGoodwill',
    ...Array(3).fill(['addCredit', 'advanceClock', 'requestPayout']).flat(),
  ),
  userIndex: fc.nat(2),
  amountCents: fc.integer({min: 1, max: 1500}),
  hourCount: fc.constantFrom(1, 7, 24, 48, 100),
  outcome: fc.constantFrom('success', 'refuse'),
});

test("the report equals the ledger's balances and movements after any commands, and a closed day never changes", async () => {
  await admin.api.payouts.updateSettings({body: {holdAboveCents: 1200}});
  const model = new FinanceModel();
  const startDate = getToday();
  const closedDays = new Map();

  for (const command of fc.sample(commandArbitrary, {
    seed: 18,
    numRuns: 260,
    unbiased: true,
  })) {
    const user = (model.users[command.userIndex] ??=
      await createTestUser(server));
    await model[command.name](user, command);
    const {total, periods} = await getReport({
      startDate: addCalendarDays(getToday(), -3),
    });
    expect(total.closing).toEqual(await model.sumBalances());
    for (const day of periods.slice(0, -1)) {
      closedDays.set(day.id, closedDays.get(day.id) ?? day);
    }
  }

  for (const interval of ['day', 'month']) {
    const {periods, total, unsettledPayoutCents} = await getReport({
      startDate,
      interval,
    });
    expect(total.opening).toEqual({pendingCents: 0, availableCents: 0});
    expect(periods.at(-1).closing).toEqual(await model.sumBalances());
    expect(unsettledPayoutCents).toBe(
      sumBy(model.heldPayouts, ({amountCents}) => amountCents),
    );
    for (const period of periods) {
      expect(period).toEqual(closedDays.get(period.id) ?? period);
      expect(
        sumLiability(period.opening) + sum(Object.values(period.centsByKind)),
      ).toBe(sumLiability(period.closing));
      for (const kind of MOVEMENT_KINDS) {
        expect(period.centsByKind[kind]).toBe(
          sumBy(model.movements, movement =>
            movement.kind === kind && movement.date.startsWith(period.id)
              ? movement.cents
              : 0,
          ),
        );
      }
    }
  }
  expect(model.observedEvents).toEqual(
    new Set([
      ...MOVEMENT_KINDS,
      'failed payout',
      'hold refused after deletion',
    ]),
  );
  await expectValidLedger(server);
}, 120_000);

test('days follow the reporting time zone across a daylight saving change', async () => {
  await server.setTime('2031-03-20T00:00:00Z');
  await signInAdmin();
  await insertCreditAt('2031-03-09T05:59:59.999Z', 1);
  await insertCreditAt('2031-03-09T06:00:00.000Z', 20);
  await insertCreditAt('2031-03-10T04:59:59.999Z', 300);
  await insertCreditAt('2031-03-10T05:00:00.000Z', 4000);
  const file = await admin.api.reports.downloadFinanceReport({
    query: {startDate: '2031-03-09', endDate: '2031-03-09'},
  });
  expect(parse(Buffer.from(file), {bom: true, columns: true})).toMatchObject([
    {
      Day: '2031-03-09',
      'Opening (USD)': '0.01',
      'Credits (USD)': '3.20',
      'Closing (USD)': '3.21',
      'Time zone': TIME_ZONE,
    },
  ]);
});

test('an entry that is dated before a checkpoint still counts', async () => {
  await insertCreditAt('2030-10-01T12:00:00Z', 100);
  expect((await getReport({})).total.opening.availableCents).toBe(100);
  expect(
    (
      await server.database
        .selectFrom('liabilityCheckpoints')
        .selectAll()
        .execute()
    ).length,
  ).toBeGreaterThan(100);
  await insertCreditAt('2030-12-01T12:00:00Z', 20);
  expect((await getReport({})).total.opening.availableCents).toBe(120);
  await insertCreditAt('2030-06-01T12:00:00Z', 3);
  expect((await getReport({})).total.opening.availableCents).toBe(123);
});

test.each([
  ['2031-02-02', 'date_range_reversed'],
  ['2029-02-01', 'date_range_too_long'],
])(
  'a daily report from %s to 2031-02-01 is refused with %s',
  async (startDate, code) => {
    await expect(
      getReport({startDate, endDate: '2031-02-01'}),
    ).rejects.toMatchObject({code});
  },
);
