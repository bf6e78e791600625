import {
  formatCents,
  formatDateTime,
  MIN_PAYOUT_CENTS,
  type Balance,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import SummaryFigures from '../../components/SummaryFigures';
import {useSignedInAction} from '../../hooks/useSignedInAction';
import {describeErrorCode} from '../../utils/errorMessages';

interface BalanceCardProps {
  balance: Balance;
  /** False outside the United States and during a suspension. */
  canCashOut: boolean;
}

export default function BalanceCard({
  balance: {availableCents, pendingCents, earnedCents, nextClearing},
  canCashOut,
}: BalanceCardProps): ReactElement {
  const navigation = useNavigation();
  const handleCashOut = useSignedInAction('cash out', () =>
    navigation.navigate('CashOut'),
  );
  const missingCents = MIN_PAYOUT_CENTS - availableCents;
  const debtCents = Math.max(0, -availableCents);

  return (
    <Card>
      <SummaryFigures
        figures={[
          debtCents > 0
            ? {label: 'You owe', value: formatCents(debtCents), color: 'error'}
            : {
                label: 'Available',
                value: formatCents(availableCents),
                color: 'success',
              },
          {label: 'Pending', value: formatCents(pendingCents)},
          {label: 'Lifetime', value: formatCents(earnedCents)},
        ]}
      />
      {debtCents > 0 && (
        <Notice
          tone="warning"
          message={`You cashed out ${formatCents(debtCents)} more than you've now earned. We'll take it from your next cash back, so there's nothing to pay.`}
        />
      )}
      {canCashOut && debtCents === 0 && (
        <View style={styles.progress}>
          <ProgressBar
            label="Progress to the cash-out minimum"
            fraction={availableCents / MIN_PAYOUT_CENTS}
          />
          <Row isWrapping style={styles.captions}>
            <AppText color="secondaryText">
              {missingCents > 0
                ? `${formatCents(missingCents)} to go`
                : 'Ready to cash out'}
            </AppText>
            {missingCents > 0 && (
              <AppText color="secondaryText">
                {describeErrorCode('below_minimum')}
              </AppText>
            )}
          </Row>
        </View>
      )}
      {nextClearing && (
        <Notice
          tone="info"
          icon="schedule"
          message={`${formatCents(nextClearing.amountCents)} ${debtCents > 0 ? 'counts toward that' : 'becomes available'}\n${formatDateTime(nextClearing.availableAt)}`}
        />
      )}
      <AppButton
        title="Cash out"
        icon="payments"
        isDisabled={missingCents > 0 || !canCashOut}
        onPress={handleCashOut}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 4},
  captions: {justifyContent: 'space-between', rowGap: 0},
});
