import {getErrorCode} from '@cartpenny/domain';
import {useIsFocused} from '@react-navigation/native';
import {useQuery, type QueryKey} from '@tanstack/react-query';
import {useAppStore} from '../context/RuntimeContext';
import {useExclusiveAction} from '../hooks/useAction';
import type {SyncControl} from '../hooks/useSyncTasks';

/** Refreshes a store's record while the screen has focus: on focus, on reconnection and every `intervalMs`. */
export function useRecordRefresh(
  queryKey: QueryKey,
  refreshRecord: () => Promise<void>,
  intervalMs: number | false,
): SyncControl {
  const isConnected = useAppStore('sync', state => state.isConnected);
  const {error, refetch} = useQuery({
    queryKey,
    queryFn: () => refreshRecord().then(() => null),
    enabled: useIsFocused(),
    refetchInterval: isConnected && intervalMs,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
  });
  const [refresh, isRefreshing] = useExclusiveAction(() => refetch());
  const errorCode = error && !isRefreshing ? getErrorCode(error) : null;
  return {errorCode, isRefreshing, refresh};
}
