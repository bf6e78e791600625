import {z} from 'zod';
import {idSchema, MINUTE_MS} from '../common';
import {flagKindSchema} from './flagKinds';
import {staffReceiptSchema} from './staffReceipt';

export const REVIEW_LEASE_MS = 2 * MINUTE_MS;
/** The receipt on screen and the prefetched one. */
export const REVIEW_LEASE_COUNT = 2;
export const MAX_SKIPPED_RECEIPT_COUNT = 500;

const flagFilterSchema = z.enum([...flagKindSchema.options, 'none']);
export type FlagFilter = z.infer<typeof flagFilterSchema>;

export const leaseRequestSchema = z.object({
  /** The receipts to keep, in order. Any other lease of the caller is released. */
  receiptIds: z.array(idSchema).max(REVIEW_LEASE_COUNT).default([]),
  skippedReceiptIds: z
    .array(idSchema)
    .max(MAX_SKIPPED_RECEIPT_COUNT)
    .default([]),
  /** Adds only receipts with this flag, or with `none`, only those without any. */
  flagFilter: flagFilterSchema.optional(),
});
export type LeaseRequest = z.infer<typeof leaseRequestSchema>;

export const reviewQueueSchema = z.object({
  /** The receipts that the caller now holds. */
  receipts: z.array(staffReceiptSchema),
  /** Every receipt without a decision, whoever holds it. */
  waitingCount: z.int(),
  flagCounts: z.array(z.object({flagFilter: flagFilterSchema, count: z.int()})),
  oldestAgeMs: z.int().nullable(),
});
export type ReviewQueue = z.infer<typeof reviewQueueSchema>;
