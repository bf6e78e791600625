import {
  DEFAULT_STORE_COUNT,
  formatCount,
  formatDistance,
  type Offer,
  type StoreLocation,
} from '@cartpenny/domain';
import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import RetailerScopeBar from '../../../components/retailers/RetailerScopeBar';
import {useRetailerScope} from '../../../components/retailers/useRetailers';
import {useAppStore} from '../../../context/RuntimeContext';
import type {StoreSearch} from '../../../services/storeLocator/StoreLocatorService';
import OfferFilterNotice from './OfferFilterNotice';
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

function isNearby({distanceKm}: StoreLocation): boolean {
  return distanceKm <= NEARBY_RADIUS_KM;
}

function describeSearch(
  {target, placeName, stores}: StoreSearch,
  shownStores: StoreLocation[],
  offer: Offer | null,
  region: string,
): string {
  const originName =
    placeName ?? (target.kind === 'device' ? 'you' : 'this spot');
  if (shownStores.some(isNearby)) {
    const summary = `${formatCount(shownStores.length, 'store')} near ${originName}`;
    return stores.filter(isNearby).length === DEFAULT_STORE_COUNT
      ? `Closest ${summary}. Move the map to find more.`
      : summary;
  }
  if (shownStores.length > 0) {
    return `No stores within ${formatDistance(NEARBY_RADIUS_KM, region)} of ${originName}. These are the closest.`;
  }
  if (!offer && stores.length > 0) {
    return `None of your stores is among the closest to ${originName}.`;
  }
  return offer
    ? 'No stores found for this offer. It still counts at the retailers that it names.'
    : 'No stores are listed in your region yet. Each offer names the stores that take it.';
}

export default function StoreResults({
  search,
  offersByRetailerId,
  selectedStoreId,
  onSelect,
}: StoreResultsProps): ReactElement {
  const region = useAppStore('session', state => state.region);
  const {offer, isSearching, searchStores} = useAppStore(
    'storeLocator',
    state => state,
  );
  const scope = useRetailerScope();
  const listRef = useRef<FlatList<StoreLocation>>(null);
  const stores = useMemo(() => {
    // A saved result, which shows offline, has every retailer's stores.
    const eligibleStores = search.stores.filter(
      ({retailerId}) =>
        offer?.retailerIds.includes(retailerId) ??
        scope?.has(retailerId) ??
        true,
    );
    return eligibleStores.slice(
      0,
      eligibleStores.filter(isNearby).length || DISTANT_STORE_COUNT,
    );
  }, [offer, scope, search]);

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
        isViewportKept={search.target.kind === 'area' && stores.some(isNearby)}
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
            {offer ? <OfferFilterNotice /> : <RetailerScopeBar />}
            <SearchNotice />
            <AppText
              color="secondaryText"
              aria-live="polite"
              style={styles.summary}>
              {isSearching
                ? 'Finding stores…'
                : describeSearch(search, stores, offer, region)}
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
