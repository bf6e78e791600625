import {useNavigation} from '@react-navigation/native';
import {useDialogs} from '../../../context/DialogContext';
import {useAppStore, useServices} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import type {UnsentReceipt} from '../../../services/receipts/unsentReceipt';

export function useUnsentReceipt(receiptId: string): UnsentReceipt | undefined {
  return useAppStore('receipts', state =>
    state.unsentReceipts.find(({id}) => id === receiptId),
  );
}

/** Returns false while the queue cannot run: offline, or with an expired session. */
export function useCanUpload(): boolean {
  const isConnected = useAppStore('sync', state => state.isConnected);
  const status = useAppStore('session', state => state.status);
  return isConnected && status === 'signed_in';
}

/** Returns a callback that asks for confirmation, deletes the receipt and leaves its screen. */
export function useReceiptDeletion(receiptId: string): () => Promise<void> {
  const navigation = useNavigation();
  const {requestConfirmation} = useDialogs();
  const {receiptDrafts} = useServices();
  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this receipt?',
      message: "It will be deleted from Cartpenny, and won't earn cash back.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await receiptDrafts.deleteReceipt(receiptId);
      navigation.goBack();
    }
  });
}
