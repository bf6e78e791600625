import {sql} from 'kysely';
import type {Database} from '../../database/schema';
import {isUnsent} from './payoutRepository';

/** What the selected row of `users` owes. An unsent payout is no debt, because it fails unless the balance covers it. */
const debtCents = sql<number>`(
  select greatest(0, -sum(amount_cents)) from reward_entries
  where user_id = users.id and reversed_at is null
    and not exists (select from payouts where payouts.id = payout_id and ${isUnsent}))`;

/** Call it before the user is deleted, once their `mailboxSubject` is assigned. */
export async function saveDeletedAccountDebt(
  transaction: Database,
  userId: string,
): Promise<void> {
  await sql`
    insert into deleted_account_debts as stored (mailbox_subject, amount_cents)
    select mailbox_subject, ${debtCents} from users where id = ${userId} and ${debtCents} > 0
    on conflict (mailbox_subject) do update set amount_cents = stored.amount_cents + excluded.amount_cents`.execute(
    transaction,
  );
}

/** Sums the debts of the other accounts of the user's mailbox, deleted ones included. */
export async function sumMailboxDebtCents(
  database: Database,
  userId: string,
): Promise<number> {
  const {rows} = await sql<{amountCents: number}>`
    select coalesce(sum(amount_cents), 0)::bigint as amount_cents from (
      select mailbox_subject, amount_cents from deleted_account_debts
      union all
      select mailbox_subject, ${debtCents} from users where id <> ${userId}
    ) debts
    where mailbox_subject = (select mailbox_subject from users where id = ${userId})`.execute(
    database,
  );
  return rows[0]!.amountCents;
}

export async function deleteMailboxDebt(
  transaction: Database,
  mailboxSubject: string,
): Promise<void> {
  await transaction
    .deleteFrom('deletedAccountDebts')
    .where('mailboxSubject', '=', mailboxSubject)
    .execute();
}
