import {
  mergeItemOperation,
  mergeListOperation,
  type ItemRecord,
  type ListOperation,
  type ListRecord,
} from '@cartpenny/domain';
import type {BaseList} from './ListRepository';

const latestMerges = new WeakMap<
  ListOperation,
  Record<'item' | 'mergedItem', ItemRecord | undefined>
>();

/** Memoizes `mergeItemOperation`, because every edit merges all queued operations again. */
function mergeItemOnce(
  item: ItemRecord | undefined,
  operation: ListOperation,
  userId: string,
): ItemRecord | undefined {
  let merge = latestMerges.get(operation);
  if (!merge || merge.item !== item) {
    merge = {item, mergedItem: mergeItemOperation(item, operation, userId)};
    latestMerges.set(operation, merge);
  }
  return merge.mergedItem;
}

export function mergeOperations(
  base: BaseList | undefined,
  operations: ListOperation[],
  userId: string,
): {list: ListRecord | undefined; changedItemsById: Map<string, ItemRecord>} {
  let list: ListRecord | undefined = base?.header;
  const changedItemsById = new Map<string, ItemRecord>();
  for (const operation of operations) {
    list = mergeListOperation(list, operation, userId);
    if ('itemId' in operation.edit) {
      const {itemId} = operation.edit;
      const item = mergeItemOnce(
        changedItemsById.get(itemId) ?? base?.itemsById.get(itemId),
        operation,
        userId,
      );
      if (item) {
        changedItemsById.set(itemId, item);
      }
    }
  }
  return {list, changedItemsById};
}
