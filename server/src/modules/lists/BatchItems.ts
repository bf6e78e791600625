import {
  createItemNotFoundError,
  createListLimitError,
  findDuplicateGroups,
  ITEM_DETAIL_FIELDS,
  ITEM_FIELDS,
  joinDuplicates,
  MAX_LIST_ITEM_COUNT,
  mergeItemOperation,
  type ApiError,
  type ItemEdit,
  type ItemRecord,
  type ListOperation,
} from '@cartpenny/domain';
import {compact, isEqual, pick, sumBy, uniq} from 'es-toolkit';
import type {Database} from '../../database/schema';
import {
  getDuplicateIdsAt,
  inheritDetails,
  isPossibleCopy,
  linkOriginal,
  recordRemoval,
  updateHistory,
} from './itemHistory';
import {
  findItems,
  listItemsWithDuplicates,
  listLatestTombstones,
} from './itemRepository';
import type {StoredItem} from './listTables';

/** The fields whose edit can change another item: a duplicate or a copy. */
const LINKED_FIELDS = ['text', ...ITEM_DETAIL_FIELDS];

function getOwnRecord(item: StoredItem): ItemRecord {
  return item.ownState
    ? {...item, ...item.ownState, deleted: false, duplicateIds: null}
    : item;
}

/** Gives each duplicate the check of their joined row, which a removal without `seenVersions` depends on. */
function copyJoinedCheck(records: ItemRecord[]): ItemRecord[] {
  const {checked, versions} = joinDuplicates(records)[0]!;
  return records.map(item => ({
    ...item,
    checked,
    versions: {...item.versions, checked: versions.checked},
  }));
}

function countListedItems(items: (ItemRecord | undefined)[]): number {
  return sumBy(items, item => Number(item?.deleted === false));
}

/** The items of one batch. Operations merge into each item's own record, and duplicates are joined afterwards. */
export class BatchItems {
  /** The items that the batch put on the list, or back on it. */
  readonly addedIds = new Set<string>();
  private readonly storedItemsById = new Map<string, StoredItem>();
  private readonly recordsById = new Map<string, ItemRecord>();
  private itemCount: number;

  private constructor(
    storedItems: StoredItem[],
    private readonly isWholeList: boolean,
    private readonly now: Date,
  ) {
    for (const item of storedItems) {
      this.storedItemsById.set(item.id, item);
      this.recordsById.set(item.id, getOwnRecord(item));
    }
    this.itemCount = countListedItems([...this.recordsById.values()]);
  }

  /** Loads the addressed items, and the others only if `operations` can affect them or the item count. */
  static async loadItems(
    transaction: Database,
    listId: string,
    operations: ListOperation[],
    now: Date,
  ): Promise<BatchItems> {
    const edits = operations
      .map(({edit}) => edit)
      .filter(edit => 'itemId' in edit);
    const items = await findItems(
      transaction,
      listId,
      edits.flatMap(({itemId, duplicateIds = []}) => [itemId, ...duplicateIds]),
    );
    const formerDuplicateIds = items
      .flatMap(({history}) => history?.duplicates ?? [])
      .flatMap(({ids}) => ids);
    if (formerDuplicateIds.length > 0) {
      items.push(...(await findItems(transaction, listId, formerDuplicateIds)));
    }
    const isWholeList =
      items.some(({deleted, ownState}) => deleted || ownState) ||
      edits.some(
        edit =>
          edit.kind !== 'updateItem' ||
          LINKED_FIELDS.some(field => field in edit.fields),
      );
    if (isWholeList) {
      items.push(...(await listItemsWithDuplicates(transaction, listId)));
    }
    if (edits.some(isPossibleCopy)) {
      items.push(...(await listLatestTombstones(transaction, listId)));
    }
    return new BatchItems(items, isWholeList, now);
  }

  /** Merges `operation`, or returns its refusal. */
  applyEdit(
    edit: ItemEdit,
    operation: ListOperation,
    userId: string,
  ): ApiError | null {
    const {recordsById} = this;
    const record = recordsById.get(edit.itemId);
    if (!record && edit.kind !== 'addItem') {
      return createItemNotFoundError(operation.listId, edit.itemId);
    }
    const {duplicateIds = getDuplicateIdsAt(record, operation.updatedAt)} =
      edit;
    let records = uniq([
      record,
      ...duplicateIds.flatMap(id => recordsById.get(id) ?? []),
    ]);
    if (
      edit.kind === 'deleteItemIfChecked' &&
      !edit.seenVersions &&
      records.length > 1
    ) {
      records = copyJoinedCheck(compact(records));
    }
    const mergedRecords = records.map(item =>
      mergeItemOperation(item, operation, userId)!,
    );
    const addedCount =
      countListedItems(mergedRecords) - countListedItems(records);
    if (addedCount > 0 && this.itemCount + addedCount > MAX_LIST_ITEM_COUNT) {
      return createListLimitError('item_limit');
    }
    if (!record && isPossibleCopy(edit)) {
      mergedRecords[0] = linkOriginal(
        mergedRecords[0]!,
        operation,
        recordsById.values(),
        this.now,
      );
    } else if (!('fields' in edit) && !edit.duplicateIds) {
      mergedRecords[0] = recordRemoval(mergedRecords[0]!, operation);
    }
    this.itemCount += addedCount;
    mergedRecords.forEach(item => recordsById.set(item.id, item));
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
  listChangedItems(): StoredItem[] {
    const records = Array.from(this.recordsById.values(), record =>
      inheritDetails(record, this.recordsById),
    );
    const joinedItemsById = new Map(
      findDuplicateGroups(this.isWholeList ? records : [])
        .flatMap(joinDuplicates)
        .map(item => [item.id, item]),
    );
    return records.flatMap(record => {
      const storedItem = this.storedItemsById.get(record.id);
      const row = joinedItemsById.get(record.id) ?? record;
      if (row === storedItem) {
        return [];
      }
      const item = {
        ...row,
        ownState:
          row === record ? null : pick(record, [...ITEM_FIELDS, 'versions']),
        history: updateHistory(row, storedItem, this.now),
      };
      return item.ownState && isEqual(item, storedItem) ? [] : item;
    });
  }
}
