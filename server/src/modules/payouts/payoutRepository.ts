import type {Payout} from '@cartpenny/domain';
import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export type PayoutRow = Selectable<Tables['payouts']> & Payout;
export type NewPayout = Insertable<Tables['payouts']>;
export type PayoutChanges = Updateable<Tables['payouts']>;

export const isUnsent = sql<boolean>`status = 'requested' and first_sent_at is null and not needs_staff`;

const DERIVED_COLUMNS = [
  sql<boolean>`status = 'requested' and provider_status is not distinct from 'UNCLAIMED'`.as(
    'isUnclaimed',
  ),
  sql<boolean>`status = 'requested' and (needs_staff or delayed_at is not null)`.as(
    'isDelayed',
  ),
];

export function selectPayouts(
  database: Database,
): SelectQueryBuilder<Tables, 'payouts', PayoutRow> {
  return database
    .selectFrom('payouts')
    .selectAll('payouts')
    .select(DERIVED_COLUMNS);
}

export function insertPayout(
  transaction: Database,
  payout: NewPayout,
): Promise<PayoutRow> {
  return transaction
    .insertInto('payouts')
    .values(payout)
    .returningAll()
    .returning(DERIVED_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updatePayout(
  transaction: Database,
  payoutId: string,
  changes: PayoutChanges,
): Promise<PayoutRow> {
  return transaction
    .updateTable('payouts')
    .set(changes)
    .where('id', '=', payoutId)
    .returningAll()
    .returning(DERIVED_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function findPayouts(
  database: Database,
  payoutIds: string[],
): Promise<PayoutRow[]> {
  return payoutIds.length === 0
    ? []
    : selectPayouts(database).where('id', 'in', payoutIds).execute();
}

export function findPayoutByKey(
  database: Database,
  userId: string,
  idempotencyKey: string,
): Promise<PayoutRow | undefined> {
  return selectPayouts(database)
    .where('userId', '=', userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
}

export function lockPayout(
  transaction: Database,
  payoutId: string,
): Promise<PayoutRow> {
  return selectPayouts(transaction)
    .where('id', '=', payoutId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function listOverduePayoutIds(
  database: Database,
  dueBefore: Date,
): Promise<string[]> {
  const rows = await database
    .selectFrom('payouts')
    .select('id')
    .where('nextAttemptAt', '<=', dueBefore.toISOString())
    .execute();
  return rows.map(({id}) => id);
}

/** Stands in for the user lock of a deleted account. */
export async function lockUserPayouts(
  transaction: Database,
  userId: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`payouts:${userId}`}, 0))`.execute(
    transaction,
  );
}

/** Lists the user's unsettled payouts that PayPal cannot have. */
export function listUnsentPayouts(
  database: Database,
  userId: string,
): Promise<PayoutRow[]> {
  return selectPayouts(database)
    .where('userId', '=', userId)
    .where(isUnsent)
    .execute();
}

/** Skips a payout that is locked, since its worker decides on its next attempt. */
export function markUnsentPayoutsDue(
  transaction: Database,
  now: Date,
  userId?: string,
): Promise<{id: string}[]> {
  return transaction
    .updateTable('payouts')
    .set({nextAttemptAt: now})
    .where(
      'id',
      'in',
      transaction
        .selectFrom('payouts')
        .select('id')
        .where(isUnsent)
        .where('nextAttemptAt', '>', now.toISOString())
        .$if(userId !== undefined, query => query.where('userId', '=', userId!))
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .returning('id')
    .execute();
}

/** Returns null while it is unknown whether PayPal has the user's latest ordinal. */
export async function findNextBatchOrdinal(
  transaction: Database,
  userId: string,
): Promise<number | null> {
  const {batchOrdinal, isUnconfirmed} = await transaction
    .selectFrom('payouts')
    .select([
      sql<number>`coalesce(max(batch_ordinal), 0) + 1`.as('batchOrdinal'),
      sql<
        boolean | null
      >`bool_or(status = 'requested' and num_nonnulls(external_id, external_transaction_id) = 0)`.as(
        'isUnconfirmed',
      ),
    ])
    .where('userId', '=', userId)
    .where('batchOrdinal', 'is not', null)
    .executeTakeFirstOrThrow();
  return isUnconfirmed ? null : batchOrdinal;
}

export async function sumRequestedCents(
  database: Database,
  userId: string,
  createdAfter: Date,
): Promise<number> {
  const {requestedCents} = await database
    .selectFrom('payouts')
    .select(sql<number>`coalesce(sum(amount_cents), 0)`.as('requestedCents'))
    .where('userId', '=', userId)
    .where('status', '<>', 'failed')
    .where('createdAt', '>', createdAfter.toISOString())
    .executeTakeFirstOrThrow();
  return requestedCents;
}

/** Erases the personal data of a deleted account's final payouts. One in progress keeps its own until it settles. */
export async function anonymizeFinalPayouts(
  transaction: Database,
  userId: string,
): Promise<void> {
  await transaction
    .updateTable('payouts')
    .set({destination: null, failureMessage: null})
    .where('userId', '=', userId)
    .where('status', '<>', 'requested')
    .execute();
}
