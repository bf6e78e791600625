import {z} from 'zod';
import {
  getPostalCodeRegion,
  normalizePostalCode,
  storeLocationSchema,
} from '../storeLocator';
import {
  createLineSchema,
  marketSchema,
  numberTextSchema,
  retailerIdSchema,
} from './fields';

/** Returns "02134", "02134-1001" or "M5V 3L9", restoring the leading zeros that a spreadsheet drops. */
export function formatStorePostalCode(text: string): string {
  const code = text.replace(/\.0+$|[\s-]/g, '').toUpperCase();
  if (/^\d{3,5}$/.test(code)) {
    return code.padStart(5, '0');
  }
  return /^\d{7,9}$/.test(code)
    ? code.padStart(9, '0').replace(/^\d{5}/, '$&-')
    : code.replace(/^[A-Z]\d[A-Z](?=.)/, '$& ');
}

// The ranges cover the US, its territories and Canada, and so refuse swapped coordinates and a lost minus sign.
const storeFields = {
  retailerId: retailerIdSchema,
  name: createLineSchema(120, 'Enter a name'),
  address: createLineSchema(200),
  city: createLineSchema(80),
  state: createLineSchema(40),
  postalCode: createLineSchema(20).overwrite(formatStorePostalCode),
  region: marketSchema,
  lat: z
    .number()
    .refine(
      lat => lat >= -15 && lat <= 84,
      'Enter a latitude in the US or Canada, like 34.0544',
    ),
  lng: z
    .number()
    .refine(
      lng => Math.abs(lng) <= 180 && (lng <= -52 || lng >= 144),
      'Enter a longitude in the US or Canada, like -118.3819',
    ),
};

export type StoreInput = z.output<z.ZodObject<typeof storeFields>>;

function checkPostalCode(
  {postalCode, region}: StoreInput,
  context: z.RefinementCtx,
): void {
  const code = normalizePostalCode(postalCode);
  if (postalCode !== '' && (!code || getPostalCodeRegion(code) !== region)) {
    context.addIssue({
      code: 'custom',
      path: ['postalCode'],
      message:
        region === 'CA'
          ? 'Enter a postal code like M5V 3L9'
          : 'Enter a ZIP code like 60614',
    });
  }
}

export const storeInputSchema = z
  .object(storeFields)
  .superRefine(checkPostalCode);

export const storeFormSchema = z
  .object({
    ...storeFields,
    lat: numberTextSchema.pipe(storeFields.lat),
    lng: numberTextSchema.pipe(storeFields.lng),
  })
  .superRefine(checkPostalCode);

export const catalogStoreSchema = storeLocationSchema
  .omit({distanceKm: true})
  .extend({retailerName: z.string()});
export type CatalogStore = z.infer<typeof catalogStoreSchema>;
