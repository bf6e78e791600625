import {
  DAY_MS,
  isAwaitingDecision,
  MINUTE_MS,
  receiptExtractionSchema,
  type ReceiptExtraction,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {publishChange} from '../../database/changeFeed';
import type {Database} from '../../database/schema';
import {defineJob} from '../../jobs/job';
import {lockUser} from '../auth';
import {listRetailers} from '../offers';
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
  insertExtraction,
  postponeOverdueExtractions,
  recordExtractionAttempt,
  saveExtractionResult,
  type ExtractionInput,
  type StoredExtraction,
} from './extractionRepository';
import {saveFingerprints} from './fingerprints/fingerprintService';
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
    missedOffers: JSON.stringify(missedOffers),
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
  result: ReceiptExtraction | null,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const user = await lockUser(transaction, extraction.userId);
    if (
      !user ||
      !(await saveExtractionResult(transaction, extraction.id, result))
    ) {
      return;
    }
    const receipts = await lockExtractingReceipts(transaction, extraction);
    for (const receipt of receipts) {
      await applyExtraction(context, transaction, receipt, result);
    }
    await publishChange(transaction, getExtractionTopic(extraction.id));
    await enforceClaimBudgets(
      transaction,
      receipts.map(({id}) => id),
      context.clock.now(),
    );
  });
}

async function recognizeImages(
  {database, logger, mediaStorage, receiptExtractor}: ServerContext,
  {id, imageKeys}: StoredExtraction,
): Promise<ReceiptExtraction | null> {
  const retailers = await listRetailers(database);
  try {
    const images = await Promise.all(
      imageKeys.map(key => mediaStorage.readImage(key)),
    );
    return receiptExtractionSchema.parse(
      await receiptExtractor.extractReceipt(images, retailers),
    );
  } catch (error) {
    logger.error({error, extractionId: id}, 'receipt OCR failed');
    return null;
  }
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
    const result =
      extraction.attemptCount <= MAX_ATTEMPT_COUNT
        ? await recognizeImages(context, extraction)
        : null;
    await finishExtraction(context, extraction, result);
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
    new Date(now.getTime() - RESULT_RETENTION_MS),
  );
}
