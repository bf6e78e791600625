import {
  formatCount,
  formatDateTime,
  type PayoutReconciliation,
} from '@cartpenny/domain';
import {Alert, Button, Typography} from '@mui/material';
import {uniq} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {api} from '../../api';
import FormDialog from '../../components/FormDialog';
import {usePayoutMutation} from './payoutQueries';

/** `reconciliations` is not empty, and is in the order of the restores. */
export default function ReconciliationAlert({
  reconciliations,
}: {
  reconciliations: PayoutReconciliation[];
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  const completion = usePayoutMutation(
    () => api.payouts.completeReconciliations(),
    'Comparison marked as done.',
    closeDialog,
  );
  const backupTime = formatDateTime(reconciliations[0]!.backupAt);
  const transactionIds = uniq(
    reconciliations.flatMap(
      ({unmatchedTransactionIds}) => unmatchedTransactionIds ?? [],
    ),
  );
  return (
    <>
      <Alert
        severity="warning"
        action={
          <Button
            color="inherit"
            sx={{whiteSpace: 'nowrap'}}
            onClick={() => setIsConfirming(true)}>
            Compare by hand
          </Button>
        }>
        The database was restored.{' '}
        {transactionIds.length > 0
          ? `PayPal has ${formatCount(transactionIds.length, 'payout')} since ${backupTime} that Cartpenny can't match to a shopper.`
          : `Payouts since ${backupTime} are being compared with PayPal's history, which takes about four hours and needs the PayPal app's Transaction Search permission.`}
      </Alert>
      {isConfirming && (
        <FormDialog
          title="Compare with PayPal by hand"
          submitLabel="Every payout is listed"
          isDestructive
          isSubmitting={completion.isPending}
          onSubmit={event => {
            event.preventDefault();
            completion.mutate();
          }}
          onClose={closeDialog}>
          <Typography>
            Check that this page lists every shopper payout that PayPal has made
            since {backupTime}. Once you confirm, cash-outs are no longer held
            for the restore, and a missing payout could be paid again.
          </Typography>
          {transactionIds.length > 0 && (
            <Typography variant="body2">
              Unmatched PayPal transactions: {transactionIds.join(', ')}
            </Typography>
          )}
        </FormDialog>
      )}
    </>
  );
}
