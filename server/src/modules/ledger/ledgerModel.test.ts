import {HOUR_MS} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {
  createTestCredit,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {requestTestPayout} from '../payouts/testing/requestTestPayout';
import {expectValidLedger} from './testing/expectValidLedger';

const HOLD_ABOVE_CENTS = 900;
const PAID_OUTCOMES = ['success', 'pay_and_lose_reply'];
const OUTCOMES = [...PAID_OUTCOMES, 'refuse', 'item_failed'];
const reason = 'Model test';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const sumAmounts = items => sumBy(items, ({amountCents}) => amountCents);

/** Runs each command on the server and on a simple model of one user's money. */
class ModelRun {
  hour = 0;
  credits = [];
  payouts = [];

  constructor(user, admin, observedEvents) {
    Object.assign(this, {user, admin, observedEvents});
  }

  getBalance() {
    const sumCredits = isCleared =>
      sumAmounts(
        this.credits.filter(
          ({hour, isReversed}) =>
            !isReversed && this.hour - hour >= 48 === isCleared,
        ),
      );
    const debits = this.payouts.filter(({status}) => status !== 'failed');
    return {
      pendingCents: sumCredits(false),
      availableCents: sumCredits(true) - sumAmounts(debits),
    };
  }

  async advanceClock({hourCount}) {
    this.hour += hourCount;
    await server.advanceClock(hourCount * HOUR_MS);
    // Keeps the staff session from expiring.
    await this.admin.api.auth.getCurrentUser();
  }

  async recordCredit(amountCents) {
    const {entries} = await this.user.api.rewards.listEntries({query: {}});
    this.credits.push({id: entries[0].id, amountCents, hour: this.hour});
  }

  async addCredit({creditCents}) {
    await createTestCredit(server, this.user, creditCents, 'pending');
    await this.recordCredit(creditCents);
  }

  async grantGoodwill({creditCents}) {
    await this.admin.api.corrections.grantGoodwill({
      params: {shopperId: this.user.id},
      body: {amountCents: creditCents, reason, idempotencyKey: randomUUID()},
    });
    await this.recordCredit(creditCents);
  }

  async reverseCredit({index}) {
    const credit = this.credits[index % this.credits.length];
    if (credit) {
      await this.admin.api.corrections.reverseCredit({
        params: {entryId: credit.id},
        body: {reason},
      });
      credit.isReversed = true;
      this.observedEvents.add(
        this.getBalance().availableCents < 0 ? 'debt' : 'reversal',
      );
    }
  }

  async sendPayout(payout, outcome) {
    server.payPal.outcome = outcome;
    await server.runJobs();
    await this.advanceClock({hourCount: 1});
    await server.runJobs();
    payout.status = PAID_OUTCOMES.includes(outcome) ? 'sent' : 'failed';
    this.observedEvents.add(outcome);
  }

  async requestPayout({payoutCents: amountCents, outcome}) {
    const request = requestTestPayout(this.user, amountCents);
    if (amountCents < 500 || amountCents > this.getBalance().availableCents) {
      await expect(request).rejects.toMatchObject({status: 422});
      return;
    }
    const {id, isHeld} = await request;
    const payout = {id, amountCents, hour: this.hour, status: 'held'};
    this.payouts.push(payout);
    const recentPayouts = this.payouts.filter(
      ({hour, status}) => status !== 'failed' && this.hour - hour < 24,
    );
    expect(isHeld).toBe(sumAmounts(recentPayouts) > HOLD_ABOVE_CENTS);
    if (!isHeld) {
      await this.sendPayout(payout, outcome);
    }
  }

  async decideHold({index, outcome}) {
    const payout = this.payouts.find(({status}) => status === 'held');
    if (!payout) {
      return;
    }
    const {refusePayout, releasePayout} = this.admin.api.payouts;
    const request = {
      params: {payoutId: payout.id},
      body: {reason, holdReasons: ['over_amount']},
    };
    if (index % 3 === 0) {
      await refusePayout(request);
      payout.status = 'failed';
      this.observedEvents.add('refusal');
    } else if (this.getBalance().availableCents < 0) {
      await expect(releasePayout(request)).rejects.toMatchObject({
        code: 'payout_exceeds_balance',
      });
    } else {
      await releasePayout(request);
      await this.sendPayout(payout, outcome);
      this.observedEvents.add('release');
    }
  }
}

const commandArbitrary = fc.record({
  name: fc.constantFrom(
    'addCredit',
    'grantGoodwill',
    'reverseCredit',
    'decideHold',
    ...Array(2).fill('advanceClock'),
    ...Array(2).fill('requestPayout'),
  ),
  creditCents: fc.integer({min: 1, max: 2500}),
  payoutCents: fc.integer({min: 450, max: 1200}),
  hourCount: fc.constantFrom(1, 24, 47, 48),
  outcome: fc.constantFrom(...OUTCOMES),
  index: fc.nat(),
});

async function sumMovements(user, instant) {
  const {rows} = await sql`
    select coalesce(sum(pending_cents), 0) as pending_cents, coalesce(sum(available_cents), 0) as available_cents
    from ledger_movements where user_id = ${user.id} and occurred_at <= ${instant}`.execute(
    server.database,
  );
  return rows[0];
}

test('the ledger agrees with a simple model after every command, and its past never changes', async () => {
  const observedEvents = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, {minLength: 25, maxLength: 35}),
      async commands => {
        const user = await createTestUser(server);
        const admin = await createTestUser(server, {role: 'admin'});
        await admin.api.payouts.updateSettings({
          body: {holdAboveCents: HOLD_ABOVE_CENTS},
        });
        const run = new ModelRun(user, admin, observedEvents);
        const history = [];

        for (const command of commands) {
          await run[command.name](command);
          expect(await user.api.rewards.getBalance()).toMatchObject(
            run.getBalance(),
          );
          expect(server.payPal.sumPaidCents(user.email)).toBe(
            sumAmounts(run.payouts.filter(({status}) => status === 'sent')),
          );
          history.push([server.clock.now(), run.getBalance()]);
          await server.advanceClock(1);
        }

        await user.api.accounts.deleteAccount();
        await run.decideHold({index: 0});
        await run.advanceClock({hourCount: 49});
        history.push([
          server.clock.now(),
          {pendingCents: 0, availableCents: 0},
        ]);
        for (const [instant, balance] of history) {
          expect(await sumMovements(user, instant)).toEqual(balance);
        }
      },
    ),
    {seed: 20270107, numRuns: 20, endOnFailure: true},
  );
  expect(observedEvents).toEqual(
    new Set([...OUTCOMES, 'reversal', 'debt', 'refusal', 'release']),
  );
  await expectValidLedger(server);
}, 180_000);
