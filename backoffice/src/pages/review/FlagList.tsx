import {hasUnacknowledgedFlag, type ReviewFlag} from '@cartpenny/domain';
import {Alert, Checkbox, FormControlLabel, Stack} from '@mui/material';
import type {ReactElement} from 'react';
import KeyHint from './shortcuts/KeyHint';
import {useShortcut} from './shortcuts/useShortcut';

interface FlagListProps {
  flags: ReviewFlag[];
  acknowledgedFlagIds: string[];
  isInDialog?: boolean;
  onAcknowledge(flagIds: string[]): void;
}

export default function FlagList({
  flags,
  acknowledgedFlagIds,
  isInDialog,
  onAcknowledge,
}: FlagListProps): ReactElement | null {
  const seriousFlagIds = flags
    .filter(({isSerious}) => isSerious)
    .map(({id}) => id);
  const isAcknowledged = !hasUnacknowledgedFlag(flags, acknowledgedFlagIds);
  const toggleAcknowledgement = (): void =>
    onAcknowledge(isAcknowledged ? [] : seriousFlagIds);
  useShortcut('F', toggleAcknowledgement, {isInDialog});

  return flags.length === 0 ? null : (
    <Stack component="section" aria-label="Flags" spacing={0.75}>
      {flags.map(({id, isSerious, message}) => (
        <Alert
          key={id}
          severity={isSerious ? 'error' : 'info'}
          sx={{py: 0, px: 1.5, overflowWrap: 'anywhere'}}>
          {message}
        </Alert>
      ))}
      {seriousFlagIds.length > 0 && (
        <Stack direction="row" sx={{alignItems: 'center', pl: 1.75}}>
          <FormControlLabel
            label="I checked these flags"
            sx={{mr: 1}}
            slotProps={{typography: {variant: 'body2', sx: {fontWeight: 600}}}}
            control={
              <Checkbox
                size="small"
                checked={isAcknowledged}
                slotProps={{input: {'aria-keyshortcuts': 'F'}}}
                onChange={toggleAcknowledgement}
              />
            }
          />
          <KeyHint label="F" />
        </Stack>
      )}
    </Stack>
  );
}
