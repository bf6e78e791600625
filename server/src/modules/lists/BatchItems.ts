import {
  createItemNotFoundError,
  createListLimitError,
  findDuplicateGroups,
  inheritDetails,
  ITEM_FIELDS,
  joinDuplicates,
  MAX_LIST_ITEM_COUNT,
  mergeItemOperation,
  type ApiError,
  type ItemEdit,
  type ItemRecord,
  type ListOperation,
} from '@cartpenny/domain';
import {isEqual, pick, sumBy} from 'es-toolkit';
import type {Database} from '../../database/schema';
import {findItems, listItemsWithDuplicates, listLatestTombstones} from './itemRepository';
import type {StoredItem} from './listTables';

function getOwnRecord(item: StoredItem): ItemRecord {
  if (!item.ownState) {
    return item;
  }
  const {joinedAt: _joinedAt, ...ownValues} = item.ownState;
  return {...item, ...ownValues, deleted: false, duplicateIds: null};
}

function countListedItems(items: (ItemRecord | undefined)[]): number {
  return sumBy(items, item => Number(item?.deleted === false));
}

/** The items of one batch. Operations merge into each item's own record, and duplicates are joined afterwards. */
export class BatchItems {
  /** The items that the batch put on the list, or back on it. */
  readonly addedIds = new Set<string>();
  private readonly storedItemsById: Map<string, StoredItem>;
  private readonly changedRecordsById = new Map<string, ItemRecord>();
  private itemCount: number;

  private constructor(
    storedItems: StoredItem[],
    private readonly isWholeList: boolean,
  ) {
    this.storedItemsById = new Map(storedItems.map(item => [item.id, item]));
    this.itemCount = countListedItems(
      [...this.storedItemsById.values()].map(getOwnRecord),
    );
  }

  /** Loads the addressed items, and all others only if `operations` can change the item count or the duplicates. */
  static async load(
    transaction: Database,
    listId: string,
    operations: ListOperation[],
  ): Promise<BatchItems> {
    const edits = operations
      .map(({edit}) => edit)
      .filter(edit => 'itemId' in edit);
    const items = await findItems(
      transaction,
      listId,
      edits.flatMap(({itemId, duplicateIds = []}) => [itemId, ...duplicateIds]),
    );
    const isWholeList =
      items.some(({deleted, ownState}) => deleted || ownState) ||
      edits.some(edit => edit.kind !== 'updateItem' || edit.fields.text);
    if (isWholeList) {
      items.push(...(await listItemsWithDuplicates(transaction, listId)));
    }
    // Only an addition that omits the details needs a removed item to inherit them from.
    if (edits.some(edit => edit.kind === 'addItem' && !('note' in edit.fields))) {
      items.push(...(await listLatestTombstones(transaction, listId)));
    }
    return new BatchItems(items, isWholeList);
  }

  /** Merges `operation`, or returns its refusal. */
  applyEdit(
    edit: ItemEdit,
    operation: ListOperation,
    userId: string,
  ): ApiError | null {
    const record = this.findRecord(edit.itemId);
    if (!record && edit.kind !== 'addItem') {
      return createItemNotFoundError(operation.listId, edit.itemId);
    }
    const duplicates = (
      edit.duplicateIds ?? this.listJoinedIds(edit.itemId, operation.updatedAt)
    ).flatMap(id => this.findRecord(id) ?? []);
    const records = [...new Set([record, ...duplicates])];
    const mergedRecords = records.map(
      item => mergeItemOperation(item, operation, userId)!,
    );
    const addedCount =
      countListedItems(mergedRecords) - countListedItems(records);
    if (addedCount > 0 && this.itemCount + addedCount > MAX_LIST_ITEM_COUNT) {
      return createListLimitError('item_limit');
    }
    this.itemCount += addedCount;
    mergedRecords
      .filter((item, index) => item !== records[index])
      .forEach(item => this.changedRecordsById.set(item.id, item));
    // Unlike an uncheck or an Undo, adding an item again also moves it to the end.
    const isAddedAgain =
      edit.kind === 'updateItem' &&
      edit.fields.checked === false &&
      edit.fields.position !== undefined;
    if (!record || isAddedAgain) {
      this.addedIds.add(edit.itemId);
    }
    return null;
  }

  /** Returns the items whose rows must be saved. */
  listChangedItems(now: Date): StoredItem[] {
    const changedRecords = [...this.changedRecordsById.values()];
    if (!this.isWholeList) {
      return changedRecords.map(record => ({...record, ownState: null}));
    }
    const records = inheritDetails(
      [...this.storedItemsById.values()]
        .filter(({id}) => !this.changedRecordsById.has(id))
        .map(getOwnRecord)
        .concat(changedRecords),
    );
    const joinedItemsById = new Map(
      findDuplicateGroups(records)
        .flatMap(joinDuplicates)
        .map(item => [item.id, item]),
    );
    return records.flatMap(record => {
      const storedItem = this.storedItemsById.get(record.id);
      const joinedItem = joinedItemsById.get(record.id);
      if (!joinedItem) {
        return record === storedItem ? [] : {...record, ownState: null};
      }
      const ownState = {
        ...pick(record, [...ITEM_FIELDS, 'versions']),
        joinedAt: storedItem?.ownState?.joinedAt ?? now.toISOString(),
      };
      const item = {...joinedItem, ownState};
      return isEqual(item, storedItem) ? [] : item;
    });
  }

  private findRecord(itemId: string): ItemRecord | undefined {
    const storedItem = this.storedItemsById.get(itemId);
    return (
      this.changedRecordsById.get(itemId) ??
      (storedItem && getOwnRecord(storedItem))
    );
  }

  /** Returns the duplicates that the item already stood for at `time`. */
  private listJoinedIds(itemId: string, time: string): string[] {
    const isJoined = (id: string): boolean => {
      const joinedAt = this.storedItemsById.get(id)?.ownState?.joinedAt;
      return joinedAt !== undefined && joinedAt <= time;
    };
    const duplicateIds = this.storedItemsById.get(itemId)?.duplicateIds ?? [];
    return isJoined(itemId) ? duplicateIds.filter(isJoined) : [];
  }
}
