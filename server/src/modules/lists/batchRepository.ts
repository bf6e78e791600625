import type {ItemRecord, ListHeader, ListOperation} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import {CHANNEL_NAME} from '../../database/changeFeed';
import {prepareQuery, type Placeholders} from '../../database/preparedQuery';
import type {Database} from '../../database/schema';
import {HEADER_OBJECT, selectChangedItems} from './changeRepository';
import {
  decodeItem,
  encodeItem,
  expandItemTuples,
  selectItemTuples,
  TUPLE_COLUMNS,
  type ItemTuple,
} from './itemTuple';
import {getListTopic, type StoredList} from './listRepository';

/** One user's operations on one list, from a device that has revision `since`. */
export interface BatchRequest {
  userId: string;
  listId: string;
  since: number;
  operations: ListOperation[];
  receivedAt: string;
}

export interface BatchState<Item = ItemRecord> {
  list: ListHeader | null;
  /** Zero if the batch adds no item. */
  itemCount: number;
  /** The batch's operations that an earlier request applied. */
  appliedIds: string[];
  /** The items that the batch addresses. */
  addressedItems: Item[];
  /** The items that changed after the device's revision. */
  unseenItems: Item[];
}

function listTimesMs(operations: ListOperation[]): number[] {
  return operations.map(({updatedAt}) => Date.parse(updatedAt));
}

/** Parses comma-separated ids on first use. The subquery also hides their count, so that one plan serves every batch. */
function parseIds(ids: RawBuilder<string>): RawBuilder<string[]> {
  return sql`(select string_to_array(${ids}, ',')::uuid[])`;
}

/** `offset 0` forces one key lookup per id. The planner assumes a short list and otherwise scans all its items and tombstones. */
function lookUpItems(
  listId: RawBuilder<string>,
  itemIds: RawBuilder<string>,
): RawBuilder<unknown> {
  return sql`unnest(${parseIds(itemIds)}) item_id,
    lateral (select * from list_items where id = item_id and list_id = ${listId} offset 0) item`;
}

interface StateQuery {
  listId: string;
  since: number;
  operationIds: string;
  itemIds: string;
  hasAdditions: boolean;
  minUpdatedAt: Date;
}

/** `is true` keeps the operation ids out of a join, so that they are parsed only if an earlier batch can contain one. */
const selectBatchState = prepareQuery(
  ({
    listId,
    since,
    operationIds,
    itemIds,
    hasAdditions,
    minUpdatedAt,
  }: Placeholders<StateQuery>) => sql<BatchState<ItemTuple>>`select
    (select ${HEADER_OBJECT} from lists where id = ${listId}) as list,
    (select count(*) from list_items where ${hasAdditions} and list_id = ${listId} and not deleted) as item_count,
    array(
      select id from list_batches, unnest(operation_ids) id
      where list_id = ${listId} and max_updated_at >= ${minUpdatedAt}
        and (id in (select unnest(${parseIds(operationIds)}))) is true) as applied_ids,
    ${selectItemTuples(lookUpItems(listId, itemIds))} as addressed_items,
    ${selectChangedItems(listId, since)} as unseen_items`,
);

export async function readBatchState(
  database: Database,
  {listId, since, operations}: BatchRequest,
): Promise<BatchState> {
  const [state] = await selectBatchState(database, {
    listId,
    since,
    operationIds: operations.map(({id}) => id).join(),
    itemIds: operations
      .flatMap(({edit}) => ('itemId' in edit ? edit.itemId : []))
      .join(),
    hasAdditions: operations.some(({edit}) => edit.kind === 'addItem'),
    minUpdatedAt: new Date(Math.min(...listTimesMs(operations))),
  });
  return {
    ...state!,
    addressedItems: state!.addressedItems.map(decodeItem),
    unseenItems: state!.unseenItems.map(decodeItem),
  };
}

interface StoredBatch extends StoredList {
  tuplesJson: string;
  operationIds: string;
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
      insert into list_items (list_id, revision, ${TUPLE_COLUMNS})
      select list.*, item.* from list, ${expandItemTuples(batch.tuplesJson)} item
      on conflict (id, list_id) do update set
        revision = excluded.revision, text = excluded.text, barcode = excluded.barcode,
        quantity = excluded.quantity, checked = excluded.checked, position = excluded.position,
        deleted = excluded.deleted, versions = excluded.versions,
        updated_by = excluded.updated_by, updated_at = excluded.updated_at
    ), written_batch as (
      insert into list_batches (list_id, revision, operation_ids, max_updated_at, applied_at)
      select list.*, ${parseIds(batch.operationIds)}, ${batch.maxUpdatedAt}, ${batch.appliedAt} from list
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
    tuplesJson: JSON.stringify(items.map(encodeItem)),
    operationIds: operations.map(({id}) => id).join(),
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
