import type {SessionEndReason} from '@cartpenny/domain';
import type {Expression} from 'kysely';
import {getSessionTopic, publishChange} from '../../database/changeFeed';
import {prepareQuery} from '../../database/prepareQuery';
import type {Database} from '../../database/schema';
import {
  addDerivedUserFields,
  lockUser,
  type StoredUser,
} from './userRepository';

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

const selectSessionUser = prepareQuery(
  (database, tokenHash: Expression<string>) =>
    database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['id', 'authSubject', 'mailboxSubject', 'email', 'displayName'])
      .select(['region', 'regionChangedAt', 'staffRoles', 'createdAt'])
      .select(['tokenHash', 'signedInAt', 'lastContactAt', 'previousContactAt'])
      .where('tokenHash', '=', tokenHash),
);

export async function findSessionUser(
  database: Database,
  tokenHash: string,
): Promise<SessionUser | null> {
  const [row] = await selectSessionUser(database, tokenHash);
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

/** Revokes the sessions that match `filter`, expired ones included. */
export function revokeSessions(
  database: Database,
  filter: {userId: string; tokenHash?: string},
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockUser(transaction, filter.userId);
    await transaction
      .deleteFrom('sessions')
      .where(({and}) => and(filter))
      .execute();
    await transaction
      .updateTable('endedSessions')
      .set({isRevoked: true})
      .where(({and}) => and({...filter, isRevoked: false}))
      .execute();
    await publishChange(transaction, getSessionTopic(filter.userId));
  });
}

export async function findSessionEndReason(
  database: Database,
  tokenHash: string,
): Promise<SessionEndReason> {
  const row = await database
    .selectFrom('endedSessions')
    .select(['userId', 'isRevoked'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (row?.userId === null) {
    return 'deleted';
  }
  return row?.isRevoked ? 'revoked' : 'expired';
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
