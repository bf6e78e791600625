import {getDayEndInstant} from '../catalog/offerDates';
import {addCalendarDays, type CalendarDate} from '../common';
import type {Offer} from './offer';

const MAX_SECTION_SIZE = 10;
const ENDING_SOON_DAYS = 5;

/** The offers that satisfy a product's `text`. */
export interface ProductOffers {
  text: string;
  offerIds: readonly string[];
}

export interface OfferHighlight {
  offer: Offer;
  /** The list item or purchase that the offer satisfies. */
  productText?: string;
}

export interface HighlightInput {
  offers: readonly Offer[];
  offersById: Record<string, Offer>;
  /** In order of importance, like `purchasedProducts`. */
  listedProducts: readonly ProductOffers[];
  purchasedProducts: readonly ProductOffers[];
  today: CalendarDate;
  isEligible(offer: Offer): boolean;
}

type Comparator = (left: Offer, right: Offer) => number;

const compareValues: Comparator = (left, right) =>
  right.amountCents - left.amountCents || (left.id < right.id ? -1 : 1);

const compareEndTimes: Comparator = (left, right) =>
  Number(left.endsAt > right.endsAt) - Number(left.endsAt < right.endsAt) ||
  compareValues(left, right);

/** Returns the first offers by `compare` in one pass, since a large feed is too slow to sort on a phone. */
function selectFirstOffers(
  offers: readonly Offer[],
  compare: Comparator,
): Offer[] {
  const firstOffers: Offer[] = [];
  offers.forEach(offer => {
    let index = firstOffers.length;
    while (index > 0 && compare(offer, firstOffers[index - 1]!) < 0) {
      index--;
    }
    if (index < MAX_SECTION_SIZE) {
      firstOffers.splice(index, 0, offer);
      firstOffers.splice(MAX_SECTION_SIZE);
    }
  });
  return firstOffers;
}

/** Returns the sections that open the feed. An offer is only in the first that shows it. */
export function selectOfferHighlights(
  input: HighlightInput,
): Record<'listed' | 'purchased' | 'ending', OfferHighlight[]> {
  const shownIds = new Set<string>();
  const isAvailable = (offer: Offer | undefined): offer is Offer =>
    offer !== undefined && !shownIds.has(offer.id) && input.isEligible(offer);

  /** Takes each product's best offer before any product's second best. */
  function selectForProducts(
    products: readonly ProductOffers[],
  ): OfferHighlight[] {
    const highlights: OfferHighlight[] = [];
    const rankedOffers: Offer[][] = [];
    for (let rank = 0; rank < MAX_SECTION_SIZE; rank++) {
      for (const [index, {text, offerIds}] of products.entries()) {
        rankedOffers[index] ??= selectFirstOffers(
          offerIds.map(id => input.offersById[id]).filter(isAvailable),
          compareValues,
        );
        const offer = rankedOffers[index][rank];
        if (isAvailable(offer)) {
          shownIds.add(offer.id);
          highlights.push({offer, productText: text});
        }
        if (highlights.length === MAX_SECTION_SIZE) {
          return highlights;
        }
      }
    }
    return highlights;
  }

  const latestEnd = getDayEndInstant(
    addCalendarDays(input.today, ENDING_SOON_DAYS),
  );
  return {
    listed: selectForProducts(input.listedProducts),
    purchased: selectForProducts(input.purchasedProducts),
    ending: selectFirstOffers(
      input.offers.filter(
        offer => offer.endsAt <= latestEnd && isAvailable(offer),
      ),
      compareEndTimes,
    ).map(offer => ({offer})),
  };
}
