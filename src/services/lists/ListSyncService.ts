import {
  ApiError,
  getErrorCode,
  planListCreation,
  SECOND_MS,
  type Departure,
  type ListChanges,
  type ListEdit,
  type ListOperation,
  type OperationResult,
  type ShoppingList,
} from '@cartpenny/domain';
import {GUEST_USER_ID, type AccountServices} from '../accountServices';
import type {Transaction} from '../database/Database';
import {OutboxQueue} from '../sync/OutboxQueue';
import {buildListView} from './buildListView';
import {describeOperations} from './describeOperations';
import {EditClock} from './EditClock';
import {getListIds, type ListReplica} from './ListReplica';
import {ListRepository} from './ListRepository';
import {recoverLostItems} from './recoverLostItems';

export const LIST_QUEUE_NAME = 'list-queue';
/** How much longer than the server's hold a poll may take. */
const POLL_TIMEOUT_MARGIN_MS = 10 * SECOND_MS;

interface BatchResponse {
  results: OperationResult[];
  changes: ListChanges[];
  lostListIds?: string[];
  requestEpoch: number;
}

/** Saves edits, sends them through the outbox and downloads other devices' changes. */
export class ListSyncService {
  private readonly clock: EditClock;
  private readonly queue: OutboxQueue<ListOperation, BatchResponse>;

  constructor(
    private readonly services: AccountServices,
    private readonly replica: ListReplica,
  ) {
    this.clock = new EditClock(services);
    this.queue = new OutboxQueue(services, {
      name: LIST_QUEUE_NAME,
      sendBatch: operations => this.sendBatch(operations),
      applyBatch: (transaction, {operations, response}) =>
        replica.settleOperations(transaction, operations, async () => {
          if (response) {
            await this.saveBatchResponse(transaction, operations, response);
          }
        }),
      applyRetry: transaction => this.loadReplica(transaction),
    });
  }

  loadLists(): Promise<void> {
    return this.services.database.runTransaction(async transaction => {
      await this.clock.loadState(transaction);
      if (!this.services.isGuest) {
        await this.importGuestLists(transaction);
      }
      await this.loadReplica(transaction);
    });
  }

  /** Shows `edits` synchronously, and resolves once they and `writeRelatedRows` are stored on the device. */
  async commitEdits(
    listId: string,
    edits: ListEdit[],
    writeRelatedRows?: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    if (edits.length === 0) {
      return;
    }
    const {replica, services} = this;
    const list = replica.viewsById.get(listId);
    const operations = this.clock.createOperations(
      listId,
      list,
      edits.map(edit =>
        'itemId' in edit
          ? {
              duplicateIds: replica.getDuplicateIds(listId, edit.itemId),
              ...edit,
            }
          : edit,
      ),
    );
    await replica.applyOptimistically(operations, () =>
      services.database.runTransaction(async transaction => {
        await writeRelatedRows?.(transaction);
        if (services.isGuest) {
          return replica.saveGuestOperations(transaction, listId, operations);
        }
        replica.markQueued(transaction, operations);
        return this.queue.enqueueOperations(
          transaction,
          describeOperations(operations, list),
        );
      }),
    );
  }

  async refreshLists(
    saveDepartures: (
      transaction: Transaction,
      departures: Departure[],
    ) => Promise<void>,
  ): Promise<void> {
    const {replica} = this;
    const {api, database} = this.services;
    const {lists, departures} = await this.clock.measureOffset(() =>
      api.lists.listLists(),
    );
    await database.runTransaction(async transaction => {
      await saveDepartures(transaction, departures);
      for (const list of lists) {
        if (list.revision === replica.getRevision(list.id)) {
          await replica.saveChanges(transaction, {
            list,
            items: [],
            isReset: false,
          });
        }
      }
    });
    const changedIds = lists
      .filter(({id, revision}) => revision !== replica.getRevision(id))
      .map(({id}) => id);
    // Only a request for a missing list tells whether a restore lost it.
    const missingIds = replica
      .listStoredIds()
      .filter(listId => !lists.some(({id}) => id === listId));
    await Promise.all(
      [...changedIds, ...missingIds].map(id => this.fetchChanges(id)),
    );
  }

  /** Saves the list's changes, or removes the list if the user has lost access. With `poll`, waits for a change. */
  async fetchChanges(
    listId: string,
    poll?: {timeoutSeconds: number; signal: AbortSignal},
  ): Promise<void> {
    const {replica} = this;
    const {api, database} = this.services;
    const requestEpoch = replica.epoch;
    const since = replica.getRevision(listId);
    const response = await this.clock
      .measureOffset(() =>
        api.lists.getChanges({
          params: {listId},
          query: {since, timeoutSeconds: poll?.timeoutSeconds},
          signal: poll?.signal,
          timeoutMs:
            poll && poll.timeoutSeconds * SECOND_MS + POLL_TIMEOUT_MARGIN_MS,
        }),
      )
      .catch((error: ApiError) => ignoreListNotFound(error) ?? error);
    await database.runTransaction(transaction =>
      response instanceof ApiError
        ? this.removeList(
            transaction,
            listId,
            requestEpoch,
            response.details.isLost === true,
          )
        : this.saveChanges(transaction, response, requestEpoch),
    );
  }

