import {
  createItemMatcher,
  createOfferMatcher,
  indexOffers,
  type ItemMatcher,
  type ListItem,
  type MatchableItem,
  type Offer,
  type OfferMatcher,
  type ShoppingList,
} from '@cartpenny/domain';
import {runInSlices} from '../../utils/runInSlices';
import type {FeedChanges} from '../sync/FeedView';

/** A lookup that finds more offers than this unindexed leaves them to `indexOffersInBatches`. */
const MAX_BACKLOG_COUNT = 150;

const matchersByFeed = new WeakMap<Offer[], OfferMatcher>();

/** Returns the matcher of a feed. All callers share one index. */
export function getOfferMatcher(offers: Offer[]): OfferMatcher {
  const matcher =
    matchersByFeed.get(offers) ?? createOfferMatcher(offers, MAX_BACKLOG_COUNT);
  matchersByFeed.set(offers, matcher);
  return matcher;
}

/** Passes the index of `previousOffers` to the changed feed, so that only the changes are indexed. */
export function updateOfferMatcher(
  previousOffers: Offer[],
  {records, addedRecords, removedRecords}: FeedChanges<Offer>,
): void {
  matchersByFeed.set(
    records,
    getOfferMatcher(previousOffers).applyChanges(
      addedRecords,
      removedRecords.map(({id}) => id),
    ),
  );
}

/** Completes a feed's index in slices. Its matcher is then replaced if a lookup came too early. */
export async function indexOffersInBatches(
  offers: Offer[],
  signal: AbortSignal,
): Promise<void> {
  await runInSlices(indexOffers(getOfferMatcher(offers)), {signal});
  const matcher = getOfferMatcher(offers);
  if (!signal.aborted && matcher.hasPartialResults()) {
    matchersByFeed.set(offers, matcher.applyChanges([], []));
  }
}

export interface ListIndex {
  items: readonly MatchableItem[];
  matcher: ItemMatcher;
}

function isIndexCurrent(index: ListIndex, items: ListItem[]): boolean {
  return (
    index.items.length === items.length &&
    index.items.every(({id, text, barcode}, itemIndex) => {
      const item = items[itemIndex];
      return item?.id === id && item.text === text && item.barcode === barcode;
    })
  );
}

/** Returns a getter whose result keeps its identity while items are only checked or counted. */
export function createListIndexGetter(): (list: ShoppingList) => ListIndex {
  const indexesByListId = new Map<string, ListIndex>();
  return ({id, items}) => {
    let index = indexesByListId.get(id);
    if (!index || !isIndexCurrent(index, items)) {
      index = {items, matcher: createItemMatcher(items)};
      indexesByListId.set(id, index);
    }
    return index;
  };
}
