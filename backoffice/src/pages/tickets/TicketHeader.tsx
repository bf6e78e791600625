import {
  formatTicketReference,
  getRegionName,
  type StaffTicket,
} from '@cartpenny/domain';
import {Box, Button, Stack, Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {api} from '../../api';
import ShopperLink from '../../components/ShopperLink';
import {refetchTickets} from './ticketQueries';
import TicketStatusChip from './TicketStatusChip';

interface TicketHeaderProps {
  ticket: StaffTicket;
  canChangeStatus: boolean;
}

export default function TicketHeader({
  ticket: {id, account, appDescription, contactEmail, revision, status},
  canChangeStatus,
}: TicketHeaderProps): ReactElement {
  const isClosed = status === 'closed';
  const statusMutation = useMutation({
    mutationFn: () =>
      api.tickets.setTicketStatus({
        params: {ticketId: id},
        body: {status: isClosed ? 'open' : 'closed', seenRevision: revision},
      }),
    onSettled: refetchTickets,
  });
  return (
    <Box sx={{p: 2, overflowWrap: 'anywhere'}}>
      <Stack direction="row" sx={{alignItems: 'center', gap: 1, mb: 0.5}}>
        <Typography variant="h2">
          {account?.displayName ?? contactEmail}
        </Typography>
        <TicketStatusChip status={status} />
        {canChangeStatus && (
          <Button
            size="small"
            variant="outlined"
            loading={statusMutation.isPending}
            sx={{ml: 'auto', flexShrink: 0}}
            onClick={() => statusMutation.mutate()}>
            {isClosed ? 'Reopen ticket' : 'Close ticket'}
          </Button>
        )}
      </Stack>
      <Typography variant="body2" color="textSecondary">
        {account ? (
          <>
            <ShopperLink {...account} /> · {getRegionName(account.region)}
          </>
        ) : (
          "Guest. The address isn't verified, so share no account details."
        )}
      </Typography>
      <Typography variant="body2" color="textSecondary">
        {formatTicketReference(id)}
        {appDescription && ` · App ${appDescription}`}
      </Typography>
    </Box>
  );
}
