import {
  createItemMatcher,
  createOfferMatcher,
  type ItemMatcher,
  type ListItem,
  type MatchableItem,
  type Offer,
  type OfferMatcher,
  type ShoppingList,
} from '@cartpenny/domain';
import {waitForMacrotask} from '../../utils/waitForMacrotask';
import type {FeedChanges} from '../sync/FeedView';

const INDEX_BATCH_SIZE = 100;

const matchersByFeed = new WeakMap<Offer[], OfferMatcher>();

/** Returns the matcher of a feed. All callers share one index. */
export function getOfferMatcher(offers: Offer[]): OfferMatcher {
  const matcher = matchersByFeed.get(offers) ?? createOfferMatcher(offers);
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

/** Builds a feed's index in batches, between which the JavaScript thread can handle input. */
export async function indexOffersInBatches(
  offers: Offer[],
  signal: AbortSignal,
): Promise<void> {
  const matcher = getOfferMatcher(offers);
  while (!signal.aborted && matcher.indexNextOffers(INDEX_BATCH_SIZE)) {
    await waitForMacrotask();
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
