import type {LifecycleMonitor} from './system';

export function isInForeground(lifecycle: LifecycleMonitor): boolean {
  let isForeground = false;
  const unsubscribe = lifecycle.subscribe(value => (isForeground = value));
  unsubscribe();
  return isForeground;
}
