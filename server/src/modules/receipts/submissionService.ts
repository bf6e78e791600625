import {
  ApiError,
  CLAIM_REFUSAL_MESSAGES,
  countSubmissionDaysLeft,
  createNotFoundError,
  findClaimRefusal,
  findPurchaseDateRefusal,
  RECEIPT_WINDOW_DAYS,
  type ClaimedPurchase,
  type ClaimRefusal,
  type PurchaseValues,
  type ReceiptSubmission,
} from '@cartpenny/domain';
import {omit} from 'es-toolkit';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {assertCashBackRegion, lockUser, type StoredUser} from '../auth';
import {assertRetailerExists, findShopperOffers} from '../offers';
import {assertNotSuspended, isSuspended} from '../suspensions';
import {enforceClaimBudgets, listEligibleOffers} from './claimService';
import {findExtraction} from './extractionRepository';
import {applyExtraction, startExtraction} from './extractionService';
import {saveFingerprints} from './fingerprints/fingerprintService';
import {assertUsableImages} from './imageOwnership';
import {
  findReceipt,
  insertClaims,
  insertReceipt,
  listDuplicateReceipts,
} from './receiptRepository';

interface SelectedOffer {
  offerId: string;
  refusal: ClaimRefusal | null;
}

async function assertValidPurchase(
  transaction: Database,
  {retailerId, purchaseDate, timeZone, isSpendingOnly}: ReceiptSubmission,
  now: Date,
): Promise<void> {
  const dateRefusal = findPurchaseDateRefusal(
    purchaseDate,
    now,
    timeZone,
    isSpendingOnly,
  );
  if (dateRefusal) {
    throw new ApiError(
      422,
      dateRefusal,
      `purchaseDate must be today or at most ${RECEIPT_WINDOW_DAYS} days earlier in ${timeZone}, received ${purchaseDate}`,
    );
  }
  await assertRetailerExists(transaction, {retailerId});
}

async function checkSelectedOffers(
  transaction: Database,
  user: StoredUser,
  purchase: ClaimedPurchase,
  offerIds: string[],
): Promise<SelectedOffer[]> {
  const offers = await findShopperOffers(transaction, user.id, offerIds);
  if (offers.length < new Set(offerIds).size) {
    throw new ApiError(
      422,
      'not_activated',
      'offerIds contains an offer that does not exist',
    );
  }
  return offers.map(offer => ({
    offerId: offer.id,
    refusal: findClaimRefusal(offer, offer.activation ?? undefined, purchase),
  }));
}

/** Throws if the shopper expects cash back that the receipt cannot earn, so that they can correct it. */
async function chooseInitialStatus(
  transaction: Database,
  user: StoredUser,
  submission: ReceiptSubmission,
  selectedOffers: SelectedOffer[],
): Promise<'submitted' | 'spending_only'> {
  if (selectedOffers.some(({refusal}) => refusal === null)) {
    await assertNotSuspended(transaction, user);
    return 'submitted';
  }
  const [refusedOffer] = selectedOffers;
  if (refusedOffer?.refusal) {
    throw new ApiError(
      422,
      refusedOffer.refusal,
      `no offer in offerIds can be claimed for a purchase on ${submission.purchaseDate}`,
      {offers: selectedOffers},
    );
  }
  const candidates =
    submission.shouldMatchOffers && !(await isSuspended(transaction, user))
      ? await listEligibleOffers(transaction, user.id, submission)
      : [];
  return candidates.some(({id}) => !submission.declinedOfferIds.includes(id))
    ? 'submitted'
    : 'spending_only';
}

