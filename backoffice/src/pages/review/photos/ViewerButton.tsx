import {IconButton, type SvgIconProps} from '@mui/material';
import type {ComponentType, ReactElement} from 'react';
import {useShortcut} from '../shortcuts/useShortcut';

interface ViewerButtonProps {
  label: string;
  Icon: ComponentType<SvgIconProps>;
  keys: string;
  hasShortcuts: boolean;
  onClick(): void;
}

export default function ViewerButton({
  label,
  Icon,
  keys,
  hasShortcuts,
  onClick,
}: ViewerButtonProps): ReactElement {
  useShortcut(keys, onClick, {isEnabled: hasShortcuts});
  return (
    <IconButton size="small" aria-label={label} title={label} onClick={onClick}>
      <Icon fontSize="small" />
    </IconButton>
  );
}
