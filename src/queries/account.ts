import type {DeletionPreview} from '@cartpenny/domain';
import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useAppStore, useServices} from '../context/RuntimeContext';

export function useServerVersionQuery(): UseQueryResult<string> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['server-version'],
    queryFn: async () => (await api.accounts.getServerVersion()).version,
  });
}

interface LegalLink {
  title: string;
  url: string;
}

/** Returns the documents that the operator has published, or none while the server has not answered. */
export function useLegalLinks(): LegalLink[] {
  const {api} = useServices();
  const isConnected = useAppStore('sync', state => state.isConnected);
  const {data} = useQuery({
    queryKey: ['legal-links'],
    queryFn: () => api.auth.getLegalLinks(),
    enabled: isConnected,
  });
  return [
    {title: 'Privacy policy', url: data?.privacyPolicyUrl},
    {title: 'Terms of service', url: data?.termsUrl},
  ].flatMap(({title, url}) => (url ? {title, url} : []));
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
