import {Avatar} from '@rneui/themed';
import type {ReactElement} from 'react';
import {usePalette} from '../context/theme';

export default function InitialAvatar({
  name,
  size = 32,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const [initial = '?'] = name.trim().toUpperCase();
  return (
    <Avatar
      rounded
      size={size}
      title={initial}
      aria-hidden
      containerStyle={{backgroundColor: usePalette().primaryFill}}
    />
  );
}
