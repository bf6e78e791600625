import {
  findClaimRefusal,
  formatDecimalAmount,
  formatTypedDate,
  isFarFromReadTotal,
  parseAmountCents,
  type ClaimedPurchase,
  type ClaimRefusal,
  type MissedOffer,
  type Offer,
  type ReceiptFormOutput,
} from '@cartpenny/domain';
import {difference} from 'es-toolkit/array/difference';
import type {LocalActivation} from '../offers/ActivationService';
import type {
  EnteredValues,
  QueuedSubmission,
  UnsentReceipt,
} from './unsentReceipt';

export interface ActivatedOffers {
  offersById: Record<string, Offer>;
  activationsByOfferId: Record<string, LocalActivation>;
}

export interface DraftClaim {
  offer: Offer;
  amountCents: number;
  refusal: ClaimRefusal | null;
  /** The units that OCR found. */
  matchedQuantity: number;
  /** The other offers that fit the same item, of which it earns one. */
  tiedOfferIds: string[];
  isSelected: boolean;
}

export function getDraftValues({
  prefill,
  enteredValues,
}: UnsentReceipt): Required<EnteredValues> {
  const {retailerId = null, purchaseDate, totalCents = null} = prefill ?? {};
  return {
    retailerId,
    purchaseDate: purchaseDate ? formatTypedDate(purchaseDate) : '',
    total: totalCents === null ? '' : formatDecimalAmount(totalCents),
    isReturn: prefill?.nonPurchaseReason === 'return',
    ...enteredValues,
  };
}

/** Returns null unless `totalText` is far from the total that was read. */
export function findTotalMismatch(
  {prefill}: UnsentReceipt,
  totalText: string,
): {typedCents: number; readCents: number} | null {
  const typedCents = parseAmountCents(totalText);
  const readCents = prefill?.totalCents ?? null;
  return typedCents !== null &&
    readCents !== null &&
    isFarFromReadTotal(typedCents, readCents)
    ? {typedCents, readCents}
    : null;
}

/** Returns a value that changes whenever the server would match the same photos differently. */
export function getMatchInput(
  {enteredValues}: UnsentReceipt,
  {activationsByOfferId}: ActivatedOffers,
): string {
  const confirmedOfferIds = Object.values(activationsByOfferId).flatMap(
    ({offerId, isWaiting}) => (isWaiting ? [] : offerId),
  );
  return [enteredValues.retailerId, ...confirmedOfferIds.sort()].join();
}

/** Returns true if the draft shows the OCR matches of every activated offer, from a complete reading. */
export function hasCurrentMatches(
  draft: UnsentReceipt,
  offers: ActivatedOffers,
): boolean {
  return (
    draft.prefill?.status === 'completed' &&
    draft.prefill.lineCount > 0 &&
    !draft.prefill.photoProblem &&
    draft.prefill.matchInput === getMatchInput(draft, offers) &&
    !Object.values(offers.activationsByOfferId).some(({isWaiting}) => isWaiting)
  );
}

/** Lists the eligible offers, and the refused ones that the shopper would expect. Matched offers come first. */
export function listDraftClaims(
  {prefill, selectionByOfferId}: UnsentReceipt,
  {offersById, activationsByOfferId}: ActivatedOffers,
  purchase: ClaimedPurchase,
): DraftClaim[] {
  const matchedOfferIds = prefill?.matches.map(({offerId}) => offerId) ?? [];
  return Object.values(activationsByOfferId)
    .flatMap(activation => {
      const offer = offersById[activation.offerId];
      if (!offer?.cashBack) {
        return [];
      }
      const refusal = findClaimRefusal(offer, activation, purchase);
      const ownMatch = prefill?.matches.find(
        ({offerId}) => offerId === offer.id,
      );
      const match =
        ownMatch ??
        prefill?.matches.find(other => other.tiedOfferIds?.includes(offer.id));
      const matchedQuantity = match?.quantity ?? 0;
      // A tied offer with a match of its own has units of its own.
      const tiedOfferIds = match
        ? [
            match.offerId,
            ...difference(match.tiedOfferIds ?? [], matchedOfferIds),
          ].filter(id => id !== offer.id)
        : [];
      const isSuggested =
        ownMatch !== undefined &&
        matchedQuantity >= offer.minQuantity &&
        !tiedOfferIds.some(id => selectionByOfferId[id]);
      const selection = selectionByOfferId[offer.id];
      const isExpected =
        selection ||
        matchedQuantity > 0 ||
        refusal === 'activated_after_purchase';
      return refusal && !isExpected
        ? []
        : {
            offer,
            amountCents: activation.amountCents,
            refusal,
            matchedQuantity,
            tiedOfferIds,
            isSelected: !refusal && (selection ?? isSuggested),
          };
    })
    .sort(
      (left, right) =>
        Math.sign(right.matchedQuantity) - Math.sign(left.matchedQuantity) ||
        Number(left.refusal !== null) - Number(right.refusal !== null) ||
        left.offer.title.localeCompare(right.offer.title),
    );
}

/** Lists the offers that are on the draft's receipt and not activated. */
export function listUnactivatedOffers(
  {prefill}: UnsentReceipt,
  {activationsByOfferId}: ActivatedOffers,
): MissedOffer[] {
  return (prefill?.missedOffers ?? []).filter(
    ({offerId, isActivated}) => !isActivated && !activationsByOfferId[offerId],
  );
}

export function buildSubmission(
  draft: UnsentReceipt,
  offers: ActivatedOffers,
  formValues: ReceiptFormOutput & {isSpendingOnly?: boolean},
  timeZone: string,
): QueuedSubmission {
  const {retailerId, isReturn} = getDraftValues(draft);
  const purchase = {...formValues, retailerId, timeZone};
  const canEarn = !isReturn && !formValues.isSpendingOnly;
  const claims = canEarn ? listDraftClaims(draft, offers, purchase) : [];
  return {
    ...purchase,
    retakenReceiptId: draft.retakenReceiptId,
    // Purchase is only the form's default, so OCR can still find a return unless the shopper chose it.
    isReturn: isReturn || draft.enteredValues.isReturn,
    offerIds: claims.flatMap(({offer, isSelected}) =>
      isSelected ? offer.id : [],
    ),
    shouldMatchOffers: canEarn && !hasCurrentMatches(draft, offers),
    declinedOfferIds: claims.flatMap(({offer}) =>
      draft.selectionByOfferId[offer.id] === false ? offer.id : [],
    ),
  };
}
