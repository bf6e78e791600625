import {z} from 'zod';
import type {RouteGroup} from '../api';
import {calendarDateSchema, idSchema, regionQuerySchema} from '../common';
import {circularDealSchema} from './circularDeal';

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
} satisfies RouteGroup;
