import {getErrorCode} from '@cartpenny/domain';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useAppStore} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import type {SyncControl} from '../../hooks/useSyncTasks';

/**
 * Calls `loadRecord`, which must be memoized, on focus and on reconnection. Unless `intervalMs`
 * is null, it repeats the call while the screen is focused, in the foreground and online.
 */
export function usePolling(
  loadRecord: () => Promise<void>,
  intervalMs: number | null,
): SyncControl {
  const canPoll = useAppStore(
    'sync',
    state => state.isForeground && state.isConnected,
  );
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const sendRequest = useCallback(
    () =>
      loadRecord()
        .then(() => null, getErrorCode)
        .then(setErrorCode),
    [loadRecord],
  );
  const [refresh, isRefreshing] = useExclusiveAction(sendRequest);

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let isActive = canPoll;
      // Each request follows the previous response, so that a slow response cannot overwrite a newer one.
      async function pollRecord(): Promise<void> {
        await sendRequest();
        if (isActive && intervalMs !== null) {
          timer = setTimeout(pollRecord, intervalMs);
        }
      }
      void pollRecord();
      return () => {
        isActive = false;
        clearTimeout(timer);
      };
    }, [canPoll, intervalMs, sendRequest]),
  );
  return {errorCode: isRefreshing ? null : errorCode, isRefreshing, refresh};
}
