import {formatCount, type CircularDeal} from '@cartpenny/domain';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import AddDealSheet from '../../../components/lists/AddDealSheet';
import LoadState from '../../../components/LoadState';
import {useCircularSync} from '../../../components/offers/useCircularSync';
import OfflineBanner from '../../../components/OfflineBanner';
import SearchField from '../../../components/SearchField';
import StateView from '../../../components/StateView';
import {useAppStore} from '../../../context/RuntimeContext';
import SectionToolbar from '../SectionToolbar';
import CircularCard from './CircularCard';
import DealCard from './DealCard';

function DealResults({
  query,
  onClear,
}: {
  query: string;
  onClear(): void;
}): ReactElement {
  const dealIndex = useAppStore('circulars', state => state.dealIndex);
  const retailers = useAppStore('offers', state => state.retailers);
  const deals = useMemo(
    () => dealIndex.searchDeals(query, retailers),
    [dealIndex, query, retailers],
  );
  const [dealToAdd, setDealToAdd] = useState<CircularDeal | null>(null);
  return (
    <>
      <FlatList
        data={deals}
        renderItem={({item}) => (
          <DealCard deal={item} isRetailerShown onAdd={setDealToAdd} />
        )}
        windowSize={7}
        contentContainerStyle={layoutStyles.cardList}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          deals.length > 1 ? (
            <AppText color="secondaryText" aria-live="polite">
              {formatCount(deals.length, 'deal')}, by unit price where known
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <StateView
            icon="search-off"
            title="Not on sale this week"
            message="Try another word, or browse the circulars."
            action={{label: 'Show all circulars', onPress: onClear}}
          />
        }
      />
      {dealToAdd && (
        <AddDealSheet deal={dealToAdd} onClose={() => setDealToAdd(null)} />
      )}
    </>
  );
}

export default function CircularsSection(): ReactElement {
  const retailers = useAppStore('offers', state => state.retailers);
  const {hasFeed, dealsByRetailerId} = useAppStore('circulars', state => state);
  const sync = useCircularSync();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const hasDeals = Object.keys(dealsByRetailerId).length > 0;

  return (
    <>
      {hasDeals && (
        <SectionToolbar>
          <SearchField
            label="Compare prices"
            value={query}
            onChange={setQuery}
          />
        </SectionToolbar>
      )}
      {hasFeed && (
        <OfflineBanner
          message="Showing saved deals."
          errorCode={sync.errorCode}
        />
      )}
      {deferredQuery === '' ? (
        <FlatList
          data={retailers.filter(({id}) => id in dealsByRetailerId)}
          renderItem={({item}) => (
            <CircularCard retailer={item} deals={dealsByRetailerId[item.id]!} />
          )}
          contentContainerStyle={layoutStyles.cardList}
          keyboardShouldPersistTaps="handled"
          refreshing={sync.isRefreshing}
          onRefresh={sync.refresh}
          ListEmptyComponent={
            hasFeed && !hasDeals ? (
              <StateView
                icon="newspaper"
                title="No circulars this week"
                message="Stores post new deals every week."
                action={{label: 'Check again', onPress: sync.refresh}}
              />
            ) : (
              <LoadState
                subject="circulars"
                errorCode={sync.errorCode}
                onRetry={sync.refresh}
              />
            )
          }
        />
      ) : (
        <DealResults query={deferredQuery} onClear={() => setQuery('')} />
      )}
    </>
  );
}
