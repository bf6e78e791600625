import type {
  Payout,
  PayoutAccount,
  PayoutHoldReason,
  PayoutMethod,
  PayoutSettings,
} from '@cartpenny/domain';
import type {Generated} from 'kysely';
import type {InstantColumn} from '../../database/columns';

export interface PayoutTables {
  payouts: {
    id: Generated<string>;
    userId: string;
    idempotencyKey: string;
    method: PayoutMethod;
    destination: string | null;
    /** An HMAC of the destination's mailbox or phone number. It outlives the account. */
    destinationFingerprint: string | null;
    amountCents: number;
    status: Payout['status'];
    isHeld: Generated<boolean>;
    holdReasons: Generated<PayoutHoldReason[]>;
    /** When the user was told that the payout is held or late. */
    delayedAt: InstantColumn | null;
    failureMessage: string | null;
    senderItemId: string | null;
    /** Null unless PayPal has the batch or may have it, so that a user's ordinals at PayPal have no gap. */
    batchOrdinal: number | null;
    /** Null while PayPal cannot have the payout. */
    firstSentAt: InstantColumn | null;
    /** True if a restore lost the payout or its result. */
    isRecovered: Generated<boolean>;
    externalId: string | null;
    externalItemId: string | null;
    externalTransactionId: string | null;
    providerStatus: string | null;
    providerReason: string | null;
    providerDebugId: string | null;
    /** Incremented before each exchange with PayPal. It also fences a stalled worker's late write. */
    attemptCount: Generated<number>;
    isCancelRequested: Generated<boolean>;
    needsStaff: Generated<boolean>;
    /** The lease expiry during an attempt; null during a hold and once automatic processing has ended. */
    nextAttemptAt: InstantColumn | null;
    createdAt: InstantColumn;
    settledAt: InstantColumn | null;
  };
  payoutAccounts: PayoutAccount & {userId: string};
  /** What a mailbox's deleted accounts owed. The ledger has written it off. */
  deletedAccountDebts: {mailboxSubject: string; amountCents: number};
  /** Has exactly one row. */
  payoutSettings: PayoutSettings;
  payoutReconciliations: {
    id: Generated<string>;
    /** No later than the backup. */
    backupAt: InstantColumn;
    restoredAt: InstantColumn;
    unmatchedTransactionIds: string[] | null;
    completedAt: InstantColumn | null;
  };
}
