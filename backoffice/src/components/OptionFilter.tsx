import {Autocomplete, TextField} from '@mui/material';
import {useMemo, type ReactElement} from 'react';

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
      sx={{width: 200}}
      options={options}
      value={selectedOption}
      isOptionEqualToValue={(left, right) => left.value === right.value}
      onChange={(_event, option) => onChange(option?.value)}
      renderInput={inputProps => <TextField {...inputProps} label={label} />}
    />
  );
}
