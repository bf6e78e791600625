import {z} from 'zod';
import type {RouteGroup} from '../api';
import {centsSchema, emptyResponseSchema, idSchema} from '../common';
import {suspensionSchema} from '../corrections';
import {
  payoutAccountInputSchema,
  payoutAccountSchema,
  payoutSchema,
} from './payout';
import {
  payoutReconciliationSchema,
  payoutRefusalSchema,
  payoutReleaseSchema,
  payoutSearchSchema,
  payoutSettingsSchema,
  payoutSettlementSchema,
  staffPayoutDetailSchema,
  staffPayoutSchema,
} from './staffPayout';

const payoutParamsSchema = z.object({payoutId: idSchema});

export const payoutRoutes = {
  requestPayout: {
    summary: 'Cash out; repeating an idempotency key returns its payout',
    method: 'POST',
    path: '/payouts',
    access: 'user',
    body: payoutAccountInputSchema.extend({
      amountCents: centsSchema,
      idempotencyKey: idSchema,
    }),
    response: payoutSchema,
  },
  getAccount: {
    summary: 'Get the linked payout account, and any suspension',
    method: 'GET',
    path: '/payouts/account',
    access: 'user',
    response: z.object({
      account: payoutAccountSchema.nullable(),
      suspension: suspensionSchema.optional(),
    }),
  },
  linkAccount: {
    summary: 'Link a payout account',
    method: 'PUT',
    path: '/payouts/account',
    access: 'user',
    body: payoutAccountInputSchema,
    response: payoutAccountSchema,
  },
  unlinkAccount: {
    summary: 'Remove the linked payout account',
    method: 'DELETE',
    path: '/payouts/account',
    access: 'user',
    response: emptyResponseSchema,
  },
  getPayout: {
    summary: 'Get a payout',
    method: 'GET',
    path: '/payouts/:payoutId',
    access: 'owner',
    params: payoutParamsSchema,
    response: payoutSchema,
  },
  cancelPayout: {
    summary: 'Ask PayPal to return an unclaimed payout',
    method: 'POST',
    path: '/payouts/:payoutId/cancellation',
    access: 'owner',
    params: payoutParamsSchema,
    response: payoutSchema,
  },
  searchPayouts: {
    summary: 'Search payouts, those that need an admin first',
    method: 'GET',
    path: '/staff/payouts',
    access: 'admin',
    query: payoutSearchSchema,
    response: z.object({
      payouts: z.array(staffPayoutSchema),
      hasNextPage: z.boolean(),
      /** Counts every payout that needs an admin, whatever the search. */
      actionableCount: z.int(),
    }),
  },
  getStaffPayout: {
    summary: 'Get a payout with the other accounts that used its destination',
    method: 'GET',
    path: '/staff/payouts/:payoutId',
    access: 'admin',
    params: payoutParamsSchema,
    response: staffPayoutDetailSchema,
  },
  releasePayout: {
    summary: 'Send a held payout',
    method: 'POST',
    path: '/staff/payouts/:payoutId/release',
    access: 'admin',
    params: payoutParamsSchema,
    body: payoutReleaseSchema,
    response: emptyResponseSchema,
  },
  refusePayout: {
    summary: 'Fail a held payout and restore its funds',
    method: 'POST',
    path: '/staff/payouts/:payoutId/refusal',
    access: 'admin',
    params: payoutParamsSchema,
    body: payoutRefusalSchema,
    response: emptyResponseSchema,
  },
  settlePayout: {
    summary: "Record PayPal's result for a payout that needs staff",
    method: 'POST',
    path: '/staff/payouts/:payoutId/settlement',
    access: 'admin',
    params: payoutParamsSchema,
    body: payoutSettlementSchema,
    response: emptyResponseSchema,
  },
  getSettings: {
    summary: 'Get the pause switch, the hold amount and open reconciliations',
    method: 'GET',
    path: '/staff/payout-settings',
    access: 'admin',
    response: payoutSettingsSchema.extend({
      reconciliations: z.array(payoutReconciliationSchema),
    }),
  },
  updateSettings: {
    summary: 'Pause or resume all payouts, or change the hold amount',
    method: 'PATCH',
    path: '/staff/payout-settings',
    access: 'admin',
    body: payoutSettingsSchema.partial(),
    response: payoutSettingsSchema,
  },
  completeReconciliations: {
    summary: 'Confirm that the restored database has every payout of PayPal',
    method: 'POST',
    path: '/staff/payout-reconciliations/completion',
    access: 'admin',
    response: emptyResponseSchema,
  },
} satisfies RouteGroup;
