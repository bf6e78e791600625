import {sumBy} from 'es-toolkit/math/sumBy';
import {z} from 'zod';
import {userSchema} from '../auth';
import {
  calendarDateSchema,
  centsSchema,
  idSchema,
  instantSchema,
} from '../common';
import {activationSchema, offerSchema} from '../offers';
import {MATCH_AMBIGUITIES} from '../receiptLines/offerMatch';
import {
  receiptClaimSchema,
  receiptExtractionSchema,
  receiptLineSchema,
  receiptStatusSchema,
  type ReceiptStatus,
} from '../receipts';
import {receiptEditSchema} from '../spending/receiptEdit';
import {queueReasonSchema} from './queueReasons';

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

/** The strongest thing that two receipts share. `values` is the retailer, date and total. */
const duplicateBasisSchema = z.enum([
  'order',
  'image',
  'transaction',
  'values',
  'lines',
]);
export type DuplicateBasis = z.infer<typeof duplicateBasisSchema>;

const suspectedDuplicateSchema = receiptHeaderSchema.extend({
  shopperEmail: z.string(),
  isSameShopper: z.boolean(),
  basis: duplicateBasisSchema,
});
export type SuspectedDuplicate = z.infer<typeof suspectedDuplicateSchema>;

const lineMatchSchema = z.object({
  offerId: idSchema,
  method: z.enum(['barcode', 'item_number', 'alias', 'description']),
  lineIndexes: z.array(z.int()),
  ambiguities: z.array(z.enum(MATCH_AMBIGUITIES)),
});
export type ReviewLineMatch = z.infer<typeof lineMatchSchema>;

/** The inputs of the review rules that need the database and change with a correction. */
export const reviewEvidenceSchema = z.object({
  /** Tied offers each have the line. */
  matches: z.array(lineMatchSchema),
  /** The offers that match only lines which a better match has taken. */
  outrankedMatches: z.array(lineMatchSchema),
  duplicates: z.array(suspectedDuplicateSchema),
  /** The fingerprints that deleted receipts and accounts have left. */
  deletedDuplicates: z.array(
    z.object({
      id: idSchema,
      basis: duplicateBasisSchema,
      isCredited: z.boolean(),
    }),
  ),
});
export type ReviewEvidence = z.infer<typeof reviewEvidenceSchema>;

const reviewOfferSchema = offerSchema.omit({productBarcodes: true}).extend({
  /** `redeemedCount` includes the approvals of other receipts that are in their undo window. */
  activation: activationSchema
    .omit({couponCode: true})
    .extend({receivedAt: instantSchema})
    .nullable(),
  /** `lineIndexes` are the lines that a credit was linked to. */
  claim: receiptClaimSchema.extend({lineIndexes: z.array(z.int())}).nullable(),
  /** True if the shopper deselected the offer before submitting. */
  isDeclined: z.boolean(),
});
export type ReviewOffer = z.infer<typeof reviewOfferSchema>;

export const staffReceiptSchema = receiptHeaderSchema.extend({
  timeZone: z.string(),
  decidedAt: instantSchema.nullable(),
  rejectReason: z.string().nullable(),
  isExtracting: z.boolean(),
  isScreening: z.boolean(),
  isPurchaseConfirmed: z.boolean(),
  /** True if the shopper kept it for spending after the date error. */
  isLate: z.boolean(),
  /** The values before the shopper's first correction; null if there was none. */
  originalPurchase: receiptEditSchema.omit({isReturn: true}).nullish(),
  queueReasons: z.array(queueReasonSchema),
  extraction: receiptExtractionSchema
    .omit({lines: true, imageRotationDegrees: true})
    .extend({retailerId: idSchema.nullable()})
    .nullable(),
  lines: z.array(receiptLineSchema),
  shopper: userSchema
    .pick({id: true, email: true, region: true, createdAt: true})
    .extend({
      regionChangedAt: instantSchema.nullable(),
      isSuspended: z.boolean(),
    }),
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

export function sumApprovedCents(
  {offers}: StaffReceipt,
  {approvedOffers}: {approvedOffers: {offerId: string}[]},
): number {
  return sumBy(
    offers.filter(({id}) => approvedOffers.some(({offerId}) => offerId === id)),
    ({activation}) => activation?.amountCents ?? 0,
  );
}
