import {
  CHOICES_BY_CONFLICT_KIND,
  type ConflictKind,
  type RowChoice,
} from '@cartpenny/domain';
import {ToggleButton, ToggleButtonGroup} from '@mui/material';
import type {ReactElement} from 'react';

const LABELS_BY_KIND: Record<
  ConflictKind,
  Partial<Record<RowChoice, string>>
> = {
  duplicate: {update: 'Update existing', add: 'Keep both', skip: 'Skip'},
  reusedId: {update: 'Same offer', add: 'New offer', skip: 'Skip'},
  removedRegion: {update: 'Remove region', skip: 'Skip'},
};

interface ChoiceButtonsProps {
  kind: ConflictKind;
  label: string;
  value: RowChoice | undefined;
  onChange(choice: RowChoice): void;
}

export default function ChoiceButtons({
  kind,
  label,
  value,
  onChange,
}: ChoiceButtonsProps): ReactElement {
  return (
    <ToggleButtonGroup
      exclusive
      size="small"
      aria-label={label}
      value={value ?? null}>
      {CHOICES_BY_CONFLICT_KIND[kind].map(choice => (
        <ToggleButton
          key={choice}
          value={choice}
          onClick={() => onChange(choice)}
          sx={{
            px: 1.5,
            py: 0.5,
            whiteSpace: 'nowrap',
            color: 'primary.main',
            '&.Mui-selected, &.Mui-selected:hover': {
              bgcolor: 'primary.main',
              color: 'primary.contrastText',
            },
          }}>
          {LABELS_BY_KIND[kind][choice]}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}
