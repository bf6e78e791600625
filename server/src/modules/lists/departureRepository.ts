import {MAX_LIST_COUNT, type Departure} from '@cartpenny/domain';
import {sql, type Insertable} from 'kysely';
import {CURRENT_GENERATION} from '../../database/generation';
import type {Database, Tables} from '../../database/schema';
import type {SessionUser} from '../auth';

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
