import {
  MAX_PAYOUT_SEARCH_LENGTH,
  payoutSearchSchema,
  type PayoutSearch,
} from '@cartpenny/domain';
import WalletIcon from '@mui/icons-material/AccountBalanceWalletOutlined';
import {Alert, Card, Pagination} from '@mui/material';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {api} from '../../api';
import ChoiceFilter from '../../components/ChoiceFilter';
import EmptyState from '../../components/EmptyState';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import SearchField from '../../components/SearchField';
import {useUrlFilters} from '../../components/useUrlFilters';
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

const criteriaSchema = payoutSearchSchema.extend({
  filter: payoutSearchSchema.shape.filter.default('all'),
});

export default function PayoutsPage(): ReactElement {
  const [criteria, setCriteria] = useUrlFilters(criteriaSchema);
  const [openPayoutId, setOpenPayoutId] = useState<string | null>(null);
  const query = useQuery({
    queryKey: [PAYOUT_QUERY_KEY, criteria],
    queryFn: ({signal}) => api.payouts.searchPayouts({query: criteria, signal}),
    placeholderData: keepPreviousData,
    refetchInterval: PAYOUT_REFETCH_INTERVAL_MS,
  });

  const updateCriteria = (changes: Partial<PayoutSearch>): void =>
    setCriteria({pageIndex: undefined, ...changes});
  const isFiltered = criteria.filter !== 'all' || criteria.search !== '';
  const pageCount = criteria.pageIndex + (query.data?.hasNextPage ? 2 : 1);

  return (
    <>
      <PageHeader title="Payouts">
        <ChoiceFilter
          label="Status"
          labelsByValue={{
            ...FILTER_LABELS,
            ...(query.data && {
              actionable: `${FILTER_LABELS.actionable} (${query.data.actionableCount})`,
            }),
          }}
          value={criteria.filter}
          onChange={filter => updateCriteria({filter})}
        />
        <SearchField
          placeholder="E-mail, destination or any id"
          maxLength={MAX_PAYOUT_SEARCH_LENGTH}
          value={criteria.search}
          onChange={search => updateCriteria({search: search || undefined})}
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
