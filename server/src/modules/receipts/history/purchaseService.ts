import {
  addCalendarMonths,
  getCalendarMonth,
  MAX_LINE_PURCHASE_COUNT,
  MAX_PURCHASED_LINE_COUNT,
  SPENDING_MONTH_COUNT,
  type MonthlySpending,
  type PurchasedLine,
  type SpendingTotals,
} from '@cartpenny/domain';
import {groupBy, orderBy, sumBy} from 'es-toolkit';
import type {ServerContext} from '../../../context';
import {listHistoryReceipts} from '../historyRepository';
import {attachItems, refreshDigests} from './digestRepository';
import type {ReceiptItem} from './digestTable';
import {
  findDistinctPurchases,
  hasTotal,
  type HistoryReceipt,
  type Purchase,
} from './distinctPurchases';

const PURCHASED_LINE_MONTH_COUNT = 6;

function getStartDate(now: Date, pastMonthCount: number): string {
  return `${addCalendarMonths(getCalendarMonth(now, 'UTC'), -pastMonthCount)}-01`;
}

/** Lists the user's receipts from `minDate` on, in the order of submission. */
export async function listReceiptHistory(
  {database, clock}: ServerContext,
  userId: string,
  minDate?: string,
): Promise<HistoryReceipt[]> {
  await refreshDigests(database, userId, minDate);
  return listHistoryReceipts(database, {userId, now: clock.now()}, minDate);
}

/** Lists the purchases and returns of the months that spending covers, newest first. */
async function listPurchases(
  context: ServerContext,
  userId: string,
): Promise<Purchase[]> {
  const now = context.clock.now();
  // The extra month holds the other receipts of the first month's purchases.
  const receipts = await listReceiptHistory(
    context,
    userId,
    getStartDate(now, SPENDING_MONTH_COUNT + 1),
  );
  const startDate = getStartDate(now, SPENDING_MONTH_COUNT);
  return findDistinctPurchases(receipts).filter(
    ({purchaseDate}) => purchaseDate >= startDate,
  );
}

export async function listMonthPurchases(
  context: ServerContext,
  userId: string,
  month: string,
): Promise<Purchase[]> {
  const purchases = await listPurchases(context, userId);
  return purchases.filter(
    purchase => hasTotal(purchase) && purchase.purchaseDate.startsWith(month),
  );
}

/** Lists the items that the user paid for in this month and the previous `pastMonthCount`, newest first. */
export async function listPaidItems(
  context: ServerContext,
  userId: string,
  pastMonthCount: number,
): Promise<{purchase: Purchase; item: ReceiptItem}[]> {
  const startDate = getStartDate(context.clock.now(), pastMonthCount);
  const purchases = await attachItems(
    context.database,
    (await listPurchases(context, userId)).filter(
      ({purchaseDate, isReturn}) => !isReturn && purchaseDate >= startDate,
    ),
  );
  return purchases.flatMap(purchase =>
    purchase.items
      .filter(item => item.paidCents > 0)
      .map(item => ({purchase, item})),
  );
}

function sumPurchases(purchases: Purchase[]): SpendingTotals {
  return {
    totalCents: sumBy(purchases, purchase => purchase.spentCents),
    cashBackCents: sumBy(purchases, purchase => purchase.creditedCents),
    discountCents: sumBy(purchases, purchase => purchase.discountCents),
    receiptCount: purchases.length,
  };
}

/** Returns the oldest month first. */
export async function calculateSpending(
  context: ServerContext,
  userId: string,
): Promise<MonthlySpending[]> {
  const purchasesByMonth = groupBy(
    (await listPurchases(context, userId)).filter(hasTotal),
    ({purchaseDate}) => purchaseDate.slice(0, 7),
  );
  return Object.entries(purchasesByMonth)
    .reverse()
    .map(([month, purchases]) => {
      const retailers = Object.values(
        groupBy(purchases, ({retailerId}) => retailerId ?? ''),
      ).map(group => ({
        retailerId: group[0]!.retailerId,
        retailerName: group[0]!.retailerName,
        ...sumPurchases(group),
      }));
      return {
        month,
        ...sumPurchases(purchases),
        retailers: orderBy(retailers, ['totalCents'], ['desc']),
      };
    });
}

/** Lists each product once for each retailer, with its purchases there, newest first. */
export async function listPurchasedLines(
  context: ServerContext,
  userId: string,
): Promise<PurchasedLine[]> {
  const linesByKey = new Map<string, PurchasedLine>();
  for (const {purchase, item} of await listPaidItems(
    context,
    userId,
    PURCHASED_LINE_MONTH_COUNT,
  )) {
    const {retailerId, retailerName, purchaseDate} = purchase;
    const {
      description,
      itemCode,
      productKey,
      productName,
      quantity,
      paidCents,
      weightPounds,
    } = item;
    const key = `${retailerId} ${itemCode} ${description}`;
    const line = linesByKey.get(key) ?? {
      description,
      itemCode,
      productKey,
      productName,
      unitCents: Math.round(paidCents / quantity),
      retailerId,
      retailerName,
      purchaseDate,
      purchases: [],
    };
    linesByKey.set(key, line);
    const previous = line.purchases.at(-1);
    if (
      previous?.purchaseDate === purchaseDate &&
      (previous.weightPounds === null) === (weightPounds === null)
    ) {
      previous.quantity += quantity;
      previous.paidCents += paidCents;
      previous.weightPounds &&= previous.weightPounds + weightPounds!;
    } else if (line.purchases.length < MAX_LINE_PURCHASE_COUNT) {
      line.purchases.push({purchaseDate, quantity, paidCents, weightPounds});
    }
  }
  return [...linesByKey.values()].slice(0, MAX_PURCHASED_LINE_COUNT);
}
