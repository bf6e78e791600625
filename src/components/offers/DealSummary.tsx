import {
  formatShortDate,
  formatUnitPrice,
  parseDealPrice,
  type CircularDeal,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppStore} from '../../context/RuntimeContext';
import AppText from '../AppText';
import {layoutStyles} from '../layoutStyles';
import FoodPicture from '../pictures/FoodPicture';
import DealNetPrice from '../prices/DealNetPrice';
import RetailerLogo from '../retailers/RetailerLogo';
import Row from '../Row';
import StatusLabel from '../StatusLabel';
import {useDealLookup} from './useDealLookup';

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
  const retailer = useAppStore(
    'offers',
    state => state.retailersById[deal.retailerId],
  );
  const region = useAppStore('session', state => state.region);
  const dealLookup = useDealLookup();
  const isPricedByWeight = Boolean(parseDealPrice(deal.priceText)?.unitWeight);
  const unitPrice = isPricedByWeight ? null : dealLookup.getUnitPrice(deal);
  const endText = `Ends ${formatShortDate(deal.weekEnd)}`;
  return (
    <View style={layoutStyles.fill}>
      <Row accessible gap={12}>
        <View>
          <FoodPicture text={deal.title} imageKey={deal.imageKey} size={64} />
          {isRetailerShown && retailer && (
            <View style={styles.logo}>
              <RetailerLogo retailer={retailer} size={24} />
            </View>
          )}
        </View>
        <View style={styles.summary}>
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
            {[isRetailerShown && retailer?.name, endText, note]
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
      </Row>
      <DealNetPrice deal={deal} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flex: 1, gap: 2},
  logo: {position: 'absolute', right: -5, bottom: -5},
  priceRow: {rowGap: 0},
});
