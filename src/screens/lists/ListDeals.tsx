import type {ShoppingList} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import DealSummary from '../../components/offers/DealSummary';
import PagedRowGroup from '../../components/offers/PagedRowGroup';
import {useCircularSync} from '../../components/offers/useCircularSync';
import Row from '../../components/Row';
import {useListDeals} from './useListDeals';

/** A card of this week's circular deals that satisfy list items; nothing if there are none. */
export default function ListDeals({list}: {list: ShoppingList}): ReactElement {
  useCircularSync();
  return (
    <PagedRowGroup
      title="On sale this week"
      items={useListDeals(list) ?? []}
      pageSize={12}
      renderItem={({deal, itemText}) => (
        <Row key={deal.id} style={styles.row}>
          <DealSummary deal={deal} isRetailerShown note={`For ${itemText}`} />
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 15, paddingVertical: 10},
});
