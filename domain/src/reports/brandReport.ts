import {z} from 'zod';
import {idSchema} from '../common';
import {
  dateRangeQuerySchema,
  reportMonthSchema,
  reportRangeSchema,
  type ReportInterval,
} from './dateRange';

/** Compared without case. The empty string stands for the offers that have no brand. */
const brandSchema = z.string().trim().max(200);

export function formatBrand(brand: string): string {
  return brand || '(No brand)';
}

export const REPORT_GROUP_LABELS = {
  brand: 'Brand',
  offer: 'Offer',
  retailer: 'Retailer',
  day: 'Day',
  month: 'Month',
} as const;
export type ReportGroup = keyof typeof REPORT_GROUP_LABELS;

export function getGroupInterval(groupBy: string): ReportInterval | undefined {
  return groupBy === 'day' || groupBy === 'month' ? groupBy : undefined;
}

export const brandReportQuerySchema = dateRangeQuerySchema.extend({
  groupBy: z
    .enum(Object.keys(REPORT_GROUP_LABELS) as ReportGroup[])
    .default('brand'),
  brand: brandSchema.optional(),
  offerId: idSchema.optional(),
  retailerId: idSchema.optional(),
});
export type BrandReportQuery = z.infer<typeof brandReportQuerySchema>;

/** A reversal counts in the period in which it was made, so a past period never changes. */
const offerFiguresSchema = z.object({
  /** Null if the figures are those of one retailer, because an activation has none. */
  activationCount: z.int().nullable(),
  redemptionCount: z.int(),
  creditedCents: z.int(),
  reversalCount: z.int(),
  /** Zero or negative. */
  reversedCents: z.int(),
  /** `creditedCents` plus `reversedCents`. */
  costCents: z.int(),
});
export type OfferFigures = z.infer<typeof offerFiguresSchema>;

/** A field by which the report is not grouped is null. */
const brandReportRowSchema = offerFiguresSchema.extend({
  id: z.int(),
  brand: z.string().nullable(),
  offerId: idSchema.nullable(),
  offerTitle: z.string().nullable(),
  retailerName: z.string().nullable(),
  /** The cash back of one redemption. */
  amountCents: z.int().nullable(),
  periodId: z.string().nullable(),
});
export type BrandReportRow = z.infer<typeof brandReportRowSchema>;

export const brandReportSchema = reportRangeSchema.extend({
  rows: z.array(brandReportRowSchema),
  total: offerFiguresSchema,
});
export type BrandReport = z.infer<typeof brandReportSchema>;

export const brandStatementQuerySchema = z.object({
  brand: brandSchema,
  month: reportMonthSchema,
});
export type BrandStatementQuery = z.infer<typeof brandStatementQuerySchema>;

/** Each offer has a row of its activations, and one for each retailer and amount. */
export const brandStatementSchema = brandReportSchema.extend({
  /** False until the month has ended. */
  isFinal: z.boolean(),
});
export type BrandStatement = z.infer<typeof brandStatementSchema>;
