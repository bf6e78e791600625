import {formatDateTime, type TicketSummary} from '@cartpenny/domain';
import PayoutIcon from '@mui/icons-material/AccountBalanceWalletOutlined';
import AttachmentIcon from '@mui/icons-material/AttachFile';
import ReceiptIcon from '@mui/icons-material/ReceiptLong';
import {List, ListItem, ListItemButton, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {Link} from 'react-router';
import TicketStatusChip from './TicketStatusChip';

interface TicketListProps {
  tickets: TicketSummary[];
  selectedId: string;
}

const iconStyle = {fontSize: 18, color: 'text.secondary'};
const rowStyle = {alignItems: 'center', gap: 0.5};

export default function TicketList({
  tickets,
  selectedId,
}: TicketListProps): ReactElement {
  return (
    <List disablePadding aria-label="Tickets">
      {tickets.map(ticket => (
        <ListItem key={ticket.id} disablePadding divider>
          <ListItemButton
            component={Link}
            to={`/tickets/${ticket.id}`}
            selected={ticket.id === selectedId}
            aria-current={ticket.id === selectedId}
            sx={{display: 'block', minWidth: 0, py: 1.25}}>
            <Stack direction="row" sx={rowStyle}>
              <Typography noWrap sx={{flex: 1, fontWeight: 700}}>
                {ticket.displayName ?? ticket.contactEmail}
              </Typography>
              <TicketStatusChip status={ticket.status} />
            </Stack>
            <Typography noWrap variant="body2" sx={{my: 0.5}}>
              {ticket.excerpt}
            </Typography>
            <Stack direction="row" sx={rowStyle}>
              <Typography
                variant="caption"
                color="textSecondary"
                sx={{flex: 1}}>
                {formatDateTime(ticket.updatedAt)}
              </Typography>
              {ticket.receiptId && (
                <ReceiptIcon titleAccess="Has a receipt" sx={iconStyle} />
              )}
              {ticket.payoutId && (
                <PayoutIcon titleAccess="Has a payout" sx={iconStyle} />
              )}
              {ticket.attachmentKey && (
                <AttachmentIcon titleAccess="Has a screenshot" sx={iconStyle} />
              )}
            </Stack>
          </ListItemButton>
        </ListItem>
      ))}
    </List>
  );
}
