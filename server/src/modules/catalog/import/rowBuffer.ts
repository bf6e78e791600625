import {randomUUID} from 'node:crypto';
import type {Database} from '../../../database/schema';
import {insertRowBatch, readRowBatch} from './importRepository';

const BATCH_SIZE = 500;

/** Holds any number of rows in bounded memory, by moving each full batch to a temporary table. */
export class RowBuffer<Row> {
  private readonly rows: Row[] = [];
  private readonly batchIds: string[] = [];

  constructor(private readonly transaction: Database) {}

  async addRow(row: Row): Promise<void> {
    if (this.rows.push(row) === BATCH_SIZE) {
      const batchId = randomUUID();
      this.batchIds.push(batchId);
      await insertRowBatch(this.transaction, batchId, this.rows.splice(0));
    }
  }

  async *readBatches(): AsyncGenerator<Row[]> {
    for (const batchId of this.batchIds) {
      yield await readRowBatch<Row>(this.transaction, batchId);
    }
    yield this.rows;
  }
}
