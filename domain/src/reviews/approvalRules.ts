import {
  CLAIM_REFUSAL_MESSAGES,
  findClaimRefusal,
  findPurchaseDateRefusal,
  isAwaitingDecision,
  RECEIPT_REFUSAL_MESSAGES,
  type ReceiptLine,
  type ReceiptRefusal,
} from '../receipts';
import type {
  OfferApproval,
  OfferReopening,
  PurchaseCorrection,
  ReviewDecision,
} from './decision';
import {
  hasUnacknowledgedFlag,
  listReopeningFlags,
  listReviewFlags,
} from './flags';
import {
  isCreditedStatus,
  type PurchaseValues,
  type ReviewEvidence,
  type ReviewOffer,
  type StaffReceipt,
} from './staffReceipt';
import {hasUnusedUnits, listApprovalsWithoutUnits} from './unitRule';

/** Text for the shopper. */
const OFFER_REFUSAL_MESSAGES = {
  ...CLAIM_REFUSAL_MESSAGES,
  not_a_purchase: RECEIPT_REFUSAL_MESSAGES.not_a_purchase,
  unit_already_used: 'This item earned another offer. One item earns one offer',
};

export type OfferRefusal =
  keyof typeof OFFER_REFUSAL_MESSAGES | 'quantity_too_low';

export type ApprovalRefusal =
  | ReceiptRefusal
  | OfferRefusal
  | 'account_suspended'
  | 'retailer_required'
  | 'total_required'
  | 'offer_undecided'
  | 'no_offer_approved'
  | 'flags_not_acknowledged'
  | 'receipt_not_decided'
  | 'purchase_values_final';

/** Returns text for the shopper. */
export function describeOfferRefusal(
  refusal: OfferRefusal,
  {minQuantity}: Pick<ReviewOffer, 'minQuantity'>,
): string {
  return refusal === 'quantity_too_low'
    ? `This offer needs ${minQuantity} on one receipt`
    : OFFER_REFUSAL_MESSAGES[refusal];
}

function isSamePurchase(left: PurchaseValues, right: PurchaseValues): boolean {
  return (
    left.retailerId === right.retailerId &&
    left.purchaseDate === right.purchaseDate &&
    left.totalCents === right.totalCents
  );
}

/** Of a shopper's two receipts for one purchase, the first to be credited stands. For an order number, that holds across accounts. */
function isCreditedElsewhere(
  {duplicates, deletedDuplicates}: ReviewEvidence,
  purchase: PurchaseValues,
): boolean {
  return (
    deletedDuplicates.some(
      ({basis, isCredited}) => isCredited && basis === 'order',
    ) ||
    duplicates.some(
      duplicate =>
        isCreditedStatus(duplicate.status) &&
        (duplicate.basis === 'order' ||
          (duplicate.isSameShopper &&
            (duplicate.basis === 'image' ||
              duplicate.basis === 'transaction' ||
              isSamePurchase(duplicate, purchase)))),
    )
  );
}

export function findReceiptRefusal(
  {evidence, isLate, submittedAt, timeZone}: StaffReceipt,
  purchase: PurchaseValues,
): ReceiptRefusal | null {
  if (isCreditedElsewhere(evidence, purchase)) {
    return 'duplicate_receipt';
  }
  return isLate
    ? 'purchase_date_too_old'
    : findPurchaseDateRefusal(
        purchase.purchaseDate,
        new Date(submittedAt),
        timeZone,
      );
}

export function countOfferUnits(
  lines: ReceiptLine[],
  {lineIndexes, countedQuantity}: OfferApproval,
): number {
  return lineIndexes.length === 0
    ? countedQuantity
    : [...new Set(lineIndexes)].reduce(
        (unitCount, index) => unitCount + (lines[index]?.quantity ?? 0),
        0,
      );
}

/** True if OCR read a return or an incomplete sale, and no reviewer has overruled it. */
export function isNonPurchase(
  {extraction, isPurchaseConfirmed}: StaffReceipt,
  purchase: PurchaseCorrection,
): boolean {
  return (
    extraction?.isPurchase === false &&
    !(purchase.isPurchaseConfirmed || isPurchaseConfirmed)
  );
}

