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

/** One user's operations on one list, from a device that has revision `since`. */
export interface BatchRequest {
  userId: string;
  listId: string;
  since: number;
  operations: ListOperation[];
  receivedAt: Date;
}

export interface BatchState {
  list: ListRecord | undefined;
  canCreateList: boolean;
  memberIds: string[];
  /** The ids of operations that an earlier request applied. */
  appliedIds: string[];
  /** The items that the batch addresses. */
  items: ItemRecord[];
  /** Zero if the batch adds no item. */
  itemCount: number;
}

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
  private readonly appliedIds: Set<string>;
  private readonly itemsById: Map<string, ItemRecord>;
  private itemCount: number;

  constructor(
    private readonly request: BatchRequest,
    private readonly state: BatchState,
  ) {
    this.list = state.list;
    this.appliedIds = new Set(state.appliedIds);
    this.itemsById = new Map(state.items.map(item => [item.id, item]));
    this.itemCount = state.itemCount;
  }

  applyOperations(): OperationResult[] {
    return this.request.operations.map(operation => ({
      id: operation.id,
      error: this.applyOperation(operation)?.toJSON() ?? null,
    }));
  }

  /** Returns the refusal, or null if the operation is applied now or was applied earlier. */
  private applyOperation(operation: ListOperation): ApiError | null {
    const isRepeated = this.appliedIds.has(operation.id);
    const refusal = isRepeated ? null : this.findRefusal(operation);
    if (isRepeated || refusal) {
      return refusal;
    }
    this.mergeOperation(
      clampOperationTime(this.list, operation, this.request.receivedAt),
    );
    this.appliedIds.add(operation.id);
    this.newOperations.push(operation);
    return null;
  }

  private findRefusal({listId, edit}: ListOperation): ApiError | null {
    const {list} = this;
    if (!list && edit.kind === 'createList') {
      return this.state.canCreateList
        ? null
        : createListLimitError('list_limit');
    }
    const isOwner = list?.ownerId === this.request.userId;
    if (isOwner && (edit.kind === 'createList' || edit.kind === 'deleteList')) {
      return null;
    }
    const isMember =
      isOwner || this.state.memberIds.includes(this.request.userId);
    if (!list || list.deleted || !isMember) {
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
        this.itemCount +=
          Number(item?.deleted ?? true) - Number(mergedItem.deleted);
      }
    }
  }
}
