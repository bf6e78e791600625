import {
  compareItemOrder,
  type ListOperation,
  type ShoppingList,
} from '@cartpenny/domain';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import type {BaseList} from './ListRepository';
import {mergeOperations} from './mergeOperations';

function reuseIfEqual<Value>(value: Value, previousValue?: Value): Value {
  return isEqual(value, previousValue) ? previousValue! : value;
}

/**
 * Returns `base` with `operations` applied, or undefined if the list does not exist.
 * Whatever equals its part of `previousView` keeps its identity, so that memoized components skip it.
 */
export function buildListView(
  base: BaseList | undefined,
  operations: ListOperation[],
  userId: string,
  previousView?: ShoppingList,
): ShoppingList | undefined {
  const {list, changedItemsById} = mergeOperations(base, operations, userId);
  if (!list || list.deleted) {
    return undefined;
  }
  const previousItemsById = new Map(
    previousView?.items.map(item => [item.id, item]),
  );
  const itemsById = new Map([...(base?.itemsById ?? []), ...changedItemsById]);
  const items = [...itemsById.values()]
    .filter(({deleted}) => !deleted)
    .map(item => reuseIfEqual(item, previousItemsById.get(item.id)))
    .sort(compareItemOrder);
  const {id, ownerId, name, type, createdAt, updatedAt} = list;
  return reuseIfEqual(
    {
      id,
      ownerId,
      name,
      type,
      createdAt,
      updatedAt,
      members: reuseIfEqual(base?.header.members ?? [], previousView?.members),
      items: reuseIfEqual(items, previousView?.items),
    },
    previousView,
  );
}
