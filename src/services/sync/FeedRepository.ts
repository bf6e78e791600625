import type {FeedPage} from '@cartpenny/domain';
import {queryByValues, replaceRows} from '../database/bulkStatements';
import type {SqlExecutor, Transaction} from '../database/Database';

export interface FeedState {
  /** Empty if the feed has to be downloaded in full. */
  cursor: string;
  /** What the latest complete download was made for. */
  version: string;
}

export type FeedRow = {id: string; end_time: string; record_json: string};

export async function listFeedKeys(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.query<{feed_key: string}>(
    'SELECT feed_key FROM feeds',
  );
  return rows.map(row => row.feed_key);
}

/** One feed's rows on the device. They are public data, which all accounts share. */
export class FeedRepository {
  constructor(private readonly feedKey: string) {}

  async readState(executor: SqlExecutor): Promise<FeedState | null> {
    const [state] = await executor.query<FeedState>(
      'SELECT cursor, version FROM feeds WHERE feed_key = ?',
      [this.feedKey],
    );
    return state ?? null;
  }

  async listRecords<Row>(
    executor: SqlExecutor,
    previousId: string,
    maxCount: number,
  ): Promise<Row[]> {
    const rows = await executor.query<FeedRow>(
      `SELECT record_json FROM feed_records WHERE feed_key = ? AND id > ? ORDER BY id LIMIT ${maxCount}`,
      [this.feedKey, previousId],
    );
    return rows.map(row => JSON.parse(row.record_json));
  }

  /** Saves `page` with its cursor, so that an interrupted download resumes. Returns the ids of the removed records. */
  async savePage(
    transaction: Transaction,
    page: FeedPage,
    rows: FeedRow[],
    state: FeedState,
  ): Promise<string[]> {
    const {feedKey} = this;
    if (page.isReset) {
      // The old records stay usable during the download. Those that it does not replace then count as expired.
      await transaction.query(
        "UPDATE feed_records SET end_time = '' WHERE feed_key = ?",
        [feedKey],
      );
    }
    await replaceRows(transaction, 'feed_records', rows, {feed_key: feedKey});
    await replaceRows(transaction, 'feeds', [{feed_key: feedKey, ...state}]);
    const expiredRows = page.hasMore
      ? []
      : await transaction.query<FeedRow>(
          'SELECT id FROM feed_records WHERE feed_key = ? AND end_time < ?',
          [feedKey, page.minEndTime],
        );
    const removedIds = [...page.removedIds, ...expiredRows.map(({id}) => id)];
    await queryByValues(
      transaction,
      'DELETE FROM feed_records WHERE feed_key = ? AND id IN',
      [feedKey],
      removedIds,
    );
    return removedIds;
  }

  async deleteFeed(transaction: Transaction): Promise<void> {
    for (const tableName of ['feed_records', 'feeds']) {
      await transaction.query(`DELETE FROM ${tableName} WHERE feed_key = ?`, [
        this.feedKey,
      ]);
    }
  }
}
