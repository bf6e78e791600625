import {
  mergeItemOperation,
  mergeListOperation,
  type ItemRecord,
  type ListOperation,
  type ListRecord,
} from '@cartpenny/domain';
import type {BaseList} from './ListRepository';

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
      const item = mergeItemOperation(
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

/** Returns the list and all its items, tombstones included, after `operations`. */
export function buildRecords(
  base: BaseList | undefined,
  operations: ListOperation[],
  userId: string,
): {list: ListRecord | undefined; items: ItemRecord[]} {
  const {list, changedItemsById} = mergeOperations(base, operations, userId);
  const items = [...(base?.itemsById.values() ?? [])].map(
    item => changedItemsById.get(item.id) ?? item,
  );
  const newItems = [...changedItemsById.values()].filter(
    ({id}) => !base?.itemsById.has(id),
  );
  return {list, items: items.concat(newItems)};
}
