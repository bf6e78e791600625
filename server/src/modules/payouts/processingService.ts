import {SECOND_MS} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import type {PayoutItemState} from '../../integrations/payPal/payPalClient';
import {defineJob} from '../../jobs/job';
import {updatePayout, type PayoutRow} from './payoutRepository';
import {
  getPollTransition,
  getSendTransition,
  RESEND_PERIOD_MS,
  type PayoutTransition,
} from './payoutTransitions';
import {settlePayout, withLockedPayout} from './settlementService';

/** A cancellation and a read, each of which can renew its token and repeat. */
const MAX_REQUESTS_PER_ATTEMPT = 8;

/** `reconcile-payouts` reads these lines: after a restore, only they link a lost payout to its user. */
export const PAYOUT_LOG_MESSAGE = 'sending payout';

export const processPayoutJob = defineJob<{payoutId: string}>(
  'process_payout',
  {priority: -1},
);

export function enqueuePayoutJob(
  transaction: Database,
  payoutId: string,
  delayMs: number = 0,
): Promise<void> {
  return processPayoutJob.enqueue(
    transaction,
    {payoutId},
    {key: payoutId, delayMs},
  );
}

/**
 * Commits the attempt and its lease before PayPal is called, so that a crash
 * counts as an unknown outcome. Returns null if no attempt is due.
 */
function beginAttempt(
  {database, clock, config}: ServerContext,
  payoutId: string,
): Promise<PayoutRow | null> {
  return withLockedPayout(database, payoutId, async (transaction, payout) => {
    if (payout.nextAttemptAt === null) {
      return null;
    }
    const nowMs = clock.now().getTime();
    const remainingMs = Date.parse(payout.nextAttemptAt) - nowMs;
    if (remainingMs > 0) {
      await enqueuePayoutJob(transaction, payoutId, remainingMs);
      return null;
    }
    const leaseMs =
      MAX_REQUESTS_PER_ATTEMPT * config.PAYPAL_TIMEOUT_MS + SECOND_MS;
    // This job resumes the payout if the worker dies. Finishing the attempt replaces it.
    await enqueuePayoutJob(transaction, payoutId, leaseMs);
    return updatePayout(transaction, payoutId, {
      attemptCount: payout.attemptCount + 1,
      nextAttemptAt: new Date(nowMs + leaseMs),
    });
  });
}

async function readItemState(
  {payPal, logger}: ServerContext,
  payout: PayoutRow,
  batchId: string,
): Promise<PayoutItemState | null> {
  try {
    if (
      payout.isCancelRequested &&
      payout.isUnclaimed &&
      payout.externalItemId
    ) {
      await payPal.cancelItem(payout.externalItemId);
    }
    return await payPal.getItemState(batchId);
  } catch (error) {
    logger.warn({error, payoutId: payout.id}, 'reading payout status failed');
    return null;
  }
}

async function runAttempt(
  context: ServerContext,
  payout: PayoutRow,
): Promise<PayoutTransition> {
  const ageMs = context.clock.now().getTime() - Date.parse(payout.createdAt);
  if (payout.externalId !== null) {
    return getPollTransition(
      payout,
      await readItemState(context, payout, payout.externalId),
      ageMs,
    );
  }
  if (
    payout.destination === null ||
    (payout.attemptCount > 1 && ageMs > RESEND_PERIOD_MS)
  ) {
    return {status: 'requested', changes: {}, nextAttemptDelayMs: null};
  }
  const {id, userId, idempotencyKey, method, amountCents, createdAt} = payout;
  context.logger.info(
    {payoutId: id, userId, idempotencyKey, method, amountCents, createdAt},
    PAYOUT_LOG_MESSAGE,
  );
  const outcome = await context.payPal.sendPayout({
    ...payout,
    destination: payout.destination,
  });
  if (outcome.kind !== 'accepted') {
    context.logger.warn(
      {payoutId: payout.id, ...outcome},
      'PayPal did not confirm payout',
    );
  }
  return getSendTransition(payout, outcome);
}

function finishAttempt(
  {database, clock}: ServerContext,
  attempt: PayoutRow,
  {status, changes, nextAttemptDelayMs}: PayoutTransition,
): Promise<void> {
  return withLockedPayout(database, attempt.id, async (transaction, payout) => {
    if (payout.attemptCount !== attempt.attemptCount) {
      // The lease expired and another attempt began, so this result may be outdated.
      return;
    }
    const now = clock.now();
    await updatePayout(transaction, payout.id, {
      ...changes,
      needsStaff: status === 'requested' && nextAttemptDelayMs === null,
      nextAttemptAt:
        nextAttemptDelayMs === null
          ? null
          : new Date(now.getTime() + nextAttemptDelayMs),
    });
    if (status !== 'requested' && status !== payout.status) {
      await settlePayout(transaction, payout, status, now);
    }
    if (nextAttemptDelayMs !== null) {
      await enqueuePayoutJob(transaction, payout.id, nextAttemptDelayMs);
    }
  });
}

/** Advances a payout by one exchange with PayPal. No transaction is open during the exchange. */
export async function processPayout(
  context: ServerContext,
  payoutId: string,
): Promise<void> {
  const attempt = await beginAttempt(context, payoutId);
  if (attempt) {
    await finishAttempt(context, attempt, await runAttempt(context, attempt));
  }
}
