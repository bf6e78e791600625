import {hash} from 'node:crypto';
import type {KeyedRecord, ParsedRow, RowImporter} from './fileLayout';
import type {FileHeader} from './files/fileHeader';
import {FORMULA_ERROR_MESSAGE, type FileRow} from './files/fileRow';
import type {ImportReport, RowDescriber} from './importReport';
import {RowErrors, type CellError} from './rowErrors';

const MAX_REPORTED_TEXT_LENGTH = 200;
/** Twice the number of columns of any layout. Only a long list in one cell has more errors. */
const MAX_ROW_ERROR_COUNT = 40;
const FORMULA_ERROR_PATTERN =
  /^#(N\/A|NAME\?|(DIV\/0|REF|VALUE|NUM|NULL|SPILL|CALC|ERROR)!)$/;
/** 52 bits, which a number holds exactly. */
const DIGEST_HEX_LENGTH = 13;

function truncateText(text: string): string {
  return text.slice(0, MAX_REPORTED_TEXT_LENGTH).toWellFormed();
}

/** Converts rows to records, and reports the invalid, skipped and repeated ones. */
export class RowValidator {
  // Only numbers are kept for each row, which bounds the memory that a large file needs.
  private readonly rowNumbersByKey = new Map<string, number>();
  private readonly digestsByRowNumber: number[] = [];
  private readonly fields: string[];
  private readonly columnCount: number;

  constructor(
    private readonly header: FileHeader,
    private readonly importer: RowImporter,
    private readonly report: ImportReport,
  ) {
    this.fields = Object.keys(header.layout.columns);
    this.columnCount = header.headings.findLastIndex(Boolean) + 1;
  }

  /** Returns null for a row that must not be written. */
  validateRow(row: FileRow): ParsedRow | null {
    if (row.cells.slice(this.columnCount).some(Boolean)) {
      const message = `The row has more cells than the header. Put quotation marks around a value that contains "${this.header.delimiter}"`;
      this.reportErrors(row, [{field: '', message}]);
      return null;
    }
    const rowErrors = new RowErrors();
    const record = this.importer.parseRow(
      this.readCells(row, rowErrors),
      rowErrors,
    );
    if (rowErrors.errors.length > 0) {
      this.reportErrors(row, rowErrors.errors);
      return null;
    }
    if (typeof record === 'string') {
      this.report.addSkippedRow(record, this.createDescriber(row));
      return null;
    }
    return this.registerRecord(row, record!);
  }

  private readCells(row: FileRow, errors: RowErrors): Record<string, string> {
    const cells: Record<string, string> = {};
    for (const field of this.fields) {
      const cell = this.getCell(row.cells, field) ?? '';
      const message = FORMULA_ERROR_PATTERN.test(cell)
        ? FORMULA_ERROR_MESSAGE
        : row.cellErrors && this.getCell(row.cellErrors, field);
      if (message) {
        errors.addError(field, message);
        errors.suppressFields(field);
      }
      cells[field] = cell;
    }
    return cells;
  }

  /** Returns null if an earlier row has the same key. */
  private registerRecord(row: FileRow, record: KeyedRecord): ParsedRow | null {
    const {rowNumber} = row;
    // The key stands for the id, which has several spellings.
    const json = JSON.stringify({...record, externalId: undefined});
    const digest = parseInt(hash('sha1', json).slice(0, DIGEST_HEX_LENGTH), 16);
    const earlierRowNumber = this.rowNumbersByKey.get(record.importKey);
    if (earlierRowNumber === undefined) {
      this.rowNumbersByKey.set(record.importKey, rowNumber);
      this.digestsByRowNumber[rowNumber] = digest;
      return {rowNumber, record, digest};
    }
    if (this.digestsByRowNumber[earlierRowNumber] === digest) {
      this.report.addSkippedRow('duplicate', this.createDescriber(row));
    } else {
      const message = `Row ${earlierRowNumber} has the same ${this.header.layout.identityDescription}, but other values`;
      this.reportErrors(row, [{field: '', message}]);
    }
    return null;
  }

  private getCell(
    cells: Record<number, string>,
    field: string,
  ): string | undefined {
    const columnIndex = this.header.columnIndexes.get(field);
    return columnIndex === undefined ? undefined : cells[columnIndex];
  }

  private createDescriber({rowNumber, cells}: FileRow): RowDescriber {
    return () => {
      const title =
        this.getCell(cells, 'title') ?? this.getCell(cells, 'name') ?? '';
      const otherCells = this.fields
        .map(field => this.getCell(cells, field))
        .filter(cell => cell && cell !== title);
      return {
        rowNumber,
        title: truncateText(title),
        description: truncateText(otherCells.join(' · ')),
        details: {},
      };
    };
  }

  private reportErrors(row: FileRow, errors: CellError[]): void {
    const getIndex = ({field}: CellError): number =>
      this.header.columnIndexes.get(field) ?? this.columnCount;
    this.report.addInvalidRow(
      errors
        .sort((left, right) => getIndex(left) - getIndex(right))
        .slice(0, MAX_ROW_ERROR_COUNT)
        .map(({field, message}) => ({
          rowNumber: row.rowNumber,
          column: this.getCell(this.header.headings, field) ?? null,
          value: truncateText(this.getCell(row.cells, field) ?? ''),
          message: truncateText(message),
        })),
      this.createDescriber(row),
    );
  }
}
