import {partition} from 'es-toolkit';
import {getCenterY} from '../../../integrations/ocr/textBox';
import {extractLeadingColumn} from './leadingColumn';
import {isCheckoutBag} from './parseRow';
import {agreesWithQuantity, type Quantity} from './quantities';
import type {ReceiptRow} from './receiptRow';
import {calculateSimilarity} from './textSimilarity';

export interface Item {
  description: string;
  itemCode: string | null;
  quantity: Quantity | null;
  amountCents: number;
  /** From top to bottom. */
  rows: ReceiptRow[];
}

export interface ReceiptBody {
  items: Item[];
  /** Discount, deposit and fee rows. */
  adjustmentRows: ReceiptRow[];
}

function isUnpricedLabel(row: ReceiptRow | undefined): row is ReceiptRow {
  return row?.amountCents === null && row.description !== '';
}

function isQuantityRow(row: ReceiptRow): boolean {
  // A weight can share its row with the tare, which makes the row a note.
  return row.kind === 'note'
    ? row.quantity?.weight !== undefined
    : row.kind === 'description' &&
        row.quantity !== null &&
        row.description === '';
}

/** Returns the rows of the entry whose price is on `rows[index]`; its description can be up to three rows above. */
function collectEntryRows(rows: ReceiptRow[], index: number): ReceiptRow[] {
  const row = rows[index]!;
  if (
    row.description.length > (row.itemCode ? 1 : 2) ||
    row.kind !== 'description'
  ) {
    return [row];
  }
  for (
    let startIndex = index - 1;
    startIndex >= Math.max(0, index - 3);
    startIndex--
  ) {
    const upperRow = rows[startIndex]!;
    if (upperRow.kind === 'note') {
      continue;
    }
    if (upperRow.amountCents !== null && upperRow.isInPriceColumn) {
      break;
    }
    if (upperRow.description !== '') {
      return rows.slice(startIndex, index + 1);
    }
  }
  return [row];
}

function createItem(rows: ReceiptRow[], amountCents: number): Item {
  const {description, unitCount} = rows[0]!;
  return {
    description,
    itemCode: rows.find(row => row.itemCode)?.itemCode ?? null,
    quantity:
      rows.find(row => row.quantity)?.quantity ??
      (unitCount ? {unitCount, expectedCents: null} : null),
    amountCents,
    rows,
  };
}

export function isSameProduct(
  first: Pick<Item, 'description' | 'itemCode'>,
  second: Pick<Item, 'description' | 'itemCode'>,
): boolean {
  return (
    first.description !== '' &&
    ((first.itemCode !== null && first.itemCode === second.itemCode) ||
      calculateSimilarity(first.description, second.description) >= 0.8)
  );
}

/** Gives each quantity row to the adjacent item whose price it explains, or else to the side that this receipt uses. */
function attachQuantityRows(rows: ReceiptRow[], items: Item[]): void {
  const itemsByRow = new Map(
    items.flatMap(item => item.rows.map(row => [row, item])),
  );
  const attachments = rows.flatMap((row, index) => {
    if (!isQuantityRow(row) || itemsByRow.has(row)) {
      return [];
    }
    const neighbors = [
      // A note such as the tare can stand between an item and its weight.
      itemsByRow.get(rows[index - (rows[index - 1]?.kind === 'note' ? 2 : 1)]!),
      itemsByRow.get(rows[index + 1]!),
    ];
    const agreements = neighbors.map(
      item =>
        item !== undefined &&
        agreesWithQuantity(row.quantity!, item.amountCents),
    );
    const belongsToAdjustment =
      !agreements.includes(true) &&
      [rows[index - 1], rows[index + 1]].some(
        other =>
          other?.amountCents &&
          other.isInPriceColumn &&
          (other.kind === 'fee' || other.amountCents < 0) &&
          agreesWithQuantity(row.quantity!, Math.abs(other.amountCents)),
      );
    return belongsToAdjustment ? [] : [{row, neighbors, agreements}];
  });
  const countAgreements = (side: number): number =>
    attachments.filter(({agreements}) => agreements[side]).length;
  const usualSide = countAgreements(1) > countAgreements(0) ? 1 : 0;
  for (const {row, neighbors, agreements} of attachments) {
    const side =
      agreements[usualSide] || !agreements[1 - usualSide]
        ? usualSide
        : 1 - usualSide;
    const item = neighbors[side];
    if (item && !item.quantity) {
      item.quantity = row.quantity;
      item.rows = side === 0 ? [...item.rows, row] : [row, ...item.rows];
    }
  }
}

