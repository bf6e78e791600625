import {
  brandReportQuerySchema,
  completeDateRange,
  getGroupInterval,
  getPeriodId,
  getReportFileName,
  listPeriodStartDates,
  REPORT_GROUP_LABELS,
  type BrandReport,
  type BrandReportQuery,
  type ReportInterval,
} from '@cartpenny/domain';
import {Chip, Stack} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {keyBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {api} from '../../api';
import ChoiceFilter from '../../components/ChoiceFilter';
import DownloadButton from '../../components/DownloadButton';
import FilterBar from '../../components/FilterBar';
import OptionFilter from '../../components/OptionFilter';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import SecondaryText from '../../components/SecondaryText';
import SectionCard from '../../components/SectionCard';
import SortableTable from '../../components/SortableTable';
import {useUrlFilters} from '../../components/useUrlFilters';
import {useRetailerOptions} from '../catalog/catalogQueries';
import AmountChart from './AmountChart';
import BrandFilter from './BrandFilter';
import {createBrandReportColumns} from './brandReportColumns';
import DateRangeFilter from './DateRangeFilter';
import OfferFigureCards from './OfferFigureCards';
import {describeRange} from './reportFormats';
import {
  REPORT_QUERY_KEY,
  useReportOptionsQuery,
  type ReportOptions,
} from './reportQueries';

function OfferChip({id, onClear}: {id: string; onClear(): void}): ReactElement {
  const {data: offer} = useQuery({
    queryKey: [REPORT_QUERY_KEY, 'offer', id],
    queryFn: () => api.catalog.getOffer({params: {id}}),
  });
  const label = offer?.title ?? 'One offer';
  return (
    <Chip
      label={label}
      aria-label={`Clear the filter: ${label}`}
      onClick={onClear}
      onDelete={onClear}
    />
  );
}

function CostChart({
  report,
  interval,
}: {
  report: BrandReport;
  interval: ReportInterval;
}): ReactElement {
  const rowsByPeriodId = keyBy(report.rows, ({periodId}) => periodId!);
  const periodIds = listPeriodStartDates(report, interval).map(date =>
    getPeriodId(date, interval),
  );
  return (
    <AmountChart
      title={`Cost by ${interval}`}
      periodIds={periodIds}
      series={[
        {
          label: 'Cost',
          color: 'primary',
          amountsCents: periodIds.map(id => rowsByPeriodId[id]?.costCents ?? 0),
        },
      ]}
    />
  );
}

function ReportView({
  report,
  filters,
}: {
  report: BrandReport;
  filters: BrandReportQuery;
}): ReactElement {
  const {rows, total} = report;
  const interval = getGroupInterval(filters.groupBy);
  const title = `By ${filters.groupBy}`;
  return (
    <Stack spacing={2}>
      <SecondaryText>
        {describeRange(report)} A reversal counts on the day that it was made.
        {total.activationCount === null &&
          ' Activations are left out, because they have no retailer.'}
      </SecondaryText>
      <OfferFigureCards total={total} />
      {interval && rows.length > 0 && (
        <CostChart report={report} interval={interval} />
      )}
      <SectionCard
        title={title}
        emptyMessage={
          rows.length === 0 &&
          'Nothing in this period. Choose a longer one, or clear a filter.'
        }>
        <SortableTable
          label={title}
          columns={createBrandReportColumns(filters, total)}
          rows={rows}
        />
      </SectionCard>
    </Stack>
  );
}

function FilteredReport({today, brands}: ReportOptions): ReactElement {
  const [urlFilters, updateFilters] = useUrlFilters(brandReportQuerySchema);
  const filters = {
    ...urlFilters,
    ...completeDateRange(
      urlFilters,
      today,
      getGroupInterval(urlFilters.groupBy),
    ),
  };
  const retailerOptions = useRetailerOptions();
  const query = useQuery({
    queryKey: [REPORT_QUERY_KEY, 'brands', filters],
    queryFn: ({signal}) => api.reports.getBrandReport({query: filters, signal}),
  });
  return (
    <>
      <PageHeader title="Brand reports">
        <ChoiceFilter
          label="Group by"
          labelsByValue={REPORT_GROUP_LABELS}
          value={filters.groupBy}
          onChange={groupBy => updateFilters({groupBy})}
        />
        <DownloadButton
          fileName={getReportFileName('redemptions', filters.groupBy, filters)}
          fetchFile={options =>
            api.reports.downloadBrandReport({...options, query: filters})
          }
        />
      </PageHeader>
      <FilterBar>
        <DateRangeFilter
          today={today}
          range={filters}
          onChange={updateFilters}
        />
        <BrandFilter
          brands={brands}
          value={filters.brand}
          onChange={brand => updateFilters({brand, offerId: undefined})}
        />
        <OptionFilter
          label="Retailer"
          width={260}
          options={retailerOptions}
          value={filters.retailerId}
          onChange={retailerId => updateFilters({retailerId})}
        />
        {filters.offerId && (
          <OfferChip
            id={filters.offerId}
            onClear={() => updateFilters({offerId: undefined})}
          />
        )}
      </FilterBar>
      <QueryView query={query}>
        {report => <ReportView report={report} filters={filters} />}
      </QueryView>
    </>
  );
}

export default function BrandReportPage(): ReactElement {
  return (
    <QueryView query={useReportOptionsQuery()}>
      {options => <FilteredReport {...options} />}
    </QueryView>
  );
}
