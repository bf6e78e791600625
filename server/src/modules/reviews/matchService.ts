import {
  CASH_BACK_REGION,
  getAliasKey,
  type MatchAmbiguity,
  type OfferApproval,
  type OfferMatch,
  type ReceiptCorrection,
  type ReceiptLine,
  type ReviewDraft,
  type ReviewEvidence,
  type ReviewOffer,
} from '@cartpenny/domain';
import {partition, uniqBy} from 'es-toolkit';
import type {Database} from '../../database/schema';
import {
  findShopperOffers,
  insertReceiptAlias,
  listOffersOnDate,
  matchOffersToLines,
  type ShopperOffer,
} from '../offers';
import {isEligibleOffer} from '../receipts';

const MIN_ALIAS_LETTER_COUNT = 4;
const SHARED_DESCRIPTION_AMBIGUITIES: MatchAmbiguity[] = [
  'unconfirmed_size',
  'unconfirmed_variety',
];

export type MatchableReviewOffer = ShopperOffer & ReviewOffer;

function omitMatchedOffers(
  offers: ShopperOffer[],
  matches: OfferMatch[],
): ShopperOffer[] {
  return offers.filter(({id}) => matches.every(({offerId}) => offerId !== id));
}

/** A unit goes to its best offer only, so ineligible offers are matched apart and take none from an eligible one. */
export async function suggestMatches(
  database: Database,
  offers: MatchableReviewOffer[],
  {lines, retailerId, purchaseDate}: ReceiptCorrection,
  timeZone: string,
): Promise<Pick<ReviewEvidence, 'matches' | 'outrankedMatches'>> {
  async function matchWithTies(group: ShopperOffer[]): Promise<OfferMatch[]> {
    const matches = await matchOffersToLines(
      database,
      lines,
      group,
      retailerId,
    );
    const tiedMatches = matches.flatMap(match =>
      match.tiedOfferIds.map(offerId => ({...match, offerId})),
    );
    return uniqBy([...matches, ...tiedMatches], ({offerId}) => offerId);
  }
  async function matchRepeatedly(group: ShopperOffer[]): Promise<OfferMatch[]> {
    const matches = await matchWithTies(group);
    return matches.length === 0
      ? []
      : [
          ...matches,
          ...(await matchRepeatedly(omitMatchedOffers(group, matches))),
        ];
  }

  const [eligibleOffers, refusedOffers] = partition(offers, offer =>
    isEligibleOffer(offer, {retailerId, purchaseDate, timeZone}),
  );
  const matches = [
    ...(await matchWithTies(eligibleOffers)),
    ...(await matchRepeatedly(refusedOffers.filter(({claim}) => claim))),
  ];
  return {
    matches,
    outrankedMatches: await matchRepeatedly(
      omitMatchedOffers(eligibleOffers, matches),
    ),
  };
}

/**
 * Returns true if a line that earns an automatic offer by its text fits another product of that brand equally well.
 * Unactivated offers count, because activating only the best-paying size does not show which one was bought.
 */
export async function hasTiedProduct(
  database: Database,
  {offers, decision: {lines, retailerId, purchaseDate}}: ReviewDraft,
  timeZone: string,
): Promise<boolean> {
  const drafts = offers.filter(
    ({offer, result, matchMethod}) =>
      result === 'approved' &&
      offer.reviewMode === 'automatic' &&
      (matchMethod === 'description' || matchMethod === 'alias'),
  );
  if (drafts.length === 0 || retailerId === null) {
    return false;
  }
  const retailerOffers = await listOffersOnDate(
    database,
    CASH_BACK_REGION,
    purchaseDate,
    timeZone,
    retailerId,
  );
  for (const {offer, lineIndexes} of drafts) {
    const brandOffers = retailerOffers.filter(
      ({id, brand, title}) =>
        brand === offer.brand && id !== offer.id && title !== offer.title,
    );
    // No retailer, because an alias can have been learned from such a line.
    const matches = await matchOffersToLines(
      database,
      lineIndexes.map(index => lines[index]!),
      [{...offer, productBarcodes: []}, ...brandOffers],
      null,
    );
    if (
      matches.some(
        ({offerId, tiedOfferIds}) =>
          tiedOfferIds.length > 0 &&
          [offerId, ...tiedOfferIds].includes(offer.id),
      )
    ) {
      return true;
    }
  }
  return false;
}

/**
 * Stores the descriptions of an approval's lines as the retailer's aliases of the offer. A description
 * that other products can share is omitted: one beside a matching code, one on an unapproved line too,
 * or one without the offer's size or variety.
 */
export async function saveConfirmedAliases(
  transaction: Database,
  userId: string,
  retailerId: string,
  lines: ReceiptLine[],
  {offerId, lineIndexes}: OfferApproval,
): Promise<void> {
  const [offer] = await findShopperOffers(transaction, userId, [offerId]);
  if (!offer?.activation) {
    return;
  }
  const activatedOffer = {...offer, activation: offer.activation};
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
      [offer],
      retailerId,
    );
    if (
      (!match || match.method === 'description') &&
      !match?.ambiguities.some(ambiguity =>
        SHARED_DESCRIPTION_AMBIGUITIES.includes(ambiguity),
      ) &&
      !otherKeys.has(key) &&
      key.replace(/\d/g, '').length >= MIN_ALIAS_LETTER_COUNT
    ) {
      const value = line.description.trim();
      await insertReceiptAlias(transaction, activatedOffer, retailerId, value);
    }
  }
}
