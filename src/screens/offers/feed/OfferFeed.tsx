import {
  EMPTY_OFFER_FILTER,
  type Offer,
  type OfferFilter,
} from '@cartpenny/domain';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {layoutStyles} from '../../../components/layoutStyles';
import LoadState from '../../../components/LoadState';
import OfferCard from '../../../components/offers/OfferCard';
import RefusedActivations from '../../../components/offers/RefusedActivations';
import OfflineBanner from '../../../components/OfflineBanner';
import RetailerScopeBar from '../../../components/retailers/RetailerScopeBar';
import {
  useRegionRetailers,
  useRetailerScope,
} from '../../../components/retailers/useRetailers';
import Row from '../../../components/Row';
import SearchField from '../../../components/SearchField';
import StateView from '../../../components/StateView';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import {useOfferActivation} from '../../../hooks/useOfferActivation';
import type {OfferView} from '../../../stores/offerViewStore';
import OfferHighlights from '../highlights/OfferHighlights';
import SectionToolbar from '../SectionToolbar';
import {useOfferSync} from '../useOfferSync';
import CheckoutShortcut from './CheckoutShortcut';
import FeedHeader from './FeedHeader';
import FilterChips from './FilterChips';
import {useVisibleOffers} from './useVisibleOffers';

export default function OfferFeed(): ReactElement {
  const hasFeed = useAppStore('offers', state => state.hasFeed);
  const hasActivations = useAppStore(
    'offers',
    state => Object.keys(state.activationsByOfferId).length > 0,
  );
  // An ended offer that can still be claimed is under Activated only.
  const hasOffers = useAppStore(
    'offers',
    state => state.offers.length > 0 || (hasFeed && hasActivations),
  );
  const sync = useOfferSync();
  const handleActivate = useOfferActivation();
  const listRef = useRef<FlatList<Offer>>(null);
  const {sort, updateView, ...view} = useAppStore('offerView', state => state);
  const saveView = useAction(updateView);
  const scope = useRetailerScope();
  const [query, setQuery] = useState('');
  // The saved retailer can have left the region or the shopper's stores.
  const retailer = useRegionRetailers().find(
    ({id}) => id === view.retailerId && (!scope || scope.has(id)),
  );
  const filter: OfferFilter = {
    ...view,
    query,
    retailerId: retailer?.id ?? null,
  };
  const searchText = query.trim();
  const isFiltered = Boolean(
    searchText || filter.category || retailer || filter.isActivatedOnly,
  );
  const {visibleOffers, isUpdating} = useVisibleOffers(
    {...filter, query: searchText},
    sort,
  );

  function handleFilterChange({
    query: nextQuery = query,
    ...changes
  }: Partial<OfferFilter & OfferView>): void {
    setQuery(nextQuery);
    if (Object.keys(changes).length > 0) {
      void saveView(changes);
    }
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  const renderOffer = useCallback(
    ({item}: {item: Offer}) => (
      <OfferCard offer={item} onActivate={handleActivate} />
    ),
    [handleActivate],
  );

  function renderEmptyState(): ReactElement | null {
    if (!hasFeed) {
      return (
        <LoadState
          subject="offers"
          errorCode={sync.errorCode}
          onRetry={sync.refresh}
        />
      );
    }
    if (!hasOffers) {
      return (
        <StateView
          icon="local-offer"
          title="No offers right now"
          message="New offers arrive every week."
          action={{label: 'Check again', onPress: sync.refresh}}
        />
      );
    }
    if (!visibleOffers) {
      return null;
    }
    const action = {
      label: 'Show all offers',
      onPress: () =>
        handleFilterChange({
          ...EMPTY_OFFER_FILTER,
          ...(scope && {isFavoritesOnly: false}),
        }),
    };
    return filter.isActivatedOnly && !hasActivations ? (
      <StateView
        icon="check-circle-outline"
        title="Nothing activated yet"
        message="Activate offers before you shop, and find them here in the store."
        action={action}
      />
    ) : (
      <StateView
        icon="search-off"
        title="No matching offers"
        message="Try another word or fewer filters."
        action={action}
      />
    );
  }

  return (
    <>
      {hasOffers && (
        <SectionToolbar
          chips={<FilterChips filter={filter} onChange={handleFilterChange} />}>
          <Row gap={4}>
            <View style={layoutStyles.fill}>
              <SearchField
                label="Search offers"
                value={filter.query}
                onChange={text => handleFilterChange({query: text})}
              />
            </View>
            <CheckoutShortcut />
          </Row>
        </SectionToolbar>
      )}
      {hasFeed && (
        <OfflineBanner
          message="Showing saved offers."
          errorCode={sync.errorCode}
        />
      )}
      <FlatList
        ref={listRef}
        aria-busy={isUpdating}
        data={visibleOffers}
        renderItem={renderOffer}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={layoutStyles.cardList}
        keyboardShouldPersistTaps="handled"
        refreshing={sync.isRefreshing}
        onRefresh={sync.refresh}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <RefusedActivations />
            {hasOffers && !filter.isActivatedOnly && <RetailerScopeBar />}
            {!isFiltered && <OfferHighlights onActivate={handleActivate} />}
            {hasOffers && visibleOffers && (
              <FeedHeader
                offerCount={visibleOffers.length}
                retailerId={filter.retailerId}
                sort={sort}
                onRetailerChange={retailerId =>
                  handleFilterChange({retailerId})
                }
                onSortChange={value => saveView({sort: value})}
              />
            )}
          </>
        }
        ListEmptyComponent={renderEmptyState()}
      />
    </>
  );
}

const styles = StyleSheet.create({header: {gap: 10}});
