import {useSyncTasks, type SyncControl} from '../../../hooks/useSyncTasks';
import {TICKET_TASK_NAME} from '../../../stores/ticketStore';

export const TICKET_POLL_INTERVAL_MS = 5000;

const TASK_NAMES = [TICKET_TASK_NAME];

export function useTicketSync(pollIntervalMs?: number): SyncControl {
  return useSyncTasks(TASK_NAMES, pollIntervalMs);
}
