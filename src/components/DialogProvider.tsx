import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {
  DialogContext,
  type ConfirmationOptions,
  type Dialogs,
} from '../context/DialogContext';
import AppDialog from './AppDialog';
import AppText from './AppText';
import ToastLayer, {
  RaiseToastsContext,
  ToastContext,
  type ToastContent,
} from './ToastLayer';

const TOAST_DURATION_MS = 4000;
const TOAST_WITH_ACTION_DURATION_MS = 7000;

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
      showToast: (message, action) =>
        setToast({
          message,
          action: action && {
            label: action.label,
            onPress() {
              setToast(null);
              action.onPress();
            },
          },
        }),
    }),
    [],
  );

  const [toastOffsets, setToastOffsets] = useState<number[]>([]);
  const raiseToasts = useCallback((bottomOffset: number) => {
    setToastOffsets(offsets => [...offsets, bottomOffset]);
    // Remove one entry only: the next screen can add an equal offset first.
    return () =>
      setToastOffsets(offsets =>
        offsets.filter(
          (_offset, index) => index !== offsets.indexOf(bottomOffset),
        ),
      );
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? TOAST_WITH_ACTION_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const handleAnswer = (isConfirmed: boolean): void => {
    setConfirmations(queue => queue.filter(queued => queued !== confirmation));
    confirmation?.resolve(isConfirmed);
  };

  return (
    <DialogContext value={dialogs}>
      <ToastContext value={toast}>
        <RaiseToastsContext value={raiseToasts}>{children}</RaiseToastsContext>
        <ToastLayer bottomOffsets={toastOffsets} />
      </ToastContext>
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
