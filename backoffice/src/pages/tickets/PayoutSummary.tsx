import {
  formatCents,
  formatDateTime,
  formatPayoutDestination,
  PAYOUT_METHOD_LABELS,
  type StaffTicket,
} from '@cartpenny/domain';
import {Box, Card, Typography} from '@mui/material';
import {Fragment, type ReactElement} from 'react';

const STATUS_LABELS = {
  requested: 'In progress',
  sent: 'Sent',
  failed: 'Failed, funds restored',
};

export default function PayoutSummary({
  payout,
}: {
  payout: NonNullable<StaffTicket['payout']>;
}): ReactElement {
  const valuesByLabel = {
    Status: payout.isUnclaimed ? 'Unclaimed' : STATUS_LABELS[payout.status],
    Method: PAYOUT_METHOD_LABELS[payout.method],
    To: payout.destination && formatPayoutDestination(payout.destination),
    Requested: formatDateTime(payout.createdAt),
    Settled: payout.settledAt && formatDateTime(payout.settledAt),
    'PayPal status': payout.providerStatus,
    'PayPal batch': payout.externalId,
    'Payout ID': payout.id,
  };
  return (
    <Card sx={{p: 2}}>
      <Typography variant="h2">
        Payout of {formatCents(payout.amountCents)}
      </Typography>
      <Box
        component="dl"
        sx={{
          display: 'grid',
          gridTemplateColumns: 'auto 1fr',
          gap: '8px 16px',
          mb: 0,
        }}>
        {Object.entries(valuesByLabel)
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <Fragment key={label}>
              <Typography component="dt" variant="body2" color="textSecondary">
                {label}
              </Typography>
              <Typography
                component="dd"
                variant="body2"
                sx={{overflowWrap: 'anywhere'}}>
                {value}
              </Typography>
            </Fragment>
          ))}
      </Box>
    </Card>
  );
}
