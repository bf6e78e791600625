import {
  formatCents,
  formatDateTime,
  SECOND_MS,
  type StaffPayout,
} from '@cartpenny/domain';
import TaskAltIcon from '@mui/icons-material/TaskAlt';
import {
  Alert,
  Button,
  Card,
  Chip,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {api} from '../../api';
import EmptyState from '../../components/EmptyState';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import {describeError} from '../../describeError';
import {
  describeDestination,
  describeProviderStatus,
  describeShopper,
} from './describePayout';
import SettlementDialog from './SettlementDialog';

function PayoutRow({
  payout,
  onSettle,
}: {
  payout: StaffPayout;
  onSettle(): void;
}): ReactElement {
  return (
    <TableRow>
      <TableCell>{formatDateTime(payout.createdAt)}</TableCell>
      <TableCell>{describeShopper(payout)}</TableCell>
      <TableCell>{describeDestination(payout)}</TableCell>
      <TableCell align="right" sx={{fontWeight: 700}}>
        {formatCents(payout.amountCents)}
      </TableCell>
      <TableCell>
        <Chip
          size="small"
          variant="outlined"
          color={payout.needsStaff ? 'warning' : 'default'}
          label={describeProviderStatus(payout)}
        />
      </TableCell>
      <TableCell align="right">{payout.attemptCount}</TableCell>
      <TableCell sx={{color: 'text.secondary'}}>
        {payout.needsStaff ? (
          <Button variant="contained" size="small" onClick={onSettle}>
            Settle
          </Button>
        ) : payout.externalId ? (
          'Waiting for PayPal'
        ) : (
          'Sending automatically'
        )}
      </TableCell>
    </TableRow>
  );
}

export default function PayoutsPage(): ReactElement {
  const query = useQuery({
    queryKey: ['unresolvedPayouts'],
    queryFn: () => api.payouts.listUnresolvedPayouts(),
    refetchInterval: 10 * SECOND_MS,
  });
  const [selectedPayout, setSelectedPayout] = useState<StaffPayout | null>(
    null,
  );

  const handleDialogClose = (): void => {
    setSelectedPayout(null);
    void query.refetch();
  };

  return (
    <>
      <PageHeader title="Unresolved payouts" />
      {query.isRefetchError && (
        <Alert severity="error" sx={{mb: 1}}>
          {describeError(query.error)}
        </Alert>
      )}
      <QueryView query={query}>
        {({payouts}) => (
          <Card>
            {payouts.length === 0 ? (
              <EmptyState
                Icon={TaskAltIcon}
                title="Every payout is settled"
                message="A payout appears here until PayPal gives its final result."
              />
            ) : (
              <Table>
                <TableHead>
                  <TableRow>
                    <TableCell>Requested</TableCell>
                    <TableCell>Shopper</TableCell>
                    <TableCell>Destination</TableCell>
                    <TableCell align="right">Amount</TableCell>
                    <TableCell>PayPal status</TableCell>
                    <TableCell align="right">Attempts</TableCell>
                    <TableCell>Next step</TableCell>
                  </TableRow>
                </TableHead>
                <TableBody>
                  {payouts.map(payout => (
                    <PayoutRow
                      key={payout.id}
                      payout={payout}
                      onSettle={() => setSelectedPayout(payout)}
                    />
                  ))}
                </TableBody>
              </Table>
            )}
          </Card>
        )}
      </QueryView>
      {selectedPayout && (
        <SettlementDialog payout={selectedPayout} onClose={handleDialogClose} />
      )}
    </>
  );
}
