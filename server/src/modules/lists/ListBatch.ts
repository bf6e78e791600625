import {
  ApiError,
  clampOperationTime,
  createListLimitError,
  createListNotFoundError,
  DEFAULT_AISLE_ORDER_KEY,
  MAX_AISLE_ORDER_COUNT,
  mergeListOperation,
  type ListOperation,
  type ListRecord,
  type OperationResult,
} from '@cartpenny/domain';
import type {BatchItems} from './BatchItems';
import type {StoredList} from './listRepository';

/** One user's operations on one list, from a device that has revision `since`. */
export interface BatchRequest {
  userId: string;
  listId: string;
  since: number;
  operations: ListOperation[];
  receivedAt: Date;
}

export interface BatchState {
  list: StoredList | undefined;
  canCreateList: boolean;
  isMember: boolean;
  /** The ids of operations that an earlier request applied. */
  appliedIds: string[];
  items: BatchItems;
}

export function createOwnerOnlyError(listId: string): ApiError {
  return new ApiError(
    403,
    'list_owner_only',
    `only the owner of list ${listId} can delete it, remove another member or revoke another member's invite`,
  );
}

/** Authorizes and merges one user's operations on one list, in memory. */
export class ListBatch {
  list: ListRecord | undefined;
  readonly newOperations: ListOperation[] = [];
  private readonly appliedIds: Set<string>;

  constructor(
    private readonly request: BatchRequest,
    private readonly state: BatchState,
  ) {
    this.list = state.list;
    this.appliedIds = new Set(state.appliedIds);
  }

  applyOperations(): OperationResult[] {
    return this.request.operations.map(operation => ({
      id: operation.id,
      error: this.applyOperation(operation)?.toJSON() ?? null,
    }));
  }

  /** Returns the refusal, or null if the operation is applied now or was applied earlier. */
  private applyOperation(operation: ListOperation): ApiError | null {
    if (this.appliedIds.has(operation.id)) {
      return null;
    }
    const {userId, receivedAt} = this.request;
    const {edit} = operation;
    const clampedOperation = clampOperationTime(
      this.list,
      operation,
      receivedAt,
    );
    const refusal =
      this.findRefusal(operation) ??
      ('itemId' in edit
        ? this.state.items.applyEdit(edit, clampedOperation, userId)
        : null);
    if (refusal) {
      return refusal;
    }
    this.list = mergeListOperation(this.list, clampedOperation, userId);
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
    if (!list || list.deleted || !(isOwner || this.state.isMember)) {
      return createListNotFoundError(listId);
    }
    if (edit.kind === 'deleteList') {
      return createOwnerOnlyError(listId);
    }
    const isOverOrderLimit =
      edit.kind === 'orderAisles' &&
      !list.aisleOrders[edit.retailerId ?? DEFAULT_AISLE_ORDER_KEY] &&
      Object.keys(list.aisleOrders).length >= MAX_AISLE_ORDER_COUNT;
    return isOverOrderLimit ? createListLimitError('aisle_order_limit') : null;
  }
}
