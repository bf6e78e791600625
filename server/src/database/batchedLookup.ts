import {setImmediate as waitForImmediate} from 'node:timers/promises';
import type {Database} from './schema';

interface PendingBatch<Row> {
  keys: string[];
  rowsByKey: Promise<Map<string, Row>>;
}

/**
 * Combines the lookups of one event-loop iteration into one query. That query starts after
 * each of its lookups was requested, so no lookup sees older data than its own query would.
 */
export function createBatchedLookup<Row>(
  selectRows: (database: Database, values: {keys: string[]}) => Promise<Row[]>,
  getKey: (row: Row) => string,
): (database: Database, key: string) => Promise<Row | undefined> {
  const pendingBatches = new Map<Database, PendingBatch<Row>>();

  function startBatch(database: Database): PendingBatch<Row> {
    const keys: string[] = [];
    const rowsByKey = waitForImmediate().then(async () => {
      pendingBatches.delete(database);
      const rows = await selectRows(database, {keys});
      return new Map(rows.map(row => [getKey(row), row]));
    });
    pendingBatches.set(database, {keys, rowsByKey});
    return {keys, rowsByKey};
  }

  return async (database, key) => {
    const batch = pendingBatches.get(database) ?? startBatch(database);
    batch.keys.push(key);
    return (await batch.rowsByKey).get(key);
  };
}
