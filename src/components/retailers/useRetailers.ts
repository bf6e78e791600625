import {
  suggestRetailers,
  type Offer,
  type Retailer,
  type RetailerSuggestion,
} from '@cartpenny/domain';
import {union} from 'es-toolkit/array/union';
import {useMemo} from 'react';
import {useAppStore} from '../../context/RuntimeContext';
import type {Option} from '../OptionList';

/** Returns the retailers of the shopper's region, by name. */
export function useRegionRetailers(): Retailer[] {
  const retailers = useAppStore('offers', state => state.retailers);
  const region = useAppStore('session', state => state.region);
  return useMemo(
    () => retailers.filter(({regions}) => regions.includes(region)),
    [region, retailers],
  );
}

/** Returns "My stores" in the shopper's region, by name. */
export function useFavoriteRetailers(): Retailer[] {
  const retailers = useRegionRetailers();
  const favorites = useAppStore(
    'preferences',
    state => state.favoriteRetailers,
  );
  return useMemo(
    () => retailers.filter(({id}) => favorites.has(id)),
    [favorites, retailers],
  );
}

/** Returns the choices of a store field: the saved one, the shopper's stores, then the rest of the region. */
export function useRetailerOptions(savedId: string | null): Option<string>[] {
  const savedRetailer = useAppStore(
    'offers',
    state => state.retailersById[savedId ?? ''],
  );
  return union(savedRetailer ? [savedRetailer] : [], [
    ...useFavoriteRetailers(),
    ...useRegionRetailers(),
  ]).map(({id, name}) => ({value: id, title: name}));
}

export function useRetailerSuggestions(): RetailerSuggestion[] {
  const retailers = useRegionRetailers();
  const spendingMonths = useAppStore('receipts', state => state.spendingMonths);
  const stores = useAppStore('storeLocator', state => state.search?.stores);
  return useMemo(
    () =>
      suggestRetailers({
        retailers,
        spendingMonths: spendingMonths ?? [],
        stores: stores ?? [],
      }),
    [retailers, spendingMonths, stores],
  );
}

/** Returns the ids of the retailers that a screen should show, or null for all. */
export function useRetailerScope(): ReadonlySet<string> | null {
  const favorites = useFavoriteRetailers();
  const isFavoritesOnly = useAppStore(
    'offerView',
    state => state.isFavoritesOnly,
  );
  return useMemo(
    () =>
      isFavoritesOnly && favorites.length > 0
        ? new Set(favorites.map(({id}) => id))
        : null,
    [favorites, isFavoritesOnly],
  );
}

export function isOfferInScope(
  {retailerIds}: Offer,
  scope: ReadonlySet<string> | null,
): boolean {
  return !scope || retailerIds.some(id => scope.has(id));
}
