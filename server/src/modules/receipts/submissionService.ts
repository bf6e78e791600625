import {
  ApiError,
  CLAIM_REFUSAL_MESSAGES,
  createNotFoundError,
  findClaimRefusal,
  findPurchaseDateRefusal,
  RECEIPT_WINDOW_DAYS,
  type ClaimedPurchase,
  type ClaimRefusal,
  type ReceiptSubmission,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {assertCashBackRegion, lockUser, type StoredUser} from '../auth';
import {assertRetailerExists, findOffers, listActivations} from '../offers';
import {listEligibleOffers} from './claimService';
import {applyExtraction, startExtraction} from './extractionService';
import {assertImagesOwned} from './imageOwnership';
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
  {retailerId, purchaseDate, timeZone}: ReceiptSubmission,
  now: Date,
): Promise<void> {
  const dateRefusal = findPurchaseDateRefusal(purchaseDate, now, timeZone);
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
  const offers = await findOffers(transaction, offerIds);
  if (offers.length < new Set(offerIds).size) {
    throw new ApiError(
      422,
      'not_activated',
      'offerIds contains an offer that does not exist',
    );
  }
  const minEndsAt = offers.map(({endsAt}) => endsAt).sort()[0];
  const activations = minEndsAt
    ? await listActivations(transaction, user, new Date(minEndsAt))
    : [];
  return offers.map(offer => ({
    offerId: offer.id,
    refusal: findClaimRefusal(
      offer,
      activations.find(({offerId}) => offerId === offer.id),
      purchase,
    ),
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
  const candidates = submission.shouldMatchOffers
    ? await listEligibleOffers(transaction, user, submission)
    : [];
  return candidates.some(({id}) => !submission.declinedOfferIds.includes(id))
    ? 'submitted'
    : 'spending_only';
}

/** A purchase that was kept for spending only can be submitted again for cash back. */
async function assertNotDuplicate(
  transaction: Database,
  userId: string,
  {retailerId, purchaseDate, totalCents}: ReceiptSubmission,
  isForCashBack: boolean,
): Promise<void> {
  if (retailerId === null || totalCents === null) {
    return;
  }
  const purchase = {userId, retailerId, purchaseDate, totalCents};
  const duplicate = (await listDuplicateReceipts(transaction, purchase)).find(
    ({status}) => !(isForCashBack && status === 'spending_only'),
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

/** The user lock serializes the idempotency and duplicate checks. A replay passes even if the rules now refuse it. */
export function submitReceipt(
  {database, clock}: ServerContext,
  userId: string,
  submission: ReceiptSubmission,
): Promise<void> {
  const {offerIds, ...columns} = submission;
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
    await assertNotDuplicate(
      transaction,
      userId,
      submission,
      status === 'submitted',
    );
    await assertImagesOwned(transaction, userId, submission.imageKeys);

    const receipt = await insertReceipt(transaction, {
      ...columns,
      userId,
      status,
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
    if (extraction.status !== 'pending') {
      await applyExtraction(transaction, user, receipt, extraction.result);
    }
  });
}
