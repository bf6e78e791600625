import {isAwaitingDecision, SECOND_MS, type Receipt} from '@cartpenny/domain';
import {useCallback} from 'react';
import {useAppStore} from '../../../../context/RuntimeContext';
import type {SyncControl} from '../../../../hooks/useSyncTasks';
import {usePolling} from '../../usePolling';

const EXTRACTION_POLL_INTERVAL_MS = 2 * SECOND_MS;
const DECISION_POLL_INTERVAL_MS = 5 * SECOND_MS;

function getPollIntervalMs(receipt: Receipt | undefined): number | null {
  if (receipt?.isExtracting) {
    return EXTRACTION_POLL_INTERVAL_MS;
  }
  return receipt && isAwaitingDecision(receipt.status)
    ? DECISION_POLL_INTERVAL_MS
    : null;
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
  const refreshReceipt = useAppStore('receipts', state => state.refreshReceipt);
  const sync = usePolling(
    useCallback(() => refreshReceipt(receiptId), [receiptId, refreshReceipt]),
    getPollIntervalMs(receipt),
  );
  return {receipt, sync};
}
