import {REVIEW_LEASE_MS} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/schema';

/** Also true after the lease expires, until another reviewer takes the receipt. */
function isHeldBy(reviewerId: string): RawBuilder<boolean> {
  return sql`(status = 'in_review' and reviewer_id = ${reviewerId} and lease_expires_at is not null)`;
}

function isFreeFor(reviewerId: string, now: Date): RawBuilder<boolean> {
  return sql`(status in ('submitted', 'in_review') and user_id <> ${reviewerId}
    and (status = 'submitted' or lease_expires_at <= ${now}))`;
}

/** Locks the receipts that the reviewer holds, and those of `receiptIds` that are free. */
export function lockRenewableReceipts(
  transaction: Database,
  reviewerId: string,
  receiptIds: string[],
  now: Date,
): Promise<{id: string}[]> {
  return transaction
    .selectFrom('receipts')
    .select('id')
    .where(
      sql<boolean>`${isHeldBy(reviewerId)} or (id = any(${receiptIds}) and ${isFreeFor(reviewerId, now)})`,
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Locks the oldest free receipts. Those that OCR is still reading come last. */
export async function lockNextReceiptIds(
  transaction: Database,
  reviewerId: string,
  {excludedIds, limit}: {excludedIds: string[]; limit: number},
  now: Date,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('receipts')
    .select('id')
    .where(isFreeFor(reviewerId, now))
    .where(sql<boolean>`id <> all(${excludedIds})`)
    .orderBy('isExtracting')
    .orderBy('submittedAt')
    .limit(limit)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  return rows.map(({id}) => id);
}

export async function saveLeases(
  transaction: Database,
  reviewerId: string,
  lockedReceiptIds: string[],
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('receipts')
    .set({
      status: 'in_review',
      reviewerId,
      leaseExpiresAt: new Date(now.getTime() + REVIEW_LEASE_MS),
    })
    .where(sql<boolean>`id = any(${lockedReceiptIds})`)
    .execute();
}

export async function releaseLeases(
  database: Database,
  reviewerId: string,
  retainedReceiptIds: string[] = [],
): Promise<void> {
  await database
    .updateTable('receipts')
    .set({status: 'submitted', reviewerId: null, leaseExpiresAt: null})
    .where(isHeldBy(reviewerId))
    .where(sql<boolean>`id <> all(${retainedReceiptIds})`)
    .execute();
}

export function countWaitingReceipts(
  database: Database,
): Promise<{waitingCount: number; oldestSubmittedAt: string | null}> {
  return database
    .selectFrom('receipts')
    .select(({fn}) => [
      fn.countAll<number>().as('waitingCount'),
      fn.min<string | null>('submittedAt').as('oldestSubmittedAt'),
    ])
    .where(sql<boolean>`status in ('submitted', 'in_review')`)
    .where(sql<boolean>`(status = 'submitted' or lease_expires_at is not null)`)
    .executeTakeFirstOrThrow();
}
