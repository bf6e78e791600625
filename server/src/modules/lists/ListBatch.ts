import {
  ApiError,
  clampOperationTime,
  createItemNotFoundError,
  createListLimitError,
  createListNotFoundError,
  MAX_LIST_ITEM_COUNT,
  mergeItemOperation,
  mergeListOperation,
  type ItemRecord,
  type ListOperation,
  type ListRecord,
  type OperationResult,
} from '@cartpenny/domain';
import type {BatchRequest, BatchState} from './batchRepository';

export function createOwnerOnlyError(listId: string): ApiError {
  return new ApiError(
    403,
    'list_owner_only',
    `only the owner of list ${listId} can delete it or remove another member`,
  );
}

/** Authorizes and merges one user's operations on one list, in memory. */
export class ListBatch {
  list: ListRecord | undefined;
  readonly changedItemsById = new Map<string, ItemRecord>();
  readonly newOperations: ListOperation[] = [];
  /** False for the creator of a list that is not yet stored. */
  readonly isMember: boolean;
  /** True while the device's own merge of the operations gives the same items as this one. */
  isReproducible: boolean;
  private readonly appliedIds: Set<string>;
  private readonly itemsById: Map<string, ItemRecord>;
  private itemCount: number;

  constructor(
    private readonly request: BatchRequest,
    private readonly state: BatchState,
    private readonly canCreateList: boolean,
  ) {
    this.list = state.list ?? undefined;
    this.isMember = Boolean(
      state.list?.members.some(({userId}) => userId === request.userId),
    );
    this.isReproducible = request.since === state.list?.revision;
    this.appliedIds = new Set(state.appliedIds);
    this.itemsById = new Map(state.addressedItems.map(item => [item.id, item]));
    this.itemCount = state.itemCount;
  }

  applyOperations(): OperationResult[] {
    return this.request.operations.map(operation => ({
      id: operation.id,
      error: this.applyOperation(operation)?.toJSON() ?? null,
    }));
  }

  /** Returns the items that changed after the device's revision, including by this batch. */
  listItemChanges(): ItemRecord[] {
    const earlierChanges = this.state.unseenItems.filter(
      ({id}) => !this.changedItemsById.has(id),
    );
    return [...earlierChanges, ...this.changedItemsById.values()];
  }

  /** Returns the refusal, or null if the operation is applied now or was applied earlier. */
  private applyOperation(operation: ListOperation): ApiError | null {
    const isRepeated = this.appliedIds.has(operation.id);
    const refusal = isRepeated ? null : this.findRefusal(operation);
    if (isRepeated || refusal) {
      this.isReproducible = false;
      return refusal;
    }
    const {edit} = operation;
    const clampedOperation = clampOperationTime(
      this.list,
      operation,
      this.request.receivedAt,
    );
    // A device can lack the tombstone that makes the server ignore an addition.
    this.isReproducible &&=
      clampedOperation === operation &&
      !(edit.kind === 'addItem' && this.itemsById.has(edit.itemId));
    this.mergeOperation(clampedOperation);
    this.appliedIds.add(operation.id);
    this.newOperations.push(operation);
    return null;
  }

  private findRefusal({listId, edit}: ListOperation): ApiError | null {
    const {list} = this;
    if (!list && edit.kind === 'createList') {
      return this.canCreateList ? null : createListLimitError('list_limit');
    }
    const isOwner = list?.ownerId === this.request.userId;
    if (isOwner && (edit.kind === 'createList' || edit.kind === 'deleteList')) {
      return null;
    }
    if (!list || list.deleted || !(isOwner || this.isMember)) {
      return createListNotFoundError(listId);
    }
    if (edit.kind === 'deleteList') {
      return createOwnerOnlyError(listId);
    }
    if (!('itemId' in edit) || this.itemsById.has(edit.itemId)) {
      return null;
    }
    if (edit.kind !== 'addItem') {
      return createItemNotFoundError(listId, edit.itemId);
    }
    return this.itemCount < MAX_LIST_ITEM_COUNT
      ? null
      : createListLimitError('item_limit');
  }

  private mergeOperation(operation: ListOperation): void {
    const {userId} = this.request;
    this.list = mergeListOperation(this.list, operation, userId);
    if ('itemId' in operation.edit) {
      const item = this.itemsById.get(operation.edit.itemId);
      const mergedItem = mergeItemOperation(item, operation, userId);
      if (mergedItem && mergedItem !== item) {
        this.itemsById.set(mergedItem.id, mergedItem);
        this.changedItemsById.set(mergedItem.id, mergedItem);
        this.itemCount += Number(!item) - Number(mergedItem.deleted);
      }
    }
  }
}
