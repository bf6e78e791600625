import type {OpenInvite} from '@cartpenny/domain';
import type {Insertable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

const MAX_LISTED_INVITE_COUNT = 100;

export interface StoredInvite {
  listId: string;
  listName: string;
  inviterName: string;
  expiresAt: string;
  usedAt: string | null;
  revision: number;
}

export async function insertInvite(
  transaction: Database,
  invite: Insertable<Tables['listInvites']>,
): Promise<void> {
  await transaction.insertInto('listInvites').values(invite).execute();
}

export function findInvite(
  database: Database,
  tokenHash: string,
): Promise<StoredInvite | undefined> {
  return database
    .selectFrom('listInvites')
    .innerJoin('lists', 'lists.id', 'listInvites.listId')
    .innerJoin('users', 'users.id', 'listInvites.createdBy')
    .select([
      'listId',
      'lists.name as listName',
      'users.displayName as inviterName',
      'expiresAt',
      'usedAt',
      'listInvites.revision',
    ])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export async function markInviteUsed(
  transaction: Database,
  tokenHash: string,
  usedBy: string,
  usedAt: Date,
): Promise<void> {
  await transaction
    .updateTable('listInvites')
    .set({usedBy, usedAt})
    .where('tokenHash', '=', tokenHash)
    .execute();
}

/** Returns the newest invites that can still be used. */
export function listOpenInvites(
  database: Database,
  listId: string,
  now: Date,
): Promise<OpenInvite[]> {
  return database
    .selectFrom('listInvites')
    .select(['id', 'createdBy', 'expiresAt'])
    .where('listId', '=', listId)
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', now.toISOString())
    .orderBy('expiresAt', 'desc')
    .limit(MAX_LISTED_INVITE_COUNT)
    .execute();
}

export function deleteInvite(
  transaction: Database,
  listId: string,
  inviteId: string,
): Promise<{createdBy: string; usedAt: string | null} | undefined> {
  return transaction
    .deleteFrom('listInvites')
    .where('listId', '=', listId)
    .where('id', '=', inviteId)
    .returning(['createdBy', 'usedAt'])
    .executeTakeFirst();
}
