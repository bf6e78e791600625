import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

interface RowProps extends ViewProps {
  gap?: number;
  isWrapping?: boolean;
}

export default function Row({
  gap = 8,
  isWrapping,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      // In the browser, an inline `gap` would override the `rowGap` of `style`.
      style={[
        styles.row,
        {columnGap: gap, rowGap: gap},
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
});
