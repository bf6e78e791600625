import {
  MAX_LIST_COUNT,
  type Departure,
  type ListMember,
} from '@cartpenny/domain';
import {sql, type Expression, type Insertable, type Updateable} from 'kysely';
import {CURRENT_GENERATION} from '../../database/generation';
import {prepareQuery} from '../../database/prepareQuery';
import type {Database, Tables} from '../../database/schema';
import type {SessionUser} from '../auth';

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

export async function insertDeparture(
  transaction: Database,
  departure: Insertable<Tables['listDepartures']>,
): Promise<void> {
  await transaction.insertInto('listDepartures').values(departure).execute();
}

export async function deleteDeparture(
  transaction: Database,
  listId: string,
  userId: string,
): Promise<void> {
  await transaction
    .deleteFrom('listDepartures')
    .where('listId', '=', listId)
    .where('userId', '=', userId)
    .execute();
}

export async function deleteDeparturesBefore(
  database: Database,
  cutoff: Date,
): Promise<void> {
  await database
    .deleteFrom('listDepartures')
    .where('departedAt', '<', cutoff.toISOString())
    .execute();
}

export async function isRemovedAfter(
  database: Database,
  userId: string,
  {listId, revision}: {listId: string; revision: number},
): Promise<boolean> {
  const departure = await database
    .selectFrom('listDepartures')
    .select('listId')
    .where('listId', '=', listId)
    .where('userId', '=', userId)
    .where('reason', '=', 'removed')
    .where('revision', '>', revision)
    .executeTakeFirst();
  return departure !== undefined;
}

/**
 * For a list that the user cannot read, returns true if `since` predates a restore and neither a departure
 * nor the user's own tombstone explains the loss. It reads only the user's rows, so ids cannot be probed.
 */
export async function isLostInRestore(
  database: Database,
  userId: string,
  listId: string,
  since: number,
): Promise<boolean> {
  const {rows} = await sql`
    select where ${since}::bigint between 1 and ${CURRENT_GENERATION} - 1
      and not exists (select from list_departures where list_id = ${listId} and user_id = ${userId})
      and not exists (select from lists where id = ${listId} and owner_id = ${userId})
  `.execute(database);
  return rows.length > 0;
}

/** Returns the lists that the user lost, and who left the user's own lists during this session, newest first. */
export function listDepartures(
  database: Database,
  {id, signedInAt}: SessionUser,
): Promise<Departure[]> {
  const departures = database
    .selectFrom('listDepartures')
    .innerJoin('users', 'users.id', 'listDepartures.userId')
    .select(['listId', 'reason', 'displayName as memberName', 'departedAt']);
  return departures
    .where('userId', '=', id)
    .where('reason', '!=', 'left')
    .unionAll(
      departures
        .innerJoin('lists', 'lists.id', 'listDepartures.listId')
        .where('ownerId', '=', id)
        .where('deleted', '=', false)
        .where('reason', '=', 'left')
        .where('departedAt', '>=', signedInAt),
    )
    .orderBy('departedAt', 'desc')
    .limit(MAX_LIST_COUNT)
    .execute();
}
