import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';
import type {DeviceServices} from '../device';

export function createQueryClient({
  lifecycle,
  network,
}: DeviceServices): QueryClient {
  focusManager.setEventListener(listener => lifecycle.subscribe(listener));
  onlineManager.setEventListener(listener => network.subscribe(listener));
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a local read must run, and a request must fail instead of pausing.
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        // SQLite holds the data that outlives a screen.
        gcTime: 0,
      },
    },
  });
}
