import {
  ACCOUNT_EXPORT_VERSION,
  ApiError,
  buildRoutePath,
  DAY_MS,
  EXPORT_LINK_LIFETIME_DAYS,
  routeTable,
} from '@cartpenny/domain';
import {isString} from 'es-toolkit';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import type {ChunkWriter} from '../../http/routeHandler';
import {
  createSignature,
  isValidSignature,
} from '../../security/expiringSignature';
import type {StoredUser} from '../auth';
import {findMedia} from '../media';
import {findOfferTitles, findRetailerNames} from './accountRepository';
import {
  readUserRecords,
  type ExportedRecord,
  type RecordKind,
} from './exportRepository';

const IMAGE_LINK_PURPOSE = 'exported-image';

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

/** Yields the user's records, then the names of the offers and retailers that they reference. */
async function* readExportedRecords(
  context: ServerContext,
  transaction: Database,
  user: StoredUser,
): AsyncGenerator<RecordKind> {
  const offerIds = new Set<unknown>();
  const retailerIds = new Set<unknown>();

  async function* completeBatches({
    name,
    batches,
  }: RecordKind): AsyncGenerator<ExportedRecord[]> {
    for await (const records of batches) {
      for (const record of records) {
        offerIds.add(record.offerId);
        retailerIds.add(record.retailerId);
        if (name === 'media') {
          Object.assign(record, createImageLink(context, String(record.key)));
        }
      }
      yield records;
    }
  }

  for await (const kind of readUserRecords(transaction, user)) {
    yield {name: kind.name, batches: completeBatches(kind)};
  }
  yield {
    name: 'offers',
    batches: [
      await findOfferTitles(
        transaction,
        user.id,
        [...offerIds].filter(isString),
      ),
    ],
  };
  yield {
    name: 'retailers',
    batches: [
      await findRetailerNames(transaction, [...retailerIds].filter(isString)),
    ],
  };
}

/** Writes the JSON of `accountExportSchema`, one record per line, from one snapshot so that the records agree. */
export function writeAccountExport(
  context: ServerContext,
  user: StoredUser,
  writeChunk: ChunkWriter,
): Promise<void> {
  const exportedAt = context.clock.now().toISOString();
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => {
      let kindPrefix = `{"version":${ACCOUNT_EXPORT_VERSION},"exportedAt":"${exportedAt}","records":{`;
      for await (const {name, batches} of readExportedRecords(
        context,
        transaction,
        user,
      )) {
        await writeChunk(`${kindPrefix}\n"${name}":[`);
        kindPrefix = '\n],';
        let recordCount = 0;
        for await (const records of batches) {
          await writeChunk(
            records
              .map(
                record =>
                  `${recordCount++ > 0 ? ',' : ''}\n${JSON.stringify(record)}`,
              )
              .join(''),
          );
        }
      }
      await writeChunk('\n]}}\n');
    });
}
