import type {Payout, PayoutAccount, StaffPayout} from '@cartpenny/domain';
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

const MAX_UNRESOLVED_PAYOUT_COUNT = 500;

const isUnclaimed =
  sql<boolean>`status = 'requested' and provider_status is not distinct from 'UNCLAIMED'`.as(
    'isUnclaimed',
  );

function selectPayouts(
  database: Database,
): SelectQueryBuilder<Tables, 'payouts', PayoutRow> {
  return database
    .selectFrom('payouts')
    .selectAll('payouts')
    .select(isUnclaimed);
}

export function insertPayout(
  transaction: Database,
  payout: NewPayout,
): Promise<PayoutRow> {
  return transaction
    .insertInto('payouts')
    .values(payout)
    .returningAll()
    .returning(isUnclaimed)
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
    .returning(isUnclaimed)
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

/** Hands to staff every unsettled payout that has no PayPal batch id to poll. */
export function assignUnconfirmedPayouts(
  transaction: Database,
): Promise<{id: string}[]> {
  return transaction
    .updateTable('payouts')
    .set({
      needsStaff: true,
      nextAttemptAt: null,
      attemptCount: sql`attempt_count + 1`,
      providerStatus: 'DATABASE_RESTORED',
    })
    .where('status', '=', 'requested')
    .where('externalId', 'is', null)
    .returning('id')
    .execute();
}

export function listUnresolvedPayouts(
  database: Database,
): Promise<StaffPayout[]> {
  return selectPayouts(database)
    .leftJoin('users', 'users.id', 'payouts.userId')
    .select('users.email as userEmail')
    .where('status', '=', 'requested')
    .orderBy('needsStaff', 'desc')
    .orderBy('payouts.createdAt')
    .limit(MAX_UNRESOLVED_PAYOUT_COUNT)
    .execute();
}

/** Erases the destinations of a deleted account's final payouts. One in progress keeps its own until it settles. */
export async function erasePayoutDestinations(
  transaction: Database,
  userId: string,
): Promise<void> {
  await transaction
    .updateTable('payouts')
    .set({destination: null})
    .where('userId', '=', userId)
    .where('status', '<>', 'requested')
    .execute();
}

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
