import {Typography} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {api} from '../../../api';
import FormDialog from '../../../components/FormDialog';
import {useRefreshingMutation} from '../../../components/useRefreshingMutation';
import {SHOPPER_QUERY_KEY} from '../shopperQueries';
import type {CorrectionDialogProps} from './ReasonDialog';

export default function RestorationDialog({
  record,
  onClose,
}: CorrectionDialogProps): ReactElement {
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  const mutation = useRefreshingMutation(
    SHOPPER_QUERY_KEY,
    () =>
      api.corrections.restoreShopper({
        params: {shopperId: record.id},
        body: {idempotencyKey},
      }),
    'Account restored.',
    onClose,
  );
  return (
    <FormDialog
      title={`Restore ${record.displayName}?`}
      submitLabel="Restore account"
      maxWidth="xs"
      isSubmitting={mutation.isPending}
      onSubmit={event => {
        event.preventDefault();
        mutation.mutate();
      }}
      onClose={onClose}>
      <Typography>
        {record.email} can earn and cash out again, and is told. Held cash-outs
        still wait for an admin under Payouts.
      </Typography>
    </FormDialog>
  );
}
