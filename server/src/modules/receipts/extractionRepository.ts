import type {ReceiptExtraction} from '@cartpenny/domain';
import {sql, type Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export type StoredExtraction = Selectable<Tables['receiptExtractions']>;
export type ExtractionInput = Pick<StoredExtraction, 'userId' | 'imageKeys'>;

export function findExtraction(
  database: Database,
  {userId, imageKeys}: ExtractionInput,
): Promise<StoredExtraction | undefined> {
  return database
    .selectFrom('receiptExtractions')
    .selectAll()
    .where('userId', '=', userId)
    .where('imageKeys', '=', sql.val(imageKeys))
    .executeTakeFirst();
}

export function insertExtraction(
  database: Database,
  {userId, imageKeys}: ExtractionInput,
  retryAt: Date,
): Promise<StoredExtraction> {
  return database
    .insertInto('receiptExtractions')
    .values({userId, imageKeys, status: 'pending', retryAt})
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns undefined if the extraction is no longer pending. */
export function recordExtractionAttempt(
  database: Database,
  extractionId: string,
  retryAt: Date,
): Promise<StoredExtraction | undefined> {
  return database
    .updateTable('receiptExtractions')
    .set({attemptCount: sql`attempt_count + 1`, retryAt})
    .where('id', '=', extractionId)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirst();
}

/** A null `result` records a failure. Returns false if the extraction is no longer pending. */
export async function saveExtractionResult(
  database: Database,
  extractionId: string,
  result: ReceiptExtraction | null,
): Promise<boolean> {
  const {numUpdatedRows} = await database
    .updateTable('receiptExtractions')
    .set(
      result
        ? {status: 'completed', result: JSON.stringify(result)}
        : {status: 'failed'},
    )
    .where('id', '=', extractionId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Moves each overdue extraction to `retryAt` and returns its id. */
export async function postponeOverdueExtractions(
  database: Database,
  now: Date,
  retryAt: Date,
): Promise<string[]> {
  const rows = await database
    .updateTable('receiptExtractions')
    .set({retryAt})
    .where('status', '=', 'pending')
    .where('retryAt', '<=', now.toISOString())
    .returning('id')
    .execute();
  return rows.map(({id}) => id);
}

export async function deleteFinishedExtractions(
  database: Database,
  maxRetryAt: Date,
): Promise<void> {
  await database
    .deleteFrom('receiptExtractions')
    .where('status', '<>', 'pending')
    .where('retryAt', '<=', maxRetryAt.toISOString())
    .execute();
}
