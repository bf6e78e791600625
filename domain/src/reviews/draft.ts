import {
  countOfferUnits,
  describeOfferRefusal,
  findApprovalRefusal,
  findOfferRefusal,
  type ApprovalRefusal,
  type OfferRefusal,
} from './approvalRules';
import type {
  OfferApproval,
  ReceiptCorrection,
  ReviewDecision,
} from './decision';
import {listReviewFlags, type ReviewFlag} from './flags';
import {
  getInitialPurchase,
  type ReviewLineMatch,
  type ReviewOffer,
  type StaffReceipt,
} from './staffReceipt';

/** Text for the shopper. The first one is the default. */
export const OFFER_REFUSAL_PRESETS = [
  "This item isn't on the receipt",
  "This size or variety isn't part of the offer",
  "This brand isn't part of the offer",
  'This item was voided or returned',
  "We couldn't read this item on the receipt",
] as const;

export interface OfferEdit {
  isApproved?: boolean;
  reason?: string;
  lineIndexes?: number[];
  countedQuantity?: number;
}

/** Only what the reviewer changed, so that an OCR result that arrives later fills in the rest. */
export interface ReviewEdits {
  correction?: Partial<ReceiptCorrection>;
  offers?: Record<string, OfferEdit>;
  acknowledgedFlagIds?: string[];
}

export interface OfferDraft extends OfferApproval {
  offer: ReviewOffer;
  result: 'approved' | 'refused' | 'undecided';
  /** The rule that forbids approval. */
  refusal: OfferRefusal | null;
  /** Text for the shopper, used if a claimed offer is refused. */
  reason: string;
  /** Null if the reviewer chose the lines, or there are none. */
  matchMethod: ReviewLineMatch['method'] | null;
  unitCount: number;
}

export interface ReviewDraft {
  decision: ReviewDecision;
  /** The offers that are claimed, matched or edited. */
  offers: OfferDraft[];
  flags: ReviewFlag[];
  refusal: ApprovalRefusal | null;
}

export function getReceiptCorrection(
  receipt: StaffReceipt,
  edits: ReviewEdits,
): ReceiptCorrection {
  return {
    ...getInitialPurchase(receipt),
    lines: receipt.lines,
    ...edits.correction,
  };
}

function createOfferDraft(
  receipt: StaffReceipt,
  correction: ReceiptCorrection,
  offer: ReviewOffer,
  match: ReviewLineMatch | undefined,
  edit: OfferEdit = {},
): OfferDraft {
  const approval = {
    offerId: offer.id,
    lineIndexes: edit.lineIndexes ?? match?.lineIndexes ?? [],
    countedQuantity: edit.countedQuantity ?? offer.minQuantity,
  };
  const unitCount = countOfferUnits(correction.lines, approval);
  const refusal = findOfferRefusal(receipt, correction, offer.id, unitCount);
  // OCR can miss a line, so only a person refuses a claim that has none.
  const isSuggested =
    approval.lineIndexes.length > 0 ? !offer.isDeclined : undefined;
  const isApproved = refusal ? false : (edit.isApproved ?? isSuggested);
  const decidedResult = isApproved ? 'approved' : 'refused';
  return {
    ...approval,
    offer,
    result: isApproved === undefined ? 'undecided' : decidedResult,
    refusal,
    reason: refusal
      ? describeOfferRefusal(refusal, offer)
      : edit.reason?.trim() || OFFER_REFUSAL_PRESETS[0],
    matchMethod: edit.lineIndexes ? null : (match?.method ?? null),
    unitCount,
  };
}

/** Combines the suggestions with `edits` and runs every rule. `receipt.evidence` must be that of the edited values. */
export function createReviewDraft(
  receipt: StaffReceipt,
  edits: ReviewEdits = {},
): ReviewDraft {
  const correction = getReceiptCorrection(receipt, edits);
  const offers = receipt.offers.flatMap(offer => {
    const match = receipt.evidence.matches.find(
      ({offerId}) => offerId === offer.id,
    );
    const edit = edits.offers?.[offer.id];
    return offer.claim || match || edit
      ? [createOfferDraft(receipt, correction, offer, match, edit)]
      : [];
  });
  const decision: ReviewDecision = {
    ...correction,
    rejectReason: null,
    approvedOffers: offers
      .filter(({result}) => result === 'approved')
      .map(({offerId, lineIndexes, countedQuantity}) => ({
        offerId,
        lineIndexes,
        countedQuantity,
      })),
    refusedOffers: offers
      .filter(({result, offer}) => result === 'refused' && offer.claim)
      .map(({offerId, reason}) => ({offerId, reason})),
    acknowledgedFlagIds: edits.acknowledgedFlagIds ?? [],
    hasReviewedLines: receipt.lines.length > 0,
  };
  return {
    decision,
    offers,
    flags: listReviewFlags(receipt, decision),
    refusal: findApprovalRefusal(receipt, decision),
  };
}

/** Removes a line, and renumbers the lines that the reviewer linked to offers. */
export function removeReviewLine(
  receipt: StaffReceipt,
  edits: ReviewEdits,
  lineIndex: number,
): ReviewEdits {
  const lines = getReceiptCorrection(receipt, edits).lines.filter(
    (_line, index) => index !== lineIndex,
  );
  const offers = Object.entries(edits.offers ?? {}).map(([offerId, edit]) => [
    offerId,
    {
      ...edit,
      lineIndexes: edit.lineIndexes
        ?.filter(index => index !== lineIndex)
        .map(index => (index > lineIndex ? index - 1 : index)),
    },
  ]);
  return {
    ...edits,
    correction: {...edits.correction, lines},
    offers: Object.fromEntries(offers),
  };
}

export function sumApprovedCents(
  {offers}: StaffReceipt,
  {approvedOffers}: ReviewDecision,
): number {
  return offers
    .filter(({id}) => approvedOffers.some(({offerId}) => offerId === id))
    .reduce((sum, {activation}) => sum + (activation?.amountCents ?? 0), 0);
}
