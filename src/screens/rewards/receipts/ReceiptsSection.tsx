import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import AppButton from '../../../components/AppButton';
import MenuRow from '../../../components/MenuRow';
import RowGroup from '../../../components/RowGroup';
import {useAppStore} from '../../../context/RuntimeContext';
import {RECEIPT_LIST_TASK_NAME} from '../../../services/receipts/taskNames';
import ReceiptRow, {UnsentReceiptRow} from './ReceiptRow';
import TaskLoadState from './TaskLoadState';

const ROW_COUNT = 3;

/** Unsent receipts, then the most recent sent ones. */
export default function ReceiptsSection(): ReactElement {
  const unsentReceipts = useAppStore('receipts', state => state.unsentReceipts);
  const receiptList = useAppStore('receipts', state => state.receiptList);
  const navigation = useNavigation();
  // After a lost reply, a receipt is in both lists until the retry.
  const receipts = (receiptList?.receipts ?? []).filter(
    receipt => !unsentReceipts.some(({id}) => id === receipt.id),
  );

  return (
    <RowGroup title="Receipts">
      {unsentReceipts.map(receipt => (
        <UnsentReceiptRow key={receipt.id} receipt={receipt} />
      ))}
      {receipts.slice(0, ROW_COUNT).map(receipt => (
        <ReceiptRow key={receipt.id} receipt={receipt} />
      ))}
      {receiptList === null && (
        <TaskLoadState
          subject="your receipts"
          taskName={RECEIPT_LIST_TASK_NAME}
        />
      )}
      {receiptList && receipts.length + unsentReceipts.length === 0 && (
        <MenuRow
          icon="receipt-long"
          title="No receipts yet"
          subtitle="Add one after your next trip, and follow its review here."
        />
      )}
      {receipts.length > ROW_COUNT && (
        <AppButton
          type="clear"
          title="See all receipts"
          onPress={() => navigation.navigate('ReceiptSearch')}
        />
      )}
    </RowGroup>
  );
}
