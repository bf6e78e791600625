import type {Unsubscribe} from './system';

/** Returns a function that acquires the lock. `setHeld` runs at the first acquisition and at the last release. */
export function createSharedLock(
  setHeld: (isHeld: boolean) => void,
): () => Unsubscribe {
  const holders = new Set<Unsubscribe>();
  return () => {
    const releaseLock = (): void => {
      if (holders.delete(releaseLock) && holders.size === 0) {
        setHeld(false);
      }
    };
    if (holders.add(releaseLock).size === 1) {
      setHeld(true);
    }
    return releaseLock;
  };
}
