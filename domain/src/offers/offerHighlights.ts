import {uniqBy} from 'es-toolkit/array/uniqBy';
import {getDayEndInstant} from '../catalog/offerDates';
import {
  addCalendarDays,
  forEachInSteps,
  type CalendarDate,
  type Steps,
} from '../common';
import type {OfferMatcher} from '../groceries/offerMatcher';
import type {Offer} from './offer';

const MAX_SECTION_SIZE = 10;
const MAX_PRODUCT_COUNT = 200;
const ENDING_SOON_DAYS = 5;

interface ProductQuery {
  text: string;
  barcode?: string | null;
}

export interface OfferHighlight {
  offer: Offer;
  /** The list item or purchase that the offer satisfies. */
  productText?: string;
}

interface HighlightInput {
  matcher: OfferMatcher;
  offers: readonly Offer[];
  offersById: Record<string, Offer>;
  /** In order of importance, like `purchasedProducts`. */
  listedProducts: readonly ProductQuery[];
  purchasedProducts: readonly ProductQuery[];
  today: CalendarDate;
  isEligible(offer: Offer): boolean;
}

type Comparator = (left: Offer, right: Offer) => number;

const compareValues: Comparator = (left, right) =>
  right.amountCents - left.amountCents || (left.id < right.id ? -1 : 1);

const compareEndTimes: Comparator = (left, right) =>
  Number(left.endsAt > right.endsAt) - Number(left.endsAt < right.endsAt) ||
  compareValues(left, right);

/** Returns the first included offers by `compare`, in one pass without a sort. */
function* selectFirstOffers(
  offers: readonly (Offer | undefined)[],
  isIncluded: (offer: Offer) => boolean,
  compare: Comparator,
): Steps<Offer[]> {
  const firstOffers: Offer[] = [];
  yield* forEachInSteps(offers, offer => {
    if (!offer || !isIncluded(offer)) {
      return;
    }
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
export function* selectOfferHighlights(
  input: HighlightInput,
): Steps<Record<'listed' | 'purchased' | 'ending', OfferHighlight[]>> {
  const {matcher, offersById} = input;
  const shownIds = new Set<string>();
  const isAvailable = (offer: Offer): boolean =>
    !shownIds.has(offer.id) && input.isEligible(offer);

  function* rankOffers({text, barcode}: ProductQuery): Steps<Offer[]> {
    do {
      yield;
    } while (matcher.indexNextOffers(1));
    return yield* selectFirstOffers(
      matcher.findOfferIds(text, barcode).map(id => offersById[id]),
      isAvailable,
      compareValues,
    );
  }

  /** Takes each product's best offer before any product's second best. */
  function* selectForProducts(
    allProducts: readonly ProductQuery[],
  ): Steps<OfferHighlight[]> {
    const products = uniqBy(allProducts, ({text}) => text).slice(
      0,
      MAX_PRODUCT_COUNT,
    );
    const highlights: OfferHighlight[] = [];
    const rankedOffers: Offer[][] = [];
    for (let rank = 0; rank < MAX_SECTION_SIZE; rank++) {
      for (const [index, product] of products.entries()) {
        rankedOffers[index] ??= yield* rankOffers(product);
        const offer = rankedOffers[index][rank];
        if (offer && isAvailable(offer)) {
          shownIds.add(offer.id);
          highlights.push({offer, productText: product.text});
        }
        if (highlights.length === MAX_SECTION_SIZE) {
          return highlights;
        }
      }
    }
    return highlights;
  }

  const listed = yield* selectForProducts(input.listedProducts);
  const purchased = yield* selectForProducts(input.purchasedProducts);
  const latestEnd = getDayEndInstant(
    addCalendarDays(input.today, ENDING_SOON_DAYS),
  );
  const endingOffers = yield* selectFirstOffers(
    input.offers,
    offer => offer.endsAt <= latestEnd && isAvailable(offer),
    compareEndTimes,
  );
  return {listed, purchased, ending: endingOffers.map(offer => ({offer}))};
}
