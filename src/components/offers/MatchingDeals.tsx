import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Row from '../Row';
import DealSummary from './DealSummary';
import PagedRowGroup from './PagedRowGroup';
import {useCircularSync} from './useCircularSync';
import {useMatchingDeals} from './useMatchingDeals';

/** A card of this week's circular deals that satisfy list items; nothing if there are none. */
export default function MatchingDeals({
  itemTexts,
}: {
  itemTexts: string[];
}): ReactElement {
  useCircularSync();
  return (
    <PagedRowGroup
      title="On sale this week"
      items={useMatchingDeals(itemTexts)}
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
