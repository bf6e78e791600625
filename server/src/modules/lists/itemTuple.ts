import type {ItemRecord} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import {formatInstant} from './formatInstant';

/** An item as a JSON array, which PostgreSQL parses and prints faster than an object. */
export type ItemTuple = [
  id: string,
  text: string,
  barcode: string | null,
  quantity: number,
  checked: boolean,
  position: number,
  deleted: boolean,
  versions: ItemRecord['versions'],
  updatedBy: string | null,
  updatedAt: string,
];

const LEADING_COLUMNS =
  'id, text, barcode, quantity, checked, position, deleted, versions, updated_by';

/** The columns of list_items in the order of ItemTuple. */
export const TUPLE_COLUMNS = sql.raw(`${LEADING_COLUMNS}, updated_at`);

export function encodeItem(item: ItemRecord): ItemTuple {
  return [
    item.id,
    item.text,
    item.barcode,
    item.quantity,
    item.checked,
    item.position,
    item.deleted,
    item.versions,
    item.updatedBy,
    item.updatedAt,
  ];
}

export function decodeItem(tuple: ItemTuple): ItemRecord {
  return {
    id: tuple[0],
    text: tuple[1],
    barcode: tuple[2],
    quantity: tuple[3],
    checked: tuple[4],
    position: tuple[5],
    deleted: tuple[6],
    versions: tuple[7],
    updatedBy: tuple[8],
    updatedAt: tuple[9],
  };
}

/** Returns a subquery for the list_items rows that `fromClause` gives, as one JSON array of tuples. */
export function selectItemTuples(
  fromClause: RawBuilder<unknown>,
): RawBuilder<ItemTuple[]> {
  const columns = sql.raw(`${LEADING_COLUMNS}, ${formatInstant('updated_at')}`);
  return sql`(select coalesce(json_agg(json_build_array(${columns})), '[]') from ${fromClause})`;
}

/** Returns a subquery with one row of TUPLE_COLUMNS for each tuple in `tuplesJson`. */
export function expandItemTuples(
  tuplesJson: RawBuilder<string>,
): RawBuilder<unknown> {
  return sql`(select (tuple->>0)::uuid, tuple->>1, tuple->>2, (tuple->3)::integer, (tuple->4)::boolean,
    (tuple->5)::float8, (tuple->6)::boolean, tuple->7, (tuple->>8)::uuid, (tuple->>9)::timestamptz
    from jsonb_array_elements(${tuplesJson}) tuple)`;
}
