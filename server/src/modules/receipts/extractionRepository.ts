import {sql, type Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export type StoredExtraction = Selectable<Tables['receiptExtractions']>;
export type ExtractionInput = Pick<StoredExtraction, 'userId' | 'imageKeys'>;

/** A null `result` is a failure. A document adds the keys of its pages, or its problem. */
export type ExtractionOutcome = Pick<StoredExtraction, 'result'> &
  Partial<Pick<StoredExtraction, 'imageKeys' | 'problem'>>;

export function findDocumentExtraction(
  database: Database,
  userId: string,
  id: string,
): Promise<StoredExtraction | undefined> {
  return database
    .selectFrom('receiptExtractions')
    .selectAll()
    .where(({and}) => and({id, userId, isDocument: true}))
    .executeTakeFirst();
}

export async function insertDocumentExtraction(
  database: Database,
  userId: string,
  id: string,
  retryAt: Date,
): Promise<void> {
  await database
    .insertInto('receiptExtractions')
    .values({
      id,
      userId,
      imageKeys: [id],
      isDocument: true,
      status: 'pending',
      retryAt,
    })
    .execute();
}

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

/** Returns false if the extraction is no longer pending. */
export async function saveExtractionResult(
  database: Database,
  extractionId: string,
  {result, imageKeys, problem}: ExtractionOutcome,
): Promise<boolean> {
  const {numUpdatedRows} = await database
    .updateTable('receiptExtractions')
    .set(
      result
        ? {status: 'completed', result: JSON.stringify(result), imageKeys}
        : {status: 'failed', problem},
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
  isDocument: boolean,
  maxRetryAt: Date,
): Promise<void> {
  await database
    .deleteFrom('receiptExtractions')
    .where('status', '<>', 'pending')
    .where('isDocument', '=', isDocument)
    .where('retryAt', '<=', maxRetryAt.toISOString())
    .execute();
}
