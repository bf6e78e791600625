import dayjs from 'dayjs';
import {z} from 'zod';
import {calendarDateSchema, getCalendarDate, idSchema} from '../common';

export const SPENDING_MONTH_COUNT = 24;
export const MAX_PURCHASED_LINE_COUNT = 1000;
export const MAX_LINE_PURCHASE_COUNT = 8;

/** A month as `YYYY-MM`. */
export const calendarMonthSchema = z
  .string()
  .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'must be a month as YYYY-MM');

export function getCalendarMonth(instant: Date, timeZone: string): string {
  return getCalendarDate(instant, timeZone).slice(0, 7);
}

export function addCalendarMonths(month: string, monthCount: number): string {
  return dayjs(month).add(monthCount, 'month').format('YYYY-MM');
}

const spendingTotalsSchema = z.object({
  /** Purchases less returns, so it can be negative. */
  totalCents: z.int(),
  /** Unreversed credits only. */
  cashBackCents: z.int(),
  /** The discounts that the receipts print. */
  discountCents: z.int().default(0),
  receiptCount: z.int(),
});
export type SpendingTotals = z.infer<typeof spendingTotalsSchema>;

const retailerSpendingSchema = spendingTotalsSchema.extend({
  retailerId: idSchema.nullable(),
  retailerName: z.string().nullable(),
});
export type RetailerSpending = z.infer<typeof retailerSpendingSchema>;

export const monthlySpendingSchema = spendingTotalsSchema.extend({
  month: calendarMonthSchema,
  /** In descending order of `totalCents`. */
  retailers: z.array(retailerSpendingSchema),
});
export type MonthlySpending = z.infer<typeof monthlySpendingSchema>;

export const linePurchaseSchema = z.object({
  purchaseDate: calendarDateSchema,
  quantity: z.int(),
  /** For the whole quantity or weight, after the line's own discounts. */
  paidCents: z.int(),
  /** Null unless the product was sold by weight. */
  weightPounds: z.number().nullable(),
});
export type LinePurchase = z.infer<typeof linePurchaseSchema>;

/** One product at one retailer, with its latest purchase. The defaults complete a line that an earlier version cached. */
export const purchasedLineSchema = z.object({
  description: z.string(),
  itemCode: z.string().nullable(),
  /** See `LineProduct`. */
  productKey: z.string().nullable().default(null),
  productName: z.string().nullable().default(null),
  /** The price paid for one unit, or for one weighed amount. */
  unitCents: z.int(),
  retailerId: idSchema.nullable(),
  retailerName: z.string().nullable(),
  purchaseDate: calendarDateSchema,
  /** The sum of each of the last MAX_LINE_PURCHASE_COUNT days on which it was bought, newest first. */
  purchases: z.array(linePurchaseSchema).default([]),
});
export type PurchasedLine = z.infer<typeof purchasedLineSchema>;
