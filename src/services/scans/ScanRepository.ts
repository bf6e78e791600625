import {
  createScanSearchText,
  findScanLink,
  isLoyaltyCard,
  isSignInSecret,
  normalizeSearchText,
  parseScanContent,
  SCAN_PAGE_SIZE,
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
import {UnsafeLinkRepository} from './UnsafeLinkRepository';

export interface Scan extends Required<Omit<ScanRecord, 'escapedValue'>> {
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

type ScanRow = Required<Omit<ScanRecord, 'isFavorite'>> & {isFavorite: number};
type Condition = [sql: string, ...parameters: SqlValue[]];

const RECORD_COLUMNS = `id, escaped_value AS escapedValue, format, link_verdict AS linkVerdict, is_favorite AS isFavorite,
  favorite_changed_at AS favoriteChangedAt, scanned_at AS scannedAt, name, retailer_id AS retailerId, label_changed_at AS labelChangedAt`;
const NO_LIMIT = -1;

/** Part of a phone number also matches without its punctuation. */
function createSearchCondition(searchWord: string): Condition {
  const sql =
    'instr(search_name, ?) OR instr(scans.search_text, ?) OR instr(products.search_text, ?)';
  const parameters = [searchWord, searchWord, searchWord];
  const digits = searchWord.replace(/[+().-]/g, '');
  return digits !== searchWord && /^\d+$/.test(digits)
    ? [`(${sql} OR instr(scans.search_text, ?))`, ...parameters, digits]
    : [`(${sql})`, ...parameters];
}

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
    const conditions = splitSearchWords(searchText).map(createSearchCondition);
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

  async listCards(executor: SqlExecutor): Promise<Scan[]> {
    const labeledScans = await this.selectScans(
      executor,
      [['is_favorite = 1 AND label_changed_at IS NOT NULL']],
      NO_LIMIT,
    );
    return labeledScans.filter(isLoyaltyCard);
  }

  async countScans(executor: SqlExecutor): Promise<ScanCounts> {
    const [counts] = await executor.query<ScanCounts>(
      'SELECT count(*) AS scanCount, coalesce(sum(is_favorite), 0) AS favoriteCount FROM scans WHERE user_id = ?',
      [this.userId],
    );
    return counts!;
  }

  async countDeviceOnlyScans(executor: SqlExecutor): Promise<number> {
    const [row] = await executor.query<{scanCount: number}>(
      'SELECT count(*) AS scanCount FROM scans WHERE user_id = ? AND created_revision IS NULL AND is_device_only = 1',
      [this.userId],
    );
    return row!.scanCount;
  }

  /** Lists the barcodes of the latest `limit` scans that no lookup has answered. A labeled one can be a card's number, which stays private. */
  async listUnresolvedGtins(
    executor: SqlExecutor,
    limit: number,
  ): Promise<string[]> {
    const rows = await executor.query<{gtin: string}>(
      `SELECT DISTINCT gtin
       FROM (SELECT user_id, gtin FROM scans WHERE user_id = ? AND label_changed_at IS NULL ORDER BY scanned_at DESC LIMIT ${limit})
       LEFT JOIN products USING (user_id, gtin) LEFT JOIN missing_products USING (user_id, gtin)
       WHERE gtin IS NOT NULL AND products.gtin IS NULL AND missing_products.gtin IS NULL`,
      [this.userId],
    );
    return rows.map(({gtin}) => gtin);
  }

  /** Lists the scans that the server's feed has not yet returned. */
  async listUnconfirmedIds(executor: SqlExecutor): Promise<string[]> {
    const rows = await executor.query<{id: string}>(
      'SELECT id FROM scans WHERE user_id = ? AND created_revision IS NULL',
      [this.userId],
    );
    return rows.map(({id}) => id);
  }

  async saveRecords(
    executor: SqlExecutor,
    records: (ScanRecord & {createdRevision?: number | null})[],
  ): Promise<void> {
    const unsafeUrls: string[] = [];
    const rows = records.map(record => {
      const rawValue = unescapeScanValue(record.escapedValue);
      const content = parseScanContent(rawValue, record.format);
      const isDeviceOnly = isSignInSecret(rawValue);
      const unsafeLink =
        record.linkVerdict === 'unsafe' && findScanLink(content);
      if (unsafeLink) {
        unsafeUrls.push(unsafeLink.url);
      }
      return {
        id: record.id,
        user_id: this.userId,
        format: record.format,
        gtin: content.contentType === 'product' ? content.gtin : null,
        link_verdict: record.linkVerdict,
        is_favorite: Number(record.isFavorite),
        favorite_changed_at: record.favoriteChangedAt,
        scanned_at: record.scannedAt,
        name: record.name ?? null,
        search_name: normalizeSearchText(record.name ?? ''),
        retailer_id: record.retailerId ?? null,
        label_changed_at: record.labelChangedAt ?? null,
        created_revision: isDeviceOnly
          ? null
          : (record.createdRevision ?? null),
        is_device_only: Number(isDeviceOnly),
        is_indexed: 1,
        search_text: createScanSearchText(content, rawValue),
        escaped_value: record.escapedValue,
      };
    });
    await replaceRows(executor, 'scans', rows);
    await new UnsafeLinkRepository(this.userId).saveUrls(executor, unsafeUrls);
  }

  /** Recomputes the derived columns of one page of outdated rows. Resolves with their number. */
  async reindexScans(executor: SqlExecutor): Promise<number> {
    const rows = await executor.query<
      ScanRow & {createdRevision: number | null}
    >(
      `SELECT ${RECORD_COLUMNS}, created_revision AS createdRevision
       FROM scans WHERE user_id = ? AND is_indexed = 0 LIMIT ${SCAN_PAGE_SIZE}`,
      [this.userId],
    );
    await this.saveRecords(
      executor,
      rows.map(row => ({...row, isFavorite: Boolean(row.isFavorite)})),
    );
    return rows.length;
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
      case 'set_label':
        return executor.query(
          `UPDATE scans SET name = ?, search_name = ?, retailer_id = ?, label_changed_at = ?
           WHERE user_id = ? AND id = ? AND coalesce(label_changed_at, '') < ?`,
          [
            operation.name,
            normalizeSearchText(operation.name ?? ''),
            operation.retailerId,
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
    const rows = await executor.query<ScanRow & {productJson: string | null}>(
      `SELECT ${RECORD_COLUMNS}, product_json AS productJson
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
