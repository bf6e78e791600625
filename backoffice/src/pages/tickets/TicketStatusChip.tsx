import {TICKET_STATUS_LABELS, type TicketStatus} from '@cartpenny/domain';
import {Chip} from '@mui/material';
import type {ReactElement} from 'react';

const STATUS_COLORS = {
  open: 'warning',
  answered: 'success',
  closed: 'default',
} as const;

export default function TicketStatusChip({
  status,
}: {
  status: TicketStatus;
}): ReactElement {
  return (
    <Chip
      component="span"
      size="small"
      variant="outlined"
      color={STATUS_COLORS[status]}
      label={TICKET_STATUS_LABELS[status]}
    />
  );
}
