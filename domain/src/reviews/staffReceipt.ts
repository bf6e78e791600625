import {z} from 'zod';
import {userSchema} from '../auth';
import {
  calendarDateSchema,
  centsSchema,
  idSchema,
  instantSchema,
} from '../common';
import {activationSchema, offerSchema} from '../offers';
import {
  receiptClaimSchema,
  receiptExtractionSchema,
  receiptLineSchema,
  receiptStatusSchema,
  type ReceiptStatus,
} from '../receipts';

/** The three values that identify a purchase. */
export const purchaseValuesSchema = z.object({
  retailerId: idSchema.nullable(),
  purchaseDate: calendarDateSchema,
  totalCents: centsSchema.nullable(),
});
export type PurchaseValues = z.infer<typeof purchaseValuesSchema>;

const reviewImageSchema = z.object({
  key: idSchema,
  width: z.int(),
  height: z.int(),
  /** The clockwise rotation that makes the image upright. */
  rotationDegrees: z.int(),
});
export type ReviewImage = z.infer<typeof reviewImageSchema>;

/** The purchase values are those that a person entered, never the OCR result. */
const receiptHeaderSchema = purchaseValuesSchema.extend({
  id: idSchema,
  status: receiptStatusSchema,
  submittedAt: instantSchema,
  images: z.array(reviewImageSchema),
});

const suspectedDuplicateSchema = receiptHeaderSchema.extend({
  shopperEmail: z.string(),
  isSameShopper: z.boolean(),
  /** False if only the retailer, date and total agree. */
  hasSameImage: z.boolean(),
});
export type SuspectedDuplicate = z.infer<typeof suspectedDuplicateSchema>;

const lineMatchSchema = z.object({
  offerId: idSchema,
  method: z.enum(['barcode', 'item_number', 'alias', 'description']),
  lineIndexes: z.array(z.int()),
});
export type ReviewLineMatch = z.infer<typeof lineMatchSchema>;

/** The inputs of the review rules that need the database and change with a correction. */
export const reviewEvidenceSchema = z.object({
  matches: z.array(lineMatchSchema),
  duplicates: z.array(suspectedDuplicateSchema),
});
export type ReviewEvidence = z.infer<typeof reviewEvidenceSchema>;

const reviewOfferSchema = offerSchema.omit({productBarcodes: true}).extend({
  activation: activationSchema
    .omit({couponCode: true})
    .extend({receivedAt: instantSchema})
    .nullable(),
  claim: receiptClaimSchema.nullable(),
  /** True if the shopper deselected the offer before submitting. */
  isDeclined: z.boolean(),
});
export type ReviewOffer = z.infer<typeof reviewOfferSchema>;

export const staffReceiptSchema = receiptHeaderSchema.extend({
  timeZone: z.string(),
  decidedAt: instantSchema.nullable(),
  rejectReason: z.string().nullable(),
  isExtracting: z.boolean(),
  extraction: receiptExtractionSchema
    .omit({lines: true, imageRotationDegrees: true})
    .extend({retailerId: idSchema.nullable()})
    .nullable(),
  lines: z.array(receiptLineSchema),
  shopper: userSchema
    .pick({id: true, email: true, region: true, createdAt: true})
    .extend({regionChangedAt: instantSchema.nullable()}),
  /** The claimed offers, and the shopper's other activated cash-back offers. */
  offers: z.array(reviewOfferSchema),
  evidence: reviewEvidenceSchema,
});
export type StaffReceipt = z.infer<typeof staffReceiptSchema>;

export function isCreditedStatus(status: ReceiptStatus): boolean {
  return status === 'approved' || status === 'partially_approved';
}

/** Returns the entered values, with the OCR result where one is missing. */
export function getInitialPurchase(
  receipt: Pick<StaffReceipt, keyof PurchaseValues | 'extraction'>,
): PurchaseValues {
  return {
    retailerId: receipt.retailerId ?? receipt.extraction?.retailerId ?? null,
    purchaseDate: receipt.purchaseDate,
    totalCents:
      receipt.totalCents ??
      centsSchema.safeParse(receipt.extraction?.totalCents).data ??
      null,
  };
}
