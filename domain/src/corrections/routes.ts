import {z} from 'zod';
import type {RouteGroup} from '../api';
import {idSchema} from '../common';
import {balanceSchema} from '../rewards';
import {
  correctionReasonSchema,
  goodwillRequestSchema,
  suspensionSchema,
} from './correction';

const shopperParamsSchema = z.object({shopperId: idSchema});
const suspensionResponseSchema = z.object({
  suspension: suspensionSchema.nullable(),
});

export const correctionRoutes = {
  reverseCredit: {
    summary: 'Reverse a credit, once; returns the balance',
    method: 'POST',
    path: '/staff/reward-entries/:entryId/reversal',
    access: 'support',
    params: z.object({entryId: idSchema}),
    body: z.object({reason: correctionReasonSchema}),
    response: balanceSchema,
  },
  grantGoodwill: {
    summary: 'Give a goodwill credit, once per key; returns the balance',
    method: 'POST',
    path: '/staff/shoppers/:shopperId/goodwill-credits',
    access: 'support',
    params: shopperParamsSchema,
    body: goodwillRequestSchema,
    response: balanceSchema,
  },
  suspendShopper: {
    summary: 'Suspend earning and cash-out, once per key',
    method: 'POST',
    path: '/staff/shoppers/:shopperId/suspension',
    access: 'admin',
    params: shopperParamsSchema,
    body: z.object({reason: correctionReasonSchema, idempotencyKey: idSchema}),
    response: suspensionResponseSchema,
  },
  restoreShopper: {
    summary: 'End a suspension, once per key',
    method: 'POST',
    path: '/staff/shoppers/:shopperId/restoration',
    access: 'admin',
    params: shopperParamsSchema,
    body: z.object({idempotencyKey: idSchema}),
    response: suspensionResponseSchema,
  },
} satisfies RouteGroup;
