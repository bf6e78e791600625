import {MAX_PAYOUT_SEARCH_LENGTH, type PayoutSearch} from '@cartpenny/domain';
import WalletIcon from '@mui/icons-material/AccountBalanceWalletOutlined';
import {
  Alert,
  Card,
  Pagination,
  TextField,
  ToggleButton,
  ToggleButtonGroup,
} from '@mui/material';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useSearchParams} from 'react-router';
import {api} from '../../api';
import EmptyState from '../../components/EmptyState';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import {describeError} from '../../describeError';
import PayoutControls from './PayoutControls';
import PayoutDialog from './PayoutDialog';
import {PAYOUT_QUERY_KEY, PAYOUT_REFETCH_INTERVAL_MS} from './payoutQueries';
import PayoutTable from './PayoutTable';

const FILTER_LABELS: Record<PayoutSearch['filter'], string> = {
  all: 'All',
  actionable: 'To review',
  unresolved: 'Unresolved',
  sent: 'Sent',
  failed: 'Failed',
};

/** `?search=` sets the initial search, for links from other pages. */
export default function PayoutsPage(): ReactElement {
  const [searchParams] = useSearchParams();
  const [criteria, setCriteria] = useState<PayoutSearch>({
    filter: 'all',
    search: searchParams.get('search') ?? '',
    pageIndex: 0,
  });
  const [openPayoutId, setOpenPayoutId] = useState<string | null>(null);
  const query = useQuery({
    queryKey: [PAYOUT_QUERY_KEY, criteria],
    queryFn: ({signal}) => api.payouts.searchPayouts({query: criteria, signal}),
    placeholderData: keepPreviousData,
    refetchInterval: PAYOUT_REFETCH_INTERVAL_MS,
  });

  const updateCriteria = (changes: Partial<PayoutSearch>): void =>
    setCriteria({...criteria, pageIndex: 0, ...changes});
  const isFiltered = criteria.filter !== 'all' || criteria.search !== '';
  const pageCount = criteria.pageIndex + (query.data?.hasNextPage ? 2 : 1);

  return (
    <>
      <PageHeader title="Payouts">
        <ToggleButtonGroup
          exclusive
          size="small"
          color="primary"
          aria-label="Status"
          value={criteria.filter}
          onChange={(_event, filter: PayoutSearch['filter'] | null) =>
            filter && updateCriteria({filter})
          }>
          {Object.entries(FILTER_LABELS).map(([filter, label]) => (
            <ToggleButton
              key={filter}
              value={filter}
              sx={{px: 1.5, color: 'text.secondary'}}>
              {label}
              {filter === 'actionable' &&
                query.data &&
                ` (${query.data.actionableCount})`}
            </ToggleButton>
          ))}
        </ToggleButtonGroup>
        <TextField
          type="search"
          label="Search"
          placeholder="E-mail, destination or any id"
          value={criteria.search}
          slotProps={{htmlInput: {maxLength: MAX_PAYOUT_SEARCH_LENGTH}}}
          sx={{width: 300}}
          onChange={event => updateCriteria({search: event.target.value})}
        />
      </PageHeader>
      <PayoutControls />
      {query.isRefetchError && (
        <Alert severity="error" sx={{mb: 1}}>
          {describeError(query.error)}
        </Alert>
      )}
      <QueryView query={query}>
        {({payouts}) => (
          <Card>
            {payouts.length > 0 ? (
              <PayoutTable payouts={payouts} onOpen={setOpenPayoutId} />
            ) : (
              <EmptyState
                Icon={WalletIcon}
                title={isFiltered ? 'No matching payouts' : 'No payouts yet'}
                message={
                  isFiltered
                    ? 'Try another status, a whole id or the start of an address.'
                    : "Every shopper's cash-out will appear here."
                }
              />
            )}
            {pageCount > 1 && (
              <Pagination
                count={pageCount}
                page={criteria.pageIndex + 1}
                sx={{p: 1.5}}
                onChange={(_event, page) =>
                  updateCriteria({pageIndex: page - 1})
                }
              />
            )}
          </Card>
        )}
      </QueryView>
      {openPayoutId && (
        <PayoutDialog
          payoutId={openPayoutId}
          onClose={() => setOpenPayoutId(null)}
        />
      )}
    </>
  );
}
