import type {StaffRole} from '@cartpenny/domain';
import {Chip, Stack} from '@mui/material';
import type {ReactElement} from 'react';

export default function AccountChips({
  isSuspended,
  staffRoles = [],
}: {
  isSuspended: boolean;
  staffRoles?: StaffRole[];
}): ReactElement {
  return (
    <Stack direction="row" spacing={0.5}>
      <Chip
        size="small"
        variant="outlined"
        color={isSuspended ? 'error' : 'success'}
        label={isSuspended ? 'Suspended' : 'Active'}
      />
      {staffRoles.length > 0 && (
        <Chip size="small" variant="outlined" label="Staff" />
      )}
    </Stack>
  );
}
