import type {ListMember, ListRecord} from '@cartpenny/domain';
import {sql} from 'kysely';
import {publishChange} from '../../database/changeFeed';
import type {Database} from '../../database/schema';
import {anonymizeItems, selectEditedListIds} from './editorRepository';

export type StoredList = ListRecord & {revision: number};

export function getListTopic(listId: string): string {
  return `lists:${listId}`;
}

/** Serializes the changes of one list, so that its revisions commit in order. */
export function lockList(
  transaction: Database,
  listId: string,
): Promise<StoredList | undefined> {
  return transaction
    .selectFrom('lists')
    .selectAll()
    .where('id', '=', listId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function insertList(
  transaction: Database,
  list: ListRecord,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('lists')
    .values({...list, revision: 0})
    .execute();
  await insertMember(transaction, list.id, list.ownerId, 'owner', now);
}

/** Reduces a deleted list to its tombstone. */
export async function eraseListContent(
  transaction: Database,
  listId: string,
): Promise<void> {
  for (const table of [
    'listItems',
    'listItemTombstones',
    'listMembers',
    'formerListEditors',
  ] as const) {
    await transaction.deleteFrom(table).where('listId', '=', listId).execute();
  }
  await transaction
    .updateTable('lists')
    .set({name: ''})
    .where('id', '=', listId)
    .execute();
}

/** Increments the list's revision and wakes its polls. */
export async function publishRevision(
  transaction: Database,
  listId: string,
): Promise<void> {
  await transaction
    .updateTable('lists')
    .set(builder => ({revision: builder('revision', '+', 1)}))
    .where('id', '=', listId)
    .execute();
  await publishChange(transaction, getListTopic(listId));
}

export async function insertMember(
  transaction: Database,
  listId: string,
  userId: string,
  role: ListMember['role'],
  joinedAt: Date,
): Promise<void> {
  await transaction
    .insertInto('listMembers')
    .values({listId, userId, role, joinedAt})
    .execute();
}

export async function deleteMember(
  transaction: Database,
  listId: string,
  userId: string,
): Promise<void> {
  await transaction
    .deleteFrom('listMembers')
    .where('listId', '=', listId)
    .where('userId', '=', userId)
    .execute();
}

export async function listMemberIds(
  database: Database,
  listId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('listMembers')
    .select('userId')
    .where('listId', '=', listId)
    .execute();
  return rows.map(({userId}) => userId);
}

export async function countUserLists(
  database: Database,
  userId: string,
): Promise<number> {
  const {listCount} = await database
    .selectFrom('listMembers')
    .select(builder => builder.fn.countAll<number>().as('listCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return listCount;
}

/**
 * Removes a user from lists and items under new revisions, so that other members' devices see it.
 * Call it after `lockUser`, in the transaction that deletes the user; the cascade then deletes the owned lists.
 */
export async function prepareListsForAccountDeletion(
  transaction: Database,
  userId: string,
): Promise<void> {
  // A fixed lock order prevents a deadlock between two deletions.
  const {rows} = await sql<{listId: string}>`
    ${selectEditedListIds(userId)} order by list_id`.execute(transaction);
  for (const {listId} of rows) {
    await publishRevision(transaction, listId);
    await deleteMember(transaction, listId, userId);
    await anonymizeItems(transaction, listId, userId);
  }
}
