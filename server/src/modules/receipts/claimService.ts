import {
  DAY_MS,
  findClaimRefusal,
  matchReceiptLines,
  type ClaimedPurchase,
  type Offer,
  type OfferMatch,
  type ReceiptExtraction,
  type ReceiptLine,
} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import type {StoredUser} from '../auth';
import {findOffers, listActivations, listRetailers} from '../offers';
import {
  insertClaims,
  listReceiptIdentifiers,
  type StoredReceipt,
} from './receiptRepository';

/** Lists the user's activated offers that `purchase` can earn. */
export async function listEligibleOffers(
  database: Database,
  user: Pick<StoredUser, 'id' | 'authSubject'>,
  purchase: ClaimedPurchase,
): Promise<Offer[]> {
  // The extra day covers the start of purchaseDate in any time zone.
  const minEndsAt = new Date(Date.parse(purchase.purchaseDate) - DAY_MS);
  const activations = await listActivations(database, user, minEndsAt);
  const activationsByOfferId = new Map(
    activations.map(activation => [activation.offerId, activation]),
  );
  const offers = await findOffers(database, [...activationsByOfferId.keys()]);
  return offers.filter(
    offer =>
      !findClaimRefusal(offer, activationsByOfferId.get(offer.id), purchase),
  );
}

/** Matches `lines` to `offers`, with the aliases and item numbers of `retailerId` if it is known. */
export async function matchOffersToLines(
  database: Database,
  lines: ReceiptLine[],
  offers: Offer[],
  retailerId: string | null,
): Promise<OfferMatch[]> {
  const offerIds = offers.map(({id}) => id);
  const identifiers = retailerId
    ? await listReceiptIdentifiers(database, retailerId, offerIds)
    : [];
  const matchableOffersById = new Map(
    offers.map(offer => [
      offer.id,
      {
        ...offer,
        aliases: [] as string[],
        itemNumbers: [] as string[],
      },
    ]),
  );
  for (const {offerId, kind, value} of identifiers) {
    const offer = matchableOffersById.get(offerId)!;
    (kind === 'alias' ? offer.aliases : offer.itemNumbers).push(value);
  }
  return matchReceiptLines(lines, [...matchableOffersById.values()]);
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

/** Claims each eligible, undeclined offer that `extraction` shows in its minimum quantity. */
export async function claimMatchedOffers(
  transaction: Database,
  lockedUser: StoredUser,
  receipt: StoredReceipt,
  extraction: ReceiptExtraction,
): Promise<void> {
  const retailerId =
    receipt.retailerId ??
    (await findExtractedRetailerId(transaction, extraction));
  const offers = await listEligibleOffers(transaction, lockedUser, {
    ...receipt,
    retailerId,
  });
  const matches = await matchOffersToLines(
    transaction,
    extraction.lines,
    offers,
    retailerId,
  );
  const matchedOffers = offers.filter(
    ({id, minQuantity}) =>
      !receipt.declinedOfferIds.includes(id) &&
      matches.some(
        ({offerId, quantity}) => offerId === id && quantity >= minQuantity,
      ),
  );
  await insertClaims(
    transaction,
    matchedOffers.map(({id}) => ({
      receiptId: receipt.id,
      offerId: id,
      result: 'pending',
    })),
  );
}
