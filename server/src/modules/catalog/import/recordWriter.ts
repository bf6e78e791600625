import {randomUUID} from 'node:crypto';
import type {RecordId} from '../catalogRepository';
import type {
  FileLayout,
  ImportScope,
  KeyedRecord,
  RowImporter,
} from './fileLayout';
import {insertRecords, patchRecords, releaseKeys} from './importRepository';
import type {RecordChanges} from './recordChanges';

/** Collects a batch of writes, and sends each kind in one statement. */
export class RecordWriter {
  private readonly releasedKeys: string[] = [];
  private readonly patches: RecordId[] = [];
  private readonly createdRecords: RecordId[] = [];
  private readonly updatedRecords: RecordId[] = [];
  private readonly timestamp: object;

  constructor(
    private readonly layout: FileLayout,
    private readonly importer: RowImporter,
    private readonly scope: ImportScope,
  ) {
    const {timestampField} = layout;
    this.timestamp = timestampField ? {[timestampField]: scope.now} : {};
  }

  /** Takes a key, and the id that it stands for, from the record that has it. */
  releaseKey(importKey: string): void {
    this.releasedKeys.push(importKey);
  }

  createRecord(record: KeyedRecord): void {
    this.createdRecords.push({id: randomUUID(), ...record, ...this.timestamp});
  }

  updateRecord(
    record: KeyedRecord,
    {stored: {id}, patch, changes}: RecordChanges,
  ): void {
    const isChanged = changes.length > 0;
    if (Object.keys(patch).length > 0) {
      this.patches.push({id, ...patch, ...(isChanged && this.timestamp)});
    }
    if (isChanged) {
      this.updatedRecords.push({id, ...record});
    }
  }

  async writeBatch(): Promise<void> {
    const {transaction} = this.scope;
    const {table, insertedFields} = this.layout;
    await releaseKeys(transaction, table, this.releasedKeys);
    await patchRecords(transaction, table, this.patches);
    await insertRecords(
      transaction,
      table,
      ['id', ...insertedFields, ...Object.keys(this.timestamp)],
      this.createdRecords,
    );
    const records = [...this.updatedRecords, ...this.createdRecords];
    if (records.length > 0) {
      await this.importer.onWrite?.(records);
    }
  }
}
