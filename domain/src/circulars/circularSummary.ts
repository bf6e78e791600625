import {z} from 'zod';
import {calendarDateSchema, idSchema} from '../common';
import {circularDealSchema, type CircularDeal} from './circularDeal';

const PREVIEW_DEAL_COUNT = 3;

/** What is known of a retailer's current deals without downloading them. */
export const circularSummarySchema = z.object({
  retailerId: idSchema,
  dealCount: z.int(),
  weekStart: calendarDateSchema,
  weekEnd: calendarDateSchema,
  previewDeals: z.array(
    circularDealSchema.pick({title: true, priceText: true, imageKey: true}),
  ),
});
export type CircularSummary = z.infer<typeof circularSummarySchema>;

/** `deals` must be one retailer's, and not empty. */
export function summarizeCircular(
  deals: readonly CircularDeal[],
): CircularSummary {
  const firstDeal = deals[0]!;
  let {weekStart, weekEnd} = firstDeal;
  for (const deal of deals) {
    weekStart = deal.weekStart < weekStart ? deal.weekStart : weekStart;
    weekEnd = deal.weekEnd > weekEnd ? deal.weekEnd : weekEnd;
  }
  return {
    retailerId: firstDeal.retailerId,
    dealCount: deals.length,
    weekStart,
    weekEnd,
    previewDeals: deals.slice(0, PREVIEW_DEAL_COUNT),
  };
}
