import {makeStyles} from '@rneui/themed';
import {
  createContext,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Platform, View, type AccessibilityProps} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';
import type {LabeledAction} from '../context/DialogContext';
import type {IconName} from './AppIcon';
import IconButton from './IconButton';
import Touchable, {type TouchableProps} from './Touchable';

const ACTION_WIDTH = 56;
/** A gesture that first travels this far vertically is a scroll or a drag, however it drifts sideways later. */
const MAX_VERTICAL_OFFSET = 12;

const IsSwipedContext = createContext(false);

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

/** A Touchable inside a SwipeableRow. It ignores the press that ends a swipe. */
export function SwipeableTouchable({
  onPress,
  ...touchableProps
}: TouchableProps): ReactElement {
  const isSwiped = useContext(IsSwipedContext);
  return (
    <Touchable {...touchableProps} onPress={isSwiped ? undefined : onPress} />
  );
}

/** A left swipe reveals `actions`, the last one outermost. Use SwipeableTouchable inside: a swipe also fires a Pressable. */
export default function SwipeableRow({
  actions,
  children,
}: PropsWithChildren<{actions: SwipeAction[]}>): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<Swipeable>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  // Covered buttons are not mounted, so that neither keyboard focus nor a screen reader reaches them.
  const renderActions = (): ReactElement => (
    <View style={[styles.actions, {width: actions.length * ACTION_WIDTH}]}>
      {isSwiped &&
        actions.map(({label, icon, isDestructive, onPress}) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            color="onFill"
            style={[styles.action, isDestructive && styles.destructiveAction]}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
          />
        ))}
    </View>
  );
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      useNativeAnimations={Platform.OS !== 'web'}
      failOffsetY={[-MAX_VERTICAL_OFFSET, MAX_VERTICAL_OFFSET]}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}>
      <IsSwipedContext value={isSwiped}>{children}</IsSwipedContext>
    </Swipeable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  actions: {flexDirection: 'row'},
  action: {width: ACTION_WIDTH, backgroundColor: colors.primaryFill},
  destructiveAction: {backgroundColor: colors.errorFill},
}));
