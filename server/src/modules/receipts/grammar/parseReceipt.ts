import {
  MAX_RECEIPT_LINE_COUNT,
  type ImageRegion,
  type ReceiptExtraction,
  type ReceiptLine,
} from '@cartpenny/domain';
import {maxBy, sumBy} from 'es-toolkit';
import type {KnownRetailer} from '../reading/receiptExtractor';
import {
  getBounds,
  getCorners,
  rotatePoint,
  type RecognizedPage,
} from '../../../integrations/ocr/textBox';
import {correctRows} from './correctRows';
import {findPurchaseDate} from './findPurchaseDate';
import {findRetailer} from './findRetailer';
import {mergeSegments} from './mergeSegments';
import type {Item} from './parseItems';
import {getAmountConfidence, readRows} from './receiptRow';
import {reconcileRows, type Reconciliation} from './reconcile';

const MAX_DESCRIPTION_LENGTH = 200;

function getRegion({rows}: Item, pages: RecognizedPage[]): ImageRegion {
  const {imageIndex} = rows[0]!;
  const {imageWidth, imageHeight, textAngle} = pages[imageIndex]!;
  const clampFraction = (value: number): number =>
    Math.max(0, Math.min(1, value));
  const {left, top, right, bottom} = getBounds(
    rows
      .filter(row => row.imageIndex === imageIndex)
      .flatMap(row => row.boxes.flatMap(getCorners))
      .map(corner => rotatePoint(corner, textAngle))
      .map(({x, y}) => ({
        x: clampFraction(x / imageWidth),
        y: clampFraction(y / imageHeight),
      })),
  );
  return {
    imageIndex,
    x: left,
    y: top,
    width: right - left,
    height: bottom - top,
  };
}

function createLine(item: Item, pages: RecognizedPage[]): ReceiptLine {
  return {
    description: item.description.slice(0, MAX_DESCRIPTION_LENGTH),
    itemCode: item.itemCode,
    quantity: item.quantity?.unitCount ?? 1,
    amountCents: item.amountCents,
    region: getRegion(item, pages),
  };
}

function reconcilePages(pages: RecognizedPage[]): Reconciliation {
  const candidates = mergeSegments(pages.map(readRows)).map(reconcileRows);
  return maxBy(candidates, ({isReconciled, matchesSubtotal}) =>
    isReconciled ? 2 : Number(matchesSubtotal),
  )!;
}

function scoreReconciliation({
  isReconciled,
  matchesSubtotal,
  items,
}: Reconciliation): number {
  const legibleItemCount = sumBy(items, item =>
    item.description ? getAmountConfidence(item.rows.at(-1)!) : 0,
  );
  return (
    (2 * Number(isReconciled) + Number(matchesSubtotal)) *
      MAX_RECEIPT_LINE_COUNT +
    legibleItemCount
  );
}

/** Tests whether `readings` give every field, so that the rows below them need not be read. */
export function isReceiptComplete(
  readings: RecognizedPage[][],
  retailers: KnownRetailer[],
): boolean {
  const candidates = readings.map(reconcilePages);
  const rowsByReading = candidates.map(({rows}) => rows);
  return (
    candidates.at(-1)!.isReconciled &&
    findPurchaseDate(rowsByReading.flat()) !== null &&
    findRetailer(rowsByReading, retailers)?.isCertain === true
  );
}

/** Parses a receipt from one or more readings. A reading has one page for each of the receipt's images. */
export function parseReceipt(
  readings: [RecognizedPage[], ...RecognizedPage[][]],
  retailers: KnownRetailer[],
): ReceiptExtraction {
  const uncorrected = readings.map(reconcilePages);
  const rowsByReading = uncorrected.map(({rows}) => rows);
  // Reading the images again is more reliable than a correction, so it comes first.
  const candidates =
    readings.length === 1 || uncorrected.some(({isReconciled}) => isReconciled)
      ? uncorrected
      : uncorrected.map(candidate =>
          correctRows(candidate, rowsByReading.flat()),
        );
  const best = maxBy(candidates, scoreReconciliation)!;
  const pages = readings[candidates.indexOf(best)]!;
  return {
    retailerName: findRetailer(rowsByReading, retailers)?.name ?? null,
    purchaseDate: findPurchaseDate(rowsByReading.flat()),
    totalCents: (best.isReconciled
      ? best
      : maxBy(candidates, ({totalWeight}) => totalWeight)!
    ).totalCents,
    adjustmentCents: best.adjustmentCents,
    isReconciled: best.isReconciled,
    lines: best.items
      .slice(0, MAX_RECEIPT_LINE_COUNT)
      .map(item => createLine(item, pages)),
    imageRotationDegrees: pages.map(
      ({textAngle}) => ((8 - Math.round(textAngle / (Math.PI / 2))) % 4) * 90,
    ),
  };
}
