import type {LedgerAmount, RewardEntry} from '@cartpenny/domain';
import {sql, type Insertable, type RawBuilder, type Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';
import {selectActivatedTitle} from '../offers';

type EntryRow = Selectable<Tables['rewardEntries']> &
  LedgerAmount &
  Pick<RewardEntry, 'offerTitle' | 'goodwillReason' | 'reversalReason'>;

const isReversed = sql<boolean>`reversed_at is not null`;

/** Returns false, and inserts nothing, if the purchase has already earned this offer. */
export async function insertEntry(
  transaction: Database,
  entry: Insertable<Tables['rewardEntries']>,
): Promise<boolean> {
  const insertedRow = await transaction
    .insertInto('rewardEntries')
    .values(entry)
    .onConflict(conflict =>
      conflict.columns(['offerId', 'purchaseFingerprint']).doNothing(),
    )
    .returning('id')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

export async function reverseDebit(
  transaction: Database,
  payoutId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('rewardEntries')
    .set({reversedAt: sql`greatest(created_at, ${now})`})
    .where('payoutId', '=', payoutId)
    .where('reversedAt', 'is', null)
    .execute();
}

/** Sums a user's entries by state, and pending credits by clearing time, so that the result stays small. */
export function sumLedgerAmounts(
  database: Database,
  userId: string,
  now: Date,
): Promise<LedgerAmount[]> {
  return database
    .selectFrom('rewardEntries')
    .select([
      sql<number>`sum(amount_cents)`.as('amountCents'),
      sql<string | null>`max(available_at)`.as('availableAt'),
      isReversed.as('isReversed'),
    ])
    .where('userId', '=', userId)
    .groupBy([
      isReversed,
      sql`available_at is null`,
      sql`greatest(available_at, ${now})`,
    ])
    .execute();
}

/** Sums the user's pending offer credits by approval. One approval's credits clear milliseconds apart. */
export function listPendingApprovals(
  database: Database,
  userId: string,
  now: Date,
): Promise<{amountCents: number; availableAt: string}[]> {
  return database
    .selectFrom('rewardEntries')
    .select([
      sql<number>`sum(amount_cents)`.as('amountCents'),
      sql<string>`max(available_at)`.as('availableAt'),
    ])
    .where('userId', '=', userId)
    .where('offerId', 'is not', null)
    .where('reversedAt', 'is', null)
    .where('availableAt', '>', now.toISOString())
    .groupBy(['receiptId', sql`date_trunc('minute', available_at)`])
    .execute();
}

function selectReason(
  kind: 'goodwill' | 'reversal',
): RawBuilder<string | null> {
  return sql`(select reason from corrections where entry_id = reward_entries.id and kind = ${kind})`;
}

export function listEntries(
  database: Database,
  userId: string,
  beforeSequenceNumber: number | undefined,
  limit: number,
): Promise<EntryRow[]> {
  return database
    .selectFrom('rewardEntries')
    .selectAll('rewardEntries')
    .select([
      selectActivatedTitle(userId, 'rewardEntries.offerId').as('offerTitle'),
      selectReason('goodwill').as('goodwillReason'),
      selectReason('reversal').as('reversalReason'),
      isReversed.as('isReversed'),
    ])
    .where('userId', '=', userId)
    .where(
      'sequenceNumber',
      '<',
      beforeSequenceNumber ?? Number.MAX_SAFE_INTEGER,
    )
    .orderBy('sequenceNumber', 'desc')
    .limit(limit)
    .execute();
}