  /** If a restore lost the user's own list, its upload replaces the stored copy and the queued operations. */
  private async removeList(
    transaction: Transaction,
    listId: string,
    requestEpoch: number,
    isLostInRestore: boolean,
  ): Promise<void> {
    const {replica, services} = this;
    // A queued deletion leaves the owner without a view.
    const list = replica.viewsById.get(listId);
    const isOwner = !list || list.ownerId === services.userId;
    await replica.removeList(
      transaction,
      listId,
      requestEpoch,
      isLostInRestore,
    );
    if (
      !isLostInRestore ||
      !isOwner ||
      replica.isSuperseded(listId, requestEpoch)
    ) {
      return;
    }
    await this.discardOperations(
      transaction,
      replica.queuedOperations.filter(entry => entry.listId === listId),
    );
    if (list) {
      await this.enqueueCreation(transaction, list);
    }
    await this.loadReplica(transaction);
  }

  private async saveChanges(
    transaction: Transaction,
    changes: ListChanges,
    requestEpoch: number,
  ): Promise<void> {
    const {replica} = this;
    const list = replica.viewsById.get(changes.list.id);
    await replica.saveChanges(transaction, changes, requestEpoch);
    if (!changes.isRestored || !list) {
      return;
    }
    const {obsoleteOperations, newOperations} = recoverLostItems(
      list,
      replica.queuedOperations,
      changes.items,
    );
    await this.discardOperations(transaction, obsoleteOperations);
    await this.queue.enqueueOperations(
      transaction,
      describeOperations(newOperations, list),
    );
    await this.loadReplica(transaction);
  }

  private async loadReplica(transaction: Transaction): Promise<void> {
    await this.replica.loadLists(
      transaction,
      await this.queue.listWaitingOperations(transaction),
    );
  }

  /** Moves the guest's lists into the account's outbox. One transaction does both, so no list is imported twice. */
  private async importGuestLists(transaction: Transaction): Promise<void> {
    const repository = new ListRepository(GUEST_USER_ID);
    for (const [listId, base] of await repository.readLists(transaction)) {
      await this.enqueueCreation(
        transaction,
        buildListView(base, [], GUEST_USER_ID)!,
      );
      await repository.deleteList(transaction, listId);
    }
  }

  private enqueueCreation(
    transaction: Transaction,
    list: ShoppingList,
  ): Promise<void> {
    const [creation, ...additions] = this.clock.createOperations(
      list.id,
      list,
      planListCreation(list),
    );
    return this.queue.enqueueOperations(
      transaction,
      describeOperations(
        [{...creation!, updatedAt: list.createdAt}, ...additions],
        list,
      ),
    );
  }

  private discardOperations(
    transaction: Transaction,
    operations: ListOperation[],
  ): Promise<void> {
    return this.services.outbox.recordResults(
      transaction,
      operations.map(({id}) => ({id, error: null})),
    );
  }

  private async sendBatch(operations: ListOperation[]): Promise<BatchResponse> {
    const requestEpoch = this.replica.epoch;
    const revisions = getListIds(operations).map(listId => ({
      listId,
      since: this.replica.getRevision(listId),
    }));
    const response = await this.clock.measureOffset(() =>
      this.services.api.lists.applyOperations({
        body: {operations, revisions},
      }),
    );
    return {...response, requestEpoch};
  }

  private async saveBatchResponse(
    transaction: Transaction,
    operations: ListOperation[],
    {changes, lostListIds = [], requestEpoch}: BatchResponse,
  ): Promise<void> {
    const {replica} = this;
    const deletedListIds = getListIds(
      operations.filter(({edit}) => edit.kind === 'deleteList'),
    );
    for (const listId of getListIds(operations)) {
      const listChanges = changes.find(({list}) => list.id === listId);
      if (listChanges) {
        await this.saveChanges(transaction, listChanges, requestEpoch);
      } else {
        const isLost = lostListIds.includes(listId);
        // An applied deletion is final, so no later response can supersede it.
        const epoch =
          !isLost && deletedListIds.includes(listId)
            ? replica.epoch
            : requestEpoch;
        await this.removeList(transaction, listId, epoch, isLost);
      }
    }
  }
}

export function ignoreListNotFound(error: unknown): null {
  if (getErrorCode(error) !== 'list_not_found') {
    throw error;
  }
  return null;
}
