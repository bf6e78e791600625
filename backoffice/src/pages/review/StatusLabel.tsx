import type {ReceiptClaim, ReceiptStatus} from '@cartpenny/domain';
import RejectedIcon from '@mui/icons-material/Cancel';
import ApprovedIcon from '@mui/icons-material/CheckCircle';
import SpendingIcon from '@mui/icons-material/ReceiptLong';
import PartialIcon from '@mui/icons-material/Rule';
import WaitingIcon from '@mui/icons-material/Schedule';
import ReversedIcon from '@mui/icons-material/Undo';
import {Stack} from '@mui/material';
import type {ReactElement} from 'react';

const STYLE_BY_STATUS = {
  submitted: {label: 'Waiting', Icon: WaitingIcon, color: 'text.secondary'},
  in_review: {label: 'In review', Icon: WaitingIcon, color: 'info.main'},
  approved: {label: 'Approved', Icon: ApprovedIcon, color: 'success.main'},
  partially_approved: {
    label: 'Partly approved',
    Icon: PartialIcon,
    color: 'warning.main',
  },
  rejected: {label: 'Rejected', Icon: RejectedIcon, color: 'error.main'},
  spending_only: {
    label: 'Spending only',
    Icon: SpendingIcon,
    color: 'text.secondary',
  },
  pending: {label: 'Waiting', Icon: WaitingIcon, color: 'text.secondary'},
  credited: {label: 'Credited', Icon: ApprovedIcon, color: 'success.main'},
  reversed: {label: 'Reversed', Icon: ReversedIcon, color: 'error.main'},
};

export function getStatusText(status: ReceiptStatus): string {
  return STYLE_BY_STATUS[status].label;
}

export default function StatusLabel({
  status,
}: {
  status: ReceiptStatus | ReceiptClaim['result'] | 'reversed';
}): ReactElement {
  const {label, Icon, color} = STYLE_BY_STATUS[status];
  return (
    <Stack
      direction="row"
      sx={{
        alignItems: 'center',
        gap: 0.5,
        flexShrink: 0,
        color,
        fontSize: 14,
        fontWeight: 600,
      }}>
      <Icon fontSize="inherit" />
      {label}
    </Stack>
  );
}
