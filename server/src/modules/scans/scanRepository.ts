import {
  SCAN_PAGE_SIZE,
  type LinkVerdict,
  type ScanOperation,
  type ScanRecord,
} from '@cartpenny/domain';
import {sql, type Selectable, type UpdateObject} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export type ScanHistory = Selectable<Tables['scanHistories']>;
type ScanUpdate = Extract<ScanOperation, {scanId: string}>;

export async function findHistory(
  database: Database,
  userId: string,
): Promise<ScanHistory> {
  const history = await database
    .selectFrom('scanHistories')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return (
    history ?? {userId, revision: 0, clearedRevision: 0, restoredRevision: 0}
  );
}

export async function saveHistory(
  transaction: Database,
  history: ScanHistory,
): Promise<void> {
  await transaction
    .insertInto('scanHistories')
    .values(history)
    .onConflict(conflict => conflict.column('userId').doUpdateSet(history))
    .execute();
}

export async function recordRestoredRevisions(
  transaction: Database,
): Promise<void> {
  await transaction
    .updateTable('scanHistories')
    .set(({ref}) => ({restoredRevision: ref('revision')}))
    .execute();
}

export function listChangedScans(
  database: Database,
  userId: string,
  since: number,
): Promise<Selectable<Tables['scans']>[]> {
  return database
    .selectFrom('scans')
    .selectAll()
    .where('userId', '=', userId)
    .where('revision', '>', since)
    .orderBy('revision')
    .limit(SCAN_PAGE_SIZE)
    .execute();
}

/** Counts the user's undeleted scans, other than `excludedIds`. */
export async function countOtherScans(
  database: Database,
  userId: string,
  excludedIds: string[],
): Promise<number> {
  const {scanCount} = await database
    .selectFrom('scans')
    .select(({fn}) => fn.countAll<number>().as('scanCount'))
    .where('userId', '=', userId)
    .where('escapedValue', 'is not', null)
    .where(sql<boolean>`id <> all(${excludedIds}::uuid[])`)
    .executeTakeFirstOrThrow();
  return scanCount;
}

/** Uses one revision per scan, from `firstRevision`. An existing id is left unchanged. */
export async function insertScans(
  transaction: Database,
  userId: string,
  scans: ScanRecord[],
  firstRevision: number,
): Promise<void> {
  if (scans.length === 0) {
    return;
  }
  await transaction
    .insertInto('scans')
    .values(
      scans.map((scan, index) => ({
        ...scan,
        userId,
        createdRevision: firstRevision + index,
        revision: firstRevision + index,
      })),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

function createAssignments(update: ScanUpdate): UpdateObject<Tables, 'scans'> {
  switch (update.type) {
    case 'set_verdict':
      return {
        linkVerdict: sql<LinkVerdict>`case when link_verdict = 'unsafe' and ${update.linkVerdict === 'unknown'} then link_verdict else ${update.linkVerdict} end`,
      };
    case 'set_favorite':
      return {
        isFavorite: sql`case when favorite_changed_at < ${update.changedAt} then ${update.isFavorite} else is_favorite end`,
        favoriteChangedAt: sql`greatest(favorite_changed_at, ${update.changedAt})`,
      };
    case 'set_label': {
      const isIgnored = sql`escaped_value is null or label_changed_at >= ${update.changedAt}`;
      return {
        name: sql`case when ${isIgnored} then name else ${update.name} end`,
        retailerId: sql`case when ${isIgnored} then retailer_id else ${update.retailerId} end`,
        labelChangedAt: sql`greatest(label_changed_at, ${update.changedAt})`,
      };
    }
  }
}

/** An update that loses still takes `revision`, so that its device receives the winning value. */
export async function updateScan(
  transaction: Database,
  userId: string,
  update: ScanUpdate,
  revision: number,
): Promise<void> {
  await transaction
    .updateTable('scans')
    .set({...createAssignments(update), revision})
    .where('userId', '=', userId)
    .where('id', '=', update.scanId)
    .execute();
}

/** Uses one revision per id, from `firstRevision`. */
export async function deleteScans(
  transaction: Database,
  userId: string,
  scanIds: string[],
  firstRevision: number,
): Promise<void> {
  await sql`
    update scans set escaped_value = null, name = null, retailer_id = null, revision = ${firstRevision} + deleted.ordinal - 1
    from unnest(${scanIds}::uuid[]) with ordinality as deleted (id, ordinal)
    where scans.user_id = ${userId} and scans.id = deleted.id
  `.execute(transaction);
}

/** Keeps each row's revision: devices learn of the deletion from the history's `clearedRevision`. */
export async function clearScans(
  transaction: Database,
  userId: string,
  throughRevision: number,
): Promise<void> {
  await transaction
    .updateTable('scans')
    .set({escapedValue: null, name: null, retailerId: null})
    .where('userId', '=', userId)
    .where('createdRevision', '<=', throughRevision)
    .where('escapedValue', 'is not', null)
    .execute();
}
