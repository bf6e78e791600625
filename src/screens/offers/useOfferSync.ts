import {useSyncTasks, type SyncControl} from '../../hooks/useSyncTasks';
import {ACTIVATION_TASK_NAME, OFFER_TASK_NAME} from '../../stores/offerStore';

const TASK_NAMES = [OFFER_TASK_NAME, ACTIVATION_TASK_NAME];

export function useOfferSync(): SyncControl {
  return useSyncTasks(TASK_NAMES);
}
