import {
  compareItemOrder,
  createListLimitError,
  diffItemFields,
  getKeptVersions,
  getUndoFields,
  isEditable,
  ITEM_DETAIL_FIELDS,
  MAX_LIST_ITEM_COUNT,
  planAdditionUndo,
  planItemAdditions,
  type ItemAddition,
  type ItemEdit,
  type ItemFields,
  type ItemRecord,
  type NewListItem,
} from '@cartpenny/domain';
import {generateId} from '../../utils/generateId';
import type {ListReplica} from './ListReplica';
import type {ListSyncService} from './ListSyncService';
import type {PastItemService} from './PastItemService';

const REMEMBERED_FIELDS = ['text', ...ITEM_DETAIL_FIELDS];

export interface UndoableEdit {
  undo(): Promise<void>;
}

/** Commits item edits together with what the device remembers about their products. */
export class ItemEditor {
  constructor(
    private readonly replica: ListReplica,
    private readonly syncService: ListSyncService,
    private readonly pastItems: PastItemService,
  ) {}

  /** Returns the listed items among `itemIds`, or all of them, in order. */
  findRecords(listId: string, itemIds?: readonly string[]): ItemRecord[] {
    const idSet = itemIds && new Set(itemIds);
    return this.replica
      .listRecords(this.replica.getView(listId).id)
      .filter(({id, deleted}) => !deleted && (idSet?.has(id) ?? true))
      .sort(compareItemOrder);
  }

  async addItems(
    listId: string,
    newItems: readonly NewListItem[],
  ): Promise<UndoableEdit & {additions: ItemAddition[]}> {
    const {replica, syncService, pastItems} = this;
    const {additions, edits} = planItemAdditions(newItems, {
      sortedItems: replica.getView(listId).items,
      deletedItems: replica
        .listRecords(listId)
        .filter(item => item.deleted && isEditable(item)),
      findDetails: text => pastItems.findDetails(text),
      generateId,
    });
    const addedItems = additions.flatMap(({outcome, item}) =>
      outcome === 'added' ? item : [],
    );
    this.assertCapacity(listId, addedItems.length);
    await syncService.commitEdits(listId, edits, transaction =>
      pastItems.recordItems(
        transaction,
        additions.map(({item}) => item),
      ),
    );
    return {
      additions,
      undo: async () => {
        const listedIds = this.getListedIds(listId);
        await syncService.commitEdits(
          listId,
          additions
            .filter(({item}) => listedIds.has(item.id))
            .map(planAdditionUndo),
          transaction => pastItems.forgetItems(transaction, addedItems),
        );
      },
    };
  }

  /** Sends only the values that differ, so that no other member's edit is reverted. Skips missing items. */
  async updateItems(
    listId: string,
    fieldsByItemId: Record<string, Partial<ItemFields>>,
  ): Promise<UndoableEdit> {
    const itemIds = new Set(Object.keys(fieldsByItemId));
    const updates = this.replica
      .getView(listId)
      .items.filter(({id}) => itemIds.has(id))
      .map(item => ({
        item,
        fields: diffItemFields(item, fieldsByItemId[item.id]!),
      }))
      .filter(({fields}) => Object.keys(fields).length > 0);
    const rememberedUpdates = updates.filter(({fields}) =>
      REMEMBERED_FIELDS.some(field => field in fields),
    );
    await this.syncService.commitEdits(
      listId,
      updates.map(({item, fields}) => ({
        kind: 'updateItem',
        itemId: item.id,
        fields,
      })),
      async transaction => {
        if (rememberedUpdates.length > 0) {
          // A corrected typing mistake is no longer suggested.
          await this.pastItems.forgetItems(
            transaction,
            rememberedUpdates.map(({item}) => item),
          );
          await this.pastItems.recordItems(
            transaction,
            rememberedUpdates.map(({item, fields}) => ({...item, ...fields})),
          );
        }
      },
    );
    return {
      undo: async () => {
        const entries = updates.map(({item, fields}) => [
          item.id,
          getUndoFields(item, fields),
        ]);
        await this.updateItems(listId, Object.fromEntries(entries));
      },
    };
  }

  async removeItems(
    listId: string,
    items: ItemRecord[],
    reason: 'delete' | 'clear' | 'move',
  ): Promise<UndoableEdit> {
    const {syncService, pastItems} = this;
    const edits = items.map(({id: itemId, versions}): ItemEdit =>
      reason === 'clear'
        ? {
            kind: 'deleteItemIfChecked',
            itemId,
            seenVersions: getKeptVersions(versions),
          }
        : {kind: 'deleteItem', itemId},
    );
    await syncService.commitEdits(listId, edits, async transaction => {
      if (reason === 'clear') {
        await pastItems.recordClear(transaction, items);
      } else if (reason === 'delete') {
        await pastItems.forgetItems(transaction, items);
      }
    });
    return {
      undo: async () => {
        // Another member's edit can have restored an item meanwhile.
        const listedIds = this.getListedIds(listId);
        const deletedItems = items.filter(({id}) => !listedIds.has(id));
        this.assertCapacity(listId, deletedItems.length);
        await syncService.commitEdits(
          listId,
          deletedItems.map(item => ({
            kind: 'addItem',
            itemId: item.id,
            duplicateIds: item.duplicateIds ?? [],
            fields: item,
          })),
          async transaction => {
            await pastItems.revertClear(transaction, items);
            await pastItems.recordItems(transaction, deletedItems);
          },
        );
      },
    };
  }

  private getListedIds(listId: string): Set<string> {
    return new Set(this.replica.getView(listId).items.map(({id}) => id));
  }

  private assertCapacity(listId: string, addedCount: number): void {
    const itemCount = this.replica.getView(listId).items.length;
    if (addedCount > 0 && itemCount + addedCount > MAX_LIST_ITEM_COUNT) {
      throw createListLimitError('item_limit');
    }
  }
}
