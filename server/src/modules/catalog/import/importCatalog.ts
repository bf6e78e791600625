import type {DateOrder, ImportKind, ImportResult} from '@cartpenny/domain';
import {setImmediate} from 'node:timers/promises';
import type {DatabaseContext} from '../../../context';
import type {Database} from '../../../database/schema';
import {recordAuditEntry} from '../../audit';
import {listRetailers} from '../../offers';
import {lockRetailers} from '../catalogRepository';
import {listIgnoredColumns} from './csvHeader';
import {openCsv} from './csvReader';
import {DateParser} from './dateParser';
import type {FileLayout, KeyedRecord} from './fileLayout';
import {analyzeStores, lockImports} from './importRepository';
import {createEmptyResult, createFailedResult, FileError} from './importResult';
import {DEAL_LAYOUT} from './kinds/dealLayout';
import {OFFER_LAYOUT} from './kinds/offerLayout';
import {RETAILER_LAYOUT} from './kinds/retailerLayout';
import {STORE_LAYOUT, USDA_STORE_LAYOUT} from './kinds/storeLayouts';
import {RowBuffer} from './rowBuffer';
import {RowValidator} from './rowValidator';

const BATCH_SIZE = 250;

const LAYOUTS_BY_KIND: Record<ImportKind, FileLayout[]> = {
  retailers: [RETAILER_LAYOUT],
  offers: [OFFER_LAYOUT],
  stores: [STORE_LAYOUT, USDA_STORE_LAYOUT],
  circulars: [DEAL_LAYOUT],
};

export interface ImportOptions {
  kind: ImportKind;
  encoding: string;
  /** By default, the file's own dates determine it. */
  dateOrder?: DateOrder;
  isDryRun: boolean;
  /** Null for an operator's command. */
  staffUserId: string | null;
}

async function writeRows(
  transaction: Database,
  chunks: AsyncIterable<Uint8Array>,
  {kind, encoding, dateOrder}: ImportOptions,
  now: Date,
): Promise<ImportResult> {
  const {header, rows} = await openCsv(chunks, encoding, LAYOUTS_BY_KIND[kind]);
  const dateParser = new DateParser(header, dateOrder);
  const result = {
    ...createEmptyResult(),
    ignoredColumns: listIgnoredColumns(header),
  };
  const importer = await header.layout.createImporter({
    transaction,
    now,
    result,
    retailers: await listRetailers(transaction),
    presentFields: [...header.columnIndexes.keys()],
    parseDateCell: (field, cell) => dateParser.parseCell(field, cell),
  });
  const validator = new RowValidator(header, importer, result);

  async function writeBatch(records: KeyedRecord[]): Promise<void> {
    const {createdCount, updatedCount} = await importer.writeBatch(records);
    result.createdCount += createdCount;
    result.updatedCount += updatedCount;
    result.unchangedCount += records.length - createdCount - updatedCount;
  }

  const batch: KeyedRecord[] = [];
  let pendingWrite = Promise.resolve();
  try {
    for await (const row of dateParser.deferAmbiguousRows(
      rows,
      new RowBuffer(transaction),
    )) {
      result.rowCount++;
      const record = validator.validateRow(row);
      if (
        record &&
        result.errorCount === 0 &&
        batch.push(record) === BATCH_SIZE
      ) {
        await pendingWrite;
        pendingWrite = writeBatch(batch.splice(0));
        // One turn of the event loop sends the statement, which then runs while the next batch is parsed.
        await Promise.race([pendingWrite, setImmediate()]);
      }
    }
  } finally {
    await pendingWrite;
  }
  if (result.rowCount === 0) {
    throw new FileError('The file has no rows below its column names');
  }
  if (result.errorCount > 0) {
    return {...result, createdCount: 0, updatedCount: 0, unchangedCount: 0};
  }
  await writeBatch(batch);
  return result;
}

/** Imports a CSV file in one transaction, which a dry run or any error in the file rolls back. */
export async function importCatalog(
  {database, clock}: Pick<DatabaseContext, 'database' | 'clock'>,
  chunks: AsyncIterable<Uint8Array>,
  options: ImportOptions,
  onBeforeCommit?: (
    transaction: Database,
    result: ImportResult,
  ) => Promise<void>,
): Promise<ImportResult> {
  const {kind, isDryRun, staffUserId} = options;
  const transaction = await database.startTransaction().execute();
  try {
    await lockImports(transaction);
    await lockRetailers(
      transaction,
      kind === 'retailers' ? 'share row exclusive' : 'share',
    );
    const result = await writeRows(transaction, chunks, options, clock.now());
    if (!isDryRun && result.errorCount === 0) {
      const {rowCount, createdCount, updatedCount} = result;
      await recordAuditEntry(transaction, {
        staffUserId,
        action: 'catalog.import',
        subjectId: kind,
        details: {rowCount, createdCount, updatedCount},
        createdAt: clock.now(),
      });
      if (kind === 'stores') {
        await analyzeStores(transaction);
      }
      await onBeforeCommit?.(transaction, result);
      await transaction.commit().execute();
    }
    return result;
  } catch (error) {
    if (error instanceof FileError) {
      return createFailedResult(error);
    }
    throw error;
  } finally {
    if (!transaction.isCommitted) {
      await transaction.rollback().execute();
    }
  }
}
