import {
  formatCount,
  formatDistance,
  type Offer,
  type StoreLocation,
} from '@cartpenny/domain';
import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import {useAppStore} from '../../../context/RuntimeContext';
import type {StoreSearch} from '../../../services/storeLocator/StoreLocatorService';
import SearchNotice from './SearchNotice';
import StoreCard from './StoreCard';
import StoreMap from './StoreMap';

const NEARBY_RADIUS_KM = 80;
/** The number of stores listed when none is within the radius. */
const DISTANT_STORE_COUNT = 5;

interface StoreResultsProps {
  search: StoreSearch;
  offersByRetailerId: Record<string, Offer[]>;
  selectedStoreId: string | null;
  onSelect(store: StoreLocation | undefined): void;
}

function describeSearch(
  {target, placeName, stores}: StoreSearch,
  nearbyCount: number,
  region: string,
): string {
  const originName =
    placeName ?? (target.kind === 'device' ? 'you' : 'this spot');
  if (nearbyCount > 0) {
    return `${formatCount(nearbyCount, 'store')} near ${originName}`;
  }
  return stores.length > 0
    ? `No stores within ${formatDistance(NEARBY_RADIUS_KM, region)} of ${originName}. These are the closest.`
    : 'No stores are listed in your region yet. Each offer names the stores that take it.';
}

export default function StoreResults({
  search,
  offersByRetailerId,
  selectedStoreId,
  onSelect,
}: StoreResultsProps): ReactElement {
  const region = useAppStore('session', state => state.region);
  const {isSearching, searchStores} = useAppStore(
    'storeLocator',
    state => state,
  );
  const listRef = useRef<FlatList<StoreLocation>>(null);
  const nearbyCount = search.stores.filter(
    ({distanceKm}) => distanceKm <= NEARBY_RADIUS_KM,
  ).length;
  const stores = useMemo(
    () => search.stores.slice(0, nearbyCount || DISTANT_STORE_COUNT),
    [nearbyCount, search],
  );

  useEffect(
    () => listRef.current?.scrollToOffset({offset: 0, animated: false}),
    [isSearching],
  );

  return (
    <>
      <StoreMap
        origin={search.origin}
        stores={stores}
        selectedStoreId={selectedStoreId}
        isViewportKept={search.target.kind === 'area' && nearbyCount > 0}
        onStorePress={storeId =>
          onSelect(stores.find(({id}) => id === storeId))
        }
        onSearchArea={center => searchStores({kind: 'area', center})}
      />
      <FlatList
        ref={listRef}
        data={stores}
        renderItem={({item}) => (
          <StoreCard
            store={item}
            offerCount={offersByRetailerId[item.retailerId]?.length ?? 0}
            onPress={() => onSelect(item)}
          />
        )}
        style={layoutStyles.fill}
        contentContainerStyle={layoutStyles.cardList}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.header}>
            <SearchNotice />
            <AppText
              color="secondaryText"
              aria-live="polite"
              style={styles.summary}>
              {isSearching
                ? 'Finding stores…'
                : describeSearch(search, nearbyCount, region)}
            </AppText>
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: 10},
  summary: {paddingHorizontal: 4},
});
