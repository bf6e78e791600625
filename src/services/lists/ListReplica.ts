import {
  createListNotFoundError,
  type ItemRecord,
  type ListChanges,
  type ListHeader,
  type ListOperation,
  type ShoppingList,
} from '@cartpenny/domain';
import {sortBy} from 'es-toolkit/array/sortBy';
import {Emitter} from '../../utils/emitter';
import type {Transaction} from '../database/Database';
import {buildListView} from './buildListView';
import {ListRepository, type BaseList} from './ListRepository';
import {buildRecords, mergeOperations} from './mergeOperations';

/** A tombstone lets an item keep its id and details when it is added again. */
const MAX_TOMBSTONE_COUNT = 300;

/**
 * Mirrors the stored lists and the queued operations in memory. The user sees each stored list
 * with its pending operations merged on top, so no response can revert an unconfirmed edit.
 */
export class ListReplica {
  readonly viewChanges = new Emitter();
  readonly viewsById = new Map<string, ShoppingList>();
  /**
   * Increases whenever a list is added, replaced or removed. A request notes it when it starts,
   * so that a late response can neither restore a removed list nor remove a new one.
   */
  epoch = 0;
  /** The outbox's waiting list operations. */
  queuedOperations: ListOperation[] = [];
  private readonly epochsByListId = new Map<string, number>();
  /** The lists whose views still include settled operations. */
  private readonly staleListIds = new Set<string>();
  private readonly repository: ListRepository;
  private baseListsById = new Map<string, BaseList>();
  private readonly uncommittedEdits = new Set<ListOperation[]>();

  /** `onRemove` runs in the transaction that removes a stored list. */
  constructor(
    private readonly userId: string,
    private readonly onRemove: (
      transaction: Transaction,
      header: ListHeader,
      isLostInRestore: boolean,
    ) => Promise<void>,
  ) {
    this.repository = new ListRepository(userId);
  }

  getView(listId: string): ShoppingList {
    const list = this.viewsById.get(listId);
    if (!list) {
      throw createListNotFoundError(listId);
    }
    return list;
  }

  /** Returns 0 for a list that the server has not yet sent. */
  getRevision(listId: string): number {
    return this.baseListsById.get(listId)?.header.revision ?? 0;
  }

  /** Returns the list's items and tombstones with their current versions, least recently edited first. */
  listRecords(listId: string): ItemRecord[] {
    const {items} = buildRecords(
      this.baseListsById.get(listId),
      this.listPendingOperations(listId),
      this.userId,
    );
    return sortBy(items, ['updatedAt']);
  }

  getDuplicateIds(listId: string, itemId: string): string[] {
    const item = this.baseListsById.get(listId)?.itemsById.get(itemId);
    return item?.duplicateIds ?? [];
  }

  listStoredIds(): string[] {
    return [...this.baseListsById.keys()];
  }

  async loadLists(
    transaction: Transaction,
    queuedOperations: ListOperation[],
  ): Promise<void> {
    const baseListsById = await this.repository.readLists(transaction);
    transaction.onCommit(() => {
      this.baseListsById = baseListsById;
      this.queuedOperations = queuedOperations;
      this.updateViews([
        ...baseListsById.keys(),
        ...getListIds(queuedOperations),
      ]);
    });
  }

  /** Shows `operations` at once while `commit` saves them, and takes them back if it rejects. */
  async applyOptimistically(
    operations: ListOperation[],
    commit: () => Promise<void>,
  ): Promise<void> {
    this.uncommittedEdits.add(operations);
    this.updateViews(getListIds(operations));
    try {
      await commit();
    } catch (error) {
      this.uncommittedEdits.delete(operations);
      this.updateViews(getListIds(operations));
      throw error;
    }
  }

  markQueued(transaction: Transaction, operations: ListOperation[]): void {
    transaction.onCommit(() => {
      this.uncommittedEdits.delete(operations);
      this.queuedOperations = this.queuedOperations.concat(operations);
    });
  }

  /** Merges a guest's operations into the stored list, since no server confirms them. */
  async saveGuestOperations(
    transaction: Transaction,
    listId: string,
    operations: ListOperation[],
  ): Promise<void> {
    const {list, changedItemsById} = mergeOperations(
      this.baseListsById.get(listId),
      operations,
      this.userId,
    );
    transaction.onCommit(() => this.uncommittedEdits.delete(operations));
    await (list && !list.deleted
      ? this.saveChanges(transaction, {
          list: {...list, revision: 0, members: [], isMuted: false},
          items: [...changedItemsById.values()],
          isReset: false,
        })
      : this.removeList(transaction, listId));
  }

