import {RECEIPT_PAGE_SIZE} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import AppButton from '../../../components/AppButton';
import MenuRow from '../../../components/MenuRow';
import RowGroup from '../../../components/RowGroup';
import {useAppStore, useServices} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';
import {RECEIPT_LIST_TASK_NAME} from '../../../services/receipts/taskNames';
import ReceiptRow, {UnsentReceiptRow} from './ReceiptRow';
import TaskLoadState from './TaskLoadState';

const INITIAL_ROW_COUNT = 3;

/** Unsent receipts, then the most recent sent ones. */
export default function ReceiptsSection(): ReactElement {
  const unsentReceipts = useAppStore('receipts', state => state.unsentReceipts);
  const receiptList = useAppStore('receipts', state => state.receiptList);
  const {receiptHistory} = useServices();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // After a lost reply, a receipt is in both lists until the retry.
  const receipts = (receiptList?.receipts ?? []).filter(
    receipt => !unsentReceipts.some(({id}) => id === receipt.id),
  );

  const [handleShowMore, isLoadingMore] = useExclusiveAction(async () => {
    if (rowCount >= receipts.length) {
      await receiptHistory.loadNextPage();
    }
    setRowCount(
      rowCount < receipts.length
        ? receipts.length
        : rowCount + RECEIPT_PAGE_SIZE,
    );
  });

  return (
    <RowGroup title="Receipts">
      {unsentReceipts.map(receipt => (
        <UnsentReceiptRow key={receipt.id} receipt={receipt} />
      ))}
      {receipts.slice(0, rowCount).map(receipt => (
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
      {(rowCount < receipts.length || Boolean(receiptList?.nextCursor)) && (
        <AppButton
          type="clear"
          title="Show more"
          label="Show more receipts"
          isLoading={isLoadingMore}
          onPress={handleShowMore}
        />
      )}
    </RowGroup>
  );
}
