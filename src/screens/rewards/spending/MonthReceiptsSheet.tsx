import {formatCents, formatCount} from '@cartpenny/domain';
import {Divider} from '@rneui/themed';
import {sumBy} from 'es-toolkit/math/sumBy';
import {Fragment, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import BottomSheet from '../../../components/BottomSheet';
import DetailRow from '../../../components/DetailRow';
import QueryLoadState from '../../../components/QueryLoadState';
import {useMonthReceiptsQuery} from '../../../queries/receipts';
import ReceiptRow from '../receipts/ReceiptRow';
import {formatMonth} from './months';

export default function MonthReceiptsSheet({
  month,
  onClose,
}: {
  month: string;
  onClose(): void;
}): ReactElement {
  const query = useMonthReceiptsQuery(month);
  const receipts = query.data;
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
                sumBy(receipts, receipt => receipt.totalCents ?? 0),
              )}
            />
          </View>
        </>
      ) : (
        <ScrollView>
          <QueryLoadState subject="these receipts" query={query} />
        </ScrollView>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({footer: {padding: 15}});
