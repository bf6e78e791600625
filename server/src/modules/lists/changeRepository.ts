import {
  compareItemOrder,
  shoppingListSchema,
  type ListChanges,
  type ListHeader,
  type ShoppingList,
} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import {prepareQuery, type Placeholders} from '../../database/preparedQuery';
import type {Database} from '../../database/schema';
import {selectChangedItems} from './itemRepository';
import {decodeItem, type ItemTuple} from './itemTuple';

/** Returns SQL that prints the timestamp in `column` as `Date.toISOString` does. */
function formatInstant(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The ListHeader of the current row of `lists`. */
export const HEADER_OBJECT = sql.raw(`json_build_object(
  'id', id, 'ownerId', owner_id, 'name', name, 'nameVersion', name_version, 'type', type,
  'deleted', deleted, 'revision', revision,
  'createdAt', ${formatInstant('created_at')}, 'updatedAt', ${formatInstant('updated_at')},
  'members', array(
    select json_build_object(
      'userId', user_id, 'role', role, 'joinedAt', ${formatInstant('joined_at')},
      'displayName', (select display_name from users where users.id = user_id))
    from list_members where list_id = lists.id order by role desc, joined_at, user_id))`);

function filterByMember(userId: RawBuilder<string>): RawBuilder<boolean> {
  return sql`id in (select list_id from list_members where user_id = ${userId})`;
}

/** One statement reads a list's revision and its items, so that both come from one snapshot. */
function selectLists(
  listCondition: RawBuilder<unknown>,
  since: RawBuilder<number>,
): RawBuilder<{list: ListHeader; tuples: ItemTuple[]}> {
  const tuples = selectChangedItems(since);
  return sql`select ${HEADER_OBJECT} as list, ${tuples} as tuples
    from lists where ${listCondition} order by created_at, id`;
}

const selectHeaders = prepareQuery(
  ({userId}: Placeholders<{userId: string}>) =>
    sql<{
      list: ListHeader;
    }>`select ${HEADER_OBJECT} as list from lists where ${filterByMember(userId)}`,
);

export async function listHeaders(
  database: Database,
  userId: string,
): Promise<ListHeader[]> {
  return (await selectHeaders(database, {userId})).map(({list}) => list);
}

const selectChanges = prepareQuery(
  ({
    userId,
    listId,
    since,
  }: Placeholders<{userId: string; listId: string; since: number}>) =>
    selectLists(sql`id = ${listId} and ${filterByMember(userId)}`, since),
);

/** Returns null unless the user is a member. */
export async function findListChanges(
  database: Database,
  userId: string,
  listId: string,
  since: number,
): Promise<ListChanges | null> {
  const [row] = await selectChanges(database, {userId, listId, since});
  if (!row) {
    return null;
  }
  if (since > row.list.revision) {
    const snapshot = await findListChanges(database, userId, listId, 0);
    return snapshot && {...snapshot, isReset: true};
  }
  return {list: row.list, items: row.tuples.map(decodeItem), isReset: false};
}

/** Returns the lists of which the user is a member, for the data export. */
export async function exportUserLists(
  database: Database,
  userId: string,
): Promise<ShoppingList[]> {
  const {rows} = await selectLists(
    filterByMember(sql.val(userId)),
    sql.val(0),
  ).execute(database);
  return rows.map(({list, tuples}) =>
    shoppingListSchema.parse({
      ...list,
      items: tuples.map(decodeItem).sort(compareItemOrder),
    }),
  );
}
