import {
  completeDateRange,
  financeQuerySchema,
  getReportFileName,
} from '@cartpenny/domain';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {api} from '../../api';
import ChoiceFilter from '../../components/ChoiceFilter';
import DownloadButton from '../../components/DownloadButton';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import {useUrlFilters} from '../../components/useUrlFilters';
import DateRangeFilter from '../reports/DateRangeFilter';
import {
  REPORT_QUERY_KEY,
  useReportOptionsQuery,
  type ReportOptions,
} from '../reports/reportQueries';
import FinanceView from './FinanceView';

function FilteredReport({today}: ReportOptions): ReactElement {
  const [urlFilters, updateFilters] = useUrlFilters(financeQuerySchema);
  const {interval} = urlFilters;
  const filters = {interval, ...completeDateRange(urlFilters, today, interval)};
  const query = useQuery({
    queryKey: [REPORT_QUERY_KEY, 'finance', filters],
    queryFn: ({signal}) =>
      api.reports.getFinanceReport({query: filters, signal}),
  });
  return (
    <>
      <PageHeader title="Finance">
        <DateRangeFilter
          today={today}
          range={filters}
          onChange={updateFilters}
        />
        <ChoiceFilter
          label="Group by"
          labelsByValue={{day: 'Day', month: 'Month'}}
          value={interval}
          onChange={value => updateFilters({interval: value})}
        />
        <DownloadButton
          fileName={getReportFileName('finance', interval, filters)}
          fetchFile={options =>
            api.reports.downloadFinanceReport({...options, query: filters})
          }
        />
      </PageHeader>
      <QueryView query={query}>
        {report => (
          <FinanceView
            report={report}
            interval={interval}
            isCurrent={report.endDate >= today}
          />
        )}
      </QueryView>
    </>
  );
}

export default function FinancePage(): ReactElement {
  return (
    <QueryView query={useReportOptionsQuery()}>
      {options => <FilteredReport {...options} />}
    </QueryView>
  );
}
