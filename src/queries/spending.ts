import {
  monthDetailsSchema,
  priceHistorySchema,
  type MonthDetails,
  type PriceHistory,
  type PriceHistoryQuery,
} from '@cartpenny/domain';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import type {z} from 'zod';
import {useAppStore, useServices} from '../context/RuntimeContext';
import type {SyncControl} from '../hooks/useSyncTasks';
import {useRecordRefresh} from './useRecordRefresh';

export interface CachedResponse<Value> {
  data: Value | null;
  sync: SyncControl;
}

/** Shows the last response from SQLite, and refreshes it on focus and whenever the monthly totals change. */
function useCachedResponse<Value>(
  cacheKey: string,
  schema: z.ZodType<Value>,
  fetchValue: () => Promise<Value>,
): CachedResponse<Value> {
  const {cache} = useServices();
  const queryClient = useQueryClient();
  const spendingMonths = useAppStore('receipts', state => state.spendingMonths);
  const queryKey = ['cached-response', cacheKey];
  const {data = null} = useQuery({
    queryKey,
    queryFn: () => cache.readValue(cacheKey, schema),
  });
  const sync = useRecordRefresh(
    [cacheKey, spendingMonths],
    async () => {
      const value = await fetchValue();
      await cache.writeValue(cacheKey, value);
      queryClient.setQueryData(queryKey, value);
    },
    false,
  );
  return {data, sync};
}

export function useMonthDetails(month: string): CachedResponse<MonthDetails> {
  const {api} = useServices();
  return useCachedResponse(`spending:${month}`, monthDetailsSchema, () =>
    api.spending.getMonthDetails({query: {month}}),
  );
}

export function usePriceHistory(
  query: PriceHistoryQuery,
): CachedResponse<PriceHistory> {
  const {api} = useServices();
  return useCachedResponse(
    `prices:${query.itemCode ?? ''}:${query.description}`,
    priceHistorySchema,
    () => api.spending.getPriceHistory({query}),
  );
}
