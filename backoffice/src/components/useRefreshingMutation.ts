import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {queryClient} from '../queryClient';
import {showToast} from '../toast';

/** Reloads the queries under `queryKey` whatever the result, since a request with no response can have been applied. */
export function useRefreshingMutation<Input = void>(
  queryKey: string,
  mutationFn: (input: Input) => Promise<unknown>,
  successMessage: string,
  onSuccess?: () => void,
): UseMutationResult<unknown, Error, Input> {
  return useMutation({
    mutationFn,
    onSuccess() {
      showToast(successMessage);
      onSuccess?.();
    },
    onSettled: () => queryClient.invalidateQueries({queryKey: [queryKey]}),
  });
}
