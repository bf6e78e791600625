import {
  formatCents,
  formatCount,
  type MonthlySpending,
} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit/math/sumBy';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import RetailerLogo from '../../../components/retailers/RetailerLogo';
import Row from '../../../components/Row';
import {useAppStore} from '../../../context/RuntimeContext';

export default function RetailerBreakdown({
  spending,
}: {
  spending: MonthlySpending;
}): ReactElement {
  const retailers = useAppStore('offers', state => state.retailers);
  // A store whose returns exceed its purchases has no share.
  const positiveCents = sumBy(spending.retailers, ({totalCents}) =>
    Math.max(0, totalCents),
  );
  return (
    <>
      {spending.retailers.map(retailer => {
        const name = retailer.retailerName ?? 'Other stores';
        const percentage = Math.round(
          (100 * Math.max(0, retailer.totalCents)) / Math.max(positiveCents, 1),
        );
        return (
          <Row
            key={retailer.retailerId}
            accessible
            isWrapping
            gap={12}
            style={styles.row}>
            <RetailerLogo
              retailer={
                retailers.find(({id}) => id === retailer.retailerId) ?? {name}
              }
            />
            <View style={styles.name}>
              <AppText variant="large">{name}</AppText>
              <AppText variant="caption" color="secondaryText">
                {formatCount(retailer.receiptCount, 'receipt')} · {percentage}%
              </AppText>
            </View>
            <AppText variant="title">
              {formatCents(retailer.totalCents)}
            </AppText>
          </Row>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'flex-end', rowGap: 0},
  name: {flexGrow: 1, flexBasis: '54%'},
});
