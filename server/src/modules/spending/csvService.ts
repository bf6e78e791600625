import {getLineCategory} from '@cartpenny/domain';
import {chunk, keyBy, orderBy} from 'es-toolkit';
import type {ServerContext} from '../../context';
import {createCsvDownload, type CsvColumns} from '../../http/csv';
import type {DownloadResponse} from '../../http/routeHandler';
import {
  attachItems,
  findDistinctPurchases,
  listReceiptHistory,
  type HistoryReceipt,
  type Purchase,
  type ReceiptItem,
} from '../receipts';
import {getProductCategories} from './categoryRepository';
import {allocatePurchase} from './spendingService';

const RECEIPT_BATCH_SIZE = 25;

interface ReceiptRow extends HistoryReceipt {
  /** Undefined if spending does not count this receipt. */
  purchase: Purchase | undefined;
}

interface LineRow {
  receipt: ReceiptRow;
  item: ReceiptItem;
  category: string;
  spentCents: number;
}

const RECEIPT_COLUMNS: CsvColumns<ReceiptRow> = {
  Date: row => row.purchaseDate,
  Store: row => row.retailerName,
  Type: row => (row.isReturn ? 'return' : 'purchase'),
  Status: row => row.status.replace('_', ' '),
  Total: row => ({cents: row.totalCents}),
  'Counted in spending': row => ({cents: row.purchase?.spentCents ?? 0}),
  'Tax and fees': row => ({
    cents: row.purchase ? allocatePurchase(row.purchase, []).taxAndFeeCents : 0,
  }),
  Discounts: row => ({cents: row.purchase?.discountCents ?? 0}),
  'Cash back': row => ({cents: row.purchase?.creditedCents ?? 0}),
  Source: row => row.sourceType,
  'Receipt ID': row => row.id,
};

const LINE_COLUMNS: CsvColumns<LineRow> = {
  Date: ({receipt}) => receipt.purchaseDate,
  Store: ({receipt}) => receipt.retailerName,
  Item: ({item}) => item.description,
  'Item code': ({item}) => item.itemCode,
  Category: ({category}) => category,
  Quantity: ({item}) => item.quantity,
  'Weight (lb)': ({item}) => item.weightPounds,
  Price: ({item}) => ({cents: item.amountCents}),
  Paid: ({item}) => ({cents: item.paidCents}),
  'Counted in spending': ({spentCents}) => ({cents: spentCents}),
  'Receipt ID': ({receipt}) => receipt.id,
};

/** Lists every receipt of the user, oldest purchase first. */
async function listReceiptRows(
  context: ServerContext,
  userId: string,
): Promise<ReceiptRow[]> {
  const receipts = await listReceiptHistory(context, userId);
  const purchasesById = keyBy(findDistinctPurchases(receipts), ({id}) => id);
  return orderBy(receipts, ['purchaseDate'], ['asc']).map(receipt => ({
    ...receipt,
    purchase: purchasesById[receipt.id],
  }));
}

export async function createReceiptDownload(
  context: ServerContext,
  userId: string,
): Promise<DownloadResponse> {
  return createCsvDownload(
    'cartpenny-receipts.csv',
    RECEIPT_COLUMNS,
    await listReceiptRows(context, userId),
  );
}

export async function createLineDownload(
  context: ServerContext,
  userId: string,
): Promise<DownloadResponse> {
  const receipts = await listReceiptRows(context, userId);
  const productCategories = await getProductCategories(
    context.database,
    userId,
  );
  const listLineRows = (
    receipt: ReceiptRow & {items: ReceiptItem[]},
  ): LineRow[] => {
    const allocation =
      receipt.purchase && allocatePurchase(receipt.purchase, receipt.items);
    return receipt.items.map((item, index) => ({
      receipt,
      item,
      category: getLineCategory(item, productCategories).label,
      spentCents: allocation?.lineCents[index] ?? 0,
    }));
  };
  return createCsvDownload(
    'cartpenny-items.csv',
    LINE_COLUMNS,
    async writeRows => {
      for (const batch of chunk(receipts, RECEIPT_BATCH_SIZE)) {
        await writeRows(
          (await attachItems(context.database, batch)).flatMap(listLineRows),
        );
      }
    },
  );
}
