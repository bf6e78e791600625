import {hasStaffRole, type StaffTicket} from '@cartpenny/domain';
import {Alert, Card, Divider, Stack} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {api} from '../../api';
import QueryView from '../../components/QueryView';
import {useCurrentUser} from '../../currentUser';
import ReceiptSummary from '../review/ReceiptSummary';
import Conversation from './Conversation';
import PayoutSummary from './PayoutSummary';
import ReplyForm from './ReplyForm';
import TicketHeader from './TicketHeader';
import {TICKET_QUERY_KEY, TICKET_REFETCH_INTERVAL_MS} from './ticketQueries';

function TicketPanes({ticket}: {ticket: StaffTicket}): ReactElement {
  const canAnswer = hasStaffRole(useCurrentUser().staffRoles, 'support');
  return (
    <Stack direction={{lg: 'row'}} sx={{height: {lg: '100%'}, gap: 2}}>
      <Card
        sx={{flex: 1, minWidth: 0, display: 'flex', flexDirection: 'column'}}>
        <TicketHeader ticket={ticket} canChangeStatus={canAnswer} />
        <Divider />
        <Conversation ticket={ticket} />
        <Divider />
        {canAnswer ? (
          <ReplyForm ticket={ticket} />
        ) : (
          <Alert severity="info" sx={{m: 2}}>
            Replying and closing need the support role.
          </Alert>
        )}
      </Card>
      {(ticket.receiptId || ticket.payout) && (
        <Stack
          sx={{
            width: {lg: ticket.receiptId ? '56%' : '42%'},
            gap: 2,
            overflow: 'auto',
            '& > *': {flexShrink: 0},
          }}>
          {ticket.receiptId && (
            <ReceiptSummary receiptId={ticket.receiptId} ticketId={ticket.id} />
          )}
          {ticket.payout && <PayoutSummary payout={ticket.payout} />}
        </Stack>
      )}
    </Stack>
  );
}

export default function TicketDetail({
  ticketId,
}: {
  ticketId: string;
}): ReactElement {
  const ticketQuery = useQuery({
    queryKey: [TICKET_QUERY_KEY, ticketId],
    queryFn: () => api.tickets.getStaffTicket({params: {ticketId}}),
    refetchInterval: TICKET_REFETCH_INTERVAL_MS,
  });
  return (
    <QueryView query={ticketQuery}>
      {ticket => <TicketPanes ticket={ticket} />}
    </QueryView>
  );
}
