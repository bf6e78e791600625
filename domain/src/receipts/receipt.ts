import {z} from 'zod';
import {calendarDateSchema, idSchema, instantSchema} from '../common';
import {
  nonPurchaseReasonSchema,
  receiptLineSchema,
  receiptSourceTypeSchema,
} from './extraction';
import {missedOfferSchema} from './missedOffers';

export const RECEIPT_PAGE_SIZE = 20;

export const receiptStatusSchema = z.enum([
  'submitted',
  'in_review',
  'approved',
  'partially_approved',
  'rejected',
  'spending_only',
]);
export type ReceiptStatus = z.infer<typeof receiptStatusSchema>;

export function isAwaitingDecision(status: ReceiptStatus): boolean {
  return status === 'submitted' || status === 'in_review';
}

/** The retailer and the total are the OCR values where no person has entered one. */
export const receiptSummarySchema = z.object({
  id: idSchema,
  status: receiptStatusSchema,
  retailerId: idSchema.nullable(),
  retailerName: z.string().nullable(),
  purchaseDate: calendarDateSchema,
  totalCents: z.int().nullable(),
  /** True if spending subtracts `totalCents`. */
  isReturn: z.boolean().default(false),
  /** The sum of the pending claims and unreversed credits. */
  cashBackCents: z.int(),
  submittedAt: instantSchema,
});
export type ReceiptSummary = z.infer<typeof receiptSummarySchema>;

export const receiptClaimSchema = z.object({
  offerId: idSchema,
  offerTitle: z.string(),
  /** The amount promised at activation. */
  amountCents: z.int(),
  result: z.enum(['pending', 'credited', 'rejected']),
  /** Text for the shopper. */
  rejectReason: z.string().nullable(),
  /** When the credit clears; null unless the claim has an unreversed credit. */
  availableAt: instantSchema.nullable(),
  /** Text for the shopper; null unless staff have reversed the credit. */
  reversalReason: z.string().nullable().default(null),
});
export type ReceiptClaim = z.infer<typeof receiptClaimSchema>;

/** The defaults complete a receipt that an earlier version of the app cached. */
export const receiptSchema = receiptSummarySchema.extend({
  /** The photos, or a document's rendered pages. */
  imageKeys: z.array(idSchema),
  sourceType: receiptSourceTypeSchema.default('paper'),
  /** Text for the shopper. */
  rejectReason: z.string().nullable(),
  decidedAt: instantSchema.nullable(),
  /** True until OCR succeeds or fails. */
  isExtracting: z.boolean(),
  /** The total that OCR read, which no correction changes. */
  readTotalCents: z.int().nullish(),
  lines: z.array(receiptLineSchema),
  claims: z.array(receiptClaimSchema),
  /** True from the end of OCR until the server has approved the receipt or queued it for a reviewer. */
  isScreening: z.boolean().default(false),
  isWithdrawn: z.boolean().default(false),
  nonPurchaseReason: nonPurchaseReasonSchema.nullable().default(null),
  missedOffers: z.array(missedOfferSchema).default([]),
  /** For a rejected receipt, its retake or the shopper's other receipt of the same purchase. */
  otherReceiptId: idSchema.nullable().default(null),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const receiptPageSchema = z.object({
  receipts: z.array(receiptSummarySchema),
  nextCursor: idSchema.nullable(),
});
export type ReceiptPage = z.infer<typeof receiptPageSchema>;
