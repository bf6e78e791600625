import type {ItemRecord, ListOperation} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {Database} from '../../database/schema';
import {selectItemArray} from './changeRepository';
import type {StoredList} from './listRepository';

export interface BatchState {
  isMember: boolean;
  /** Zero if the batch adds no item. */
  itemCount: number;
  /** The batch's operations that an earlier request applied. */
  appliedIds: string[];
  /** The items that the batch addresses, with tombstones. */
  items: ItemRecord[];
}

/** Call this after `lockList`: a statement that waits for the lock reads an older snapshot. */
export async function readBatchState(
  transaction: Database,
  userId: string,
  listId: string,
  operations: ListOperation[],
): Promise<BatchState> {
  const operationIds = operations.map(({id}) => id);
  const itemIds = operations.flatMap(({edit}) =>
    'itemId' in edit ? edit.itemId : [],
  );
  const hasAdditions = operations.some(({edit}) => edit.kind === 'addItem');
  const {rows} = await sql<BatchState>`select
    exists(select from list_members where list_id = ${listId} and user_id = ${userId}) as is_member,
    (select count(*) from list_items where ${hasAdditions} and list_id = ${listId} and not deleted) as item_count,
    array(select id::text from list_operations where list_id = ${listId} and id = any(${operationIds})) as applied_ids,
    ${selectItemArray(sql`list_id = ${listId} and id = any(${itemIds})`)} as items
  `.execute(transaction);
  return rows[0]!;
}

/** Writes the list, its changed items and the applied operations' ids in one round trip. */
export async function writeBatch(
  transaction: Database,
  list: StoredList,
  items: ItemRecord[],
  operationIds: string[],
  now: Date,
): Promise<void> {
  await sql`
    with written_items as (
      insert into list_items (list_id, revision, id, text, barcode, quantity, checked, position,
        deleted, versions, updated_by, updated_at)
      select ${list.id}, ${list.revision}, item.*
      from jsonb_to_recordset(${JSON.stringify(items)}) as item(id uuid, text text, barcode text,
        quantity integer, checked boolean, "position" double precision, deleted boolean,
        versions jsonb, "updatedBy" uuid, "updatedAt" timestamptz)
      on conflict (id, list_id) do update set
        revision = excluded.revision, text = excluded.text, barcode = excluded.barcode,
        quantity = excluded.quantity, checked = excluded.checked, position = excluded.position,
        deleted = excluded.deleted, versions = excluded.versions,
        updated_by = excluded.updated_by, updated_at = excluded.updated_at
    ), written_operations as (
      insert into list_operations (id, list_id, applied_at)
      select unnest(${operationIds}::uuid[]), ${list.id}, ${now}
    )
    update lists set revision = ${list.revision}, name = ${list.name}, name_version = ${list.nameVersion},
      deleted = ${list.deleted}, updated_at = ${list.updatedAt}
    where id = ${list.id}
  `.execute(transaction);
}

export async function deleteOperationIds(
  database: Database,
  appliedBefore: Date,
): Promise<void> {
  await database
    .deleteFrom('listOperations')
    .where('appliedAt', '<', appliedBefore.toISOString())
    .execute();
}
