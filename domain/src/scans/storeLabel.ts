const STORE_LABEL_PREFIXES = [
  '002', // UPC-A number system 2: variable measure.
  '004', // UPC-A number system 4: restricted to one company.
  '02', // EAN-13 prefixes 20 to 29: restricted to one region.
  '0000000', // EAN-8 prefixes 0 and 2: restricted to one company.
  '0000002',
  '9', // GTIN-14 indicator 9: variable measure.
];

/**
 * Returns whether a GTIN-14 is a restricted-circulation or variable-measure code.
 * Retailers reuse these numbers, so a lookup can return an unrelated product.
 */
export function isStoreLabel(gtin: string): boolean {
  return STORE_LABEL_PREFIXES.some(prefix => gtin.startsWith(prefix));
}
