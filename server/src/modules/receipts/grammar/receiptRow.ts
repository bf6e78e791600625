import {median} from 'es-toolkit';
import type {
  RecognizedBox,
  RecognizedPage,
} from '../../../integrations/ocr/textBox';
import {assembleRows} from './assembleRows';
import {parseRow, type RowContent} from './parseRow';

export interface ReceiptRow extends RowContent {
  imageIndex: number;
  boxes: RecognizedBox[];
  /** False for an amount that ends well left of the prices around it. */
  isInPriceColumn: boolean;
}

const NEIGHBOR_COUNT = 4;
/** In text heights; tax flags of different lengths stay within it. */
const MAX_COLUMN_INSET = 3;

/** A price that has lost its decimal point but has a currency sign or a tax flag: "$478", "599 F". */
const INTEGER_PRICE_PATTERN =
  /^(?=\$|.*[A-Z]$)(\$?[\dO]\d?)(\d\d(?: ?[A-Z])?)$/;

type UnalignedRow = Omit<ReceiptRow, 'isInPriceColumn'>;

/** Restores the point only if the number ends where a price in `upperRows` ends. */
function restoreDecimalPoint(
  row: UnalignedRow,
  upperRows: UnalignedRow[],
): UnalignedRow {
  const {text, right, height} = row.boxes.at(-1)!;
  const isPrice =
    INTEGER_PRICE_PATTERN.test(text) &&
    upperRows.some(
      ({amountCents, boxes}) =>
        amountCents !== null && Math.abs(boxes.at(-1)!.right - right) < height,
    );
  return isPrice
    ? {
        ...row,
        ...parseRow(
          row.boxes
            .map(box => box.text)
            .with(-1, text.replace(INTEGER_PRICE_PATTERN, '$1.$2')),
        ),
      }
    : row;
}

export function readRows(
  page: RecognizedPage,
  imageIndex: number,
): ReceiptRow[] {
  const textHeight = median(page.boxes.map(box => box.height));
  const rows = assembleRows(page.boxes)
    .map(boxes => ({
      ...parseRow(boxes.map(box => box.text)),
      imageIndex,
      boxes,
    }))
    .map((row, index, allRows) =>
      restoreDecimalPoint(
        row,
        allRows.slice(Math.max(0, index - NEIGHBOR_COUNT), index),
      ),
    );
  const pricedRows = rows.filter(row => row.amountCents !== null);
  const rightEdges = pricedRows.map(row => row.boxes.at(-1)!.right);
  return rows.map(row => {
    const index = pricedRows.indexOf(row);
    const columnEdge = Math.max(
      ...rightEdges.slice(
        Math.max(0, index - NEIGHBOR_COUNT),
        index + NEIGHBOR_COUNT + 1,
      ),
    );
    return {
      ...row,
      isInPriceColumn:
        index >= 0 &&
        rightEdges[index]! >= columnEdge - MAX_COLUMN_INSET * textHeight,
    };
  });
}

/** Returns the confidence of the last box with digits, which holds the row's amount. */
export function getAmountConfidence(row: ReceiptRow): number {
  return row.boxes.findLast(box => /\d\d/.test(box.text))?.confidence ?? 0;
}
