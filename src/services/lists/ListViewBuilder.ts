import {
  compareItemOrder,
  ITEM_FIELDS,
  type ItemRecord,
  type ListItem,
  type ListOperation,
  type ShoppingList,
} from '@cartpenny/domain';
import {shallow} from 'zustand/vanilla/shallow';
import type {BaseList} from './ListRepository';
import {mergeOperations} from './mergeOperations';

const VISIBLE_ITEM_FIELDS = [...ITEM_FIELDS, 'updatedBy', 'updatedAt'] as const;

function areItemsEqual(left?: ListItem, right?: ListItem): boolean {
  return (
    left === right ||
    VISIBLE_ITEM_FIELDS.every(field => left?.[field] === right?.[field])
  );
}

/**
 * Builds the successive views of one list, and examines only the items that can have changed.
 * Whatever equals its part of the previous view keeps its identity, so that memoized components skip it.
 */
export class ListViewBuilder {
  private view: ShoppingList | undefined;
  private items: ListItem[] = [];
  private indexesByItemId = new Map<string, number>();
  private baseItemsById: BaseList['itemsById'] | undefined;
  private readonly staleItemIds = new Set<string>();

  constructor(private readonly userId: string) {}

  /** Call this after changing entries of the base list's `itemsById` in place. */
  invalidateItems(items: ItemRecord[]): void {
    items.forEach(({id}) => this.staleItemIds.add(id));
  }

  /** Returns `base` with `operations` applied, or undefined if the list does not exist. */
  buildView(
    base: BaseList | undefined,
    operations: ListOperation[],
  ): ShoppingList | undefined {
    const {list, changedItemsById} = mergeOperations(
      base,
      operations,
      this.userId,
    );
    if (!list || list.deleted) {
      return undefined;
    }
    if (base?.itemsById !== this.baseItemsById) {
      this.baseItemsById = base?.itemsById;
      this.invalidateKeys(this.baseItemsById);
      this.invalidateKeys(this.indexesByItemId);
    }
    this.invalidateKeys(changedItemsById);
    this.replaceStaleItems(changedItemsById);
    // The next view can lack any of these operations.
    this.invalidateKeys(changedItemsById);

    const {id, ownerId, name, type, createdAt, updatedAt} = list;
    const view = {
      id,
      ownerId,
      name,
      type,
      createdAt,
      updatedAt,
      members: this.reuseEqualMembers(base?.header.members ?? []),
      items: this.items,
    };
    return shallow(view, this.view) ? this.view : (this.view = view);
  }

  private invalidateKeys(valuesByItemId?: Map<string, unknown>): void {
    valuesByItemId?.forEach((_value, itemId) => this.staleItemIds.add(itemId));
  }

  private replaceStaleItems(changedItemsById: Map<string, ItemRecord>): void {
    const items: (ListItem | undefined)[] = this.items.slice();
    let hasChanges = false;
    let isReordered = false;
    for (const itemId of this.staleItemIds) {
      const record =
        changedItemsById.get(itemId) ?? this.baseItemsById?.get(itemId);
      const item = record?.deleted ? undefined : record;
      const index = this.indexesByItemId.get(itemId) ?? items.length;
      if (!areItemsEqual(item, items[index])) {
        hasChanges = true;
        isReordered ||= item?.position !== items[index]?.position;
        items[index] = item;
      }
    }
    this.staleItemIds.clear();
    if (hasChanges) {
      this.items = items.filter(item => item !== undefined);
    }
    if (isReordered) {
      this.items.sort(compareItemOrder);
      this.indexesByItemId = new Map(
        this.items.map(({id}, index) => [id, index]),
      );
    }
  }

  private reuseEqualMembers(
    members: ShoppingList['members'],
  ): ShoppingList['members'] {
    const previousMembers = this.view?.members;
    return previousMembers?.length === members.length &&
      members.every((member, index) => shallow(member, previousMembers[index]))
      ? previousMembers
      : members;
  }
}
