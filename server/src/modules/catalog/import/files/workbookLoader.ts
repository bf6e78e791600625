import type {Workbook} from 'exceljs';
import {finished} from 'node:stream/promises';
import yauzl from 'yauzl';
import {FileError} from '../importResult';

/** ExcelJS needs about 15 times a workbook's expanded size in memory. */
const MAX_EXPANDED_MEGABYTE_COUNT = 64;
const WORKBOOK_ENTRY_NAME = 'xl/workbook.xml';
/** None holds a cell's value, and ExcelJS expands a whole column's validation to a million entries. */
const IGNORED_NODE_NAMES = [
  'dataValidations',
  'conditionalFormatting',
  'hyperlinks',
  'tableParts',
  'drawing',
  'picture',
  'extLst',
  'cols',
];

async function checkArchive(file: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(file);
  let expandedByteSize = 0;
  let hasWorkbook = false;
  for await (const entry of archive.eachEntry()) {
    hasWorkbook ||= entry.fileName === WORKBOOK_ENTRY_NAME;
    expandedByteSize += entry.uncompressedSize;
    if (expandedByteSize > MAX_EXPANDED_MEGABYTE_COUNT * 2 ** 20) {
      throw new FileError(
        `The workbook expands to over ${MAX_EXPANDED_MEGABYTE_COUNT} MB. Split it, or save the sheet as "CSV UTF-8"`,
      );
    }
    // The stream fails as soon as the entry outgrows its stated size.
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
  if (!hasWorkbook) {
    throw new FileError(
      'The file is not an Excel workbook. Save it as "Excel Workbook (.xlsx)" or "CSV UTF-8"',
    );
  }
}

export async function loadWorkbook(file: Buffer): Promise<Workbook> {
  // ExcelJS is slow to load, and the API process never needs it.
  const {default: ExcelJS} = await import('exceljs');
  try {
    await checkArchive(file);
    return await new ExcelJS.Workbook().xlsx.load(new Uint8Array(file).buffer, {
      ignoreNodes: IGNORED_NODE_NAMES,
    });
  } catch (error) {
    throw error instanceof FileError
      ? error
      : new FileError(
          'The workbook cannot be read. Open it in your spreadsheet and save it again, as "Excel Workbook (.xlsx)" or "CSV UTF-8"',
        );
  }
}
