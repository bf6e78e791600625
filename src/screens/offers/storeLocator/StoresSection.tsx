import type {StoreLocation} from '@cartpenny/domain';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import LoadState from '../../../components/LoadState';
import {useCircularSync} from '../../../components/offers/useCircularSync';
import ScrollContent from '../../../components/ScrollContent';
import StateView from '../../../components/StateView';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import {useOfferActivation} from '../../../hooks/useOfferActivation';
import type {SearchTarget} from '../../../services/storeLocator/StoreLocatorService';
import SectionToolbar from '../SectionToolbar';
import {useOffersByRetailer} from '../useOffersByRetailer';
import OfferFilterNotice from './OfferFilterNotice';
import PostalCodeForm from './PostalCodeForm';
import SearchNotice from './SearchNotice';
import StoreResults from './StoreResults';
import StoreSheet from './StoreSheet';

/** Refreshes the search on mount, and repeats it after a guest signs in. */
function useSearchRefresh(): void {
  const {search, refreshSearch} = useAppStore('storeLocator', state => state);
  const userId = useAppStore('session', state => state.user?.id);
  const latestRef = useRef<{target?: SearchTarget; userId?: string}>({});
  const runRefresh = useAction(refreshSearch);
  useEffect(() => {
    const latest = latestRef.current;
    // One account's search must not reach the next person who uses the device.
    void runRefresh(
      (latest.userId ?? userId) === userId ? latest.target : undefined,
    );
  }, [runRefresh, userId]);
  useEffect(() => {
    if (search) {
      latestRef.current = {target: search.target, userId};
    }
  }, [search, userId]);
}

export default function StoresSection(): ReactElement {
  const {search, isSearching, searchStores} = useAppStore(
    'storeLocator',
    state => state,
  );
  const offersByRetailerId = useOffersByRetailer();
  const handleActivate = useOfferActivation();
  const [selectedStore, setSelectedStore] = useState<StoreLocation>();
  const handleLocate = (): Promise<void> => searchStores({kind: 'device'});
  useCircularSync();
  useSearchRefresh();

  return (
    <>
      <SectionToolbar>
        <PostalCodeForm />
      </SectionToolbar>
      {search ? (
        <StoreResults
          search={search}
          offersByRetailerId={offersByRetailerId}
          selectedStoreId={selectedStore?.id ?? null}
          onSelect={setSelectedStore}
        />
      ) : (
        <ScrollContent>
          <OfferFilterNotice />
          <SearchNotice />
          {isSearching ? (
            <LoadState
              subject="stores"
              errorCode={null}
              onRetry={handleLocate}
            />
          ) : (
            <StateView
              icon="storefront"
              iconColor="link"
              title="Find stores near you"
              message="Share your location or enter a code above to see each store's offers and weekly deals."
              action={{label: 'Use my location', onPress: handleLocate}}
            />
          )}
        </ScrollContent>
      )}
      {selectedStore && (
        <StoreSheet
          store={selectedStore}
          offers={offersByRetailerId[selectedStore.retailerId] ?? []}
          onActivate={handleActivate}
          onClose={() => setSelectedStore(undefined)}
        />
      )}
    </>
  );
}
