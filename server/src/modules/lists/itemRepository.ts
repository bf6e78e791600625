import {itemRecordSchema, type ItemRecord} from '@cartpenny/domain';
import type {Database} from '../../database/schema';

const ITEM_COLUMNS = itemRecordSchema.keyof().options;

export function findItems(
  database: Database,
  listId: string,
  itemIds: string[],
): Promise<ItemRecord[]> {
  return database
    .selectFrom('listItems')
    .select(ITEM_COLUMNS)
    .where('listId', '=', listId)
    .where('id', '=', ({fn, val}) => fn.any(val(itemIds)))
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

export async function countItems(
  database: Database,
  listId: string,
): Promise<number> {
  const {itemCount} = await database
    .selectFrom('listItems')
    .select(({fn}) => fn.countAll<number>().as('itemCount'))
    .where('listId', '=', listId)
    .where('deleted', '=', false)
    .executeTakeFirstOrThrow();
  return itemCount;
}

export async function saveItems(
  transaction: Database,
  listId: string,
  revision: number,
  items: ItemRecord[],
): Promise<void> {
  if (items.length === 0) {
    return;
  }
  await transaction
    .insertInto('listItems')
    .values(
      items.map(item => ({
        listId,
        revision,
        ...item,
        versions: JSON.stringify(item.versions),
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['listId', 'id']).doUpdateSet(({ref}) => ({
        revision,
        ...Object.fromEntries(
          ITEM_COLUMNS.map(column => [column, ref(`excluded.${column}`)]),
        ),
      })),
    )
    .execute();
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
