import {
  ApiError,
  createNotFoundError,
  DAY_MS,
  findPayoutAmountRefusal,
  MAX_PAYOUT_CENTS,
  MIN_PAYOUT_CENTS,
  type Payout,
  type PayoutAccount,
  type PayoutHoldReason,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {assertCashBackRegion, lockUser} from '../auth';
import {getBalance} from '../ledger';
import {assignMailbox} from '../offers';
import {assertNotSuspended, hasSuspendedAccount} from '../suspensions';
import {sumMailboxDebtCents} from './debtRepository';
import {isDestinationShared} from './destinationRepository';
import {
  addMissingFingerprints,
  calculateDestinationFingerprint,
} from './destinationService';
import {
  findPayoutByKey,
  findPayouts,
  sumRequestedCents,
  updatePayout,
  type PayoutRow,
} from './payoutRepository';
import {getHoldTransition, getWaitingTransition} from './payoutTransitions';
import {getPayoutSettings} from './settingsRepository';
import {
  applyTransition,
  enqueuePayoutJob,
  insertPayoutWithDebit,
  withLockedPayout,
} from './transitionService';

interface PayoutRequest extends PayoutAccount {
  amountCents: number;
  idempotencyKey: string;
}

function assertSameRequest(payout: Payout, request: PayoutRequest): void {
  if (
    payout.amountCents !== request.amountCents ||
    payout.method !== request.method ||
    payout.destination !== request.destination
  ) {
    throw new ApiError(
      409,
      'idempotency_key_reused',
      `idempotencyKey ${request.idempotencyKey} was used with different parameters`,
    );
  }
}

/** The amount is that of the past 24 hours, this payout included, so that splitting a cash-out avoids no hold. */
async function listHoldReasons(
  transaction: Database,
  {userId, destinationFingerprint}: PayoutRow,
  mailboxSubject: string,
  now: Date,
): Promise<PayoutHoldReason[]> {
  const reasons: PayoutHoldReason[] = [];
  if (await isDestinationShared(transaction, userId, destinationFingerprint!)) {
    reasons.push('shared_destination');
  }
  const {holdAboveCents} = await getPayoutSettings(transaction);
  const periodStart = new Date(now.getTime() - DAY_MS);
  if (
    (await sumRequestedCents(transaction, userId, periodStart)) > holdAboveCents
  ) {
    reasons.push('over_amount');
  }
  if ((await sumMailboxDebtCents(transaction, userId)) > 0) {
    reasons.push('mailbox_debt');
  }
  if (await hasSuspendedAccount(transaction, mailboxSubject)) {
    reasons.push('mailbox_suspended');
  }
  return reasons;
}

/** Commits the payout, its debit and its job or hold together. The user lock keeps concurrent requests within the balance. */
export async function requestPayout(
  {database, clock, config}: ServerContext,
  userId: string,
  request: PayoutRequest,
): Promise<Payout> {
  await addMissingFingerprints(config, database);
  return database.transaction().execute(async transaction => {
    const user = await lockUser(transaction, userId);
    if (!user) {
      throw createNotFoundError('user', userId);
    }
    const existingPayout = await findPayoutByKey(
      transaction,
      userId,
      request.idempotencyKey,
    );
    if (existingPayout) {
      assertSameRequest(existingPayout, request);
      return existingPayout;
    }
    assertCashBackRegion(user);
    await assertNotSuspended(transaction, user);

    const now = clock.now();
    const {amountCents} = request;
    const {availableCents} = await getBalance(transaction, userId, now);
    const refusal = findPayoutAmountRefusal(amountCents, availableCents);
    if (refusal) {
      throw new ApiError(
        422,
        refusal,
        `amountCents must be ${MIN_PAYOUT_CENTS} to ${MAX_PAYOUT_CENTS} and at most availableCents (${availableCents}), received ${amountCents}`,
        {availableCents},
      );
    }
    const payout = await insertPayoutWithDebit(
      transaction,
      {
        ...request,
        userId,
        destinationFingerprint: calculateDestinationFingerprint(
          config,
          request.destination,
        ),
        createdAt: now,
      },
      now,
    );
    const holdReasons = await listHoldReasons(
      transaction,
      payout,
      await assignMailbox(config, transaction, user),
      now,
    );
    return applyTransition(
      transaction,
      payout,
      holdReasons.length > 0
        ? getHoldTransition(payout, holdReasons)
        : getWaitingTransition(0),
      now,
    );
  });
}

export async function getOwnPayout(
  {database}: ServerContext,
  userId: string,
  payoutId: string,
): Promise<Payout> {
  const [payout] = await findPayouts(database, [payoutId]);
  if (payout?.userId !== userId) {
    throw createNotFoundError('payout', payoutId);
  }
  return payout;
}

/** Schedules the cancellation. The funds are restored only when PayPal reports the item returned. */
export async function cancelPayout(
  context: ServerContext,
  userId: string,
  payoutId: string,
): Promise<Payout> {
  await getOwnPayout(context, userId, payoutId);
  return withLockedPayout(context, payoutId, async (transaction, payout) => {
    if (payout.isCancelRequested) {
      return payout;
    }
    if (!payout.isUnclaimed) {
      throw new ApiError(
        409,
        'payout_not_cancelable',
        `payout ${payoutId} is not unclaimed`,
      );
    }
    await enqueuePayoutJob(transaction, payoutId);
    return updatePayout(transaction, payoutId, {
      isCancelRequested: true,
      needsStaff: false,
      nextAttemptAt: context.clock.now(),
      // Supersedes a poll in progress, whose result would otherwise postpone the cancellation.
      attemptCount: payout.attemptCount + 1,
    });
  });
}
