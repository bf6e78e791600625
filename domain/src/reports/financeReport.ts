import {z} from 'zod';
import {
  dateRangeQuerySchema,
  reportIntervalSchema,
  reportRangeSchema,
} from './dateRange';

export const financeQuerySchema = dateRangeQuerySchema.extend({
  interval: reportIntervalSchema.default('day'),
});
export type FinanceQuery = z.infer<typeof financeQuerySchema>;

/** The kinds of ledger movement that change the total liability, in the order of a report's columns. */
export const MOVEMENT_LABELS = {
  credit: 'Credits',
  goodwill: 'Goodwill',
  reversal: 'Reversals',
  payout: 'Payouts',
  payout_return: 'Returned payouts',
  forfeiture: 'Forfeited',
} as const;
export type MovementKind = keyof typeof MOVEMENT_LABELS;
export const MOVEMENT_KINDS = Object.keys(MOVEMENT_LABELS) as MovementKind[];

/** The sum of all shoppers' balances. `availableCents` is net of their debts. */
const liabilitySchema = z.object({
  pendingCents: z.int(),
  availableCents: z.int(),
});
export type Liability = z.infer<typeof liabilitySchema>;

export function sumLiability({
  pendingCents,
  availableCents,
}: Liability): number {
  return pendingCents + availableCents;
}

/** `opening` plus `centsByKind`, whose values are signed, equals `closing`. */
const financePeriodSchema = z.object({
  /** A day, a month, or `total`. */
  id: z.string(),
  opening: liabilitySchema,
  centsByKind: z.record(z.enum(MOVEMENT_KINDS), z.int()),
  closing: liabilitySchema,
});
export type FinancePeriod = z.infer<typeof financePeriodSchema>;

export const financeReportSchema = reportRangeSchema.extend({
  /** Oldest first, up to the current period, which closes now. */
  periods: z.array(financePeriodSchema),
  total: financePeriodSchema,
  /** Cash-outs that have left the balances and are neither paid nor returned, now. */
  unsettledPayoutCents: z.int(),
});
export type FinanceReport = z.infer<typeof financeReportSchema>;
