import type {ItemRecord} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Placeholders} from '../../database/preparedQuery';
import {encodeItem, type ItemTuple} from './itemTuple';
import {parseIds} from './parseIds';

function aggregateTuples(
  fromClause: RawBuilder<unknown>,
): RawBuilder<ItemTuple[]> {
  return sql`(select coalesce(json_agg(tuple), '[]') from ${fromClause})`;
}

/** `offset 0` forces one key lookup per id. The planner assumes a short list and otherwise scans all its items and tombstones. */
export function selectItemsById(
  listId: RawBuilder<string>,
  itemIds: RawBuilder<string>,
): RawBuilder<ItemTuple[]> {
  return aggregateTuples(sql`unnest(${parseIds(itemIds)}) item_id,
    lateral (select tuple from list_items where id = item_id and list_id = ${listId} offset 0) item`);
}

/**
 * Selects the items of the current row of `lists` that changed after revision `since`.
 * A device at revision 0 has no items, so it needs no tombstones.
 */
export function selectChangedItems(
  since: RawBuilder<number>,
): RawBuilder<ItemTuple[]> {
  return aggregateTuples(sql`(
      select revision, tuple from list_items
      where list_id = lists.id and tombstone_revision is null and revision > ${since}
      union all
      select revision, tuple from list_items
      where list_id = lists.id and tombstone_revision > ${since} and ${since}::bigint > 0
      order by revision
    ) item where lists.revision > ${since}`);
}

/** One delimited string per column, which pg and PostgreSQL pass faster than an escaped array. */
export interface ItemColumns {
  itemIds: string;
  deletedFlags: string;
  tupleLines: string;
}

export function encodeItemColumns(items: ItemRecord[]): ItemColumns {
  return {
    itemIds: items.map(({id}) => id).join(),
    deletedFlags: items.map(({deleted}) => deleted).join(),
    // JSON.stringify escapes every line feed in an item.
    tupleLines: items.map(item => JSON.stringify(encodeItem(item))).join('\n'),
  };
}

/** Stores the items under the `id` and `revision` of the row of `listRelation`, or nothing if it has no row. */
export function upsertItems(
  listRelation: RawBuilder<unknown>,
  {itemIds, deletedFlags, tupleLines}: Placeholders<ItemColumns>,
): RawBuilder<unknown> {
  return sql`insert into list_items (list_id, id, revision, tombstone_revision, tuple)
    select list.id, item.id, list.revision, case when item.deleted then list.revision end, item.tuple::json
    from ${listRelation} list, unnest(
      ${parseIds(itemIds)},
      (select string_to_array(${deletedFlags}, ',')::boolean[]),
      (select string_to_array(${tupleLines}, chr(10)))) item (id, deleted, tuple)
    on conflict (list_id, id) do update set
      revision = excluded.revision, tombstone_revision = excluded.tombstone_revision, tuple = excluded.tuple`;
}
