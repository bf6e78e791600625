import {
  formatCents,
  formatDate,
  formatDateTime,
  getInitialPurchase,
} from '@cartpenny/domain';
import {Card, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import QueryView from '../../components/QueryView';
import ClaimList from './ClaimList';
import ImageViewer from './photos/ImageViewer';
import {useReceiptQuery, useRetailers} from './reviewQueries';
import SourceLabel from './SourceLabel';
import StatusLabel from './StatusLabel';

interface ReceiptSummaryProps {
  receiptId: string;
  /** Recorded in the audit entry of a credit. */
  ticketId?: string;
}

/** A receipt for any staff member. The photo is beside the values from a width of 560 px, and above them otherwise. */
export default function ReceiptSummary({
  receiptId,
  ticketId,
}: ReceiptSummaryProps): ReactElement {
  const retailers = useRetailers();
  const query = useReceiptQuery(receiptId);
  return (
    <QueryView query={query}>
      {receipt => {
        const {retailerId, purchaseDate, totalCents} =
          getInitialPurchase(receipt);
        const retailer = retailers.find(({id}) => id === retailerId);
        return (
          <Card
            key={receipt.id}
            component="section"
            aria-label="Receipt"
            sx={{display: 'flex', flexWrap: 'wrap', flexShrink: 0}}>
            <Stack sx={{flex: '1 1 280px', minWidth: 0, minHeight: 480}}>
              <ImageViewer label="Receipt" images={receipt.images} />
            </Stack>
            <Stack spacing={1.5} sx={{flex: '1 1 280px', minWidth: 0, p: 2}}>
              <Stack spacing={0.5}>
                <Stack
                  direction="row"
                  sx={{
                    gap: 1,
                    alignItems: 'center',
                    justifyContent: 'space-between',
                  }}>
                  <Typography variant="h2">
                    {retailer?.name ?? 'Unknown store'}
                  </Typography>
                  <StatusLabel status={receipt.status} />
                </Stack>
                <Typography variant="body2">
                  {formatDate(purchaseDate)} ·{' '}
                  {totalCents === null ? 'No total' : formatCents(totalCents)}
                </Typography>
                <Typography variant="caption" color="textSecondary">
                  Sent {formatDateTime(receipt.submittedAt)}
                  {receipt.decidedAt &&
                    ` · decided ${formatDateTime(receipt.decidedAt)}`}
                </Typography>
                <SourceLabel receipt={receipt} />
                {receipt.rejectReason && (
                  <Typography variant="body2" color="error">
                    {receipt.rejectReason}
                  </Typography>
                )}
              </Stack>
              <ClaimList receipt={receipt} ticketId={ticketId} />
            </Stack>
          </Card>
        );
      }}
    </QueryView>
  );
}
