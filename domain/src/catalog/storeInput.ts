import {z} from 'zod';
import {
  getPostalCodeRegion,
  normalizePostalCode,
  storeLocationSchema,
} from '../storeLocator';
import {
  createLineSchema,
  externalIdSchema,
  marketSchema,
  numberTextSchema,
  requireValidFields,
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
  externalId: externalIdSchema,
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

const postalCodeCheck = z.refine<StoreInput>(
  ({postalCode, region}) => {
    const code = normalizePostalCode(postalCode);
    return code ? getPostalCodeRegion(code) === region : postalCode === '';
  },
  {
    path: ['postalCode'],
    error: ({input}) =>
      (input as StoreInput).region === 'CA'
        ? 'Enter a postal code like M5V 3L9'
        : 'Enter a ZIP code like 60614',
    when: requireValidFields('postalCode', 'region'),
  },
);

export const storeInputSchema = z.object(storeFields).check(postalCodeCheck);

export const storeFormSchema = z
  .object({
    ...storeFields,
    lat: numberTextSchema.pipe(storeFields.lat),
    lng: numberTextSchema.pipe(storeFields.lng),
  })
  .check(postalCodeCheck);

export const catalogStoreSchema = storeLocationSchema
  .omit({distanceKm: true})
  .extend({retailerName: z.string(), externalId: z.string().nullable()});
export type CatalogStore = z.infer<typeof catalogStoreSchema>;
