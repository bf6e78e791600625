import type {
  DateOrder,
  ImportChoices,
  ImportKind,
  ImportResult,
} from '@cartpenny/domain';
import {setImmediate} from 'node:timers/promises';
import type {DatabaseContext} from '../../../context';
import type {Database} from '../../../database/schema';
import {recordAuditEntry} from '../../audit';
import {listRetailers, lockOfferWrites} from '../../offers';
import {isUniqueViolation, lockRetailers} from '../catalogRepository';
import {mapRetailerNames} from '../recordDescriptions';
import {DateParser} from './dateParser';
import type {FileLayout, ImportScope, ParsedRow} from './fileLayout';
import {listIgnoredColumns} from './files/fileHeader';
import type {OpenedFile} from './files/fileRow';
import {openFile, type FileOptions} from './files/openFile';
import {ImportReport, type RowListener} from './importReport';
import {analyzeStores, hasRecords, lockImports} from './importRepository';
import {createFailedResult, FileError} from './importResult';
import {DEAL_LAYOUT} from './kinds/dealLayout';
import {OFFER_LAYOUT} from './kinds/offerLayout';
import {RETAILER_LAYOUT} from './kinds/retailerLayout';
import {STORE_LAYOUT, USDA_STORE_LAYOUT} from './kinds/storeLayouts';
import {MatchApplier} from './matchApplier';
import {RowBuffer} from './rowBuffer';
import {RowMatcher} from './rowMatcher';
import {RowValidator} from './rowValidator';

/** Larger batches live long enough to reach V8's old generation, and the heap then grows with the file. */
const BATCH_SIZE = 100;

const LAYOUTS_BY_KIND: Record<ImportKind, FileLayout[]> = {
  retailers: [RETAILER_LAYOUT],
  offers: [OFFER_LAYOUT],
  stores: [STORE_LAYOUT, USDA_STORE_LAYOUT],
  circulars: [DEAL_LAYOUT],
};

export interface ImportOptions extends FileOptions {
  kind: ImportKind;
  /** By default, the file's own dates determine it. */
  dateOrder?: DateOrder;
  isDryRun: boolean;
  choices?: ImportChoices;
  /** Refuses the import unless it does what the check with this id showed. */
  previewId?: string;
  /** Null for an operator's command. */
  staffUserId: string | null;
}

interface ImportHooks {
  rowListener?: RowListener;
  onBeforeCommit?(transaction: Database, result: ImportResult): Promise<void>;
}

async function processRows(
  transaction: Database,
  {header, rows}: OpenedFile,
  {dateOrder, isDryRun, choices = {}}: ImportOptions,
  report: ImportReport,
  now: Date,
): Promise<void> {
  const {layout} = header;
  const {result} = report;
  const dateParser = new DateParser(header, dateOrder);
  const retailers = await listRetailers(transaction);
  const scope: ImportScope = {
    transaction,
    now,
    isDryRun,
    result,
    retailers,
    retailerNames: mapRetailerNames(retailers),
    presentFields: [...header.columnIndexes.keys()],
    parseDateCell: (field, cell) => dateParser.parseCell(field, cell),
  };
  const importer = layout.createImporter(scope);
  const validator = new RowValidator(header, importer, report);
  const matcher = new RowMatcher(
    layout,
    importer,
    scope,
    await hasRecords(transaction, layout.table),
  );
  const applier = new MatchApplier({
    header,
    importer,
    scope,
    matcher,
    report,
    choices,
  });
  const processBatch = async (parsedRows: ParsedRow[]): Promise<void> =>
    applier.applyMatches(await matcher.matchByKey(parsedRows));

  const batch: ParsedRow[] = [];
  let pendingBatch = Promise.resolve();
  try {
    for await (const row of dateParser.deferAmbiguousRows(
      rows,
      new RowBuffer(transaction),
    )) {
      result.rowCount++;
      const parsedRow = validator.validateRow(row);
      if (parsedRow && batch.push(parsedRow) === BATCH_SIZE) {
        await pendingBatch;
        pendingBatch = processBatch(batch.splice(0));
        // One turn of the event loop sends the statement, which then runs while the next batch is parsed.
        await Promise.race([pendingBatch, setImmediate()]);
      }
      if (report.hasFullBatch) {
        await report.sendRows();
      }
    }
  } finally {
    await pendingBatch;
  }
  if (result.rowCount === 0) {
    throw new FileError('The file has no rows below its column names');
  }
  await processBatch(batch);
  for await (const matches of matcher.matchDeferredRows()) {
    await applier.applyMatches(matches);
    await report.sendRows();
  }
}

async function runImport(
  {database, clock}: Pick<DatabaseContext, 'database' | 'clock'>,
  chunks: AsyncIterable<Uint8Array>,
  options: ImportOptions,
  {rowListener, onBeforeCommit}: ImportHooks = {},
): Promise<ImportResult> {
  const {kind, isDryRun, previewId, staffUserId} = options;
  const file = await openFile(chunks, options, LAYOUTS_BY_KIND[kind]);
  const report = new ImportReport(rowListener);
  report.result.ignoredColumns = listIgnoredColumns(file.header);
  report.result.ignoredSheets = file.ignoredSheets;
  const transaction = await database.startTransaction().execute();
  try {
    await lockImports(transaction);
    await lockRetailers(
      transaction,
      kind === 'retailers' ? 'share row exclusive' : 'share',
    );
    if (kind === 'offers' && !isDryRun) {
      await lockOfferWrites(transaction);
    }
    await processRows(transaction, file, options, report, clock.now());
    const result = await report.finishResult(isDryRun, previewId);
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
  } finally {
    if (!transaction.isCommitted) {
      await transaction.rollback().execute();
    }
  }
}

/** Imports a CSV file or a workbook in one transaction. A dry run, or a result with an error, saves nothing. */
export async function importCatalog(
  ...parameters: Parameters<typeof runImport>
): Promise<ImportResult> {
  try {
    return await runImport(...parameters);
  } catch (error) {
    if (error instanceof FileError) {
      return createFailedResult(error);
    }
    if (isUniqueViolation(error)) {
      return createFailedResult(
        new FileError(
          'Someone added one of these records during the import. Import the file again',
        ),
      );
    }
    throw error;
  }
}
