import type {Cell, CellValue} from 'exceljs';
import {FORMULA_ERROR_MESSAGE} from './fileRow';

/** A spreadsheet keeps this many digits of a number, and replaces the rest with zeros. */
const SIGNIFICANT_DIGIT_COUNT = 15;
/** Splits a number format into the text before the digits, the digits and the text after them. */
const FORMAT_PARTS_PATTERN = /^((?:"[^"]*"|[^"#0?])*)([#0?][#0?,.]*)(.*)$/;
const TEXT_FORMAT_ADVICE = 'Format the column as Text and enter it again';

export interface CellContent {
  text: string;
  isDate?: boolean;
  /** A formula whose result is empty or was never calculated. The file does not tell which. */
  isResultMissing?: boolean;
  error?: string;
}

function removeFloatNoise(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Returns the section for positive numbers, without colors, locales and padding. */
function simplifyFormat(numberFormat: string): string {
  return numberFormat
    .split(';')[0]!
    .replace(/\[\$([^\]-]*)[^\]]*\]/g, '"$1"')
    .replace(/\[[^\]]*\]|[_*].|General|@|E[-+]0+/g, '');
}

/** Keeps what a format adds to a number's meaning: a percent sign, leading zeros, and wording such as "/lb". */
function readNumber(
  storedValue: number,
  numberFormat: string,
  isAmount: boolean,
): CellContent {
  if (Math.abs(storedValue) >= 10 ** SIGNIFICANT_DIGIT_COUNT) {
    return {
      text: storedValue.toExponential().toUpperCase(),
      error: `The spreadsheet rounded this number to ${SIGNIFICANT_DIGIT_COUNT} digits. ${TEXT_FORMAT_ADVICE}`,
    };
  }
  const format = simplifyFormat(numberFormat);
  const symbols = format.replace(/"[^"]*"/g, '');
  if (symbols.includes('%')) {
    return {text: `${removeFloatNoise(storedValue * 100)}%`};
  }
  const value =
    isAmount && format !== ''
      ? Math.round(removeFloatNoise(storedValue * 100)) / 100
      : removeFloatNoise(storedValue);
  if (/[?#]\/[?#\d]/.test(symbols)) {
    return {
      text: String(value),
      error: `The spreadsheet turned this value into a fraction. ${TEXT_FORMAT_ADVICE}`,
    };
  }
  const [, prefix = '', digits = '', suffix = ''] =
    FORMAT_PARTS_PATTERN.exec(format.replace(/(?<=[0#])[- ](?=[0#])/g, '')) ??
    [];
  const text =
    /^0+$/.test(digits) && Number.isInteger(value) && value >= 0
      ? String(value).padStart(digits.length, '0')
      : String(value);
  if (/^(["$\s]|USD?|CAD?)*$/.test(prefix + suffix)) {
    return {text};
  }
  const numberText = isAmount && digits.includes('.') ? value.toFixed(2) : text;
  return {text: (prefix + numberText + suffix).replaceAll('"', '')};
}

/** A workbook's dates have no time zone, and ExcelJS returns them as UTC. */
function readDate(date: Date): CellContent {
  // ExcelJS converts any result of a formula that is formatted as a date, also text or an error.
  return Number.isNaN(date.getTime())
    ? {text: '', error: "The formula's result is not a date"}
    : {
        text: date
          .toISOString()
          .replace(/T00:00:00.*|\.\d+Z/, '')
          .replace('T', ' '),
        isDate: true,
      };
}

/** Returns a cell's content as the text that a CSV file would hold. */
export function readCell(cell: Cell, isAmount: boolean): CellContent {
  // A value that is merged down belongs to each row. One that is merged across belongs to its first column.
  if (cell.master.col !== cell.col) {
    return {text: ''};
  }
  const {master} = cell;
  const value: CellValue = master.formulaType ? master.result : master.value;
  if (value === null || value === undefined) {
    return {text: '', isResultMissing: Boolean(master.formulaType)};
  }
  if (typeof value === 'number') {
    return readNumber(value, master.numFmt ?? '', isAmount);
  }
  if (value instanceof Date) {
    return readDate(value);
  }
  if (typeof value === 'object' && 'error' in value) {
    return {text: value.error, error: FORMULA_ERROR_MESSAGE};
  }
  const text = typeof value === 'object' ? master.text : String(value);
  // PostgreSQL can store neither NUL nor half of a surrogate pair.
  return {text: text.replaceAll('\0', '').toWellFormed()};
}
