import {
  ITEM_FIELDS,
  type ItemRecord,
  type ListOperation,
  type ShoppingList,
} from '@cartpenny/domain';
import {groupBy} from 'es-toolkit/array/groupBy';
import {pick} from 'es-toolkit/object/pick';
import {generateId} from '../../utils/generateId';

interface ItemRecovery {
  obsoleteOperations: ListOperation[];
  newOperations: ListOperation[];
}

/**
 * A restored server refuses an edit of an item that its backup lacks. This queues the `operations`
 * on each such item again, after an addition of the item as `list` shows it.
 */
export function recoverLostItems(
  list: ShoppingList,
  operations: ListOperation[],
  serverItems: ItemRecord[],
): ItemRecovery {
  const serverIds = new Set(serverItems.map(({id}) => id));
  const operationsByItemId = groupBy(operations, ({listId, edit}) =>
    listId === list.id && 'itemId' in edit ? edit.itemId : '',
  );
  const obsoleteOperations: ListOperation[] = [];
  const newOperations: ListOperation[] = [];
  for (const [itemId, itemOperations] of Object.entries(operationsByItemId)) {
    if (
      !itemId ||
      serverIds.has(itemId) ||
      itemOperations[0]!.edit.kind === 'addItem'
    ) {
      continue;
    }
    obsoleteOperations.push(...itemOperations);
    const item = list.items.find(({id}) => id === itemId);
    if (item) {
      const fields = pick(item, ITEM_FIELDS);
      newOperations.push(
        {...itemOperations[0]!, edit: {kind: 'addItem', itemId, fields}},
        ...itemOperations,
      );
    }
  }
  return {
    obsoleteOperations,
    // A request in flight can still be refused under the old ids.
    newOperations: newOperations.map(entry => ({...entry, id: generateId()})),
  };
}
