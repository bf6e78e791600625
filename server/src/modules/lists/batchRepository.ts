import type {ItemRecord, ListHeader, ListOperation} from '@cartpenny/domain';
import {sql} from 'kysely';
import {CHANNEL_NAME} from '../../database/changeFeed';
import {prepareQuery, type Placeholders} from '../../database/preparedQuery';
import type {Database} from '../../database/schema';
import {HEADER_OBJECT} from './changeRepository';
import {joinIds, parseIds} from './idList';
import {
  buildItemWrites,
  encodeItemColumns,
  selectChangedItems,
  selectItemsById,
  type ItemColumns,
} from './itemRepository';
import {decodeItem, type ItemTuple} from './itemTuple';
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
    (select count(*) from list_items where ${hasAdditions} and list_id = ${listId}) as item_count,
    array(
      select id from list_batches, unnest(operation_ids) id
      where list_id = ${listId} and max_updated_at >= ${minUpdatedAt}
        and (id in (select unnest(${parseIds(operationIds)}))) is true) as applied_ids,
    ${selectItemsById(listId, itemIds)} as addressed_items,
    coalesce((select ${selectChangedItems(since)} from lists where id = ${listId}), '[]') as unseen_items`,
);

export async function readBatchState(
  database: Database,
  {listId, since, operations}: BatchRequest,
): Promise<BatchState> {
  const [state] = await selectBatchState(database, {
    listId,
    since,
    operationIds: joinIds(operations),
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

interface StoredBatch extends StoredList, ItemColumns {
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
    ), ${buildItemWrites(batch)}, written_batch as (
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
    operationIds: joinIds(operations),
    maxUpdatedAt: new Date(Math.max(...listTimesMs(operations))),
    appliedAt,
    topic: getListTopic(list.id),
    ...encodeItemColumns(items),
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
