import {createSharedLock} from './sharedLock';
import type {Unsubscribe} from './system';

export interface ScreenService {
  /** Stops the screen from sleeping until every caller has called its returned function. */
  keepAwake(): Unsubscribe;
}

export function createScreenService(
  setAwake: (isAwake: boolean) => void,
): ScreenService {
  return {keepAwake: createSharedLock(setAwake)};
}
