import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import {useToastClearance} from './useToastClearance';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  label: string;
  icon?: IconName;
  /** Shows `label` beside the icon. */
  isExtended?: boolean;
  onPress(): void;
}

export default function FloatingButton({
  label,
  icon = 'add',
  isExtended,
  onPress,
}: FloatingButtonProps): ReactElement {
  useToastClearance(FLOATING_BUTTON_CLEARANCE);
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
