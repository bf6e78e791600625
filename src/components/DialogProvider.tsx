import {
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  DialogContext,
  type ConfirmationOptions,
  type Dialogs,
} from '../context/DialogContext';
import AppDialog from './AppDialog';
import AppText from './AppText';
import Toast, {type ToastContent} from './Toast';

interface PendingConfirmation extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
}

export default function DialogProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [[confirmation], setConfirmations] = useState<PendingConfirmation[]>(
    [],
  );
  const [toast, setToast] = useState<ToastContent | null>(null);
  const dialogs = useMemo<Dialogs>(
    () => ({
      requestConfirmation: options =>
        new Promise(resolve =>
          setConfirmations(queue => [...queue, {...options, resolve}]),
        ),
      showToast: (message, action) => setToast({message, action}),
    }),
    [],
  );

  const handleToastDismiss = useCallback(() => setToast(null), []);
  const handleAnswer = (isConfirmed: boolean): void => {
    setConfirmations(queue => queue.filter(queued => queued !== confirmation));
    confirmation?.resolve(isConfirmed);
  };

  return (
    <DialogContext value={dialogs}>
      {children}
      {toast && <Toast content={toast} onDismiss={handleToastDismiss} />}
      {confirmation && (
        <AppDialog
          title={confirmation.title}
          cancelLabel={confirmation.cancelLabel}
          confirmAction={{
            label: confirmation.confirmLabel,
            isDestructive: confirmation.isDestructive,
            onPress: () => handleAnswer(true),
          }}
          onCancel={() => handleAnswer(false)}>
          <AppText variant="large">{confirmation.message}</AppText>
        </AppDialog>
      )}
    </DialogContext>
  );
}
