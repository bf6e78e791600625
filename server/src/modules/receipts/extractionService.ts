import {
  DAY_MS,
  HOUR_MS,
  isAwaitingDecision,
  MINUTE_MS,
  type ReceiptExtraction,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {publishChange} from '../../database/changeFeed';
import type {Database} from '../../database/schema';
import {defineJob} from '../../jobs/job';
import type {RateLimit} from '../../security/rateLimiter';
import {lockUser} from '../auth';
import {removeOrphanedFilesJob, UNREFERENCED_MEDIA_LIFETIME_MS} from '../media';
import {
  claimMatches,
  enforceClaimBudgets,
  findExtractedRetailerId,
  listClaimableOffers,
  matchPurchase,
} from './claimService';
import {
  deleteFinishedExtractions,
  findExtraction,
  insertDocumentExtraction,
  insertExtraction,
  postponeOverdueExtractions,
  recordExtractionAttempt,
  saveExtractionResult,
  type ExtractionInput,
  type ExtractionOutcome,
  type StoredExtraction,
} from './extractionRepository';
import {saveFingerprints} from './fingerprints/fingerprintService';
import {readUploads} from './readUploads';
import {
  lockExtractingReceipts,
  updateReceipt,
  type StoredReceipt,
} from './receiptRepository';
import {enqueueScreening} from './screeningJob';

export const EXTRACTION_TIMEOUT_MS = 2 * MINUTE_MS;
/** Bounds the restarts that an image which crashes the worker can cause. */
const MAX_ATTEMPT_COUNT = 2;
const RESULT_RETENTION_MS = DAY_MS;
/** A document cannot be read again, so its result outlives its unsubmitted pages. */
const DOCUMENT_RETENTION_MS = UNREFERENCED_MEDIA_LIFETIME_MS + 2 * DAY_MS;

export const EXTRACTION_LIMIT: RateLimit = {
  name: 'receipt-extraction',
  maxCount: 100,
  windowMs: HOUR_MS,
};

export const extractReceiptJob = defineJob<{extractionId: string}>(
  'extract_receipt',
  {maxAttemptCount: MAX_ATTEMPT_COUNT + 1},
);

export function getExtractionTopic(extractionId: string): string {
  return `receipt-extraction:${extractionId}`;
}

function getRetryTime(now: Date): Date {
  return new Date(now.getTime() + EXTRACTION_TIMEOUT_MS);
}

function enqueueExtraction(
  transaction: Database,
  extractionId: string,
): Promise<void> {
  return extractReceiptJob.enqueue(
    transaction,
    {extractionId},
    {key: extractionId},
  );
}

/** Returns the extraction of `input`, starting it if there is none. `transaction` must hold the user lock. */
export async function startExtraction(
  transaction: Database,
  input: ExtractionInput,
  now: Date,
): Promise<StoredExtraction> {
  const existingExtraction = await findExtraction(transaction, input);
  if (existingExtraction) {
    return existingExtraction;
  }
  const extraction = await insertExtraction(
    transaction,
    input,
    getRetryTime(now),
  );
  await enqueueExtraction(transaction, extraction.id);
  return extraction;
}

export async function startDocumentExtraction(
  transaction: Database,
  userId: string,
  documentKey: string,
  now: Date,
): Promise<void> {
  await insertDocumentExtraction(
    transaction,
    userId,
    documentKey,
    getRetryTime(now),
  );
  await enqueueExtraction(transaction, documentKey);
}

/**
 * Copies an OCR result, or null for a failure, to a receipt, claims what it shows and starts the screening.
 * A reviewer's lines and decision stay. `transaction` must hold the user lock.
 */
export async function applyExtraction(
  {config}: ServerContext,
  transaction: Database,
  receipt: StoredReceipt,
  result: ReceiptExtraction | null,
): Promise<void> {
  const {id: receiptId, userId, status} = receipt;
  const retailerId =
    receipt.retailerId ?? (await findExtractedRetailerId(transaction, result));
  const {earnedMatches, missedOffers} = await matchPurchase(
    transaction,
    await listClaimableOffers(transaction, userId, receipt),
    {...receipt, retailerId},
    result,
  );
  await updateReceipt(transaction, receiptId, {
    isExtracting: false,
    isScreening: isAwaitingDecision(status),
    extraction: result && JSON.stringify(result),
    missedOffers: JSON.stringify(
      receipt.isLate || receipt.isReturn ? [] : missedOffers,
    ),
    ...(result &&
      receipt.lines.length === 0 && {lines: JSON.stringify(result.lines)}),
  });
  await saveFingerprints(config, transaction, [receiptId]);
  if (isAwaitingDecision(status)) {
    if (receipt.shouldMatchOffers) {
      await claimMatches(transaction, receipt, earnedMatches);
    }
    await enqueueScreening(transaction, receiptId);
  }
}

/** The user lock orders this against a submission, so that one of the two applies the result. */
export function finishExtraction(
  context: ServerContext,
  extraction: StoredExtraction,
  outcome: ExtractionOutcome,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const user = await lockUser(transaction, extraction.userId);
    if (
      !user ||
      !(await saveExtractionResult(transaction, extraction.id, outcome))
    ) {
      return;
    }
    if (extraction.isDocument) {
      await removeOrphanedFilesJob.enqueue(transaction, {});
    }
    const receipts = await lockExtractingReceipts(transaction, extraction);
    for (const receipt of receipts) {
      await applyExtraction(context, transaction, receipt, outcome.result);
    }
    await publishChange(transaction, getExtractionTopic(extraction.id));
    await enforceClaimBudgets(
      transaction,
      receipts.map(({id}) => id),
      context.clock.now(),
    );
  });
}

export async function runExtraction(
  context: ServerContext,
  extractionId: string,
): Promise<void> {
  const extraction = await recordExtractionAttempt(
    context.database,
    extractionId,
    getRetryTime(context.clock.now()),
  );
  if (extraction) {
    const outcome =
      extraction.attemptCount <= MAX_ATTEMPT_COUNT
        ? await readUploads(context, extraction)
        : {result: null};
    await finishExtraction(context, extraction, outcome);
  }
}

/** Enqueues overdue extractions again, and deletes results that no prefill still needs. */
export async function sweepExtractions({
  database,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now();
  await database.transaction().execute(async transaction => {
    const overdueIds = await postponeOverdueExtractions(
      transaction,
      now,
      getRetryTime(now),
    );
    for (const extractionId of overdueIds) {
      await enqueueExtraction(transaction, extractionId);
    }
  });
  await deleteFinishedExtractions(
    database,
    false,
    new Date(now.getTime() - RESULT_RETENTION_MS),
  );
  await deleteFinishedExtractions(
    database,
    true,
    new Date(now.getTime() - DOCUMENT_RETENTION_MS),
  );
}
