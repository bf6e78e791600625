import {
  createItemNotFoundError,
  createListLimitError,
  createListNotFoundError,
  ITEM_FIELDS,
  MAX_LIST_COUNT,
  MAX_LIST_ITEM_COUNT,
  planAdditionUndo,
  planItemAdditions,
  planItemMove,
  type ItemAddition,
  type ItemFields,
  type ListFields,
  type ListItem,
  type NewListItem,
  type ShoppingList,
} from '@cartpenny/domain';
import {generateId} from '../../utils/generateId';
import type {ListReplica} from './ListReplica';
import type {ListSyncService} from './ListSyncService';
import type {PastItemService} from './PastItemService';

export interface UndoableEdit {
  undo(): Promise<void>;
}

/** Each action works offline, shows its result synchronously and resolves once the result is stored. */
export interface ListActions {
  /** Resolves with the new list's id. */
  createList(fields: ListFields): Promise<string>;
  renameList(listId: string, name: string): Promise<void>;
  deleteList(listId: string): Promise<void>;
  /** An item that is already on the list has its quantity raised, or comes back if it is checked. */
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
  updateItem(
    listId: string,
    itemId: string,
    fields: Partial<ItemFields>,
  ): Promise<void>;
  /** Puts the item directly after `previousItemId`, or first if that is null. */
  moveItem(
    listId: string,
    itemId: string,
    previousItemId: string | null,
  ): Promise<void>;
  deleteItems(
    listId: string,
    itemIds: readonly string[],
  ): Promise<UndoableEdit>;
  clearCheckedItems(listId: string): Promise<UndoableEdit>;
}

export function createListActions(
  replica: ListReplica,
  syncService: ListSyncService,
  pastItems: PastItemService,
): ListActions {
  function getList(listId: string): ShoppingList {
    const list = replica.viewsById.get(listId);
    if (!list) {
      throw createListNotFoundError(listId);
    }
    return list;
  }

  function findItems(listId: string, itemIds: readonly string[]): ListItem[] {
    const idSet = new Set(itemIds);
    return getList(listId).items.filter(({id}) => idSet.has(id));
  }

  function assertCapacity(listId: string, addedCount: number): void {
    if (
      addedCount > 0 &&
      getList(listId).items.length + addedCount > MAX_LIST_ITEM_COUNT
    ) {
      throw createListLimitError('item_limit');
    }
  }

  async function removeItems(
    listId: string,
    items: ListItem[],
    kind: 'deleteItem' | 'deleteItemIfChecked',
  ): Promise<UndoableEdit> {
    await syncService.commitEdits(
      listId,
      items.map(({id}) => ({kind, itemId: id})),
    );
    return {
      async undo() {
        // The server keeps an item that another member unchecked before "Clear checked" arrived.
        const currentIds = new Set(getList(listId).items.map(({id}) => id));
        const deletedItems = items.filter(({id}) => !currentIds.has(id));
        assertCapacity(listId, deletedItems.length);
        await syncService.commitEdits(
          listId,
          deletedItems.map(fields => ({
            kind: 'addItem',
            itemId: generateId(),
            fields,
          })),
        );
      },
    };
  }

  async function setItemsChecked(
    listId: string,
    itemIds: readonly string[],
    checked: boolean,
  ): Promise<UndoableEdit> {
    const changedIds = findItems(listId, itemIds)
      .filter(item => item.checked !== checked)
      .map(({id}) => id);
    await syncService.commitEdits(
      listId,
      changedIds.map(itemId => ({
        kind: 'updateItem',
        itemId,
        fields: {checked},
      })),
    );
    return {
      async undo() {
        await setItemsChecked(listId, changedIds, !checked);
      },
    };
  }

  return {
    async createList(fields) {
      if (replica.viewsById.size >= MAX_LIST_COUNT) {
        throw createListLimitError('list_limit');
      }
      const listId = generateId();
      await syncService.commitEdits(listId, [{kind: 'createList', fields}]);
      return listId;
    },

    async renameList(listId, name) {
      if (name !== getList(listId).name) {
        await syncService.commitEdits(listId, [{kind: 'renameList', name}]);
      }
    },

    async deleteList(listId) {
      if (replica.viewsById.has(listId)) {
        await syncService.commitEdits(listId, [{kind: 'deleteList'}]);
      }
    },

    async addItems(listId, newItems) {
      const {additions, edits} = planItemAdditions(
        getList(listId).items,
        newItems,
        generateId,
      );
      assertCapacity(
        listId,
        additions.filter(({outcome}) => outcome === 'added').length,
      );
      await syncService.commitEdits(listId, edits, transaction =>
        pastItems.recordTexts(
          transaction,
          additions.map(({item}) => item.text),
        ),
      );
      return {
        additions,
        async undo() {
          const currentIds = new Set(getList(listId).items.map(({id}) => id));
          await syncService.commitEdits(
            listId,
            additions
              .filter(({item}) => currentIds.has(item.id))
              .map(planAdditionUndo),
          );
        },
      };
    },

    setItemsChecked,

    async updateItem(listId, itemId, fields) {
      const [item] = findItems(listId, [itemId]);
      if (!item) {
        throw createItemNotFoundError(listId, itemId);
      }
      const changedEntries = ITEM_FIELDS.filter(
        field => fields[field] !== undefined && fields[field] !== item[field],
      ).map(field => [field, fields[field]]);
      if (changedEntries.length > 0) {
        await syncService.commitEdits(listId, [
          {
            kind: 'updateItem',
            itemId,
            fields: Object.fromEntries(changedEntries),
          },
        ]);
      }
    },

    moveItem: async (listId, itemId, previousItemId) =>
      syncService.commitEdits(
        listId,
        planItemMove(getList(listId).items, itemId, previousItemId),
      ),

    deleteItems: async (listId, itemIds) =>
      removeItems(listId, findItems(listId, itemIds), 'deleteItem'),

    clearCheckedItems: async listId =>
      removeItems(
        listId,
        getList(listId).items.filter(item => item.checked),
        'deleteItemIfChecked',
      ),
  };
}
