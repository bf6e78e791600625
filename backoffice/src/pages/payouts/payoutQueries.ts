import {SECOND_MS} from '@cartpenny/domain';
import type {UseMutationResult} from '@tanstack/react-query';
import {useRefreshingMutation} from '../../components/useRefreshingMutation';

export const PAYOUT_QUERY_KEY = 'payouts';
export const PAYOUT_REFETCH_INTERVAL_MS = 10 * SECOND_MS;

export function usePayoutMutation<Input = void>(
  mutationFn: (input: Input) => Promise<unknown>,
  successMessage: string,
  onSuccess?: () => void,
): UseMutationResult<unknown, Error, Input> {
  return useRefreshingMutation(
    PAYOUT_QUERY_KEY,
    mutationFn,
    successMessage,
    onSuccess,
  );
}
