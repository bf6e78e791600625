import type {RecognizedPage} from '../../../integrations/ocr/textBox';
import {mergeSegments} from './mergeSegments';
import {normalizeReturnSigns} from './nonPurchase';
import {orderSegments} from './orderSegments';
import {readRows, type ReceiptRow} from './receiptRow';
import {reconcileRows, type Reconciliation} from './reconcile';

export interface JoinedReceipt extends Reconciliation {
  pages: RecognizedPage[];
  /** The joined rows before any correction or change of sign. */
  printedRows: ReceiptRow[];
  /** The rows of each image that only repeats another. */
  repeatedSegments: ReceiptRow[][];
  imageOrder: number[];
  /** The images that share no row with the image above them. */
  detachedImageIndexes: number[];
}

/**
 * Joins pages, given in any order, in the most probable way that adds up to the
 * total, or else to the subtotal. Continuous pages are only concatenated.
 */
export function joinPages(
  pages: RecognizedPage[],
  isContinuous: boolean,
): JoinedReceipt {
  const segments = isContinuous
    ? [pages.flatMap(readRows)]
    : pages.map(readRows);
  let best: JoinedReceipt | undefined;
  for (const order of orderSegments(segments)) {
    for (const {rows, detachedImageIndexes} of mergeSegments(order)) {
      const candidate = {
        ...reconcileRows(normalizeReturnSigns(rows)),
        pages,
        printedRows: rows,
        repeatedSegments: segments.filter(segment => !order.includes(segment)),
        imageOrder: order.map(segment => segment[0]!.imageIndex),
        detachedImageIndexes,
      };
      if (candidate.isReconciled) {
        return candidate;
      }
      if (!best || (candidate.matchesSubtotal && !best.matchesSubtotal)) {
        best = candidate;
      }
    }
  }
  return best!;
}
