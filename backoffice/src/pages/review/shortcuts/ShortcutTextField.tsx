import {InputAdornment, TextField, type TextFieldProps} from '@mui/material';
import {useRef, type ReactElement} from 'react';
import KeyHint from './KeyHint';
import {useShortcut} from './useShortcut';

export type ShortcutTextFieldProps = TextFieldProps & {shortcut?: string};

/** A field that `shortcut` focuses, with its text selected. */
export default function ShortcutTextField({
  shortcut = '',
  slotProps,
  ...textFieldProps
}: ShortcutTextFieldProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const focusInput = (): void => {
    inputRef.current?.focus();
    inputRef.current?.select();
  };
  useShortcut(shortcut, focusInput, {isEnabled: shortcut !== ''});
  const shortcutSlotProps = {
    htmlInput: {...slotProps?.htmlInput, 'aria-keyshortcuts': shortcut},
    input: {
      ...slotProps?.input,
      // Overrides the padding that Autocomplete reserves for its own buttons.
      style: {paddingRight: 12},
      endAdornment: (
        <InputAdornment position="end">
          <KeyHint label={shortcut} />
        </InputAdornment>
      ),
    },
  };
  return (
    <TextField
      {...textFieldProps}
      inputRef={inputRef}
      slotProps={shortcut ? {...slotProps, ...shortcutSlotProps} : slotProps}
    />
  );
}
