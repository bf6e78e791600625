import {z} from 'zod';
import {expandUpcE, normalizeGtin} from '../common';
import {splitList} from './fields';

const SHORT_BARCODE_LENGTH = 8;
/** Scientific notation, or the zeros that remain after it is formatted as a number again. */
const ROUNDED_NUMBER_PATTERN =
  /\d(?:[.,]\d{1,20})?e\+?\d{1,3}|\b\d{5,7}0{6,7}\b/i;
const GROUPED_NUMBER_PATTERN = /^\d{1,3}([,.]\d{3})+$/;

/** Returns the GTIN-14 of a typed barcode, restoring the leading zeros that a spreadsheet drops. */
function parseBarcode(text: string): string | null {
  const digits = text.replace(/\.0+$|[\s-]/g, '');
  if (!/^\d{6,14}$/.test(digits)) {
    return null;
  }
  const shortBarcode = digits.padStart(SHORT_BARCODE_LENGTH, '0');
  // GS1 reserves EAN-8 codes that start with 0 for use inside a company, so such a code is a UPC-E.
  const upcA = shortBarcode.startsWith('0') ? expandUpcE(shortBarcode) : null;
  return normalizeGtin(upcA ?? digits.padStart(14, '0'));
}

function splitBarcodes(text: string): string[] {
  if (GROUPED_NUMBER_PATTERN.test(text)) {
    return [text.replace(/\D/g, '')];
  }
  return splitList(text, /[,;|\r\n]/).flatMap(item => {
    // A space separates barcodes, or the digit groups of one, as in "0 36000 29145 2".
    const parts = item.split(/\s+/);
    return parts.every(part => part.length >= SHORT_BARCODE_LENGTH)
      ? parts
      : item;
  });
}

/** Parses a typed list of barcodes to GTIN-14 values. */
export const barcodeListSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    const roundedNumber = ROUNDED_NUMBER_PATTERN.exec(text)?.[0];
    if (roundedNumber) {
      context.addIssue(
        `A spreadsheet rounded the barcode ${roundedNumber} through scientific notation. Format the column as Text and enter it again`,
      );
      return z.NEVER;
    }
    return splitBarcodes(text).flatMap(barcode => {
      const gtin = parseBarcode(barcode);
      if (!gtin) {
        context.addIssue(
          `${barcode.slice(0, 40)} is not a valid barcode. Enter every digit, including the last one`,
        );
      }
      return gtin ?? [];
    });
  });
