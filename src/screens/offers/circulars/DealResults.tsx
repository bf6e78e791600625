import {formatCount, getErrorCode, type CircularDeal} from '@cartpenny/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import AddDealSheet from '../../../components/lists/AddDealSheet';
import LoadState from '../../../components/LoadState';
import Notice from '../../../components/Notice';
import {useDealLookup} from '../../../components/offers/useDealLookup';
import RetailerScopeBar from '../../../components/retailers/RetailerScopeBar';
import {useRetailerScope} from '../../../components/retailers/useRetailers';
import StateView from '../../../components/StateView';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import {useDealSearchQuery} from '../../../queries/circulars';
import DealCard from './DealCard';

function describeResults(shownCount: number, totalCount: number): string {
  const count = formatCount(totalCount, 'deal');
  return `${shownCount < totalCount ? `First ${shownCount} of ${count}` : count}, by unit price where known`;
}

/** Shows the matches among the saved deals at once. If other circulars are in scope, the server's matches replace them. */
export default function DealResults({
  query,
  onClear,
}: {
  query: string;
  onClear(): void;
}): ReactElement {
  const scope = useRetailerScope();
  const dealLookup = useDealLookup();
  const retailers = useAppStore('offers', state => state.retailers);
  const updateView = useAction(
    useAppStore('offerView', state => state.updateView),
  );
  const needsServer = useAppStore(
    'circulars',
    state =>
      !scope &&
      Object.keys(state.circularsByRetailerId).some(
        id => !state.dealsByRetailerId[id],
      ),
  );
  const savedDeals = useMemo(
    () => dealLookup.searchDeals(query, retailers),
    [dealLookup, query, retailers],
  );
  const search = useDealSearchQuery(query, {enabled: needsServer});
  const [dealToAdd, setDealToAdd] = useState<CircularDeal | null>(null);

  const serverResult = needsServer ? search.data : undefined;
  const deals = serverResult?.deals ?? savedDeals;
  const isIncomplete = needsServer && !serverResult;
  const errorCode =
    isIncomplete && search.error ? getErrorCode(search.error) : null;
  const handleRetry = (): unknown => search.refetch();

  function renderStatus(): ReactElement {
    return errorCode ? (
      <Notice
        tone="warning"
        message="Only saved circulars were searched."
        action={{label: 'Retry', onPress: handleRetry}}
      />
    ) : (
      <AppText color="secondaryText" aria-live="polite">
        {isIncomplete
          ? 'Searching other stores…'
          : describeResults(
              deals.length,
              serverResult?.totalCount ?? deals.length,
            )}
      </AppText>
    );
  }

  return (
    <>
      <FlatList
        data={deals}
        renderItem={({item}) => (
          <DealCard
            deal={item}
            isRetailerShown
            isLowestPrice={serverResult?.lowestPriceIds.includes(item.id)}
            onAdd={setDealToAdd}
          />
        )}
        windowSize={7}
        contentContainerStyle={layoutStyles.cardList}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <RetailerScopeBar />
            {deals.length > 0 && renderStatus()}
          </>
        }
        ListEmptyComponent={
          isIncomplete ? (
            <LoadState
              subject="prices"
              errorCode={errorCode}
              onRetry={handleRetry}
            />
          ) : (
            <StateView
              icon="search-off"
              title={
                scope ? 'Not on sale at your stores' : 'Not on sale this week'
              }
              message={
                scope
                  ? 'Another store may have it this week.'
                  : 'Try another word, or browse the circulars.'
              }
              action={
                scope
                  ? {
                      label: 'Search all stores',
                      onPress: () => updateView({isFavoritesOnly: false}),
                    }
                  : {label: 'Show all circulars', onPress: onClear}
              }
            />
          )
        }
      />
      {dealToAdd && (
        <AddDealSheet deal={dealToAdd} onClose={() => setDealToAdd(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({header: {gap: 10}});
