import {sql} from 'kysely';
import type {Database} from '../../database/schema';
import type {StoredUser} from '../auth';

/** An unknown token counts as expired, so phones keep their data and queued edits. */
export async function deleteCredentials(transaction: Database): Promise<void> {
  await transaction.deleteFrom('sessions').execute();
  await transaction.deleteFrom('signInCodes').execute();
}

export function listStaff(
  database: Database,
): Promise<Pick<StoredUser, 'email' | 'staffRoles'>[]> {
  return database
    .selectFrom('users')
    .select(['email', 'staffRoles'])
    .where(sql<boolean>`cardinality(staff_roles) > 0`)
    .orderBy('email')
    .execute();
}
