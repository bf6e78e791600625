import {calendarDateSchema, splitList, type Retailer} from '@cartpenny/domain';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import {FieldError} from '../catalogChange';
import {createNameKey, type RetailerIndex} from '../retailerIndex';

dayjs.extend(customParseFormat);

/** Formats after separators become spaces and leading zeros are removed. */
const DATE_FORMATS = [
  'M D YYYY',
  'M D YY',
  'YYYY M D',
  'MMM D YYYY',
  'MMMM D YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'D MMM YY',
  'YYYYMMDD',
];
const MAX_DATE_LENGTH = 60;
const DAY_BOUNDARY_PATTERN =
  /[ T](0?0:00(:00(\.0+)?)?|12:00(:00)?\sAM|23:59(:59)?|11:59(:59)?\sPM)$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;

const REGION_BY_NAME = new Map([
  ['us', 'US'],
  ['usa', 'US'],
  ['unitedstates', 'US'],
  ['ca', 'CA'],
  ['canada', 'CA'],
]);

/** Returns the calendar date of an ISO, US or written-out date. */
export function parseDateCell(field: string, cell: string): string {
  if (calendarDateSchema.safeParse(cell).success) {
    return cell;
  }
  const text = cell
    .slice(0, MAX_DATE_LENGTH)
    .replace(DAY_BOUNDARY_PATTERN, '')
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=[a-z])\.|\b0(?=\d)/g, '')
    .replace(/[-/,\s]+/g, ' ')
    .replace(/[a-z]/, letter => letter.toUpperCase());
  const date = dayjs(text, DATE_FORMATS, true);
  if (!date.isValid()) {
    throw new FieldError(
      field,
      /^\d{5}$/.test(cell)
        ? 'The spreadsheet saved this date as a number. Format the column as Date'
        : 'Enter a date as year-month-day (2027-03-31) or month/day/year (3/31/2027)',
    );
  }
  return date.format('YYYY-MM-DD');
}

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
