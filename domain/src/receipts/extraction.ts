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

export const receiptLineSchema = z.object({
  description: z.string().max(200),
  /** The barcode or retailer item number as printed. */
  itemCode: z.string().max(20).nullable(),
  /** Units bought; 1 for an item sold by weight. */
  quantity: z.int().min(1).max(999),
  /** The extended price, before separate discount rows. */
  amountCents: z.int().min(0).max(10_000_000),
  /** Null for a line that a reviewer typed. */
  region: imageRegionSchema.nullable(),
});
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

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
});
export type ReceiptExtraction = z.infer<typeof receiptExtractionSchema>;
