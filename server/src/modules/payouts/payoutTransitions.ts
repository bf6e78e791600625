import {
  DAY_MS,
  HOUR_MS,
  SECOND_MS,
  type Payout,
  type PayoutHoldReason,
} from '@cartpenny/domain';
import {union} from 'es-toolkit';
import type {PayoutItemState} from '../../integrations/payPal/payPalClient';
import {
  getErrorDetails,
  type SendOutcome,
} from '../../integrations/payPal/sendOutcome';
import type {PayoutChanges, PayoutRow} from './payoutRepository';

/** How long PayPal remembers a `sender_batch_id`. */
export const BATCH_ID_RETENTION_MS = 30 * DAY_MS;
export const RESEND_PERIOD_MS = 3 * DAY_MS;
/** PayPal returns an unclaimed item after 30 days. */
const POLL_PERIOD_MS = 40 * DAY_MS;
const MAX_BACKOFF_MS = HOUR_MS;
/** A receiver can send a paid item back, so a sent payout is checked weekly for the poll period. */
const REFUND_CHECK_INTERVAL_MS = 7 * DAY_MS;

/** Statuses in which the money is with the sender. */
const UNPAID_STATUSES = [
  'FAILED',
  'RETURNED',
  'REFUNDED',
  'REVERSED',
  'DENIED',
  'CANCELED',
];

/** A change of state. A `requested` payout that has no further attempt and is not held goes to staff. */
export interface PayoutTransition {
  status: Payout['status'];
  changes: PayoutChanges;
  nextAttemptDelayMs: number | null;
}

type AttemptedPayout = Pick<PayoutRow, 'status' | 'attemptCount'>;

function calculateBackoffMs(attemptCount: number): number {
  return Math.min(
    MAX_BACKOFF_MS,
    SECOND_MS * 2 ** Math.min(attemptCount - 1, 30),
  );
}

export function getFinalTransition(
  status: 'sent' | 'failed',
  changes: PayoutChanges = {},
): PayoutTransition {
  return {status, changes, nextAttemptDelayMs: null};
}

export function getWaitingTransition(
  nextAttemptDelayMs: number | null,
  changes: PayoutChanges = {},
): PayoutTransition {
  return {status: 'requested', changes, nextAttemptDelayMs};
}

export function getHoldTransition(
  {holdReasons}: Pick<PayoutRow, 'holdReasons'>,
  addedReasons: PayoutHoldReason[],
): PayoutTransition {
  return getWaitingTransition(null, {
    isHeld: true,
    holdReasons: union(holdReasons, addedReasons),
  });
}

export function getSendTransition(
  {attemptCount}: AttemptedPayout,
  outcome: SendOutcome,
  isFirstSend: boolean,
): PayoutTransition {
  if (outcome.kind === 'accepted') {
    return getWaitingTransition(0, {
      ...getErrorDetails(null),
      externalId: outcome.batchId,
      providerStatus: 'PENDING',
    });
  }
  const changes = {
    ...(outcome.details ?? getErrorDetails(null)),
    providerStatus: outcome.reason,
  };
  // Only an unknown outcome leads to a second send, and refusing that one does not show that the first failed.
  if (outcome.kind === 'refused' && isFirstSend) {
    return getFinalTransition('failed', changes);
  }
  return getWaitingTransition(
    outcome.kind === 'duplicate' ? null : calculateBackoffMs(attemptCount),
    changes,
  );
}

/** `item` is null if PayPal could not be read. */
export function getPollTransition(
  {status, attemptCount}: AttemptedPayout,
  item: PayoutItemState | null,
  ageMs: number,
): PayoutTransition {
  const changes = item
    ? {
        ...item.details,
        providerStatus: item.status,
        externalItemId: item.itemId,
        externalTransactionId: item.transactionId,
      }
    : {};
  if (item && UNPAID_STATUSES.includes(item.status)) {
    return {status: 'failed', changes, nextAttemptDelayMs: null};
  }
  const isSent = status === 'sent' || item?.status === 'SUCCESS';
  const delayMs = isSent
    ? REFUND_CHECK_INTERVAL_MS
    : calculateBackoffMs(attemptCount);
  return {
    status: isSent ? 'sent' : 'requested',
    changes,
    nextAttemptDelayMs:
      ageMs > POLL_PERIOD_MS || item?.status === 'BLOCKED' ? null : delayMs,
  };
}
