import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAppStore, useServices} from '../context/RuntimeContext';
import {useExclusiveAction} from './useAction';

export interface SyncControl {
  /** The error of the first task whose latest run failed. */
  errorCode: string | null;
  /** True during a run that `refresh` started. */
  isRefreshing: boolean;
  refresh(): void;
}

/**
 * Runs sync tasks when the screen gains focus, and then every `pollIntervalMs`
 * if given, while the app is in the foreground. `taskNames` must be a constant.
 */
export function useSyncTasks(
  taskNames: readonly string[],
  pollIntervalMs?: number,
): SyncControl {
  const {sync} = useServices();
  const isForeground = useAppStore('sync', state => state.isForeground);
  const errorCode = useAppStore(
    'sync',
    state =>
      taskNames
        .map(name => state.statusByTask[name]?.errorCode)
        .find(Boolean) ?? null,
  );
  const runTasks = useCallback(
    () => sync.runTasksWhenIdle(taskNames),
    [sync, taskNames],
  );
  const [refresh, isRefreshing] = useExclusiveAction(runTasks);

  useFocusEffect(
    useCallback(() => {
      void runTasks();
    }, [runTasks]),
  );
  useFocusEffect(
    useCallback(() => {
      const timer =
        pollIntervalMs && isForeground
          ? setInterval(runTasks, pollIntervalMs)
          : undefined;
      return () => clearInterval(timer);
    }, [isForeground, pollIntervalMs, runTasks]),
  );
  return {errorCode, isRefreshing, refresh};
}
