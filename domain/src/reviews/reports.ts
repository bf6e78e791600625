import {z} from 'zod';
import {calendarDateSchema, HOUR_MS, idSchema, instantSchema} from '../common';
import {receiptStatusSchema} from '../receipts';

export const DECIDED_RECEIPT_PAGE_SIZE = 50;
export const MAX_RECEIPT_SEARCH_LENGTH = 254;
/** The upper bounds of the queue's age groups. A last group holds the older receipts. */
export const QUEUE_AGE_BOUNDS_MS = [HOUR_MS, 6 * HOUR_MS, 24 * HOUR_MS];

export const decidedReceiptQuerySchema = z.object({
  /** The start of an e-mail address, part of a store's name, a total, or a receipt's or shopper's id. */
  search: z.string().trim().max(MAX_RECEIPT_SEARCH_LENGTH).default(''),
  status: receiptStatusSchema.exclude(['submitted', 'in_review']).optional(),
  decidedBy: z.enum(['reviewer', 'server']).optional(),
  /** The id of the previous page's last receipt. */
  cursor: idSchema.optional(),
});
export type DecidedReceiptQuery = z.infer<typeof decidedReceiptQuerySchema>;

const decidedReceiptSchema = z.object({
  id: idSchema,
  status: receiptStatusSchema,
  shopperEmail: z.string(),
  retailerName: z.string().nullable(),
  purchaseDate: calendarDateSchema,
  totalCents: z.int().nullable(),
  decidedAt: instantSchema,
  isAutomatic: z.boolean(),
  /** Null for an automatic approval, or after the deletion of the reviewer's account. */
  reviewerEmail: z.string().nullable(),
});
export type DecidedReceipt = z.infer<typeof decidedReceiptSchema>;

export const decidedReceiptPageSchema = z.object({
  receipts: z.array(decidedReceiptSchema),
  nextCursor: idSchema.nullable(),
});
export type DecidedReceiptPage = z.infer<typeof decidedReceiptPageSchema>;

export const statisticsQuerySchema = z.object({
  dayCount: z.coerce.number().int().min(1).max(90).default(7),
});

const decisionStatisticsSchema = z.object({
  decisionCount: z.int(),
  approvedCount: z.int(),
  rejectedCount: z.int(),
  creditedCents: z.int(),
  /** From submission to decision; null without a decision. */
  medianDurationMs: z.number().nullable(),
  p90DurationMs: z.number().nullable(),
});
export type DecisionStatistics = z.infer<typeof decisionStatisticsSchema>;

/** The queue as it is now, and each receipt's first decision within the period. */
export const reviewStatisticsSchema = z.object({
  /** One count for each age group of QUEUE_AGE_BOUNDS_MS. */
  waitingCounts: z.array(z.int()),
  oldestAgeMs: z.int().nullable(),
  automatic: decisionStatisticsSchema,
  manual: decisionStatisticsSchema,
  checkedSampleCount: z.int(),
  wrongSampleCount: z.int(),
  reviewers: z.array(
    decisionStatisticsSchema.extend({
      id: idSchema,
      email: z.string().nullable(),
    }),
  ),
});
export type ReviewStatistics = z.infer<typeof reviewStatisticsSchema>;
