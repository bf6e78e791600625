import {formatCents} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import {
  createNotification,
  deleteScheduledNotifications,
} from '../notifications';
import {listPendingApprovals} from './ledgerRepository';

/** Identifies the stored notifications, so a change needs a migration. */
const CLEARING_TITLE = 'Cash back available';

export function scheduleClearingNotification(
  transaction: Database,
  userId: string,
  amountCents: number,
  availableAt: Date,
): Promise<void> {
  return createNotification(transaction, {
    userId,
    title: CLEARING_TITLE,
    body: `${formatCents(amountCents)} is now in your available balance.`,
    url: 'cartpenny://rewards',
    deliverAt: availableAt,
  });
}

/** Replaces the user's scheduled notifications with those of the credits that are still pending. The caller holds the user lock. */
export async function rescheduleClearingNotifications(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await deleteScheduledNotifications(
    transaction,
    {userId, title: CLEARING_TITLE},
    now,
  );
  const approvals = await listPendingApprovals(transaction, userId, now);
  for (const {amountCents, availableAt} of approvals) {
    await scheduleClearingNotification(
      transaction,
      userId,
      amountCents,
      new Date(availableAt),
    );
  }
}
