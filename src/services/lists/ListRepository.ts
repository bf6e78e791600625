import {
  DEFAULT_ITEM_FIELDS,
  DEFAULT_LIST_SETTINGS,
  type ItemRecord,
  type ListHeader,
} from '@cartpenny/domain';
import {queryByValues, replaceRows} from '../database/bulkStatements';
import type {SqlExecutor} from '../database/Database';

/** A list as the server last sent it, or a guest's list. Queued edits are not part of it. */
export interface BaseList {
  header: ListHeader;
  itemsById: Map<string, ItemRecord>;
}

/**
 * An app before 2.0 dropped the fields that it did not know. Its copy of a list
 * gets a revision ahead of the server's, which answers that with the whole list.
 */
function parseHeader(json: string): ListHeader {
  const header = JSON.parse(json);
  return 'allergenIds' in header
    ? header
    : {
        ...header,
        ...DEFAULT_LIST_SETTINGS,
        isMuted: false,
        revision: header.revision && Number.MAX_SAFE_INTEGER,
      };
}

/** One account's rows of `lists` and `list_items`. */
export class ListRepository {
  constructor(private readonly userId: string) {}

  async readLists(executor: SqlExecutor): Promise<Map<string, BaseList>> {
    const headerRows = await executor.query<{
      list_id: string;
      header_json: string;
    }>('SELECT list_id, header_json FROM lists WHERE user_id = ?', [
      this.userId,
    ]);
    const itemRows = await executor.query<{list_id: string; item_json: string}>(
      'SELECT list_id, item_json FROM list_items WHERE user_id = ?',
      [this.userId],
    );
    const listsById = new Map<string, BaseList>(
      headerRows.map(row => [
        row.list_id,
        {header: parseHeader(row.header_json), itemsById: new Map()},
      ]),
    );
    for (const row of itemRows) {
      const item: ItemRecord = {
        ...DEFAULT_ITEM_FIELDS,
        duplicateIds: null,
        ...JSON.parse(row.item_json),
      };
      listsById.get(row.list_id)?.itemsById.set(item.id, item);
    }
    return listsById;
  }

  async writeList(
    executor: SqlExecutor,
    header: ListHeader,
    changedItems: ItemRecord[],
    removedItemIds: string[],
  ): Promise<void> {
    const keyColumns = {user_id: this.userId, list_id: header.id};
    await replaceRows(
      executor,
      'lists',
      [{header_json: JSON.stringify(header)}],
      keyColumns,
    );
    await replaceRows(
      executor,
      'list_items',
      changedItems.map(item => ({
        item_id: item.id,
        item_json: JSON.stringify(item),
      })),
      keyColumns,
    );
    await queryByValues(
      executor,
      'DELETE FROM list_items WHERE user_id = ? AND list_id = ? AND item_id IN',
      [this.userId, header.id],
      removedItemIds,
    );
  }

  async deleteList(executor: SqlExecutor, listId: string): Promise<void> {
    for (const tableName of ['lists', 'list_items']) {
      await executor.query(
        `DELETE FROM ${tableName} WHERE user_id = ? AND list_id = ?`,
        [this.userId, listId],
      );
    }
  }
}
