import {CLAIM_REFUSAL_MESSAGES} from './claimRules';
import {countSubmissionDaysLeft, RECEIPT_WINDOW_DAYS} from './dateRules';
import type {Receipt} from './receipt';

/** Why a whole receipt earns nothing, in the words that the shopper sees. */
export const RECEIPT_REFUSAL_MESSAGES = {
  duplicate_receipt: 'This receipt was already submitted',
  purchase_date_too_old: `This receipt was sent more than ${RECEIPT_WINDOW_DAYS} days after the purchase`,
  purchase_date_in_future: 'This receipt is dated after the day it was sent',
  not_a_purchase: "This is a return, or a sale that wasn't completed",
} as const;
export type ReceiptRefusal = keyof typeof RECEIPT_REFUSAL_MESSAGES;

/** The reasons that no other photo can change. */
const FINAL_REJECT_REASONS: (string | null)[] = [
  RECEIPT_REFUSAL_MESSAGES.duplicate_receipt,
  RECEIPT_REFUSAL_MESSAGES.purchase_date_too_old,
  RECEIPT_REFUSAL_MESSAGES.not_a_purchase,
  CLAIM_REFUSAL_MESSAGES.activated_after_purchase,
  CLAIM_REFUSAL_MESSAGES.limit_reached,
  CLAIM_REFUSAL_MESSAGES.already_credited,
];

export function canRetakeReceipt(
  {status, rejectReason, otherReceiptId, purchaseDate}: Receipt,
  now: Date,
  timeZone: string,
): boolean {
  return (
    status === 'rejected' &&
    !otherReceiptId &&
    !FINAL_REJECT_REASONS.includes(rejectReason) &&
    countSubmissionDaysLeft(purchaseDate, now, timeZone) >= 0
  );
}
