import {z} from 'zod';
import type {RouteGroup} from '../api';
import {coordinatesSchema, idSchema, regionQuerySchema} from '../common';
import {postalCodeSearchSchema} from './postalCode';
import {DEFAULT_STORE_COUNT, storeSearchResultSchema} from './storeLocation';

const MAX_STORE_COUNT = 200;

/** Plain coercion would read an empty parameter as 0 degrees. */
const degreesSchema = z
  .union([z.number(), z.string().trim().min(1).max(32)])
  // Rounding to a millimeter keeps a tiny value from underflowing in PostgreSQL's trigonometry.
  .transform(degrees => Number(Number(degrees).toFixed(8)));

export const storeLocatorRoutes = {
  listStores: {
    summary:
      "List the region's stores nearest to `lat` and `lng`, or to a ZIP or postal code",
    method: 'GET',
    path: '/stores',
    access: 'public',
    query: regionQuerySchema.extend({
      lat: degreesSchema.pipe(coordinatesSchema.shape.lat).optional(),
      lng: degreesSchema.pipe(coordinatesSchema.shape.lng).optional(),
      zip: postalCodeSearchSchema.optional(),
      /** Lists only the stores that take this offer, as the user activated it if they have. */
      offerId: idSchema.optional(),
      limit: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(MAX_STORE_COUNT)
        .default(DEFAULT_STORE_COUNT),
    }),
    response: storeSearchResultSchema,
  },
} satisfies RouteGroup;
