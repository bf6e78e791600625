import {
  allocateTotal,
  getGtinReadings,
  identifyProduct,
  MAX_PRICE_POINT_COUNT,
  SPENDING_MONTH_COUNT,
  stripLeadingZeros,
  type MonthDetails,
  type PriceHistory,
  type PriceHistoryQuery,
  type TotalAllocation,
} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import type {ServerContext} from '../../context';
import {
  attachItems,
  listMonthPurchases,
  listPaidItems,
  type Purchase,
  type ReceiptItem,
} from '../receipts';

/** A shorter code is a department's. */
const MIN_ITEM_CODE_LENGTH = 4;

/** The parts add up to `spentCents`, so those of a return are negative. */
export function allocatePurchase(
  {spentCents, reading}: Purchase,
  items: ReceiptItem[],
): TotalAllocation {
  const sign = Math.sign(spentCents);
  const {lineCents, taxAndFeeCents, unreadCents} = allocateTotal(
    Math.abs(spentCents),
    items.map(({paidCents}) => paidCents),
    reading,
  );
  return {
    lineCents: lineCents.map(cents => sign * cents),
    taxAndFeeCents: sign * taxAndFeeCents,
    unreadCents: sign * unreadCents,
  };
}

export async function getMonthDetails(
  context: ServerContext,
  userId: string,
  month: string,
): Promise<MonthDetails> {
  const purchases = await attachItems(
    context.database,
    await listMonthPurchases(context, userId, month),
  );
  const receipts = purchases.map(purchase => ({
    ...purchase,
    ...allocatePurchase(purchase, purchase.items),
  }));
  return {
    totalCents: sumBy(purchases, ({spentCents}) => spentCents),
    receipts,
    lines: receipts.flatMap(({id, items, lineCents}) =>
      items.map((item, index) => ({
        ...item,
        receiptId: id,
        spentCents: lineCents[index]!,
      })),
    ),
  };
}

/**
 * An item is the product if it has its barcode, or its words and no other size. A produce code or item
 * number suffices only for the same type of product, because retailers number their items independently.
 */
function createProductMatcher({
  description,
  itemCode = '',
}: PriceHistoryQuery): (item: ReceiptItem) => boolean {
  const {productKey, productName, sizeKey} = identifyProduct(description);
  const gtins = getGtinReadings(itemCode);
  const digits = stripLeadingZeros(itemCode);
  const hasSameCode = (item: ReceiptItem, code: string): boolean =>
    gtins.length > 0
      ? getGtinReadings(code).some(gtin => gtins.includes(gtin))
      : digits.length >= MIN_ITEM_CODE_LENGTH &&
        stripLeadingZeros(code) === digits &&
        item.productName === productName;
  return item =>
    (item.productKey === productKey &&
      (!sizeKey || !item.sizeKey || item.sizeKey === sizeKey)) ||
    (item.itemCode !== null && hasSameCode(item, item.itemCode));
}

export async function getPriceHistory(
  context: ServerContext,
  userId: string,
  query: PriceHistoryQuery,
): Promise<PriceHistory> {
  const isProduct = createProductMatcher(query);
  const paidItems = await listPaidItems(context, userId, SPENDING_MONTH_COUNT);
  return {
    purchases: paidItems
      .filter(({item}) => isProduct(item))
      .slice(0, MAX_PRICE_POINT_COUNT)
      .map(({purchase, item}) => ({
        ...purchase,
        ...item,
        receiptId: purchase.id,
      })),
  };
}
