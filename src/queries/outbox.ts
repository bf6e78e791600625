import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAppStore, useServices} from '../context/RuntimeContext';
import type {OutboxEntry} from '../services/sync/OutboxRepository';

const MAX_LISTED_ENTRY_COUNT = 200;

export function useOutboxEntriesQuery(): UseQueryResult<OutboxEntry[]> {
  const {outbox} = useServices();
  const {waitingCount, refusedCount} = useAppStore('sync', state => state);
  return useQuery({
    queryKey: ['outbox', waitingCount, refusedCount],
    queryFn: () => outbox.listEntries(MAX_LISTED_ENTRY_COUNT),
    placeholderData: keepPreviousData,
  });
}
