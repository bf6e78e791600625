import {
  getErrorCode,
  isAwaitingDecision,
  SECOND_MS,
  type Receipt,
} from '@cartpenny/domain';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useAppStore} from '../../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../../hooks/useAction';
import type {SyncControl} from '../../../../hooks/useSyncTasks';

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

/** Loads a sent receipt, and polls it while it can still change and its screen is in front. */
export function useReceipt(receiptId: string): {
  receipt: Receipt | undefined;
  sync: SyncControl;
} {
  const receipt = useAppStore(
    'receipts',
    state => state.receiptsById[receiptId],
  );
  const refreshReceipt = useAppStore('receipts', state => state.refreshReceipt);
  const canPoll = useAppStore(
    'sync',
    state => state.isForeground && state.isConnected,
  );
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const pollIntervalMs = getPollIntervalMs(receipt);

  const loadReceipt = useCallback(
    () =>
      refreshReceipt(receiptId)
        .then(() => null, getErrorCode)
        .then(setErrorCode),
    [receiptId, refreshReceipt],
  );
  const [refresh, isRefreshing] = useExclusiveAction(loadReceipt);

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let isActive = canPoll;
      // Each request follows the previous reply, so that a slow reply cannot overwrite a newer one.
      async function pollReceipt(): Promise<void> {
        await loadReceipt();
        if (isActive && pollIntervalMs !== null) {
          timer = setTimeout(pollReceipt, pollIntervalMs);
        }
      }
      void pollReceipt();
      return () => {
        isActive = false;
        clearTimeout(timer);
      };
    }, [canPoll, loadReceipt, pollIntervalMs]),
  );
  return {receipt, sync: {errorCode, isRefreshing, refresh}};
}
