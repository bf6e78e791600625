import type {z} from 'zod';
import {replaceRows} from './database/bulkStatements';
import type {Database, SqlExecutor} from './database/Database';

/**
 * One account's copies of server responses, for offline use. Android cannot
 * read a row over 2 MB, so an unbounded collection needs its own table.
 */
export class CacheRepository {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  /** Returns null if there is no value, or if an earlier release saved one that `schema` rejects. */
  async readValue<Value>(
    key: string,
    schema: z.ZodType<Value>,
    executor: SqlExecutor = this.database,
  ): Promise<Value | null> {
    const [row] = await executor.query<{value_json: string}>(
      'SELECT value_json FROM cache_entries WHERE user_id = ? AND key = ?',
      [this.userId, key],
    );
    return (row && schema.safeParse(JSON.parse(row.value_json)).data) ?? null;
  }

  writeValue(
    key: string,
    value: unknown,
    executor: SqlExecutor = this.database,
  ): Promise<void> {
    return replaceRows(executor, 'cache_entries', [
      {user_id: this.userId, key, value_json: JSON.stringify(value)},
    ]);
  }
}
