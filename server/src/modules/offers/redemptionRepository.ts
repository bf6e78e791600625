import {sql, type RawBuilder, type Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export type MailboxOwner = Pick<
  Selectable<Tables['users']>,
  'id' | 'email' | 'authSubject' | 'mailboxSubject'
>;

export interface MailboxAssignment {
  userId: string;
  mailboxSubject: string;
  /** The auth subjects of other spellings of the mailbox's address. */
  addressSubjects: string[];
}

/** A subquery of the user's id and those of their mailbox's other accounts. An account joins its mailbox in `assignMailbox`. */
export function selectMailboxUserIds(userId: string): RawBuilder<string> {
  return sql`(
    select ${userId}::uuid union
    select id from users where mailbox_subject = (select mailbox_subject from users where id = ${userId}))`;
}

/** Waits for another process that is assigning mailboxes. */
export async function lockUsersWithoutMailbox(
  transaction: Database,
  limit: number,
): Promise<MailboxOwner[]> {
  await sql`select pg_advisory_xact_lock(hashtext('mailbox_assignment'))`.execute(
    transaction,
  );
  return transaction
    .selectFrom('users')
    .select(['id', 'email', 'authSubject', 'mailboxSubject'])
    .where('mailboxSubject', 'is', null)
    .limit(limit)
    .forNoKeyUpdate()
    .execute();
}

/** Stores each user's mailbox, and moves the counts of its other spellings to it. Repeating this changes nothing. */
export async function saveMailboxAssignments(
  transaction: Database,
  assignments: MailboxAssignment[],
): Promise<void> {
  const rows = sql`json_to_recordset(${JSON.stringify(assignments)})
    as assignment("userId" uuid, "mailboxSubject" text, "addressSubjects" text[])`;
  await sql`update users set mailbox_subject = "mailboxSubject" from ${rows} where id = "userId"`.execute(
    transaction,
  );
  await sql`
    with moved as (
      delete from redemptions using ${rows}, unnest("addressSubjects") address_subject
      where auth_subject = address_subject and auth_subject <> "mailboxSubject"
      returning "mailboxSubject", offer_id, redeemed_count
    )
    insert into redemptions (auth_subject, offer_id, redeemed_count)
    select "mailboxSubject", offer_id, sum(redeemed_count) from moved group by 1, 2
    on conflict (auth_subject, offer_id) do update
    set redeemed_count = redemptions.redeemed_count + excluded.redeemed_count`.execute(
    transaction,
  );
}

export async function lockMailboxSubject(
  transaction: Database,
  mailboxSubject: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('mailbox'), hashtext(${mailboxSubject}))`.execute(
    transaction,
  );
}

/** `mailboxSubject` must come from `lockMailbox` in `transaction`. */
export async function incrementRedeemedCount(
  transaction: Database,
  mailboxSubject: string,
  offerId: string,
): Promise<void> {
  await transaction
    .insertInto('redemptions')
    .values({authSubject: mailboxSubject, offerId, redeemedCount: 1})
    .onConflict(conflict =>
      conflict
        .columns(['authSubject', 'offerId'])
        .doUpdateSet({redeemedCount: sql`redemptions.redeemed_count + 1`}),
    )
    .execute();
}
