import {MINUTE_MS} from '@cartpenny/domain';
import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppStore, useDevice} from '../context/RuntimeContext';

/** Lets a phone that was left on a counter sleep. */
const IDLE_TIMEOUT_MS = 20 * MINUTE_MS;

/** Keeps the screen awake while it is in front and `activity` is not null. A new `activity` restarts the timeout. */
export function useKeepAwake(activity: unknown = true): void {
  const {screen} = useDevice();
  const isForeground = useAppStore('sync', state => state.isForeground);
  const isVisible = useIsFocused() && isForeground;
  useEffect(() => {
    if (!isVisible || activity === null) {
      return undefined;
    }
    const releaseLock = screen.keepAwake();
    const timer = setTimeout(releaseLock, IDLE_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      releaseLock();
    };
  }, [activity, isVisible, screen]);
}
