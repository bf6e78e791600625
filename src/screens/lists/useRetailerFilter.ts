import type {Retailer, ShoppingList} from '@cartpenny/domain';
import {useCallback, useMemo} from 'react';
import {useRetailerScope} from '../../components/retailers/useRetailers';
import {useAppStore} from '../../context/RuntimeContext';
import type {ItemRetailerTest} from './listMatches';

export interface RetailerFilter {
  /** The retailers that the list can be filtered by. */
  retailers: Retailer[];
  /** Null if every item shows. */
  retailerId: string | null;
  /** The list without the items of other retailers. */
  filteredList: ShoppingList;
}

/** Returns where this member shops the list, if that retailer is in their region. */
export function useTripRetailer(listId: string): Retailer | undefined {
  const region = useAppStore('session', state => state.region);
  const selectedId = useAppStore(
    'trip',
    state => state.retailerIdsByListId[listId],
  );
  const retailer = useAppStore(
    'offers',
    state => state.retailersById[selectedId ?? ''],
  );
  return retailer?.regions.includes(region) ? retailer : undefined;
}

/** Returns a test of where an item may be bought: at its own store, or else the list's, or else any in scope. */
export function useItemRetailerTest(listId: string): ItemRetailerTest {
  const tripRetailerId = useTripRetailer(listId)?.id;
  const scope = useRetailerScope();
  return useCallback(
    (item, retailerId) => {
      const chosenId = item.retailerId ?? tripRetailerId;
      return chosenId
        ? chosenId === retailerId
        : (scope?.has(retailerId) ?? true);
    },
    [scope, tripRetailerId],
  );
}

export function useRetailerFilter(list: ShoppingList): RetailerFilter {
  const allRetailers = useAppStore('offers', state => state.retailers);
  const selectedId = useAppStore('trip', state =>
    state.filteredListIds.includes(list.id)
      ? state.retailerIdsByListId[list.id]
      : null,
  );
  return useMemo(() => {
    const usedIds = new Set(list.items.map(item => item.retailerId));
    const retailers = allRetailers.filter(
      ({id}) => id === selectedId || usedIds.has(id),
    );
    const otherIds = retailers
      .map(({id}) => id)
      .filter(id => id !== selectedId);
    if (!selectedId || otherIds.length === retailers.length) {
      return {retailers, retailerId: null, filteredList: list};
    }
    const items = list.items.filter(
      item => !otherIds.includes(item.retailerId ?? ''),
    );
    return {retailers, retailerId: selectedId, filteredList: {...list, items}};
  }, [allRetailers, list, selectedId]);
}
