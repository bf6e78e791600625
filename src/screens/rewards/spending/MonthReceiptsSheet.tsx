import {formatCents, formatCount} from '@cartpenny/domain';
import {Divider} from '@rneui/themed';
import {Fragment, useCallback, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import BottomSheet from '../../../components/BottomSheet';
import DetailRow from '../../../components/DetailRow';
import LoadState from '../../../components/LoadState';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAsyncValue} from '../../../hooks/useAsyncValue';
import ReceiptRow from '../receipts/ReceiptRow';
import {formatMonth} from './months';

export default function MonthReceiptsSheet({
  month,
  onClose,
}: {
  month: string;
  onClose(): void;
}): ReactElement {
  const fetchReceipts = useAppStore(
    'receipts',
    state => state.fetchMonthReceipts,
  );
  const {
    value: receipts,
    errorCode,
    reload,
  } = useAsyncValue(
    useCallback(() => fetchReceipts(month), [fetchReceipts, month]),
  );
  return (
    <BottomSheet title={formatMonth(month)} onClose={onClose}>
      {receipts ? (
        <>
          <ScrollView>
            {receipts.map((receipt, index) => (
              <Fragment key={receipt.id}>
                {index > 0 && <Divider />}
                <ReceiptRow receipt={receipt} />
              </Fragment>
            ))}
          </ScrollView>
          <Divider />
          <View style={styles.footer}>
            <DetailRow
              label={formatCount(receipts.length, 'receipt')}
              value={formatCents(
                receipts.reduce((sum, row) => sum + (row.totalCents ?? 0), 0),
              )}
            />
          </View>
        </>
      ) : (
        <ScrollView>
          <LoadState
            subject="these receipts"
            errorCode={errorCode}
            onRetry={reload}
          />
        </ScrollView>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({footer: {padding: 15}});
