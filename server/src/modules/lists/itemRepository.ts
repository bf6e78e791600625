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

/** Returns the items that changed after revision `since`. */
export function listChangedItems(
  database: Database,
  listId: string,
  since: number,
  includesTombstones: boolean,
): Promise<ItemRecord[]> {
  return database
    .selectFrom('listItems')
    .select(ITEM_COLUMNS)
    .where('listId', '=', listId)
    .where('revision', '>', since)
    .$if(!includesTombstones, query => query.where('deleted', '=', false))
    .orderBy('revision')
    .orderBy('position')
    .execute();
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
