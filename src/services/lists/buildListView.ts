import {
  compareItemOrder,
  listItemSchema,
  type ListItem,
  type ListOperation,
  type ShoppingList,
} from '@cartpenny/domain';
import {once} from 'es-toolkit/function/once';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {shallow} from 'zustand/vanilla/shallow';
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

/** Most edits move no item, so an item is looked up by id only if another one was at its index. */
function reuseEqualItems(
  items: ListItem[],
  previousItems: ListItem[] = [],
): ListItem[] {
  const getPreviousItemsById = once(
    () => new Map(previousItems.map(item => [item.id, item])),
  );
  const reusedItems = items.map((item, index) =>
    reuseEqualItem(
      item,
      previousItems[index]?.id === item.id
        ? previousItems[index]
        : getPreviousItemsById().get(item.id),
    ),
  );
  return reusedItems.length === previousItems.length &&
    reusedItems.every((item, index) => item === previousItems[index])
    ? previousItems
    : reusedItems;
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
  const items = records.filter(({deleted}) => !deleted).sort(compareItemOrder);
  const {id, ownerId, name, type, createdAt, updatedAt} = list;
  const view = {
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
    items: reuseEqualItems(items, previousView?.items),
  };
  return shallow(view, previousView) ? previousView : view;
}
