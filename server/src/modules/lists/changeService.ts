import {
  createListNotFoundError,
  SECOND_MS,
  type ListChanges,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {PollHooks} from '../../database/changeFeed';
import {decodeCursor} from '../../database/generation';
import type {Database} from '../../database/schema';
import {isLostInRestore} from './memberRepository';
import {findChangedItems, listCurrentItems} from './itemRepository';
import {findHeader, getListTopic} from './listRepository';

/**
 * Returns null unless the user is a member. The revision is read before the items,
 * so a concurrent commit's items can be sent twice but are never missed.
 */
export async function findListChanges(
  database: Database,
  userId: string,
  listId: string,
  since: number,
  hasDeviceCopy: boolean = since > 0,
): Promise<ListChanges | null> {
  const list = await findHeader(database, userId, listId);
  if (!list) {
    return null;
  }
  if (since === list.revision) {
    return {list, items: [], isReset: false};
  }
  const sinceRevision = decodeCursor(list.generation, since);
  const changedItems =
    hasDeviceCopy && sinceRevision !== null && since < list.revision
      ? await findChangedItems(database, listId, sinceRevision)
      : null;
  return {
    list,
    items: changedItems ?? (await listCurrentItems(database, listId)),
    isReset: hasDeviceCopy && !changedItems,
    isRestored: sinceRevision === null,
  };
}

export async function getListChanges(
  database: Database,
  userId: string,
  listId: string,
  since: number,
): Promise<ListChanges> {
  const changes = await findListChanges(database, userId, listId, since);
  if (!changes) {
    throw createListNotFoundError(listId, {
      isLost: await isLostInRestore(database, userId, listId, since),
    });
  }
  return changes;
}

export function pollListChanges(
  {database, changeFeed}: ServerContext,
  userId: string,
  listId: string,
  {since, timeoutSeconds}: {since: number; timeoutSeconds: number},
  hooks: PollHooks,
): Promise<ListChanges> {
  return changeFeed.pollForChanges({
    topic: getListTopic(listId),
    timeoutMs: timeoutSeconds * SECOND_MS,
    ...hooks,
    readResult: () => getListChanges(database, userId, listId, since),
    hasChanges: ({list}) => list.revision !== since,
  });
}
