import {
  createNotFoundError,
  HOUR_MS,
  type PayoutHoldReason,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {defineJob} from '../../jobs/job';
import {lockUser, type StoredUser} from '../auth';
import {insertEntry, reverseDebit} from '../ledger';
import {closeRewardAccount} from './destinationService';
import {notifyPayoutStatus} from './notificationService';
import {linkFirstPayoutAccount} from './payoutAccountRepository';
import {
  findPayouts,
  insertPayout,
  listUnsentPayouts,
  lockPayout,
  lockUserPayouts,
  markUnsentPayoutsDue,
  updatePayout,
  type NewPayout,
  type PayoutRow,
} from './payoutRepository';
import {getHoldTransition, type PayoutTransition} from './payoutTransitions';

/** The user is told of a delay when a payout has had no result for this long. */
const DELAY_THRESHOLD_MS = HOUR_MS;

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

/** Ends the wait of the unsent payouts, of one user or of all, that are not held. */
export async function resumeUnsentPayouts(
  transaction: Database,
  now: Date,
  userId?: string,
): Promise<void> {
  for (const {id} of await markUnsentPayoutsDue(transaction, now, userId)) {
    await enqueuePayoutJob(transaction, id);
  }
}

/** Runs `modifyPayouts` under the user's row lock. `user` is null for a deleted account, which stays closed. */
export function withLockedUser<Result>(
  context: ServerContext,
  userId: string,
  modifyPayouts: (
    transaction: Database,
    user: StoredUser | null,
  ) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction().execute(async transaction => {
    const user = await lockUser(transaction, userId);
    if (!user) {
      await lockUserPayouts(transaction, userId);
    }
    const result = await modifyPayouts(transaction, user);
    if (!user) {
      await closeRewardAccount(context, transaction, userId);
    }
    return result;
  });
}

/** Takes the user's and the payout's row locks in the order that account deletion uses. */
export async function withLockedPayout<Result>(
  context: ServerContext,
  payoutId: string,
  modifyPayout: (
    transaction: Database,
    payout: PayoutRow,
    user: StoredUser | null,
  ) => Promise<Result>,
): Promise<Result> {
  const [payout] = await findPayouts(context.database, [payoutId]);
  if (!payout) {
    throw createNotFoundError('payout', payoutId);
  }
  return withLockedUser(context, payout.userId, async (transaction, user) =>
    modifyPayout(transaction, await lockPayout(transaction, payoutId), user),
  );
}

/** The debit is dated `now` even if the payout is older, so that no past day's movements change. */
export async function insertPayoutWithDebit(
  transaction: Database,
  newPayout: Omit<NewPayout, 'status'>,
  now: Date,
): Promise<PayoutRow> {
  const payout = await insertPayout(transaction, {
    ...newPayout,
    status: 'requested',
  });
  await insertEntry(transaction, {
    userId: payout.userId,
    amountCents: -payout.amountCents,
    payoutId: payout.id,
    createdAt: now,
  });
  return payout;
}

/** Stores a locked payout's transition, restores the funds of a failed one and schedules what follows. */
export async function saveTransition(
  transaction: Database,
  payout: PayoutRow,
  {status, changes, nextAttemptDelayMs}: PayoutTransition,
  now: Date,
): Promise<PayoutRow> {
  const {isHeld = false, externalId = payout.externalId} = changes;
  const updatedPayout = await updatePayout(transaction, payout.id, {
    ...changes,
    ...(status !== payout.status && {status, settledAt: now}),
    ...(status === 'failed' && externalId === null && {batchOrdinal: null}),
    isHeld,
    needsStaff:
      status === 'requested' && nextAttemptDelayMs === null && !isHeld,
    nextAttemptAt:
      nextAttemptDelayMs === null
        ? null
        : new Date(now.getTime() + nextAttemptDelayMs),
  });
  if (status === 'failed') {
    await reverseDebit(transaction, payout.id, now);
  } else if (status !== payout.status) {
    await linkFirstPayoutAccount(transaction, payout.id);
  }
  if (nextAttemptDelayMs !== null) {
    await enqueuePayoutJob(transaction, payout.id, nextAttemptDelayMs);
  }
  if (
    payout.externalId === null &&
    (externalId !== null || status !== 'requested')
  ) {
    await resumeUnsentPayouts(transaction, now, payout.userId);
  }
  return updatedPayout;
}

function isLate(payout: PayoutRow, now: Date): boolean {
  if (
    payout.status !== 'requested' ||
    payout.isUnclaimed ||
    payout.isCancelRequested
  ) {
    return false;
  }
  const ageMs =
    now.getTime() - Date.parse(payout.firstSentAt ?? payout.createdAt);
  return (
    payout.nextAttemptAt === null ||
    (ageMs > DELAY_THRESHOLD_MS &&
      Date.parse(payout.nextAttemptAt) > now.getTime())
  );
}

/** Saves a transition, and notifies the user of a new status or of the payout's first hold or delay. */
export async function applyTransition(
  transaction: Database,
  payout: PayoutRow,
  transition: PayoutTransition,
  now: Date,
): Promise<PayoutRow> {
  let updatedPayout = await saveTransition(
    transaction,
    payout,
    transition,
    now,
  );
  if (updatedPayout.delayedAt === null && isLate(updatedPayout, now)) {
    updatedPayout = await updatePayout(transaction, payout.id, {
      delayedAt: now,
    });
  }
  if (
    updatedPayout.status !== payout.status ||
    updatedPayout.delayedAt !== payout.delayedAt
  ) {
    await notifyPayoutStatus(transaction, updatedPayout, now);
  }
  return updatedPayout;
}

/** The caller holds the user lock. */
export async function holdUnsentPayouts(
  transaction: Database,
  userId: string,
  reason: PayoutHoldReason,
  now: Date,
): Promise<void> {
  for (const payout of await listUnsentPayouts(transaction, userId)) {
    await applyTransition(
      transaction,
      payout,
      getHoldTransition(payout, [reason]),
      now,
    );
  }
}
