import {
  MAX_RECEIPT_LINE_COUNT,
  type ReceiptExtraction,
  type ReceiptSourceType,
} from '@cartpenny/domain';
import {maxBy, meanBy, sumBy} from 'es-toolkit';
import type {KnownRetailer} from '../reading/receiptExtractor';
import type {RecognizedPage} from '../../../integrations/ocr/textBox';
import {correctRows} from './correctRows';
import {findSavingsCents} from './discounts';
import {normalizeRegisterPage, removePrintMargins} from './documentPages';
import {findPhotoProblem} from './findPhotoProblem';
import {findPurchaseDate} from './findPurchaseDate';
import {findRetailer} from './findRetailer';
import {findPurchaseTime, findTransactionNumber} from './findTransaction';
import {joinPages, type JoinedReceipt} from './joinPages';
import {findNonPurchaseReason} from './nonPurchase';
import {splitItemDetails} from './orders/itemDetails';
import {joinOrder} from './orders/joinOrder';
import {
  findOrderDate,
  findOrderNonPurchaseReason,
  findOrderNumber,
  findOrderRetailer,
} from './orders/orderFields';
import {isNote} from './orders/orderLabels';
import {countOrderSigns, MIN_ORDER_SIGN_COUNT} from './orders/orderSigns';
import {createRow, readLines} from './orders/textLines';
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

/** What one kind of layout makes of the text. */
interface Interpretation {
  receipt: JoinedReceipt;
  findFields(
    retailers: KnownRetailer[],
  ): Pick<
    Required<ReceiptExtraction>,
    | 'retailerName'
    | 'purchaseDate'
    | 'purchaseTime'
    | 'transactionNumber'
    | 'orderNumber'
    | 'nonPurchaseReason'
    | 'totalCents'
    | 'savingsCents'
  >;
}

/** Names in capitals, or prices without a currency sign, mark a register's layout, unless the text has this many signs of an order. */
const MIN_DECISIVE_SIGN_COUNT = 4;
const MIN_REGISTER_ITEM_SHARE = 0.5;

/** A document's pages are in order and do not overlap, unlike images. */
function isDocument(sourceType: ReceiptSourceType): boolean {
  return sourceType !== 'paper' && sourceType !== 'screenshot';
}

function interpretAsRegister(
  readings: RecognizedPage[][],
  sourceType: ReceiptSourceType,
): Interpretation {
  const uncorrected = readings.map(pages =>
    joinPages(
      sourceType === 'paper' ? pages : pages.map(normalizeRegisterPage),
      isDocument(sourceType),
    ),
  );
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
  return {
    receipt: best,
    findFields(retailers) {
      const {totalCents} = best.isReconciled
        ? best
        : maxBy(candidates, ({totalWeight}) => totalWeight)!;
      const purchaseDate =
        findPurchaseDate(allRows) ??
        (isDocument(sourceType)
          ? findOrderDate(readLines(readings[0]!).map(line => createRow(line)))
          : null);
      // Only the first reading is certain to include the footer.
      const firstRows = uncorrected[0]!.printedRows;
      return {
        retailerName: findRetailer(rowsByReading, retailers),
        purchaseDate,
        purchaseTime: findPurchaseTime(allRows, purchaseDate),
        transactionNumber: findTransactionNumber(allRows, purchaseDate),
        orderNumber: null,
        nonPurchaseReason:
          findNonPurchaseReason(best.printedRows) ??
          (best.printedRows === firstRows
            ? null
            : findNonPurchaseReason(firstRows)),
        totalCents,
        savingsCents:
          findSavingsCents(best.rows) ?? findSavingsCents(firstRows),
      };
    },
  };
}

