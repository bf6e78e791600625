import {
  itemRecordSchema,
  MAX_LIST_ITEM_COUNT,
  type ItemRecord,
} from '@cartpenny/domain';
import {snakeCase} from 'es-toolkit';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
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
export function listCurrentItems(
  database: Database,
  listId: string,
): Promise<ItemRecord[]> {
  return database
    .selectFrom('listItems')
    .select(ITEM_COLUMNS)
    .where('listId', '=', listId)
    .where('deleted', '=', false)
    .orderBy('revision')
    .orderBy('position')
    .execute();
}

/** Returns the items and tombstones that changed after `revision`, or null if they exceed `maxCount`. */
export async function findChangedItems(
  database: Database,
  listId: string,
  revision: number,
  maxCount: number,
): Promise<ItemRecord[] | null> {
  const items = await database
    .selectFrom('listItems')
    .select(ITEM_COLUMNS)
    .where('listId', '=', listId)
    .where('revision', '>', revision)
    .orderBy('revision')
    .orderBy('position')
    .limit(maxCount + 1)
    .execute();
  return items.length > maxCount ? null : items;
}

/** Sends the rows as one parameter, which is several times faster than one per value. */
export function buildItemUpsert(
  listId: string,
  revision: number,
  items: StoredItem[],
): RawBuilder<never> {
  const rows = items.map(item => {
    const row: Record<string, unknown> = {list_id: listId, revision};
    STORED_COLUMNS.forEach((column, index) => {
      row[SQL_COLUMN_NAMES[index]!] = item[column] ?? undefined;
    });
    return row;
  });
  const assignments = ['revision', ...SQL_COLUMN_NAMES].map(
    name => `${name} = excluded.${name}`,
  );
  return sql`(
    insert into list_items
    select * from json_populate_recordset(null::list_items, ${JSON.stringify(rows)})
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
