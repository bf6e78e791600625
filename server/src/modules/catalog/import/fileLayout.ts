import type {
  CalendarDate,
  ConflictKind,
  ImportColumn,
  ImportResult,
  Retailer,
  RetailerInput,
  SkipReason,
} from '@cartpenny/domain';
import type {Database} from '../../../database/schema';
import type {CatalogTable, RecordId} from '../catalogRepository';
import type {DuplicateRules} from '../duplicates/duplicateIndex';
import type {RecordDescription, RetailerNames} from '../recordDescriptions';
import type {CellError, RowErrors} from './rowErrors';

export interface KeyedRecord {
  /** Two rows with the same key describe the same record. */
  importKey: string;
  externalId?: string | null;
}

export interface StoredRecord extends RecordId {
  importKey?: string | null;
  externalId?: string | null;
}

export interface ParsedRow {
  rowNumber: number;
  record: KeyedRecord;
  /** A hash of `record`. */
  digest: number;
}

export interface Conflict {
  kind: ConflictKind;
  message: string;
}

export interface RecordUpdate {
  /** The columns that the row sets. Those that equal the stored ones are not written. */
  values: object;
  /** By field, the items that `onWrite` adds to a list that is stored in another table. */
  additions?: Record<string, string[]>;
  note?: string;
  /** Why the update is not allowed. */
  refusal?: CellError;
}

export interface RowImporter<
  Field extends string = string,
  Values extends object = object,
  Stored extends Values & StoredRecord = Values & StoredRecord,
> {
  /** The result counts only if `errors` stays empty. A column that the file lacks has empty cells. */
  parseRow(
    cells: Record<Field, string>,
    errors: RowErrors,
  ): (Values & KeyedRecord) | SkipReason | undefined;
  /** Finds the stored records that have the keys of `records`. */
  findRecords(records: (Values & KeyedRecord)[]): Promise<Stored[]>;
  /** Returns why the operator must confirm a row that has the key of `stored`. */
  findConflict?(stored: Stored, record: Values): Conflict | null;
  planUpdate(stored: Stored, record: Values): RecordUpdate;
  /** Receives each of the file's records as the import leaves it, also in a dry run. */
  onPlan?(record: Values): void;
  /** Receives the rows that were just written, each with its record's id. */
  onWrite?(records: (Values & RecordId)[]): Promise<void>;
}

export interface ImportScope {
  transaction: Database;
  now: Date;
  isDryRun: boolean;
  /** An importer adds the findings that only its kind of record has. */
  result: ImportResult;
  retailers: (Retailer & RetailerInput)[];
  retailerNames: RetailerNames;
  /** The fields that the file has columns for. An update leaves the others unchanged. */
  presentFields: string[];
  /** Parses a date in the file's date order, or throws a FieldError. */
  parseDateCell(field: string, cell: string): CalendarDate;
}

/** One arrangement of columns that a kind of record can be imported from. */
export interface FileLayout<
  Field extends string = string,
  Values extends object = object,
  Stored extends Values & StoredRecord = Values & StoredRecord,
> {
  columns: Record<Field, Omit<ImportColumn, 'description'>>;
  /** What makes two rows the same record, in the operator's words. */
  identityDescription: string;
  table: CatalogTable;
  insertedFields: readonly string[];
  /** The column that every write sets to the current time. */
  timestampField?: string;
  duplicateRules?: DuplicateRules<Values, Stored>;
  describeRecord(record: Values, names: RetailerNames): RecordDescription;
  /** By field, converts a value, or an item of a list, to the operator's words. */
  valueFormatters?: Record<
    string,
    (value: never, names: RetailerNames) => string | undefined
  >;
  createImporter(scope: ImportScope): RowImporter<Field, Values, Stored>;
}
