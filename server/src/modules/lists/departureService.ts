import {describeDeparture, type Departure} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import {createNotification, withdrawNotifications} from '../notifications';
import {getListUrl} from './listNotifications';
import type {StoredList} from './listRepository';
import {
  insertDeparture,
  listMembers,
  type StoredMember,
} from './memberRepository';

/** Records why a membership ended at `list.revision`, and tells whichever of the member and the owner did not end it. */
export async function recordDeparture(
  transaction: Database,
  {id: listId, name, ownerId, revision}: StoredList,
  {userId, displayName: memberName}: StoredMember,
  reason: Departure['reason'],
  departedAt: Date,
): Promise<void> {
  const url = getListUrl(listId);
  const {title, message} = describeDeparture({reason, memberName}, name);
  await insertDeparture(transaction, {
    listId,
    userId,
    reason,
    revision,
    departedAt,
  });
  await withdrawNotifications(transaction, {userId, url});
  await createNotification(transaction, {
    ...(reason === 'left'
      ? {userId: ownerId, senderId: userId}
      : {userId, senderId: ownerId}),
    title,
    body: message,
    url,
    deliverAt: departedAt,
  });
}

export async function recordListDeletion(
  transaction: Database,
  list: StoredList,
  now: Date,
): Promise<void> {
  for (const member of await listMembers(transaction, list.id)) {
    if (member.userId !== list.ownerId) {
      await recordDeparture(transaction, list, member, 'deleted', now);
    }
  }
  await withdrawNotifications(transaction, {
    userId: list.ownerId,
    url: getListUrl(list.id),
  });
}
