import {listItemSchema, type ListItem} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/schema';
import {ITEMS_AND_TOMBSTONES} from './itemRepository';
import {decodeItem, UPDATED_BY_INDEX} from './itemTuple';

function filterByEditor(userId: string): RawBuilder<boolean> {
  return sql`tuple->>${sql.lit(UPDATED_BY_INDEX)} = ${userId}`;
}

/** Selects every list whose items can have `userId` as their `updatedBy`. */
export function selectEditedListIds(userId: string): RawBuilder<string> {
  return sql`(select list_id from list_members where user_id = ${userId}
    union select list_id from former_list_editors where user_id = ${userId})`;
}

/** Call this under the list's lock when a membership ends. */
export async function recordFormerEditor(
  transaction: Database,
  listId: string,
  userId: string,
): Promise<void> {
  await sql`insert into former_list_editors (user_id, list_id)
    select ${userId}, list_id from ${ITEMS_AND_TOMBSTONES} where list_id = ${listId} and ${filterByEditor(userId)} limit 1
    on conflict do nothing`.execute(transaction);
}

/** Clears `userId` from the list's items and tombstones, under the list's current revision. */
export async function anonymizeItems(
  transaction: Database,
  listId: string,
  userId: string,
): Promise<void> {
  for (const tableName of ['list_items', 'list_item_tombstones']) {
    await sql`update ${sql.table(tableName)} set
        tuple = jsonb_set(tuple::jsonb, ${[UPDATED_BY_INDEX]}, 'null'), revision = lists.revision
      from lists where lists.id = list_id and list_id = ${listId} and ${filterByEditor(userId)}`.execute(
      transaction,
    );
  }
}

/** Returns the items that the user changed last, for the data export. */
export async function exportEditedItems(
  database: Database,
  userId: string,
): Promise<(ListItem & {listId: string})[]> {
  const rows = await database
    .selectFrom('listItems')
    .select(['listId', 'tuple'])
    .where('listId', 'in', selectEditedListIds(userId))
    .where(filterByEditor(userId))
    .execute();
  return rows.map(({listId, tuple}) => ({
    listId,
    ...listItemSchema.parse(decodeItem(tuple)),
  }));
}
