import type {Palette} from '@cartpenny/domain';
import {LinearProgress} from '@rneui/themed';
import {clamp} from 'es-toolkit/math/clamp';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '../context/theme';

interface ProgressBarProps {
  label: string;
  fraction: number;
  /** By default, the bar turns green at 1. */
  color?: keyof Palette;
}

export default function ProgressBar({
  label,
  fraction,
  color = fraction >= 1 ? 'successFill' : 'primaryFill',
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const value = clamp(fraction, 0, 1);
  return (
    <LinearProgress
      value={value}
      animation={false}
      color={palette[color]}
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
