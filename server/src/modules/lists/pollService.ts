import {
  createListNotFoundError,
  SECOND_MS,
  type ListChanges,
} from '@cartpenny/domain';
import {EventEmitter} from 'node:events';
import {setImmediate as waitForImmediate} from 'node:timers/promises';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {findListChanges} from './changeRepository';
import {getListTopic} from './listRepository';

/** Emits, under a list's id, the changes of each revision that this process commits. */
const localCommits = new EventEmitter<
  Record<string, [changes: ListChanges, authorId: string]>
>().setMaxListeners(0);

/** Answers this process's waiting polls without a query. Other processes' polls wake by NOTIFY and read the changes. */
export function deliverToLocalPolls(
  changes: ListChanges,
  authorId: string,
): void {
  localCommits.emit(changes.list.id, changes, authorId);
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
  context: ServerContext,
  userId: string,
  listId: string,
  {since, timeoutSeconds}: {since: number; timeoutSeconds: number},
  signal: AbortSignal,
): Promise<ListChanges> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    // The default reason is a DOMException, whose stack trace would delay the response.
    const stopPolling = (): void => controller.abort('stopped');
    signal.addEventListener('abort', stopPolling);
    const handleCommit = (changes: ListChanges, authorId: string): void => {
      const {revision, members} = changes.list;
      if (
        revision === since + 1 &&
        members.some(member => member.userId === userId)
      ) {
        // The author already sees the edit, so the other members are answered first.
        resolve(userId === authorId ? waitForImmediate(changes) : changes);
        stopPolling();
      }
    };
    localCommits.on(listId, handleCommit);
    context.changeFeed
      .pollForChanges({
        topic: getListTopic(listId),
        timeoutMs: timeoutSeconds * SECOND_MS,
        signal: signal.aborted ? signal : controller.signal,
        readResult: () =>
          getListChanges(context.database, userId, listId, since),
        hasChanges: ({list}) => list.revision !== since,
      })
      .then(resolve, reject)
      .finally(() => localCommits.off(listId, handleCommit));
  });
}
