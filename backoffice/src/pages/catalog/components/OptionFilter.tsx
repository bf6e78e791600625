import {Autocomplete, TextField} from '@mui/material';
import type {ReactElement} from 'react';

interface OptionFilterProps<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export default function OptionFilter<Value>({
  label,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  return (
    <Autocomplete
      autoHighlight
      size="small"
      sx={{width: 200}}
      options={options}
      value={options.find(option => option.value === value) ?? null}
      onChange={(_event, option) => onChange(option?.value)}
      renderInput={inputProps => <TextField {...inputProps} label={label} />}
    />
  );
}
