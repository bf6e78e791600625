import {SECOND_MS} from '@cartpenny/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {queryClient} from '../../queryClient';
import {showToast} from '../../toast';

export const PAYOUT_QUERY_KEY = 'payouts';
export const PAYOUT_REFETCH_INTERVAL_MS = 10 * SECOND_MS;

/** Reloads the page's data whatever the result, since a request with no response can have been applied. */
export function usePayoutMutation<Input = void>(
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
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: [PAYOUT_QUERY_KEY]}),
  });
}