/** Appends an indented row of plain words to the description above it. Below a row with a unit price, such a row is a second name. */
function attachWrappedRows(rows: ReceiptRow[], items: Item[]): void {
  const itemRows = new Set(items.flatMap(item => item.rows));
  for (const item of items) {
    const lastRow = item.rows.at(-1)!;
    const nextRow = rows[rows.indexOf(lastRow) + 1];
    if (
      !isUnpricedLabel(nextRow) ||
      itemRows.has(nextRow) ||
      nextRow.kind !== 'description' ||
      nextRow.itemCode ||
      item.itemCode ||
      /\d\.\d|@/.test(nextRow.text) ||
      !lastRow.description ||
      /\.\d\d .*\.\d\d/.test(lastRow.text)
    ) {
      continue;
    }
    const upperBox = lastRow.boxes[0]!;
    const lowerBox = nextRow.boxes[0]!;
    const indent = (lowerBox.left - upperBox.left) / upperBox.height;
    const rowDistance =
      (getCenterY(lowerBox, lowerBox.left) -
        getCenterY(upperBox, lowerBox.left)) /
      upperBox.height;
    if (indent > 0.4 && indent < 3 && rowDistance < 1.4) {
      item.description += ` ${nextRow.description}`;
      item.rows = [...item.rows, nextRow];
    }
  }
}

function isNumberRow(row: ReceiptRow | undefined): row is ReceiptRow {
  return row !== undefined && /^\d+(?:-\d{1,4})?$/.test(row.text);
}

/** Reads barcodes that have their own row, if the receipt prints a number below more of its items than above. */
function attachCodeRows(rows: ReceiptRow[], items: Item[]): void {
  const attachments = items.flatMap(item => {
    const index = rows.indexOf(item.rows.find(row => row.description)!);
    return index < 0
      ? []
      : {item, upperRow: rows[index - 1], lowerRow: rows[index + 1]};
  });
  const lowerCount = attachments.filter(({lowerRow}) =>
    isNumberRow(lowerRow),
  ).length;
  const upperCount = attachments.filter(({upperRow}) =>
    isNumberRow(upperRow),
  ).length;
  if (lowerCount <= Math.max(upperCount, items.length / 2)) {
    return;
  }
  for (const {item, lowerRow} of attachments) {
    if (isNumberRow(lowerRow)) {
      item.itemCode ??= /^\d{10,14}\b/.exec(lowerRow.text)?.[0] ?? null;
    }
  }
}

/** Among the items, "NON TAXABLE" is an item rung up by department, and a tax is part of the subtotal. */
function getEntryKind({kind, text}: ReceiptRow): ReceiptRow['kind'] {
  if (kind !== 'tax') {
    return kind;
  }
  return /TAXABLE|NON/i.test(text) ? 'description' : 'fee';
}

/** Returns the index of the item that `entry` reverses, or -1. */
function findVoidedIndex(
  items: Item[],
  entry: Item,
  upperRow: ReceiptRow | undefined,
): number {
  const kind = getEntryKind(entry.rows[0]!);
  const isNegative = entry.amountCents < 0;
  const isMarkedVoid =
    kind === 'void' ||
    (upperRow?.kind === 'void' && upperRow.amountCents === null);
  if (!isMarkedVoid && !(kind === 'description' && isNegative)) {
    return -1;
  }
  return items.findLastIndex(
    item =>
      item.amountCents === Math.abs(entry.amountCents) &&
      (isSameProduct(entry, item) ||
        (isMarkedVoid && (isNegative || kind === 'void'))),
  );
}

export function parseItems(rows: ReceiptRow[]): ReceiptBody {
  const items: Item[] = [];
  const adjustmentRows: ReceiptRow[] = [];
  rows.forEach((row, index) => {
    if (row.amountCents === null) {
      return;
    }
    const item = createItem(collectEntryRows(rows, index), row.amountCents);
    const kind = getEntryKind(item.rows[0]!);
    const voidedIndex = findVoidedIndex(
      items,
      item,
      rows[index - item.rows.length],
    );
    if (voidedIndex >= 0) {
      items.splice(voidedIndex, 1);
    } else if (kind === 'fee' || kind === 'discount' || item.amountCents < 0) {
      adjustmentRows.push({
        ...row,
        description: item.description,
        kind: kind === 'fee' ? 'fee' : 'discount',
      });
    } else if (
      (kind === 'description' || kind === 'department') &&
      (item.description || (row.isInPriceColumn && !row.quantity))
    ) {
      // Of two amounts for one description, the first is a unit price.
      if (items.at(-1)?.rows[0] === item.rows[0]) {
        items.pop();
      }
      items.push(item);
    }
  });
  attachQuantityRows(rows, items);
  attachCodeRows(rows, items);
  attachWrappedRows(rows, items);
  extractLeadingColumn(items);
  // A quantity on another row can show that bags cost only a fee each.
  const [bags, products] = partition(
    items,
    ({description, amountCents, quantity}) =>
      isCheckoutBag(description, amountCents, quantity?.unitCount ?? 1),
  );
  const feeRows = bags.map(({rows: bagRows, amountCents}): ReceiptRow => ({
    ...bagRows.find(row => row.description)!,
    kind: 'fee',
    amountCents,
  }));
  return {items: products, adjustmentRows: [...adjustmentRows, ...feeRows]};
}
