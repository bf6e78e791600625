import {PREFERENCE_PAGE_SIZE, type PreferenceEdit} from '@cartpenny/domain';
import {sql, type Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export type StoredEdit = PreferenceEdit & {revision: number};

function convertRow({
  editId,
  valueJson,
  name,
  key,
  editedAt,
  revision,
}: Selectable<Tables['preferences']>): StoredEdit {
  return {
    id: editId,
    name,
    key,
    value: JSON.parse(valueJson),
    editedAt,
    revision,
  };
}

/** Serializes the user's writers until the commit, so that revisions become visible in order. */
export async function lockPreferences(
  transaction: Database,
  userId: string,
): Promise<{revision: number; entryCount: number}> {
  await sql`select pg_advisory_xact_lock(hashtext('preferences'), hashtext(${userId}))`.execute(
    transaction,
  );
  return transaction
    .selectFrom('preferences')
    .select([
      sql<number>`coalesce(max(revision), 0)`.as('revision'),
      sql<number>`count(*)`.as('entryCount'),
    ])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function findEditsByKeys(
  database: Database,
  userId: string,
  keys: string[],
): Promise<StoredEdit[]> {
  const rows = await database
    .selectFrom('preferences')
    .selectAll()
    .where('userId', '=', userId)
    .where(sql<boolean>`key = any(${keys})`)
    .execute();
  return rows.map(convertRow);
}

export async function listEditsAfter(
  database: Database,
  userId: string,
  revision: number,
): Promise<StoredEdit[]> {
  const rows = await database
    .selectFrom('preferences')
    .selectAll()
    .where('userId', '=', userId)
    .where('revision', '>', revision)
    .orderBy('revision')
    .limit(PREFERENCE_PAGE_SIZE)
    .execute();
  return rows.map(convertRow);
}

export async function saveEdits(
  transaction: Database,
  userId: string,
  edits: StoredEdit[],
): Promise<void> {
  if (edits.length === 0) {
    return;
  }
  await transaction
    .insertInto('preferences')
    .values(
      edits.map(({id, value, ...columns}) => ({
        ...columns,
        userId,
        editId: id,
        valueJson: JSON.stringify(value),
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['userId', 'name', 'key']).doUpdateSet(({ref}) => ({
        valueJson: ref('excluded.valueJson'),
        editId: ref('excluded.editId'),
        editedAt: ref('excluded.editedAt'),
        revision: ref('excluded.revision'),
      })),
    )
    .execute();
}
