import {chunk} from 'es-toolkit/array/chunk';
import type {SqlRow, SqlValue} from '../../device';
import type {SqlExecutor} from './Database';

const MAX_PARAMETER_COUNT = 999;

function createPlaceholderList(count: number): string {
  return `(${Array(count).fill('?').join(',')})`;
}

/** Inserts rows that have the same columns, replacing any row with the same key. `sharedValues` go into every row. */
export async function replaceRows(
  executor: SqlExecutor,
  tableName: string,
  rows: SqlRow[],
  sharedValues: SqlRow = {},
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys({...sharedValues, ...rows[0]});
  const placeholders = createPlaceholderList(columns.length);
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (const rowChunk of chunk(rows, chunkSize)) {
    await executor.query(
      `INSERT OR REPLACE INTO ${tableName} (${columns.join()}) VALUES ${rowChunk.map(() => placeholders).join()}`,
      rowChunk.flatMap(row =>
        columns.map(column => row[column] ?? sharedValues[column] ?? null),
      ),
    );
  }
}

/** Runs `sqlPrefix`, which ends in `IN`, on any number of `values` and concatenates the rows. */
export async function queryByValues<Row = SqlRow>(
  executor: SqlExecutor,
  sqlPrefix: string,
  prefixParameters: SqlValue[],
  values: SqlValue[],
): Promise<Row[]> {
  const chunkSize = MAX_PARAMETER_COUNT - prefixParameters.length;
  const rowChunks: Row[][] = [];
  for (const valueChunk of chunk(values, chunkSize)) {
    rowChunks.push(
      await executor.query<Row>(
        `${sqlPrefix} ${createPlaceholderList(valueChunk.length)}`,
        [...prefixParameters, ...valueChunk],
      ),
    );
  }
  return rowChunks.flat();
}
