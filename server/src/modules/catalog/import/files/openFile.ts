import {buffer} from 'node:stream/consumers';
import type {FileLayout} from '../fileLayout';
import {FileError} from '../importResult';
import {openCsv} from './csvReader';
import type {OpenedFile} from './fileRow';
import {openWorkbook} from './workbookReader';

const SIGNATURE_BYTE_SIZE = 4;
const ZIP_SIGNATURE = '504b0304';
/** The container of an .xls file, and of a workbook that has a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

export interface FileOptions {
  /** Applies to a CSV file. */
  encoding: string;
  /** Applies to a workbook. By default, the one sheet that has the columns is read. */
  sheetName?: string;
}

/** Opens a workbook or a CSV file, according to its first bytes. */
export async function openFile(
  chunks: AsyncIterable<Uint8Array>,
  {encoding, sheetName}: FileOptions,
  layouts: FileLayout[],
): Promise<OpenedFile> {
  const iterator = chunks[Symbol.asyncIterator]();
  const firstChunk = Buffer.from((await iterator.next()).value ?? []);
  async function* readAllChunks(): AsyncGenerator<Uint8Array> {
    yield firstChunk;
    yield* {[Symbol.asyncIterator]: () => iterator};
  }

  const signature = firstChunk.toString('hex', 0, SIGNATURE_BYTE_SIZE);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new FileError(
      'This workbook has a password, or is in the older .xls format. In Excel, choose Save As and "Excel Workbook (.xlsx)", with no password',
    );
  }
  if (signature === ZIP_SIGNATURE) {
    return openWorkbook(await buffer(readAllChunks()), layouts, sheetName);
  }
  return openCsv(readAllChunks(), encoding, layouts);
}
