import {formatCents, formatDate} from '@cartpenny/domain';
import {Card, Divider} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import Row from '../../../../components/Row';
import StatusLabel from '../../../../components/StatusLabel';
import SummaryFigures, {
  type Figure,
} from '../../../../components/SummaryFigures';
import type {ReceiptOverview} from '../receiptAppearance';

interface OverviewCardProps extends ReceiptOverview {
  cashBackCents: number;
  isDecided: boolean;
}

export default function OverviewCard({
  retailerName,
  purchaseDate,
  totalCents,
  isReturn,
  appearance,
  cashBackCents,
  isDecided,
  children,
}: PropsWithChildren<OverviewCardProps>): ReactElement {
  const figures: Figure[] = [];
  if (totalCents !== null) {
    figures.push({
      label: isReturn ? 'Refund' : 'Total',
      value: formatCents(totalCents),
    });
  }
  if (cashBackCents > 0) {
    figures.push({
      label: isDecided ? 'Cash back' : 'Expected cash back',
      value: formatCents(cashBackCents),
      color: isDecided ? 'success' : 'text',
    });
  }
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="headline" role="heading">
          {retailerName ?? 'Your receipt'}
        </AppText>
        <Row isWrapping role="status" style={styles.details}>
          <AppText color="secondaryText">
            {purchaseDate && formatDate(purchaseDate)}
          </AppText>
          <StatusLabel {...appearance} />
        </Row>
      </View>
      {figures.length > 0 && (
        <>
          <Divider />
          <SummaryFigures figures={figures} />
        </>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 2},
  details: {justifyContent: 'space-between'},
});
