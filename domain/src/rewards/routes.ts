import {z} from 'zod';
import type {RouteGroup} from '../api';
import {reversalSchema} from '../corrections';
import {balanceSchema, rewardEntrySchema} from './ledger';

export const rewardRoutes = {
  getBalance: {
    summary: 'Get the pending and available balance',
    method: 'GET',
    path: '/rewards',
    access: 'user',
    response: balanceSchema,
  },
  listEntries: {
    summary: 'List one page of credits and payouts, newest first',
    method: 'GET',
    path: '/rewards/entries',
    access: 'user',
    query: z.object({
      cursor: z.coerce.number<number>().int().positive().optional(),
    }),
    response: z.object({
      entries: z.array(rewardEntrySchema),
      nextCursor: z.int().nullable(),
      /** The latest reversals of the past week, whichever page has their credits. */
      recentReversals: z.array(reversalSchema).default([]),
    }),
  },
} satisfies RouteGroup;
