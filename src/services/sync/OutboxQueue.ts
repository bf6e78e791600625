import {
  isPermanentRefusal,
  MAX_OPERATION_BATCH_SIZE,
  type OperationResult,
} from '@cartpenny/domain';
import {waitForMacrotask} from '../../utils/waitForMacrotask';
import type {AccountServices} from '../accountServices';
import type {SqlExecutor, Transaction} from '../database/Database';
import type {NewOutboxEntry} from './OutboxRepository';

const MAX_READ_AHEAD_COUNT = 4 * MAX_OPERATION_BATCH_SIZE;

interface SettledBatch<Operation, Response> {
  operations: Operation[];
  results: OperationResult[];
  /** Null if the server refused the whole request. */
  response: Response | null;
}

interface OutboxQueueOptions<Operation, Response> {
  /** Also the name of the queue's sync task. */
  name: string;
  /**
   * The server must apply a repeated operation once, since a lost response causes a resend.
   * `previousResponse` may be unstored now, but is stored before this request's response.
   */
  sendBatch(
    operations: Operation[],
    previousResponse: Response | null,
  ): Promise<Response>;
  /** Returns the waiting operations from a copy in memory that every commit updates, which saves a query. */
  getCachedOperations?(): Operation[];
  /** Runs in the transaction that takes the batch out of the queue. */
  applyBatch(
    transaction: Transaction,
    batch: SettledBatch<Operation, Response>,
  ): Promise<void>;
  /** Runs in the transaction that puts refused operations back in the queue. */
  applyRetry?(transaction: Transaction): Promise<void>;
}

/** Sends one resource's operations from the outbox, in order and in batches. */
export class OutboxQueue<
  Operation extends {id: string},
  Response extends {results: OperationResult[]},
> {
  constructor(
    private readonly services: AccountServices,
    private readonly options: OutboxQueueOptions<Operation, Response>,
  ) {
    services.sync.registerTask({
      name: options.name,
      run: () => this.drainQueue(),
    });
    services.outbox.addRetryHandler(async transaction => {
      await options.applyRetry?.(transaction);
      transaction.onCommit(() => services.sync.runTask(options.name));
    });
  }

  /** Call this in the transaction that applies the edit locally. Sending starts after the commit. */
  async enqueueOperations(
    transaction: Transaction,
    entries: NewOutboxEntry<Operation>[],
  ): Promise<void> {
    await this.services.outbox.insertEntries(
      transaction,
      this.options.name,
      entries,
    );
    transaction.onCommit(() => this.services.sync.runTask(this.options.name));
  }

  listWaitingOperations(
    executor: SqlExecutor,
    maxCount: number = -1,
  ): Promise<Operation[]> {
    return this.services.outbox.listOperations(
      executor,
      this.options.name,
      maxCount,
    );
  }

  private async drainQueue(): Promise<void> {
    for (;;) {
      const operations =
        this.options.getCachedOperations?.() ??
        (await this.listWaitingOperations(
          this.services.database,
          MAX_READ_AHEAD_COUNT,
        ));
      if (operations.length === 0) {
        return;
      }
      await this.sendOperations(operations);
    }
  }

  /** Bisects a batch that is too large or refused as a whole, so that one invalid operation blocks no other. */
  private async sendOperations(waitingOperations: Operation[]): Promise<void> {
    const unsentBatches = [waitingOperations];
    let batch: SettledBatch<Operation, Response> | null = null;
    while (unsentBatches.length > 0) {
      const operations = unsentBatches.shift()!;
      batch = await (batch
        ? this.attemptBatchWhileStoring(operations, batch)
        : this.attemptBatch(operations, null));
      if (!batch) {
        const middleIndex = Math.ceil(operations.length / 2);
        unsentBatches.unshift(
          operations.slice(0, middleIndex),
          operations.slice(middleIndex),
        );
      }
    }
    await this.saveBatch(batch!);
  }

  /** Overlaps the device's work with the server's. Only one request is in flight, so the order holds. */
  private async attemptBatchWhileStoring(
    operations: Operation[],
    previousBatch: SettledBatch<Operation, Response>,
  ): Promise<SettledBatch<Operation, Response> | null> {
    const attempt = this.attemptBatch(operations, previousBatch.response);
    // The request must leave before storing occupies the JavaScript thread.
    const commit = waitForMacrotask().then(() => this.saveBatch(previousBatch));
    await Promise.allSettled([attempt, commit]);
    await commit;
    return attempt;
  }

  /** Returns null if `operations` must be sent in smaller batches. */
  private async attemptBatch(
    operations: Operation[],
    previousResponse: Response | null,
  ): Promise<SettledBatch<Operation, Response> | null> {
    if (operations.length > MAX_OPERATION_BATCH_SIZE) {
      return null;
    }
    try {
      const response = await this.options.sendBatch(
        operations,
        previousResponse,
      );
      return {operations, results: response.results, response};
    } catch (error) {
      if (!isPermanentRefusal(error)) {
        throw error;
      }
      const results = operations.map(({id}) => ({id, error: error.toJSON()}));
      return operations.length > 1
        ? null
        : {operations, results, response: null};
    }
  }

  private saveBatch(batch: SettledBatch<Operation, Response>): Promise<void> {
    return this.services.database.runTransaction(async transaction => {
      await this.services.outbox.recordResults(transaction, batch.results);
      await this.options.applyBatch(transaction, batch);
    });
  }
}