export function findOfferRefusal(
  receipt: StaffReceipt,
  purchase: PurchaseCorrection,
  offerId: string,
  unitCount: number,
): OfferRefusal | null {
  if (isNonPurchase(receipt, purchase)) {
    return 'not_a_purchase';
  }
  const {offers, timeZone} = receipt;
  const offer = offers.find(({id}) => id === offerId);
  if (!offer?.activation) {
    return 'not_activated';
  }
  return (
    findClaimRefusal(offer, offer.activation, {...purchase, timeZone}) ??
    (unitCount < offer.minQuantity ? 'quantity_too_low' : null)
  );
}

/** Returns why no offer at all can be credited, or null. */
function findCreditRefusal(
  {shopper}: StaffReceipt,
  {retailerId, totalCents}: PurchaseValues,
): ApprovalRefusal | null {
  if (shopper.isSuspended) {
    return 'account_suspended';
  }
  if (retailerId === null) {
    return 'retailer_required';
  }
  return totalCents === null ? 'total_required' : null;
}

function findOffersRefusal(
  receipt: StaffReceipt,
  decision: ReviewDecision,
): ApprovalRefusal | null {
  const {approvedOffers, refusedOffers, lines} = decision;
  const decidedOfferIds = new Set(
    [...approvedOffers, ...refusedOffers].map(({offerId}) => offerId),
  );
  const claims = receipt.offers.flatMap(({claim}) => claim ?? []);
  if (
    claims.some(
      ({offerId, result}) =>
        result === 'pending' && !decidedOfferIds.has(offerId),
    )
  ) {
    return 'offer_undecided';
  }
  if (approvedOffers.length === 0 && claims.length > 0) {
    return 'no_offer_approved';
  }
  return (
    approvedOffers
      .map(approval =>
        findOfferRefusal(
          receipt,
          decision,
          approval.offerId,
          countOfferUnits(lines, approval),
        ),
      )
      .find(Boolean) ??
    (listApprovalsWithoutUnits(receipt, lines, approvedOffers).length > 0
      ? 'unit_already_used'
      : null)
  );
}

/** Returns why `decision` cannot approve `receipt`, or null. `receipt.evidence` must be that of the decision's values. */
export function findApprovalRefusal(
  receipt: StaffReceipt,
  decision: ReviewDecision,
): ApprovalRefusal | null {
  return (
    findReceiptRefusal(receipt, decision) ??
    (decision.approvedOffers.length > 0
      ? findCreditRefusal(receipt, decision)
      : null) ??
    findOffersRefusal(receipt, decision) ??
    (hasUnacknowledgedFlag(
      listReviewFlags(receipt, decision),
      decision.acknowledgedFlagIds,
    )
      ? 'flags_not_acknowledged'
      : null)
  );
}

/** Returns why a decided `receipt` cannot earn one more offer, or null. */
export function findReopeningRefusal(
  receipt: StaffReceipt,
  reopening: OfferReopening,
): ApprovalRefusal | null {
  if (isAwaitingDecision(receipt.status)) {
    return 'receipt_not_decided';
  }
  // Existing credits are keyed by these values, so a change would let the purchase earn again.
  if (isCreditedStatus(receipt.status) && !isSamePurchase(receipt, reopening)) {
    return 'purchase_values_final';
  }
  const {offerId, countedQuantity, acknowledgedFlagIds} = reopening;
  const flags = listReopeningFlags(receipt, reopening);
  const creditedApprovals = receipt.offers.flatMap(({claim, minQuantity}) =>
    claim?.result === 'credited'
      ? {...claim, countedQuantity: minQuantity}
      : [],
  );
  const approval = {offerId, countedQuantity, lineIndexes: []};
  return (
    findReceiptRefusal(receipt, reopening) ??
    findCreditRefusal(receipt, reopening) ??
    findOfferRefusal(receipt, reopening, offerId, countedQuantity) ??
    (hasUnusedUnits(receipt, receipt.lines, creditedApprovals, approval)
      ? null
      : 'unit_already_used') ??
    (hasUnacknowledgedFlag(flags, acknowledgedFlagIds)
      ? 'flags_not_acknowledged'
      : null)
  );
}
