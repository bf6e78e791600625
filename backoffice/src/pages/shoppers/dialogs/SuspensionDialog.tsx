import {Typography} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {api} from '../../../api';
import ReasonDialog, {type CorrectionDialogProps} from './ReasonDialog';

export default function SuspensionDialog({
  record,
  onClose,
}: CorrectionDialogProps): ReactElement {
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  return (
    <ReasonDialog
      title={`Suspend ${record.displayName}?`}
      submitLabel="Suspend account"
      successMessage="Account suspended."
      sendReason={reason =>
        api.corrections.suspendShopper({
          params: {shopperId: record.id},
          body: {reason, idempotencyKey},
        })
      }
      onClose={onClose}>
      <Typography>
        {record.email} can't earn or cash out until an admin restores the
        account, and unsent cash-outs are held. Lists, the scanner and support
        keep working.
      </Typography>
    </ReasonDialog>
  );
}
