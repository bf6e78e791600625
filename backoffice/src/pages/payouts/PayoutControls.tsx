import {formatCents} from '@cartpenny/domain';
import {
  Alert,
  Button,
  Card,
  FormControlLabel,
  Stack,
  Switch,
  Typography,
} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {api} from '../../api';
import HoldAmountDialog from './HoldAmountDialog';
import {
  PAYOUT_QUERY_KEY,
  PAYOUT_REFETCH_INTERVAL_MS,
  usePayoutMutation,
} from './payoutQueries';
import ReconciliationAlert from './ReconciliationAlert';

/** The pause switch and the hold amount, and alerts that concern every payout. */
export default function PayoutControls(): ReactElement | null {
  const {data: settings} = useQuery({
    queryKey: [PAYOUT_QUERY_KEY, 'settings'],
    queryFn: () => api.payouts.getSettings(),
    refetchInterval: PAYOUT_REFETCH_INTERVAL_MS,
  });
  const pause = usePayoutMutation(
    (isPaused: boolean) => api.payouts.updateSettings({body: {isPaused}}),
    'Setting saved.',
  );
  const [isEditingAmount, setIsEditingAmount] = useState(false);
  if (!settings) {
    return null;
  }
  return (
    <Stack spacing={2} sx={{mb: 2}}>
      <Card
        sx={{
          display: 'flex',
          alignItems: 'center',
          flexWrap: 'wrap',
          gap: 1,
          px: 2,
          py: 1,
        }}>
        <FormControlLabel
          label="Pause all payouts"
          sx={{mr: 'auto'}}
          control={
            <Switch
              checked={pause.isPending ? pause.variables : settings.isPaused}
              onChange={(_event, isPaused) =>
                !pause.isPending && pause.mutate(isPaused)
              }
            />
          }
        />
        <Typography color="textSecondary">
          Held: shared destinations, and over{' '}
          {formatCents(settings.holdAboveCents)} in 24 hours
        </Typography>
        <Button onClick={() => setIsEditingAmount(true)}>Change amount</Button>
      </Card>
      {settings.isPaused && (
        <Alert severity="warning">
          Payouts are paused. Shoppers can still cash out, and are told of the
          delay. Their money is sent when you turn the switch off.
        </Alert>
      )}
      {settings.reconciliations.length > 0 && (
        <ReconciliationAlert reconciliations={settings.reconciliations} />
      )}
      {isEditingAmount && (
        <HoldAmountDialog
          holdAboveCents={settings.holdAboveCents}
          onClose={() => setIsEditingAmount(false)}
        />
      )}
    </Stack>
  );
}
