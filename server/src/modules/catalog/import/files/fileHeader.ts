import {snakeCase} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import {createNameKey} from '../../retailerIndex';
import type {FileLayout} from '../fileLayout';
import {FileError} from '../importResult';

export const MAX_HEADER_ROW_NUMBER = 50;
/** The edit distance, as a fraction of a heading's length, up to which another heading is a misspelling of it. */
const MAX_MISSPELLING_RATIO = 0.2;

export interface FileHeader {
  layout: FileLayout;
  /** Absent for a workbook. */
  delimiter?: string;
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
}: FileHeader): string[] {
  const usedIndexes = new Set(columnIndexes.values());
  return headings.filter(
    (heading, index) => heading !== '' && !usedIndexes.has(index),
  );
}

function findHeaderFault(header: FileHeader): string | null {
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

export function hasRequiredColumns({
  layout,
  columnIndexes,
}: FileHeader): boolean {
  return Object.entries(layout.columns).every(
    ([field, {isRequired}]) => !isRequired || columnIndexes.has(field),
  );
}

/** Returns the file's heading of `field`, or the documented one if the file has no such column. */
export function getHeading(
  {layout, headings, columnIndexes}: FileHeader,
  field: string,
): string {
  return (
    headings[columnIndexes.get(field) ?? -1] ??
    layout.columns[field]?.headings[0] ??
    snakeCase(field.replace(/Id$/, ''))
  );
}

/** Finds the row and layout that match the most headings. */
export function findBestHeader(
  rows: {rowNumber: number; cells: string[]; delimiter?: string}[],
  layouts: FileLayout[],
): FileHeader | undefined {
  return rows
    .flatMap(({cells, ...row}) =>
      layouts.map(layout => ({
        ...row,
        layout,
        headings: cells.map(cell => cell.trim()),
        columnIndexes: mapColumns(layout, cells),
      })),
    )
    .sort(
      (left, right) => right.columnIndexes.size - left.columnIndexes.size,
    )[0];
}

/** Returns `header` if the rows below it can be imported, and otherwise throws a FileError. */
export function checkHeader(header: FileHeader | undefined): FileHeader {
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
