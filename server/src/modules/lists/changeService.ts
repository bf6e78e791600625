import {
  createListNotFoundError,
  SECOND_MS,
  type ListChanges,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {listChangedItems} from './itemRepository';
import {getListTopic, listHeaders} from './listRepository';

/**
 * Returns null unless the user is a member. The revision is read before the items,
 * so a concurrent commit's items can be sent twice but are never missed.
 */
export async function findListChanges(
  database: Database,
  userId: string,
  listId: string,
  since: number,
  includesTombstones: boolean = since > 0,
): Promise<ListChanges | null> {
  const [list] = await listHeaders(database, userId, listId);
  if (!list) {
    return null;
  }
  const isReset = since > list.revision;
  const items =
    since === list.revision
      ? []
      : await listChangedItems(
          database,
          listId,
          isReset ? 0 : since,
          includesTombstones && !isReset,
        );
  return {list, items, isReset};
}

export async function getListChanges(
  database: Database,
  userId: string,
  listId: string,
  since: number,
): Promise<ListChanges> {
  const changes = await findListChanges(database, userId, listId, since);
  if (!changes) {
    throw createListNotFoundError(listId);
  }
  return changes;
}

export function pollListChanges(
  {database, changeFeed}: ServerContext,
  userId: string,
  listId: string,
  {since, timeoutSeconds}: {since: number; timeoutSeconds: number},
  signal: AbortSignal,
): Promise<ListChanges> {
  return changeFeed.pollForChanges({
    topic: getListTopic(listId),
    timeoutMs: timeoutSeconds * SECOND_MS,
    signal,
    readResult: () => getListChanges(database, userId, listId, since),
    hasChanges: ({list}) => list.revision !== since,
  });
}
