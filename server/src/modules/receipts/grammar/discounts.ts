import {parseCents} from './amounts';
import {getLabelLetters} from './labels';
import type {Item} from './parseItems';
import type {ReceiptRow} from './receiptRow';
import type {Reconciliation} from './reconcile';
import {splitSections} from './sections';
import {getTextKey} from './textSimilarity';

const ORDER_DISCOUNT_PATTERN =
  /TOTAL|ORDER|BASKET|TRANSACTION|PURCHASE|SENIOR|MILITARY|EMPLOYEE|ASSOCIATE|TEAM|(?:BYO|OWN|REUSABLE) ?BAG|BAG ?(?:CREDIT|REFUND)/i;
/** A discount row truncates the name of its product to no fewer characters. */
const NAME_PREFIX_LENGTH = 8;
const MIN_NAME_LENGTH = 5;
const SAVINGS_PATTERN = /SAV(?:ED|IN)|TOTAL(?:DISCOUNT|COUPON)/;
const CUMULATIVE_SAVINGS_PATTERN =
  /ANNUA|YEAR|YTD|LIFETIME|TO ?DATE|SINCE|MONTH|[CW]OULD|\b20\d\d\b(?!\.)/i;

function isNamedBy(row: ReceiptRow, {itemCode, description}: Item): boolean {
  const namePrefix = getTextKey(description).slice(0, NAME_PREFIX_LENGTH);
  return (
    (itemCode !== null &&
      itemCode.length > 3 &&
      row.text.split(/\D+/).includes(itemCode)) ||
    (namePrefix.length >= MIN_NAME_LENGTH &&
      // The description can come from the row above the amount.
      getTextKey(row.description + row.text).includes(namePrefix))
  );
}

/** Returns the item that `row` names, or else the item directly above it. */
function findDiscountedItem(
  row: ReceiptRow,
  rowIndex: number,
  bodyRows: ReceiptRow[],
  items: Item[],
): Item | undefined {
  const upperItems = items.filter(
    item => bodyRows.indexOf(item.rows[0]!) < rowIndex,
  );
  const namedItem = upperItems.findLast(item => isNamedBy(row, item));
  const upperItem = upperItems.at(-1);
  if (namedItem || !upperItem || ORDER_DISCOUNT_PATTERN.test(row.text)) {
    return namedItem;
  }
  const isBelowHeading = bodyRows
    .slice(bodyRows.indexOf(upperItem.rows.at(-1)!) + 1, rowIndex)
    .some(
      ({kind, text}) =>
        kind === 'department' ||
        kind === 'subtotal' ||
        /^\D*(?:COUPONS|DISCOUNTS)\D*$/i.test(text),
    );
  return isBelowHeading ? undefined : upperItem;
}

/** Returns the cents that were deducted from each item. A discount on the whole order belongs to none. */
export function assignDiscounts({
  rows,
  items,
  appliedRows,
}: Reconciliation): Map<Item, number> {
  const {bodyRows} = splitSections(rows);
  const discounts = new Map<Item, number>();
  for (const [rowIndex, row] of bodyRows.entries()) {
    const discountRow = appliedRows.find(
      ({kind, boxes}) => kind === 'discount' && boxes === row.boxes,
    );
    const item =
      discountRow && findDiscountedItem(discountRow, rowIndex, bodyRows, items);
    if (!item) {
      continue;
    }
    // One coupon can cover several lines of the same product.
    let remainingCents = Math.abs(row.amountCents!);
    for (const other of items.slice(0, items.indexOf(item) + 1).reverse()) {
      if (other.description === item.description) {
        const previousCents = discounts.get(other) ?? 0;
        const cents = Math.min(
          remainingCents,
          other.amountCents - previousCents,
        );
        discounts.set(other, previousCents + cents);
        remainingCents -= cents;
      }
    }
  }
  return discounts;
}

/** Returns the greatest printed sum of savings on this purchase, since the others are its parts. */
export function findSavingsCents(rows: ReceiptRow[]): number | null {
  const summaryIndex = splitSections(rows).bodyRows.length;
  const amountsCents = rows.flatMap(({text, kind, amountCents}, index) => {
    if (
      !SAVINGS_PATTERN.test(getLabelLetters(text)) ||
      CUMULATIVE_SAVINGS_PATTERN.test(text) ||
      kind === 'subtotal' ||
      /BEFORE|AFTER/i.test(text) ||
      (index < summaryIndex && !/TOTAL/i.test(text))
    ) {
      return [];
    }
    const nextRow = rows[index + 1];
    const amountText = /\d*\.\d\d(?![\d ]*%)/.exec(text)?.[0];
    const cents =
      amountCents ??
      (amountText
        ? parseCents(amountText)
        : nextRow?.description === ''
          ? nextRow.amountCents
          : null);
    return cents === null ? [] : Math.abs(cents);
  });
  return amountsCents.length > 0 ? Math.max(...amountsCents) : null;
}
