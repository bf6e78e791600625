import {
  ApiError,
  containsSignInSecret,
  createNotFoundError,
  MAX_SYNCED_SCAN_COUNT,
  parseScanContent,
  SCAN_PAGE_SIZE,
  unescapeScanValue,
  type OperationResult,
  type RouteResponse,
  type RouteTable,
  type ScanOperation,
  type ScanRecord,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {decodeCursor, readGeneration} from '../../database/generation';
import type {Database} from '../../database/schema';
import {lockUser} from '../auth';
import {listCachedProducts} from '../products';
import {
  clearScans,
  countOtherScans,
  deleteScans,
  findHistory,
  insertScans,
  listChangedScans,
  saveHistory,
  updateScan,
  type ScanHistory,
} from './scanRepository';

const HISTORY_FULL_ERROR = new ApiError(
  422,
  'scan_history_full',
  `an account holds at most ${MAX_SYNCED_SCAN_COUNT} scans`,
).toJSON();

/**
 * A cursor from before a restore restarts the feed. The device's earlier copies are then all under `clearedRevision`,
 * which is a cursor of the new generation, so it keeps only the scans that the feed sends again.
 */
export async function listScanChanges(
  context: ServerContext,
  userId: string,
  since: number,
): Promise<RouteResponse<RouteTable['scans']['listChanges']>> {
  const {database} = context;
  const generation = await readGeneration(database);
  const sinceRevision = decodeCursor(generation, since) ?? 0;
  const rows = await listChangedScans(database, userId, sinceRevision);
  const {clearedRevision} = await findHistory(database, userId);
  const scans = rows.flatMap(({escapedValue, ...row}) =>
    escapedValue === null
      ? []
      : {
          ...row,
          escapedValue,
          createdRevision: generation + row.createdRevision,
        },
  );
  const gtins = scans.flatMap(({escapedValue, format}) => {
    const content = parseScanContent(unescapeScanValue(escapedValue), format);
    return content.contentType === 'product' ? content.gtin : [];
  });
  return {
    scans,
    products: gtins.length > 0 ? await listCachedProducts(context, gtins) : [],
    deletedIds: rows.flatMap(row => (row.escapedValue === null ? row.id : [])),
    clearedRevision: generation + clearedRevision,
    revision: generation + (rows.at(-1)?.revision ?? sinceRevision),
    hasMore: rows.length === SCAN_PAGE_SIZE,
  };
}

/** Returns the leading `scans` that the account has room for. */
async function limitToCapacity(
  transaction: Database,
  userId: string,
  scans: ScanRecord[],
  revision: number,
): Promise<ScanRecord[]> {
  // Every scan took a revision, so most accounts need no count.
  if (revision + scans.length <= MAX_SYNCED_SCAN_COUNT) {
    return scans;
  }
  const scanCount = await countOtherScans(
    transaction,
    userId,
    scans.map(({id}) => id),
  );
  return scans.slice(0, Math.max(0, MAX_SYNCED_SCAN_COUNT - scanCount));
}

/** Returns the latest revision that a device at `cursor` has received. */
async function findReceivedRevision(
  transaction: Database,
  history: ScanHistory,
  cursor: number,
): Promise<number> {
  const generation = await readGeneration(transaction, cursor);
  const isCurrent = generation === (await readGeneration(transaction));
  return Math.min(
    cursor - generation,
    isCurrent ? history.revision : history.restoredRevision,
  );
}

export function applyScanOperations(
  database: Database,
  userId: string,
  operations: ScanOperation[],
): Promise<OperationResult[]> {
  return database.transaction().execute(async transaction => {
    // Revisions are assigned under this lock, so they commit in order and a cursor misses none.
    if (!(await lockUser(transaction, userId))) {
      throw createNotFoundError('user', userId);
    }
    const history = await findHistory(transaction, userId);
    let {revision, clearedRevision} = history;

    // No operation affects a scan that is created after it, so one insert can precede the rest.
    const newScans = await limitToCapacity(
      transaction,
      userId,
      operations.flatMap(operation =>
        operation.type === 'create' && !containsSignInSecret(operation)
          ? operation.scan
          : [],
      ),
      revision,
    );
    await insertScans(transaction, userId, newScans, revision + 1);
    revision += newScans.length;

    for (const operation of operations) {
      if (operation.type === 'delete') {
        await deleteScans(transaction, userId, operation.scanIds, revision + 1);
        revision += operation.scanIds.length;
      } else if (operation.type === 'clear') {
        clearedRevision = Math.max(
          clearedRevision,
          await findReceivedRevision(
            transaction,
            history,
            operation.throughRevision,
          ),
        );
      } else if (operation.type !== 'create') {
        await updateScan(transaction, userId, operation, ++revision);
      }
    }
    if (clearedRevision > history.clearedRevision) {
      await clearScans(transaction, userId, clearedRevision);
    }
    await saveHistory(transaction, {...history, revision, clearedRevision});

    const acceptedScans = new Set(newScans);
    return operations.map(operation => ({
      id: operation.id,
      error:
        operation.type === 'create' &&
        !acceptedScans.has(operation.scan) &&
        !containsSignInSecret(operation)
          ? HISTORY_FULL_ERROR
          : null,
    }));
  });
}
