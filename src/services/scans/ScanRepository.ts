import {
  createScanSearchText,
  parseScanContent,
  splitSearchWords,
  unescapeScanValue,
  type Product,
  type ScanContent,
  type ScanOperation,
  type ScanRecord,
} from '@cartpenny/domain';
import type {SqlValue} from '../../device';
import {GUEST_USER_ID} from '../accountServices';
import {queryByValues, replaceRows} from '../database/bulkStatements';
import type {SqlExecutor} from '../database/Database';

export interface Scan extends Omit<ScanRecord, 'escapedValue'> {
  rawValue: string;
  content: ScanContent;
  /** True for a guest's scan, which no account holds. */
  localOnly: boolean;
  /** The device's copy of the scanned product. */
  product: Product | null;
}

export interface ScanQuery {
  searchText?: string;
  isFavoritesOnly?: boolean;
  /** The last scan of the previous page. */
  cursor?: Pick<Scan, 'scannedAt' | 'id'>;
  limit: number;
}

export interface ScanCounts {
  scanCount: number;
  favoriteCount: number;
}

type ScanRow = Omit<ScanRecord, 'isFavorite'> & {
  isFavorite: number;
  productJson: string | null;
};
type Condition = [sql: string, ...parameters: SqlValue[]];

/** One account's scans in SQLite. */
export class ScanRepository {
  constructor(private readonly userId: string) {}

  async findScan(executor: SqlExecutor, id: string): Promise<Scan | null> {
    const [scan] = await this.selectScans(executor, [['id = ?', id]], 1);
    return scan ?? null;
  }

  /** Lists scans newest first. */
  listScans(
    executor: SqlExecutor,
    {searchText = '', isFavoritesOnly, cursor, limit}: ScanQuery,
  ): Promise<Scan[]> {
    const conditions = splitSearchWords(searchText).map(
      (searchWord): Condition => [
        '(instr(scans.search_text, ?) OR instr(products.search_text, ?))',
        searchWord,
        searchWord,
      ],
    );
    if (isFavoritesOnly) {
      conditions.push(['is_favorite = 1']);
    }
    if (cursor) {
      conditions.push([
        'scanned_at <= ? AND (scanned_at < ? OR id < ?)',
        cursor.scannedAt,
        cursor.scannedAt,
        cursor.id,
      ]);
    }
    return this.selectScans(executor, conditions, limit);
  }

  async countScans(executor: SqlExecutor): Promise<ScanCounts> {
    const [counts] = await executor.query<ScanCounts>(
      'SELECT count(*) AS scanCount, coalesce(sum(is_favorite), 0) AS favoriteCount FROM scans WHERE user_id = ?',
      [this.userId],
    );
    return counts!;
  }

  /** Lists the scans that the server's feed has not yet returned. */
  async listUnconfirmedIds(executor: SqlExecutor): Promise<string[]> {
    const rows = await executor.query<{id: string}>(
      'SELECT id FROM scans WHERE user_id = ? AND created_revision IS NULL',
      [this.userId],
    );
    return rows.map(({id}) => id);
  }

  saveRecords(
    executor: SqlExecutor,
    records: (ScanRecord & {createdRevision?: number})[],
  ): Promise<void> {
    const rows = records.map(record => {
      const rawValue = unescapeScanValue(record.escapedValue);
      const content = parseScanContent(rawValue, record.format);
      return {
        id: record.id,
        user_id: this.userId,
        format: record.format,
        gtin: content.contentType === 'product' ? content.gtin : null,
        link_verdict: record.linkVerdict,
        is_favorite: Number(record.isFavorite),
        favorite_changed_at: record.favoriteChangedAt,
        scanned_at: record.scannedAt,
        created_revision: record.createdRevision ?? null,
        search_text: createScanSearchText(content, rawValue),
        escaped_value: record.escapedValue,
      };
    });
    return replaceRows(executor, 'scans', rows);
  }

  async deleteScans(executor: SqlExecutor, ids: string[]): Promise<void> {
    await queryByValues(
      executor,
      'DELETE FROM scans WHERE user_id = ? AND id IN',
      [this.userId],
      ids,
    );
  }

  async clearScans(
    executor: SqlExecutor,
    throughRevision: number,
  ): Promise<void> {
    await executor.query(
      'DELETE FROM scans WHERE user_id = ? AND created_revision <= ?',
      [this.userId, throughRevision],
    );
  }

  /** Applies `operation` as the server will. */
  applyOperation(
    executor: SqlExecutor,
    operation: ScanOperation,
  ): Promise<unknown> {
    switch (operation.type) {
      case 'create':
        return this.saveRecords(executor, [operation.scan]);
      case 'set_favorite':
        return executor.query(
          'UPDATE scans SET is_favorite = ?, favorite_changed_at = ? WHERE user_id = ? AND id = ? AND favorite_changed_at < ?',
          [
            Number(operation.isFavorite),
            operation.changedAt,
            this.userId,
            operation.scanId,
            operation.changedAt,
          ],
        );
      case 'set_verdict':
        return executor.query(
          "UPDATE scans SET link_verdict = ? WHERE user_id = ? AND id = ? AND (? <> 'unknown' OR link_verdict IS NOT 'unsafe')",
          [
            operation.linkVerdict,
            this.userId,
            operation.scanId,
            operation.linkVerdict,
          ],
        );
      case 'delete':
        return this.deleteScans(executor, operation.scanIds);
      case 'clear':
        return this.clearScans(executor, operation.throughRevision);
    }
  }

  private async selectScans(
    executor: SqlExecutor,
    conditions: Condition[],
    limit: number,
  ): Promise<Scan[]> {
    const rows = await executor.query<ScanRow>(
      `SELECT id, escaped_value AS escapedValue, format, link_verdict AS linkVerdict, is_favorite AS isFavorite,
         favorite_changed_at AS favoriteChangedAt, scanned_at AS scannedAt, product_json AS productJson
       FROM scans LEFT JOIN products USING (user_id, gtin)
       WHERE ${['scans.user_id = ?', ...conditions.map(([sql]) => sql)].join(' AND ')}
       ORDER BY scanned_at DESC, id DESC LIMIT ${limit}`,
      [this.userId, ...conditions.flatMap(([, ...parameters]) => parameters)],
    );
    return rows.map(({escapedValue, isFavorite, productJson, ...row}) => {
      const rawValue = unescapeScanValue(escapedValue);
      return {
        ...row,
        rawValue,
        content: parseScanContent(rawValue, row.format),
        isFavorite: Boolean(isFavorite),
        localOnly: this.userId === GUEST_USER_ID,
        product: productJson ? JSON.parse(productJson) : null,
      };
    });
  }
}
