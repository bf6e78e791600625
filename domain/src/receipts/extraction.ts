import {z} from 'zod';
import {calendarDateSchema} from '../common';

/** A rectangle on one of a receipt's images, in fractions of that image's EXIF-oriented size. */
const imageRegionSchema = z.object({
  imageIndex: z.int(),
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type ImageRegion = z.infer<typeof imageRegionSchema>;

export const MAX_RECEIPT_LINE_COUNT = 500;

export const MAX_LINE_CENTS = 10_000_000;

export const receiptLineSchema = z.object({
  description: z.string().max(200),
  /** The barcode or retailer item number as printed. */
  itemCode: z.string().max(20).nullable(),
  /** Units bought; 1 for an item sold by weight. */
  quantity: z.int().min(1).max(999),
  /** The extended price, before separate discount rows. */
  amountCents: z.int().min(0).max(MAX_LINE_CENTS),
  /** The sum of the discount rows that were deducted from this line. Absent if there is none. */
  discountCents: z.int().min(0).max(MAX_LINE_CENTS).optional(),
  /** Absent unless the item was sold by weight. */
  weight: z
    .object({
      value: z.number().positive().max(1000),
      unit: z.enum(['lb', 'kg', 'oz']),
    })
    .optional(),
  /** Null for a line that a reviewer typed. */
  region: imageRegionSchema.nullable(),
});
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

/** Returns the line's price after its own discounts. */
export function getPaidCents({
  amountCents,
  discountCents = 0,
}: Pick<ReceiptLine, 'amountCents' | 'discountCents'>): number {
  return Math.max(0, amountCents - discountCents);
}

const receiptAdjustmentSchema = z.object({
  kind: z.enum(['discount', 'fee', 'tax']),
  /** The row as printed. */
  text: z.string(),
  /** Negative for a discount. */
  amountCents: z.int(),
  /** False for an informational row, such as savings that are already in the price. */
  isApplied: z.boolean(),
  region: imageRegionSchema,
});
export type ReceiptAdjustment = z.infer<typeof receiptAdjustmentSchema>;

export const nonPurchaseReasonSchema = z.enum([
  'return',
  'voided',
  'suspended',
  'unpaid',
]);
export type NonPurchaseReason = z.infer<typeof nonPurchaseReasonSchema>;

/** The most probable cause of a receipt that does not add up. Indexes refer to the images as sent. */
export const photoProblemSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('illegible'), imageIndex: z.int()}),
  z.object({
    kind: z.literal('missing_section'),
    /** Null if the top of the receipt is missing. */
    afterImageIndex: z.int().nullable(),
    /** Null if the bottom of the receipt is missing. */
    beforeImageIndex: z.int().nullable(),
  }),
]);
export type PhotoProblem = z.infer<typeof photoProblemSchema>;

/** `screenshot` is any image of an online order or an app's screen, including a photo of one. */
export const receiptSourceTypeSchema = z.enum([
  'paper',
  'pdf',
  'email',
  'html',
  'text',
  'screenshot',
]);
export type ReceiptSourceType = z.infer<typeof receiptSourceTypeSchema>;

export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
export const MAX_DOCUMENT_PAGE_COUNT = 10;

/** Why a file cannot be read. `too_large` also covers the parser's time and memory limits. */
export const documentProblemSchema = z.enum([
  'encrypted',
  'corrupt',
  'too_large',
  'too_many_pages',
  'unsupported',
]);
export type DocumentProblem = z.infer<typeof documentProblemSchema>;

/** The extractor sets every field. The optional ones are absent from extractions stored before 2.0.0. */
export const receiptExtractionSchema = z.object({
  retailerName: z.string().nullable(),
  purchaseDate: calendarDateSchema.nullable(),
  totalCents: z.int().nullable(),
  /** Tax, deposits and fees less discounts: the lines plus this amount should equal `totalCents`. */
  adjustmentCents: z.int(),
  isReconciled: z.boolean(),
  lines: z.array(receiptLineSchema),
  /** The clockwise rotation (0, 90, 180 or 270) that makes each image upright. */
  imageRotationDegrees: z.array(z.int()),
  sourceType: receiptSourceTypeSchema.optional(),
  /** The digits and upper-case letters of an online order's number. Null for paper. */
  orderNumber: z.string().nullable().optional(),
  isPurchase: z.boolean().optional(),
  /** Null if `isPurchase` is true. */
  nonPurchaseReason: nonPurchaseReasonSchema.nullable().optional(),
  /** The printed local time as 24-hour `HH:MM`. */
  purchaseTime: z.iso.time({precision: -1}).nullable().optional(),
  /** The digits of the register's transaction number. A short one repeats across lanes, stores and days. */
  transactionNumber: z.string().nullable().optional(),
  /** The discount, fee and tax rows, from top to bottom. The applied ones add up to `adjustmentCents`. */
  adjustments: z.array(receiptAdjustmentSchema).optional(),
  /** The savings on this purchase that the receipt prints. */
  savingsCents: z.int().nullable().optional(),
  /** Image indexes from the top of the receipt to its bottom, without images that only repeat others. */
  imageOrder: z.array(z.int()).optional(),
  /** Null if `isReconciled` is true or `isPurchase` is false. */
  photoProblem: photoProblemSchema.nullable().optional(),
});
export type ReceiptExtraction = z.infer<typeof receiptExtractionSchema>;
