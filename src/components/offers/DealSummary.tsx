import {
  formatShortDate,
  formatUnitPrice,
  type CircularDeal,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppStore} from '../../context/RuntimeContext';
import AppText from '../AppText';
import {layoutStyles} from '../layoutStyles';
import Row from '../Row';
import StatusLabel from '../StatusLabel';
import {useDealLookup} from './useMatchingDeals';

interface DealSummaryProps {
  deal: CircularDeal;
  isRetailerShown: boolean;
  /** Says why the deal is shown here. */
  note?: string;
  /** Defaults to a comparison with the saved deals. */
  isLowestPrice?: boolean;
}

export default function DealSummary({
  deal,
  isRetailerShown,
  note,
  isLowestPrice,
}: DealSummaryProps): ReactElement {
  const retailerName = useAppStore(
    'offers',
    state => state.retailersById[deal.retailerId]?.name,
  );
  const region = useAppStore('session', state => state.region);
  const dealLookup = useDealLookup();
  const unitPrice = dealLookup.getUnitPrice(deal);
  const endText = `Ends ${formatShortDate(deal.weekEnd)}`;
  return (
    <View accessible style={styles.summary}>
      <Row isWrapping style={styles.priceRow}>
        <AppText variant="heading" color="link" style={layoutStyles.shrink}>
          {deal.priceText}
        </AppText>
        {unitPrice && (
          <AppText color="secondaryText">
            {formatUnitPrice(unitPrice, region)}
          </AppText>
        )}
      </Row>
      <AppText>{deal.title}</AppText>
      <AppText variant="caption" color="secondaryText">
        {[isRetailerShown && retailerName, endText, note]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      {(isLowestPrice ?? dealLookup.hasLowestUnitPrice(deal)) && (
        <StatusLabel
          title="Lowest unit price"
          tone="success"
          icon="trending-down"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flex: 1, gap: 2},
  priceRow: {rowGap: 0},
});
