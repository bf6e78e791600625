import type {RouteResponse, RouteTable} from '@cartpenny/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useAppStore, useServices} from '../context/RuntimeContext';

const SEARCH_DEBOUNCE_MS = 250;

/** Searches every circular of the region on the server. */
export function useDealSearchQuery(
  text: string,
  {enabled}: {enabled: boolean},
): UseQueryResult<RouteResponse<RouteTable['circulars']['searchDeals']>> {
  const {api} = useServices();
  const region = useAppStore('session', state => state.region);
  const date = useAppStore('today', state => state.date);
  return useQuery({
    queryKey: ['dealSearch', region, date, text],
    async queryFn({signal}) {
      // The next keystroke aborts `signal`, and so cancels the request before it is sent.
      await new Promise<void>(resolve =>
        setTimeout(resolve, SEARCH_DEBOUNCE_MS),
      );
      return api.circulars.searchDeals({query: {region, date, text}, signal});
    },
    enabled,
    refetchOnReconnect: true,
  });
}
