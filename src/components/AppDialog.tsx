import {Dialog, makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {Modal, Platform, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {LabeledAction} from '../context/DialogContext';
import {useDiscardConfirmation} from '../hooks/useDiscardConfirmation';
import {useKeyboardDismissal} from '../hooks/useKeyboardDismissal';
import AppButton from './AppButton';
import AppText from './AppText';
import WindowOverlay from './modals/WindowOverlay';
import Row from './Row';

/** Hides a backdrop from screen readers, which use the dialog's own close button. */
export const BACKDROP_PROPS = {accessible: false, tabIndex: -1} as const;

/** React Native reads keyboard insets from the activity's window, which before Android 11 may get none under a dialog. */
const IS_TOP_ALIGNED = Platform.OS === 'android' && Platform.Version < 30;

interface AppDialogProps {
  title: string;
  cancelLabel?: string;
  confirmAction?: LabeledAction & {
    isDestructive?: boolean;
    isLoading?: boolean;
  };
  /** True makes the backdrop and Android's back button ask before they cancel. */
  isDirty?: boolean;
  onCancel(): void;
}

/** A dialog that shows while it is mounted. */
export default function AppDialog({
  title,
  cancelLabel = 'Cancel',
  confirmAction,
  isDirty = false,
  onCancel,
  children,
}: PropsWithChildren<AppDialogProps>): ReactElement {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const confirmDiscard = useDiscardConfirmation(isDirty);
  useKeyboardDismissal();
  return (
    <Dialog
      isVisible
      aria-label={title}
      testID="app-dialog"
      ModalComponent={
        Platform.OS === 'ios'
          ? (WindowOverlay as unknown as typeof Modal)
          : Modal
      }
      pressableProps={BACKDROP_PROPS}
      backdropStyle={styles.backdrop}
      overlayStyle={[
        styles.dialog,
        IS_TOP_ALIGNED
          ? [styles.topAligned, {marginTop: top + 16}]
          : {marginTop: top, marginBottom: bottom},
      ]}
      onBackdropPress={() => confirmDiscard(onCancel)}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <Row isWrapping gap={10}>
        <AppButton
          type="outline"
          title={cancelLabel}
          style={styles.button}
          onPress={onCancel}
        />
        {confirmAction && (
          <AppButton
            {...confirmAction}
            title={confirmAction.label}
            style={styles.button}
          />
        )}
      </Row>
    </Dialog>
  );
}

const useStyles = makeStyles(({colors}) => ({
  backdrop: {backgroundColor: colors.scrim},
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '90%',
    flexShrink: 1,
    gap: 16,
    borderRadius: 10,
    backgroundColor: colors.dialog,
  },
  topAligned: {marginBottom: 'auto'},
  scroller: {flexGrow: 0},
  content: {gap: 12},
  button: {flexGrow: 1, minWidth: '46%'},
}));
