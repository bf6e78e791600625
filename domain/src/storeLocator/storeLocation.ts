import {z} from 'zod';
import {coordinatesSchema, idSchema} from '../common';

/** The number of stores that a search returns unless it sets `limit`. */
export const DEFAULT_STORE_COUNT = 50;

export const storeLocationSchema = coordinatesSchema.extend({
  id: idSchema,
  retailerId: idSchema,
  name: z.string(),
  address: z.string(),
  city: z.string(),
  state: z.string(),
  postalCode: z.string(),
  region: z.string(),
  /** Great-circle distance from the origin of the search. */
  distanceKm: z.number(),
});
export type StoreLocation = z.infer<typeof storeLocationSchema>;

export const storeSearchResultSchema = z.object({
  origin: coordinatesSchema,
  /** Such as "Allston, MA 02134"; null for a search by coordinates. */
  placeName: z.string().nullable(),
  /** Ordered by distance, then by id. */
  stores: z.array(storeLocationSchema),
});
export type StoreSearchResult = z.infer<typeof storeSearchResultSchema>;

/** Returns "12 Oak St, Chicago, IL 60601", omitting empty parts. */
export function formatStoreAddress({
  address,
  city,
  state,
  postalCode,
}: Pick<StoreLocation, 'address' | 'city' | 'state' | 'postalCode'>): string {
  return [address, city, `${state} ${postalCode}`.trim()]
    .filter(Boolean)
    .join(', ');
}
