import {
  normalizeText,
  type OfferInput,
  type StoreInput,
} from '@cartpenny/domain';
import {hash} from 'node:crypto';

interface IdentifiedValues {
  externalId?: string | null;
}

export interface StoredIdentity {
  id: string;
  importKey: string | null;
  externalId: string | null;
}

/** Returns a short, fixed-length identity that ignores case and accents. */
export function createImportKey(...parts: string[]): string {
  return hash('sha1', normalizeText(parts.join('\0')), 'base64url');
}

export function createOfferKey({
  externalId,
  title,
  startsAt,
  regions,
}: OfferInput): string {
  return externalId
    ? createImportKey(externalId)
    : createImportKey(title, startsAt, ...regions);
}

export function createStoreKey({
  externalId,
  retailerId,
  address,
  city,
  state,
  lat,
  lng,
}: StoreInput): string {
  if (externalId) {
    // A spreadsheet drops leading zeros, and an export can write 206 as 206.0.
    return createImportKey(retailerId, externalId.replace(/^#?0*|\.0$/g, ''));
  }
  return address && city
    ? createImportKey(retailerId, address, city, state)
    : createImportKey(retailerId, lat.toFixed(4), lng.toFixed(4));
}

/** True if both records have an id, given that their keys differ. */
export function hasOtherId<Values extends IdentifiedValues>(
  values: Values,
  stored: NoInfer<Values> & StoredIdentity,
  createKey: (values: Values) => string,
): boolean {
  if (!values.externalId || stored.importKey === null) {
    return false;
  }
  // An unknown id exists unless the record's own values explain its key.
  return stored.externalId === null
    ? stored.importKey !== createKey(stored)
    : stored.externalId !== '';
}

/** Returns the columns that save a form's id in `stored`. Empty text keeps an id that the form could not show. */
export function getIdentityUpdate<Values extends IdentifiedValues>(
  values: Values,
  stored: IdentifiedValues,
  createKey: (values: Values) => string,
): {externalId?: string; importKey?: string | null} {
  const externalId = values.externalId ?? stored.externalId;
  if (externalId) {
    return {externalId, importKey: createKey({...values, externalId})};
  }
  return stored.externalId
    ? {externalId: '', importKey: null}
    : {externalId: undefined};
}
