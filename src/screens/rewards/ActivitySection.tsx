import {
  formatCents,
  formatShortDate,
  PAYOUT_METHOD_LABELS,
  type RewardEntry,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../components/AppButton';
import AppIcon, {type IconName} from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Touchable from '../../components/Touchable';
import {useAppStore} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import type {RewardOverview} from '../../services/rewards/RewardService';
import {getPayoutAppearance} from './payouts/payoutAppearance';

const AMOUNT_COLOR_BY_STATE = {
  pending: 'success',
  available: 'success',
  paid: 'error',
  reversed: 'secondaryText',
} as const;

function getEntryAppearance({
  payout,
  offerTitle,
  state,
  goodwillReason,
  reversedAt,
}: RewardEntry): {
  icon: IconName;
  title: string;
  status: string;
} {
  if (payout) {
    return {
      icon: 'payments',
      title: `To ${PAYOUT_METHOD_LABELS[payout.method]}`,
      status: getPayoutAppearance(payout).title,
    };
  }
  const title = goodwillReason
    ? 'Credit from Cartpenny'
    : (offerTitle ?? 'Cash back');
  if (reversedAt) {
    return {
      icon: 'undo',
      title,
      status: `Reversed ${formatShortDate(reversedAt)}`,
    };
  }
  if (state === 'pending') {
    return {icon: 'schedule', title, status: 'Pending'};
  }
  return goodwillReason
    ? {icon: 'savings', title, status: 'Credit'}
    : {icon: 'local-offer', title, status: 'Cash back'};
}

function ActivityRow({entry}: {entry: RewardEntry}): ReactElement {
  const navigation = useNavigation();
  const {payout, receiptId, state} = entry;
  const {icon, title, status} = getEntryAppearance(entry);
  const reason = entry.reversalReason ?? entry.goodwillReason;
  const handlePress = (): void => {
    if (payout) {
      navigation.navigate('PayoutDetail', {payoutId: payout.id});
    } else if (receiptId) {
      navigation.navigate('ReceiptStatus', {receiptId});
    }
  };
  const content = (
    <Row isWrapping gap={12} style={styles.row}>
      <AppIcon name={icon} color="link" />
      <View style={styles.text}>
        <AppText variant="large">{title}</AppText>
        <AppText color="secondaryText">
          {formatShortDate(entry.createdAt)} · {status}
        </AppText>
        {reason !== null && <AppText>{reason}</AppText>}
      </View>
      <AppText
        variant="title"
        color={AMOUNT_COLOR_BY_STATE[state]}
        style={state === 'reversed' && styles.reversedAmount}>
        {payout ? '' : '+'}
        {formatCents(entry.amountCents)}
      </AppText>
    </Row>
  );
  return payout || receiptId ? (
    <Touchable onPress={handlePress}>{content}</Touchable>
  ) : (
    content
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
  row: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: 15,
    paddingVertical: 10,
  },
  text: {flexGrow: 1, flexBasis: '56%'},
  reversedAmount: {textDecorationLine: 'line-through'},
});
