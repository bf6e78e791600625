import {formatCents} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import type {Database} from '../../database/schema';
import {createNotification} from '../notifications';
import {rescheduleClearingNotifications} from './clearingService';
import {
  insertCorrection,
  markCreditsReversed,
  type CreditSelector,
} from './correctionRepository';

/**
 * Reverses the selected credits and notifies the shopper, who sees `reason`. Returns the sum reversed, which is 0 on
 * a repeated call. Money that was already paid out leaves the available balance negative, so later credits repay it.
 * `lockedUser` must come from `lockUser` in `transaction`. The caller records the audit entry.
 */
export async function reverseCredits(
  transaction: Database,
  lockedUser: {id: string},
  selector: CreditSelector,
  reason: string,
  now: Date,
): Promise<number> {
  const userId = lockedUser.id;
  const credits = await markCreditsReversed(transaction, userId, selector, now);
  for (const credit of credits) {
    await insertCorrection(transaction, {
      userId,
      kind: 'reversal',
      entryId: credit.id,
      reason,
      createdAt: now,
    });
  }
  const reversedCents = sumBy(credits, ({amountCents}) => amountCents);
  if (reversedCents > 0) {
    await rescheduleClearingNotifications(transaction, userId, now);
    await createNotification(transaction, {
      userId,
      title: `${formatCents(reversedCents)} of cash back was reversed`,
      body: reason,
      url: 'cartpenny://rewards',
      deliverAt: now,
    });
  }
  return reversedCents;
}
