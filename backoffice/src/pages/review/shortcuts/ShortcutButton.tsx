import {Button, type ButtonProps} from '@mui/material';
import type {ReactElement} from 'react';
import KeyHint from './KeyHint';
import {useShortcut} from './useShortcut';

interface ShortcutButtonProps extends ButtonProps {
  shortcut: string;
  isInDialog?: boolean;
  onClick(): void;
}

/** A button that shows and answers its key. */
export default function ShortcutButton({
  shortcut,
  isInDialog,
  sx,
  children,
  ...buttonProps
}: ShortcutButtonProps): ReactElement {
  const {onClick, disabled, loading} = buttonProps;
  useShortcut(shortcut, onClick, {
    isEnabled: !disabled && !loading,
    isInDialog,
  });
  return (
    <Button aria-keyshortcuts={shortcut} sx={{gap: 1, ...sx}} {...buttonProps}>
      {children}
      <KeyHint label={shortcut} />
    </Button>
  );
}
