import type {StaffMember} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {Database} from '../../database/schema';

export function listStaffMembers(database: Database): Promise<StaffMember[]> {
  return database
    .selectFrom('users')
    .leftJoin('sessions', 'sessions.userId', 'users.id')
    .select(({fn}) => [
      'id',
      'email',
      'displayName',
      'staffRoles',
      fn.max('lastContactAt').as('lastContactAt'),
    ])
    .where(sql<boolean>`cardinality(staff_roles) > 0`)
    .groupBy('id')
    .orderBy('email')
    .execute();
}

/** Serializes the transactions that remove an admin. Take it after that admin's user lock. */
export async function lockAdminRemoval(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('admin_removal'))`.execute(
    transaction,
  );
}
