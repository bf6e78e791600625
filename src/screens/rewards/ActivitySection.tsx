import {
  formatCents,
  formatShortDate,
  PAYOUT_METHOD_LABELS,
  type RewardEntry,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import MenuRow from '../../components/MenuRow';
import RowGroup from '../../components/RowGroup';
import {useAppStore} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import type {RewardOverview} from '../../services/rewards/RewardService';
import {getPayoutAppearance} from './payouts/payoutAppearance';

function ActivityRow({entry}: {entry: RewardEntry}): ReactElement {
  const navigation = useNavigation();
  const {payout, receiptId, state} = entry;
  const date = formatShortDate(entry.createdAt);
  const amount = formatCents(entry.amountCents);

  if (payout) {
    const isReversed = state === 'reversed';
    return (
      <MenuRow
        icon="payments"
        title={`To ${PAYOUT_METHOD_LABELS[payout.method]}`}
        subtitle={`${date} · ${getPayoutAppearance(payout).title}`}
        trailingElement={
          <AppText
            variant="title"
            color={isReversed ? 'secondaryText' : 'error'}
            style={isReversed && styles.reversedAmount}>
            {amount}
          </AppText>
        }
        onPress={() =>
          navigation.navigate('PayoutDetail', {payoutId: payout.id})
        }
      />
    );
  }
  return (
    <MenuRow
      icon={state === 'pending' ? 'schedule' : 'local-offer'}
      title={entry.offerTitle ?? 'Cash back'}
      subtitle={`${date} · ${state === 'pending' ? 'Pending' : 'Cash back'}`}
      trailingElement={
        <AppText variant="title" color="success">
          +{amount}
        </AppText>
      }
      onPress={
        receiptId
          ? () => navigation.navigate('ReceiptStatus', {receiptId})
          : undefined
      }
    />
  );
}

export default function ActivitySection({
  overview,
}: {
  overview: RewardOverview;
}): ReactElement {
  const [handleShowMore, isLoadingMore] = useExclusiveAction(
    useAppStore('rewards', state => state.loadMoreEntries),
  );
  return (
    <RowGroup title="Activity">
      {overview.entries.map(entry => (
        <ActivityRow key={entry.id} entry={entry} />
      ))}
      {overview.hasMoreEntries && (
        <AppButton
          type="clear"
          title="Show more activity"
          isLoading={isLoadingMore}
          onPress={handleShowMore}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  reversedAmount: {textDecorationLine: 'line-through'},
});
