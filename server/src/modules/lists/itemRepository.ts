import type {ItemRecord} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Placeholders} from '../../database/preparedQuery';
import {joinIds, parseIds} from './idList';
import {encodeItem, type ItemTuple} from './itemTuple';

export const ITEMS_AND_TOMBSTONES = sql`(
  select list_id, id, tuple from list_items
  union all select list_id, id, tuple from list_item_tombstones) stored_items`;

function aggregateTuples(
  fromClause: RawBuilder<unknown>,
): RawBuilder<ItemTuple[]> {
  return sql`(select coalesce(json_agg(tuple), '[]') from ${fromClause})`;
}

/** `limit 1` forces one key lookup per id. The planner assumes a short list and otherwise scans all its items and tombstones. */
export function selectItemsById(
  listId: RawBuilder<string>,
  itemIds: RawBuilder<string>,
): RawBuilder<ItemTuple[]> {
  return aggregateTuples(sql`unnest(${parseIds(itemIds)}) item_id,
    lateral (select tuple from ${ITEMS_AND_TOMBSTONES} where id = item_id and list_id = ${listId} limit 1) item`);
}

/**
 * Selects the items of the current row of `lists` that changed after revision `since`.
 * A device at revision 0 has no items, so it needs no tombstones.
 */
export function selectChangedItems(
  since: RawBuilder<number>,
): RawBuilder<ItemTuple[]> {
  const isChanged = sql`list_id = lists.id and revision > ${since}`;
  return aggregateTuples(sql`(
      select revision, tuple from list_items where ${isChanged}
      union all select revision, tuple from list_item_tombstones where ${isChanged} and ${since}::bigint > 0
      order by revision
    ) item where lists.revision > ${since}`);
}

/** One delimited string per column, which pg and PostgreSQL pass faster than an escaped array. */
export interface ItemColumns {
  itemIds: string;
  itemTuples: string;
  tombstoneIds: string;
  tombstoneTuples: string;
}

/** JSON.stringify escapes every line feed in an item, so a line feed can separate the tuples. */
function joinTuples(items: ItemRecord[]): string {
  return items.map(item => JSON.stringify(encodeItem(item))).join('\n');
}

export function encodeItemColumns(records: ItemRecord[]): ItemColumns {
  const items = records.filter(({deleted}) => !deleted);
  const tombstones = records.filter(({deleted}) => deleted);
  return {
    itemIds: joinIds(items),
    itemTuples: joinTuples(items),
    tombstoneIds: joinIds(tombstones),
    tombstoneTuples: joinTuples(tombstones),
  };
}

function selectItemRows(
  ids: RawBuilder<string>,
  tuples: RawBuilder<string>,
): RawBuilder<unknown> {
  return sql`select list.id, item.id::uuid, list.revision, item.tuple::json
    from list, rows from (string_to_table(${ids}, ','), string_to_table(${tuples}, chr(10))) item (id, tuple)`;
}

/** Returns CTEs that store the items under the `id` and `revision` of the CTE `list`, or nothing if it has no row. */
export function buildItemWrites({
  itemIds,
  itemTuples,
  tombstoneIds,
  tombstoneTuples,
}: Placeholders<ItemColumns>): RawBuilder<unknown> {
  // The comparison of `tombstoneIds` skips the scan of list_items if the batch deletes nothing.
  return sql`written_items as (
      insert into list_items (list_id, id, revision, tuple) ${selectItemRows(itemIds, itemTuples)}
      on conflict (list_id, id) do update set revision = excluded.revision, tuple = excluded.tuple
    ), written_tombstones as (
      insert into list_item_tombstones (list_id, id, revision, tuple) ${selectItemRows(tombstoneIds, tombstoneTuples)}
      returning id
    ), deleted_items as (
      delete from list_items where ${tombstoneIds} <> '' and list_id = (select id from list)
        and id = any(array(select id from written_tombstones))
    )`;
}
