import {range} from 'es-toolkit';
import type {Row, Worksheet} from 'exceljs';
import {createNameKey} from '../../retailerIndex';
import type {FileLayout} from '../fileLayout';
import {FileError} from '../importResult';
import {
  checkHeader,
  findBestHeader,
  hasRequiredColumns,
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
import {readCell, type CellContent} from './workbookCell';
import {loadWorkbook} from './workbookLoader';

const MAX_COLUMN_COUNT = 500;
const DATE_MESSAGE =
  'The spreadsheet turned this value into a date. Format the column as Text and enter it again';
const MISSING_RESULT_MESSAGE =
  'The formula has no saved result. Save the workbook from your spreadsheet, or paste the values over the formulas';

interface SheetHeader {
  sheet: Worksheet;
  header: FileHeader | undefined;
}

function readRowCell(
  row: Row | undefined,
  columnIndex: number,
  isAmount: boolean = false,
): CellContent {
  const cell = row?.findCell(columnIndex + 1);
  return cell ? readCell(cell, isAmount) : {text: ''};
}

function findSheetHeader(sheet: Worksheet, layouts: FileLayout[]): SheetHeader {
  const candidates = range(1, MAX_HEADER_ROW_NUMBER + 1).map(rowNumber => {
    const row = sheet.findRow(rowNumber);
    const cells = range(Math.min(row?.cellCount ?? 0, MAX_COLUMN_COUNT)).map(
      columnIndex => readRowCell(row, columnIndex).text,
    );
    return {rowNumber, cells};
  });
  return {sheet, header: findBestHeader(candidates, layouts)};
}

function quoteNames(sheets: Worksheet[]): string {
  return sheets.map(({name}) => `"${name}"`).join(', ');
}

function findNamedSheet(sheets: Worksheet[], sheetName: string): Worksheet {
  const sheet =
    sheets.find(({name}) => name === sheetName) ??
    sheets.find(({name}) => createNameKey(name) === createNameKey(sheetName));
  if (!sheet) {
    throw new FileError(
      `The workbook has no sheet "${sheetName}". Its sheets are ${quoteNames(sheets)}`,
    );
  }
  return sheet;
}

/** Returns the one sheet that has the required columns, or else the closest, whose header names what is missing. */
function selectSheet(candidates: SheetHeader[]): SheetHeader | undefined {
  const completeCandidates = candidates.filter(
    ({header}) => header && hasRequiredColumns(header),
  );
  if (completeCandidates.length > 1) {
    throw new FileError(
      `The sheets ${quoteNames(completeCandidates.map(({sheet}) => sheet))} all have these columns. Name the sheet to import`,
    );
  }
  const countColumns = ({header}: SheetHeader): number =>
    header?.columnIndexes.size ?? 0;
  return (
    completeCandidates[0] ??
    candidates.sort(
      (left, right) => countColumns(right) - countColumns(left),
    )[0]
  );
}

/** A program that writes formulas without calculating them saves no result at all. */
function hasFormulaResults(sheet: Worksheet): boolean {
  let hasResult = false;
  sheet.eachRow(row =>
    row.eachCell(cell => {
      hasResult ||= cell.result !== undefined;
    }),
  );
  return hasResult;
}

function* readRows(sheet: Worksheet, header: FileHeader): Generator<FileRow> {
  const isCalculated = hasFormulaResults(sheet);
  const {rowCount} = sheet;
  for (let rowNumber = 1; rowNumber <= rowCount; rowNumber++) {
    const sheetRow = sheet.findRow(rowNumber);
    const cells = header.headings.map(() => '');
    const cellErrors: Record<number, string> = {};
    for (const [field, columnIndex] of header.columnIndexes) {
      const column = header.layout.columns[field]!;
      const content = readRowCell(sheetRow, columnIndex, column.isAmount);
      cells[columnIndex] = cleanCell(content.text);
      if (content.error) {
        cellErrors[columnIndex] = content.error;
      } else if (content.isDate && !column.isDate) {
        cellErrors[columnIndex] = DATE_MESSAGE;
      } else if (content.isResultMissing && !isCalculated) {
        cells[columnIndex] = '=';
        cellErrors[columnIndex] = MISSING_RESULT_MESSAGE;
      }
    }
    const row = {rowNumber, cells, cellErrors};
    if (isDataRow(row, header)) {
      checkRowCount(row, header);
      yield row;
    }
  }
}

/** Reads one sheet of an .xlsx file. A hidden sheet is read only if `sheetName` names it. */
export async function openWorkbook(
  file: Buffer,
  layouts: FileLayout[],
  sheetName?: string,
): Promise<OpenedFile> {
  const {worksheets} = await loadWorkbook(file);
  const visibleSheets = worksheets.filter(
    ({state, rowCount}) => !/hidden/i.test(state) && rowCount > 0,
  );
  const selection = selectSheet(
    (sheetName ? [findNamedSheet(worksheets, sheetName)] : visibleSheets).map(
      sheet => findSheetHeader(sheet, layouts),
    ),
  );
  const header = checkHeader(selection?.header);
  const {sheet} = selection!;
  return {
    header,
    rows: readRows(sheet, header),
    ignoredSheets: visibleSheets
      .filter(otherSheet => otherSheet !== sheet)
      .map(({name}) => name),
  };
}
