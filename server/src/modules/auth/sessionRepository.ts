import type {Database} from '../../database/schema';
import {addDerivedUserFields, type StoredUser} from './userRepository';

export interface SessionUser extends StoredUser {
  tokenHash: string;
  signedInAt: string;
  lastContactAt: string;
  /** A contact of this device that precedes its current burst of requests. */
  previousContactAt: string;
}

export async function insertSession(
  database: Database,
  tokenHash: string,
  userId: string,
  now: Date,
): Promise<void> {
  await database
    .insertInto('sessions')
    .values({
      tokenHash,
      userId,
      signedInAt: now,
      lastContactAt: now,
      previousContactAt: now,
    })
    .execute();
}

export async function findSessionUser(
  database: Database,
  tokenHash: string,
): Promise<SessionUser | null> {
  const row = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['tokenHash', 'signedInAt', 'lastContactAt', 'previousContactAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return row ? addDerivedUserFields(row) : null;
}

export async function recordSessionContact(
  database: Database,
  {tokenHash, lastContactAt}: SessionUser,
  now: Date,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({previousContactAt: lastContactAt, lastContactAt: now})
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteSession(
  database: Database,
  tokenHash: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteUserSessions(
  database: Database,
  userId: string,
): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteIdleSessions(
  database: Database,
  lastContactBefore: Date,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('lastContactAt', '<', lastContactBefore.toISOString())
    .execute();
}
