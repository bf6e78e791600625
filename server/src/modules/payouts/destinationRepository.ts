import type {DestinationAccount} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {Database} from '../../database/schema';

const MAX_RELATED_ACCOUNT_COUNT = 100;

/** Lists payouts that have a destination and no fingerprint, of one user or of all. */
export function listUnfingerprintedPayouts(
  database: Database,
  limit: number,
  userId?: string,
): Promise<{id: string; destination: string}[]> {
  return database
    .selectFrom('payouts')
    .select(['id', sql<string>`destination`.as('destination')])
    .where('destinationFingerprint', 'is', null)
    .where('destination', 'is not', null)
    .$if(userId !== undefined, query => query.where('userId', '=', userId!))
    .limit(limit)
    .execute();
}

/** Skips locked rows, which avoids a deadlock with a transaction that changes several payouts. */
export async function saveFingerprints(
  database: Database,
  payoutIds: string[],
  fingerprints: string[],
): Promise<void> {
  await sql`
    update payouts set destination_fingerprint = fingerprint
    from unnest(${payoutIds}::uuid[], ${fingerprints}::text[]) as changes (id, fingerprint)
    where payouts.id = changes.id
      and payouts.id in (select id from payouts where id = any(${payoutIds}) for no key update skip locked)`.execute(
    database,
  );
}

/**
 * Locks the destination until `transaction` ends, so that of two concurrent cash-outs the second sees the first.
 * Another account's later payout stops counting once it fails: else anyone could put a stranger's cash-outs on hold.
 */
export async function isDestinationShared(
  transaction: Database,
  userId: string,
  fingerprint: string,
): Promise<boolean> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${fingerprint}, 0))`.execute(
    transaction,
  );
  const {rows} = await sql`
    select 1 from payouts where destination_fingerprint = ${fingerprint} and user_id <> ${userId}
      and (status <> 'failed' or created_at <= all (
        select created_at from payouts where destination_fingerprint = ${fingerprint} and user_id = ${userId}))
    limit 1`.execute(transaction);
  return rows.length > 0;
}

/** Lists the other accounts, deleted ones included, that cashed out to the destination of one or any of a user's payouts. */
export function listDestinationAccounts(
  database: Database,
  userId: string,
  payoutId?: string,
): Promise<DestinationAccount[]> {
  return database
    .selectFrom('payouts')
    .leftJoin('users', 'users.id', 'payouts.userId')
    .select([
      'userId',
      'users.email as userEmail',
      sql<number>`count(*)`.as('payoutCount'),
      sql<number>`coalesce(sum(amount_cents) filter (where status = 'sent'), 0)`.as(
        'sentCents',
      ),
    ])
    .where('userId', '<>', userId)
    .where(
      'destinationFingerprint',
      'in',
      database
        .selectFrom('payouts')
        .select('destinationFingerprint')
        .where('userId', '=', userId)
        .$if(payoutId !== undefined, query =>
          query.where('id', '=', payoutId!),
        ),
    )
    .groupBy(['userId', 'users.email'])
    .orderBy(sql`min(payouts.created_at)`)
    .limit(MAX_RELATED_ACCOUNT_COUNT)
    .execute();
}
