import type {RoleChange} from '@cartpenny/domain';
import {Alert, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {api} from '../../api';
import FormDialog from '../../components/FormDialog';
import {useRefreshingMutation} from '../../components/useRefreshingMutation';
import {useCurrentUser} from '../../currentUser';
import {STAFF_QUERY_KEY} from './staffQueries';

export default function RevocationDialog({
  change,
  onClose,
}: {
  change: RoleChange;
  onClose(): void;
}): ReactElement {
  const isOwnAdminRole =
    useCurrentUser().email === change.email && change.role === 'admin';
  const mutation = useRefreshingMutation(
    STAFF_QUERY_KEY,
    () => api.staff.revokeRole({body: change}),
    'Role revoked.',
    onClose,
  );
  return (
    <FormDialog
      title={`Revoke the ${change.role} role?`}
      submitLabel="Revoke role"
      maxWidth="xs"
      isDestructive
      isSubmitting={mutation.isPending}
      onSubmit={event => {
        event.preventDefault();
        mutation.mutate();
      }}
      onClose={onClose}>
      <Typography>
        {change.email} loses it at once, and keeps the account.
      </Typography>
      {isOwnAdminRole && (
        <Alert severity="warning">
          This is your own role. Only another admin can give it back.
        </Alert>
      )}
    </FormDialog>
  );
}
