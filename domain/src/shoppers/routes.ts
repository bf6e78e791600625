import {z} from 'zod';
import type {RouteGroup} from '../api';
import {emptyResponseSchema, idSchema} from '../common';
import {
  noteFormSchema,
  shopperRecordQuerySchema,
  shopperRecordSchema,
  shopperResultsSchema,
  shopperSearchSchema,
} from './shopperRecord';

const shopperParamsSchema = z.object({shopperId: idSchema});

export const shopperRoutes = {
  searchShoppers: {
    summary: 'Find shoppers by e-mail, name, payout destination or any id',
    method: 'GET',
    path: '/staff/shoppers',
    access: 'staff',
    query: shopperSearchSchema,
    response: shopperResultsSchema,
  },
  getRecord: {
    summary: "Get a shopper's record, and log that it was opened",
    method: 'GET',
    path: '/staff/shoppers/:shopperId',
    access: 'staff',
    params: shopperParamsSchema,
    query: shopperRecordQuerySchema,
    response: shopperRecordSchema,
  },
  addNote: {
    summary: 'Add a staff note, once per id',
    method: 'POST',
    path: '/staff/shoppers/:shopperId/notes',
    access: 'staff',
    params: shopperParamsSchema,
    body: noteFormSchema.extend({id: idSchema}),
    response: emptyResponseSchema,
  },
} satisfies RouteGroup;
