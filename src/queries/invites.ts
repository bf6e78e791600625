import type {Invite, InvitePreview, OpenInvite} from '@cartpenny/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useId} from 'react';
import {useAppStore, useServices} from '../context/RuntimeContext';

/** Creates one invite per mount, since an invite admits one person. */
export function useNewInviteQuery(listId: string): UseQueryResult<Invite> {
  const createInvite = useAppStore('lists', state => state.createInvite);
  return useQuery({
    queryKey: ['new-invite', listId, useId()],
    queryFn: () => createInvite(listId),
    staleTime: Infinity,
  });
}

export function useInvitePreviewQuery(
  token: string,
): UseQueryResult<InvitePreview> {
  const previewInvite = useAppStore('lists', state => state.previewInvite);
  return useQuery({
    queryKey: ['invite-preview', token],
    queryFn: () => previewInvite(token),
  });
}

/** A new `memberCount` reads the invites again, since joining uses one. */
export function useOpenInvitesQuery(
  listId: string,
  memberCount: number,
): UseQueryResult<OpenInvite[]> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['open-invites', listId, memberCount],
    queryFn: async () =>
      (await api.lists.listInvites({params: {listId}})).invites,
  });
}
