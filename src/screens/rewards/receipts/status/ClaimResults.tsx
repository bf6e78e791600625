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
          <Row key={offerId} gap={12} style={styles.row}>
            <View style={styles.text}>
              <AppText variant="large">{offerTitle}</AppText>
              <StatusLabel {...APPEARANCE_BY_RESULT[result]} />
              {rejectReason !== null &&
                rejectReason !== receipt.rejectReason && (
                  <AppText color="secondaryText">{rejectReason}</AppText>
                )}
            </View>
            <AppText
              variant="title"
              color={result === 'credited' ? 'success' : 'secondaryText'}
              style={result === 'rejected' && styles.rejectedAmount}>
              {result === 'credited' ? '+' : ''}
              {formatCents(amountCents)}
            </AppText>
          </Row>
        ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingHorizontal: 15, paddingVertical: 12},
  text: {flex: 1, gap: 2},
  rejectedAmount: {textDecorationLine: 'line-through'},
});
