import {
  formatCents,
  formatCount,
  type MonthlySpending,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../../components/AppText';
import InitialAvatar from '../../../components/InitialAvatar';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';

export default function RetailerBreakdown({
  spending,
}: {
  spending: MonthlySpending;
}): ReactElement {
  return (
    <>
      {spending.retailers.map(retailer => {
        const name = retailer.retailerName ?? 'Other stores';
        const percentage = Math.round(
          (100 * retailer.totalCents) / Math.max(spending.totalCents, 1),
        );
        return (
          <Row key={retailer.retailerId} accessible gap={12}>
            <InitialAvatar name={name} />
            <View style={layoutStyles.fill}>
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
