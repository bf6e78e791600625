import {
  formatCents,
  formatCount,
  formatDateTime,
  getSenderBatchId,
  type StaffPayoutDetail,
} from '@cartpenny/domain';
import {Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import ShopperLink from '../../components/ShopperLink';
import {
  describeDestination,
  describeHoldReasons,
  describeProviderStatus,
  getStatusAppearance,
} from './describePayout';
import DetailList from '../../components/DetailList';

export default function PayoutDetails({
  payout,
}: {
  payout: StaffPayoutDetail;
}): ReactElement {
  const {senderItemId, relatedAccounts} = payout;
  return (
    <Stack useFlexGap spacing={2}>
      <DetailList
        valuesByLabel={{
          Status: getStatusAppearance(payout).label,
          [payout.isHeld ? 'Held because' : 'Was held because']:
            describeHoldReasons(payout),
          'Reason given': payout.failureMessage,
          Shopper: <ShopperLink id={payout.userId} email={payout.userEmail} />,
          'Available balance':
            payout.userEmail && formatCents(payout.availableCents),
          'Other accounts owe':
            payout.mailboxDebtCents > 0
              ? formatCents(payout.mailboxDebtCents)
              : null,
          Destination: describeDestination(payout),
          Requested: formatDateTime(payout.createdAt),
          Settled: payout.settledAt && formatDateTime(payout.settledAt),
          'PayPal status': describeProviderStatus(payout),
          'PayPal batch id': payout.externalId,
          'PayPal item id': payout.externalItemId,
          'PayPal transaction': payout.externalTransactionId,
          'PayPal debug id': payout.providerDebugId,
          'Sender batch id': senderItemId && getSenderBatchId(senderItemId),
          'Sender item id': senderItemId,
          'Payout id': payout.id,
          'Shopper id': payout.userId,
        }}
      />
      {relatedAccounts.length > 0 && (
        <div>
          <Typography variant="h2" component="h3">
            Other accounts with this destination
          </Typography>
          <Stack component="ul" spacing={0.5} sx={{mt: 1, mb: 0, pl: 2.5}}>
            {relatedAccounts.map(account => (
              <Typography
                key={account.userId}
                component="li"
                variant="body2"
                sx={{overflowWrap: 'anywhere'}}>
                <ShopperLink id={account.userId} email={account.userEmail} />:{' '}
                {formatCount(account.payoutCount, 'cash-out')},{' '}
                {formatCents(account.sentCents)} sent
              </Typography>
            ))}
          </Stack>
        </div>
      )}
    </Stack>
  );
}
