import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Row from '../Row';
import RowGroup from '../RowGroup';
import DealSummary from './DealSummary';
import {useCircularSync} from './useCircularSync';
import {useMatchingDeals} from './useMatchingDeals';

const PAGE_SIZE = 12;

/** A card of this week's circular deals that satisfy list items; nothing if there are none. */
export default function MatchingDeals({
  itemTexts,
}: {
  itemTexts: string[];
}): ReactElement | null {
  useCircularSync();
  const matches = useMatchingDeals(itemTexts);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (matches.length === 0) {
    return null;
  }
  return (
    <RowGroup title="On sale this week">
      {matches.slice(0, visibleCount).map(({deal, itemText}) => (
        <Row key={deal.id} style={styles.row}>
          <DealSummary deal={deal} isRetailerShown />
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={3}
            style={styles.itemText}>
            For {itemText}
          </AppText>
        </Row>
      ))}
      {matches.length > visibleCount && (
        <AppButton
          type="clear"
          title="Show more deals"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 15, paddingVertical: 10},
  itemText: {maxWidth: '30%', textAlign: 'right'},
});
