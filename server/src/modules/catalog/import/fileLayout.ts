import type {
  CalendarDate,
  ImportColumn,
  ImportResult,
  Retailer,
  RetailerInput,
  SkipReason,
} from '@cartpenny/domain';
import type {Database} from '../../../database/schema';

export interface WriteCounts {
  createdCount: number;
  updatedCount: number;
}

export interface KeyedRecord {
  /** Two rows with the same key describe the same record. */
  importKey: string;
}

export interface RowImporter<
  Field extends string = string,
  Parsed extends KeyedRecord = KeyedRecord,
> {
  /** Throws a FieldError or a ZodError for an invalid row. A column that the file lacks has empty cells. */
  parseRow(cells: Record<Field, string>): Parsed | SkipReason;
  writeBatch(records: Parsed[]): Promise<WriteCounts>;
}

export interface ImportScope {
  transaction: Database;
  now: Date;
  /** An importer adds the findings that only its kind of record has. */
  result: ImportResult;
  retailers: (Retailer & RetailerInput)[];
  /** The fields that the file has columns for. An update leaves the others unchanged. */
  presentFields: string[];
  /** Parses a date in the file's date order, or throws a FieldError. */
  parseDateCell(field: string, cell: string): CalendarDate;
}

/** One arrangement of columns that a kind of record can be imported from. */
export interface FileLayout<
  Field extends string = string,
  Parsed extends KeyedRecord = KeyedRecord,
> {
  columns: Record<Field, Omit<ImportColumn, 'description'>>;
  /** What makes two rows the same record, in the operator's words. */
  identityDescription: string;
  createImporter(scope: ImportScope): Promise<RowImporter<Field, Parsed>>;
}
