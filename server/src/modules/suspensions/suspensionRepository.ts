import type {Suspension} from '@cartpenny/domain';
import type {Insertable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export async function findSuspension(
  database: Database,
  {authSubject}: {authSubject: string},
): Promise<Suspension | null> {
  const suspension = await database
    .selectFrom('suspensions')
    .leftJoin('corrections', 'corrections.id', 'suspensions.correctionId')
    .select(['reason', 'suspensions.createdAt'])
    .where('authSubject', '=', authSubject)
    .executeTakeFirst();
  return suspension ?? null;
}

/** Includes the mailbox's deleted accounts. */
export async function hasSuspendedAccount(
  database: Database,
  mailboxSubject: string,
): Promise<boolean> {
  const suspension = await database
    .selectFrom('suspensions')
    .select('authSubject')
    .where('mailboxSubject', '=', mailboxSubject)
    .executeTakeFirst();
  return suspension !== undefined;
}

export async function insertSuspension(
  transaction: Database,
  suspension: Insertable<Tables['suspensions']>,
): Promise<void> {
  await transaction.insertInto('suspensions').values(suspension).execute();
}

export async function deleteSuspension(
  transaction: Database,
  authSubject: string,
): Promise<void> {
  await transaction
    .deleteFrom('suspensions')
    .where('authSubject', '=', authSubject)
    .execute();
}
