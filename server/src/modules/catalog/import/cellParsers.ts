import {splitList, type Retailer} from '@cartpenny/domain';
import {FieldError} from '../catalogChange';
import {createNameKey, type RetailerIndex} from '../retailerIndex';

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
