import {HeaderTitle} from '@react-navigation/elements';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MAX_HEADER_TEXT_SCALE, usePalette} from '../context/theme';

/** The title of a pushed screen. The bar has a fixed height and one line, so the font scale is limited. */
export default function AppHeaderTitle({
  style,
  ...titleProps
}: ComponentProps<typeof HeaderTitle>): ReactElement {
  return (
    <HeaderTitle
      {...titleProps}
      tintColor={usePalette().onFill}
      maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
      style={[styles.title, style]}
    />
  );
}

const styles = StyleSheet.create({title: {fontSize: 18, fontWeight: 'bold'}});
