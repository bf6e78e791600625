import {isSupportedRegion, splitList, type Retailer} from '@cartpenny/domain';
import {pick} from 'es-toolkit';
import {FieldError} from '../catalogChange';
import {
  createNameKey,
  findRegionMismatch,
  type RetailerIndex,
} from '../retailerIndex';
import type {RowErrors} from './rowErrors';

const REGION_BY_NAME = new Map([
  ['us', 'US'],
  ['usa', 'US'],
  ['unitedstates', 'US'],
  ['ca', 'CA'],
  ['canada', 'CA'],
]);

/** Returns the code of a country's name. Other text is returned for the schema to refuse. */
export function parseRegionCell(cell: string): string {
  return REGION_BY_NAME.get(createNameKey(cell)) ?? cell;
}

export function parseRegionsCell(cell: string): string[] {
  return splitList(cell, /[,;|/\n]/).map(parseRegionCell);
}

export function parseRetailerCell(
  field: string,
  cell: string,
  retailerIndex: RetailerIndex,
): Retailer {
  const retailer = retailerIndex.findByName(cell);
  if (!retailer) {
    throw new FieldError(
      field,
      cell
        ? `No retailer is named "${cell}". Add the retailer first, or add this to its other names`
        : 'Enter a retailer',
    );
  }
  return retailer;
}

/** Adds an error for a retailer that operates in none of `regions`, unless the schema refuses those. */
export function checkRetailerRegions(
  field: string,
  retailers: Retailer[],
  regions: string[],
  errors: RowErrors,
): void {
  const mismatch =
    regions.length > 0 &&
    regions.every(isSupportedRegion) &&
    findRegionMismatch(retailers, regions);
  if (mismatch) {
    errors.addError(field, mismatch);
  }
}

/** Returns those of `fields` that `record` has. */
export function pickFields(record: object, fields: string[]): object {
  return pick(record as Record<string, unknown>, fields);
}
