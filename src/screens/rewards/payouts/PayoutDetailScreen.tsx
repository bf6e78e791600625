import {
  formatCents,
  formatDateTime,
  formatPayoutDestination,
  PAYOUT_METHOD_LABELS,
  SECOND_MS,
} from '@cartpenny/domain';
import {useIsFocused} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import {useCallback, useEffect, type ReactElement} from 'react';
import AppButton from '../../../components/AppButton';
import DetailRow from '../../../components/DetailRow';
import LoadState from '../../../components/LoadState';
import OfflineBanner from '../../../components/OfflineBanner';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StateView from '../../../components/StateView';
import {TONES} from '../../../components/tones';
import {useDialogs} from '../../../context/DialogContext';
import {useAppStore} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';
import {useAsyncValue} from '../../../hooks/useAsyncValue';
import type {StackScreenProps} from '../../../navigation/types';
import {getPayoutAppearance} from './payoutAppearance';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

export default function PayoutDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PayoutDetail'>): ReactElement {
  const {payoutId} = route.params;
  const {requestConfirmation} = useDialogs();
  const {overview, fetchPayout, cancelPayout} = useAppStore(
    'rewards',
    state => state,
  );
  const {
    value: fetchedPayout,
    errorCode,
    reload,
  } = useAsyncValue(
    useCallback(() => fetchPayout(payoutId), [fetchPayout, payoutId]),
  );
  const payout =
    fetchedPayout ??
    overview?.entries.find(entry => entry.payout?.id === payoutId)?.payout;

  const isPolling = useIsFocused() && fetchedPayout?.status === 'requested';
  useEffect(() => {
    // Each response, successful or not, schedules the next request.
    const timer = isPolling ? setTimeout(reload, POLL_INTERVAL_MS) : undefined;
    return () => clearTimeout(timer);
  }, [errorCode, fetchedPayout, isPolling, reload]);

  const [handleCancel, isCanceling] = useExclusiveAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this cash out?',
      message: 'The money goes back to your available balance.',
      cancelLabel: 'Keep it',
      confirmLabel: 'Cancel it',
    });
    if (isConfirmed) {
      await cancelPayout(payoutId).finally(reload);
    }
  });

  if (!payout) {
    return (
      <LoadState
        subject="this cash out"
        errorCode={errorCode}
        onRetry={reload}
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
        errorCode={errorCode}
      />
      <ScrollContent>
        <Card>
          <StateView
            icon={icon}
            iconColor={TONES[tone].color}
            title={title}
            message={explanation}
          />
          {payout.isUnclaimed && !payout.isCancelRequested && (
            <AppButton
              title="Cancel cash out"
              isLoading={isCanceling}
              onPress={handleCancel}
            />
          )}
        </Card>
        <Card>
          <DetailRow label="Amount" value={formatCents(payout.amountCents)} />
          <DetailRow
            label={PAYOUT_METHOD_LABELS[payout.method]}
            value={formatPayoutDestination(payout.destination ?? '')}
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
