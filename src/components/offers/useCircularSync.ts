import {useSyncTasks, type SyncControl} from '../../hooks/useSyncTasks';
import {CIRCULAR_TASK_NAME} from '../../stores/circularStore';
import {OFFER_TASK_NAME} from '../../stores/offerStore';

const TASK_NAMES = [CIRCULAR_TASK_NAME, OFFER_TASK_NAME];

/** Refreshes the deals, and the retailers that the offer task loads, when the screen gains focus. */
export function useCircularSync(): SyncControl {
  return useSyncTasks(TASK_NAMES);
}
