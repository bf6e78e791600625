import {GUEST_USER_ID} from '../accountServices';
import {replaceRows} from '../database/bulkStatements';
import type {SqlExecutor} from '../database/Database';

/** Removes the scheme, userinfo and fragment of a WHATWG URL, which no blocklist entry depends on. */
function getAddress(url: string): string {
  return url.replace(/^https?:\/\/([^/]*@)?|#.*/g, '');
}

/** The URLs whose latest completed check was `unsafe`. A row outlives the scans of its URL. */
export class UnsafeLinkRepository {
  constructor(private readonly userId: string) {}

  async hasUrl(executor: SqlExecutor, url: string): Promise<boolean> {
    const rows = await executor.query(
      'SELECT 1 FROM unsafe_links WHERE user_id = ? AND address = ?',
      [this.userId, getAddress(url)],
    );
    return rows.length > 0;
  }

  saveUrls(executor: SqlExecutor, urls: string[]): Promise<void> {
    return replaceRows(
      executor,
      'unsafe_links',
      urls.map(url => ({user_id: this.userId, address: getAddress(url)})),
    );
  }

  async deleteUrl(executor: SqlExecutor, url: string): Promise<void> {
    await executor.query(
      'DELETE FROM unsafe_links WHERE user_id = ? AND address = ?',
      [this.userId, getAddress(url)],
    );
  }

  async importGuestUrls(executor: SqlExecutor): Promise<void> {
    await executor.query(
      'UPDATE OR REPLACE unsafe_links SET user_id = ? WHERE user_id = ?',
      [this.userId, GUEST_USER_ID],
    );
  }
}
