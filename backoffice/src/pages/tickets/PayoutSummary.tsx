import {
  formatCents,
  formatDateTime,
  formatPayoutDestination,
  PAYOUT_METHOD_LABELS,
  type StaffTicket,
} from '@cartpenny/domain';
import {Card, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {getStatusAppearance} from '../payouts/describePayout';
import DetailList from '../../components/DetailList';

export default function PayoutSummary({
  payout,
}: {
  payout: NonNullable<StaffTicket['payout']>;
}): ReactElement {
  const valuesByLabel = {
    Status:
      getStatusAppearance(payout).label +
      (payout.status === 'failed' ? ', funds restored' : ''),
    Reason: payout.failureMessage,
    Method: PAYOUT_METHOD_LABELS[payout.method],
    To: payout.destination && formatPayoutDestination(payout.destination),
    Requested: formatDateTime(payout.createdAt),
    Settled: payout.settledAt && formatDateTime(payout.settledAt),
    'PayPal status': payout.providerStatus,
    'PayPal batch': payout.externalId,
    'Payout id': payout.id,
  };
  return (
    <Card sx={{p: 2}}>
      <Typography variant="h2" sx={{mb: 2}}>
        Payout of {formatCents(payout.amountCents)}
      </Typography>
      <DetailList valuesByLabel={valuesByLabel} />
    </Card>
  );
}
