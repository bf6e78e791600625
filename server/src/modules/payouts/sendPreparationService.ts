import {formatSenderItemId, MINUTE_MS} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import {getBalance} from '../ledger';
import {
  findNextBatchOrdinal,
  type PayoutChanges,
  type PayoutRow,
} from './payoutRepository';
import {
  BATCH_ID_RETENTION_MS,
  getFinalTransition,
  getHoldTransition,
  getWaitingTransition,
  RESEND_PERIOD_MS,
  type PayoutTransition,
} from './payoutTransitions';
import {mayHaveLostPayout} from './reconciliationRepository';
import {getPayoutSettings} from './settingsRepository';

/** A fallback: resuming payouts, or the result of the user's earlier payout, ends the wait at once. */
const RECHECK_DELAY_MS = 10 * MINUTE_MS;

/** Returns the changes to commit before a locked payout is sent, or the transition to apply instead of sending. */
export async function prepareSend(
  transaction: Database,
  payout: PayoutRow,
  now: Date,
): Promise<{changes: PayoutChanges} | {transition: PayoutTransition}> {
  const {userId} = payout;
  if ((await getPayoutSettings(transaction)).isPaused) {
    return {
      transition: getWaitingTransition(RECHECK_DELAY_MS, {
        delayedAt: payout.delayedAt ?? now,
      }),
    };
  }
  if (payout.firstSentAt !== null) {
    return {changes: {}};
  }
  const batchOrdinal = await findNextBatchOrdinal(transaction, userId);
  if (batchOrdinal === null) {
    return {transition: getWaitingTransition(RECHECK_DELAY_MS)};
  }
  // A reversal or a recovered payout can have taken the funds since the request.
  if ((await getBalance(transaction, userId, now)).availableCents < 0) {
    return {
      transition: getFinalTransition('failed', {
        failureMessage:
          'Your balance no longer covers it. Activity shows what changed.',
      }),
    };
  }
  const retentionStart = new Date(
    now.getTime() - BATCH_ID_RETENTION_MS + RESEND_PERIOD_MS,
  );
  if (
    !payout.holdReasons.includes('database_restored') &&
    (await mayHaveLostPayout(transaction, userId, retentionStart))
  ) {
    return {transition: getHoldTransition(payout, ['database_restored'])};
  }
  return {
    changes: {
      firstSentAt: now,
      ...(payout.senderItemId === null && {
        batchOrdinal,
        senderItemId: formatSenderItemId(payout, batchOrdinal),
      }),
    },
  };
}
