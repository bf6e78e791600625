import {darkPalette} from '@cartpenny/domain';
import {createContext, useContext, useState, type ReactElement} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {LabeledAction} from '../context/DialogContext';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

/** Clears the tab bar and a footer of one row. */
const MIN_BOTTOM_OFFSET = 80;

export interface ToastContent {
  message: string;
  action?: LabeledAction;
}

export const ToastContext = createContext<ToastContent | null>(null);

/** Keeps toasts at least `bottomOffset` above the window's bottom edge, until the returned function is called. */
type RaiseToasts = (bottomOffset: number) => () => void;

export const RaiseToastsContext = createContext<RaiseToasts | null>(null);

function Toast({
  message,
  action,
  bottomOffsets,
}: ToastContent & {bottomOffsets: number[]}): ReactElement {
  const marginBottom = Math.max(
    useSafeAreaInsets().bottom + MIN_BOTTOM_OFFSET,
    ...bottomOffsets,
  );
  return (
    <Row style={[styles.toast, {marginBottom}]}>
      <AppText role="alert" color="onFill" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable style={styles.action} onPress={() => action.onPress()}>
          <AppText variant="label" isCentered style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

/**
 * Shows the toasts raised since it mounted. A Modal covers the app's layer, so it needs its own.
 * The layer outlives each toast, because KeyboardAvoidingView ignores a keyboard that is open when it mounts.
 */
export default function ToastLayer({
  bottomOffsets = [],
}: {
  bottomOffsets?: number[];
}): ReactElement {
  const toast = useContext(ToastContext);
  const [initialToast] = useState(toast);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.layer,
        toast?.action ? styles.interactiveLayer : styles.inertLayer,
      ]}>
      {toast && toast !== initialToast && (
        <Toast {...toast} bottomOffsets={bottomOffsets} />
      )}
    </KeyboardAvoidingView>
  );
}

// A toast is dark in both themes.
const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, justifyContent: 'flex-end'},
  interactiveLayer: {pointerEvents: 'box-none'},
  inertLayer: {pointerEvents: 'none'},
  toast: {
    marginHorizontal: 10,
    paddingHorizontal: 15,
    borderRadius: 8,
    backgroundColor: darkPalette.input,
  },
  message: {flex: 1, paddingVertical: 14},
  action: {justifyContent: 'center'},
  actionLabel: {color: darkPalette.link},
});
