import {
  isPermanentRefusal,
  MAX_TICKET_SEARCH_LENGTH,
  TICKET_PAGE_SIZE,
  TICKET_STATUS_LABELS,
  TICKET_STATUSES,
  type TicketSearch,
  type TicketStatus,
} from '@cartpenny/domain';
import ForumIcon from '@mui/icons-material/ForumOutlined';
import InboxIcon from '@mui/icons-material/InboxOutlined';
import {Alert, Box, Card, Pagination, Stack, TextField} from '@mui/material';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {mapValues} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useParams} from 'react-router';
import {api} from '../../api';
import ChoiceFilter from '../../components/ChoiceFilter';
import EmptyState from '../../components/EmptyState';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import TicketDetail from './TicketDetail';
import TicketList from './TicketList';
import {TICKET_QUERY_KEY, TICKET_REFETCH_INTERVAL_MS} from './ticketQueries';

const FILTER_LABELS = {...TICKET_STATUS_LABELS, all: 'All'};

function getStatus(choice: TicketStatus | 'all'): TicketStatus | undefined {
  return choice === 'all' ? undefined : choice;
}

export default function TicketsPage(): ReactElement {
  const {'*': selectedId = ''} = useParams();
  const [filter, setFilter] = useState<TicketSearch>({
    status: 'open',
    search: '',
    pageIndex: 0,
  });
  const inboxQuery = useQuery({
    queryKey: [TICKET_QUERY_KEY, filter],
    queryFn: ({signal}) => api.tickets.searchTickets({query: filter, signal}),
    placeholderData: keepPreviousData,
    refetchInterval: TICKET_REFETCH_INTERVAL_MS,
  });

  const countTickets = (status: TicketStatus | undefined): number =>
    (status ? [status] : TICKET_STATUSES).reduce(
      (sum, countedStatus) =>
        sum + (inboxQuery.data?.countByStatus[countedStatus] ?? 0),
      0,
    );
  const pageCount = Math.max(
    filter.pageIndex + 1,
    Math.ceil(countTickets(filter.status) / TICKET_PAGE_SIZE),
  );
  const updateFilter = (changes: Partial<TicketSearch>): void =>
    setFilter({...filter, pageIndex: 0, ...changes});

  return (
    <Stack sx={{height: '100%'}}>
      <PageHeader title="Tickets">
        <ChoiceFilter
          label="Status"
          labelsByValue={mapValues(FILTER_LABELS, (label, choice) =>
            inboxQuery.data
              ? `${label} (${countTickets(getStatus(choice))})`
              : label,
          )}
          value={filter.status ?? 'all'}
          onChange={choice => updateFilter({status: getStatus(choice)})}
        />
        <TextField
          type="search"
          label="Search"
          placeholder="Name, e-mail, #reference or text"
          value={filter.search}
          slotProps={{htmlInput: {maxLength: MAX_TICKET_SEARCH_LENGTH}}}
          sx={{width: 300}}
          onChange={event => updateFilter({search: event.target.value})}
        />
      </PageHeader>
      {inboxQuery.isRefetchError && !isPermanentRefusal(inboxQuery.error) && (
        <Alert severity="warning" sx={{mb: 2}}>
          Can't reach the server. New tickets and messages will show when it's
          back.
        </Alert>
      )}
      <Stack direction="row" sx={{flex: 1, minHeight: 0, gap: 2}}>
        <Card sx={{width: 320, flexShrink: 0, overflow: 'auto'}}>
          <QueryView query={inboxQuery}>
            {({tickets}) =>
              tickets.length > 0 ? (
                <TicketList tickets={tickets} selectedId={selectedId} />
              ) : (
                <EmptyState
                  Icon={InboxIcon}
                  title={filter.search ? 'No matches' : 'No tickets'}
                  message={
                    filter.search
                      ? 'Try other words or another status.'
                      : 'Try another status, or wait for a new one.'
                  }
                />
              )
            }
          </QueryView>
          {pageCount > 1 && (
            <Pagination
              size="small"
              count={pageCount}
              page={filter.pageIndex + 1}
              sx={{p: 1.5}}
              onChange={(_event, page) => updateFilter({pageIndex: page - 1})}
            />
          )}
        </Card>
        <Box sx={{flex: 1, minWidth: 0}}>
          {selectedId ? (
            <TicketDetail key={selectedId} ticketId={selectedId} />
          ) : (
            Boolean(inboxQuery.data?.tickets.length) && (
              <EmptyState
                Icon={ForumIcon}
                title="Choose a ticket"
                message="Open tickets are listed by longest wait."
              />
            )
          )}
        </Box>
      </Stack>
    </Stack>
  );
}
