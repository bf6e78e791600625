import {
  ApiError,
  createNotFoundError,
  findPayoutAmountRefusal,
  MAX_PAYOUT_CENTS,
  MIN_PAYOUT_CENTS,
  type Payout,
  type PayoutAccount,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {assertCashBackRegion, lockUser} from '../auth';
import {getBalance, insertEntry} from '../ledger';
import {
  findPayoutByKey,
  findPayouts,
  insertPayout,
  savePayoutAccount,
  updatePayout,
  type NewPayout,
} from './payoutRepository';
import {enqueuePayoutJob} from './processingService';
import {withLockedPayout} from './settlementService';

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

export async function insertPayoutWithDebit(
  transaction: Database,
  newPayout: Omit<NewPayout, 'status'>,
): Promise<Payout> {
  const payout = await insertPayout(transaction, {
    ...newPayout,
    status: 'requested',
  });
  await insertEntry(transaction, {
    userId: payout.userId,
    amountCents: -payout.amountCents,
    payoutId: payout.id,
    createdAt: payout.createdAt,
  });
  return payout;
}

/** Commits the payout, its debit and its job together. The user lock keeps concurrent requests within the balance. */
export function requestPayout(
  {database, clock}: ServerContext,
  userId: string,
  request: PayoutRequest,
): Promise<Payout> {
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
    const payout = await insertPayoutWithDebit(transaction, {
      ...request,
      userId,
      nextAttemptAt: now,
      createdAt: now,
    });
    await savePayoutAccount(transaction, userId, request);
    await enqueuePayoutJob(transaction, payout.id);
    return payout;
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
  return withLockedPayout(
    context.database,
    payoutId,
    async (transaction, payout) => {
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
    },
  );
}
