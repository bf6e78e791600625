import {
  MAX_LIST_COUNT,
  type BatchChanges,
  type ListBatchBody,
  type OperationResult,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {lockUser} from '../auth';
import {readBatchState, writeBatch, type BatchRequest} from './batchRepository';
import {findListChanges} from './changeRepository';
import {ListBatch} from './ListBatch';
import {
  countUserLists,
  eraseListContent,
  insertList,
  lockList,
} from './listRepository';
import {deliverToLocalPolls} from './pollService';

interface BatchOutcome {
  results: OperationResult[];
  /** Null if the user cannot read the list. */
  changes: BatchChanges | null;
}

/** Applies a member's edits in two statements. Returns null if the batch needs `applyBatchUnderLock`. */
async function applyBatchOptimistically(
  database: Database,
  request: BatchRequest,
  canMergeItems: boolean,
): Promise<BatchOutcome | null> {
  const state = await readBatchState(database, request);
  const batch = new ListBatch(request, state, false);
  if (!state.list || !batch.isMember || request.since > state.list.revision) {
    return null;
  }
  const results = batch.applyOperations();
  const list = {...state.list, ...batch.list};
  if (batch.newOperations.length > 0) {
    list.revision++;
    const items = [...batch.changedItemsById.values()];
    const isWritten =
      !list.deleted &&
      (await writeBatch(
        database,
        list,
        items,
        batch.newOperations,
        request.receivedAt,
      ));
    if (!isWritten) {
      return null;
    }
    deliverToLocalPolls({list, items, isReset: false}, request.userId);
  }
  const items =
    canMergeItems && batch.isReproducible ? null : batch.listItemChanges();
  return {results, changes: {list, items, isReset: false}};
}

/** Applies any batch: one that creates or deletes the list, is refused, or lost a race with another. */
async function applyBatchUnderLock(
  transaction: Database,
  request: BatchRequest,
): Promise<BatchOutcome> {
  const {userId, listId, since, operations, receivedAt} = request;
  // The user's lock keeps concurrent creates and joins within MAX_LIST_COUNT.
  const canCreateList =
    operations.some(({edit}) => edit.kind === 'createList') &&
    (await lockUser(transaction, userId)) !== null &&
    (await countUserLists(transaction, userId)) < MAX_LIST_COUNT;
  await lockList(transaction, listId);
  const state = await readBatchState(transaction, request);
  const batch = new ListBatch(request, state, canCreateList);
  const results = batch.applyOperations();

  if (batch.list && batch.newOperations.length > 0) {
    if (!state.list) {
      await insertList(transaction, batch.list, new Date(receivedAt));
    }
    const list = {...batch.list, revision: (state.list?.revision ?? 0) + 1};
    if (
      !(await writeBatch(
        transaction,
        list,
        [...batch.changedItemsById.values()],
        batch.newOperations,
        receivedAt,
      ))
    ) {
      // The list was created after `lockList` found no row to lock.
      return applyBatchUnderLock(transaction, request);
    }
    if (list.deleted) {
      await eraseListContent(transaction, listId);
    }
  }
  return {
    results,
    changes: await findListChanges(transaction, userId, listId, since),
  };
}

/** Commits each list separately, so that no request holds two lists' locks. `results` are grouped by list. */
export async function applyListOperations(
  context: ServerContext,
  userId: string,
  {operations, revisions, canMergeItems}: ListBatchBody,
): Promise<{results: OperationResult[]; changes: BatchChanges[]}> {
  const outcomes: BatchOutcome[] = [];
  for (const listId of new Set(operations.map(entry => entry.listId))) {
    const request = {
      userId,
      listId,
      since: revisions.find(entry => entry.listId === listId)?.since ?? 0,
      operations: operations.filter(entry => entry.listId === listId),
      receivedAt: context.clock.now().toISOString(),
    };
    outcomes.push(
      (await applyBatchOptimistically(
        context.database,
        request,
        canMergeItems,
      )) ??
        (await context.database
          .transaction()
          .execute(transaction => applyBatchUnderLock(transaction, request))),
    );
  }
  return {
    results: outcomes.flatMap(({results}) => results),
    changes: outcomes.flatMap(({changes}) => changes ?? []),
  };
}
