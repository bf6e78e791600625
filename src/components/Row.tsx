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
      style={[styles.row, {gap}, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
});
