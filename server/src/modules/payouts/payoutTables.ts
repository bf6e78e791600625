import type {Payout, PayoutAccount, PayoutMethod} from '@cartpenny/domain';
import type {Generated} from 'kysely';
import type {InstantColumn} from '../../database/columns';

export interface PayoutTables {
  payouts: {
    id: Generated<string>;
    userId: string;
    idempotencyKey: string;
    method: PayoutMethod;
    destination: string | null;
    amountCents: number;
    status: Payout['status'];
    externalId: string | null;
    externalItemId: string | null;
    providerStatus: string | null;
    /** Incremented before each exchange with PayPal. It also fences a stalled worker's late write. */
    attemptCount: Generated<number>;
    isCancelRequested: Generated<boolean>;
    needsStaff: Generated<boolean>;
    /** The lease expiry during an attempt; null once automatic processing has ended. */
    nextAttemptAt: InstantColumn | null;
    createdAt: InstantColumn;
    settledAt: InstantColumn | null;
  };
  payoutAccounts: PayoutAccount & {userId: string};
}
