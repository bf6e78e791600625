import {median} from 'es-toolkit';
import type {
  RecognizedBox,
  RecognizedPage,
} from '../../../integrations/ocr/textBox';
import {assembleRows} from './assembleRows';
import {parseRow, type RowContent} from './parseRow';
import {removeBackground} from './removeBackground';
import {calculateSimilarity} from './textSimilarity';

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

/** A price under a dollar that has lost its leading point: "89", "30F". */
const BARE_CENTS_PATTERN = /^(\$?)(\d\d(?: ?(?!OZ|CT|PK|LB|Z)[A-Z]{1,2})?)$/i;
/** An amount of a register that prints no zero before the point. */
const LEADING_POINT_PATTERN = /(?:^|[A-Z\d] |\$)\.\d\d(?: ?[A-Z]{1,2})?$/i;

/** A price that handwriting or a stamp follows: "8.792304". */
const OVERWRITTEN_PRICE_PATTERN =
  /^(\$?\d{1,3})[.,](\d\d)(?![.\d]* ?%|\.\d).+$/;
/** One or two letters that are not a unit. */
const MARKER_PATTERN = /^(?!OZ|LB|EA|CT|PK|KG|ML|CR|AT|X$)[A-Z]{1,2}$/i;
/** In text heights; wider than one space. */
const MIN_MARKER_GAP = 0.7;
const MIN_REPEATED_LABEL_SIMILARITY = 0.7;

type UnalignedRow = Omit<ReceiptRow, 'isInPriceColumn'>;

/** Returns the last box that is not a detached tax flag. */
function getPriceBox({boxes}: UnalignedRow): RecognizedBox {
  return boxes.findLast(box => !MARKER_PATTERN.test(box.text)) ?? boxes[0]!;
}

/** Repairs a malformed price only if it is aligned with a price in `neighborRows`. */
function repairPrice(
  row: UnalignedRow,
  neighborRows: UnalignedRow[],
  allowsBareCents: boolean,
): UnalignedRow {
  const priceBox = getPriceBox(row);
  const isAligned = (edge: 'left' | 'right'): boolean =>
    neighborRows.some(
      other =>
        other.amountCents !== null &&
        [getPriceBox(other), other.boxes.at(-1)!].some(
          box => Math.abs(box[edge] - priceBox[edge]) < priceBox.height,
        ),
    );
  const isUnpriced = row.amountCents === null;
  const pattern = [
    isAligned('right') && INTEGER_PRICE_PATTERN,
    isAligned('right') &&
      isUnpriced &&
      allowsBareCents &&
      ['description', 'fee', 'tax'].includes(row.kind) &&
      /[a-z]{3}/i.test(row.text) &&
      BARE_CENTS_PATTERN,
    isAligned('left') &&
      isUnpriced &&
      !row.quantity?.weight &&
      OVERWRITTEN_PRICE_PATTERN,
  ].find(candidate => candidate && candidate.test(priceBox.text));
  return pattern
    ? {
        ...row,
        ...parseRow(
          row.boxes
            .map(box => box.text)
            .with(
              row.boxes.indexOf(priceBox),
              priceBox.text.replace(pattern, '$1.$2'),
            ),
        ),
      }
    : row;
}

/** Removes a tax or loyalty marker that has its own column to the right of the description. */
function removeMarkers(boxes: RecognizedBox[]): RecognizedBox[] {
  return boxes.filter((box, index) => {
    const previous = boxes[index - 1];
    return !(
      previous &&
      MARKER_PATTERN.test(box.text) &&
      /[a-z]{3}/i.test(previous.text) &&
      box.left - previous.right > MIN_MARKER_GAP * box.height
    );
  });
}

/** Gives a misread savings row or note the kind of the rows that it resembles. */
function inferKind(row: ReceiptRow, labelRows: ReceiptRow[]): ReceiptRow {
  if (row.kind !== 'description' || row.amountCents === null) {
    return row;
  }
  const isStoreCoupon = !row.isInPriceColumn && row.boxes[0]!.text === 'SC';
  const similarRow = labelRows.find(
    ({description, isInPriceColumn, amountCents}) =>
      isInPriceColumn === row.isInPriceColumn &&
      Math.sign(amountCents!) === Math.sign(row.amountCents!) &&
      calculateSimilarity(description, row.description) >=
        MIN_REPEATED_LABEL_SIMILARITY &&
      // A coupon can repeat the name of its product.
      !description.includes(row.description),
  );
  return {
    ...row,
    kind: isStoreCoupon ? 'discount' : (similarRow?.kind ?? row.kind),
  };
}

/** Converts a page of positioned text, from any source, into classified rows. */
export function readRows(
  page: RecognizedPage,
  imageIndex: number,
): ReceiptRow[] {
  const textHeight = median(page.boxes.map(box => box.height));
  const parsedRows = assembleRows(removeBackground(page.boxes))
    .map(removeMarkers)
    .map(boxes => ({
      ...parseRow(boxes.map(box => box.text)),
      imageIndex,
      boxes,
    }));
  const omitsLeadingZero = parsedRows.some(({text}) =>
    LEADING_POINT_PATTERN.test(text),
  );
  // Above the first price, two digits are a lane or cashier number.
  const firstPriceIndex = parsedRows.findIndex(row => row.amountCents !== null);
  const rows = parsedRows.map((row, index) =>
    repairPrice(
      row,
      parsedRows.slice(
        Math.max(0, index - NEIGHBOR_COUNT),
        index + NEIGHBOR_COUNT,
      ),
      omitsLeadingZero && index > firstPriceIndex,
    ),
  );
  const pricedRows = rows.filter(row => row.amountCents !== null);
  const rightEdges = pricedRows.map(row => row.boxes.at(-1)!.right);
  const alignedRows = rows.map(row => {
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
  const labelRows = alignedRows.filter(
    ({kind, amountCents}) =>
      amountCents !== null && (kind === 'discount' || kind === 'note'),
  );
  return alignedRows.map(row => inferKind(row, labelRows));
}

/** Returns the confidence of the last box with digits, which holds the row's amount. */
export function getAmountConfidence(row: ReceiptRow): number {
  return row.boxes.findLast(box => /\d\d/.test(box.text))?.confidence ?? 0;
}
