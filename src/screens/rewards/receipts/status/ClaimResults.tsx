import {formatCents, type Receipt, type ReceiptClaim} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import StatusLabel from '../../../../components/StatusLabel';
import type {StatusAppearance} from '../../../../components/tones';

const APPEARANCE_BY_RESULT: Record<
  ReceiptClaim['result'] | 'reversed',
  StatusAppearance
> = {
  pending: {title: 'Waiting for review', tone: 'neutral'},
  credited: {title: 'Credited', tone: 'success'},
  rejected: {title: 'Not credited', tone: 'error', icon: 'cancel'},
  reversed: {title: 'Reversed', tone: 'error', icon: 'cancel'},
};

function ClaimResult({
  claim,
  receipt,
}: {
  claim: ReceiptClaim;
  receipt: Receipt;
}): ReactElement {
  const result = claim.reversalReason ? 'reversed' : claim.result;
  const reason = claim.reversalReason ?? claim.rejectReason;
  const appearance = APPEARANCE_BY_RESULT[result];
  return (
    <View style={styles.claim}>
      <AppText variant="large">{claim.offerTitle}</AppText>
      <Row isWrapping style={styles.result}>
        <StatusLabel {...appearance} />
        <AppText
          variant="title"
          color={result === 'credited' ? 'success' : 'secondaryText'}
          style={[
            styles.amount,
            appearance.tone === 'error' && styles.rejectedAmount,
          ]}>
          {result === 'credited' ? '+' : ''}
          {formatCents(claim.amountCents)}
        </AppText>
      </Row>
      {reason !== null && reason !== receipt.rejectReason && (
        <AppText color="secondaryText">{reason}</AppText>
      )}
    </View>
  );
}

export default function ClaimResults({
  receipt,
}: {
  receipt: Receipt;
}): ReactElement {
  return (
    <RowGroup title="Offers">
      {receipt.claims.map(claim => (
        <ClaimResult key={claim.offerId} claim={claim} receipt={receipt} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  claim: {gap: 2, paddingHorizontal: 15, paddingVertical: 12},
  result: {rowGap: 0},
  amount: {marginLeft: 'auto'},
  rejectedAmount: {textDecorationLine: 'line-through'},
});
