import {formatCents, formatCount} from '@cartpenny/domain';
import {Divider} from '@rneui/themed';
import {Fragment, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import BottomSheet from '../../../components/BottomSheet';
import DetailRow from '../../../components/DetailRow';
import LoadState from '../../../components/LoadState';
import {useMonthDetails} from '../../../queries/spending';
import ReceiptRow from '../receipts/ReceiptRow';
import {formatMonth} from './months';

export default function MonthReceiptsSheet({
  month,
  onClose,
}: {
  month: string;
  onClose(): void;
}): ReactElement {
  const {data, sync} = useMonthDetails(month);
  return (
    <BottomSheet title={formatMonth(month)} onClose={onClose}>
      {data ? (
        <>
          <ScrollView>
            {data.receipts.map((receipt, index) => (
              <Fragment key={receipt.id}>
                {index > 0 && <Divider />}
                <ReceiptRow receipt={receipt} />
              </Fragment>
            ))}
          </ScrollView>
          <Divider />
          <View style={styles.footer}>
            <DetailRow
              label={formatCount(data.receipts.length, 'receipt')}
              value={formatCents(data.totalCents)}
            />
          </View>
        </>
      ) : (
        <ScrollView>
          <LoadState
            subject="these receipts"
            errorCode={sync.errorCode}
            onRetry={sync.refresh}
          />
        </ScrollView>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({footer: {padding: 15}});
