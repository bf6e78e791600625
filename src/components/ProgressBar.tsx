import {LinearProgress} from '@rneui/themed';
import {clamp} from 'es-toolkit/math/clamp';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '../context/theme';

interface ProgressBarProps {
  label: string;
  /** The bar turns green at 1. */
  fraction: number;
}

export default function ProgressBar({
  label,
  fraction,
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const value = clamp(fraction, 0, 1);
  return (
    <LinearProgress
      value={value}
      animation={false}
      color={value === 1 ? palette.successFill : palette.primaryFill}
      trackColor={palette.border}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(value * 100)}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({bar: {height: 12, borderRadius: 6}});
