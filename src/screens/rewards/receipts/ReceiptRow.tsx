import {
  formatCents,
  formatDate,
  formatShortDate,
  isAwaitingDecision,
  type ReceiptSummary,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import StatusLabel from '../../../components/StatusLabel';
import Touchable from '../../../components/Touchable';
import {useToday} from '../../../hooks/useToday';
import type {UnsentReceipt} from '../../../services/receipts/unsentReceipt';
import {describeErrorCode} from '../../../utils/errorMessages';
import {APPEARANCE_BY_STATUS, type ReceiptOverview} from './receiptAppearance';
import {useUnsentOverview} from './useUnsentOverview';

interface OverviewRowProps extends ReceiptOverview {
  matchedLine?: string | null;
  note?: string | null;
  trailingElement?: ReactNode;
  onPress(): void;
}

function OverviewRow({
  retailerName,
  purchaseDate,
  totalCents,
  appearance,
  isReturn,
  matchedLine,
  note,
  trailingElement,
  onPress,
}: OverviewRowProps): ReactElement {
  const currentYear = useToday().slice(0, 4);
  const details = [
    purchaseDate &&
      (purchaseDate.startsWith(currentYear) ? formatShortDate : formatDate)(
        purchaseDate,
      ),
    isReturn && 'Return',
    totalCents !== null && formatCents(isReturn ? -totalCents : totalCents),
  ].filter(Boolean);
  return (
    <Touchable style={styles.row} onPress={() => onPress()}>
      <Row isWrapping style={styles.content}>
        <View style={styles.text}>
          <AppText variant="title">{retailerName ?? 'Receipt'}</AppText>
          {details.length > 0 && (
            <AppText color="secondaryText">{details.join(' · ')}</AppText>
          )}
          {Boolean(matchedLine) && (
            <AppText numberOfLines={2}>{matchedLine}</AppText>
          )}
          <StatusLabel {...appearance} />
          {Boolean(note) && <AppText color="warning">{note}</AppText>}
        </View>
        {trailingElement}
      </Row>
      <AppIcon name="chevron-right" />
    </Touchable>
  );
}

export function UnsentReceiptRow({
  receipt,
  isErrorShown = receipt.isRefused,
}: {
  receipt: UnsentReceipt;
  /** True also explains a failure that will be retried. */
  isErrorShown?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const {deadlineWarning, ...overview} = useUnsentOverview(receipt);
  return (
    <OverviewRow
      {...overview}
      note={
        isErrorShown && receipt.errorCode
          ? describeErrorCode(receipt.errorCode)
          : deadlineWarning
      }
      onPress={() =>
        navigation.navigate(
          receipt.submission ? 'ReceiptStatus' : 'ReceiptCapture',
          {receiptId: receipt.id},
        )
      }
    />
  );
}

export default function ReceiptRow({
  receipt,
}: {
  receipt: ReceiptSummary & Pick<OverviewRowProps, 'matchedLine'>;
}): ReactElement {
  const navigation = useNavigation();
  const isExpected = isAwaitingDecision(receipt.status);
  return (
    <OverviewRow
      {...receipt}
      appearance={APPEARANCE_BY_STATUS[receipt.status]}
      trailingElement={
        receipt.cashBackCents > 0 && (
          <View style={styles.amount}>
            <AppText variant="title" color={isExpected ? 'text' : 'success'}>
              {isExpected ? '' : '+'}
              {formatCents(receipt.cashBackCents)}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {isExpected ? 'expected' : 'cash back'}
            </AppText>
          </View>
        )
      }
      onPress={() =>
        navigation.navigate('ReceiptStatus', {receiptId: receipt.id})
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 15,
    paddingRight: 8,
    paddingVertical: 10,
  },
  content: {flex: 1, justifyContent: 'flex-end', rowGap: 0},
  text: {flexGrow: 1, flexBasis: '62%', gap: 2},
  amount: {alignItems: 'flex-end'},
});
