import {Autocomplete, TextField} from '@mui/material';
import {useMemo, type ReactElement} from 'react';

interface OptionFilterProps<Value> {
  label: string;
  width?: number;
  options: {value: Value; label: string}[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export default function OptionFilter<Value>({
  label,
  width = 200,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const selectedLabel = options.find(option => option.value === value)?.label;
  // Autocomplete clears the typed text whenever its value's identity changes.
  const selectedOption = useMemo(
    () =>
      value === undefined
        ? null
        : {value, label: selectedLabel ?? String(value)},
    [value, selectedLabel],
  );
  return (
    <Autocomplete
      autoHighlight
      size="small"
      sx={{width}}
      options={options}
      value={selectedOption}
      isOptionEqualToValue={(left, right) => left.value === right.value}
      onChange={(_event, option) => onChange(option?.value)}
      renderInput={inputProps => <TextField {...inputProps} label={label} />}
    />
  );
}
