import {
  findClaimRefusal,
  getAliasKey,
  type Offer,
  type OfferApproval,
  type ReceiptCorrection,
  type ReceiptLine,
  type ReviewLineMatch,
  type ReviewOffer,
} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import {findOffers} from '../offers';
import {matchOffersToLines} from '../receipts';
import {insertAlias} from './reviewRepository';

const MIN_ALIAS_LETTER_COUNT = 4;

/** A line goes to its best offer only, so ineligible offers are matched apart and take no line from an eligible one. */
export async function suggestMatches(
  database: Database,
  offers: (Offer & ReviewOffer)[],
  {lines, retailerId, purchaseDate}: ReceiptCorrection,
  timeZone: string,
): Promise<ReviewLineMatch[]> {
  const purchase = {retailerId, purchaseDate, timeZone};
  const eligibleOffers: Offer[] = [];
  const refusedClaimedOffers: Offer[] = [];
  for (const offer of offers) {
    if (!findClaimRefusal(offer, offer.activation ?? undefined, purchase)) {
      eligibleOffers.push(offer);
    } else if (offer.claim) {
      refusedClaimedOffers.push(offer);
    }
  }
  const matches: ReviewLineMatch[] = [];
  for (const group of [eligibleOffers, refusedClaimedOffers]) {
    if (group.length > 0) {
      matches.push(
        ...(await matchOffersToLines(database, lines, group, retailerId)),
      );
    }
  }
  return matches;
}

/**
 * Stores the descriptions of an approval's lines as the retailer's aliases of the offer. A description
 * that other products can share is omitted: one beside a matching code, or one on an unapproved line too.
 */
export async function saveConfirmedAliases(
  transaction: Database,
  retailerId: string,
  lines: ReceiptLine[],
  {offerId, lineIndexes}: OfferApproval,
): Promise<void> {
  const offers = await findOffers(transaction, [offerId]);
  const otherKeys = new Set(
    lines
      .filter((_line, index) => !lineIndexes.includes(index))
      .map(({description}) => getAliasKey(description)),
  );
  for (const line of lineIndexes.map(index => lines[index]!)) {
    const key = getAliasKey(line.description);
    const [match] = await matchOffersToLines(
      transaction,
      [line],
      offers,
      retailerId,
    );
    if (
      (!match || match.method === 'description') &&
      !otherKeys.has(key) &&
      key.replace(/\d/g, '').length >= MIN_ALIAS_LETTER_COUNT
    ) {
      const value = line.description.trim();
      await insertAlias(transaction, {offerId, retailerId, value});
    }
  }
}
