import {
  ACCOUNT_EXPORT_VERSION,
  ApiError,
  buildRoutePath,
  DAY_MS,
  EXPORT_LINK_LIFETIME_DAYS,
  routeTable,
  type AccountExport,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {
  createSignature,
  isValidSignature,
} from '../../security/expiringSignature';
import type {StoredUser} from '../auth';
import {findMedia} from '../media';
import {findOfferTitles, findRetailerNames} from './accountRepository';
import {readUserRecords, type ExportedRecord} from './exportRepository';

const IMAGE_LINK_PURPOSE = 'exported-image';

function listReferencedIds(
  records: ExportedRecord[],
  column: string,
): string[] {
  return [...new Set(records.map(record => record[column]))].filter(
    id => typeof id === 'string',
  );
}

/** The link is signed, because the browser that opens it has no session token. */
function createImageLink(
  context: ServerContext,
  key: string,
): {url: string; urlExpiresAt: string} {
  const expiresAtMs =
    context.clock.now().getTime() + EXPORT_LINK_LIFETIME_DAYS * DAY_MS;
  const path = buildRoutePath(routeTable.accounts.getExportedImage, {key});
  const signature = createSignature(
    context,
    IMAGE_LINK_PURPOSE,
    key,
    expiresAtMs,
  );
  return {
    url: `${context.config.PUBLIC_URL}${path}?signature=${signature}`,
    urlExpiresAt: new Date(expiresAtMs).toISOString(),
  };
}

export async function getExportedImagePath(
  context: ServerContext,
  key: string,
  signature: string,
): Promise<string> {
  if (
    !isValidSignature(context, IMAGE_LINK_PURPOSE, key, signature) ||
    !(await findMedia(context.database, key))
  ) {
    throw new ApiError(
      404,
      'not_found',
      `the link to image ${key} is invalid or has expired; export the account again for a new link`,
    );
  }
  return context.mediaStorage.getImagePath(key);
}

/** Returns the user's records, with the names of the offers and retailers that they reference. */
export async function exportAccount(
  context: ServerContext,
  user: StoredUser,
): Promise<AccountExport> {
  const {database, clock} = context;
  const {media = [], ...recordsByTable} = await readUserRecords(database, user);
  const records = Object.values(recordsByTable).flat();
  const [offers, retailers] = await Promise.all([
    findOfferTitles(database, listReferencedIds(records, 'offerId')),
    findRetailerNames(database, listReferencedIds(records, 'retailerId')),
  ]);
  return {
    version: ACCOUNT_EXPORT_VERSION,
    exportedAt: clock.now().toISOString(),
    records: {
      ...recordsByTable,
      media: media.map(image => ({
        ...image,
        ...createImageLink(context, String(image.key)),
      })),
      offers,
      retailers,
    },
  };
}