/** A purchase that was kept for spending only can be submitted again for cash back. Its return is no duplicate. */
export async function assertNotDuplicate(
  transaction: Database,
  userId: string,
  {
    id: receiptId,
    retailerId,
    purchaseDate,
    totalCents,
    isReturn,
  }: PurchaseValues & {id: string; isReturn?: boolean | null},
  isForCashBack: boolean,
): Promise<void> {
  if (retailerId === null || totalCents === null) {
    return;
  }
  const purchase = {
    userId,
    retailerId,
    purchaseDate,
    totalCents,
    isReturn: isReturn ?? false,
  };
  const duplicate = (await listDuplicateReceipts(transaction, purchase)).find(
    ({id, status}) =>
      id !== receiptId && !(isForCashBack && status === 'spending_only'),
  );
  if (duplicate) {
    throw new ApiError(
      409,
      'duplicate_receipt',
      `receipt ${duplicate.id} has the same retailerId, purchaseDate and totalCents`,
      {receiptId: duplicate.id},
    );
  }
}

async function findRetakenReceiptId(
  transaction: Database,
  userId: string,
  {retakenReceiptId}: ReceiptSubmission,
): Promise<string | null> {
  const receipt = retakenReceiptId
    ? await findReceipt(transaction, retakenReceiptId)
    : undefined;
  return receipt?.userId === userId && receipt.status === 'rejected'
    ? receipt.id
    : null;
}

/** Drops the claims of a submission that must earn nothing. */
function restrictClaims(submission: ReceiptSubmission): ReceiptSubmission {
  return submission.isSpendingOnly || submission.isReturn
    ? {...submission, offerIds: [], shouldMatchOffers: false}
    : submission;
}

async function isReadAsReturn(
  transaction: Database,
  userId: string,
  {imageKeys}: ReceiptSubmission,
): Promise<boolean> {
  const extraction = await findExtraction(transaction, {userId, imageKeys});
  return extraction?.result?.nonPurchaseReason === 'return';
}

/** The user lock serializes the idempotency and duplicate checks. A replay passes even if the rules now refuse it. */
export function submitReceipt(
  context: ServerContext,
  userId: string,
  request: ReceiptSubmission,
): Promise<void> {
  const {config, database, clock} = context;
  const submission = restrictClaims(request);
  const {offerIds, purchaseDate, timeZone} = submission;
  return database.transaction().execute(async transaction => {
    const user = await lockUser(transaction, userId);
    if (!user) {
      throw createNotFoundError('user', userId);
    }
    if ((await findReceipt(transaction, submission.id))?.userId === userId) {
      return;
    }
    const now = clock.now();
    assertCashBackRegion(user);
    await assertValidPurchase(transaction, submission, now);
    const offers = await checkSelectedOffers(
      transaction,
      user,
      submission,
      offerIds,
    );
    const status = await chooseInitialStatus(
      transaction,
      user,
      submission,
      offers,
    );
    const isReturn =
      submission.isReturn ??
      (await isReadAsReturn(transaction, userId, submission));
    await assertNotDuplicate(
      transaction,
      userId,
      {...submission, isReturn},
      status === 'submitted',
    );
    await assertUsableImages(transaction, userId, submission.imageKeys);

    const receipt = await insertReceipt(transaction, {
      ...omit(submission, ['offerIds', 'isSpendingOnly']),
      userId,
      status,
      isLate: countSubmissionDaysLeft(purchaseDate, now, timeZone) < 0,
      retakenReceiptId: await findRetakenReceiptId(
        transaction,
        userId,
        submission,
      ),
      isExtracting: true,
      submittedAt: now,
    });
    if (!receipt) {
      throw new ApiError(
        409,
        'receipt_id_conflict',
        `id ${submission.id} is already in use`,
      );
    }
    await insertClaims(
      transaction,
      offers.map(({offerId, refusal}) => ({
        receiptId: receipt.id,
        offerId,
        result: refusal ? 'rejected' : 'pending',
        rejectReason: refusal && CLAIM_REFUSAL_MESSAGES[refusal],
      })),
    );
    const extraction = await startExtraction(transaction, receipt, now);
    if (extraction.status === 'pending') {
      await saveFingerprints(config, transaction, [receipt.id]);
    } else {
      await applyExtraction(context, transaction, receipt, extraction.result);
    }
    await enforceClaimBudgets(transaction, [receipt.id], now);
  });
}
