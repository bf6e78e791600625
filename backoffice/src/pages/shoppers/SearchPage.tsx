import {
  formatCents,
  formatCount,
  formatDate,
  getRegionName,
  MAX_STAFF_SEARCH_LENGTH,
  shopperSearchSchema,
  type ShopperSummary,
} from '@cartpenny/domain';
import SearchIcon from '@mui/icons-material/PersonSearchOutlined';
import {Alert, Stack} from '@mui/material';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {api} from '../../api';
import DataTable, {type TableColumn} from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import SearchField from '../../components/SearchField';
import SectionCard from '../../components/SectionCard';
import ShopperLink from '../../components/ShopperLink';
import {useUrlFilters} from '../../components/useUrlFilters';
import AccountChips from './AccountChips';
import {SHOPPER_QUERY_KEY} from './shopperQueries';

const COLUMNS: TableColumn<ShopperSummary>[] = [
  {heading: 'E-mail', renderCell: shopper => <ShopperLink {...shopper} />},
  {heading: 'Name', renderCell: ({displayName}) => displayName},
  {heading: 'Region', renderCell: ({region}) => getRegionName(region)},
  {heading: 'Joined', renderCell: ({createdAt}) => formatDate(createdAt)},
  {heading: 'Status', renderCell: shopper => <AccountChips {...shopper} />},
  {
    heading: 'Balance',
    align: 'right',
    renderCell: ({balanceCents}) => formatCents(balanceCents),
  },
];

export default function SearchPage(): ReactElement {
  const [filters, updateFilters] = useUrlFilters(shopperSearchSchema);
  const query = useQuery({
    queryKey: [SHOPPER_QUERY_KEY, filters],
    queryFn: async ({signal}) => ({
      ...filters,
      ...(await api.shoppers.searchShoppers({query: filters, signal})),
    }),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <PageHeader title="Shoppers">
        <SearchField
          autoFocus
          placeholder="E-mail, name, payout destination or any id"
          maxLength={MAX_STAFF_SEARCH_LENGTH}
          width={420}
          value={filters.search}
          onChange={search => updateFilters({search: search || undefined})}
        />
      </PageHeader>
      <QueryView query={query}>
        {({search, shoppers, hasMore, deletedAccountCount}) => (
          <Stack spacing={2}>
            {deletedAccountCount > 0 && (
              <Alert severity="info">
                This matches{' '}
                {formatCount(deletedAccountCount, 'deleted account')}. A deleted
                account has no record.
              </Alert>
            )}
            {search && hasMore && (
              <Alert severity="info">
                More shoppers match than are listed. Type more to narrow the
                search.
              </Alert>
            )}
            <SectionCard title={search ? 'Matches' : 'Newest accounts'}>
              {shoppers.length > 0 ? (
                <DataTable label="Shoppers" columns={COLUMNS} rows={shoppers} />
              ) : (
                <EmptyState
                  Icon={SearchIcon}
                  title="No shoppers match"
                  message="Try the start of a name or address, an @domain, a phone number, a ticket's #reference, or the id of a receipt or payout."
                />
              )}
            </SectionCard>
          </Stack>
        )}
      </QueryView>
    </>
  );
}
