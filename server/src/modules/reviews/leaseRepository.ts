import {
  QUEUE_AGE_BOUNDS_MS,
  REVIEW_LEASE_MS,
  type FlagFilter,
  type ReviewQueue,
  type ReviewStatistics,
} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/schema';
import {selectMailboxUserIds} from '../offers';

const isWaiting = sql<boolean>`(status in ('submitted', 'in_review')
  and (status = 'submitted' or lease_expires_at is not null))`;
/** The filters that select a receipt. Its flags are unknown until its screening. */
const flagFilters = sql<FlagFilter[]>`(case
  when flag_kinds = '{}' and not (is_extracting or is_screening) then '{none}' else flag_kinds end)`;

/** Also true after the lease expires, until another reviewer takes the receipt. */
function isHeldBy(reviewerId: string): RawBuilder<boolean> {
  return sql`(status = 'in_review' and reviewer_id = ${reviewerId} and lease_expires_at is not null)`;
}

function isFreeFor(reviewerId: string, now: Date): RawBuilder<boolean> {
  return sql`(status in ('submitted', 'in_review') and user_id not in ${selectMailboxUserIds(reviewerId)}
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
  {
    excludedIds,
    flagFilter,
    limit,
  }: {excludedIds: string[]; flagFilter?: FlagFilter; limit: number},
  now: Date,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('receipts')
    .select('id')
    .where(isFreeFor(reviewerId, now))
    .where(sql<boolean>`id <> all(${excludedIds})`)
    .$if(flagFilter !== undefined, query =>
      query.where(sql<boolean>`${flagFilter} = any(${flagFilters})`),
    )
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

/** Counts every receipt without a decision, whoever holds it. */
export async function measureQueue(
  database: Database,
  now: Date,
): Promise<Pick<ReviewStatistics, 'waitingCounts' | 'oldestAgeMs'>> {
  const cutoffs = [
    'infinity',
    ...QUEUE_AGE_BOUNDS_MS.map(ageMs => new Date(now.getTime() - ageMs)),
  ];
  const counts = cutoffs.map(
    (cutoff, index) =>
      sql`count(*) filter (where submitted_at <= ${cutoff} and submitted_at > ${cutoffs[index + 1] ?? '-infinity'})`,
  );
  const {waitingCounts, oldestSubmittedAt} = await database
    .selectFrom('receipts')
    .select(({fn}) => [
      sql<number[]>`array[${sql.join(counts)}]::integer[]`.as('waitingCounts'),
      fn.min<string | null>('submittedAt').as('oldestSubmittedAt'),
    ])
    .where(isWaiting)
    .executeTakeFirstOrThrow();
  return {
    waitingCounts,
    oldestAgeMs:
      oldestSubmittedAt === null
        ? null
        : Math.max(0, now.getTime() - Date.parse(oldestSubmittedAt)),
  };
}

export async function countWaitingFlags(
  database: Database,
): Promise<ReviewQueue['flagCounts']> {
  const {rows} = await sql<ReviewQueue['flagCounts'][number]>`
    select flag_filter, count(*) from receipts, unnest(${flagFilters}) as flag_filter
    where ${isWaiting} group by flag_filter`.execute(database);
  return rows;
}
