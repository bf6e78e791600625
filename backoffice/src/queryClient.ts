import {isPermanentRefusal} from '@cartpenny/domain';
import {QueryClient} from '@tanstack/react-query';
import {describeError} from './describeError';
import {showToast} from './toast';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failureCount, error) =>
        failureCount < 1 && !isPermanentRefusal(error),
    },
    mutations: {
      networkMode: 'always',
      onError: error => showToast(describeError(error), 'error'),
    },
  },
});
