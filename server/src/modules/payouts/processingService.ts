import {SECOND_MS} from '@cartpenny/domain';
import {pick} from 'es-toolkit';
import type {ServerContext} from '../../context';
import type {PayoutItemState} from '../../integrations/payPal/payPalClient';
import {updatePayout, type PayoutRow} from './payoutRepository';
import {
  getPollTransition,
  getSendTransition,
  getWaitingTransition,
  RESEND_PERIOD_MS,
  type PayoutTransition,
} from './payoutTransitions';
import {recoverPayout} from './recoveryService';
import {prepareSend} from './sendPreparationService';
import {
  applyTransition,
  enqueuePayoutJob,
  withLockedPayout,
} from './transitionService';

/** A send or a cancellation, and a read, each of which can renew its token and repeat. */
const MAX_REQUESTS_PER_ATTEMPT = 8;

/** `reconcile-payouts` can read these lines where PayPal's transaction history is not available. */
export const PAYOUT_LOG_MESSAGE = 'sending payout';

type Attempt = PayoutRow & {isFirstSend: boolean};

/**
 * Commits the attempt and its lease before PayPal is called, so that a crash
 * counts as an unknown outcome. Returns null if no attempt is due.
 */
function beginAttempt(
  context: ServerContext,
  payoutId: string,
): Promise<Attempt | null> {
  return withLockedPayout(context, payoutId, async (transaction, payout) => {
    if (payout.nextAttemptAt === null) {
      return null;
    }
    const now = context.clock.now();
    const remainingMs = Date.parse(payout.nextAttemptAt) - now.getTime();
    if (remainingMs > 0) {
      await enqueuePayoutJob(transaction, payoutId, remainingMs);
      return null;
    }
    const preparation =
      payout.externalId === null
        ? await prepareSend(transaction, payout, now)
        : {changes: {}};
    if ('transition' in preparation) {
      await applyTransition(transaction, payout, preparation.transition, now);
      return null;
    }
    const leaseMs =
      MAX_REQUESTS_PER_ATTEMPT * context.config.PAYPAL_TIMEOUT_MS + SECOND_MS;
    // This job resumes the payout if the worker dies. Finishing the attempt replaces it.
    await enqueuePayoutJob(transaction, payoutId, leaseMs);
    const attempt = await updatePayout(transaction, payoutId, {
      ...preparation.changes,
      attemptCount: payout.attemptCount + 1,
      nextAttemptAt: new Date(now.getTime() + leaseMs),
    });
    return {...attempt, isFirstSend: payout.firstSentAt === null};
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
      const refusal = await payPal.cancelItem(payout.externalItemId);
      if (refusal) {
        logger.warn(
          {payoutId: payout.id, ...refusal},
          'PayPal refused to cancel payout',
        );
      }
    }
    return await payPal.getItemState(batchId);
  } catch (error) {
    logger.warn({error, payoutId: payout.id}, 'reading payout status failed');
    return null;
  }
}

/** PayPal already has the attempt's batch id: from an earlier attempt, or from a payout that a restore lost. */
async function resolveDuplicateBatch(
  context: ServerContext,
  attempt: Attempt,
  batchId: string,
): Promise<PayoutTransition> {
  const item = await readItemState(context, attempt, batchId);
  const transition = getPollTransition(attempt, item, 0);
  transition.changes.externalId = batchId;
  const order = item?.order;
  if (
    order
      ? order.senderItemId === attempt.senderItemId
      : transition.status === 'failed'
  ) {
    return transition;
  }
  if (order) {
    // This also supersedes the attempt, and its payout starts again with the next ordinal.
    await recoverPayout(context, order, transition);
  }
  return getSendTransition(
    attempt,
    {kind: 'unknown', reason: 'DUPLICATE_NOT_IDENTIFIED'},
    false,
  );
}

async function runAttempt(
  context: ServerContext,
  attempt: Attempt,
): Promise<PayoutTransition> {
  const {clock, logger, payPal} = context;
  const {id: payoutId, externalId, destination, senderItemId} = attempt;
  const ageMs =
    clock.now().getTime() -
    Date.parse(attempt.firstSentAt ?? attempt.createdAt);
  if (externalId !== null) {
    return getPollTransition(
      attempt,
      await readItemState(context, attempt, externalId),
      ageMs,
    );
  }
  if (
    destination === null ||
    senderItemId === null ||
    ageMs > RESEND_PERIOD_MS
  ) {
    return getWaitingTransition(null);
  }
  logger.info(
    {
      payoutId,
      ...pick(attempt, [
        'userId',
        'idempotencyKey',
        'senderItemId',
        'method',
        'amountCents',
        'createdAt',
      ]),
    },
    PAYOUT_LOG_MESSAGE,
  );
  const outcome = await payPal.sendPayout({
    ...attempt,
    destination,
    senderItemId,
  });
  if (outcome.kind !== 'accepted') {
    logger.warn({payoutId, ...outcome}, 'PayPal did not confirm payout');
  } else if (outcome.isDuplicate && attempt.batchOrdinal !== null) {
    return resolveDuplicateBatch(context, attempt, outcome.batchId);
  }
  return getSendTransition(attempt, outcome, attempt.isFirstSend);
}

/** Advances a payout by one exchange with PayPal. No transaction is open during the exchange. */
export async function processPayout(
  context: ServerContext,
  payoutId: string,
): Promise<void> {
  const attempt = await beginAttempt(context, payoutId);
  if (!attempt) {
    return;
  }
  const transition = await runAttempt(context, attempt);
  await withLockedPayout(context, payoutId, async (transaction, payout) => {
    // If the lease expired or the attempt was superseded, its result may be outdated.
    if (payout.attemptCount === attempt.attemptCount) {
      await applyTransition(
        transaction,
        payout,
        transition,
        context.clock.now(),
      );
    }
  });
}
