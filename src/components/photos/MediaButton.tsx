import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {DISABLED_OPACITY} from '../../context/theme';
import AppIcon, {type IconName} from '../AppIcon';
import AppText from '../AppText';
import Touchable, {type TouchableProps} from '../Touchable';

interface MediaButtonProps extends TouchableProps {
  title: string;
  icon: IconName;
}

/** An icon over its title, for a row of controls on a black background. */
export default function MediaButton({
  title,
  icon,
  ...touchableProps
}: MediaButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={title}
      {...touchableProps}
      style={[styles.button, touchableProps.disabled && styles.disabled]}>
      <AppIcon name={icon} color="onFill" />
      <AppText variant="caption" color="onFill" isCentered>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, alignItems: 'center', gap: 4, paddingVertical: 12},
  disabled: {opacity: DISABLED_OPACITY},
});
