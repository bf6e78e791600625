import type {DeletionPreview} from '@cartpenny/domain';
import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../context/RuntimeContext';

export function useServerVersionQuery(): UseQueryResult<string> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['server-version'],
    queryFn: async () => (await api.accounts.getServerVersion()).version,
  });
}

/** Refetches whenever the screen regains focus. */
export function useDeletionPreviewQuery(): UseQueryResult<DeletionPreview> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['deletion-preview'],
    queryFn: () => api.accounts.previewDeletion(),
    enabled: useIsFocused(),
  });
}