  /** Replaces answered operations by the changes that `saveResponse` saves, with no view in between. */
  async settleOperations(
    transaction: Transaction,
    operations: ListOperation[],
    saveResponse: () => Promise<void>,
  ): Promise<void> {
    const settledIds = new Set(operations.map(({id}) => id));
    transaction.onCommit(() => {
      this.queuedOperations = this.queuedOperations.filter(
        ({id}) => !settledIds.has(id),
      );
      operations.forEach(({listId}) => this.staleListIds.add(listId));
    });
    await saveResponse();
    transaction.onCommit(() => this.updateViews([...this.staleListIds]));
  }

  /** Ignores `changes` that are older than the stored list. */
  async saveChanges(
    transaction: Transaction,
    {list: header, items, isReset}: ListChanges,
    requestEpoch: number = this.epoch,
  ): Promise<void> {
    if (this.isObsolete(header, isReset, requestEpoch)) {
      return;
    }
    const base = isReset ? undefined : this.baseListsById.get(header.id);
    if (isReset) {
      await this.repository.deleteList(transaction, header.id);
    }
    const removedIds = findExcessTombstoneIds(base, items);
    await this.repository.writeList(transaction, header, items, removedIds);

    transaction.onCommit(() => {
      const itemsById = base?.itemsById ?? new Map<string, ItemRecord>();
      items.forEach(item => itemsById.set(item.id, item));
      removedIds.forEach(id => itemsById.delete(id));
      this.baseListsById.set(header.id, {header, itemsById});
      if (!base) {
        this.advanceEpoch(header.id);
      }
      this.updateViews([header.id]);
    });
  }

  async removeList(
    transaction: Transaction,
    listId: string,
    requestEpoch: number = this.epoch,
    isLostInRestore: boolean = false,
  ): Promise<void> {
    if (this.isSuperseded(listId, requestEpoch)) {
      return;
    }
    const header = this.baseListsById.get(listId)?.header;
    if (header) {
      await this.onRemove(transaction, header, isLostInRestore);
    }
    await this.repository.deleteList(transaction, listId);
    transaction.onCommit(() => {
      this.baseListsById.delete(listId);
      this.advanceEpoch(listId);
      this.updateViews([listId]);
    });
  }

  /** Stops every request that has already started from adding or removing the list. */
  advanceEpoch(listId: string): void {
    this.epochsByListId.set(listId, ++this.epoch);
  }

  isSuperseded(listId: string, requestEpoch: number): boolean {
    return requestEpoch < (this.epochsByListId.get(listId) ?? 0);
  }

  private isObsolete(
    header: ListHeader,
    isReset: boolean,
    requestEpoch: number,
  ): boolean {
    const storedHeader = this.baseListsById.get(header.id)?.header;
    const isSuperseded = this.isSuperseded(header.id, requestEpoch);
    if (!storedHeader) {
      return isSuperseded;
    }
    // Display names change without a new revision, so an equal revision is compared by content.
    return header.revision < storedHeader.revision
      ? !isReset || isSuperseded
      : !isReset && JSON.stringify(header) === JSON.stringify(storedHeader);
  }

  private listPendingOperations(listId: string): ListOperation[] {
    return this.queuedOperations
      .concat(...this.uncommittedEdits)
      .filter(operation => operation.listId === listId);
  }

  private updateViews(listIds: string[]): void {
    let hasChanges = false;
    for (const listId of new Set(listIds)) {
      this.staleListIds.delete(listId);
      const view = buildListView(
        this.baseListsById.get(listId),
        this.listPendingOperations(listId),
        this.userId,
        this.viewsById.get(listId),
      );
      hasChanges ||= view !== this.viewsById.get(listId);
      if (view) {
        this.viewsById.set(listId, view);
      } else {
        this.viewsById.delete(listId);
      }
    }
    if (hasChanges) {
      this.viewChanges.emit();
    }
  }
}

function findExcessTombstoneIds(
  base: BaseList | undefined,
  changedItems: ItemRecord[],
): string[] {
  if (!base || !changedItems.some(item => item.deleted)) {
    return [];
  }
  const changedIds = new Set(changedItems.map(({id}) => id));
  const tombstones = [...base.itemsById.values()].filter(
    ({id, deleted}) => deleted && !changedIds.has(id),
  );
  return sortBy(tombstones, ['updatedAt'])
    .slice(0, -MAX_TOMBSTONE_COUNT)
    .map(({id}) => id);
}

export function getListIds(operations: ListOperation[]): string[] {
  return [...new Set(operations.map(({listId}) => listId))];
}
