import {z} from 'zod';
import {idSchema} from '../common';
import {
  linePurchaseSchema,
  type LinePurchase,
  type ReceiptLine,
} from '../receipts';

export const MAX_PRICE_POINT_COUNT = 200;

const POUNDS_BY_UNIT = {lb: 1, kg: 2.20462, oz: 1 / 16};

export const pricePointSchema = linePurchaseSchema.extend({
  receiptId: idSchema,
  description: z.string(),
  retailerId: idSchema.nullable(),
  retailerName: z.string().nullable(),
});
export type PricePoint = z.infer<typeof pricePointSchema>;

export const priceHistorySchema = z.object({
  /** Newest first. */
  purchases: z.array(pricePointSchema),
});
export type PriceHistory = z.infer<typeof priceHistorySchema>;

/** A product, as one of its receipt lines prints it. */
export const priceHistoryQuerySchema = z.object({
  description: z.string().max(200),
  itemCode: z.string().max(20).optional(),
});
export type PriceHistoryQuery = z.infer<typeof priceHistoryQuerySchema>;

export function getWeightPounds({weight}: ReceiptLine): number | null {
  return weight
    ? Number((weight.value * POUNDS_BY_UNIT[weight.unit]).toPrecision(5))
    : null;
}

/** Returns the price paid per pound if the purchase was weighed, and otherwise per unit. */
export function getComparableCents({
  paidCents,
  quantity,
  weightPounds,
}: LinePurchase): number {
  return Math.round(paidCents / (weightPounds ?? quantity));
}
