import type {OfferInput} from '@cartpenny/domain';
import {sql} from 'kysely';
import {selectStoredOffers, type StoredOffer} from '../catalogOfferRepository';
import {createOfferKey, hasOtherId} from '../importKeys';
import {
  isMostlyOverlapping,
  MATCH_LEVELS,
  type DuplicateRules,
  type Interval,
} from './duplicateIndex';
import {compareTitles, createTitleKey} from './titleComparison';

function getInterval({startsAt, endsAt}: OfferInput): Interval {
  return [Date.parse(startsAt), Date.parse(endsAt)];
}

function hasCommonItem(left: string[], right: string[]): boolean {
  return left.some(item => right.includes(item));
}

function compareEquallyTitled(offer: OfferInput, stored: StoredOffer): number {
  const isSameStart = offer.startsAt === stored.startsAt;
  const isOtherId = hasOtherId(offer, stored, createOfferKey);
  if (isOtherId && stored.isEndedEarly) {
    return MATCH_LEVELS.none;
  }
  if (!hasCommonItem(offer.retailerIds, stored.retailerIds)) {
    return isSameStart && !isOtherId ? MATCH_LEVELS.likely : MATCH_LEVELS.none;
  }
  if (isOtherId || offer.cashBack !== stored.cashBack) {
    return MATCH_LEVELS.likely;
  }
  if (isSameStart) {
    return MATCH_LEVELS.exact;
  }
  return offer.endsAt === stored.endsAt &&
    offer.amountCents === stored.amountCents
    ? MATCH_LEVELS.clear
    : MATCH_LEVELS.likely;
}

export const OFFER_RULES: DuplicateRules<OfferInput, StoredOffer> = {
  getScope: offer => ({
    retailerIds: offer.retailerIds,
    interval: getInterval(offer),
  }),
  // A correction can replace every retailer, so they do not narrow the search.
  selectCandidates: (database, {interval: [minMs, maxMs]}) =>
    selectStoredOffers(database).where(
      sql<boolean>`ends_at >= ${new Date(minMs)} and starts_at <= ${new Date(maxMs)}`,
    ),
  listIndexKeys: offer => [
    createTitleKey(offer),
    `${offer.category} ${offer.startsAt}`,
    ...offer.productBarcodes,
  ],
  compareRecords(offer, stored) {
    const relation = compareTitles(offer, stored);
    const isSimilar =
      (relation === 'extended'
        ? offer.amountCents === stored.amountCents
        : relation !== null) ||
      hasCommonItem(offer.productBarcodes, stored.productBarcodes);
    if (
      !isSimilar ||
      !hasCommonItem(offer.regions, stored.regions) ||
      !isMostlyOverlapping(getInterval(offer), getInterval(stored))
    ) {
      return MATCH_LEVELS.none;
    }
    if (relation === 'equal') {
      return compareEquallyTitled(offer, stored);
    }
    return hasCommonItem(offer.retailerIds, stored.retailerIds) &&
      !stored.isEndedEarly &&
      !hasOtherId(offer, stored, createOfferKey)
      ? MATCH_LEVELS.likely
      : MATCH_LEVELS.none;
  },
};
