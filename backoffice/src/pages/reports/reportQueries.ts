import {
  MINUTE_MS,
  type RouteResponse,
  type RouteTable,
} from '@cartpenny/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api} from '../../api';

export const REPORT_QUERY_KEY = 'reports';

export type ReportOptions = RouteResponse<RouteTable['reports']['getOptions']>;

export function useReportOptionsQuery(): UseQueryResult<ReportOptions> {
  return useQuery({
    queryKey: [REPORT_QUERY_KEY, 'options'],
    queryFn: () => api.reports.getOptions(),
    refetchInterval: MINUTE_MS,
  });
}
