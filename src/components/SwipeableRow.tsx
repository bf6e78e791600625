import {makeStyles} from '@rneui/themed';
import {useRef, type PropsWithChildren, type ReactElement} from 'react';
import {View, type AccessibilityProps} from 'react-native';
import {RectButton, Swipeable} from 'react-native-gesture-handler';
import type {LabeledAction} from '../context/DialogContext';
import AppIcon, {type IconName} from './AppIcon';

export interface SwipeAction extends LabeledAction {
  icon: IconName;
  isDestructive?: boolean;
}

/** Returns the props that offer `actions` to screen readers. Spread them on the row's main control. */
export function createAccessibilityActions(
  actions: LabeledAction[],
): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({label}) => ({name: label, label})),
    onAccessibilityAction: ({nativeEvent}) =>
      actions.find(({label}) => label === nativeEvent.actionName)?.onPress(),
  };
}

/** A left swipe reveals `actions`, the last one outermost. Use RectButton inside: a swipe also fires a Pressable. */
export default function SwipeableRow({
  actions,
  children,
}: PropsWithChildren<{actions: SwipeAction[]}>): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<Swipeable>(null);

  const renderActions = (): ReactElement => (
    <View style={styles.actions}>
      {actions.map(({label, icon, isDestructive, onPress}) => (
        <RectButton
          key={label}
          style={[styles.action, isDestructive && styles.destructiveAction]}
          onPress={() => {
            swipeableRef.current?.close();
            onPress();
          }}>
          <View accessible role="button" aria-label={label}>
            <AppIcon name={icon} size={20} color="onFill" />
          </View>
        </RectButton>
      ))}
    </View>
  );
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}>
      {children}
    </Swipeable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  actions: {flexDirection: 'row'},
  action: {
    width: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryFill,
  },
  destructiveAction: {backgroundColor: colors.errorFill},
}));
