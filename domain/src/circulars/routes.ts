import {z} from 'zod';
import type {RouteGroup} from '../api';
import {calendarDateSchema, idSchema, regionQuerySchema} from '../common';
import {feedCursorSchema, feedPageSchema} from '../sync';
import {circularDealSchema} from './circularDeal';
import {circularSummarySchema} from './circularSummary';

const circularQuerySchema = regionQuerySchema.extend({
  /** The shopper's local date. The default is the date in UTC. */
  date: calendarDateSchema.optional(),
});

export const circularRoutes = {
  listDeals: {
    summary: "List one page of the region's circular deals that run on `date`",
    method: 'GET',
    path: '/circulars',
    access: 'public',
    query: circularQuerySchema.extend({cursor: idSchema.optional()}),
    response: z.object({
      deals: z.array(circularDealSchema),
      nextCursor: idSchema.nullable(),
    }),
  },
  getCircularVersion: {
    summary:
      "Get a value that changes whenever the region's deals on `date` do",
    method: 'GET',
    path: '/circulars/version',
    access: 'public',
    query: circularQuerySchema,
    response: z.object({version: z.string()}),
  },
  listSummaries: {
    summary:
      "Summarize each circular of `region`, whatever the user's own region; `date` is at most a day from today",
    method: 'GET',
    path: '/circulars/summaries',
    access: 'public',
    query: circularQuerySchema,
    response: z.object({
      circulars: z.array(
        circularSummarySchema.extend({
          /** Changes whenever the retailer's deals on `date` do. */
          version: z.string(),
        }),
      ),
    }),
  },
  listChanges: {
    summary:
      "List one page of the changes to a retailer's deals that run on `date`",
    method: 'GET',
    path: '/circulars/changes',
    access: 'public',
    query: circularQuerySchema
      .pick({date: true})
      .extend({retailerId: idSchema, cursor: feedCursorSchema}),
    response: feedPageSchema,
  },
  searchDeals: {
    summary:
      'Search the current deals of `region` for the 100 with the lowest unit prices',
    method: 'GET',
    path: '/circulars/search',
    access: 'public',
    query: circularQuerySchema.extend({
      text: z.string().trim().min(1).max(200),
    }),
    response: z.object({
      deals: z.array(circularDealSchema),
      totalCount: z.int(),
      /** The deals that have the lowest unit price of their product. */
      lowestPriceIds: z.array(idSchema),
    }),
  },
} satisfies RouteGroup;
