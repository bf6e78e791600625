import type {Palette} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {DISABLED_OPACITY} from '../context/theme';
import AppIcon, {type IconName} from './AppIcon';
import Touchable, {type TouchableProps} from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  color?: keyof Palette;
}

export default function IconButton({
  icon,
  label,
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        touchableProps.disabled && styles.disabled,
        style,
      ]}>
      <AppIcon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  disabled: {opacity: DISABLED_OPACITY},
});
