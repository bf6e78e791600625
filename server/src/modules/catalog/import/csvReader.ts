import {MAX_IMPORT_ROW_COUNT} from '@cartpenny/domain';
import {CsvError, parse} from 'csv-parse';
import {pipeline} from 'node:stream';
import {TextDecoder} from 'node:util';
import {CSV_OPTIONS, findHeader, type CsvHeader} from './csvHeader';
import type {FileLayout} from './fileLayout';
import {FileError} from './importResult';

const HEADER_SEARCH_LENGTH = 32_768;
/** A larger exponent is left for the schemas to refuse, because it can hide lost digits. */
const SMALL_SCIENTIFIC_NUMBER_PATTERN = /^\d[.,]\d+E[-+]0[0-2]$/i;

export interface CsvRow {
  rowNumber: number;
  cells: string[];
}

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

/** Removes padding, the `="…"` or apostrophe that keeps a number as text in a spreadsheet, and scientific notation. */
function cleanCell(cell: string): string {
  const text = cell.trim().replace(/^="(.*)"$|^'(?=[-\d])/, '$1');
  return SMALL_SCIENTIFIC_NUMBER_PATTERN.test(text)
    ? String(Number(text.replace(',', '.')))
    : text;
}

async function* readRows(
  texts: AsyncIterable<string>,
  {delimiter, headings, rowNumber: headerRowNumber}: CsvHeader,
): AsyncGenerator<CsvRow> {
  // An error in the pipeline also rejects the iteration, which handles it.
  const records: AsyncIterable<string[]> = pipeline(
    texts,
    parse({...CSV_OPTIONS, delimiter}),
    () => {},
  );
  let rowNumber = 0;
  try {
    for await (const record of records) {
      if (++rowNumber - headerRowNumber > MAX_IMPORT_ROW_COUNT) {
        throw new FileError(
          `The file has over ${MAX_IMPORT_ROW_COUNT.toLocaleString('en-US')} rows. Split it`,
        );
      }
      const cells = record.map(cleanCell);
      // Skips empty rows, and the headers that remain in concatenated files.
      if (
        rowNumber > headerRowNumber &&
        cells.some((cell, index) => cell !== '' && cell !== headings[index])
      ) {
        yield {rowNumber, cells};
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
): Promise<{header: CsvHeader; rows: AsyncIterable<CsvRow>}> {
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
