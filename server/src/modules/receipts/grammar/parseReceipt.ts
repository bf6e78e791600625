import {
  MAX_RECEIPT_LINE_COUNT,
  type ReceiptExtraction,
} from '@cartpenny/domain';
import {maxBy, meanBy, sumBy} from 'es-toolkit';
import type {KnownRetailer} from '../reading/receiptExtractor';
import type {RecognizedPage} from '../../../integrations/ocr/textBox';
import {correctRows} from './correctRows';
import {findSavingsCents} from './discounts';
import {findPhotoProblem} from './findPhotoProblem';
import {findPurchaseDate} from './findPurchaseDate';
import {findRetailer} from './findRetailer';
import {findPurchaseTime, findTransactionNumber} from './findTransaction';
import {joinPages} from './joinPages';
import {findNonPurchaseReason} from './nonPurchase';
import type {Item} from './parseItems';
import {createAdjustments, createLines} from './receiptLines';
import type {Reconciliation} from './reconcile';

/** Fragments of one row read with high confidence, but lose the characters between them. */
const FRAGMENT_PENALTY = 0.02;

function scoreLegibility({description, rows}: Item): number {
  const boxes = rows.flatMap(row => row.boxes);
  return description
    ? meanBy(boxes, box => box.confidence) - FRAGMENT_PENALTY * boxes.length
    : 0;
}

function scoreReconciliation({
  isReconciled,
  matchesSubtotal,
  items,
}: Reconciliation): number {
  return (
    (2 * Number(isReconciled) + Number(matchesSubtotal)) *
      MAX_RECEIPT_LINE_COUNT +
    sumBy(items, scoreLegibility)
  );
}

/**
 * Parses a receipt from one or more readings of positioned text. A reading has
 * one page for each of the receipt's images, in the order in which they were sent.
 */
export function parseReceipt(
  readings: [RecognizedPage[], ...RecognizedPage[][]],
  retailers: KnownRetailer[],
): Required<ReceiptExtraction> {
  const uncorrected = readings.map(joinPages);
  const rowsByReading = uncorrected.flatMap(({rows, repeatedSegments}) => [
    rows,
    ...repeatedSegments,
  ]);
  const allRows = rowsByReading.flat();
  // Reading the images again is more reliable than a correction, so it comes first.
  const candidates =
    readings.length === 1 || uncorrected.some(({isReconciled}) => isReconciled)
      ? uncorrected
      : uncorrected.map(candidate => ({
          ...candidate,
          ...correctRows(candidate, allRows),
        }));
  const best = maxBy(candidates, scoreReconciliation)!;
  const {totalCents} = best.isReconciled
    ? best
    : maxBy(candidates, ({totalWeight}) => totalWeight)!;
  const purchaseDate = findPurchaseDate(allRows);
  // Only the first reading is certain to include the footer.
  const firstRows = uncorrected[0]!.printedRows;
  const nonPurchaseReason =
    findNonPurchaseReason(best.printedRows) ??
    (best.printedRows === firstRows ? null : findNonPurchaseReason(firstRows));
  return {
    retailerName: findRetailer(rowsByReading, retailers),
    purchaseDate,
    purchaseTime: findPurchaseTime(allRows, purchaseDate),
    transactionNumber: findTransactionNumber(allRows, purchaseDate),
    sourceType: 'paper',
    orderNumber: null,
    isPurchase: nonPurchaseReason === null,
    nonPurchaseReason,
    totalCents,
    savingsCents: findSavingsCents(best.rows) ?? findSavingsCents(firstRows),
    adjustmentCents: best.adjustmentCents,
    isReconciled: best.isReconciled,
    lines: createLines(best),
    adjustments: createAdjustments(best),
    imageRotationDegrees: best.pages.map(
      ({textAngle}) => ((8 - Math.round(textAngle / (Math.PI / 2))) % 4) * 90,
    ),
    imageOrder: best.imageOrder,
    photoProblem:
      best.isReconciled || nonPurchaseReason
        ? null
        : findPhotoProblem(best, totalCents),
  };
}
