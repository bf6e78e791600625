import type {Generated} from 'kysely';
import type {InstantColumn} from '../../database/columns';

export interface LedgerTables {
  /** A row is a credit (offer, fingerprint and `availableAt`) or a debit (payout, and `reversedAt` if it failed). */
  rewardEntries: {
    id: Generated<string>;
    sequenceNumber: Generated<number>;
    userId: string;
    amountCents: number;
    receiptId: string | null;
    offerId: string | null;
    /** An HMAC of the user's auth subject and the receipt's retailer, date and total. */
    purchaseFingerprint: string | null;
    availableAt: InstantColumn | null;
    payoutId: string | null;
    reversedAt: InstantColumn | null;
    createdAt: InstantColumn;
  };
}
