import {
  ApiError,
  MAX_LIST_COUNT,
  MAX_LIST_ITEM_COUNT,
  type ListBatchBody,
  type ListChanges,
  type OperationResult,
} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {lockUser} from '../auth';
import {BatchItems} from './BatchItems';
import {findListChanges} from './changeService';
import {recordListDeletion} from './departureService';
import {ListBatch, type BatchRequest, type BatchState} from './ListBatch';
import {announceAdditions} from './listNotifications';
import {
  eraseListContent,
  findAppliedOperationIds,
  insertList,
  lockList,
  saveBatch,
} from './listRepository';
import {
  countUserLists,
  isLostInRestore,
  listMemberIds,
} from './memberRepository';

const MAX_RESPONSE_ITEM_COUNT = 10 * MAX_LIST_ITEM_COUNT;

interface BatchOutcome {
  results: OperationResult[];
  /** Null if the user cannot read the list. */
  changes: ListChanges | null;
}

async function lockBatchState(
  transaction: Database,
  {userId, listId, operations, receivedAt}: BatchRequest,
): Promise<BatchState> {
  // The user's lock keeps concurrent creates and joins within MAX_LIST_COUNT.
  const canCreateList =
    operations.some(({edit}) => edit.kind === 'createList') &&
    (await lockUser(transaction, userId)) !== null &&
    (await countUserLists(transaction, userId)) < MAX_LIST_COUNT;
  const list = await lockList(transaction, listId);
  return {
    list,
    canCreateList,
    isMember:
      list?.ownerId === userId ||
      (await listMemberIds(transaction, listId)).includes(userId),
    appliedIds: await findAppliedOperationIds(transaction, listId, operations),
    items: await BatchItems.loadItems(
      transaction,
      listId,
      operations,
      receivedAt,
    ),
  };
}

async function applyBatch(
  transaction: Database,
  request: BatchRequest,
): Promise<OperationResult[]> {
  const {userId, listId, receivedAt} = request;
  const state = await lockBatchState(transaction, request);
  const batch = new ListBatch(request, state);
  const results = batch.applyOperations();
  const {list, newOperations} = batch;

  if (list && newOperations.length > 0) {
    if (!state.list) {
      await insertList(transaction, list, receivedAt);
    }
    const savedList = {...list, revision: (state.list?.revision ?? 0) + 1};
    const changedItems = state.items.listChangedItems();
    await saveBatch(
      transaction,
      savedList,
      newOperations,
      changedItems,
      receivedAt,
    );
    const addedIds = [...state.items.addedIds];
    if (list.deleted) {
      await recordListDeletion(transaction, savedList, receivedAt);
      await eraseListContent(transaction, listId);
    } else if (addedIds.length > 0 || changedItems.some(item => item.deleted)) {
      await announceAdditions(transaction, list, userId, addedIds, receivedAt);
    }
  }
  return results;
}

/** The outbox halves a refused request, and the operations that it sends again apply once. */
function assertResponseSize(outcomes: BatchOutcome[]): void {
  const itemCount = sumBy(outcomes, ({changes}) => changes?.items.length ?? 0);
  if (itemCount > MAX_RESPONSE_ITEM_COUNT) {
    throw new ApiError(
      413,
      'request_too_large',
      `the changes of the addressed lists exceed ${MAX_RESPONSE_ITEM_COUNT} items; repeat the operations with fewer lists per request`,
    );
  }
}

/** Commits each list separately, so that no request holds two lists' locks. `results` are grouped by list. */
export async function applyListOperations(
  {database, clock}: ServerContext,
  userId: string,
  {operations, revisions}: ListBatchBody,
): Promise<{
  results: OperationResult[];
  changes: ListChanges[];
  lostListIds: string[];
}> {
  const lostListIds: string[] = [];
  const outcomes: BatchOutcome[] = [];
  for (const listId of new Set(operations.map(entry => entry.listId))) {
    const request = {
      userId,
      listId,
      since: revisions.find(entry => entry.listId === listId)?.since ?? 0,
      operations: operations.filter(entry => entry.listId === listId),
      receivedAt: clock.now(),
    };
    const results = await database
      .transaction()
      .execute(transaction => applyBatch(transaction, request));
    // Reading after the commit wakes the other members' polls sooner.
    // A device at revision 0 can download the list before this response arrives, so it needs tombstones too.
    const changes = await findListChanges(
      database,
      userId,
      listId,
      request.since,
      true,
    );
    if (
      !changes &&
      (await isLostInRestore(database, userId, listId, request.since))
    ) {
      lostListIds.push(listId);
    }
    outcomes.push({results, changes});
    assertResponseSize(outcomes);
  }
  return {
    results: outcomes.flatMap(({results}) => results),
    changes: outcomes.flatMap(({changes}) => changes ?? []),
    lostListIds,
  };
}
