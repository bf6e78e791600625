import {
  itemRecordSchema,
  MAX_LIST_ITEM_COUNT,
  type ItemRecord,
} from '@cartpenny/domain';
import {snakeCase} from 'es-toolkit';
import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';
import {prepareQuery} from '../../database/prepareQuery';
import type {Database, Tables} from '../../database/schema';
import type {StoredItem} from './listTables';

const ITEM_COLUMNS = itemRecordSchema.keyof().options;
const STORED_COLUMNS = [...ITEM_COLUMNS, 'ownState', 'history'] as const;
const SQL_COLUMN_NAMES = STORED_COLUMNS.map(snakeCase);

function selectStoredItems(
  database: Database,
  listId: string,
): SelectQueryBuilder<Tables, 'listItems', StoredItem> {
  return database
    .selectFrom('listItems')
    .select(STORED_COLUMNS)
    .where('listId', '=', listId);
}

/** It is not prepared, because a plan for unknown `itemIds` can compare each one with every tombstone. */
export function findItems(
  database: Database,
  listId: string,
  itemIds: string[],
): Promise<StoredItem[]> {
  return selectStoredItems(database, listId)
    .where('id', '=', ({fn, val}) => fn.any(val(itemIds)))
    .execute();
}

/** Returns the list's items and their hidden duplicates. */
export function listItemsWithDuplicates(
  database: Database,
  listId: string,
): Promise<StoredItem[]> {
  return selectStoredItems(database, listId)
    .where(expression =>
      expression('deleted', '=', false).or('ownState', 'is not', null),
    )
    .execute();
}

export function listLatestTombstones(
  database: Database,
  listId: string,
): Promise<StoredItem[]> {
  return selectStoredItems(database, listId)
    .where('deleted', '=', true)
    .orderBy('revision', 'desc')
    .limit(MAX_LIST_ITEM_COUNT)
    .execute();
}

/** Returns the list's items without its tombstones. */
export const listCurrentItems = prepareQuery(
  (database, listId: Expression<string>) =>
    database
      .selectFrom('listItems')
      .select(ITEM_COLUMNS)
      .where('listId', '=', listId)
      .where('deleted', '=', false)
      .orderBy('revision')
      .orderBy('position'),
);

const selectChangedItems = prepareQuery(
  (database, listId: Expression<string>, revision: Expression<number>) =>
    database
      .selectFrom('listItems')
      .select(ITEM_COLUMNS)
      .where('listId', '=', listId)
      .where('revision', '>', revision)
      .orderBy('revision')
      .orderBy('position')
      .limit(sql.lit(MAX_LIST_ITEM_COUNT + 1)),
);

/** Returns the items and tombstones that changed after `revision`, or null if they exceed MAX_LIST_ITEM_COUNT. */
export async function findChangedItems(
  database: Database,
  listId: string,
  revision: number,
): Promise<ItemRecord[] | null> {
  const items = await selectChangedItems(database, listId, revision);
  return items.length > MAX_LIST_ITEM_COUNT ? null : items;
}

/** Returns the parameter of `buildItemUpsert`. One parameter is several times faster than one per value. */
export function serializeItems(
  listId: string,
  revision: number,
  items: StoredItem[],
): string {
  const rows = items.map(item => {
    const row: Record<string, unknown> = {list_id: listId, revision};
    STORED_COLUMNS.forEach((column, index) => {
      row[SQL_COLUMN_NAMES[index]!] = item[column] ?? undefined;
    });
    return row;
  });
  return JSON.stringify(rows);
}

export function buildItemUpsert(
  itemsJson: Expression<string>,
): RawBuilder<never> {
  const assignments = ['revision', ...SQL_COLUMN_NAMES].map(
    name => `${name} = excluded.${name}`,
  );
  return sql`(
    insert into list_items
    select * from json_populate_recordset(null::list_items, ${itemsJson})
    on conflict (list_id, id) do update set ${sql.raw(assignments.join())}
  )`;
}

export async function anonymizeItems(
  transaction: Database,
  listId: string,
  revision: number,
  userId: string,
): Promise<void> {
  await transaction
    .updateTable('listItems')
    .set({updatedBy: null, revision})
    .where('listId', '=', listId)
    .where('updatedBy', '=', userId)
    .execute();
}
