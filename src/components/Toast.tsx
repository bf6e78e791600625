import {darkPalette} from '@cartpenny/domain';
import {useEffect, type ReactElement} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {LabeledAction} from '../context/DialogContext';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 80;

export interface ToastContent {
  message: string;
  action?: LabeledAction;
}

interface ToastProps {
  content: ToastContent;
  onDismiss(): void;
}

export default function Toast({content, onDismiss}: ToastProps): ReactElement {
  const {message, action} = content;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(
      onDismiss,
      content.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content, onDismiss]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.layer,
        action ? styles.interactiveLayer : styles.inertLayer,
      ]}>
      <Row
        style={[
          styles.toast,
          {marginBottom: useSafeAreaInsets().bottom + BOTTOM_OFFSET},
        ]}>
        <AppText role="alert" color="onFill" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}>
            <AppText variant="label" isCentered style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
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
