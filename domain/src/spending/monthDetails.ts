import {z} from 'zod';
import {idSchema} from '../common';
import {receiptSummarySchema} from '../receipts';

const spendingLineSchema = z.object({
  receiptId: idSchema,
  description: z.string(),
  itemCode: z.string().nullable(),
  quantity: z.int(),
  productKey: z.string(),
  /** The category that the description implies. `getLineCategory` applies the shopper's own choice. */
  aisleId: z.string(),
  /** The line's share of its receipt's total; negative on a return. */
  spentCents: z.int(),
});
export type SpendingLine = z.infer<typeof spendingLineSchema>;

/** A receipt's lines and these two amounts add up to its total. On a return, all are negative. */
const countedReceiptSchema = receiptSummarySchema.extend({
  taxAndFeeCents: z.int(),
  unreadCents: z.int(),
});
export type CountedReceipt = z.infer<typeof countedReceiptSchema>;

export const monthDetailsSchema = z.object({
  totalCents: z.int(),
  /** One receipt of each purchase, newest first. */
  receipts: z.array(countedReceiptSchema),
  lines: z.array(spendingLineSchema),
});
export type MonthDetails = z.infer<typeof monthDetailsSchema>;
