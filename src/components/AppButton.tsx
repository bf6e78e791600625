import type {Palette} from '@cartpenny/domain';
import {Button} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE, usePalette} from '../context/theme';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';

interface AppButtonProps {
  title: string;
  onPress(): void;
  type?: 'solid' | 'outline' | 'clear';
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** What a screen reader announces, if `title` is not enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export default function AppButton({
  title,
  onPress,
  type = 'solid',
  icon,
  isDestructive,
  isDisabled,
  isLoading,
  label,
  style,
}: AppButtonProps): ReactElement {
  const palette = usePalette();
  const accentColor = isDestructive ? 'error' : 'link';
  const contentColor: keyof Palette = isDisabled
    ? 'secondaryText'
    : type === 'solid'
      ? 'onFill'
      : accentColor;
  return (
    <Button
      type={type}
      color={isDestructive ? palette.errorFill : palette.primaryFill}
      radius={8}
      disabled={isDisabled}
      loading={isLoading}
      loadingProps={{color: palette[contentColor], 'aria-label': 'Working'}}
      aria-label={label ?? title}
      containerStyle={[styles.container, style]}
      buttonStyle={[
        styles.button,
        type === 'outline' && styles.outline,
        {borderColor: palette[accentColor]},
      ]}
      onPress={() => onPress()}>
      {icon && <AppIcon name={icon} size={20} color={contentColor} />}
      <AppText
        variant="title"
        color={contentColor}
        isCentered
        style={styles.title}>
        {title}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  container: {maxWidth: '100%'},
  button: {minHeight: MIN_TOUCH_SIZE, gap: 8, paddingHorizontal: 14},
  outline: {borderWidth: 1},
  title: {flexShrink: 1, fontWeight: '600'},
});
