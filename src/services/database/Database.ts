import {Mutex} from 'async-mutex';
import type {SqlDriver, SqlRow, SqlValue} from '../../device';

export interface SqlExecutor {
  /** Runs one statement and returns its rows. Android's SQLite 3.9 must accept it. */
  query<Row = SqlRow>(
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]>;
}

export interface Transaction extends SqlExecutor {
  /** Calls `callback` after the commit and before any other statement runs. */
  onCommit(callback: () => void): void;
}

/** Thrown by work that began for an account that is no longer the current one. */
export class AccountClosedError extends Error {
  constructor() {
    super('the account that started this operation is no longer current');
  }
}

/** Serializes access to the device's single SQLite connection. */
export class Database implements SqlExecutor {
  constructor(
    private readonly driver: SqlDriver,
    private readonly mutex: Mutex = new Mutex(),
    private readonly signal?: AbortSignal,
  ) {}

  /** Returns a handle that stops working when `signal` aborts, so that a late response cannot rewrite erased rows. */
  bindToSignal(signal: AbortSignal): Database {
    return new Database(this.driver, this.mutex, signal);
  }

  query<Row = SqlRow>(
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]> {
    return this.runExclusive(() => this.executeStatement<Row>(sql, parameters));
  }

  /** `runStatements` must use its `transaction` argument; calling this Database there deadlocks. */
  runTransaction<Result>(
    runStatements: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.runExclusive(async () => {
      const commitCallbacks: (() => void)[] = [];
      let result: Result;
      await this.executeStatement('BEGIN');
      try {
        result = await runStatements({
          query: (sql, parameters) => this.executeStatement(sql, parameters),
          onCommit: callback => commitCallbacks.push(callback),
        });
        await this.executeStatement('COMMIT');
      } catch (error) {
        // SQLite has already rolled back after some errors, such as a full disk.
        await this.executeStatement('ROLLBACK').catch(() => {});
        throw error;
      }
      commitCallbacks.forEach(callback => callback());
      return result;
    });
  }

  private runExclusive<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(() =>
      this.signal?.aborted
        ? Promise.reject(new AccountClosedError())
        : operation(),
    );
  }

  private executeStatement<Row>(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<Row[]> {
    return this.driver.executeStatement(sql, parameters) as Promise<Row[]>;
  }
}
