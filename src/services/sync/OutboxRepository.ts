import type {Clock, OperationResult} from '@cartpenny/domain';
import {Emitter} from '../../utils/emitter';
import {queryByValues, replaceRows} from '../database/bulkStatements';
import type {Database, SqlExecutor, Transaction} from '../database/Database';

export interface NewOutboxEntry<Operation> {
  operation: Operation;
  /** What the Sync screen shows, such as `Add "Milk" to Groceries`. */
  description: string;
}

export interface OutboxEntry {
  id: string;
  queueName: string;
  description: string;
  /** Null while the entry waits; otherwise why the server refused it. */
  errorCode: string | null;
  createdAt: string;
}

export interface OutboxCounts {
  waitingCount: number;
  refusedCount: number;
}

type RetryHandler = (transaction: Transaction) => Promise<void>;

/** One account's rows of the outbox. A refused entry stays, unsent, until the user retries or dismisses it. */
export class OutboxRepository {
  readonly changes = new Emitter();
  private readonly retryHandlers: RetryHandler[] = [];

  constructor(
    private readonly database: Database,
    private readonly userId: string,
    private readonly clock: Clock,
  ) {}

  async insertEntries(
    transaction: Transaction,
    queueName: string,
    entries: NewOutboxEntry<{id: string}>[],
  ): Promise<void> {
    await replaceRows(
      transaction,
      'outbox',
      entries.map(({operation, description}) => ({
        id: operation.id,
        operation_json: JSON.stringify(operation),
        description,
      })),
      {
        user_id: this.userId,
        queue_name: queueName,
        created_at: this.clock.now().toISOString(),
      },
    );
    transaction.onCommit(() => this.changes.emit());
  }

  /** Lists waiting operations in order. A negative `maxCount` means all. */
  async listOperations<Operation>(
    executor: SqlExecutor,
    queueName: string,
    maxCount: number,
  ): Promise<Operation[]> {
    const rows = await executor.query<{operation_json: string}>(
      `SELECT operation_json FROM outbox WHERE user_id = ? AND queue_name = ? AND error_code IS NULL
       ORDER BY sequence_number LIMIT ${maxCount}`,
      [this.userId, queueName],
    );
    return rows.map(row => JSON.parse(row.operation_json));
  }

  async listRefusedOperations<Operation>(
    queueName: string,
  ): Promise<Operation[]> {
    const rows = await this.database.query<{operation_json: string}>(
      'SELECT operation_json FROM outbox WHERE user_id = ? AND queue_name = ? AND error_code IS NOT NULL',
      [this.userId, queueName],
    );
    return rows.map(row => JSON.parse(row.operation_json));
  }

  async recordResults(
    transaction: Transaction,
    results: OperationResult[],
  ): Promise<void> {
    const appliedIds = results.filter(({error}) => !error).map(({id}) => id);
    await queryByValues(
      transaction,
      'DELETE FROM outbox WHERE id IN',
      [],
      appliedIds,
    );
    for (const {id, error} of results) {
      if (error) {
        await transaction.query(
          'UPDATE outbox SET error_code = ? WHERE id = ?',
          [error.code, id],
        );
      }
    }
    transaction.onCommit(() => this.changes.emit());
  }

  /** Lists refused entries, then waiting ones, oldest first. */
  listEntries(maxCount: number): Promise<OutboxEntry[]> {
    return this.database.query(
      `SELECT id, queue_name AS queueName, description, error_code AS errorCode, created_at AS createdAt
       FROM outbox WHERE user_id = ? ORDER BY error_code IS NULL, sequence_number LIMIT ${maxCount}`,
      [this.userId],
    );
  }

  async countEntries(): Promise<OutboxCounts> {
    const [counts] = await this.database.query<OutboxCounts>(
      'SELECT count(*) - count(error_code) AS waitingCount, count(error_code) AS refusedCount FROM outbox WHERE user_id = ?',
      [this.userId],
    );
    return counts!;
  }

  addRetryHandler(handler: RetryHandler): void {
    this.retryHandlers.push(handler);
  }

  /** Queues every refused entry again. They keep their order, since one can depend on another. */
  retryRefusedEntries(): Promise<void> {
    return this.database.runTransaction(async transaction => {
      await transaction.query(
        'UPDATE outbox SET error_code = NULL WHERE user_id = ? AND error_code IS NOT NULL',
        [this.userId],
      );
      for (const handleRetry of this.retryHandlers) {
        await handleRetry(transaction);
      }
      transaction.onCommit(() => this.changes.emit());
    });
  }

  async dismissRefusedEntries(): Promise<void> {
    await this.database.query(
      'DELETE FROM outbox WHERE user_id = ? AND error_code IS NOT NULL',
      [this.userId],
    );
    this.changes.emit();
  }

  async dismissEntry(id: string): Promise<void> {
    await this.database.query(
      'DELETE FROM outbox WHERE id = ? AND error_code IS NOT NULL',
      [id],
    );
    this.changes.emit();
  }
}
