import {
  canSettlePayout,
  formatCents,
  type StaffPayoutDetail,
} from '@cartpenny/domain';
import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {api} from '../../api';
import QueryView from '../../components/QueryView';
import PayoutDetails from './PayoutDetails';
import {PAYOUT_QUERY_KEY, usePayoutMutation} from './payoutQueries';
import RefusalDialog from './RefusalDialog';
import SettlementDialog from './SettlementDialog';

interface PayoutDialogProps {
  payoutId: string;
  onClose(): void;
}

/** One payout, with the decisions that it is waiting for. */
export default function PayoutDialog({
  payoutId,
  onClose,
}: PayoutDialogProps): ReactElement {
  const params = {payoutId};
  const query = useQuery({
    queryKey: [PAYOUT_QUERY_KEY, payoutId],
    queryFn: () => api.payouts.getStaffPayout({params}),
    gcTime: 0,
  });
  const release = usePayoutMutation(
    ({holdReasons}: StaffPayoutDetail) =>
      api.payouts.releasePayout({params, body: {holdReasons}}),
    'Payout released.',
    onClose,
  );
  const [formName, setFormName] = useState<'refusal' | 'settlement' | null>(
    null,
  );
  const payout = query.data;

  if (payout && formName) {
    const Form = formName === 'refusal' ? RefusalDialog : SettlementDialog;
    return <Form payout={payout} onClose={onClose} />;
  }
  return (
    <Dialog open fullWidth onClose={onClose}>
      <DialogTitle>
        Payout{payout && ` of ${formatCents(payout.amountCents)}`}
      </DialogTitle>
      <DialogContent tabIndex={0}>
        {payout?.isHeld && canSettlePayout(payout) && (
          <Alert severity="warning" sx={{mb: 2}}>
            Before you release it, search PayPal's activity for the shopper id.
            If PayPal has a payout that is not listed here, settle this one as
            paid instead.
          </Alert>
        )}
        <QueryView query={query}>
          {data => <PayoutDetails payout={data} />}
        </QueryView>
      </DialogContent>
      <DialogActions sx={{px: 3, pb: 2}}>
        <Button variant="outlined" sx={{mr: 'auto'}} onClick={onClose}>
          Close
        </Button>
        {payout && canSettlePayout(payout) && (
          <Button
            variant={payout.isHeld ? 'outlined' : 'contained'}
            onClick={() => setFormName('settlement')}>
            Settle
          </Button>
        )}
        {payout?.isHeld && (
          <>
            <Button
              variant="outlined"
              color="error"
              onClick={() => setFormName('refusal')}>
              Refuse
            </Button>
            <Button
              variant="contained"
              loading={release.isPending}
              onClick={() => release.mutate(payout)}>
              Release {formatCents(payout.amountCents)}
            </Button>
          </>
        )}
      </DialogActions>
    </Dialog>
  );
}
