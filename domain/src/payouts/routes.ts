import {z} from 'zod';
import type {RouteGroup} from '../api';
import {centsSchema, emptyResponseSchema, idSchema} from '../common';
import {
  payoutAccountInputSchema,
  payoutAccountSchema,
  payoutSchema,
  payoutSettlementSchema,
  staffPayoutSchema,
} from './payout';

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
    summary: 'Get the linked payout account',
    method: 'GET',
    path: '/payouts/account',
    access: 'user',
    response: z.object({account: payoutAccountSchema.nullable()}),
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
  listUnresolvedPayouts: {
    summary: 'List payouts with no final result, those that need staff first',
    method: 'GET',
    path: '/staff/payouts',
    access: 'admin',
    response: z.object({payouts: z.array(staffPayoutSchema)}),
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
} satisfies RouteGroup;
