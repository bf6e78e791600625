import {
  MAX_RECEIPT_LINE_COUNT,
  type ImageRegion,
  type ReceiptAdjustment,
  type ReceiptLine,
} from '@cartpenny/domain';
import {clamp} from 'es-toolkit';
import {
  getBounds,
  getCorners,
  rotatePoint,
  type RecognizedPage,
} from '../../../integrations/ocr/textBox';
import {getSignedCents} from './adjustments';
import {assignDiscounts} from './discounts';
import type {JoinedReceipt} from './joinPages';
import type {Item} from './parseItems';
import type {ReceiptRow} from './receiptRow';

const MAX_TEXT_LENGTH = 200;

function getRegion(rows: ReceiptRow[], pages: RecognizedPage[]): ImageRegion {
  const {imageIndex} = rows[0]!;
  const {imageWidth, imageHeight, textAngle} = pages[imageIndex]!;
  const {left, top, right, bottom} = getBounds(
    rows
      .filter(row => row.imageIndex === imageIndex)
      .flatMap(row => row.boxes.flatMap(getCorners))
      .map(corner => rotatePoint(corner, textAngle))
      .map(({x, y}) => ({
        x: clamp(x / imageWidth, 0, 1),
        y: clamp(y / imageHeight, 0, 1),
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

/** Returns undefined for a weight that the price contradicts. A sale can take up to half off the printed unit price. */
function getVerifiedWeight({
  quantity,
  amountCents,
}: Item): ReceiptLine['weight'] {
  const expectedCents = quantity?.expectedCents ?? 0;
  return amountCents <= expectedCents + 1 && 2 * amountCents >= expectedCents
    ? quantity?.weight
    : undefined;
}

export function createLines(receipt: JoinedReceipt): ReceiptLine[] {
  const discounts = assignDiscounts(receipt);
  return receipt.items.slice(0, MAX_RECEIPT_LINE_COUNT).map(item => {
    const discountCents = discounts.get(item);
    const weight = getVerifiedWeight(item);
    return {
      description: item.description.slice(0, MAX_TEXT_LENGTH),
      itemCode: item.itemCode,
      quantity: item.quantity?.unitCount ?? 1,
      amountCents: item.amountCents,
      ...(discountCents ? {discountCents} : {}),
      ...(weight && {weight}),
      region: getRegion(item.rows, receipt.pages),
    };
  });
}

/** A row under an unknown label is a discount or a tax, according to its sign. */
function getAdjustmentKind(row: ReceiptRow): ReceiptAdjustment['kind'] {
  if (row.kind === 'discount' || row.kind === 'fee') {
    return row.kind;
  }
  return row.kind !== 'tax' && row.amountCents! < 0 ? 'discount' : 'tax';
}

export function createAdjustments({
  adjustmentRows,
  appliedRows,
  pages,
}: JoinedReceipt): ReceiptAdjustment[] {
  return adjustmentRows
    .filter(row => row.amountCents !== 0)
    .map(row => ({
      kind: getAdjustmentKind(row),
      text: row.text.slice(0, MAX_TEXT_LENGTH),
      amountCents: getSignedCents(row),
      isApplied: appliedRows.includes(row),
      region: getRegion([row], pages),
    }));
}
