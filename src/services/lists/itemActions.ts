import {
  createItemNotFoundError,
  getItemKey,
  planItemMove,
  type ItemAddition,
  type ItemFields,
  type NewListItem,
} from '@cartpenny/domain';
import {ItemEditor, type UndoableEdit} from './ItemEditor';
import type {ListReplica} from './ListReplica';
import type {ListSyncService} from './ListSyncService';
import type {PastItemService} from './PastItemService';

export type {UndoableEdit};

/** Like ListActions, these work offline and show their result synchronously. */
export interface ItemActions {
  /** An item that is already on the list takes the new amount, or comes back if it is checked. */
  addItems(
    listId: string,
    newItems: readonly NewListItem[],
  ): Promise<UndoableEdit & {additions: ItemAddition[]}>;
  /** Skips items that are missing or already in that state, and so does its `undo`. */
  setItemsChecked(
    listId: string,
    itemIds: readonly string[],
    checked: boolean,
  ): Promise<UndoableEdit>;
  /** Sets each item's store, or none for null. An item that moves between stores loses its price. Skips missing items. */
  assignRetailers(
    listId: string,
    retailerIdsByItemId: Record<string, string | null>,
  ): Promise<UndoableEdit>;
  /** A text that names another product clears the barcode. */
  updateItem(
    listId: string,
    itemId: string,
    fields: Partial<ItemFields>,
  ): Promise<UndoableEdit>;
  /** Puts the item directly after `previousItemId`, or first if that is null. */
  moveItem(
    listId: string,
    itemId: string,
    previousItemId: string | null,
  ): Promise<void>;
  /** Adds the items to another list, unchecked, and with `move` deletes them from this one. */
  transferItems(
    listId: string,
    itemIds: readonly string[],
    targetListId: string,
    mode: 'move' | 'copy',
  ): Promise<UndoableEdit>;
  deleteItems(
    listId: string,
    itemIds: readonly string[],
  ): Promise<UndoableEdit>;
  /** Clears the checked items among `itemIds`, or all of them. */
  clearCheckedItems(
    listId: string,
    itemIds?: readonly string[],
  ): Promise<UndoableEdit>;
}

export function createItemActions(
  replica: ListReplica,
  syncService: ListSyncService,
  pastItems: PastItemService,
): ItemActions {
  const editor = new ItemEditor(replica, syncService, pastItems);
  return {
    addItems: (listId, newItems) => editor.addItems(listId, newItems),

    setItemsChecked: (listId, itemIds, checked) =>
      editor.updateItems(
        listId,
        Object.fromEntries(itemIds.map(id => [id, {checked}])),
      ),

    async assignRetailers(listId, retailerIdsByItemId) {
      const fieldsByItemId: Record<string, Partial<ItemFields>> = {};
      for (const item of replica.getView(listId).items) {
        const retailerId = retailerIdsByItemId[item.id];
        if (retailerId !== undefined && retailerId !== item.retailerId) {
          fieldsByItemId[item.id] =
            item.retailerId && retailerId
              ? {retailerId, priceCents: null}
              : {retailerId};
        }
      }
      return editor.updateItems(listId, fieldsByItemId);
    },

    async updateItem(listId, itemId, fields) {
      const item = replica.getView(listId).items.find(({id}) => id === itemId);
      if (!item) {
        throw createItemNotFoundError(listId, itemId);
      }
      const {text, barcode, scanCount} = item;
      const isRespelled =
        fields.text !== undefined &&
        getItemKey(fields.text) === getItemKey(text) &&
        fields.barcode === undefined &&
        fields.checked !== false;
      return editor.updateItems(listId, {
        [itemId]: isRespelled ? {barcode, scanCount, ...fields} : fields,
      });
    },

    moveItem: async (listId, itemId, previousItemId) =>
      syncService.commitEdits(
        listId,
        planItemMove(replica.getView(listId).items, itemId, previousItemId),
      ),

    async transferItems(listId, itemIds, targetListId, mode) {
      const items = editor.findRecords(listId, itemIds);
      // The addition is stored first, so that an interruption loses no item.
      const addition = await editor.addItems(targetListId, items);
      const removal =
        mode === 'move'
          ? await editor.removeItems(listId, items, 'move')
          : null;
      return {
        async undo() {
          await removal?.undo();
          await addition.undo();
        },
      };
    },

    deleteItems: async (listId, itemIds) =>
      editor.removeItems(listId, editor.findRecords(listId, itemIds), 'delete'),

    clearCheckedItems: async (listId, itemIds) =>
      editor.removeItems(
        listId,
        editor.findRecords(listId, itemIds).filter(item => item.checked),
        'clear',
      ),
  };
}
