import {z} from 'zod';

export const MAX_POSTAL_CODE_INPUT_LENGTH = 20;

const ZIP_CODE_PATTERN = /^(\d{5})(?:\d{4})?$/;
const CANADIAN_CODE_PATTERN = /^([A-Z]\d[A-Z])(?:\d[A-Z]\d)?$/;
const FORMAT_MESSAGE =
  'Enter a ZIP code like 60614, or a postal code like M5V 3L9';

/** Returns a five-digit ZIP code or the first three characters of a Canadian postal code, or null. */
export function normalizePostalCode(input: string): string | null {
  const code = input
    .normalize('NFKC')
    .replace(/[\s+\u2010-\u2015-]/g, '')
    .toUpperCase();
  return (
    (ZIP_CODE_PATTERN.exec(code) ?? CANADIAN_CODE_PATTERN.exec(code))?.[1] ??
    null
  );
}

/** `postalCode` must be normalized. */
export function getPostalCodeRegion(postalCode: string): string {
  return ZIP_CODE_PATTERN.test(postalCode) ? 'US' : 'CA';
}

export const postalCodeSearchSchema = z
  .string()
  .max(MAX_POSTAL_CODE_INPUT_LENGTH, FORMAT_MESSAGE)
  .transform(normalizePostalCode)
  .pipe(z.string(FORMAT_MESSAGE));
