import {sql, type Selectable, type Updateable} from 'kysely';
import type {Database, Tables} from '../../database/schema';
import {selectPayouts, type PayoutRow} from './payoutRepository';

export type ReconciliationRow = Selectable<Tables['payoutReconciliations']>;

/** Dates the backup by its latest entry. The hour allows for clock skew and for transactions that were open. */
export async function insertReconciliation(
  transaction: Database,
  now: Date,
): Promise<void> {
  await sql`
    insert into payout_reconciliations (backup_at, restored_at)
    select least(coalesce(max(created_at), (select min(created_at) from users)), ${now}) - interval '1 hour', ${now}
    from reward_entries`.execute(transaction);
}

export function listOpenReconciliations(
  database: Database,
): Promise<ReconciliationRow[]> {
  return database
    .selectFrom('payoutReconciliations')
    .selectAll()
    .where('completedAt', 'is', null)
    .orderBy('restoredAt')
    .execute();
}

/** Returns false if the reconciliation is already complete. */
export async function updateOpenReconciliation(
  database: Database,
  reconciliationId: string,
  changes: Updateable<Tables['payoutReconciliations']>,
): Promise<boolean> {
  const {numUpdatedRows} = await database
    .updateTable('payoutReconciliations')
    .set(changes)
    .where('id', '=', reconciliationId)
    .where('completedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** True if a restore can have lost a payout of the user from before `sentBefore`. A new batch since then rules it out. */
export async function mayHaveLostPayout(
  database: Database,
  userId: string,
  sentBefore: Date,
): Promise<boolean> {
  const {rows} = await sql`
    select 1 from payout_reconciliations where completed_at is null and backup_at < ${sentBefore}
      and not exists (select from users where users.id = ${userId} and created_at > restored_at)
      and not exists (select from payouts where user_id = ${userId} and created_at > restored_at
        and external_id is not null and not is_recovered)`.execute(database);
  return rows.length > 0;
}

/** Hands to staff every payout that was being sent and has no PayPal batch id to poll. */
export function assignUnconfirmedPayouts(
  transaction: Database,
): Promise<{id: string}[]> {
  return transaction
    .updateTable('payouts')
    .set({
      needsStaff: true,
      isHeld: false,
      nextAttemptAt: null,
      attemptCount: sql`attempt_count + 1`,
      providerStatus: 'DATABASE_RESTORED',
    })
    .where('status', '=', 'requested')
    .where('senderItemId', 'is not', null)
    .where('externalId', 'is', null)
    .returning('id')
    .execute();
}

/** Leaves out a payout that was failed without PayPal's batch, since its debit is gone although PayPal has the item. */
export function findAccountedPayout(
  database: Database,
  senderItemId: string,
): Promise<PayoutRow | undefined> {
  return selectPayouts(database)
    .where('senderItemId', '=', senderItemId)
    .where(
      sql<boolean>`(status <> 'failed' or num_nonnulls(external_id, external_transaction_id) > 0)`,
    )
    .executeTakeFirst();
}

export function listUnconfirmedPayouts(
  database: Database,
  userId: string,
  batchOrdinal: number,
): Promise<PayoutRow[]> {
  return selectPayouts(database)
    .where('userId', '=', userId)
    .where('batchOrdinal', '=', batchOrdinal)
    .where('status', '=', 'requested')
    .where('externalId', 'is', null)
    .where('externalTransactionId', 'is', null)
    .execute();
}
