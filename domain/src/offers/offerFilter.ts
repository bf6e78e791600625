import {createSearchText, searchEntries} from '../catalog/catalogSearch';
import {filterInSteps, mapInSteps, sortInSteps, type Steps} from '../common';
import {
  OFFER_CATEGORIES,
  OFFER_CATEGORY_LABELS,
  type Offer,
  type OfferCategory,
  type Retailer,
} from './offer';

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

const CATEGORY_GROUPS = OFFER_CATEGORIES.flatMap(category =>
  [category, OFFER_CATEGORY_LABELS[category]].map(name => ({
    name,
    hasEntry: (offer: Offer) => offer.category === category,
  })),
);

const searchTextsByOffer = new WeakMap<Offer, string>();

function getSearchText(offer: Offer): string {
  let searchText = searchTextsByOffer.get(offer);
  if (searchText === undefined) {
    searchText = createSearchText(`${offer.title} ${offer.brand ?? ''}`);
    searchTextsByOffer.set(offer, searchText);
  }
  return searchText;
}

/** Returns a sorted copy. Ties are in id order, so that the order of download does not matter. */
export function* sortOffers(
  offers: readonly Offer[],
  sort: OfferSort,
): Steps<Offer[]> {
  const sortedEntries = yield* sortInSteps(
    yield* mapInSteps(offers, offer => ({
      offer,
      sortKey: SORT_KEY_GETTERS[sort](offer),
    })),
    (left, right) =>
      left.sortKey - right.sortKey || (left.offer.id < right.offer.id ? -1 : 1),
  );
  return yield* mapInSteps(sortedEntries, ({offer}) => offer);
}

/** The query is compared with an offer's title, brand, product, category and retailers. */
export function* filterOffers(
  offers: readonly Offer[],
  {query, category, retailerId, isActivatedOnly}: OfferFilter,
  activationsByOfferId: Record<string, unknown>,
  retailers: readonly Retailer[],
  matcher: {findOfferIds(text: string): string[]},
): Steps<Offer[]> {
  return yield* searchEntries(
    yield* filterInSteps(
      offers,
      offer =>
        (category === null || offer.category === category) &&
        (retailerId === null || offer.retailerIds.includes(retailerId)) &&
        (!isActivatedOnly || offer.id in activationsByOfferId),
    ),
    query,
    {
      getSearchText,
      categories: CATEGORY_GROUPS,
      retailers,
      hasRetailer: ({retailerIds}, id) => retailerIds.includes(id),
      findProductIds: text => matcher.findOfferIds(text),
    },
  );
}
