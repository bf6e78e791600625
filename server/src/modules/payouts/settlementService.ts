import {
  ApiError,
  createNotFoundError,
  formatCents,
  PAYOUT_METHOD_LABELS,
  type PayoutSettlement,
  type User,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {recordAuditEntry} from '../audit';
import {lockUser} from '../auth';
import {createNotification} from '../notifications';
import {reverseDebit} from '../ledger';
import {
  erasePayoutDestinations,
  findPayouts,
  lockPayout,
  updatePayout,
  type PayoutRow,
} from './payoutRepository';

/** Runs `modifyPayout` under the user's and the payout's row locks, taken in the order that account deletion uses. */
export function withLockedPayout<Result>(
  database: Database,
  payoutId: string,
  modifyPayout: (transaction: Database, payout: PayoutRow) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const [payout] = await findPayouts(transaction, [payoutId]);
    if (!payout) {
      throw createNotFoundError('payout', payoutId);
    }
    const user = await lockUser(transaction, payout.userId);
    const result = await modifyPayout(
      transaction,
      await lockPayout(transaction, payoutId),
    );
    if (!user) {
      await erasePayoutDestinations(transaction, payout.userId);
    }
    return result;
  });
}

/** Records a locked payout's final status, restores the funds of a failed one and notifies the user. */
export async function settlePayout(
  transaction: Database,
  payout: PayoutRow,
  status: PayoutSettlement['status'],
  now: Date,
): Promise<void> {
  await updatePayout(transaction, payout.id, {
    status,
    settledAt: now,
    needsStaff: false,
  });
  if (status === 'failed') {
    await reverseDebit(transaction, payout.id, now);
  }
  const amount = formatCents(payout.amountCents);
  await createNotification(transaction, {
    userId: payout.userId,
    ...(status === 'sent'
      ? {
          title: 'Cash out sent',
          body: `${amount} is in your ${PAYOUT_METHOD_LABELS[payout.method]} account.`,
        }
      : {
          title: payout.isCancelRequested
            ? 'Cash out canceled'
            : 'Cash out failed',
          body: `${amount} is back in your available balance.`,
        }),
    url: `cartpenny://payouts/${payout.id}`,
    deliverAt: now,
  });
}

export function settlePayoutAsStaff(
  {database, clock}: ServerContext,
  admin: User,
  payoutId: string,
  settlement: PayoutSettlement,
): Promise<void> {
  return withLockedPayout(database, payoutId, async (transaction, payout) => {
    if (payout.userId === admin.id) {
      throw new ApiError(
        403,
        'own_payout',
        `payout ${payoutId} belongs to the caller; another admin must settle it`,
      );
    }
    if (!payout.needsStaff) {
      throw new ApiError(
        409,
        'payout_not_settleable',
        `payout ${payoutId} is already settled or still processed automatically`,
      );
    }
    const now = clock.now();
    await settlePayout(transaction, payout, settlement.status, now);
    await recordAuditEntry(transaction, {
      staffUserId: admin.id,
      action: 'payout.settle',
      subjectId: payoutId,
      details: settlement,
      createdAt: now,
    });
  });
}
