import {z} from 'zod';
import {centsSchema, idSchema, instantSchema} from '../common';
import {payoutDestinationSchema} from './destination';

export const MIN_PAYOUT_CENTS = 500;
/** PayPal's limit for one payout item. */
export const MAX_PAYOUT_CENTS = 2_000_000;

const payoutMethodSchema = z.enum(['paypal', 'venmo']);
export type PayoutMethod = z.infer<typeof payoutMethodSchema>;

export const PAYOUT_METHOD_LABELS: Record<PayoutMethod, string> = {
  paypal: 'PayPal',
  venmo: 'Venmo',
};

export const payoutAccountSchema = z.object({
  method: payoutMethodSchema,
  destination: z.string(),
});
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;

export const payoutAccountInputSchema = payoutAccountSchema.extend({
  destination: payoutDestinationSchema,
});

export const payoutSchema = z.object({
  id: idSchema,
  method: payoutMethodSchema,
  /** Null once the account is deleted and the payout is final, or if the payout was recreated after a restore. */
  destination: z.string().nullable(),
  amountCents: centsSchema,
  status: z.enum(['requested', 'sent', 'failed']),
  /** True while the money waits for a receiver that has no account. The user can then cancel. */
  isUnclaimed: z.boolean(),
  isCancelRequested: z.boolean(),
  /** True while the payout waits for an admin's release. */
  isHeld: z.boolean().default(false),
  /** True while the payout is held, paused, overdue or with staff. */
  isDelayed: z.boolean().default(false),
  /** Why Cartpenny, and not PayPal, declined to send it, in the shopper's words. */
  failureMessage: z.string().nullable().default(null),
  /** Lets a client recognize the payout of a request whose response it lost. */
  idempotencyKey: z.string().optional(),
  /** PayPal's batch id. */
  externalId: z.string().nullable(),
  createdAt: instantSchema,
  settledAt: instantSchema.nullable(),
});
export type Payout = z.infer<typeof payoutSchema>;

type PayoutAmountRefusal =
  'below_minimum' | 'above_maximum' | 'insufficient_balance';

export function findPayoutAmountRefusal(
  amountCents: number,
  availableCents: number,
): PayoutAmountRefusal | null {
  if (amountCents < MIN_PAYOUT_CENTS) {
    return 'below_minimum';
  }
  if (amountCents > availableCents) {
    return 'insufficient_balance';
  }
  return amountCents > MAX_PAYOUT_CENTS ? 'above_maximum' : null;
}
