import {
  isAwaitingDecision,
  SECOND_MS,
  type Receipt,
  type ReceiptSearchPage,
  type ReceiptSearchQuery,
} from '@cartpenny/domain';
import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {delay} from 'es-toolkit/promise/delay';
import {useAppStore, useServices} from '../context/RuntimeContext';
import type {SyncControl} from '../hooks/useSyncTasks';
import {useRecordRefresh} from './useRecordRefresh';

const SEARCH_DEBOUNCE_MS = 200;
const SCREENING_POLL_INTERVAL_MS = SECOND_MS;
const EXTRACTION_POLL_INTERVAL_MS = 2 * SECOND_MS;
const DECISION_POLL_INTERVAL_MS = 5 * SECOND_MS;

function getPollIntervalMs(receipt: Receipt | undefined): number | false {
  if (receipt?.isScreening) {
    return SCREENING_POLL_INTERVAL_MS;
  }
  if (receipt?.isExtracting) {
    return EXTRACTION_POLL_INTERVAL_MS;
  }
  return receipt && isAwaitingDecision(receipt.status)
    ? DECISION_POLL_INTERVAL_MS
    : false;
}

/** Loads a sent receipt, and polls it while it can still change. */
export function useReceipt(receiptId: string): {
  receipt: Receipt | undefined;
  sync: SyncControl;
} {
  const receipt = useAppStore(
    'receipts',
    state => state.receiptsById[receiptId],
  );
  const {receiptHistory} = useServices();
  const sync = useRecordRefresh(
    ['receipt', receiptId],
    () => receiptHistory.refreshReceipt(receiptId),
    getPollIntervalMs(receipt),
  );
  return {receipt, sync};
}

/** Searches once typing pauses, and again when the screen regains focus. The previous results stay meanwhile. */
export function useReceiptSearchQuery(
  search: ReceiptSearchQuery,
): UseInfiniteQueryResult<InfiniteData<ReceiptSearchPage>> {
  const {api} = useServices();
  return useInfiniteQuery({
    queryKey: ['receipt-search', search],
    async queryFn({pageParam: cursor, signal}) {
      if (search.text && !cursor) {
        await delay(SEARCH_DEBOUNCE_MS, {signal});
      }
      return api.receipts.searchReceipts({query: {...search, cursor}});
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    refetchOnReconnect: true,
  });
}
