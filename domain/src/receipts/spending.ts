import dayjs from 'dayjs';
import {z} from 'zod';
import {calendarDateSchema, getCalendarDate, idSchema} from '../common';

export const SPENDING_MONTH_COUNT = 24;
export const MAX_PURCHASED_LINE_COUNT = 1000;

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
  totalCents: z.int(),
  /** Credited cash back only. */
  cashBackCents: z.int(),
  receiptCount: z.int(),
});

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

/** The latest purchase of one product at one retailer. */
export const purchasedLineSchema = z.object({
  description: z.string(),
  itemCode: z.string().nullable(),
  unitCents: z.int(),
  retailerId: idSchema.nullable(),
  retailerName: z.string().nullable(),
  purchaseDate: calendarDateSchema,
});
export type PurchasedLine = z.infer<typeof purchasedLineSchema>;
