import {MAX_IMPORT_ROW_COUNT} from '@cartpenny/domain';
import {FileError} from '../importResult';
import type {FileHeader} from './fileHeader';

/** A larger exponent is left for the schemas to refuse, because it can hide lost digits. */
const SMALL_SCIENTIFIC_NUMBER_PATTERN = /^\d[.,]\d+E[-+]0[0-2]$/i;

export interface FileRow {
  rowNumber: number;
  cells: string[];
  /** By column index, why a workbook's cell cannot be used whatever its text. */
  cellErrors?: Record<number, string>;
}

export interface OpenedFile {
  header: FileHeader;
  /** The data rows below the header. */
  rows: AsyncIterable<FileRow> | Iterable<FileRow>;
  ignoredSheets?: string[];
}

export const FORMULA_ERROR_MESSAGE =
  "The cell holds a formula's error. Correct it in the spreadsheet";

/** Removes padding, the `="…"` or apostrophe that keeps a number as text in a spreadsheet, and scientific notation. */
export function cleanCell(cell: string): string {
  const text = cell.trim().replace(/^="(.*)"$|^'(?=[-\d])/, '$1');
  return SMALL_SCIENTIFIC_NUMBER_PATTERN.test(text)
    ? String(Number(text.replace(',', '.')))
    : text;
}

/** False for the rows up to the header, empty rows, and the headers that remain in concatenated files. */
export function isDataRow(
  {rowNumber, cells}: FileRow,
  header: FileHeader,
): boolean {
  return (
    rowNumber > header.rowNumber &&
    cells.some((cell, index) => cell !== '' && cell !== header.headings[index])
  );
}

export function checkRowCount({rowNumber}: FileRow, header: FileHeader): void {
  if (rowNumber - header.rowNumber > MAX_IMPORT_ROW_COUNT) {
    throw new FileError(
      `The file has over ${MAX_IMPORT_ROW_COUNT.toLocaleString('en-US')} rows. Split it`,
    );
  }
}
