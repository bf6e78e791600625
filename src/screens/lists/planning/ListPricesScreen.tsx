import {useState, type ReactElement} from 'react';
import LoadState from '../../../components/LoadState';
import {useCircularSync} from '../../../components/offers/useCircularSync';
import OfflineBanner from '../../../components/OfflineBanner';
import FavoriteRetailerSheet from '../../../components/retailers/FavoriteRetailerSheet';
import Screen from '../../../components/Screen';
import StateView from '../../../components/StateView';
import {useAppStore} from '../../../context/RuntimeContext';
import type {StackScreenProps} from '../../../navigation/types';
import MissingList from '../MissingList';
import {useList} from '../useList';
import type {RetailerGetter} from './comparisonTexts';
import ComparisonView from './ComparisonView';
import {useListPlan} from './useListPlan';
import {usePlanActions} from './usePlanActions';

export default function ListPricesScreen({
  navigation,
  route,
}: StackScreenProps<'ListPrices'>): ReactElement {
  const {listId} = route.params;
  const list = useList(listId);
  const sync = useCircularSync();
  const retailersById = useAppStore('offers', state => state.retailersById);
  // A comparison outlives a removed retailer until the next one is ready.
  const getRetailer: RetailerGetter = id =>
    retailersById[id] ?? {name: 'Store'};
  const actions = usePlanActions(listId, getRetailer);
  const items = list?.items.filter(item => !item.checked) ?? [];
  const comparison = useListPlan(listId, items)?.comparison;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const handlePickerOpen = (): void => setIsPickerOpen(true);

  function renderContent(): ReactElement {
    if (!list) {
      return <MissingList listId={listId} />;
    }
    if (items.length === 0) {
      return (
        <StateView
          icon="done-all"
          title="Nothing left to buy"
          message="Add items to see where they cost least."
          action={{label: 'Back to the list', onPress: navigation.goBack}}
        />
      );
    }
    if (!comparison) {
      return (
        <LoadState subject="prices" errorCode={null} onRetry={sync.refresh} />
      );
    }
    return comparison.totals.length === 0 ? (
      <StateView
        icon="storefront"
        title="Where do you shop?"
        message="Choose two or more stores to see which is cheapest for this list."
        action={{label: 'Choose my stores', onPress: handlePickerOpen}}
      />
    ) : (
      <ComparisonView
        comparison={comparison}
        actions={actions}
        sync={sync}
        getRetailer={getRetailer}
        onEditRetailers={handlePickerOpen}
      />
    );
  }

  return (
    <Screen>
      <OfflineBanner
        message="Showing saved prices."
        errorCode={sync.errorCode}
      />
      {renderContent()}
      {isPickerOpen && (
        <FavoriteRetailerSheet onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}
