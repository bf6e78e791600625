import {z} from 'zod';
import type {RouteGroup} from '../api';
import {emptyResponseSchema, idSchema} from '../common';
import {calendarMonthSchema, receiptSchema} from '../receipts';
import {CSV_DOWNLOAD} from '../reports/dateRange';
import {monthDetailsSchema} from './monthDetails';
import {priceHistoryQuerySchema, priceHistorySchema} from './priceHistory';
import {receiptEditSchema} from './receiptEdit';
import {
  receiptSearchPageSchema,
  receiptSearchQuerySchema,
} from './receiptSearch';

const receiptParamsSchema = z.object({receiptId: idSchema});

/** Part of the `receipts` group. */
export const receiptHistoryRoutes = {
  searchReceipts: {
    summary:
      "Find the user's receipts by store, product, amount, status and month",
    method: 'GET',
    path: '/receipts/search',
    access: 'user',
    query: receiptSearchQuerySchema,
    response: receiptSearchPageSchema,
  },
  correctReceipt: {
    summary: 'Correct the values of a receipt that earned nothing',
    method: 'PUT',
    path: '/receipts/:receiptId/purchase',
    access: 'owner',
    params: receiptParamsSchema,
    body: receiptEditSchema,
    response: receiptSchema,
  },
  withdrawReceipt: {
    summary:
      'Drop the claims of a receipt that awaits review, and keep it for spending only',
    method: 'POST',
    path: '/receipts/:receiptId/withdrawal',
    access: 'owner',
    params: receiptParamsSchema,
    response: receiptSchema,
  },
  deleteReceipt: {
    summary: 'Delete a receipt that earned nothing, with its images',
    method: 'DELETE',
    path: '/receipts/:receiptId',
    access: 'owner',
    params: receiptParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies RouteGroup;

export const spendingRoutes = {
  getMonthDetails: {
    summary:
      "Get the receipts that a month's spending counts, with each line's category and share",
    method: 'GET',
    path: '/spending/details',
    access: 'user',
    query: z.object({month: calendarMonthSchema}),
    response: monthDetailsSchema,
  },
  getPriceHistory: {
    summary: "List the user's purchases of one product at any store",
    method: 'GET',
    path: '/spending/prices',
    access: 'user',
    query: priceHistoryQuerySchema,
    response: priceHistorySchema,
  },
  downloadReceipts: {
    summary: "Download all of the user's receipts as CSV",
    method: 'GET',
    path: '/spending/receipts.csv',
    access: 'user',
    ...CSV_DOWNLOAD,
  },
  downloadLines: {
    summary: "Download the lines of all of the user's receipts as CSV",
    method: 'GET',
    path: '/spending/lines.csv',
    access: 'user',
    ...CSV_DOWNLOAD,
  },
} satisfies RouteGroup;
