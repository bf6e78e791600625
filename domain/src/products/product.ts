import {z} from 'zod';
import {DAY_MS, expandUpcE, instantSchema, normalizeGtin} from '../common';
import {nutrientsSchema} from './nutrients';
import {nutriScoreSchema} from './nutriScore';

export const PRODUCT_CACHE_TTL_MS = 7 * DAY_MS;
export const MAX_PRODUCT_BATCH_SIZE = 200;

export const productFactsSchema = z.object({
  name: z.string().nullable(),
  brand: z.string().nullable(),
  /** As printed, such as "32 oz". */
  packageSize: z.string().nullable(),
  imageUrl: z.string().nullable(),
  /** Keeps its line breaks, which can separate ingredients. */
  ingredients: z.string().nullable(),
  /** Names from `normalizeAllergenTags`. An empty list never means "free from". */
  allergens: z.array(z.string()),
  /** The allergens that the product may contain. */
  traces: z.array(z.string()),
  nutriScore: nutriScoreSchema.nullable(),
  nutrients: nutrientsSchema.nullish(),
});
export type ProductFacts = z.infer<typeof productFactsSchema>;

export const productSchema = z.object({
  /** The printed form from `formatGtin`, not a GTIN-14. */
  barcode: z.string(),
  ...productFactsSchema.shape,
  source: z.enum(['open_food_facts_api', 'open_food_facts_export']),
  fetchedAt: instantSchema,
});
export type Product = z.infer<typeof productSchema>;

export function isProductFresh({fetchedAt}: Product, now: Date): boolean {
  return now.getTime() - Date.parse(fetchedAt) < PRODUCT_CACHE_TTL_MS;
}

/** Returns the GTIN-14 of a barcode whose symbology is unknown. Eight digits are a UPC-E only if they are no EAN-8. */
export function parseBarcode(barcode: string): string | null {
  return normalizeGtin(barcode) ?? normalizeGtin(expandUpcE(barcode) ?? '');
}
