import type {ItemRecord, ListHeader, ListOperation} from '@cartpenny/domain';
import {sql} from 'kysely';
import {CHANNEL_NAME} from '../../database/changeFeed';
import {
  createOpaqueArray,
  prepareQuery,
  type Placeholders,
} from '../../database/preparedQuery';
import type {Database} from '../../database/schema';
import {
  filterChangedItems,
  HEADER_OBJECT,
  selectItemArray,
} from './changeRepository';
import {getListTopic, type StoredList} from './listRepository';

/** One user's operations on one list, from a device that has revision `since`. */
export interface BatchRequest {
  userId: string;
  listId: string;
  since: number;
  operations: ListOperation[];
  receivedAt: string;
}

export interface BatchState {
  list: ListHeader | null;
  /** Zero if the batch adds no item. */
  itemCount: number;
  /** The batch's operations that an earlier request applied. */
  appliedIds: string[];
  /** The items that the batch addresses, and those that the device lacks. */
  items: (ItemRecord & {revision: number})[];
}

function listTimesMs(operations: ListOperation[]): number[] {
  return operations.map(({updatedAt}) => Date.parse(updatedAt));
}

interface StateQuery {
  listId: string;
  since: number;
  operationIds: string[];
  itemIds: string[];
  hasAdditions: boolean;
  minUpdatedAt: Date;
}

const selectBatchState = prepareQuery(
  ({
    listId,
    since,
    operationIds,
    itemIds,
    hasAdditions,
    minUpdatedAt,
  }: Placeholders<StateQuery>) => sql<BatchState>`select
    (select ${HEADER_OBJECT} from lists where id = ${listId}) as list,
    (select count(*) from list_items where ${hasAdditions} and list_id = ${listId} and not deleted) as item_count,
    array(
      select unnest(operation_ids) from list_batches where list_id = ${listId} and max_updated_at >= ${minUpdatedAt}
      intersect select unnest(${createOpaqueArray(operationIds, 'uuid')})) as applied_ids,
    ${selectItemArray(sql`list_id = ${listId} and id in (
      select unnest(${createOpaqueArray(itemIds, 'uuid')})
      union all select id from list_items where list_id = ${listId} and ${filterChangedItems(since)})`)} as items`,
);

export async function readBatchState(
  database: Database,
  {listId, since, operations}: BatchRequest,
): Promise<BatchState> {
  const [state] = await selectBatchState(database, {
    listId,
    since,
    operationIds: operations.map(({id}) => id),
    itemIds: operations.flatMap(({edit}) =>
      'itemId' in edit ? edit.itemId : [],
    ),
    hasAdditions: operations.some(({edit}) => edit.kind === 'addItem'),
    minUpdatedAt: new Date(Math.min(...listTimesMs(operations))),
  });
  return state!;
}

interface StoredBatch extends StoredList {
  itemsJson: string;
  operationIds: string[];
  maxUpdatedAt: Date;
  appliedAt: string;
  topic: string;
}

const insertBatch = prepareQuery(
  (batch: Placeholders<StoredBatch>) => sql`
    with list as (
      update lists set revision = revision + 1, name = ${batch.name}, name_version = ${batch.nameVersion},
        deleted = ${batch.deleted}, updated_at = ${batch.updatedAt}
      where id = ${batch.id} and revision + 1 = ${batch.revision}
      returning id, revision
    ), written_items as (
      insert into list_items (list_id, revision, id, text, barcode, quantity, checked, position,
        deleted, versions, updated_by, updated_at)
      select list.*, item.*
      from list, jsonb_to_recordset(${batch.itemsJson}) as item(id uuid, text text, barcode text,
        quantity integer, checked boolean, "position" double precision, deleted boolean,
        versions jsonb, "updatedBy" uuid, "updatedAt" timestamptz)
      on conflict (id, list_id) do update set
        revision = excluded.revision, text = excluded.text, barcode = excluded.barcode,
        quantity = excluded.quantity, checked = excluded.checked, position = excluded.position,
        deleted = excluded.deleted, versions = excluded.versions,
        updated_by = excluded.updated_by, updated_at = excluded.updated_at
    ), written_batch as (
      insert into list_batches (list_id, revision, operation_ids, max_updated_at, applied_at)
      select list.*, ${batch.operationIds}, ${batch.maxUpdatedAt}, ${batch.appliedAt} from list
    )
    select pg_notify(${CHANNEL_NAME}, ${batch.topic}) from list`,
);

/**
 * Stores `list` with its changed items and applied operations, and wakes its polls, in one statement.
 * Writes nothing and returns false unless `list.revision` directly follows the stored revision.
 */
export async function writeBatch(
  database: Database,
  list: StoredList,
  items: ItemRecord[],
  operations: ListOperation[],
  appliedAt: string,
): Promise<boolean> {
  const rows = await insertBatch(database, {
    itemsJson: JSON.stringify(items),
    operationIds: operations.map(({id}) => id),
    maxUpdatedAt: new Date(Math.max(...listTimesMs(operations))),
    appliedAt,
    topic: getListTopic(list.id),
    ...list,
  });
  return rows.length > 0;
}

export async function deleteBatches(
  database: Database,
  appliedBefore: Date,
): Promise<void> {
  await database
    .deleteFrom('listBatches')
    .where('appliedAt', '<', appliedBefore.toISOString())
    .execute();
}
