import {
  isPermanentRefusal,
  MAX_OPERATION_BATCH_SIZE,
  type OperationResult,
} from '@cartpenny/domain';
import type {AccountServices} from '../accountServices';
import type {SqlExecutor, Transaction} from '../database/Database';
import type {NewOutboxEntry} from './OutboxRepository';

interface SettledBatch<Operation, Response> {
  operations: Operation[];
  results: OperationResult[];
  /** Null if the server refused the whole request. */
  response: Response | null;
}

interface OutboxQueueOptions<Operation, Response> {
  /** Also the name of the queue's sync task. */
  name: string;
  /** The server must apply a repeated operation once, since a lost response causes a resend. */
  sendBatch(operations: Operation[]): Promise<Response>;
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
      isUpload: true,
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
      const operations = await this.listWaitingOperations(
        this.services.database,
        MAX_OPERATION_BATCH_SIZE,
      );
      if (operations.length === 0) {
        return;
      }
      await this.sendOperations(operations);
    }
  }

  /** Bisects a batch that is refused as a whole, so that one invalid operation blocks no other. */
  private async sendOperations(operations: Operation[]): Promise<void> {
    try {
      const response = await this.options.sendBatch(operations);
      await this.saveBatch({operations, results: response.results, response});
    } catch (error) {
      if (!isPermanentRefusal(error)) {
        throw error;
      }
      if (operations.length > 1) {
        const middleIndex = Math.ceil(operations.length / 2);
        await this.sendOperations(operations.slice(0, middleIndex));
        await this.sendOperations(operations.slice(middleIndex));
      } else {
        const results = operations.map(({id}) => ({id, error: error.toJSON()}));
        await this.saveBatch({operations, results, response: null});
      }
    }
  }

  private saveBatch(batch: SettledBatch<Operation, Response>): Promise<void> {
    return this.services.database.runTransaction(async transaction => {
      await this.services.outbox.recordResults(transaction, batch.results);
      await this.options.applyBatch(transaction, batch);
    });
  }
}
