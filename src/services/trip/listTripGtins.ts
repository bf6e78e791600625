import type {TripSources} from './AisleScanService';
import {getOfferMatcher} from './matchers';

const MAX_PREFETCH_COUNT = 2000;

/** Returns the products that a trip is likely to scan, most likely first: the lists' own, then those of their offers. */
export function listTripGtins({getLists, getOffers}: TripSources): string[] {
  const {offers, offersById} = getOffers();
  const matcher = getOfferMatcher(offers);
  const items = [...getLists().lists]
    .sort((left, right) => (left.updatedAt < right.updatedAt ? 1 : -1))
    .flatMap(list => list.items)
    .slice(0, MAX_PREFETCH_COUNT);
  const offerIds = new Set([
    ...items.flatMap(({text, barcode}) => matcher.findOfferIds(text, barcode)),
    ...items.flatMap(({text}) => matcher.findSimilarOfferIds(text)),
  ]);
  const gtins = new Set([
    ...items.flatMap(({barcode}) => barcode ?? []),
    ...[...offerIds].flatMap(id => offersById[id]?.productBarcodes ?? []),
  ]);
  return [...gtins].slice(0, MAX_PREFETCH_COUNT);
}
