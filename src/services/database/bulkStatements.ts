import type {SqlRow, SqlValue} from '../../device';
import type {SqlExecutor} from './Database';

const MAX_PARAMETER_COUNT = 999;

function createPlaceholderList(count: number): string {
  return `(${Array(count).fill('?').join(',')})`;
}

/** Inserts rows that share their columns, replacing any row with the same key. */
export async function replaceRows(
  executor: SqlExecutor,
  tableName: string,
  rows: SqlRow[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let startIndex = 0; startIndex < rows.length; startIndex += chunkSize) {
    const chunk = rows.slice(startIndex, startIndex + chunkSize);
    await executor.query(
      `INSERT OR REPLACE INTO ${tableName} (${columns.join(',')}) VALUES ${Array(chunk.length).fill(createPlaceholderList(columns.length)).join(',')}`,
      chunk.flatMap(row => columns.map(column => row[column] ?? null)),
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
  for (
    let startIndex = 0;
    startIndex < values.length;
    startIndex += chunkSize
  ) {
    const chunk = values.slice(startIndex, startIndex + chunkSize);
    rowChunks.push(
      await executor.query<Row>(
        `${sqlPrefix} ${createPlaceholderList(chunk.length)}`,
        [...prefixParameters, ...chunk],
      ),
    );
  }
  return rowChunks.flat();
}
