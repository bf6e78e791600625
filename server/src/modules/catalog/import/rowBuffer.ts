import type {Database} from '../../../database/schema';
import type {CsvRow} from './csvReader';
import {insertRowBatch, readRowBatch} from './importRepository';

const BATCH_SIZE = 500;

/** Holds any number of rows in bounded memory, by moving each full batch to a temporary table. */
export class RowBuffer {
  private readonly rows: CsvRow[] = [];
  private storedBatchCount = 0;

  constructor(private readonly transaction: Database) {}

  async addRow(row: CsvRow): Promise<void> {
    if (this.rows.push(row) === BATCH_SIZE) {
      await insertRowBatch(
        this.transaction,
        this.storedBatchCount++,
        this.rows.splice(0),
      );
    }
  }

  async *readRows(): AsyncGenerator<CsvRow> {
    for (let batchIndex = 0; batchIndex < this.storedBatchCount; batchIndex++) {
      yield* await readRowBatch(this.transaction, batchIndex);
    }
    yield* this.rows;
  }
}
