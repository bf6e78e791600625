import {
  normalizeText,
  type OfferInput,
  type StoreInput,
} from '@cartpenny/domain';
import {hash} from 'node:crypto';

/** Returns a short, fixed-length identity that ignores case and accents. */
export function createImportKey(...parts: string[]): string {
  return hash('sha1', normalizeText(parts.join('\0')), 'base64url');
}

export function createOfferKey(
  {title, startsAt, regions}: OfferInput,
  reference?: string,
): string {
  return reference
    ? createImportKey(reference)
    : createImportKey(title, startsAt, ...regions);
}

export function createStoreKey(
  {retailerId, address, city, state, lat, lng}: StoreInput,
  storeNumber?: string,
): string {
  if (storeNumber) {
    // A spreadsheet drops leading zeros, and an export can write 206 as 206.0.
    return createImportKey(retailerId, storeNumber.replace(/^#?0*|\.0$/g, ''));
  }
  return address && city
    ? createImportKey(retailerId, address, city, state)
    : createImportKey(retailerId, lat.toFixed(4), lng.toFixed(4));
}
