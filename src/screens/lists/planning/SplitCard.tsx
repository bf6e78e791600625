import {
  formatCents,
  formatCount,
  sumNetCents,
  type ListSplit,
  type RetailerComparison,
} from '@cartpenny/domain';
import {groupBy} from 'es-toolkit/array/groupBy';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import PriceRow from '../../../components/prices/PriceRow';
import RetailerLogo from '../../../components/retailers/RetailerLogo';
import RowGroup from '../../../components/RowGroup';
import type {RetailerGetter} from './comparisonTexts';

interface SplitCardProps {
  split: ListSplit;
  items: RetailerComparison['items'];
  inactiveOfferCount: number;
  getRetailer: RetailerGetter;
  onApply(): void;
}

export default function SplitCard({
  split: {purchases, savedCents},
  items,
  inactiveOfferCount,
  getRetailer,
  onApply,
}: SplitCardProps): ReactElement {
  const textsByItemId = new Map(items.map(({item}) => [item.id, item.text]));
  const purchasesByRetailerId = groupBy(
    purchases,
    ({quote}) => quote.retailerId,
  );
  return (
    <RowGroup title={`Save ${formatCents(savedCents)} more at two stores`}>
      {Object.entries(purchasesByRetailerId).map(
        ([retailerId, retailerPurchases]) => (
          <PriceRow
            key={retailerId}
            picture={<RetailerLogo retailer={getRetailer(retailerId)} />}
            title={getRetailer(retailerId).name}
            priceText={formatCents(sumNetCents(retailerPurchases))}>
            <AppText color="secondaryText">
              {retailerPurchases
                .map(({itemId}) => textsByItemId.get(itemId))
                .join(' · ')}
            </AppText>
          </PriceRow>
        ),
      )}
      <View style={styles.footer}>
        <AppButton
          type="outline"
          icon="call-split"
          title="Split my list"
          onPress={onApply}
        />
        <AppText variant="caption" color="secondaryText" isCentered>
          Sets each item&apos;s store
          {inactiveOfferCount > 0 &&
            ` and activates ${formatCount(inactiveOfferCount, 'offer')}`}
          .
        </AppText>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({footer: {padding: 10, gap: 6}});
