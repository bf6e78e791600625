import {z} from 'zod';
import {centsSchema, idSchema, instantSchema} from '../common';
import {correctionReasonSchema} from '../corrections';
import {payoutSchema} from './payout';

export const PAYOUT_PAGE_SIZE = 50;
export const MAX_PAYOUT_SEARCH_LENGTH = 254;

const holdReasonSchema = z.enum([
  'shared_destination',
  'over_amount',
  'account_suspended',
  'database_restored',
  'mailbox_debt',
  'mailbox_suspended',
]);
export type PayoutHoldReason = z.infer<typeof holdReasonSchema>;

export const staffPayoutSchema = payoutSchema.extend({
  userId: idSchema,
  userEmail: z.string().nullable(),
  /** Every reason for which the payout is or was held. */
  holdReasons: z.array(holdReasonSchema),
  /** PayPal's latest item status or error name. */
  providerStatus: z.string().nullable(),
  /** The cause that PayPal gave for that status. */
  providerReason: z.string().nullable(),
  /** The id that PayPal's support asks for. */
  providerDebugId: z.string().nullable(),
  /** Null until the payout is first sent. */
  senderItemId: z.string().nullable(),
  externalItemId: z.string().nullable(),
  externalTransactionId: z.string().nullable(),
  attemptCount: z.int(),
  /** True once automatic processing has stopped. */
  needsStaff: z.boolean(),
});
export type StaffPayout = z.infer<typeof staffPayoutSchema>;

/** True if only PayPal's own records can show whether the payout was paid. */
export function canSettlePayout({
  needsStaff,
  isHeld,
  holdReasons,
}: Pick<StaffPayout, 'needsStaff' | 'isHeld' | 'holdReasons'>): boolean {
  return needsStaff || (isHeld && holdReasons.includes('database_restored'));
}

export const destinationAccountSchema = z.object({
  userId: idSchema,
  /** Null for a deleted account. */
  userEmail: z.string().nullable(),
  payoutCount: z.int(),
  sentCents: z.int(),
});
export type DestinationAccount = z.infer<typeof destinationAccountSchema>;

export const staffPayoutDetailSchema = staffPayoutSchema.extend({
  /** The shopper's balance, from which this payout is already debited. */
  availableCents: z.int(),
  /** What the other accounts of the shopper's mailbox owe, deleted ones included. */
  mailboxDebtCents: z.int(),
  /** The other accounts that cashed out to this payout's destination. */
  relatedAccounts: z.array(destinationAccountSchema),
});
export type StaffPayoutDetail = z.infer<typeof staffPayoutDetailSchema>;

export const payoutSearchSchema = z.object({
  filter: z
    .enum(['all', 'actionable', 'unresolved', 'sent', 'failed'])
    .default('unresolved'),
  search: z.string().trim().max(MAX_PAYOUT_SEARCH_LENGTH).default(''),
  pageIndex: z.coerce.number<number>().int().min(0).max(100_000).default(0),
});
export type PayoutSearch = z.infer<typeof payoutSearchSchema>;

export const payoutSettlementSchema = z.object({
  status: z.enum(['sent', 'failed'], "Choose PayPal's result"),
  reference: z
    .string()
    .trim()
    .regex(/^[\w-]{4,64}$/, "Enter PayPal's transaction or case id"),
});
export type PayoutSettlement = z.infer<typeof payoutSettlementSchema>;

export const payoutReleaseSchema = z.object({
  /** The reasons that the admin has seen. A hold for any other reason is not released. */
  holdReasons: z.array(holdReasonSchema).max(holdReasonSchema.options.length),
});

export const payoutRefusalSchema = z.object({reason: correctionReasonSchema});

export const payoutSettingsSchema = z.object({
  /** While true, cash-outs are accepted and nothing is sent. */
  isPaused: z.boolean(),
  /** A cash-out is held if it takes the shopper's total in 24 hours above this. */
  holdAboveCents: centsSchema,
});
export type PayoutSettings = z.infer<typeof payoutSettingsSchema>;

/** A comparison of a restored database with PayPal's transaction history. */
export const payoutReconciliationSchema = z.object({
  backupAt: instantSchema,
  restoredAt: instantSchema,
  /** PayPal's payouts that name no shopper; null until the history has been read. */
  unmatchedTransactionIds: z.array(z.string()).nullable(),
});
export type PayoutReconciliation = z.infer<typeof payoutReconciliationSchema>;
