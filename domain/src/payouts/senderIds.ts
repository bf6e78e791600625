const PAYOUT_ID_PREFIX_LENGTH = 8;
const SENDER_ITEM_ID_PATTERN =
  /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})_(\d{1,9})_([\da-f]{8})$/;

/** What a `sender_item_id` says about its payout. It fits PayPal's 63 characters. */
export interface SenderItemReference {
  userId: string;
  /** Counts the user's batches at PayPal, from 1. */
  batchOrdinal: number;
  payoutIdPrefix: string;
}

export function formatSenderItemId(
  {id, userId}: {id: string; userId: string},
  batchOrdinal: number,
): string {
  return `${userId}_${batchOrdinal}_${id.slice(0, PAYOUT_ID_PREFIX_LENGTH)}`;
}

/** Returns null for the plain payout ids that versions before 2.0.0 sent. */
export function parseSenderItemId(
  senderItemId: string,
): SenderItemReference | null {
  const [, userId, batchOrdinal, payoutIdPrefix] =
    SENDER_ITEM_ID_PATTERN.exec(senderItemId) ?? [];
  return userId && payoutIdPrefix
    ? {userId, batchOrdinal: Number(batchOrdinal), payoutIdPrefix}
    : null;
}

/**
 * The batch id names only the user and the ordinal. A database that has lost a payout therefore repeats its id,
 * and PayPal answers with the lost batch instead of paying.
 */
export function getSenderBatchId(senderItemId: string): string {
  return senderItemId.replace(SENDER_ITEM_ID_PATTERN, '$1_$2');
}
