import {
  createNotFoundError,
  MAX_PURCHASED_LINE_COUNT,
  RECEIPT_PAGE_SIZE,
  SPENDING_MONTH_COUNT,
  addCalendarMonths,
  getCalendarMonth,
  type MonthlySpending,
  type PurchasedLine,
  type Receipt,
  type ReceiptPage,
} from '@cartpenny/domain';
import type {Config} from '../../config';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {findDuplicates} from './fingerprints/fingerprintService';
import {
  findReceiptView,
  listLatestLines,
  listReceiptSummaries,
  sumPurchases,
  type ReceiptPageQuery,
} from './historyRepository';
import {findLatestRetakeId, listClaims} from './receiptRepository';

const PURCHASED_LINE_MONTH_COUNT = 6;

function getStartMonth(now: Date, pastMonthCount: number): string {
  return addCalendarMonths(getCalendarMonth(now, 'UTC'), -pastMonthCount);
}

async function findOtherReceiptId(
  config: Config,
  database: Database,
  receiptId: string,
): Promise<string | null> {
  const duplicate = (await findDuplicates(config, database, receiptId)).find(
    ({isSameShopper, status}) => isSameShopper && status !== 'rejected',
  );
  return (
    duplicate?.receiptId ??
    (await findLatestRetakeId(database, receiptId)) ??
    null
  );
}

/** Reads from one snapshot, so that the status and the claims agree during a concurrent decision. */
export function getOwnReceipt(
  {config, database, clock}: ServerContext,
  userId: string,
  receiptId: string,
): Promise<Receipt> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => {
      const scope = {userId, now: clock.now()};
      const receipt = await findReceiptView(transaction, scope, receiptId);
      if (!receipt) {
        throw createNotFoundError('receipt', receiptId);
      }
      const claims = await listClaims(transaction, {id: receiptId, userId});
      return {
        ...receipt,
        claims,
        missedOffers: receipt.missedOffers.filter(missed =>
          claims.every(({offerId}) => offerId !== missed.offerId),
        ),
        otherReceiptId:
          receipt.status === 'rejected'
            ? await findOtherReceiptId(config, transaction, receiptId)
            : null,
      };
    });
}

export async function listOwnReceipts(
  {database, clock}: ServerContext,
  userId: string,
  query: ReceiptPageQuery,
): Promise<ReceiptPage> {
  const rows = await listReceiptSummaries(
    database,
    {userId, now: clock.now()},
    query,
    RECEIPT_PAGE_SIZE + 1,
  );
  const receipts = rows.slice(0, RECEIPT_PAGE_SIZE);
  return {
    receipts,
    nextCursor: rows.length > RECEIPT_PAGE_SIZE ? receipts.at(-1)!.id : null,
  };
}

export async function calculateSpending(
  {database, clock}: ServerContext,
  userId: string,
): Promise<MonthlySpending[]> {
  const now = clock.now();
  const rows = await sumPurchases(
    database,
    {userId, now},
    getStartMonth(now, SPENDING_MONTH_COUNT),
  );
  const spendingByMonth = new Map<string, MonthlySpending>();
  for (const {month, ...retailer} of rows) {
    const spending = spendingByMonth.get(month) ?? {
      month,
      totalCents: 0,
      cashBackCents: 0,
      receiptCount: 0,
      retailers: [],
    };
    spending.totalCents += retailer.totalCents;
    spending.cashBackCents += retailer.cashBackCents;
    spending.receiptCount += retailer.receiptCount;
    spending.retailers.push(retailer);
    spendingByMonth.set(month, spending);
  }
  return [...spendingByMonth.values()];
}

export function listPurchasedLines(
  {database, clock}: ServerContext,
  userId: string,
): Promise<PurchasedLine[]> {
  const now = clock.now();
  return listLatestLines(
    database,
    {userId, now},
    getStartMonth(now, PURCHASED_LINE_MONTH_COUNT),
    MAX_PURCHASED_LINE_COUNT,
  );
}
