import {stringify, type Options} from 'csv-stringify/sync';
import type {DownloadResponse} from './routeHandler';

/** A string is always text. `{cents}` is written as a number of dollars, such as -1250.50. */
export type CsvCell = string | number | {cents: number | null} | null;

/** The cell of each column, by heading. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>;

/** Passes the rows to `writeRows` in batches, awaiting each call. */
type RowProducer<Row> = (
  writeRows: (rows: Row[]) => Promise<void>,
) => Promise<void>;

/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** `escape_formulas` checks only the first character, and some spreadsheets trim a cell. */
const INDENTED_FORMULA_PATTERN = /^\s+[=+\-@]/;

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  cast: {
    string: text => text.replace(INDENTED_FORMULA_PATTERN, "'$&"),
    object: ({cents}) => ({
      value: typeof cents === 'number' ? (cents / 100).toFixed(2) : '',
      quoted_string: false,
      escape_formulas: false,
    }),
  },
};

/** Returns the result of a route with `download: {contentType: 'text/csv'}`. Text that would be a formula gets a leading apostrophe. */
export function createCsvDownload<Row>(
  fileName: string,
  columns: CsvColumns<Row>,
  rows: Row[] | RowProducer<Row>,
): DownloadResponse {
  const cellGetters = Object.values(columns);
  return {
    fileName,
    async writeContent(writeChunk) {
      const writeRows = (batch: Row[]): Promise<void> =>
        writeChunk(
          stringify(
            batch.map(row => cellGetters.map(getCell => getCell(row))),
            CSV_OPTIONS,
          ),
        );
      await writeChunk(
        BYTE_ORDER_MARK + stringify([Object.keys(columns)], CSV_OPTIONS),
      );
      await (Array.isArray(rows) ? writeRows(rows) : rows(writeRows));
    },
  };
}
