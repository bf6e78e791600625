import {z} from 'zod';
import {calendarDateSchema, centsSchema, idSchema} from '../common';
import type {ReceiptStatus} from '../receipts';

/** The values that a shopper can correct. They change spending, and never a claim. */
export const receiptEditSchema = z.object({
  /** Null is a store that is not listed. */
  retailerId: idSchema.nullable(),
  purchaseDate: calendarDateSchema,
  /** Null uses the total that OCR read. */
  totalCents: centsSchema.nullable(),
  isReturn: z.boolean(),
});
export type ReceiptEdit = z.infer<typeof receiptEditSchema>;

/** True if the receipt earned nothing and awaits no review, so that its shopper can correct or delete it. */
export function isEditableStatus(status: ReceiptStatus): boolean {
  return status === 'rejected' || status === 'spending_only';
}
