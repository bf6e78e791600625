import {
  compareItemOrder,
  shoppingListSchema,
  type ItemRecord,
  type ListChanges,
  type ListHeader,
  type ShoppingList,
} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/schema';

type ListWithItems = ListHeader & {items: ItemRecord[]};

const ISO_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

const HEADER_COLUMNS = sql.raw(`lists.*, (
  select json_agg(json_build_object(
    'userId', user_id, 'role', role,
    'displayName', (select display_name from users where users.id = user_id),
    'joinedAt', to_char(joined_at at time zone 'UTC', ${ISO_FORMAT})
  ) order by role desc, joined_at, user_id)
  from list_members where list_id = lists.id
) as members`);

const ITEM_COLUMNS = sql.raw(`
  id, text, barcode, quantity, checked, position, deleted, versions, updated_by as "updatedBy",
  to_char(updated_at at time zone 'UTC', ${ISO_FORMAT}) as "updatedAt"`);

/** Returns a subquery for the rows of list_items that satisfy `condition`, as one JSON array. */
export function selectItemArray(
  condition: RawBuilder<unknown>,
): RawBuilder<ItemRecord[]> {
  return sql`(select coalesce(json_agg(item), '[]')
    from (select ${ITEM_COLUMNS} from list_items where ${condition}) item)`;
}

function filterByMember(userId: string): RawBuilder<boolean> {
  return sql`id in (select list_id from list_members where user_id = ${userId})`;
}

export async function listHeaders(
  database: Database,
  userId: string,
): Promise<ListHeader[]> {
  const {rows} = await sql<ListHeader>`
    select ${HEADER_COLUMNS} from lists where ${filterByMember(userId)}
  `.execute(database);
  return rows;
}

/** Returns null unless the user is a member. One statement reads the revision and the items from one snapshot. */
export async function findListChanges(
  database: Database,
  userId: string,
  listId: string,
  since: number,
): Promise<ListChanges | null> {
  const itemCondition = since > 0 ? sql`revision > ${since}` : sql`not deleted`;
  const {rows} = await sql<ListWithItems>`
    select ${HEADER_COLUMNS}, ${selectItemArray(sql`list_id = ${listId} and ${itemCondition}`)} as items
    from lists where id = ${listId} and ${filterByMember(userId)}
  `.execute(database);
  if (!rows[0]) {
    return null;
  }
  const {items, ...list} = rows[0];
  if (since > list.revision) {
    const snapshot = await findListChanges(database, userId, listId, 0);
    return snapshot && {...snapshot, isReset: true};
  }
  return {list, items, isReset: false};
}

/** Returns the lists of which the user is a member, for the data export. */
export async function exportUserLists(
  database: Database,
  userId: string,
): Promise<ShoppingList[]> {
  const {rows} = await sql<ListWithItems>`
    select ${HEADER_COLUMNS}, ${selectItemArray(sql`list_id = lists.id and not deleted`)} as items
    from lists where ${filterByMember(userId)} order by created_at, id
  `.execute(database);
  return rows.map(row =>
    shoppingListSchema.parse({...row, items: row.items.sort(compareItemOrder)}),
  );
}
