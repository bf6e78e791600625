import {normalizeSearchText, splitSearchWords} from '../common';
import type {Offer, OfferCategory} from './offer';

export const OFFER_SORT_LABELS = {
  newest: 'Newest',
  value: 'Value',
  expiry: 'Expiring',
} as const;
export type OfferSort = keyof typeof OFFER_SORT_LABELS;

export interface OfferFilter {
  query: string;
  category: OfferCategory | null;
  retailerId: string | null;
  isActivatedOnly: boolean;
}

export const EMPTY_OFFER_FILTER: OfferFilter = {
  query: '',
  category: null,
  retailerId: null,
  isActivatedOnly: false,
};

const SORT_KEY_GETTERS: Record<OfferSort, (offer: Offer) => number> = {
  newest: offer => -Date.parse(offer.startsAt),
  value: offer => -offer.amountCents,
  expiry: offer => Date.parse(offer.endsAt),
};

const searchTextsByOffer = new WeakMap<Offer, string>();

function getSearchText(offer: Offer): string {
  let searchText = searchTextsByOffer.get(offer);
  if (searchText === undefined) {
    searchText = normalizeSearchText(`${offer.title} ${offer.brand ?? ''}`);
    searchTextsByOffer.set(offer, searchText);
  }
  return searchText;
}

/** Returns a sorted copy. Ties keep their order. */
export function sortOffers(offers: readonly Offer[], sort: OfferSort): Offer[] {
  return offers
    .map(offer => ({offer, sortKey: SORT_KEY_GETTERS[sort](offer)}))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({offer}) => offer);
}

/**
 * An offer satisfies the query if its title and brand have every word, or if it
 * is in `matchedIds`, the offer matcher's result for the query.
 */
export function filterOffers(
  offers: readonly Offer[],
  {query, category, retailerId, isActivatedOnly}: OfferFilter,
  activationsByOfferId: Record<string, unknown>,
  matchedIds: readonly string[],
): Offer[] {
  const searchWords = splitSearchWords(query);
  const matchedIdSet = new Set(matchedIds);
  return offers.filter(
    offer =>
      (category === null || offer.category === category) &&
      (retailerId === null || offer.retailerIds.includes(retailerId)) &&
      (!isActivatedOnly || offer.id in activationsByOfferId) &&
      (searchWords.every(searchWord =>
        getSearchText(offer).includes(searchWord),
      ) ||
        matchedIdSet.has(offer.id)),
  );
}
