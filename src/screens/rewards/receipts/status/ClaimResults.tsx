import {formatCents, type Receipt, type ReceiptClaim} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import StatusLabel from '../../../../components/StatusLabel';
import type {StatusAppearance} from '../../../../components/tones';

const APPEARANCE_BY_RESULT: Record<ReceiptClaim['result'], StatusAppearance> = {
  pending: {title: 'Waiting for review', tone: 'neutral'},
  credited: {title: 'Credited', tone: 'success'},
  rejected: {title: 'Not credited', tone: 'error', icon: 'cancel'},
};

export default function ClaimResults({
  receipt,
}: {
  receipt: Receipt;
}): ReactElement {
  return (
    <RowGroup title="Offers">
      {receipt.claims.map(
        ({offerId, offerTitle, amountCents, result, rejectReason}) => (
          <View key={offerId} style={styles.claim}>
            <AppText variant="large">{offerTitle}</AppText>
            <Row isWrapping style={styles.result}>
              <StatusLabel {...APPEARANCE_BY_RESULT[result]} />
              <AppText
                variant="title"
                color={result === 'credited' ? 'success' : 'secondaryText'}
                style={[
                  styles.amount,
                  result === 'rejected' && styles.rejectedAmount,
                ]}>
                {result === 'credited' ? '+' : ''}
                {formatCents(amountCents)}
              </AppText>
            </Row>
            {rejectReason !== null && rejectReason !== receipt.rejectReason && (
              <AppText color="secondaryText">{rejectReason}</AppText>
            )}
          </View>
        ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  claim: {gap: 2, paddingHorizontal: 15, paddingVertical: 12},
  result: {rowGap: 0},
  amount: {marginLeft: 'auto'},
  rejectedAmount: {textDecorationLine: 'line-through'},
});
