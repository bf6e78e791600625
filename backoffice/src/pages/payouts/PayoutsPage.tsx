import {
  formatCents,
  formatDateTime,
  formatPayoutDestination,
  PAYOUT_METHOD_LABELS,
  SECOND_MS,
  type StaffPayout,
} from '@cartpenny/domain';
import TaskAltIcon from '@mui/icons-material/TaskAlt';
import {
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
      <TableCell>{payout.userEmail ?? 'Deleted account'}</TableCell>
      <TableCell>
        {PAYOUT_METHOD_LABELS[payout.method]} ·{' '}
        {formatPayoutDestination(payout.destination ?? '')}
      </TableCell>
      <TableCell align="right" sx={{fontWeight: 700}}>
        {formatCents(payout.amountCents)}
      </TableCell>
      <TableCell>
        <Chip size="small" label={payout.providerStatus ?? 'Queued'} />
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
          'Resending automatically'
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
