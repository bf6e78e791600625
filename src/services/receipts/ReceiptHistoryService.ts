import {
  getErrorCode,
  monthlySpendingSchema,
  purchasedLineSchema,
  receiptPageSchema,
  receiptSchema,
  receiptSummarySchema,
  type MonthlySpending,
  type PurchasedLine,
  type Receipt,
  type ReceiptEdit,
  type ReceiptPage,
  type ReceiptSummary,
} from '@cartpenny/domain';
import {omit} from 'es-toolkit/object/omit';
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
  /** The first page, newest first; null until the first download. */
  receiptList: ReceiptPage | null;
  receiptsById: Record<string, Receipt>;
  /** The months that have purchases, oldest first; null until the first download. */
  spendingMonths: MonthlySpending[] | null;
  /** Each product at each retailer with its purchases, newest first. */
  purchasedLines: PurchasedLine[];
}

export const EMPTY_HISTORY: ReceiptHistory = {
  receiptList: null,
  receiptsById: {},
  spendingMonths: null,
  purchasedLines: [],
};

function getReceiptCacheKey(receiptId: string): string {
  return `receipt:${receiptId}`;
}

/** The receipts that the server has, cached for offline use. */
export class ReceiptHistoryService {
  readonly changes = new Emitter<ReceiptHistory>();
  private history = EMPTY_HISTORY;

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

  async refreshList(): Promise<void> {
    await this.saveList(
      await this.services.api.receipts.listReceipts({query: {}}),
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
        getReceiptCacheKey(receiptId),
        receiptSchema,
      );
      if (receipt) {
        this.publishChanges({
          receiptsById: {[receiptId]: receipt, ...this.history.receiptsById},
        });
      }
    }
    try {
      await this.recordReceipt(
        await api.receipts.getReceipt({params: {receiptId}}),
      );
    } catch (error) {
      if (getErrorCode(error) === 'not_found') {
        await this.removeReceipt(receiptId);
      }
      throw error;
    }
  }

  async correctReceipt(receiptId: string, edit: ReceiptEdit): Promise<void> {
    await this.recordReceipt(
      await this.services.api.receipts.correctReceipt({
        params: {receiptId},
        body: edit,
      }),
    );
  }

  async withdrawReceipt(receiptId: string): Promise<void> {
    await this.recordReceipt(
      await this.services.api.receipts.withdrawReceipt({params: {receiptId}}),
    );
  }

  /** Also succeeds if another phone, or a request whose reply was lost, has deleted the receipt. */
  async deleteReceipt(receiptId: string): Promise<void> {
    try {
      await this.services.api.receipts.deleteReceipt({params: {receiptId}});
    } catch (error) {
      if (getErrorCode(error) !== 'not_found') {
        throw error;
      }
    }
    await this.removeReceipt(receiptId);
  }

  /** Saves a receipt from the server. If it has changed, so has the rest of the history. */
  async recordReceipt(receipt: Receipt): Promise<void> {
    const {cache} = this.services;
    const knownReceipt = this.history.receiptsById[receipt.id];
    if (JSON.stringify(knownReceipt) === JSON.stringify(receipt)) {
      return;
    }
    await cache.writeValue(getReceiptCacheKey(receipt.id), receipt);
    this.publishChanges({
      receiptsById: {...this.history.receiptsById, [receipt.id]: receipt},
    });
    await this.mergeSummary(receiptSummarySchema.parse(receipt));
    this.refreshHistory();
  }

  private async removeReceipt(receiptId: string): Promise<void> {
    const {cache, media} = this.services;
    const imageKeys = this.history.receiptsById[receiptId]?.imageKeys ?? [];
    await Promise.all(imageKeys.map(key => media.removeDownloadedImage(key)));
    await cache.writeValue(getReceiptCacheKey(receiptId), null);
    await this.saveSummaries(
      this.listSummaries().filter(({id}) => id !== receiptId),
    );
    this.publishChanges({
      receiptsById: omit(this.history.receiptsById, [receiptId]),
    });
    this.refreshHistory();
  }

  private refreshHistory(): void {
    const {sync} = this.services;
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
    return this.saveSummaries(
      isNewest
        ? [summary, ...summaries]
        : summaries.map(row => (row.id === summary.id ? summary : row)),
    );
  }

  private saveSummaries(receipts: ReceiptSummary[]): Promise<void> {
    return this.saveList({
      receipts,
      nextCursor: this.history.receiptList?.nextCursor ?? null,
    });
  }

  private saveList(receiptList: ReceiptPage): Promise<void> {
    this.publishChanges({receiptList});
    return this.services.cache.writeValue(LIST_CACHE_KEY, receiptList);
  }

  private publishChanges(changes: Partial<ReceiptHistory>): void {
    this.history = {...this.history, ...changes};
    this.changes.emit(this.history);
  }
}
