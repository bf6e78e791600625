import {z} from 'zod';
import {
  createOperationBatchSchema,
  operationResultSchema,
  type RouteGroup,
} from '../api';
import {idSchema, regionQuerySchema} from '../common';
import {feedCursorSchema, feedPageSchema} from '../sync';
import {
  activationOperationSchema,
  activationSchema,
  MAX_OFFER_PAGE_SIZE,
  offerSchema,
  retailerSchema,
} from './offer';

export const offerRoutes = {
  listOffers: {
    summary: "List one page of the region's current offers",
    method: 'GET',
    path: '/offers',
    access: 'public',
    query: regionQuerySchema.extend({
      /** `current` ignores the user's activations, for a copy that accounts share. */
      terms: z.enum(['activated', 'current']).default('activated'),
      cursor: idSchema.optional(),
      limit: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(MAX_OFFER_PAGE_SIZE)
        .default(50),
    }),
    response: z.object({
      offers: z.array(offerSchema),
      nextCursor: idSchema.nullable(),
    }),
  },
  getFeedVersion: {
    summary: "Get a value that changes whenever the region's current offers do",
    method: 'GET',
    path: '/offers/version',
    access: 'public',
    query: regionQuerySchema,
    response: z.object({version: z.string()}),
  },
  listChanges: {
    summary:
      "List one page of the changes to the current offers of `region`, whatever the user's own region",
    method: 'GET',
    path: '/offers/changes',
    access: 'public',
    query: regionQuerySchema.extend({cursor: feedCursorSchema}),
    response: feedPageSchema,
  },
  listActivations: {
    summary:
      "List the user's activations that a receipt can still claim, with their offers as activated",
    method: 'GET',
    path: '/offers/activations',
    access: 'user',
    response: z.object({
      activations: z.array(activationSchema),
      offers: z.array(offerSchema),
    }),
  },
  activateOffers: {
    summary: 'Activate offers; repeating an activation changes nothing',
    method: 'POST',
    path: '/offers/activations',
    access: 'user',
    body: createOperationBatchSchema(activationOperationSchema),
    response: z.object({
      results: z.array(operationResultSchema),
      activations: z.array(activationSchema),
      offers: z.array(offerSchema),
    }),
  },
  getOfferImage: {
    summary: "Read an offer's or a deal's image, or a retailer's logo",
    method: 'GET',
    path: '/offers/images/:key',
    access: 'public',
    params: z.object({key: idSchema}),
    response: 'file',
  },
  getOffer: {
    summary:
      'Get an offer of any region, as the user activated it if they have',
    method: 'GET',
    path: '/offers/:offerId',
    access: 'public',
    params: z.object({offerId: idSchema}),
    response: offerSchema,
  },
  listRetailers: {
    summary: 'List the retailers of all regions',
    method: 'GET',
    path: '/retailers',
    access: 'public',
    response: z.object({retailers: z.array(retailerSchema)}),
  },
} satisfies RouteGroup;
