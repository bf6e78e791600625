import type {ImportResult} from '@cartpenny/domain';
import {hash} from 'node:crypto';
import {ZodError} from 'zod';
import {FieldError} from '../catalogChange';
import type {CsvHeader} from './csvHeader';
import type {CsvRow} from './csvReader';
import type {KeyedRecord, RowImporter} from './fileLayout';

const MAX_REPORTED_ERROR_COUNT = 200;
const MAX_REPORTED_TEXT_LENGTH = 200;
const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|(DIV\/0|REF|VALUE|NUM|NULL)!)$/;
/** 52 bits, which a number holds exactly. */
const DIGEST_HEX_LENGTH = 13;

function truncateText(text: string): string {
  return text.slice(0, MAX_REPORTED_TEXT_LENGTH).toWellFormed();
}

/** Converts rows to records, and counts the invalid, skipped and repeated ones in `result`. */
export class RowValidator {
  // Only numbers are kept for each row, which bounds the memory that a large file needs.
  private readonly rowNumbersByKey = new Map<string, number>();
  private readonly digestsByRowNumber: number[] = [];
  private readonly fields: string[];
  private readonly columnCount: number;

  constructor(
    private readonly header: CsvHeader,
    private readonly importer: RowImporter,
    private readonly result: ImportResult,
  ) {
    this.fields = Object.keys(header.layout.columns);
    this.columnCount = header.headings.findLastIndex(Boolean) + 1;
  }

  /** Returns null for a row that must not be written. */
  validateRow(row: CsvRow): KeyedRecord | null {
    if (row.cells.slice(this.columnCount).some(Boolean)) {
      this.addError(
        row,
        '',
        `The row has more cells than the header. Put quotation marks around a value that contains "${this.header.delimiter}"`,
      );
      return null;
    }
    const cells: Record<string, string> = {};
    try {
      for (const field of this.fields) {
        const cell = this.getCell(row.cells, field) ?? '';
        if (FORMULA_ERROR_PATTERN.test(cell)) {
          throw new FieldError(
            field,
            "The cell holds a formula's error. Correct it in the spreadsheet",
          );
        }
        cells[field] = cell;
      }
      const record = this.importer.parseRow(cells);
      if (typeof record !== 'string') {
        return this.registerRecord(row, record) ? record : null;
      }
      this.result.skippedCounts[record]++;
    } catch (error) {
      if (error instanceof FieldError) {
        this.addError(row, error.field, error.message);
      } else if (error instanceof ZodError) {
        error.issues.forEach(({path, message}) =>
          this.addError(row, String(path[0]), message),
        );
      } else {
        throw error;
      }
    }
    return null;
  }

  /** Returns false if an earlier row has the same key. */
  private registerRecord(row: CsvRow, record: KeyedRecord): boolean {
    const digest = parseInt(
      hash('sha1', JSON.stringify(record)).slice(0, DIGEST_HEX_LENGTH),
      16,
    );
    const earlierRowNumber = this.rowNumbersByKey.get(record.importKey);
    if (earlierRowNumber === undefined) {
      this.rowNumbersByKey.set(record.importKey, row.rowNumber);
      this.digestsByRowNumber[row.rowNumber] = digest;
    } else if (this.digestsByRowNumber[earlierRowNumber] === digest) {
      this.result.skippedCounts.duplicate++;
    } else {
      this.addError(
        row,
        '',
        `Row ${earlierRowNumber} has the same ${this.header.layout.identityDescription}, but other values`,
      );
    }
    return earlierRowNumber === undefined;
  }

  private getCell(cells: string[], field: string): string | undefined {
    const columnIndex = this.header.columnIndexes.get(field);
    return columnIndex === undefined ? undefined : cells[columnIndex];
  }

  private addError(
    {rowNumber, cells}: CsvRow,
    field: string,
    message: string,
  ): void {
    if (this.result.errorCount++ < MAX_REPORTED_ERROR_COUNT) {
      this.result.errors.push({
        rowNumber,
        column: this.getCell(this.header.headings, field) ?? null,
        value: truncateText(this.getCell(cells, field) ?? ''),
        message: truncateText(message),
      });
    }
  }
}
