import type {Palette} from '@cartpenny/domain';
import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type {ReactElement} from 'react';
import {usePalette} from '../context/theme';

export type IconName = MaterialIconsIconName;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

/** A decorative icon. The enclosing control or adjacent text carries its meaning. */
export default function AppIcon({
  name,
  size = 24,
  color = 'secondaryText',
}: AppIconProps): ReactElement {
  return (
    <MaterialIcons
      name={name}
      size={size}
      color={usePalette()[color]}
      aria-hidden
    />
  );
}
