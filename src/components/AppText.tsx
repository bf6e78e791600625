import type {Palette} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {usePalette} from '../context/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof variantStyles;
  color?: keyof Palette;
  isCentered?: boolean;
}

export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const liveMode = textProps['aria-live'];
  return (
    <Text
      // React Native converts `aria-live` for a View only.
      accessibilityLiveRegion={liveMode === 'off' ? 'none' : liveMode}
      {...textProps}
      style={[
        variantStyles[variant],
        {color: palette[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create({
  caption: {fontSize: 12, lineHeight: 16},
  body: {fontSize: 14, lineHeight: 20},
  label: {fontSize: 14, lineHeight: 20, fontWeight: 'bold'},
  large: {fontSize: 16, lineHeight: 22},
  title: {fontSize: 16, lineHeight: 22, fontWeight: 'bold'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: 'bold'},
  headline: {fontSize: 20, lineHeight: 26, fontWeight: 'bold'},
  figure: {fontSize: 22, lineHeight: 28, fontWeight: 'bold'},
  display: {fontSize: 32, lineHeight: 38, fontWeight: 'bold'},
});

const styles = StyleSheet.create({centered: {textAlign: 'center'}});
