import {
  CASH_BACK_REGION,
  CLAIM_REFUSAL_MESSAGES,
  DAY_MS,
  findClaimRefusal,
  type ClaimedPurchase,
  type MissedOffer,
  type Offer,
  type OfferMatch,
  type ReceiptExtraction,
} from '@cartpenny/domain';
import {keyBy, partition, unionBy} from 'es-toolkit';
import type {Database} from '../../database/schema';
import {enforceBudgets} from '../budgets';
import {
  listOffersOnDate,
  listRetailers,
  listShopperOffers,
  matchOffersToLines,
  type ActivatedOffer,
  type ShopperOffer,
} from '../offers';
import {
  insertClaims,
  listClaimedOfferIds,
  type StoredReceipt,
} from './receiptRepository';

/** Lists the user's activated cash-back offers that had not ended before `purchaseDate`. */
export async function listClaimableOffers(
  database: Database,
  userId: string,
  {purchaseDate}: Pick<ClaimedPurchase, 'purchaseDate'>,
): Promise<ActivatedOffer[]> {
  // The extra day covers the start of purchaseDate in any time zone.
  const minEndsAt = new Date(Date.parse(purchaseDate) - DAY_MS);
  const offers = await listShopperOffers(database, userId, minEndsAt);
  return offers.filter(({cashBack}) => cashBack);
}

export function isEligibleOffer(
  offer: ShopperOffer,
  purchase: ClaimedPurchase,
): boolean {
  return !findClaimRefusal(offer, offer.activation ?? undefined, purchase);
}

/** Lists the user's activated offers that `purchase` can earn. */
export async function listEligibleOffers(
  database: Database,
  userId: string,
  purchase: ClaimedPurchase,
): Promise<Offer[]> {
  const offers = await listClaimableOffers(database, userId, purchase);
  return offers.filter(offer => isEligibleOffer(offer, purchase));
}

export async function findExtractedRetailerId(
  database: Database,
  extraction: ReceiptExtraction | null,
): Promise<string | null> {
  const retailers = await listRetailers(database);
  return (
    retailers.find(({name}) => name === extraction?.retailerName)?.id ?? null
  );
}

interface PurchaseMatches {
  /** The matches of activated offers, eligible or not, in any quantity. */
  matches: OfferMatch[];
  /** The matches of eligible offers that have their minimum quantity. */
  earnedMatches: OfferMatch[];
  missedOffers: MissedOffer[];
}

/**
 * Matches the eligible ones of `activatedOffers` first. The lines that earn nothing are then
 * matched to the others and to the retailer's unactivated offers. A non-purchase matches nothing.
 */
export async function matchPurchase(
  database: Database,
  activatedOffers: ActivatedOffer[],
  purchase: ClaimedPurchase,
  extraction: ReceiptExtraction | null,
): Promise<PurchaseMatches> {
  if (extraction?.isPurchase === false) {
    return {matches: [], earnedMatches: [], missedOffers: []};
  }
  const {retailerId, purchaseDate, timeZone} = purchase;
  const lines = extraction?.lines ?? [];
  const retailerOffers =
    retailerId && lines.length > 0
      ? await listOffersOnDate(
          database,
          CASH_BACK_REGION,
          purchaseDate,
          timeZone,
          retailerId,
        )
      : [];
  const offers = unionBy<ShopperOffer, string>(
    activatedOffers,
    retailerOffers.map(offer => ({...offer, activation: null})),
    ({id}) => id,
  );
  const offersById = keyBy(offers, ({id}) => id);
  const [eligibleOffers, otherOffers] = partition(offers, offer =>
    isEligibleOffer(offer, purchase),
  );
  const hasMinQuantity = ({offerId, quantity}: OfferMatch): boolean =>
    quantity >= offersById[offerId]!.minQuantity;
  const createMissedOffer = (
    offer: ShopperOffer,
    tiedOfferIds: string[],
  ): MissedOffer => ({
    offerId: offer.id,
    offerTitle: offer.title,
    amountCents: offer.amountCents,
    reason:
      CLAIM_REFUSAL_MESSAGES[
        findClaimRefusal(offer, offer.activation ?? undefined, purchase)!
      ],
    isActivated: offer.activation !== null,
    tiedOfferIds,
  });

  const eligibleMatches = await matchOffersToLines(
    database,
    lines,
    eligibleOffers,
    retailerId,
  );
  const earnedMatches = eligibleMatches.filter(hasMinQuantity);
  const earningIndexes = earnedMatches.flatMap(match => match.lineIndexes);
  const otherMatches = await matchOffersToLines(
    database,
    lines.filter((_line, index) => !earningIndexes.includes(index)),
    otherOffers,
    retailerId,
  );
  return {
    matches: [...eligibleMatches, ...otherMatches].filter(
      ({offerId}) => offersById[offerId]!.activation,
    ),
    earnedMatches,
    // Without lines, any offer that was activated too late can be the one that the shopper expects.
    missedOffers:
      lines.length === 0
        ? otherOffers
            .map(offer => createMissedOffer(offer, []))
            .filter(
              ({reason}) =>
                reason === CLAIM_REFUSAL_MESSAGES.activated_after_purchase,
            )
        : otherMatches
            .filter(hasMinQuantity)
            .map(({offerId, tiedOfferIds}) =>
              createMissedOffer(offersById[offerId]!, tiedOfferIds),
            ),
  };
}

/** Claims each match, unless the shopper has declined it or chosen an offer that ties with it. */
export async function claimMatches(
  transaction: Database,
  {id: receiptId, declinedOfferIds}: StoredReceipt,
  matches: OfferMatch[],
): Promise<void> {
  const claimedOfferIds = await listClaimedOfferIds(transaction, [receiptId]);
  await insertClaims(
    transaction,
    matches
      .filter(
        ({offerId, tiedOfferIds}) =>
          !declinedOfferIds.includes(offerId) &&
          !tiedOfferIds.some(id => claimedOfferIds.includes(id)),
      )
      .map(({offerId}) => ({receiptId, offerId, result: 'pending'})),
  );
}

/** Ends the offers whose budget the receipts' claims have used up. It must be the last step of `transaction`. */
export async function enforceClaimBudgets(
  transaction: Database,
  receiptIds: string[],
  now: Date,
): Promise<void> {
  const offerIds = await listClaimedOfferIds(transaction, receiptIds);
  await enforceBudgets(transaction, offerIds, now);
}
