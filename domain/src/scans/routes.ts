import {z} from 'zod';
import {
  createOperationBatchSchema,
  operationResultSchema,
  type RouteGroup,
} from '../api';
import {idSchema} from '../common';
import {productSchema} from '../products';
import {scanOperationSchema, syncedScanSchema} from './scan';

export const scanRoutes = {
  listChanges: {
    summary:
      "List one page of the changes to the user's scans after a revision",
    method: 'GET',
    path: '/scans',
    access: 'user',
    query: z.object({since: z.coerce.number<number>().int().min(0).default(0)}),
    response: z.object({
      scans: z.array(syncedScanSchema),
      /** The cached products that `scans` name. */
      products: z.array(productSchema),
      deletedIds: z.array(idSchema),
      /** Every scan whose `createdRevision` is at most this value is deleted. */
      clearedRevision: z.int(),
      /** The `since` of the next request. */
      revision: z.int(),
      hasMore: z.boolean(),
    }),
  },
  applyOperations: {
    summary: "Apply edits to the user's scans; a repeated edit changes nothing",
    method: 'POST',
    path: '/scans',
    access: 'user',
    body: createOperationBatchSchema(scanOperationSchema),
    response: z.object({results: z.array(operationResultSchema)}),
  },
} satisfies RouteGroup;
