import {
  ACCOUNT_EXPORT_VERSION,
  buildRoutePath,
  routeTable,
  type AccountExport,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {StoredUser} from '../auth/userRepository';
import {findOfferTitles, findRetailerNames} from './accountRepository';
import {readUserRecords, type ExportedRecord} from './exportRepository';

function listReferencedIds(
  records: ExportedRecord[],
  column: string,
): string[] {
  return [...new Set(records.map(record => record[column]))].filter(
    id => typeof id === 'string',
  );
}

/** Returns the user's records, with the names of the offers and retailers that they reference. */
export async function exportAccount(
  {database, clock, config}: ServerContext,
  user: StoredUser,
): Promise<AccountExport> {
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
        url:
          config.PUBLIC_URL + buildRoutePath(routeTable.media.getImage, image),
      })),
      offers,
      retailers,
    },
  };
}
