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
} from '@cartpenny/domain';
import type {BatchState} from './operationRepository';

export function createOwnerOnlyError(listId: string): ApiError {
  return new ApiError(
    403,
    'list_owner_only',
    `only the owner of list ${listId} can delete it or remove another member`,
  );
}

interface BatchOptions {
  userId: string;
  nowMs: number;
  canCreateList: boolean;
}

/** Authorizes and merges one user's operations on one list, in memory. */
export class ListBatch {
  readonly changedItemsById = new Map<string, ItemRecord>();
  readonly newOperationIds: string[] = [];
  private readonly appliedIds: Set<string>;
  private readonly itemsById: Map<string, ItemRecord>;
  private itemCount: number;

  constructor(
    public list: ListRecord | undefined,
    private readonly state: BatchState,
    private readonly options: BatchOptions,
  ) {
    this.appliedIds = new Set(state.appliedIds);
    this.itemsById = new Map(state.items.map(item => [item.id, item]));
    this.itemCount = state.itemCount;
  }

  /** Returns the refusal, or null if the operation is applied now or was applied earlier. */
  applyOperation(operation: ListOperation): ApiError | null {
    if (this.appliedIds.has(operation.id)) {
      return null;
    }
    const refusal = this.findRefusal(operation);
    if (!refusal) {
      this.mergeOperation(
        clampOperationTime(this.list, operation, this.options.nowMs),
      );
      this.appliedIds.add(operation.id);
      this.newOperationIds.push(operation.id);
    }
    return refusal;
  }

  private findRefusal({listId, edit}: ListOperation): ApiError | null {
    const {list, options} = this;
    if (!list && edit.kind === 'createList') {
      return options.canCreateList ? null : createListLimitError('list_limit');
    }
    const isOwner = list?.ownerId === options.userId;
    if (isOwner && (edit.kind === 'createList' || edit.kind === 'deleteList')) {
      return null;
    }
    if (!list || list.deleted || !(isOwner || this.state.isMember)) {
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
    const {userId} = this.options;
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
