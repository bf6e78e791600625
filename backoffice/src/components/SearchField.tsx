import {TextField} from '@mui/material';
import type {ReactElement} from 'react';
import {useDebouncedInput} from './useDebouncedInput';

interface SearchFieldProps {
  placeholder: string;
  maxLength: number;
  width?: number;
  autoFocus?: boolean;
  value: string;
  onChange(value: string): void;
}

export default function SearchField({
  maxLength,
  width = 300,
  value,
  onChange,
  ...textFieldProps
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      type="search"
      label="Search"
      autoComplete="off"
      slotProps={{htmlInput: {maxLength}}}
      sx={{width}}
      {...textFieldProps}
      {...useDebouncedInput(value, onChange)}
    />
  );
}
