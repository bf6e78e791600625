import type {PayoutAccount} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {Database} from '../../database/schema';

export async function findPayoutAccount(
  database: Database,
  userId: string,
): Promise<PayoutAccount | null> {
  return (
    (await database
      .selectFrom('payoutAccounts')
      .select(['method', 'destination'])
      .where('userId', '=', userId)
      .executeTakeFirst()) ?? null
  );
}

export async function savePayoutAccount(
  database: Database,
  userId: string,
  {method, destination}: PayoutAccount,
): Promise<void> {
  await database
    .insertInto('payoutAccounts')
    .values({userId, method, destination})
    .onConflict(conflict =>
      conflict.column('userId').doUpdateSet({method, destination}),
    )
    .execute();
}

export async function deletePayoutAccount(
  database: Database,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('payoutAccounts')
    .where('userId', '=', userId)
    .execute();
}

/** Links a payout's destination if its user exists and has no linked account. */
export async function linkFirstPayoutAccount(
  transaction: Database,
  payoutId: string,
): Promise<void> {
  await sql`
    insert into payout_accounts (user_id, method, destination)
    select user_id, method, destination from payouts join users on users.id = user_id
    where payouts.id = ${payoutId} and destination is not null
    on conflict do nothing`.execute(transaction);
}
