import {
  isAwaitingDecision,
  SECOND_MS,
  type Receipt,
  type ReceiptSummary,
} from '@cartpenny/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useAppStore, useServices} from '../context/RuntimeContext';
import type {SyncControl} from '../hooks/useSyncTasks';
import {useRecordRefresh} from './useRecordRefresh';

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

export function useMonthReceiptsQuery(
  month: string,
): UseQueryResult<ReceiptSummary[]> {
  const {receiptHistory} = useServices();
  return useQuery({
    queryKey: ['month-receipts', month],
    queryFn: () => receiptHistory.fetchMonthReceipts(month),
  });
}