function interpretAsOrder(
  pages: RecognizedPage[],
  sourceType: ReceiptSourceType,
): Interpretation {
  const lines = readLines(pages);
  const receipt = joinOrder(pages, lines, isDocument(sourceType));
  return {
    receipt,
    findFields(retailers) {
      const itemBoxes = new Set(
        receipt.items.flatMap(item => item.rows[0]!.boxes),
      );
      const rows = lines
        .map(line => createRow(line))
        .filter(row => !row.boxes.some(box => itemBoxes.has(box)));
      const purchaseDate = findOrderDate(rows);
      return {
        retailerName: findOrderRetailer(rows, receipt.items, retailers),
        purchaseDate,
        // Other times are those of a status bar, a message or a delivery.
        purchaseTime: findPurchaseTime(
          rows.filter(row =>
            /(?:order|purchase|transaction|authorization) time/i.test(row.text),
          ),
          purchaseDate,
        ),
        transactionNumber: null,
        orderNumber: findOrderNumber(rows),
        nonPurchaseReason: findOrderNonPurchaseReason(rows),
        totalCents: receipt.totalCents,
        savingsCents: findSavingsCents(receipt.rows),
      };
    },
  };
}

function rankInterpretation({receipt}: Interpretation): number {
  return receipt.isReconciled || receipt.matchesSubtotal
    ? 2
    : Math.sign(receipt.items.length);
}

/** An order's amounts can also add up as a register's rows: a few of them, or beside names such as "Qty 1". */
function isAccidental(registerItems: Item[], orderItems: Item[]): boolean {
  return (
    registerItems.length < MIN_REGISTER_ITEM_SHARE * orderItems.length ||
    registerItems.some(
      ({description}) =>
        isNote(description) ||
        /subtotal/i.test(description) ||
        (description !== '' && !splitItemDetails(description).remainder),
    )
  );
}

/** A file or screen can have either layout. The less probable one is taken only if it does better. */
function interpretDigital(
  readings: RecognizedPage[][],
  sourceType: ReceiptSourceType,
): Interpretation {
  const order = maxBy(
    readings.map(pages => interpretAsOrder(pages, sourceType)),
    rankInterpretation,
  )!;
  const {items, pages} = order.receipt;
  const isUpperCase =
    2 * items.filter(item => /[a-z]{2}/.test(item.description)).length <=
    items.length;
  const hasCurrencySigns = items.some(item => item.rows[0]!.text.includes('$'));
  const prefersOrder =
    countOrderSigns(pages) >=
    (items.length > 0 && (isUpperCase || !hasCurrencySigns)
      ? MIN_DECISIVE_SIGN_COUNT
      : Number(!isDocument(sourceType) || items.length === 0));
  if (prefersOrder && rankInterpretation(order) === 2) {
    return order;
  }
  const register = interpretAsRegister(readings, sourceType);
  if (prefersOrder && isAccidental(register.receipt.items, items)) {
    return order;
  }
  return maxBy(
    prefersOrder ? [order, register] : [register, order],
    rankInterpretation,
  )!;
}

/**
 * Parses a receipt from one or more readings of positioned text. A reading has
 * one page for each of the receipt's images, in the order in which they were sent.
 * An `assumedSourceType` of paper gives way if the text is that of an online order.
 */
export function parseReceipt(
  readings: [RecognizedPage[], ...RecognizedPage[][]],
  retailers: KnownRetailer[],
  assumedSourceType: ReceiptSourceType = 'paper',
): Required<ReceiptExtraction> {
  const sourceType =
    assumedSourceType === 'paper' &&
    countOrderSigns(readings.flat()) >= MIN_ORDER_SIGN_COUNT
      ? 'screenshot'
      : assumedSourceType;
  const {receipt, findFields} =
    sourceType === 'paper'
      ? interpretAsRegister(readings, sourceType)
      : interpretDigital(
          sourceType === 'pdf'
            ? readings.map(pages => pages.map(removePrintMargins))
            : readings,
          sourceType,
        );
  const fields = findFields(retailers);
  return {
    ...fields,
    sourceType,
    isPurchase: fields.nonPurchaseReason === null,
    adjustmentCents: receipt.adjustmentCents,
    isReconciled: receipt.isReconciled,
    lines: createLines(receipt),
    adjustments: createAdjustments(receipt),
    imageRotationDegrees: receipt.pages.map(
      ({textAngle}) => ((8 - Math.round(textAngle / (Math.PI / 2))) % 4) * 90,
    ),
    imageOrder: isDocument(sourceType)
      ? [...receipt.pages.keys()]
      : receipt.imageOrder,
    photoProblem:
      isDocument(sourceType) || receipt.isReconciled || fields.nonPurchaseReason
        ? null
        : findPhotoProblem(receipt, fields.totalCents),
  };
}
