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
  const sharedColumns = Object.keys(sharedValues);
  const columns = Object.keys(rows[0] ?? {});
  // A numbered parameter is bound once, and each `?` takes the next unused number.
  const rowSql = `(${[...sharedColumns.map((_column, index) => `?${index + 1}`), ...columns.map(() => '?')].join(',')})`;
  const chunkSize = Math.floor(
    (MAX_PARAMETER_COUNT - sharedColumns.length) / columns.length,
  );
  for (let startIndex = 0; startIndex < rows.length; startIndex += chunkSize) {
    const chunk = rows.slice(startIndex, startIndex + chunkSize);
    const parameters = Object.values(sharedValues);
    for (const row of chunk) {
      columns.forEach(column => parameters.push(row[column] ?? null));
    }
    await executor.query(
      `INSERT OR REPLACE INTO ${tableName} (${[...sharedColumns, ...columns].join(',')}) VALUES ${Array(chunk.length).fill(rowSql).join(',')}`,
      parameters,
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
