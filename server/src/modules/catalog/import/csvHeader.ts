import {parse, type Options} from 'csv-parse/sync';
import {distance} from 'fastest-levenshtein';
import {createNameKey} from '../retailerIndex';
import type {FileLayout} from './fileLayout';
import {FileError} from './importResult';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MAX_ROW_LENGTH = 100_000;
/** The edit distance, as a fraction of a heading's length, up to which another heading is a misspelling of it. */
const MAX_MISSPELLING_RATIO = 0.2;

export const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_ROW_LENGTH,
};

export interface CsvHeader {
  layout: FileLayout;
  delimiter: string;
  rowNumber: number;
  headings: string[];
  columnIndexes: Map<string, number>;
}

function mapColumns(
  {columns}: FileLayout,
  headings: string[],
): Map<string, number> {
  const keys = headings.map(createNameKey);
  return new Map(
    Object.entries(columns).flatMap(([field, column]) => {
      const key = column.headings
        .map(createNameKey)
        .find(candidate => keys.includes(candidate));
      return key ? [[field, keys.indexOf(key)]] : [];
    }),
  );
}

export function listIgnoredColumns({
  headings,
  columnIndexes,
}: CsvHeader): string[] {
  const usedIndexes = new Set(columnIndexes.values());
  return headings.filter(
    (heading, index) => heading !== '' && !usedIndexes.has(index),
  );
}

function findHeaderFault(header: CsvHeader): string | null {
  const {layout, headings, columnIndexes} = header;
  const absentColumns = Object.entries(layout.columns).flatMap(
    ([field, column]) => (columnIndexes.has(field) ? [] : column),
  );
  const usedKeys = [...columnIndexes.values()].map(index =>
    createNameKey(headings[index]!),
  );
  for (const heading of listIgnoredColumns(header)) {
    const key = createNameKey(heading);
    if (usedKeys.includes(key)) {
      return `Two columns are named "${heading}". Remove one`;
    }
    // Ignoring a misspelled optional column would silently apply its default.
    const intendedHeading = absentColumns
      .map(column => column.headings[0])
      .find(
        name =>
          distance(key, createNameKey(name)) <=
          name.length * MAX_MISSPELLING_RATIO,
      );
    if (intendedHeading) {
      return `The column "${heading}" is unknown. Rename it to "${intendedHeading}", or remove it`;
    }
  }
  const missingHeadings = absentColumns
    .filter(column => column.isRequired)
    .map(column => column.headings[0]);
  return missingHeadings.length > 0
    ? `Required columns are missing: ${missingHeadings.join(', ')}`
    : null;
}

/** Finds the delimiter, row and layout that match the most headings in the start of a file. */
export function findHeader(text: string, layouts: FileLayout[]): CsvHeader {
  const [header] = DELIMITERS.flatMap(delimiter =>
    parse(text, {
      ...CSV_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    }).flatMap((cells, rowIndex) =>
      layouts.map(layout => ({
        layout,
        delimiter,
        rowNumber: rowIndex + 1,
        headings: cells.map(cell => cell.trim()),
        columnIndexes: mapColumns(layout, cells),
      })),
    ),
  ).sort((left, right) => right.columnIndexes.size - left.columnIndexes.size);
  if (!header || header.columnIndexes.size === 0) {
    throw new FileError(
      'The file has no row of known column names. Start from the template',
    );
  }
  const fault = findHeaderFault(header);
  if (fault) {
    throw new FileError(fault, header.rowNumber);
  }
  return header;
}
