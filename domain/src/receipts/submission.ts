import {z} from 'zod';
import {
  calendarDateSchema,
  centsSchema,
  idSchema,
  timeZoneSchema,
} from '../common';
import {
  MAX_DOCUMENT_PAGE_COUNT,
  nonPurchaseReasonSchema,
  photoProblemSchema,
} from './extraction';
import {missedOfferSchema} from './missedOffers';

export const MAX_RECEIPT_IMAGE_COUNT = 5;
export const MAX_EXTRACTION_POLL_SECONDS = 15;
const MAX_OFFER_ID_COUNT = 500;

/** The server accepts more than MAX_RECEIPT_IMAGE_COUNT only as the pages of one document. */
const imageKeysSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_DOCUMENT_PAGE_COUNT)
  .refine(keys => new Set(keys).size === keys.length, 'must be distinct');

const offerIdsSchema = z.array(idSchema).max(MAX_OFFER_ID_COUNT).default([]);

export const prefillRequestSchema = z.object({
  imageKeys: imageKeysSchema,
  /** The shopper's choice, which selects the aliases and item numbers. Null uses the OCR result. */
  retailerId: idSchema.nullable().default(null),
  timeZone: timeZoneSchema.default('UTC'),
  timeoutSeconds: z.int().min(0).max(MAX_EXTRACTION_POLL_SECONDS).default(0),
});
export type PrefillRequest = z.infer<typeof prefillRequestSchema>;

/** The optional fields are absent until OCR completes, and from drafts saved before 2.0.0. */
export const receiptPrefillSchema = z.object({
  status: z.enum(['pending', 'completed', 'failed']),
  retailerId: idSchema.nullable(),
  purchaseDate: calendarDateSchema.nullable(),
  totalCents: z.int().nullable(),
  lineCount: z.int(),
  /** The user's activated offers that have a line, with the units bought. */
  matches: z.array(
    z.object({
      offerId: idSchema,
      quantity: z.int(),
      tiedOfferIds: missedOfferSchema.shape.tiedOfferIds.optional(),
    }),
  ),
  missedOffers: z.array(missedOfferSchema).optional(),
  nonPurchaseReason: nonPurchaseReasonSchema.nullish(),
  photoProblem: photoProblemSchema.nullish(),
});
export type ReceiptPrefill = z.infer<typeof receiptPrefillSchema>;

export const EMPTY_PREFILL: ReceiptPrefill = {
  status: 'pending',
  retailerId: null,
  purchaseDate: null,
  totalCents: null,
  lineCount: 0,
  matches: [],
};

/** A submission that can claim no offer is kept for spending only. */
export const receiptSubmissionSchema = z.object({
  /** Chosen by the client, so that a repeated request creates one receipt. */
  id: idSchema,
  imageKeys: imageKeysSchema,
  retailerId: idSchema.nullable().default(null),
  purchaseDate: calendarDateSchema,
  totalCents: centsSchema.nullable().default(null),
  timeZone: timeZoneSchema,
  /** The offers that the shopper selected. */
  offerIds: offerIdsSchema,
  /** True also claims each eligible offer that OCR finds, except `declinedOfferIds`. */
  shouldMatchOffers: z.boolean().default(true),
  declinedOfferIds: offerIdsSchema,
  /** The shopper's rejected receipt that this one replaces. Any other id is ignored. */
  retakenReceiptId: idSchema.optional(),
  /** True claims no offer, and accepts a date that is too old for cash back. */
  isSpendingOnly: z.boolean().optional(),
  /** True claims no offer, and subtracts `totalCents` from spending. If it is absent, OCR decides. */
  isReturn: z.boolean().optional(),
});
export type ReceiptSubmission = z.infer<typeof receiptSubmissionSchema>;
