import {
  addCalendarDays,
  EMPTY_PREFILL,
  findPurchaseDateRefusal,
  getCalendarDate,
  RECEIPT_WINDOW_DAYS,
  SECOND_MS,
  type PrefillRequest,
  type ReceiptPrefill,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {assertCashBackRegion, lockUser, type StoredUser} from '../auth';
import {
  findExtractedRetailerId,
  listClaimableOffers,
  matchPurchase,
} from './claimService';
import {
  findExtraction,
  type ExtractionInput,
  type StoredExtraction,
} from './extractionRepository';
import {
  EXTRACTION_LIMIT,
  getExtractionTopic,
  startExtraction,
} from './extractionService';
import {assertUsableImages} from './imageOwnership';

async function startPrefillExtraction(
  {database, clock, rateLimiter}: ServerContext,
  input: ExtractionInput,
): Promise<StoredExtraction> {
  await rateLimiter.consumeQuota(EXTRACTION_LIMIT, input.userId);
  return database.transaction().execute(async transaction => {
    await lockUser(transaction, input.userId);
    await assertUsableImages(transaction, input.userId, input.imageKeys);
    return startExtraction(transaction, input, clock.now());
  });
}

export async function requestPrefill(
  context: ServerContext,
  user: StoredUser,
  {imageKeys, retailerId, timeZone, timeoutSeconds}: PrefillRequest,
  signal: AbortSignal,
): Promise<ReceiptPrefill> {
  assertCashBackRegion(user);
  const {database, changeFeed, clock} = context;
  const input = {userId: user.id, imageKeys};
  const {id} =
    (await findExtraction(database, input)) ??
    (await startPrefillExtraction(context, input));
  const extraction = await changeFeed.pollForChanges({
    topic: getExtractionTopic(id),
    timeoutMs: timeoutSeconds * SECOND_MS,
    signal,
    readResult: () => findExtraction(database, input),
    hasChanges: row => row?.status !== 'pending',
  });
  if (!extraction?.result) {
    return {...EMPTY_PREFILL, status: extraction?.status ?? 'pending'};
  }
  const {result} = extraction;
  const extractedRetailerId = await findExtractedRetailerId(database, result);
  const today = getCalendarDate(clock.now(), timeZone);
  const purchaseDate =
    result.purchaseDate &&
    !findPurchaseDateRefusal(result.purchaseDate, clock.now(), timeZone)
      ? result.purchaseDate
      : today;
  const {matches, missedOffers} = await matchPurchase(
    database,
    // The shopper can still change the date to any within the window.
    await listClaimableOffers(database, user.id, {
      purchaseDate: addCalendarDays(today, -RECEIPT_WINDOW_DAYS),
    }),
    {retailerId: retailerId ?? extractedRetailerId, purchaseDate, timeZone},
    result,
  );
  return {
    status: 'completed',
    retailerId: extractedRetailerId,
    purchaseDate: result.purchaseDate,
    totalCents: result.totalCents,
    lineCount: result.lines.length,
    matches,
    missedOffers,
    nonPurchaseReason: result.nonPurchaseReason,
    photoProblem: result.photoProblem,
  };
}
