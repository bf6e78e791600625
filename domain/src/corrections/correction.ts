import {z} from 'zod';
import {hasStaffRole, type StaffRole} from '../api';
import {DAY_MS, idSchema, instantSchema} from '../common';
import {normalizeMailbox} from '../offers';

export const MAX_CORRECTION_REASON_LENGTH = 300;

/** Goodwill limits apply to the sum that one shopper receives in this period. */
export const GOODWILL_PERIOD_MS = DAY_MS;
export const MAX_SUPPORT_GOODWILL_CENTS = 1000;
export const MAX_ADMIN_GOODWILL_CENTS = 100_000;

export function getGoodwillLimitCents(
  staffRoles: readonly StaffRole[],
): number {
  return hasStaffRole(staffRoles, 'admin')
    ? MAX_ADMIN_GOODWILL_CENTS
    : MAX_SUPPORT_GOODWILL_CENTS;
}

/** An account under another spelling of a staff member's mailbox is also their own. */
export function isOwnAccount(
  staffUser: {email: string},
  shopper: {email: string},
): boolean {
  return normalizeMailbox(staffUser.email) === normalizeMailbox(shopper.email);
}

/** Text that staff write and the shopper reads. */
export const correctionReasonSchema = z
  .string()
  .trim()
  .max(
    MAX_CORRECTION_REASON_LENGTH,
    `Use at most ${MAX_CORRECTION_REASON_LENGTH} characters`,
  )
  .regex(/\w/, 'Enter a reason for the shopper');

export const goodwillRequestSchema = z.object({
  amountCents: z.int().positive('Enter an amount above $0.00'),
  reason: correctionReasonSchema,
  idempotencyKey: idSchema,
});
export type GoodwillRequest = z.infer<typeof goodwillRequestSchema>;

export const suspensionSchema = z.object({
  /** Null if the suspended account was deleted and its address registered again. */
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type Suspension = z.infer<typeof suspensionSchema>;

/** The sum of the credits that were reversed for one reason. */
export const reversalSchema = z.object({
  amountCents: z.int(),
  reason: z.string(),
  reversedAt: instantSchema,
});
export type Reversal = z.infer<typeof reversalSchema>;
