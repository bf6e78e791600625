import {queryClient} from '../../queryClient';

export const TICKET_QUERY_KEY = 'tickets';
export const TICKET_REFETCH_INTERVAL_MS = 10_000;

export function refetchTickets(): Promise<void> {
  return queryClient.invalidateQueries({queryKey: [TICKET_QUERY_KEY]});
}
