import {formatCents, formatDate, type RecordRow} from '@cartpenny/domain';
import {Alert, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {api} from '../../../api';
import {describeEntry} from '../sections/LedgerSection';
import ReasonDialog, {type CorrectionDialogProps} from './ReasonDialog';

export default function ReversalDialog({
  record,
  entry,
  onClose,
}: CorrectionDialogProps & {entry: RecordRow<'entries'>}): ReactElement {
  const debtCents =
    entry.state === 'available'
      ? entry.amountCents - record.balance.availableCents
      : 0;
  return (
    <ReasonDialog
      title="Reverse a credit"
      submitLabel={`Reverse ${formatCents(entry.amountCents)}`}
      successMessage="Credit reversed."
      sendReason={reason =>
        api.corrections.reverseCredit({
          params: {entryId: entry.id},
          body: {reason},
        })
      }
      onClose={onClose}>
      <Typography>
        {describeEntry(entry)}, credited to {record.email} on{' '}
        {formatDate(entry.createdAt)}. The shopper is told at once. This can't
        be undone.
      </Typography>
      {debtCents > 0 && (
        <Alert severity="warning">
          This money is already in a cash-out. The shopper will owe{' '}
          {formatCents(debtCents)}, to be taken from later credits or from a
          cash-out that is returned.
        </Alert>
      )}
    </ReasonDialog>
  );
}
