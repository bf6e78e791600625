import {useDeferredValue, useState, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import {layoutStyles} from '../../../components/layoutStyles';
import LoadState from '../../../components/LoadState';
import {useCircularSync} from '../../../components/offers/useCircularSync';
import OfflineBanner from '../../../components/OfflineBanner';
import RetailerScopeBar from '../../../components/retailers/RetailerScopeBar';
import {useRetailerScope} from '../../../components/retailers/useRetailers';
import SearchField from '../../../components/SearchField';
import StateView from '../../../components/StateView';
import {useAppStore} from '../../../context/RuntimeContext';
import SectionToolbar from '../SectionToolbar';
import CircularCard from './CircularCard';
import DealResults from './DealResults';

export default function CircularsSection(): ReactElement {
  const retailers = useAppStore('offers', state => state.retailers);
  const {hasFeed, circularsByRetailerId} = useAppStore(
    'circulars',
    state => state,
  );
  const scope = useRetailerScope();
  const sync = useCircularSync();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const hasDeals = Object.keys(circularsByRetailerId).length > 0;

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
          data={retailers.filter(
            ({id}) => id in circularsByRetailerId && (!scope || scope.has(id)),
          )}
          renderItem={({item}) => (
            <CircularCard
              retailer={item}
              circular={circularsByRetailerId[item.id]!}
            />
          )}
          contentContainerStyle={layoutStyles.cardList}
          keyboardShouldPersistTaps="handled"
          refreshing={sync.isRefreshing}
          onRefresh={sync.refresh}
          ListHeaderComponent={hasDeals ? <RetailerScopeBar /> : null}
          ListEmptyComponent={
            hasFeed && (!hasDeals || scope) ? (
              <StateView
                icon="newspaper"
                title={
                  hasDeals
                    ? 'No circulars at your stores'
                    : 'No circulars this week'
                }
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
