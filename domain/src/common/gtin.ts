import {z} from 'zod';

const GTIN_LENGTH = 14;

/** Returns the GS1 check digit of `digits`, which excludes the check digit. */
export function calculateCheckDigit(digits: string): number {
  let weightedSum = 0;
  for (let offset = 0; offset < digits.length; offset++) {
    const weight = offset % 2 === 0 ? 3 : 1;
    weightedSum += Number(digits[digits.length - 1 - offset]) * weight;
  }
  return (10 - (weightedSum % 10)) % 10;
}

/**
 * Returns the GTIN-14 of an EAN-8, UPC-A, EAN-13 or GTIN-14, or null if the
 * length or check digit is invalid. Expand a UPC-E with `expandUpcE` first.
 */
export function normalizeGtin(barcode: string): string | null {
  const isValid =
    /^(\d{8}|\d{12,14})$/.test(barcode) &&
    calculateCheckDigit(barcode.slice(0, -1)) === Number(barcode.slice(-1));
  return isValid ? barcode.padStart(GTIN_LENGTH, '0') : null;
}

/** Returns the 12-digit UPC-A of an 8-digit UPC-E, or null for other input. */
export function expandUpcE(barcode: string): string | null {
  if (!/^[01]\d{7}$/.test(barcode)) {
    return null;
  }
  const patternDigit = Number(barcode[6]);
  const checkDigit = barcode.slice(7);
  if (patternDigit <= 2) {
    return `${barcode.slice(0, 3)}${patternDigit}0000${barcode.slice(3, 6)}${checkDigit}`;
  }
  if (patternDigit <= 4) {
    const splitIndex = patternDigit + 1;
    return `${barcode.slice(0, splitIndex)}00000${barcode.slice(splitIndex, 6)}${checkDigit}`;
  }
  return `${barcode.slice(0, 6)}0000${patternDigit}${checkDigit}`;
}

/** Returns a GTIN-14 at the shortest length printed on packages: 8, 12, 13 or 14 digits. */
export function formatGtin(gtin: string): string {
  return gtin.replace(/^(0{6}|00?)/, '');
}

export const gtinSchema = z
  .string()
  .refine(
    value => normalizeGtin(value) === value,
    'must be a GTIN-14 with a valid check digit',
  );
