import {useState, type ReactElement} from 'react';
import ShortcutTextField, {
  type ShortcutTextFieldProps,
} from './shortcuts/ShortcutTextField';

type ParsedTextFieldProps<Value> = Omit<
  ShortcutTextFieldProps,
  'value' | 'onChange'
> & {
  formattedValue: string;
  errorMessage: string;
  /** Returns undefined for invalid text. */
  parseText(text: string): Value | undefined;
  onChange(value: Value): void;
};

/** Reports each valid value while it is typed. Invalid text stays in the field and fails the form's `reportValidity`. */
export default function ParsedTextField<Value>({
  formattedValue,
  errorMessage,
  parseText,
  onChange,
  ...textFieldProps
}: ParsedTextFieldProps<Value>): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [hasError, setHasError] = useState(false);
  return (
    <ShortcutTextField
      fullWidth
      autoComplete="off"
      {...textFieldProps}
      value={typedText ?? formattedValue}
      error={hasError}
      helperText={hasError && errorMessage}
      onChange={({target}) => {
        const value = parseText(target.value);
        target.setCustomValidity(value === undefined ? errorMessage : '');
        setTypedText(target.value);
        if (value !== undefined) {
          setHasError(false);
          onChange(value);
        }
      }}
      onBlur={({target}) =>
        target.validity.valid ? setTypedText(null) : setHasError(true)
      }
    />
  );
}
