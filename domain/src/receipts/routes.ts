import {z} from 'zod';
import type {RouteGroup} from '../api';
import {idSchema} from '../common';
import {receiptHistoryRoutes} from '../spending/routes';
import {MAX_DOCUMENT_BYTES} from './extraction';
import {receiptPageSchema, receiptSchema} from './receipt';
import {receiptDocumentSchema} from './receiptDocument';
import {
  calendarMonthSchema,
  monthlySpendingSchema,
  purchasedLineSchema,
} from './spending';
import {
  MAX_EXTRACTION_POLL_SECONDS,
  prefillRequestSchema,
  receiptPrefillSchema,
  receiptSubmissionSchema,
} from './submission';

export const receiptRoutes = {
  uploadDocument: {
    summary:
      'Start rendering and reading a receipt that is a PDF, an e-mail, HTML or text',
    method: 'POST',
    path: '/receipts/documents',
    access: 'user',
    upload: {maxByteSize: MAX_DOCUMENT_BYTES},
    response: receiptDocumentSchema,
  },
  getDocument: {
    summary:
      "Get the image keys of a document's pages, waiting up to timeoutSeconds for them",
    method: 'GET',
    path: '/receipts/documents/:documentId',
    access: 'owner',
    params: z.object({documentId: idSchema}),
    query: z.object({
      timeoutSeconds: z.coerce
        .number<number>()
        .int()
        .min(0)
        .max(MAX_EXTRACTION_POLL_SECONDS)
        .default(0),
    }),
    response: receiptDocumentSchema,
  },
  requestPrefill: {
    summary:
      'Start OCR of uploaded images, once, and wait up to timeoutSeconds for its result',
    method: 'POST',
    path: '/receipts/prefill',
    access: 'user',
    body: prefillRequestSchema,
    response: receiptPrefillSchema,
  },
  submitReceipt: {
    summary: 'Submit a receipt; repeating its id returns the stored receipt',
    method: 'POST',
    path: '/receipts',
    access: 'user',
    body: receiptSubmissionSchema,
    response: receiptSchema,
  },
  listReceipts: {
    summary:
      "List one page of the user's receipts, or of those that a month's spending counts",
    method: 'GET',
    path: '/receipts',
    access: 'user',
    query: z.object({
      cursor: idSchema.optional(),
      spendingMonth: calendarMonthSchema.optional(),
    }),
    response: receiptPageSchema,
  },
  getSpending: {
    summary: "Sum the user's distinct purchases by month and retailer",
    method: 'GET',
    path: '/receipts/spending',
    access: 'user',
    response: z.object({months: z.array(monthlySpendingSchema)}),
  },
  listPurchasedLines: {
    summary: "List the user's recently bought products, newest first",
    method: 'GET',
    path: '/receipts/lines',
    access: 'user',
    response: z.object({lines: z.array(purchasedLineSchema)}),
  },
  ...receiptHistoryRoutes,
  getReceipt: {
    summary: "Get a receipt with its items and each offer's result",
    method: 'GET',
    path: '/receipts/:receiptId',
    access: 'owner',
    params: z.object({receiptId: idSchema}),
    response: receiptSchema,
  },
  claimMissedOffers: {
    summary:
      "Claim an undecided receipt's missed offers that have since been activated",
    method: 'POST',
    path: '/receipts/:receiptId/claims',
    access: 'owner',
    params: z.object({receiptId: idSchema}),
    response: receiptSchema,
  },
} satisfies RouteGroup;
