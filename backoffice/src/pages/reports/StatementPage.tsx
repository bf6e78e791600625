import {
  brandStatementQuerySchema,
  formatBrand,
  formatCents,
  getEarlierMonth,
  getMonthRange,
  getStatementFileName,
  type BrandReportRow,
  type BrandStatement,
  type BrandStatementQuery,
} from '@cartpenny/domain';
import StatementIcon from '@mui/icons-material/RequestQuoteOutlined';
import {Alert, Card, MenuItem, Stack, TextField} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {range, union} from 'es-toolkit';
import type {ReactElement} from 'react';
import {api} from '../../api';
import type {TableColumn} from '../../components/DataTable';
import DownloadButton from '../../components/DownloadButton';
import EmptyState from '../../components/EmptyState';
import FilterBar from '../../components/FilterBar';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import SecondaryText from '../../components/SecondaryText';
import SectionCard from '../../components/SectionCard';
import SortableTable from '../../components/SortableTable';
import {useUrlFilters} from '../../components/useUrlFilters';
import BrandFilter from './BrandFilter';
import OfferFigureCards from './OfferFigureCards';
import OfferLabel from './OfferLabel';
import {
  createCostColumns,
  createCountColumn,
  describeRange,
  formatPeriod,
} from './reportFormats';
import {
  REPORT_QUERY_KEY,
  useReportOptionsQuery,
  type ReportOptions,
} from './reportQueries';

const LISTED_MONTH_COUNT = 84;
const filterSchema = brandStatementQuerySchema.partial();

const OFFER_COLUMN: TableColumn<BrandReportRow> = {
  heading: 'Offer',
  total: 'Total',
  renderCell: row => (
    <OfferLabel offerId={row.offerId!}>{row.offerTitle}</OfferLabel>
  ),
  getSortValue: row => row.offerTitle!,
};
const LINE_COLUMNS: TableColumn<BrandReportRow>[] = [
  OFFER_COLUMN,
  {
    heading: 'Retailer',
    renderCell: row => row.retailerName,
    getSortValue: row => row.retailerName!,
  },
  {
    heading: 'Cash back each',
    align: 'right',
    renderCell: row => formatCents(row.amountCents!),
  },
];

function StatementView({statement}: {statement: BrandStatement}): ReactElement {
  const {rows, total} = statement;
  const costRows = rows.filter(({amountCents}) => amountCents !== null);
  const activationRows = rows.filter(({activationCount}) => activationCount);
  return (
    <Stack spacing={2}>
      <SecondaryText>
        {describeRange(statement)} A later reversal appears on that month's
        statement.
      </SecondaryText>
      {!statement.isFinal && (
        <Alert severity="info">
          This month hasn't ended, so these figures can still change.
        </Alert>
      )}
      <OfferFigureCards total={total} />
      <SectionCard
        title="Cost by offer and retailer"
        emptyMessage={
          costRows.length === 0 && 'No redemptions or reversals in this month.'
        }>
        <SortableTable<BrandReportRow>
          label="Cost by offer and retailer"
          columns={[...LINE_COLUMNS, ...createCostColumns(total)]}
          rows={costRows}
        />
      </SectionCard>
      <SectionCard
        title="Activations by offer"
        emptyMessage={
          activationRows.length === 0 && 'No activations in this month.'
        }>
        <SortableTable<BrandReportRow>
          label="Activations by offer"
          columns={[
            OFFER_COLUMN,
            createCountColumn('Activations', 'activationCount', total),
          ]}
          rows={activationRows}
        />
      </SectionCard>
    </Stack>
  );
}

function LoadedStatement(filters: BrandStatementQuery): ReactElement {
  const query = useQuery({
    queryKey: [REPORT_QUERY_KEY, 'statement', filters],
    queryFn: ({signal}) =>
      api.reports.getBrandStatement({query: filters, signal}),
  });
  return (
    <QueryView query={query}>
      {statement => <StatementView statement={statement} />}
    </QueryView>
  );
}

function FilteredStatement({today, brands}: ReportOptions): ReactElement {
  const [{brand, month = getEarlierMonth(today, 1)}, updateFilters] =
    useUrlFilters(filterSchema);
  const months = range(LISTED_MONTH_COUNT).map(monthCount =>
    getEarlierMonth(today, monthCount),
  );
  return (
    <>
      <PageHeader
        title={
          brand === undefined
            ? 'Statements'
            : `Statement for ${formatBrand(brand)}, ${formatPeriod(month)}`
        }>
        {brand !== undefined && (
          <DownloadButton
            fileName={getStatementFileName(
              {brand, month},
              getMonthRange(month).endDate < today,
            )}
            fetchFile={options =>
              api.reports.downloadBrandStatement({
                ...options,
                query: {brand, month},
              })
            }
          />
        )}
      </PageHeader>
      <FilterBar>
        <BrandFilter
          brands={brands}
          value={brand}
          onChange={value => updateFilters({brand: value, month})}
        />
        <TextField
          select
          label="Month"
          value={month}
          sx={{width: 168}}
          onChange={event => updateFilters({month: event.target.value})}>
          {union(months, [month]).map(value => (
            <MenuItem key={value} value={value}>
              {formatPeriod(value)}
            </MenuItem>
          ))}
        </TextField>
      </FilterBar>
      {brand === undefined ? (
        <Card>
          <EmptyState
            Icon={StatementIcon}
            title="Choose a brand"
            message="A statement lists what a brand's offers cost in one month. It names no shopper."
          />
        </Card>
      ) : (
        <LoadedStatement brand={brand} month={month} />
      )}
    </>
  );
}

export default function StatementPage(): ReactElement {
  return (
    <QueryView query={useReportOptionsQuery()}>
      {options => <FilteredStatement {...options} />}
    </QueryView>
  );
}
