import {
  compareItemOrder,
  listItemSchema,
  type ListItem,
  type ListOperation,
  type ShoppingList,
} from '@cartpenny/domain';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import type {BaseList} from './ListRepository';
import {buildRecords} from './mergeOperations';

const VISIBLE_ITEM_KEYS = listItemSchema.keyof().options;

function reuseEqualItem(
  item: ListItem,
  previousItem: ListItem = item,
): ListItem {
  return item === previousItem ||
    VISIBLE_ITEM_KEYS.every(key => item[key] === previousItem[key])
    ? previousItem
    : item;
}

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
  const {list, items: records} = buildRecords(base, operations, userId);
  if (!list || list.deleted) {
    return undefined;
  }
  const previousItemsById = new Map(
    previousView?.items.map(item => [item.id, item]),
  );
  const items = records
    .filter(({deleted}) => !deleted)
    .map(item => reuseEqualItem(item, previousItemsById.get(item.id)))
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
      allergenIds: reuseIfEqual(list.allergenIds, previousView?.allergenIds),
      aisleOrders: reuseIfEqual(list.aisleOrders, previousView?.aisleOrders),
      isMuted: base?.header.isMuted ?? false,
      members: reuseIfEqual(base?.header.members ?? [], previousView?.members),
      items: reuseIfEqual(items, previousView?.items),
    },
    previousView,
  );
}
