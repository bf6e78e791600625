import {calculateCheckDigit, expandUpcE, normalizeGtin} from '../common';

/** Shorter codes are PLUs or retailers' item numbers, except for a complete EAN-8 or UPC-E. */
const MIN_BARCODE_LENGTH = 10;

export function stripLeadingZeros(itemCode: string): string {
  return itemCode.replace(/[\s-]/g, '').replace(/^0+/, '');
}

/**
 * Returns each GTIN-14 that a printed code can denote. Retailers drop leading
 * zeros or the check digit, and a code without its check digit passes
 * validation one time in ten, so both readings are returned.
 */
export function getGtinReadings(itemCode: string): string[] {
  const digits = stripLeadingZeros(itemCode);
  if (!/^\d+$/.test(digits)) {
    return [];
  }
  const barcodes =
    digits.length >= MIN_BARCODE_LENGTH
      ? [digits, digits + calculateCheckDigit(digits)].map(barcode =>
          barcode.padStart(14, '0'),
        )
      : itemCode.length === 8
        ? [itemCode, expandUpcE(itemCode) ?? '']
        : [];
  return barcodes.flatMap(barcode => normalizeGtin(barcode) ?? []);
}
