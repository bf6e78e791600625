import {z} from 'zod';
import {
  createOperationBatchSchema,
  operationResultSchema,
  type RouteGroup,
} from '../api';
import {instantSchema} from '../common';
import {preferenceEditSchema, preferenceOperationSchema} from './preference';

export const preferenceRoutes = {
  listChanges: {
    summary:
      "List one page of the latest edits to the user's preferences after a revision",
    method: 'GET',
    path: '/preferences',
    access: 'user',
    query: z.object({since: z.coerce.number<number>().int().min(0).default(0)}),
    response: z.object({
      edits: z.array(preferenceEditSchema),
      /** The `since` of the next request. */
      revision: z.int(),
      hasMore: z.boolean(),
      /** True if `since` predates a restore of the database, which can have lost edits. */
      isRestored: z.boolean(),
      serverTime: instantSchema,
    }),
  },
  applyOperations: {
    summary: 'Set or remove preferences; the latest edit of each key wins',
    method: 'POST',
    path: '/preferences',
    access: 'user',
    body: createOperationBatchSchema(preferenceOperationSchema),
    response: z.object({results: z.array(operationResultSchema)}),
  },
} satisfies RouteGroup;
