import {
  decidedReceiptQuerySchema,
  formatCents,
  formatDate,
  formatDateTime,
  MAX_RECEIPT_SEARCH_LENGTH,
  type DecidedReceipt,
  type DecidedReceiptQuery,
} from '@cartpenny/domain';
import ReceiptIcon from '@mui/icons-material/ReceiptLong';
import {Card, Link} from '@mui/material';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {Link as RouterLink, useNavigate, useParams} from 'react-router';
import {api} from '../../../api';
import EmptyState from '../../../components/EmptyState';
import PageHeader from '../../../components/PageHeader';
import QueryView from '../../../components/QueryView';
import SearchField from '../../../components/SearchField';
import ShowMoreButton from '../../../components/ShowMoreButton';
import DataTable, {type TableColumn} from '../../../components/DataTable';
import OptionFilter from '../../../components/OptionFilter';
import {getReceiptPath, REVIEW_QUERY_KEY} from '../reviewQueries';
import StatusLabel, {getStatusText} from '../StatusLabel';
import ReceiptDialog from './ReceiptDialog';

const STATUS_OPTIONS = decidedReceiptQuerySchema.shape.status
  .unwrap()
  .options.map(value => ({value, label: getStatusText(value)}));
const DECIDED_BY_OPTIONS: {
  value: DecidedReceiptQuery['decidedBy'];
  label: string;
}[] = [
  {value: 'reviewer', label: 'A reviewer'},
  {value: 'server', label: 'Automatic'},
];

const COLUMNS: TableColumn<DecidedReceipt>[] = [
  {
    heading: 'Receipt',
    renderCell: ({id, retailerName, purchaseDate}) => (
      <Link component={RouterLink} to={getReceiptPath(id)}>
        {retailerName ?? 'Unknown store'}, {formatDate(purchaseDate)}
      </Link>
    ),
  },
  {
    heading: 'Total',
    align: 'right',
    renderCell: ({totalCents}) =>
      totalCents !== null && formatCents(totalCents),
  },
  {heading: 'Shopper', renderCell: ({shopperEmail}) => shopperEmail},
  {
    heading: 'Result',
    renderCell: ({status}) => <StatusLabel status={status} />,
  },
  {heading: 'Decided', renderCell: ({decidedAt}) => formatDateTime(decidedAt)},
  {
    heading: 'By',
    renderCell: ({reviewerEmail, isAutomatic}) =>
      isAutomatic ? 'Automatic' : (reviewerEmail ?? 'A former reviewer'),
  },
];

export default function DecidedReceiptsPage(): ReactElement {
  const {'*': receiptId} = useParams();
  const navigate = useNavigate();
  const [filter, setFilter] = useState<DecidedReceiptQuery>({search: ''});
  const query = useInfiniteQuery({
    queryKey: [...REVIEW_QUERY_KEY, 'decided', filter],
    queryFn: ({pageParam: cursor, signal}) =>
      api.reviews.searchDecidedReceipts({query: {...filter, cursor}, signal}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({nextCursor}) => nextCursor,
    select: ({pages}) => pages.flatMap(({receipts}) => receipts),
    placeholderData: keepPreviousData,
  });
  const isFiltered = Object.values(filter).some(Boolean);

  return (
    <>
      <PageHeader title="Decided receipts">
        <SearchField
          placeholder="E-mail, store, total or id"
          maxLength={MAX_RECEIPT_SEARCH_LENGTH}
          value={filter.search}
          onChange={search => setFilter({...filter, search})}
        />
        <OptionFilter
          label="Result"
          options={STATUS_OPTIONS}
          value={filter.status}
          onChange={status => setFilter({...filter, status})}
        />
        <OptionFilter
          label="Decided by"
          options={DECIDED_BY_OPTIONS}
          value={filter.decidedBy}
          onChange={decidedBy => setFilter({...filter, decidedBy})}
        />
      </PageHeader>
      <QueryView query={query}>
        {receipts => (
          <Card sx={{flexShrink: 0}}>
            {receipts.length > 0 ? (
              <DataTable
                label="Decided receipts"
                columns={COLUMNS}
                rows={receipts}
              />
            ) : (
              <EmptyState
                Icon={ReceiptIcon}
                title={isFiltered ? 'No receipts match' : 'No decisions yet'}
                message={
                  isFiltered
                    ? 'Try the start of an e-mail address, or clear a filter.'
                    : 'Receipts appear here once they are decided.'
                }
              />
            )}
            <ShowMoreButton query={query} />
          </Card>
        )}
      </QueryView>
      {receiptId && (
        <ReceiptDialog
          receiptId={receiptId}
          onClose={() => navigate('/receipts/decided')}
        />
      )}
    </>
  );
}
