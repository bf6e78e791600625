import {DAY_MS, HOUR_MS, SECOND_MS, type Payout} from '@cartpenny/domain';
import type {PayoutItemState} from '../../integrations/payPal/payPalClient';
import type {SendOutcome} from '../../integrations/payPal/sendOutcome';
import type {PayoutChanges, PayoutRow} from './payoutRepository';

/** Far inside the 30 days for which PayPal remembers a `sender_batch_id`. */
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

/** The result of one attempt. A `requested` payout with no further attempt goes to staff. */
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

export function getSendTransition(
  {attemptCount}: AttemptedPayout,
  outcome: SendOutcome,
): PayoutTransition {
  if (outcome.kind === 'accepted') {
    return {
      status: 'requested',
      changes: {externalId: outcome.batchId, providerStatus: 'PENDING'},
      nextAttemptDelayMs: 0,
    };
  }
  const changes = {providerStatus: outcome.reason};
  // Only an unknown outcome leads to a second attempt, and refusing that one does not show that the first failed.
  if (outcome.kind === 'refused' && attemptCount === 1) {
    return {status: 'failed', changes, nextAttemptDelayMs: null};
  }
  return {
    status: 'requested',
    changes,
    nextAttemptDelayMs:
      outcome.kind === 'duplicate' ? null : calculateBackoffMs(attemptCount),
  };
}

/** `item` is null if PayPal could not be read. */
export function getPollTransition(
  {status, attemptCount}: AttemptedPayout,
  item: PayoutItemState | null,
  ageMs: number,
): PayoutTransition {
  const changes = item
    ? {providerStatus: item.status, externalItemId: item.itemId}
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
