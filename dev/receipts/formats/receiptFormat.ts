import {addCalendarDays, formatDecimalAmount} from '@cartpenny/domain';
import dayjs from 'dayjs';
import type {Purchase, PurchaseItem, PurchaseOptions} from '../purchase';
import type {SeededRandom} from '../seededRandom';

export const COLUMN_COUNT = 40;

export interface StyledRow {
  text: string;
  style: 'logo' | 'inverse';
}
export type PrintedRow = string | StyledRow;

/** Falsy entries other than '' are omitted, so that a format can write `condition && row`. */
export type OptionalRows = (PrintedRow | false | 0 | null)[];

export interface ReceiptFormat extends PurchaseOptions {
  retailerName: string;
  printHeader(purchase: Purchase): OptionalRows;
  printItem(item: PurchaseItem): OptionalRows;
  printFooter(purchase: Purchase): OptionalRows;
}

export function printReceipt(
  format: ReceiptFormat,
  purchase: Purchase,
): PrintedRow[] {
  return [
    ...format.printHeader(purchase),
    ...purchase.items.flatMap(format.printItem),
    ...format.printFooter(purchase),
  ].filter((row): row is PrintedRow => row === '' || Boolean(row));
}

export function centerText(text: string): string {
  return text.padStart((COLUMN_COUNT + text.length) / 2);
}

/** Right-aligns `amount` (cents, or preformatted text) before a three-column suffix. */
export function printAmountRow(
  label: string,
  amount: number | string,
  suffix: string = '',
): string {
  const amountText =
    typeof amount === 'number' ? formatDecimalAmount(amount) : amount;
  return `${label} ${amountText.padStart(COLUMN_COUNT - 4 - label.length)}${suffix}`;
}

export function formatDate(
  {purchaseDate}: Purchase,
  template: string,
  dayOffset: number = 0,
): string {
  return dayjs(addCalendarDays(purchaseDate, dayOffset))
    .format(template)
    .toUpperCase();
}

/** Returns "2 @ 1.34" or "1.52 lb @ 0.59 /lb", or null for a single unit. */
export function formatQuantity(
  item: PurchaseItem,
  currencySymbol: string = '',
): string | null {
  const unitPrice = currencySymbol + formatDecimalAmount(item.unitCents);
  if (item.weightPounds !== null) {
    return `${item.weightPounds.toFixed(2)} lb @ ${unitPrice} /lb`;
  }
  return item.quantity > 1 ? `${item.quantity} @ ${unitPrice}` : null;
}

export function printQuantityRow(item: PurchaseItem): string | null {
  const quantityText = formatQuantity(item);
  return quantityText && `   ${quantityText}`;
}

export function printStoreHeader(
  logoText: string,
  slogan?: string,
): OptionalRows {
  return [
    {text: logoText, style: 'logo'},
    slogan ? centerText(slogan) : null,
    centerText('1480 LAKE STREET'),
    centerText('SPRINGFIELD, IL 62704'),
    centerText('(217) 555-0142'),
    '',
  ];
}

export function printTotals(
  purchase: Purchase,
  totalLabel: string = 'TOTAL',
): string[] {
  return [
    printAmountRow('          SUBTOTAL', purchase.subtotalCents),
    printAmountRow('          TAX', purchase.taxCents),
    printAmountRow(`          ${totalLabel}`, purchase.totalCents),
  ];
}

export function printCardTender({totalCents}: Purchase): string[] {
  return [
    printAmountRow('          VISA TEND', totalCents),
    'ACCOUNT # ************4821',
    'APPROVAL # 07315C  AID A0000000031010',
    printAmountRow('          CHANGE DUE', 0),
  ];
}

export function printCashTender({totalCents}: Purchase): string[] {
  const cashCents = Math.ceil(totalCents / 2000) * 2000;
  return [
    printAmountRow('          CASH', cashCents),
    printAmountRow('          CHANGE', cashCents - totalCents),
  ];
}

/** Returns a PLU for produce, and otherwise a UPC-A without leading zeros or check digit. */
export function createShortItemCode(
  random: SeededRandom,
  isWeighed: boolean,
): string {
  return isWeighed
    ? `4${random.getDigits(3)}`
    : random.getDigits(random.getInteger(10, 11));
}
