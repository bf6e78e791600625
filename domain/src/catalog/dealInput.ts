import {z} from 'zod';
import {circularDealSchema} from '../circulars';
import {
  calendarDateSchema,
  countDaysBetween,
  formatCents,
  parseAmountCents,
} from '../common';
import {
  createLineSchema,
  DATE_MESSAGE,
  DATE_ORDER_MESSAGE,
  retailerIdSchema,
} from './fields';

/** Refuses a week whose month and day were swapped, as in January 3 to July 3. */
const MAX_DEAL_DAY_COUNT = 92;
/** What people and programs write for a missing value. */
const PLACEHOLDER_PATTERN = /^(n\/?a|nan|inf|null|none|tb[ad]|[-–—?]+)$/i;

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
    priceText: createLineSchema(60, 'Enter a price')
      .refine(text => !PLACEHOLDER_PATTERN.test(text), 'Enter a price')
      .overwrite(formatPriceText),
    weekStart: dateSchema,
    weekEnd: dateSchema,
  })
  .refine(({weekStart, weekEnd}) => weekStart <= weekEnd, {
    path: ['weekEnd'],
    error: DATE_ORDER_MESSAGE,
  })
  .refine(
    ({weekStart, weekEnd}) =>
      countDaysBetween(weekStart, weekEnd) < MAX_DEAL_DAY_COUNT,
    {
      path: ['weekEnd'],
      error: `A deal runs for at most ${MAX_DEAL_DAY_COUNT} days. Check the order of month and day`,
    },
  );
export type DealInput = z.output<typeof dealInputSchema>;

export const catalogDealSchema = circularDealSchema.extend({
  retailerName: z.string(),
});
export type CatalogDeal = z.infer<typeof catalogDealSchema>;
