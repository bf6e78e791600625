import {z} from 'zod';
import {circularDealSchema} from '../circulars';
import {calendarDateSchema, formatCents, parseAmountCents} from '../common';
import {
  createLineSchema,
  DATE_MESSAGE,
  DATE_ORDER_MESSAGE,
  retailerIdSchema,
} from './fields';

/** A spreadsheet saves "$1.50" as 1.5. Other wording, such as "2 for $5", is kept. */
function formatPriceText(priceText: string): string {
  const priceCents = parseAmountCents(priceText);
  return priceCents === null ? priceText : formatCents(priceCents);
}

const dateSchema = z.string().min(1, DATE_MESSAGE).pipe(calendarDateSchema);

export const dealInputSchema = z
  .object({
    retailerId: retailerIdSchema,
    title: createLineSchema(120, 'Enter the product'),
    priceText: createLineSchema(60, 'Enter a price').overwrite(formatPriceText),
    weekStart: dateSchema,
    weekEnd: dateSchema,
  })
  .refine(({weekStart, weekEnd}) => weekStart <= weekEnd, {
    path: ['weekEnd'],
    error: DATE_ORDER_MESSAGE,
  });
export type DealInput = z.output<typeof dealInputSchema>;

export const catalogDealSchema = circularDealSchema.extend({
  retailerName: z.string(),
});
export type CatalogDeal = z.infer<typeof catalogDealSchema>;
