import {difference} from 'es-toolkit/array/difference';
import {partition} from 'es-toolkit/array/partition';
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
import type {ReviewFlag} from './flagKinds';
import {listReviewFlags} from './flags';
import {
  getInitialPurchase,
  type ReviewLineMatch,
  type ReviewOffer,
  type StaffReceipt,
} from './staffReceipt';
import {hasUnusedUnits, listApprovalsWithoutUnits} from './unitRule';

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
  ambiguities: ReviewLineMatch['ambiguities'];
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
  receipt: Omit<StaffReceipt, 'evidence'>,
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
  const suggestedMatch = edit.lineIndexes ? undefined : match;
  const ambiguities = suggestedMatch?.ambiguities ?? [];
  // OCR can miss a line, so only a person refuses a claim that has none. A person also breaks a tie and judges a removed alias.
  const needsChoice =
    approval.lineIndexes.length === 0 ||
    ((ambiguities.includes('tied_offers') ||
      ambiguities.includes('removed_identifier')) &&
      !offer.isDeclined);
  const isSuggested = needsChoice ? undefined : !offer.isDeclined;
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
    matchMethod: suggestedMatch?.method ?? null,
    ambiguities,
    unitCount,
  };
}

/** Refuses each offer whose units an approved one has. The reviewer's approvals precede the suggested ones. */
function applyUnitRule(
  receipt: StaffReceipt,
  {lines}: ReceiptCorrection,
  drafts: OfferDraft[],
  editsByOfferId: ReviewEdits['offers'] = {},
): OfferDraft[] {
  const approvedDrafts = partition(
    drafts.filter(({result}) => result === 'approved'),
    ({offerId}) => editsByOfferId[offerId]?.isApproved === true,
  ).flat();
  const earnedDrafts = difference(
    approvedDrafts,
    listApprovalsWithoutUnits(receipt, lines, approvedDrafts),
  );
  const refusal = 'unit_already_used';
  return drafts.map(draft =>
    draft.refusal ||
    editsByOfferId[draft.offerId]?.isApproved === false ||
    earnedDrafts.includes(draft) ||
    hasUnusedUnits(receipt, lines, earnedDrafts, draft)
      ? draft
      : {
          ...draft,
          result: 'refused',
          refusal,
          reason: describeOfferRefusal(refusal, draft.offer),
        },
  );
}

/** Combines the suggestions with `edits` and runs every rule. `receipt.evidence` must be that of the edited values. */
export function createReviewDraft(
  receipt: StaffReceipt,
  edits: ReviewEdits = {},
): ReviewDraft {
  const correction = getReceiptCorrection(receipt, edits);
  const drafts = receipt.offers.flatMap(offer => {
    const match = receipt.evidence.matches.find(
      ({offerId}) => offerId === offer.id,
    );
    const edit = edits.offers?.[offer.id];
    return offer.claim || match || edit
      ? [createOfferDraft(receipt, correction, offer, match, edit)]
      : [];
  });
  const offers = applyUnitRule(receipt, correction, drafts, edits.offers);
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
    refusal:
      findApprovalRefusal(receipt, decision) ??
      (offers.some(({result}) => result === 'undecided')
        ? 'offer_undecided'
        : null),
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
