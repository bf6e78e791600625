import type {Insertable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export interface StoredInvite {
  listId: string;
  listName: string;
  inviterName: string;
  expiresAt: string;
  usedAt: string | null;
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
