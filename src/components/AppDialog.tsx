import {Dialog, makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {Modal, Platform, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';
import type {LabeledAction} from '../context/DialogContext';
import {useDiscardConfirmation} from '../hooks/useDiscardConfirmation';
import {useKeyboardDismissal} from '../hooks/useKeyboardDismissal';
import AppButton from './AppButton';
import AppText from './AppText';
import Row from './Row';

/** Hides a backdrop from screen readers, which use the dialog's own close button. */
export const BACKDROP_PROPS = {accessible: false, tabIndex: -1} as const;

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

/** iOS cannot present a Modal over a sibling Modal, or a picker while one is closing. */
function WindowOverlay({
  children,
  onRequestClose,
}: {
  children: ReactNode;
  onRequestClose(): void;
}): ReactElement {
  return (
    <FullWindowOverlay>
      <View
        aria-modal
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onRequestClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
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
      ModalComponent={
        Platform.OS === 'ios'
          ? (WindowOverlay as unknown as typeof Modal)
          : Modal
      }
      pressableProps={BACKDROP_PROPS}
      backdropStyle={styles.backdrop}
      overlayStyle={[styles.dialog, {marginTop: top, marginBottom: bottom}]}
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
  scroller: {flexGrow: 0},
  content: {gap: 12},
  button: {flexGrow: 1, minWidth: '46%'},
}));
