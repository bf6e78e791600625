import {
  formatCents,
  formatDateTime,
  formatPayoutDestination,
  PAYOUT_METHOD_LABELS,
} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import DetailRow from '../../../components/DetailRow';
import LoadState from '../../../components/LoadState';
import OfflineBanner from '../../../components/OfflineBanner';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import {TONES} from '../../../components/tones';
import {useDialogs} from '../../../context/DialogContext';
import {useAppStore} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';
import type {StackScreenProps} from '../../../navigation/types';
import {usePayout} from '../../../queries/payouts';
import {getPayoutAppearance} from './payoutAppearance';

/** The amount is already over twice the size of body text. */
const MAX_AMOUNT_SCALE = 1.2;

export default function PayoutDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PayoutDetail'>): ReactElement {
  const {payoutId} = route.params;
  const {requestConfirmation} = useDialogs();
  const cancelPayout = useAppStore('rewards', state => state.cancelPayout);
  const {payout, sync} = usePayout(payoutId);

  const [handleCancel, isCanceling] = useExclusiveAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this cash out?',
      message: 'The money goes back to your available balance.',
      cancelLabel: 'Keep it',
      confirmLabel: 'Cancel it',
    });
    if (isConfirmed) {
      await cancelPayout(payoutId);
    }
  });

  if (!payout) {
    return (
      <LoadState
        subject="this cash out"
        errorCode={sync.errorCode}
        onRetry={sync.refresh}
      />
    );
  }
  const {
    title,
    tone,
    icon = TONES[tone].icon,
    explanation,
  } = getPayoutAppearance(payout);
  return (
    <Screen>
      <OfflineBanner
        message="This status may be out of date."
        errorCode={sync.errorCode}
      />
      <ScrollContent sync={sync}>
        <Card>
          <View style={styles.summary}>
            <AppIcon name={icon} size={48} color={TONES[tone].color} />
            <AppText
              variant="figure"
              color={payout.status === 'sent' ? 'success' : 'text'}
              isCentered
              maxFontSizeMultiplier={MAX_AMOUNT_SCALE}
              style={styles.amount}>
              {formatCents(payout.amountCents)}
            </AppText>
            <AppText variant="headline" role="heading" isCentered>
              {title}
            </AppText>
            <AppText variant="large" color="secondaryText" isCentered>
              {explanation}
            </AppText>
          </View>
          {payout.isUnclaimed && !payout.isCancelRequested && (
            <AppButton
              title="Cancel cash out"
              isLoading={isCanceling}
              onPress={handleCancel}
            />
          )}
          {payout.status === 'failed' && payout.failureMessage === null && (
            <AppButton
              title="Cash out again"
              onPress={() => navigation.replace('CashOut')}
            />
          )}
        </Card>
        <Card>
          <DetailRow
            label={PAYOUT_METHOD_LABELS[payout.method]}
            value={formatPayoutDestination(
              payout.destination ?? 'Your account',
            )}
          />
          <DetailRow
            label="Requested"
            value={formatDateTime(payout.createdAt)}
          />
          {payout.externalId !== null && (
            <DetailRow label="Reference" value={payout.externalId} />
          )}
        </Card>
        <AppButton
          type="clear"
          icon="help-outline"
          title="Get help"
          onPress={() => navigation.navigate('TicketForm', {payoutId})}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: 8, paddingVertical: 20},
  amount: {fontSize: 48, lineHeight: 56},
});
