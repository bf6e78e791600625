import {
  isAwaitingDecision,
  isEditableStatus,
  type Receipt,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import MenuRow from '../../../../components/MenuRow';
import RowGroup from '../../../../components/RowGroup';
import {useDialogs} from '../../../../context/DialogContext';
import {useServices} from '../../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../../hooks/useAction';

export default function ReceiptActions({
  receipt: {id: receiptId, status},
}: {
  receipt: Receipt;
}): ReactElement {
  const navigation = useNavigation();
  const {receiptHistory} = useServices();
  const {requestConfirmation, showToast} = useDialogs();

  const [handleWithdraw] = useExclusiveAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Withdraw this receipt?',
      message:
        "It won't be reviewed or earn cash back. It stays in your spending, and you can then correct or delete it.",
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) {
      await receiptHistory.withdrawReceipt(receiptId);
      showToast('Receipt withdrawn');
    }
  });
  const [handleDelete] = useExclusiveAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this receipt?',
      message:
        "Its pictures and items are deleted, and it leaves your spending and prices. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await receiptHistory.deleteReceipt(receiptId);
      showToast('Receipt deleted');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  });

  const isEditable = isEditableStatus(status);
  return (
    <RowGroup>
      {isEditable && (
        <MenuRow
          icon="edit"
          title="Correct store, date or total"
          onPress={() => navigation.navigate('ReceiptEdit', {receiptId})}
        />
      )}
      {isAwaitingDecision(status) && (
        <MenuRow
          icon="undo"
          title="Withdraw from review"
          onPress={handleWithdraw}
        />
      )}
      <MenuRow
        icon="help-outline"
        title="Get help"
        onPress={() => navigation.navigate('TicketForm', {receiptId})}
      />
      {isEditable && (
        <MenuRow
          icon="delete-outline"
          color="error"
          title="Delete receipt"
          onPress={handleDelete}
        />
      )}
    </RowGroup>
  );
}
