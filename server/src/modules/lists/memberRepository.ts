import type {ListMember} from '@cartpenny/domain';
import type {Expression, Updateable} from 'kysely';
import {prepareQuery} from '../../database/prepareQuery';
import type {Database, Tables} from '../../database/schema';

export interface StoredMember {
  userId: string;
  displayName: string;
  isMuted: boolean;
  tripAnnouncedAt: string | null;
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

const selectMemberIds = prepareQuery((database, listId: Expression<string>) =>
  database
    .selectFrom('listMembers')
    .select('userId')
    .where('listId', '=', listId),
);

export async function listMemberIds(
  database: Database,
  listId: string,
): Promise<string[]> {
  const rows = await selectMemberIds(database, listId);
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

export function listMembers(
  database: Database,
  listId: string,
): Promise<StoredMember[]> {
  return database
    .selectFrom('listMembers')
    .innerJoin('users', 'users.id', 'listMembers.userId')
    .select(['userId', 'displayName', 'isMuted', 'tripAnnouncedAt'])
    .where('listId', '=', listId)
    .execute();
}

export async function updateMember(
  transaction: Database,
  listId: string,
  userId: string,
  changes: Updateable<Tables['listMembers']>,
): Promise<void> {
  await transaction
    .updateTable('listMembers')
    .set(changes)
    .where('listId', '=', listId)
    .where('userId', '=', userId)
    .execute();
}
