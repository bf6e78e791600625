import {
  createListNotFoundError,
  MAX_LIST_COUNT,
  SECOND_MS,
  type ListChanges,
  type ListOperation,
  type OperationResult,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {publishChange} from '../../database/changeFeed';
import type {Database} from '../../database/schema';
import {lockUser} from '../auth/userRepository';
import {findListChanges} from './changeRepository';
import {ListBatch} from './ListBatch';
import {
  countUserLists,
  eraseListContent,
  getListTopic,
  insertList,
  lockList,
} from './listRepository';
import {readBatchState, writeBatch} from './operationRepository';

async function applyOperationsToList(
  transaction: Database,
  userId: string,
  listId: string,
  operations: ListOperation[],
  now: Date,
): Promise<OperationResult[]> {
  // The user's lock keeps concurrent creates and joins within MAX_LIST_COUNT.
  const canCreateList =
    operations.some(({edit}) => edit.kind === 'createList') &&
    (await lockUser(transaction, userId)) !== null &&
    (await countUserLists(transaction, userId)) < MAX_LIST_COUNT;
  const storedList = await lockList(transaction, listId);
  const batch = new ListBatch(
    storedList,
    await readBatchState(transaction, userId, listId, operations),
    {userId, nowMs: now.getTime(), canCreateList},
  );
  const results = operations.map(operation => ({
    id: operation.id,
    error: batch.applyOperation(operation)?.toJSON() ?? null,
  }));

  if (batch.list && batch.newOperationIds.length > 0) {
    if (!storedList) {
      await insertList(transaction, batch.list, now);
    }
    await writeBatch(
      transaction,
      {...batch.list, revision: (storedList?.revision ?? 0) + 1},
      [...batch.changedItemsById.values()],
      batch.newOperationIds,
      now,
    );
    if (batch.list.deleted) {
      await eraseListContent(transaction, listId);
    }
    await publishChange(transaction, getListTopic(listId));
  }
  return results;
}

/** Uses one transaction per list, so that no request holds two lists' locks. */
export async function applyListOperations(
  {database, clock}: ServerContext,
  userId: string,
  operations: ListOperation[],
  revisions: {listId: string; since: number}[] = [],
): Promise<{results: OperationResult[]; changes: ListChanges[]}> {
  const resultsByOperation = new Map<ListOperation, OperationResult>();
  const changes: ListChanges[] = [];
  for (const listId of new Set(operations.map(entry => entry.listId))) {
    const listOperations = operations.filter(entry => entry.listId === listId);
    const results = await database
      .transaction()
      .execute(transaction =>
        applyOperationsToList(
          transaction,
          userId,
          listId,
          listOperations,
          clock.now(),
        ),
      );
    listOperations.forEach((operation, index) =>
      resultsByOperation.set(operation, results[index]!),
    );
    const since = revisions.find(entry => entry.listId === listId)?.since ?? 0;
    const listChanges = await findListChanges(database, userId, listId, since);
    if (listChanges) {
      changes.push(listChanges);
    }
  }
  return {
    results: operations.map(operation => resultsByOperation.get(operation)!),
    changes,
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
