import {Switch} from '@rneui/themed';
import type {ReactElement} from 'react';
import type {IconName} from '../../components/AppIcon';
import MenuRow from '../../components/MenuRow';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  value: boolean;
  onChange(value: boolean): void;
}

export default function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <MenuRow
      {...rowProps}
      trailingElement={
        <Switch
          aria-label={rowProps.title}
          hitSlop={14}
          value={value}
          onValueChange={onChange}
        />
      }
    />
  );
}
