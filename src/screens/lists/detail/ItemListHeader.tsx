import type {ListItem, ListPlan, ShoppingList} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ListTotals from '../planning/ListTotals';
import {useComparedRetailerIds} from '../planning/useListPlan';
import type {ListOffers} from '../listMatches';
import {useTripRetailer} from '../useRetailerFilter';
import ListProgress from './ListProgress';
import SavingsBanner from './SavingsBanner';

interface ItemListHeaderProps {
  list: ShoppingList;
  /** Those of the list's items that are still to buy or in the cart. */
  tripItems: ListItem[];
  offers: ListOffers | undefined;
  plan: ListPlan | undefined;
}

/** The cards that scroll above the items. */
export default function ItemListHeader({
  list,
  tripItems,
  offers,
  plan,
}: ItemListHeaderProps): ReactElement {
  const hasRetailers = useComparedRetailerIds().length > 0;
  const hasTripRetailer = useTripRetailer(list.id) !== undefined;
  // This does not depend on `plan`, whose arrival would otherwise move the items under a finger.
  const canHavePrices = tripItems.some(
    item =>
      hasRetailers ||
      hasTripRetailer ||
      item.retailerId !== null ||
      item.priceCents !== null,
  );
  return (
    <View style={styles.header}>
      <ListProgress list={list}>
        {canHavePrices && <ListTotals items={tripItems} plan={plan} />}
      </ListProgress>
      <SavingsBanner
        list={list}
        offers={offers}
        comparison={
          tripItems.some(item => item.checked) ? undefined : plan?.comparison
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({header: {gap: 10, paddingBottom: 10}});
