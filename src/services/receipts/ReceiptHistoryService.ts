import {
  monthlySpendingSchema,
  purchasedLineSchema,
  RECEIPT_PAGE_SIZE,
  receiptPageSchema,
  receiptSchema,
  receiptSummarySchema,
  type MonthlySpending,
  type PurchasedLine,
  type Receipt,
  type ReceiptPage,
  type ReceiptSummary,
} from '@cartpenny/domain';
import {Mutex} from 'async-mutex';
import {z} from 'zod';
import {Emitter} from '../../utils/emitter';
import type {AccountServices} from '../accountServices';
import {
  PURCHASED_LINE_TASK_NAME,
  RECEIPT_LIST_TASK_NAME,
  SPENDING_TASK_NAME,
} from './taskNames';

const LIST_CACHE_KEY = 'receipts';
const SPENDING_CACHE_KEY = 'spending';
const LINE_CACHE_KEY = 'purchased-lines';

export interface ReceiptHistory {
  /** The pages loaded so far, newest first; null until the first download. */
  receiptList: ReceiptPage | null;
  receiptsById: Record<string, Receipt>;
  /** The months that have purchases, oldest first; null until the first download. */
  spendingMonths: MonthlySpending[] | null;
  /** The latest purchase of each product at each retailer, newest first. */
  purchasedLines: PurchasedLine[];
}

export const EMPTY_HISTORY: ReceiptHistory = {
  receiptList: null,
  receiptsById: {},
  spendingMonths: null,
  purchasedLines: [],
};

/** The receipts that the server has, cached for offline use. */
export class ReceiptHistoryService {
  readonly changes = new Emitter<ReceiptHistory>();
  private readonly listMutex = new Mutex();
  private history = EMPTY_HISTORY;
  private loadedPageCount = 1;

  constructor(private readonly services: AccountServices) {}

  async loadHistory(): Promise<void> {
    const {cache} = this.services;
    this.publishChanges({
      receiptList: await cache.readValue(LIST_CACHE_KEY, receiptPageSchema),
      spendingMonths: await cache.readValue(
        SPENDING_CACHE_KEY,
        z.array(monthlySpendingSchema),
      ),
      purchasedLines:
        (await cache.readValue(LINE_CACHE_KEY, z.array(purchasedLineSchema))) ??
        [],
    });
  }

  refreshList(): Promise<void> {
    return this.listMutex.runExclusive(async () =>
      this.saveList(await this.fetchPages(this.loadedPageCount)),
    );
  }

  loadNextPage(): Promise<void> {
    return this.listMutex.runExclusive(async () => {
      const cursor = this.history.receiptList?.nextCursor;
      if (cursor) {
        const {receipts, nextCursor} =
          await this.services.api.receipts.listReceipts({query: {cursor}});
        this.loadedPageCount++;
        await this.saveList({
          receipts: [...this.listSummaries(), ...receipts],
          nextCursor,
        });
      }
    });
  }

  async fetchMonthReceipts(month: string): Promise<ReceiptSummary[]> {
    const {receipts} = await this.fetchPages(Infinity, month);
    return receipts.sort((left, right) =>
      right.purchaseDate.localeCompare(left.purchaseDate),
    );
  }

  async refreshSpending(): Promise<void> {
    const {api, cache} = this.services;
    const {months} = await api.receipts.getSpending();
    await cache.writeValue(SPENDING_CACHE_KEY, months);
    this.publishChanges({spendingMonths: months});
  }

  async refreshPurchasedLines(): Promise<void> {
    const {api, cache} = this.services;
    const {lines} = await api.receipts.listPurchasedLines();
    await cache.writeValue(LINE_CACHE_KEY, lines);
    this.publishChanges({purchasedLines: lines});
  }

  /** Publishes the cached copy first, so that the receipt shows without a connection. */
  async refreshReceipt(receiptId: string): Promise<void> {
    const {api, cache} = this.services;
    if (!this.history.receiptsById[receiptId]) {
      const receipt = await cache.readValue(
        `receipt:${receiptId}`,
        receiptSchema,
      );
      if (receipt) {
        this.publishChanges({
          receiptsById: {[receiptId]: receipt, ...this.history.receiptsById},
        });
      }
    }
    await this.recordReceipt(
      await api.receipts.getReceipt({params: {receiptId}}),
    );
  }

  /** Saves a receipt from the server. If it has changed, so has the rest of the history. */
  async recordReceipt(receipt: Receipt): Promise<void> {
    const {cache, sync} = this.services;
    const knownReceipt = this.history.receiptsById[receipt.id];
    if (JSON.stringify(knownReceipt) === JSON.stringify(receipt)) {
      return;
    }
    await cache.writeValue(`receipt:${receipt.id}`, receipt);
    this.publishChanges({
      receiptsById: {...this.history.receiptsById, [receipt.id]: receipt},
    });
    await this.mergeSummary(receiptSummarySchema.parse(receipt));
    void sync.runTask(RECEIPT_LIST_TASK_NAME);
    void sync.runTask(SPENDING_TASK_NAME);
    void sync.runTask(PURCHASED_LINE_TASK_NAME);
  }

  private listSummaries(): ReceiptSummary[] {
    return this.history.receiptList?.receipts ?? [];
  }

  private mergeSummary(summary: ReceiptSummary): Promise<void> {
    const summaries = this.listSummaries();
    const isNewest = summaries.every(
      ({submittedAt}) => submittedAt < summary.submittedAt,
    );
    return this.saveList({
      receipts: isNewest
        ? [summary, ...summaries]
        : summaries.map(row => (row.id === summary.id ? summary : row)),
      nextCursor: this.history.receiptList?.nextCursor ?? null,
    });
  }

  private async fetchPages(
    maxPageCount: number,
    spendingMonth?: string,
  ): Promise<ReceiptPage> {
    const list: ReceiptPage = {receipts: [], nextCursor: null};
    let pageCount = 0;
    do {
      const page = await this.services.api.receipts.listReceipts({
        query: {cursor: list.nextCursor ?? undefined, spendingMonth},
      });
      list.receipts.push(...page.receipts);
      list.nextCursor = page.nextCursor;
    } while (list.nextCursor && ++pageCount < maxPageCount);
    return list;
  }

  /** Caches only the first page, which bounds the row's size. */
  private saveList(receiptList: ReceiptPage): Promise<void> {
    this.publishChanges({receiptList});
    const {receipts, nextCursor} = receiptList;
    return this.services.cache.writeValue(LIST_CACHE_KEY, {
      receipts: receipts.slice(0, RECEIPT_PAGE_SIZE),
      nextCursor:
        receipts.length > RECEIPT_PAGE_SIZE
          ? receipts[RECEIPT_PAGE_SIZE - 1]?.id
          : nextCursor,
    });
  }

  private publishChanges(changes: Partial<ReceiptHistory>): void {
    this.history = {...this.history, ...changes};
    this.changes.emit(this.history);
  }
}
