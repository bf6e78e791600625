import {
  ApiError,
  NO_RESPONSE_STATUS,
  type Invite,
  type InvitePreview,
} from '@cartpenny/domain';
import type {AccountServices} from '../accountServices';
import type {ListReplica} from './ListReplica';
import {
  ignoreListNotFound,
  LIST_QUEUE_NAME,
  type ListSyncService,
} from './ListSyncService';

/** These actions need a connection, because the server decides who is a member and notifies them. */
export interface SharingActions {
  createInvite(listId: string): Promise<Invite>;
  previewInvite(token: string): Promise<InvitePreview>;
  /** Resolves with the list's id once the list is on the device. */
  joinList(token: string): Promise<string>;
  removeMember(listId: string, userId: string): Promise<void>;
  leaveList(listId: string): Promise<void>;
  revokeInvite(listId: string, inviteId: string): Promise<void>;
  setListMuted(listId: string, isMuted: boolean): Promise<void>;
  /** Tells the other members that the user is going shopping. */
  announceTrip(listId: string, retailerId: string | null): Promise<void>;
}

export function createSharingActions(
  {api, database, sync, userId: currentUserId}: AccountServices,
  replica: ListReplica,
  syncService: ListSyncService,
): SharingActions {
  return {
    async createInvite(listId) {
      const isUnsent = (): boolean =>
        replica.viewsById.has(listId) && replica.getRevision(listId) === 0;
      if (isUnsent()) {
        await sync.runTask(LIST_QUEUE_NAME);
      }
      if (isUnsent()) {
        throw new ApiError(
          NO_RESPONSE_STATUS,
          'list_not_synced',
          `list ${listId} is still in the outbox`,
        );
      }
      return api.lists.createInvite({params: {listId}});
    },

    previewInvite: token => api.lists.previewInvite({params: {token}}),

    async joinList(token) {
      const changes = await api.lists.joinList({body: {token}});
      replica.advanceEpoch(changes.list.id);
      await database.runTransaction(transaction =>
        replica.saveChanges(transaction, changes),
      );
      return changes.list.id;
    },

    async removeMember(listId, userId) {
      await api.lists.removeMember({params: {listId, userId}});
      await syncService.fetchChanges(listId);
    },

    async revokeInvite(listId, inviteId) {
      await api.lists.revokeInvite({params: {listId, inviteId}});
    },

    async setListMuted(listId, isMuted) {
      await api.lists.updateMembership({params: {listId}, body: {isMuted}});
      await syncService.fetchChanges(listId);
    },

    async announceTrip(listId, retailerId) {
      await api.lists.announceTrip({params: {listId}, body: {retailerId}});
    },

    async leaveList(listId) {
      // Edits that arrive after the membership ends would be refused.
      await sync.runTask(LIST_QUEUE_NAME);
      await api.lists
        .removeMember({params: {listId, userId: currentUserId}})
        .catch(ignoreListNotFound);
      await database.runTransaction(transaction =>
        replica.removeList(transaction, listId),
      );
    },
  };
}
