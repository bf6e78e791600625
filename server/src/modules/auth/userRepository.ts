import {isCashBackRegion, type User} from '@cartpenny/domain';
import {sql, type Insertable, type Selectable, type Updateable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

type UserRow = Selectable<Tables['users']>;

export type StoredUser = UserRow & User;

export function addDerivedUserFields<Row extends UserRow>(
  row: Row,
): Row & User {
  return {...row, isUS: isCashBackRegion(row.region)};
}

/**
 * Returns the user with `newUser.email`, inserting `newUser` if there is none.
 * An auth subject equal to the address is provisional, and `newUser`'s replaces it.
 */
export async function findOrInsertUser(
  database: Database,
  newUser: Insertable<Tables['users']>,
): Promise<StoredUser> {
  const row = await database
    .insertInto('users')
    .values(newUser)
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet({
        authSubject: sql`coalesce(nullif(users.auth_subject, users.email), excluded.auth_subject)`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return addDerivedUserFields(row);
}

export async function findUserIdByEmail(
  database: Database,
  email: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return row?.id;
}

export async function findUserEmail(
  database: Database,
  userId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirst();
  return row?.email;
}

export async function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<void> {
  await database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .execute();
}

/**
 * Serializes the transactions that change one user's money or receipts.
 * Take this lock before any other row lock. Returns null for a deleted account.
 */
export async function lockUser(
  transaction: Database,
  userId: string,
): Promise<StoredUser | null> {
  const row = await transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row ? addDerivedUserFields(row) : null;
}

export function listAdmins(
  database: Database,
): Promise<{id: string; email: string}[]> {
  return database
    .selectFrom('users')
    .select(['id', 'email'])
    .where(sql<boolean>`'admin' = any(staff_roles)`)
    .execute();
}
