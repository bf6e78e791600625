import {z} from 'zod';
import {calendarDateSchema, idSchema, type CalendarDate} from '../common';

export const DEAL_PAGE_SIZE = 1000;

export const circularDealSchema = z.object({
  id: idSchema,
  retailerId: idSchema,
  title: z.string(),
  /** As the retailer prints it, such as "$1.99/lb" or "2 for $5". */
  priceText: z.string(),
  weekStart: calendarDateSchema,
  /** Inclusive. */
  weekEnd: calendarDateSchema,
  /** `getOfferImage` serves it. */
  imageKey: idSchema.nullish(),
});
export type CircularDeal = z.infer<typeof circularDealSchema>;

export function isDealCurrent(
  deal: Pick<CircularDeal, 'weekStart' | 'weekEnd'>,
  date: CalendarDate,
): boolean {
  return deal.weekStart <= date && date <= deal.weekEnd;
}
