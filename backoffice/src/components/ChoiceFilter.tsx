import {ToggleButton, ToggleButtonGroup} from '@mui/material';
import type {ReactElement} from 'react';

interface ChoiceFilterProps<Value extends string> {
  label: string;
  labelsByValue: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export default function ChoiceFilter<Value extends string>({
  label,
  labelsByValue,
  value,
  onChange,
}: ChoiceFilterProps<Value>): ReactElement {
  return (
    <ToggleButtonGroup
      exclusive
      size="small"
      color="primary"
      aria-label={label}
      value={value}
      onChange={(_event, choice: Value | null) => choice && onChange(choice)}>
      {Object.entries<string>(labelsByValue).map(([choice, choiceLabel]) => (
        <ToggleButton
          key={choice}
          value={choice}
          sx={{px: 1.5, color: 'text.secondary'}}>
          {choiceLabel}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}
