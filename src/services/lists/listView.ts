import {
  compareItemOrder,
  ITEM_FIELDS,
  mergeItemOperation,
  mergeListOperation,
  type ItemRecord,
  type ListItem,
  type ListOperation,
  type ListRecord,
  type ShoppingList,
} from '@cartpenny/domain';
import {shallow} from 'zustand/vanilla/shallow';
import type {BaseList} from './ListRepository';

const VISIBLE_ITEM_FIELDS = [...ITEM_FIELDS, 'updatedBy', 'updatedAt'] as const;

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

const equalItems = new WeakMap<ListItem, ListItem>();

/** Memoizes the comparison, because every later view repeats it for each item whose edit the server has confirmed. */
function reuseEqualItem(item: ListItem, previousItem: ListItem): ListItem {
  if (item === previousItem || equalItems.get(item) === previousItem) {
    return previousItem;
  }
  if (VISIBLE_ITEM_FIELDS.some(field => item[field] !== previousItem[field])) {
    return item;
  }
  equalItems.set(item, previousItem);
  return previousItem;
}

function reuseEqualArray<Element>(
  elements: Element[],
  previousElements: Element[] | undefined,
  isEqual: (left: Element, right: Element) => boolean,
): Element[] {
  return previousElements?.length === elements.length &&
    elements.every((element, index) =>
      isEqual(element, previousElements[index]!),
    )
    ? previousElements
    : elements;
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
  const findItem = (itemId: string): ItemRecord | undefined =>
    changedItemsById.get(itemId) ?? base?.itemsById.get(itemId);

  // Starting from the previous order leaves the sort nearly nothing to do.
  const items: ListItem[] = [];
  for (const previousItem of previousView?.items ?? []) {
    const item = findItem(previousItem.id);
    if (item && !item.deleted) {
      items.push(reuseEqualItem(item, previousItem));
    }
  }
  const addedIds = [...changedItemsById.keys()].filter(
    itemId => !base?.itemsById.has(itemId),
  );
  if (items.length < (base?.itemsById.size ?? 0) + addedIds.length) {
    const previousIds = new Set(items.map(item => item.id));
    for (const itemId of [...(base?.itemsById.keys() ?? []), ...addedIds]) {
      const item = findItem(itemId)!;
      if (!item.deleted && !previousIds.has(itemId)) {
        items.push(item);
      }
    }
  }
  items.sort(compareItemOrder);

  const {id, ownerId, name, type, createdAt, updatedAt} = list;
  const view = {
    id,
    ownerId,
    name,
    type,
    createdAt,
    updatedAt,
    members: reuseEqualArray(
      base?.header.members ?? [],
      previousView?.members,
      shallow,
    ),
    items: reuseEqualArray(items, previousView?.items, Object.is),
  };
  return shallow(view, previousView) ? previousView : view;
}
