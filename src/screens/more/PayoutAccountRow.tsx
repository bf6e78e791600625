import {
  formatPayoutDestination,
  PAYOUT_METHOD_LABELS,
  US_ONLY_MESSAGE,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import MenuRow from '../../components/MenuRow';
import {useAppStore} from '../../context/RuntimeContext';
import {useSyncTasks} from '../../hooks/useSyncTasks';
import {REWARD_TASK_NAMES} from '../../stores/rewardStore';

export default function PayoutAccountRow({
  isUS,
}: {
  isUS: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const account = useAppStore(
    'rewards',
    state => state.overview?.payoutAccount,
  );
  useSyncTasks(REWARD_TASK_NAMES);
  const unlinkedSubtitle = isUS ? 'PayPal or Venmo' : US_ONLY_MESSAGE;
  return (
    <MenuRow
      icon="account-balance-wallet"
      title="Payout account"
      subtitle={
        account
          ? `${PAYOUT_METHOD_LABELS[account.method]} · ${formatPayoutDestination(account.destination)}`
          : unlinkedSubtitle
      }
      // A user who has left the US can still remove a linked account.
      onPress={
        isUS || account ? () => navigation.navigate('PayoutAccount') : undefined
      }
    />
  );
}
