import {
  containsSignInSecret,
  type OperationResult,
  type ScanOperation,
} from '@cartpenny/domain';
import {partition} from 'es-toolkit/array/partition';
import {z} from 'zod';
import {Emitter} from '../../utils/emitter';
import type {AccountServices} from '../accountServices';
import type {SqlExecutor, Transaction} from '../database/Database';
import {ProductRepository} from '../products/ProductRepository';
import {OutboxQueue} from '../sync/OutboxQueue';
import type {NewOutboxEntry} from '../sync/OutboxRepository';
import type {ScanRepository} from './ScanRepository';

export const SCAN_TASK_NAME = 'scans';
const SCAN_QUEUE_NAME = 'scan-queue';
const CURSOR_CACHE_KEY = 'scan-cursor';
/** In UTF-16 code units of JSON, each at most 3 bytes, so a request stays under the server's 1 MB. */
const MAX_REQUEST_LENGTH = 300_000;

const cursorSchema = z.object({revision: z.int(), clearedRevision: z.int()});
type FeedCursor = z.infer<typeof cursorSchema>;

function splitIntoRequests(operations: ScanOperation[]): ScanOperation[][] {
  const requests: ScanOperation[][] = [];
  let requestLength = Infinity;
  for (const operation of operations) {
    const {length} = JSON.stringify(operation);
    if (requestLength + length > MAX_REQUEST_LENGTH) {
      requests.push([]);
      requestLength = 0;
    }
    requests.at(-1)!.push(operation);
    requestLength += length;
  }
  return requests;
}

/** Sends this device's scan edits and applies those of the user's other devices. */
export class ScanSync {
  /** Emits after each commit that changes the scans. */
  readonly changes = new Emitter();
  /** False until the device has read the account's feed, so an empty history may not be the account's. */
  hasDownloadedHistory = false;
  private readonly queue: OutboxQueue<
    ScanOperation,
    {results: OperationResult[]}
  >;
  private settledBatchCount = 0;

  constructor(
    private readonly services: AccountServices,
    private readonly repository: ScanRepository,
  ) {
    this.queue = new OutboxQueue(services, {
      name: SCAN_QUEUE_NAME,
      async sendBatch(batch) {
        // Version 1.2 queued sign-in secrets, which leave the outbox unsent.
        const [secrets, sendable] = partition(batch, containsSignInSecret);
        const results = secrets.map(({id}): OperationResult => ({
          id,
          error: null,
        }));
        for (const operations of splitIntoRequests(sendable)) {
          const response = await services.api.scans.applyOperations({
            body: {operations},
          });
          results.push(...response.results);
        }
        return {results};
      },
      applyBatch: async transaction => {
        this.settledBatchCount++;
        transaction.onCommit(() => services.sync.runTask(SCAN_TASK_NAME));
      },
    });
  }

  /** Call this in the transaction that applies `entries` locally. A guest's edits are not sent. */
  async publishEdits(
    transaction: Transaction,
    entries: NewOutboxEntry<ScanOperation>[],
  ): Promise<void> {
    if (!this.services.isGuest) {
      await this.queue.enqueueOperations(transaction, entries);
    }
    transaction.onCommit(() => this.changes.emit());
  }

  readCursor(executor?: SqlExecutor): Promise<FeedCursor | null> {
    return this.services.cache.readValue(
      CURSOR_CACHE_KEY,
      cursorSchema,
      executor,
    );
  }

  async loadDownloadState(): Promise<void> {
    this.hasDownloadedHistory = Boolean(await this.readCursor());
    this.changes.emit();
  }

  async syncScans(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      await this.services.sync.runTask(SCAN_QUEUE_NAME);
      hasMore = await this.downloadPage();
    }
  }

  /** Resolves true if another request is needed. */
  private async downloadPage(): Promise<boolean> {
    const {api, cache, database, userId} = this.services;
    const cursor = await this.readCursor();
    const batchCountAtRequest = this.settledBatchCount;
    const page = await api.scans.listChanges({
      query: {since: cursor?.revision ?? 0},
    });
    const {revision, clearedRevision} = page;
    if (
      this.hasDownloadedHistory &&
      revision === cursor?.revision &&
      clearedRevision === cursor.clearedRevision
    ) {
      return false;
    }
    return database.runTransaction(async transaction => {
      // The page can predate a batch that has left the outbox since, and would undo it.
      if (batchCountAtRequest !== this.settledBatchCount) {
        return true;
      }
      await new ProductRepository(userId).saveProducts(
        transaction,
        page.products,
      );
      await this.repository.saveRecords(transaction, page.scans);
      await this.repository.deleteScans(transaction, page.deletedIds);
      await this.repository.clearScans(transaction, clearedRevision);
      // The page has overwritten the effects of edits that are still waiting.
      for (const operation of await this.queue.listWaitingOperations(
        transaction,
      )) {
        if (operation.type !== 'create') {
          await this.repository.applyOperation(transaction, operation);
        }
      }
      await cache.writeValue(
        CURSOR_CACHE_KEY,
        {revision, clearedRevision},
        transaction,
      );
      transaction.onCommit(() => {
        this.hasDownloadedHistory ||= !page.hasMore;
        this.changes.emit();
      });
      return page.hasMore;
    });
  }
}
