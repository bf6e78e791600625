import {formatCount, MINUTE_MS, type ListRecord} from '@cartpenny/domain';
import {sortBy} from 'es-toolkit';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {
  createNotification,
  withdrawNotifications,
  type NewNotification,
} from '../notifications';
import {findItems} from './itemRepository';
import {lockListAsMember} from './lockListAsMember';
import {publishRevision} from './listRepository';
import {listMembers, updateMember, type StoredMember} from './memberRepository';

/** A member's additions share one notification until they pause for this long. */
export const ADDITION_DEBOUNCE_MS = MINUTE_MS;
/** A repeated announcement within this interval is a double tap or a retry. */
const MIN_TRIP_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_NAMED_ITEM_COUNT = 5;

export function getListUrl(listId: string): string {
  return `cartpenny://lists/${listId}`;
}

async function notifyOtherMembers(
  transaction: Database,
  members: StoredMember[],
  notification: Omit<NewNotification, 'userId'>,
): Promise<void> {
  for (const {userId, isMuted} of members) {
    if (userId !== notification.senderId && !isMuted) {
      await createNotification(transaction, {...notification, userId});
    }
  }
}

/** Replaces the sender's undelivered notification by one that also names `addedIds`, and no item that is gone. */
export async function announceAdditions(
  transaction: Database,
  list: ListRecord,
  senderId: string,
  addedIds: string[],
  now: Date,
): Promise<void> {
  const members = await listMembers(transaction, list.id);
  if (members.length < 2) {
    return;
  }
  const url = getListUrl(list.id);
  const sender = members.find(({userId}) => userId === senderId)!;
  const withdrawn = await withdrawNotifications(transaction, {senderId, url});
  const items = await findItems(transaction, list.id, [
    ...addedIds,
    ...withdrawn.flatMap(({itemIds}) => itemIds),
  ]);
  const neededItems = sortBy(items, ['position']).filter(
    ({deleted, checked}) => !deleted && !checked,
  );
  for (const member of members) {
    const unannouncedIds = new Set(
      withdrawn
        .flatMap(({userId, itemIds}) =>
          userId === member.userId ? itemIds : [],
        )
        .concat(addedIds),
    );
    const newItems = neededItems.filter(({id}) => unannouncedIds.has(id));
    const texts = newItems.slice(0, MAX_NAMED_ITEM_COUNT).map(({text}) => text);
    const extraCount = newItems.length - texts.length;
    if (newItems.length > 0) {
      await notifyOtherMembers(transaction, [member], {
        senderId,
        itemIds: newItems.map(({id}) => id),
        title: `${sender.displayName} added ${formatCount(newItems.length, 'item')} to ${list.name}`,
        body:
          texts.join(', ') + (extraCount > 0 ? ` and ${extraCount} more` : ''),
        url,
        deliverAt: new Date(now.getTime() + ADDITION_DEBOUNCE_MS),
      });
    }
  }
}

export function announceTrip(
  {database, clock}: ServerContext,
  userId: string,
  listId: string,
  retailerId: string | null = null,
): Promise<void> {
  const now = clock.now();
  return database.transaction().execute(async transaction => {
    const {list, members, member} = await lockListAsMember(
      transaction,
      userId,
      listId,
    );
    const {displayName, tripAnnouncedAt} = member;
    if (
      tripAnnouncedAt &&
      now.getTime() - Date.parse(tripAnnouncedAt) < MIN_TRIP_INTERVAL_MS
    ) {
      return;
    }
    const retailer = await transaction
      .selectFrom('retailers')
      .select('name')
      .where('id', '=', retailerId)
      .executeTakeFirst();
    await updateMember(transaction, listId, userId, {tripAnnouncedAt: now});
    await notifyOtherMembers(transaction, members, {
      senderId: userId,
      title: `${displayName} is going shopping${retailer ? ` at ${retailer.name}` : ''}`,
      body: `Need anything? Add it to ${list.name} now.`,
      url: getListUrl(listId),
      deliverAt: now,
    });
  });
}

export function setListMuted(
  {database}: ServerContext,
  userId: string,
  listId: string,
  isMuted: boolean,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockListAsMember(transaction, userId, listId);
    await updateMember(transaction, listId, userId, {isMuted});
    await publishRevision(transaction, listId);
    if (isMuted) {
      await withdrawNotifications(transaction, {
        userId,
        url: getListUrl(listId),
      });
    }
  });
}
