import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useFocusEffect} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {useCallback, useContext, type ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';
import {RaiseToastsContext} from './ToastLayer';
import Touchable from './Touchable';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  label: string;
  icon?: IconName;
  /** Shows `label` beside the icon. */
  isExtended?: boolean;
  onPress(): void;
}

/** Keeps toasts above the button while its screen is focused. */
export function useToastClearance(): void {
  const raiseToasts = useContext(RaiseToastsContext);
  const {bottom} = useSafeAreaInsets();
  const barHeight = useContext(BottomTabBarHeightContext) ?? bottom;
  useFocusEffect(
    useCallback(
      () => raiseToasts?.(barHeight + FLOATING_BUTTON_CLEARANCE),
      [barHeight, raiseToasts],
    ),
  );
}

export default function FloatingButton({
  label,
  icon = 'add',
  isExtended,
  onPress,
}: FloatingButtonProps): ReactElement {
  useToastClearance();
  return (
    <Touchable
      aria-label={label}
      style={useStyles().button}
      onPress={() => onPress()}>
      <AppIcon name={icon} color="onFill" />
      {isExtended && (
        <AppText variant="title" color="onFill">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  button: {
    position: 'absolute',
    right: 20,
    bottom: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 16,
    borderRadius: 28,
    backgroundColor: colors.primaryFill,
  },
}));
