import {
  ApiError,
  CLAIM_REFUSAL_MESSAGES,
  findReceiptRefusal,
  findReopeningRefusal,
  isNonPurchase,
  RECEIPT_REFUSAL_MESSAGES,
  type ApprovalRefusal,
  type OfferApproval,
  type OfferReopening,
  type PurchaseValues,
  type ReviewDecision,
  type StaffReceipt,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {updateReceipt} from '../receipts';
import {creditOffer, type CreditResult} from '../ledger';
import {isRetailerMissing} from '../offers';
import {saveConfirmedAliases} from './matchService';
import {recordOutcome, type OfferCredit} from './outcomeService';
import {
  lockShopperAndReceipt,
  withReviewableReceipt,
  type LockedReceipt,
} from './receiptLock';
import {
  findDecision,
  saveClaim,
  setDecisionStatus,
  type DecisionKey,
} from './reviewRepository';
import {getStaffReceipt} from './staffReceiptService';

/** Credits an offer, or rejects its claim with the reason that the ledger gives. */
async function creditClaim(
  context: ServerContext,
  {transaction, shopper, receipt}: LockedReceipt,
  {retailerId, purchaseDate, totalCents}: PurchaseValues,
  {offerId, lineIndexes}: Omit<OfferApproval, 'countedQuantity'>,
): Promise<CreditResult> {
  if (retailerId === null || totalCents === null) {
    throw new Error(
      `a credit on receipt ${receipt.id} requires retailerId and totalCents`,
    );
  }
  const result = await creditOffer(
    context,
    transaction,
    shopper,
    {...receipt, retailerId, purchaseDate, totalCents},
    offerId,
  );
  await saveClaim(transaction, {
    receiptId: receipt.id,
    offerId,
    lineIndexes,
    result: result.refusal ? 'rejected' : 'credited',
    rejectReason: result.refusal && CLAIM_REFUSAL_MESSAGES[result.refusal],
  });
  return result;
}

async function creditApprovedOffers(
  context: ServerContext,
  locked: LockedReceipt,
  {evidence}: StaffReceipt,
  decision: ReviewDecision,
  shouldSaveAliases: boolean,
): Promise<OfferCredit[]> {
  const {approvedOffers, retailerId, lines} = decision;
  const credits: OfferCredit[] = [];
  // A fixed order prevents a deadlock between two decisions that insert the same aliases.
  for (const approval of approvedOffers.toSorted((left, right) =>
    left.offerId.localeCompare(right.offerId),
  )) {
    const {offerId} = approval;
    const result = await creditClaim(context, locked, decision, approval);
    if (result.refusal) {
      continue;
    }
    credits.push({...result, offerId});
    // An alias would break the same tie on every later receipt, whichever product was bought.
    const isTied = evidence.matches.some(
      match =>
        match.offerId === offerId && match.ambiguities.includes('tied_offers'),
    );
    if (shouldSaveAliases && !isTied) {
      await saveConfirmedAliases(
        locked.transaction,
        locked.shopper.id,
        retailerId!,
        lines,
        approval,
      );
    }
  }
  return credits;
}

/** A claim takes its own reason, then the one from its submission, then the receipt's. */
async function rejectClaims(
  transaction: Database,
  {id: receiptId, offers}: StaffReceipt,
  {refusedOffers, rejectReason: receiptRejectReason}: ReviewDecision,
): Promise<void> {
  for (const {id: offerId, claim} of offers) {
    const rejectReason =
      refusedOffers.find(refused => refused.offerId === offerId)?.reason ??
      claim?.rejectReason ??
      receiptRejectReason;
    if (claim && rejectReason) {
      const result = 'rejected';
      await saveClaim(transaction, {receiptId, offerId, result, rejectReason});
    }
  }
}

/**
 * Credits and rejects the claims of `receipt` by `decision`. `author` is null for an automatic approval.
 * The duplicate and limit rules run again, because another decision can have come first.
 */
export async function settleReceipt(
  context: ServerContext,
  locked: LockedReceipt,
  receipt: StaffReceipt,
  decision: ReviewDecision,
  author: {reviewerId: string; decisionId: string} | null,
): Promise<void> {
  const {transaction} = locked;
  const {lines, acknowledgedFlagIds} = decision;
  const refusal = findReceiptRefusal(receipt, decision);
  const rejectReason =
    decision.rejectReason ?? (refusal && RECEIPT_REFUSAL_MESSAGES[refusal]);

  await rejectClaims(transaction, receipt, {...decision, rejectReason});
  const credits = rejectReason
    ? []
    : await creditApprovedOffers(
        context,
        locked,
        receipt,
        decision,
        author !== null,
      );
  if (!author && credits.length < decision.approvedOffers.length) {
    // Another account of the mailbox has just reached a limit. The job's retry sees that and queues the receipt.
    throw new Error(
      `the ledger refused an automatic credit on receipt ${receipt.id}`,
    );
  }
  // A decision made before OCR ended has no lines, and must not erase those that OCR added since.
  if (lines.length > 0 || decision.hasReviewedLines) {
    await updateReceipt(transaction, receipt.id, {
      lines: JSON.stringify(lines),
    });
  }
  const action = decision.rejectReason ? 'receipt.reject' : 'receipt.approve';
  await recordOutcome(context, locked, {
    reviewerId: author?.reviewerId ?? null,
    action: author ? action : 'receipt.approve_automatically',
    // An admin can delete an unused retailer during the undo window.
    purchase: (await isRetailerMissing(transaction, decision.retailerId))
      ? {...decision, retailerId: null}
      : decision,
    rejectReason,
    credits,
    auditDetails: {decisionId: author?.decisionId, acknowledgedFlagIds},
  });
}

/**
 * Applies a scheduled decision. An approval waits for OCR, whose result the duplicate rule needs. It returns
 * to the queue if the shopper has since been suspended, or OCR has found that the receipt is no purchase.
 */
export function applyDecision(
  context: ServerContext,
  key: DecisionKey,
): Promise<void> {
  const {receiptId, decisionId} = key;
  return context.database.transaction().execute(async transaction => {
    const locked = await lockShopperAndReceipt(transaction, receiptId);
    const stored = await findDecision(transaction, key);
    if (!locked || stored?.status !== 'scheduled') {
      return;
    }
    const {content: decision, reviewerId} = stored;
    const isApproval = decision.approvedOffers.length > 0;
    if (isApproval && locked.receipt.isExtracting) {
      return;
    }
    const receipt = await getStaffReceipt(
      context.config,
      transaction,
      receiptId,
      decision,
    );
    if (
      isApproval &&
      (receipt.shopper.isSuspended || isNonPurchase(receipt, decision))
    ) {
      await setDecisionStatus(transaction, key, 'undone');
      await updateReceipt(transaction, receiptId, {
        status: 'submitted',
        reviewerId: null,
      });
      return;
    }
    await setDecisionStatus(transaction, key, 'applied');
    await settleReceipt(context, locked, receipt, decision, {
      reviewerId,
      decisionId,
    });
  });
}

/** Credits one more offer of a decided receipt. Repeating the request changes nothing. */
export function reopenOffer(
  context: ServerContext,
  reviewerId: string,
  receiptId: string,
  reopening: OfferReopening,
): Promise<void> {
  const {offerId, ticketId, acknowledgedFlagIds} = reopening;
  const createRefusalError = (refusal: ApprovalRefusal): ApiError =>
    new ApiError(
      422,
      refusal,
      `offer ${offerId} cannot be credited on receipt ${receiptId}: ${refusal}`,
    );
  return withReviewableReceipt(
    context.database,
    reviewerId,
    receiptId,
    async locked => {
      const receipt = await getStaffReceipt(
        context.config,
        locked.transaction,
        receiptId,
        reopening,
      );
      const offer = receipt.offers.find(({id}) => id === offerId);
      if (offer?.claim?.result === 'credited') {
        return;
      }
      const refusal = findReopeningRefusal(receipt, reopening);
      if (refusal) {
        throw createRefusalError(refusal);
      }
      const result = await creditClaim(context, locked, reopening, {
        offerId,
        lineIndexes: [],
      });
      if (result.refusal) {
        throw createRefusalError(result.refusal);
      }
      await recordOutcome(context, locked, {
        reviewerId,
        action: 'receipt.reopen',
        purchase: reopening,
        rejectReason: null,
        credits: [{...result, offerId}],
        auditDetails: {ticketId, acknowledgedFlagIds},
      });
    },
  );
}
