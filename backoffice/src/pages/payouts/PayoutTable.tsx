import {formatCents, formatDateTime, type StaffPayout} from '@cartpenny/domain';
import {
  Button,
  Chip,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material';
import type {ReactElement} from 'react';
import ShopperLink from '../../components/ShopperLink';
import {
  describeDestination,
  describeShopper,
  describeStatusReason,
  getStatusAppearance,
} from './describePayout';

interface PayoutTableProps {
  payouts: StaffPayout[];
  onOpen(payoutId: string): void;
}

export default function PayoutTable({
  payouts,
  onOpen,
}: PayoutTableProps): ReactElement {
  return (
    <Table aria-label="Payouts">
      <TableHead>
        <TableRow>
          <TableCell>Requested</TableCell>
          <TableCell>Shopper and destination</TableCell>
          <TableCell align="right">Amount</TableCell>
          <TableCell>Status</TableCell>
          <TableCell>Reason and PayPal batch</TableCell>
          <TableCell align="right">Action</TableCell>
        </TableRow>
      </TableHead>
      <TableBody>
        {payouts.map(payout => {
          const isActionable = payout.isHeld || payout.needsStaff;
          const actionLabel = isActionable ? 'Review' : 'Details';
          const amount = formatCents(payout.amountCents);
          return (
            <TableRow key={payout.id}>
              <TableCell sx={{whiteSpace: 'nowrap'}}>
                {formatDateTime(payout.createdAt)}
              </TableCell>
              <TableCell sx={{overflowWrap: 'anywhere'}}>
                <ShopperLink id={payout.userId} email={payout.userEmail} />
                <Typography variant="body2" color="textSecondary">
                  {describeDestination(payout)}
                </Typography>
              </TableCell>
              <TableCell align="right" sx={{fontWeight: 700}}>
                {amount}
              </TableCell>
              <TableCell>
                <Chip
                  size="small"
                  variant="outlined"
                  {...getStatusAppearance(payout)}
                />
              </TableCell>
              <TableCell sx={{overflowWrap: 'anywhere'}}>
                {describeStatusReason(payout)}
                <Typography variant="body2" color="textSecondary">
                  {payout.externalId}
                </Typography>
              </TableCell>
              <TableCell align="right">
                <Button
                  size="small"
                  variant={isActionable ? 'contained' : 'text'}
                  aria-label={`${actionLabel}: ${amount} for ${describeShopper(payout)}`}
                  onClick={() => onOpen(payout.id)}>
                  {actionLabel}
                </Button>
              </TableCell>
            </TableRow>
          );
        })}
      </TableBody>
    </Table>
  );
}
