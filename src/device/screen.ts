import type {Unsubscribe} from './system';

export interface ScreenService {
  /** Stops the screen from sleeping until every caller has called its returned function. */
  keepAwake(): Unsubscribe;
}

export function createScreenService(
  setAwake: (isAwake: boolean) => void,
): ScreenService {
  const locks = new Set<Unsubscribe>();
  return {
    keepAwake() {
      const releaseLock = (): void => {
        if (locks.delete(releaseLock) && locks.size === 0) {
          setAwake(false);
        }
      };
      if (locks.add(releaseLock).size === 1) {
        setAwake(true);
      }
      return releaseLock;
    },
  };
}
