import type {Generated} from 'kysely';
import type {InstantColumn} from '../../database/columns';

export interface LedgerTables {
  /**
   * A row is an offer credit (offer, fingerprint and `availableAt`), a goodwill credit (only `availableAt`) or a
   * debit (payout). Amounts and times never change, except that `reversedAt` and `forfeitedAt` are each set once.
   */
  rewardEntries: {
    id: Generated<string>;
    sequenceNumber: Generated<number>;
    userId: string;
    amountCents: number;
    receiptId: string | null;
    offerId: string | null;
    /** A trigger copies these three from an offer credit's activation and receipt, for brand reports. */
    offerVersion: number | null;
    retailerId: string | null;
    retailerName: string | null;
    /** An HMAC of the user's auth subject and the receipt's retailer, date and total. */
    purchaseFingerprint: string | null;
    availableAt: InstantColumn | null;
    payoutId: string | null;
    /** When staff reversed the credit, or the debit's payout failed. */
    reversedAt: InstantColumn | null;
    /** When the account was deleted, for an entry that was not reversed by then. */
    forfeitedAt: InstantColumn | null;
    createdAt: InstantColumn;
  };
  /** A view of each change of the liability. A pending credit's `clearing` row is in the future. */
  ledgerMovements: {
    occurredAt: InstantColumn;
    kind:
      | 'credit'
      | 'goodwill'
      | 'clearing'
      | 'reversal'
      | 'payout'
      | 'payout_return'
      | 'forfeiture';
    entryId: string;
    userId: string;
    offerId: string | null;
    pendingCents: number;
    availableCents: number;
  };
  /** The reasons that a shopper sees. Unlike entries, they are deleted with the account. */
  corrections: {
    /** The request's idempotency key, except for a reversal. */
    id: Generated<string>;
    userId: string;
    kind: 'reversal' | 'goodwill' | 'suspension' | 'restoration';
    entryId: string | null;
    reason: string | null;
    createdAt: InstantColumn;
  };
}
