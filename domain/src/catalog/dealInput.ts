import {z} from 'zod';
import {circularDealSchema} from '../circulars';
import {calendarDateSchema, countDaysBetween, idSchema} from '../common';
import {priceTextSchema} from './dealPrice';
import {
  createLineSchema,
  DATE_MESSAGE,
  DATE_ORDER_MESSAGE,
  requireValidFields,
  retailerIdSchema,
} from './fields';

/** Refuses a week whose month and day were swapped, as in January 3 to July 3. */
const MAX_DEAL_DAY_COUNT = 92;
const hasValidDates = requireValidFields('weekStart', 'weekEnd');

const dateSchema = z.string().min(1, DATE_MESSAGE).pipe(calendarDateSchema);

export const dealInputSchema = z
  .object({
    retailerId: retailerIdSchema,
    title: createLineSchema(120, 'Enter the product'),
    priceText: priceTextSchema,
    weekStart: dateSchema,
    weekEnd: dateSchema,
    /** An update that omits it keeps the stored image. */
    imageKey: idSchema.nullish(),
  })
  .refine(({weekStart, weekEnd}) => weekStart <= weekEnd, {
    path: ['weekEnd'],
    error: DATE_ORDER_MESSAGE,
    when: hasValidDates,
  })
  .refine(
    ({weekStart, weekEnd}) =>
      countDaysBetween(weekStart, weekEnd) < MAX_DEAL_DAY_COUNT,
    {
      path: ['weekEnd'],
      error: `A deal runs for at most ${MAX_DEAL_DAY_COUNT} days. Check the order of month and day`,
      when: hasValidDates,
    },
  );
export type DealInput = z.output<typeof dealInputSchema>;

export const catalogDealSchema = circularDealSchema.extend({
  retailerName: z.string(),
});
export type CatalogDeal = z.infer<typeof catalogDealSchema>;
