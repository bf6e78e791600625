import type {LinkVerdict} from '@cartpenny/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAppStore, useServices} from '../context/RuntimeContext';
import type {Scan, ScanQuery} from '../services/scans/ScanRepository';
import {SCAN_QUERY_ROOT} from '../stores/scanStore';

/** The data is null without a `scanId` and after a deletion. */
export function useScanQuery(scanId?: string): UseQueryResult<Scan | null> {
  const {scans} = useServices();
  return useQuery({
    queryKey: [SCAN_QUERY_ROOT, 'detail', scanId],
    queryFn: () => (scanId ? scans.findScan(scanId) : null),
  });
}

export function useCardsQuery(): UseQueryResult<Scan[]> {
  const {scans} = useServices();
  return useQuery({
    queryKey: [SCAN_QUERY_ROOT, 'cards'],
    queryFn: () => scans.listCards(),
  });
}

/** Pages through the scans, newest first. `query.limit` is the page size. */
export function useScanHistoryQuery(
  query: Omit<ScanQuery, 'cursor'>,
): UseInfiniteQueryResult<Scan[]> {
  const {scans} = useServices();
  return useInfiniteQuery({
    queryKey: [SCAN_QUERY_ROOT, 'history', query],
    queryFn: ({pageParam}) => scans.listScans({...query, cursor: pageParam}),
    initialPageParam: undefined as ScanQuery['cursor'],
    getNextPageParam: page => page[query.limit - 1],
    select: ({pages}) => pages.flat(),
    placeholderData: keepPreviousData,
  });
}

export interface LinkCheck {
  verdict: LinkVerdict | 'checking';
  repeatCheck(): void;
}

/** Checks a link on mount, since a saved verdict can be outdated, and again when the connection changes. */
export function useLinkVerdict(scanId: string, url: string): LinkCheck {
  const {scans} = useServices();
  const isConnected = useAppStore('sync', state => state.isConnected);
  const {data, isFetching, refetch} = useQuery({
    queryKey: ['link-verdict', scanId, url, isConnected],
    queryFn: () => scans.checkLink(scanId, url),
  });
  return {
    verdict: isFetching || !data ? 'checking' : data,
    repeatCheck: () => refetch(),
  };
}
