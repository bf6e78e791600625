import {calculateMedian} from '../statistics';
import type {RecognizedBox, RecognizedPage} from '../textBox';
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

export function readRows(
  page: RecognizedPage,
  imageIndex: number,
): ReceiptRow[] {
  const textHeight = calculateMedian(page.boxes.map(box => box.height));
  const rows = assembleRows(page.boxes).map(boxes => ({
    ...parseRow(boxes.map(box => box.text)),
    imageIndex,
    boxes,
  }));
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
