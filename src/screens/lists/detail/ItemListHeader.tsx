import type {ShoppingList} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ListOffers} from '../useListOffers';
import CouponBanner from './CouponBanner';
import ListProgress from './ListProgress';

interface ItemListHeaderProps {
  list: ShoppingList;
  offers: ListOffers;
}

/** The cards that scroll above the items. */
export default function ItemListHeader({
  list,
  offers,
}: ItemListHeaderProps): ReactElement | null {
  if (list.items.length === 0) {
    return null;
  }
  return (
    <View style={styles.header}>
      <ListProgress list={list} />
      <CouponBanner list={list} offers={offers} />
    </View>
  );
}

const styles = StyleSheet.create({header: {gap: 10, paddingBottom: 10}});
