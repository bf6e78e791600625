import {CsvError, parse, type Options} from 'csv-parse';
import {parse as parseSync} from 'csv-parse/sync';
import {pipeline} from 'node:stream';
import {TextDecoder} from 'node:util';
import type {FileLayout} from '../fileLayout';
import {FileError} from '../importResult';
import {
  checkHeader,
  findBestHeader,
  MAX_HEADER_ROW_NUMBER,
  type FileHeader,
} from './fileHeader';
import {
  checkRowCount,
  cleanCell,
  isDataRow,
  type FileRow,
  type OpenedFile,
} from './fileRow';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 32_768;
const MAX_ROW_LENGTH = 100_000;

const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_ROW_LENGTH,
};

async function* decodeText(
  chunks: AsyncIterable<Uint8Array>,
  encoding: string,
): AsyncGenerator<string> {
  const encodingError = new FileError(
    `The file is not ${encoding.toUpperCase()} text. In your spreadsheet, choose Save As and "CSV UTF-8", or name the file's encoding, such as windows-1252 or utf-16le`,
  );
  try {
    const decoder = new TextDecoder(encoding, {fatal: true});
    for await (const chunk of chunks) {
      const text = decoder.decode(chunk, {stream: true});
      // PostgreSQL cannot store NUL.
      if (text.includes('\0')) {
        throw encodingError;
      }
      yield text;
    }
    yield decoder.decode();
  } catch (error) {
    const {code} = error as NodeJS.ErrnoException;
    if (code === 'ERR_ENCODING_NOT_SUPPORTED') {
      throw new FileError(`The encoding "${encoding}" is unknown`);
    }
    throw code === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? encodingError : error;
  }
}

/** Tries each delimiter on the start of a file. */
function findHeader(text: string, layouts: FileLayout[]): FileHeader {
  const rows = DELIMITERS.flatMap(delimiter =>
    parseSync(text, {
      ...CSV_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    }).map((cells, rowIndex) => ({rowNumber: rowIndex + 1, cells, delimiter})),
  );
  return checkHeader(findBestHeader(rows, layouts));
}

async function* readRows(
  texts: AsyncIterable<string>,
  header: FileHeader,
): AsyncGenerator<FileRow> {
  // An error in the pipeline also rejects the iteration, which handles it.
  const records: AsyncIterable<string[]> = pipeline(
    texts,
    parse({...CSV_OPTIONS, delimiter: header.delimiter}),
    () => {},
  );
  let rowNumber = 0;
  try {
    for await (const record of records) {
      const row = {rowNumber: ++rowNumber, cells: record.map(cleanCell)};
      checkRowCount(row, header);
      if (isDataRow(row, header)) {
        yield row;
      }
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new FileError(
          'A quotation mark is not closed, or the row is too long',
          Number(error.records) + 1,
        )
      : error;
  }
}

/** Reads the header, and streams the data rows below it. */
export async function openCsv(
  chunks: AsyncIterable<Uint8Array>,
  encoding: string,
  layouts: FileLayout[],
): Promise<OpenedFile> {
  const texts = decodeText(chunks, encoding);
  let leadingText = '';
  while (leadingText.length < HEADER_SEARCH_LENGTH) {
    const {done, value} = await texts.next();
    if (done) {
      break;
    }
    leadingText += value;
  }
  async function* readAllText(): AsyncGenerator<string> {
    yield leadingText;
    yield* texts;
  }
  const header = findHeader(
    leadingText.slice(0, HEADER_SEARCH_LENGTH),
    layouts,
  );
  return {header, rows: readRows(readAllText(), header)};
}
