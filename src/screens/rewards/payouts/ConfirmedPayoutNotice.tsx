import {formatCents, formatDateTime} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Notice from '../../../components/Notice';
import {useAppStore} from '../../../context/RuntimeContext';

/** Reports a cash-out whose response was lost. */
export default function ConfirmedPayoutNotice(): ReactElement | null {
  const navigation = useNavigation();
  const {confirmedPayout: payout, dismissConfirmedPayout} = useAppStore(
    'rewards',
    state => state,
  );
  return (
    payout && (
      <Notice
        tone="info"
        message={`We did get your ${formatCents(payout.amountCents)} cash out from ${formatDateTime(payout.createdAt)}.`}
        action={{
          label: 'View',
          onPress() {
            dismissConfirmedPayout();
            navigation.navigate('PayoutDetail', {payoutId: payout.id});
          },
        }}
      />
    )
  );
}
